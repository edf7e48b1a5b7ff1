import type {Craft, StitchId, Work, WorkedStitch} from '@loopling/craft';
import {times} from '../maths';
import type {ClothRow} from './cloth';

export type Action = Omit<WorkedStitch, 'span' | 'counts'>;

/** Seen from the right side, a right-side row is worked leftwards: -1. */
export type Heading = -1 | 1;

/** One journey of the hook or needles: a row, a round, a foundation or a bind-off. */
export interface Pass {
  actions: readonly Action[];
  heading: Heading;
  isRound: boolean;
  /** Null for stitches outside any row. */
  row: Pick<ClothRow, 'number' | 'count'> | null;
}

/** A piece is drawn up to the row that passes this many stitches. */
const MOST_STITCHES = 80_000;

export const opposite = (heading: Heading): Heading => (heading < 0 ? 1 : -1);

export const sum = <T>(items: readonly T[], amount: (item: T) => number) =>
  items.reduce((total, item) => total + amount(item), 0);

export const average = <T>(items: readonly T[], amount: (item: T) => number) =>
  sum(items, amount) / (items.length || 1);

/** The slots of the row below that these actions go into, in working order. */
export function slotsEntered(actions: readonly Action[]) {
  const slots: number[] = [];
  for (const {into, role} of actions)
    if ('index' in into && role !== 'join') slots.push(into.index);
  return slots;
}

/** Negative where the row meets the one below last stitch first; 0 where it cannot be told. */
function direction(actions: readonly Action[]) {
  const slots = slotsEntered(actions);
  return slots.reduce((total, slot, at) => total + Math.sign(slot - (slots[at - 1] ?? slot)), 0);
}

/** Stands in for a row whose stitches are unknown: it takes `from` evenly to `to`. */
function evenRow(
  from: number,
  to: number,
  turned: boolean,
  like: Pick<Action, 'stitch' | 'colour'>,
) {
  const steps = Math.min(from || to, to);
  const share = (count: number, step: number) => Math.round((count * step) / steps);
  return times(steps, (step): Action => {
    const first = share(from, step);
    return {
      ...like,
      uses: share(from, step + 1) - first,
      makes: share(to, step + 1) - share(to, step),
      into: from ? {kind: 'stitch', index: turned ? from - 1 - first : first} : {kind: 'none'},
    };
  });
}

const PLAIN_CROCHET: readonly StitchId[] = ['sc', 'hdc', 'dc', 'tr'];

/** Row 1 shows the right side, unless the pattern names the side of some row. */
export function passesOf(work: readonly Work[], craft: Craft): Pass[] {
  const passes: Pass[] = [];
  let like: Pick<Action, 'stitch' | 'colour'> = {
    stitch: craft === 'knit' ? 'special' : 'sc',
    colour: null,
  };
  let heading: Heading = -1;
  let isReversed: boolean | undefined;
  let lastRow: Pass | undefined;
  let [slots, count, stitches] = [0, 0, 0];
  for (const entry of work) {
    if (stitches > MOST_STITCHES) break;
    let actions: readonly Action[] | null = entry.stitches();
    if (entry.kind === 'setup') {
      if (!actions?.length) continue;
      passes.push({actions, heading, isRound: false, row: null});
    } else {
      const isRound = entry.unit === 'round';
      const turns = !isRound && !lastRow?.isRound;
      count = Math.min(MOST_STITCHES, entry.total ?? (count || slots));
      if (!actions?.length) actions = evenRow(slots, count, turns, like);
      const way = direction(actions);
      if (lastRow && (way ? way < 0 : turns)) heading = opposite(heading);
      if (entry.side) isReversed ??= (entry.side === 'right') !== heading < 0;
      lastRow = {actions, heading, isRound, row: {number: entry.number, count}};
      passes.push(lastRow);
    }
    slots = sum(actions, action => action.makes);
    stitches += slots;
    like = {
      stitch: actions.find(({stitch}) => PLAIN_CROCHET.includes(stitch))?.stitch ?? like.stitch,
      colour: actions.at(-1)?.colour ?? like.colour,
    };
  }
  if (isReversed) for (const pass of passes) pass.heading = opposite(pass.heading);
  return passes;
}
