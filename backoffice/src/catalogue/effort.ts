import {STITCHES, type StitchId, type WorkedStitch} from '@loopling/craft';
import type {Picture} from '@loopling/render/pictures';
import type {PatternFile, Sized} from './patternFile';
import {stitchesOf, sum} from './stitches';

const PACE = {beginner: 1, intermediate: 1.5, advanced: 2};
const MINUTES_A_PIECE = 2;
const MINUTES_A_SEAM = 2;
const TAIL_METRES = 0.4;
const SPARE_YARN = 1.15;

/** A beginner's minutes, and yarn in stitch widths. */
type Cost = readonly [minutes: number, yarn: number];

const KNITTED: Cost = [1 / 12, 4.3];
const CHAIN: Cost = [1 / 20, 3];

/** 10 single or 6 double crochets a minute, and the other heights in line with those. */
const crocheted = (height: number): Cost => [1 / 10 + (height - 1) / 15, 1.5 + 5.5 * height];

const several = (count: number, [minutes, yarn]: Cost): Cost => [count * minutes, count * yarn];

const COSTS: Partial<Record<StitchId, Cost>> = {
  ch: CHAIN,
  // Making the ring is part of starting a piece.
  ring: [0, 0],
  picot: several(4, CHAIN),
  puff: several(2, crocheted(1.5)),
  cluster: several(2.5, crocheted(2)),
  bobble: several(3.5, crocheted(2)),
  popcorn: several(5, crocheted(2)),
  mb: several(16, KNITTED),
  skip: [0, 0],
  hold: [0, 0],
  drop: [0, 0],
};

function costOf({stitch, uses, makes}: WorkedStitch) {
  const {craft, height} = STITCHES[stitch];
  return several(
    Math.max(1, uses, makes),
    COSTS[stitch] ?? (craft === 'knit' ? KNITTED : crocheted(height)),
  );
}

const SEWING = /\b(sew|seam|graft|whip ?stitch|mattress stitch)\b/i;

/** One for each piece that is sewn on or tiled, or for each line that sews, whichever is more. */
function seamsOf({parts = []}: Picture, {instructions, pieces}: Sized) {
  const joined = parts.filter(part => part.on ?? part.tiles).flatMap(part => part.piece);
  const sewnOn = sum(pieces.filter(({name}) => joined.includes(name)).map(({copies}) => copies));
  const lines = instructions.steps.flatMap(({text, copies = 1}) =>
    text.split('\n').map(line => (SEWING.test(line) ? copies : 0)),
  );
  return Math.max(sewnOn, sum(lines));
}

/** Metres, by its size in centimetres and the yarn's stitches in 10 cm. */
const TRIMS: Record<string, (stitches: number, size?: number) => number> = {
  pompom: (stitches, size = 6) => 0.08 * size ** 3 * (stitches / 18) ** 2,
  tassel: (_stitches, size = 8) => 0.5 * size,
  fringe: (_stitches, size = 10) => 1.6 * size,
};

/** The minutes that one size takes, and its metres of each yarn. */
export function effortOf({header, subject: {picture}}: PatternFile, size: Sized) {
  const metres = new Map(Object.keys(header.colours).map(letter => [letter, 0]));
  const spend = (letter: string, length: number) =>
    metres.set(letter, (metres.get(letter) ?? 0) + SPARE_YARN * length);
  let stitching = 0;

  for (const {name, work, copies} of size.pieces) {
    const eachCopy = new Map<string, number>();
    for (const stitch of work.flatMap(stitchesOf)) {
      const [minutes, widths] = costOf(stitch);
      const letter = stitch.colour ?? 'A';
      const length = widths / (10 * header.gauge.stitches);
      stitching += copies * minutes;
      eachCopy.set(letter, (eachCopy.get(letter) ?? TAIL_METRES) + length);
    }
    const [first = 'A'] = eachCopy.keys();
    // The copies of a set start with the picture's colours in turn.
    const dealt = (picture.parts ?? [])
      .filter(({piece}) => [piece].flat().includes(name))
      .flatMap(({colour = first}) => colour)
      .filter(letter => metres.has(letter));
    for (let copy = 0; copy < copies; copy++) {
      for (const [letter, length] of eachCopy)
        spend(letter === first ? (dealt[copy % dealt.length] ?? first) : letter, length);
    }
  }
  for (const {trim, size: length, colour = 'A', at, pair, ring = 1} of picture.trims ?? []) {
    const places = Array.isArray(at) && typeof at[0] !== 'number' ? at.length : 1;
    const letters = [colour].flat().filter(letter => metres.has(letter));
    const each = TRIMS[trim]?.(header.gauge.stitches, length) ?? TAIL_METRES;
    for (const letter of letters)
      spend(letter, (each * places * ring * (pair ? 2 : 1)) / letters.length);
  }

  const pieces = sum(size.pieces.map(({copies}) => copies));
  const minutes =
    stitching / PACE[header.level] +
    MINUTES_A_PIECE * pieces +
    MINUTES_A_SEAM * seamsOf(picture, size);
  // Sixty tenths add up to a hair over six, which must not cost a minute.
  return {minutes: Math.ceil(minutes - 1e-9), metres};
}
