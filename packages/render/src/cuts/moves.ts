import {
  formWorked,
  stitchName,
  type Craft,
  type Span,
  type Work,
  type WorkedStitch,
} from '@loopling/craft';
import {shotsOf, type Shots, type Target} from './shots';

/** A stitch, or one of the moves between stitches that a pattern takes for granted. */
export interface Move extends Shots {
  /** Null for a move that goes by its clip's title. */
  name: string | null;
  count: number;
  span?: Span;
}

const PURLED = new Set(['p', 'p2tog', 'ssp', 'pfb', 'm1p', 'm1lp', 'm1rp']);
const LEAVES_YARN = new Set(['yo', 'hold', 'cast-on']);

const between = (clip: string, count = 0): Move => ({
  clips: [clip],
  near: false,
  name: null,
  count,
});

const IN_WORDS: [RegExp, Partial<Record<Craft, string>>][] = [
  [/\bjoin\b[^.]*\bthe round\b/i, {knit: 'join-knit-round'}],
  [/\bfasten off\b/i, {crochet: 'fasten-off', knit: 'fasten-off-knit'}],
  [
    /\b(close|draw|pull|gather)\b[^.]*\b(hole|opening|shut|closed|tight)\b/i,
    {crochet: 'close-toy'},
  ],
  [/\b(sew|seam|whip ?stitch)\b/i, {crochet: 'sew-on', knit: 'sew-on'}],
  [/\bweave in\b/i, {crochet: 'weave-in', knit: 'weave-in'}],
];

/** The moves that a line asks for in words and not in stitches, in the order that it does. */
export const movesInWords = (text: string, craft: Craft): Move[] =>
  IN_WORDS.map(([words, clips]) => ({at: text.search(words), clip: clips[craft]}))
    .sort((a, b) => a.at - b.at)
    .flatMap(({at, clip}) => (at >= 0 && clip ? between(clip) : []));

/** Follows a piece through its work, since what a move needs depends on those before it. */
export function createMover(craft: Craft) {
  let colour: string | null = null;
  let below: 'chain' | 'ring' | 'stitches' = 'stitches';
  let yarnInFront = false;

  function lead(stitch: WorkedStitch): string[] {
    const clips: string[] = [];
    if (colour && stitch.colour && stitch.colour !== colour) clips.push(`change-colour-${craft}`);
    colour = stitch.colour ?? colour;
    if (stitch.into.kind === 'ring' && below !== 'ring' && stitch.role !== 'join')
      clips.push('magic-ring');
    if (stitch.into.kind === 'ring' || stitch.stitch === 'ring') below = 'ring';
    const wanted = PURLED.has(stitch.stitch) || stitch.yarn === 'front';
    if (craft === 'knit' && wanted !== yarnInFront && !LEAVES_YARN.has(stitch.stitch)) {
      clips.push(wanted ? 'yarn-forward' : 'yarn-back');
      yarnInFront = wanted;
    }
    return clips;
  }

  /** Null where any stitch of it cannot be shown. */
  return function movesOf(work: Work, opensPiece: boolean): Move[] | null {
    const stitches = work.stitches();
    if (!stitches) return work.kind === 'row' ? null : [];
    const [first] = stitches;
    if (opensPiece) [colour, below] = [null, 'stitches'];
    const isTurned = work.kind === 'row' && work.unit === 'row';
    if (isTurned && first) yarnInFront = PURLED.has(first.stitch);

    const moves =
      opensPiece &&
      (first?.stitch === 'cast-on' || (first?.stitch === 'ch' && !/magic/i.test(work.text)))
        ? [between('slip-knot')]
        : [];
    let count = 0;
    for (const stitch of stitches) {
      for (const clip of lead(stitch)) moves.push(between(clip, count));
      if (stitch.role === 'foundation') below = 'chain';
      const target: Target =
        below === 'chain' && stitch.into.kind === 'stitch' ? 'chain' : stitch.into.kind;
      const closesChain = stitch.role === 'join' && work.kind === 'setup';
      const form = formWorked(stitch);
      const shots =
        stitch.role === 'join'
          ? between(closesChain ? 'chain-ring' : 'join-round')
          : shotsOf(form, target);
      if (!shots) return null;
      if (closesChain) below = 'ring';
      count += stitch.counts;
      moves.push({...shots, name: stitchName(form, 'us'), count, span: stitch.span});
    }

    if (work.kind === 'setup') return moves;
    if (moves.some(({clips}) => clips[0] === 'magic-ring'))
      moves.push(between('close-ring', count));
    if (isTurned) moves.push(between(`turn-${craft}`, count));
    below = 'stitches';
    return moves;
  };
}
