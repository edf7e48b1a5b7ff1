import {checkPicture, planOf, type Subject} from '@loopling/render/pictures';
import {KINDS, type Kind} from '../kinds';
import {finishedSize, gaugeProportion} from '../measures';
import type {PatternFile} from '../patternFile';
import type {Problem} from '../source';
import {heightOf, rowsIn, slotsOf, solidsOf, sum} from '../stitches';
import type {WrittenFile} from '../writtenFile';
import {YARNS} from '../yarns';

type DrawnFile = WrittenFile & {subject: Subject};

const within = (value: number, [least, most]: readonly [number, number]) =>
  value >= least && value <= most;

/** From stranded work to garter stitch in knitting; from lace to tight post stitches in crochet. */
const PROPORTIONS = {knit: [0.95, 2.25], crochet: [0.7, 1.5]} as const;

export function* checkGauge(file: PatternFile): Iterable<Problem> {
  const {header, lineOf} = file;
  const {name, tool, stitches} = YARNS[header.yarn.weight];
  if (!within(header.tool.mm, tool))
    yield {
      line: lineOf.header('tool'),
      cause: `${name} yarn takes a tool of ${tool.join(' to ')} mm.`,
    };
  if (!within(header.gauge.stitches, stitches))
    yield {
      line: lineOf.header('gauge'),
      cause: `${name} yarn gives ${stitches.join(' to ')} stitches to 10 cm.`,
    };
  const proportion = gaugeProportion(file);
  if (!within(proportion, PROPORTIONS[header.craft])) {
    const likely = PROPORTIONS[header.craft].map(bound =>
      Math.round((bound * header.gauge.rows) / proportion),
    );
    yield {
      line: lineOf.header('gauge'),
      cause: `The pattern's main stitch gives ${likely.join(' to ')} rows to 10 cm.`,
    };
  }
}

/** The finished size suits the thing: a hat fits a head. */
export function* checkFit(file: PatternFile): Iterable<Problem> {
  const {header, lineOf} = file;
  const {measure, suits}: Kind = KINDS[header.kind];
  const bounds = 'adult' in suits ? header.fits.flatMap(wearer => suits[wearer]) : suits;
  const range = [Math.min(...bounds), Math.max(...bounds)] as const;
  const {main} = finishedSize(file);
  if (main.length === 0 || !main.every(value => within(value, range))) {
    yield {
      line: lineOf.header('size'),
      cause: `The first measure of this ${header.kind} is its ${measure}, ${range.join(' to ')} cm; the rows give ${main.join(', ') || 'none'}.`,
    };
  }
}

/** A round's stitches as a share of those that a flat circle needs. A square has 1.27 times as many. */
const FLAT = {cups: 0.7, ruffles: 1.75};
const ROW_HEIGHTS = {crochet: 0.96, knit: 0.66};

/** The first rounds have some give, and the last may be a frill on purpose. */
export function* checkFlatness({subject, header, lineOf}: DrawnFile): Iterable<Problem> {
  const flat = planOf(subject).parts.filter(({shape}) => shape === 'flat' || shape === 'blanket');
  for (const piece of new Set(flat.flatMap(({pieces}) => pieces))) {
    const rounds = rowsIn(piece);
    if (rounds.some(({unit}) => unit !== 'round')) continue;
    // An oval's first round has its straight sides too, so each round is held against that one.
    let needed = rounds[0] ? Math.max(slotsOf(rounds[0]) * 0.8, 6) : 0;
    for (const round of rounds.slice(1)) {
      needed += 2 * Math.PI * heightOf(round) * ROW_HEIGHTS[header.craft];
      const cups = slotsOf(round) < FLAT.cups * needed;
      const ruffles = sum(solidsOf(round).map(({makes}) => makes)) > FLAT.ruffles * needed;
      if (round === rounds[1] || round === rounds.at(-1) || !(cups || ruffles)) continue;
      yield {
        line: lineOf.piece(piece.name),
        cause: `It will ${cups ? 'cup' : 'ruffle'} at round ${round.number}, which has ${slotsOf(round)} stitches where about ${Math.round(needed)} lie flat.`,
      };
      break;
    }
  }
}

export const checkPlacement = ({subject, lineOf}: DrawnFile): Problem[] =>
  checkPicture(subject).map(({path, message}) => ({line: lineOf.picture(...path), cause: message}));
