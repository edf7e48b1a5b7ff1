import {
  countsAfter,
  countsOf,
  isUntouched,
  NO_COUNTS,
  restated,
  rowsIn,
  type Counts,
} from './counts';
import {lengthOf, type Leg, type Plan} from './plan';

/** Legs from one index to another, both included. */
type Run = [number, number];

/** All that says where a maker is. */
export interface Position extends Counts {
  stepIndex: number;
  copy: number;
  resetRowOnRepeat: boolean;
  /** Finished legs, as runs, so that a long pattern costs a tap no more than a short one. */
  done: Run[];
  /** The counts of other legs, where `done` does not already give them. */
  left: (Counts & {leg: number})[];
}

type Extra = 'carried' | 'copy' | 'done' | 'left';
export type StoredPosition = Omit<Position, Extra> & Partial<Pick<Position, Extra>>;

export function legAt({legs}: Plan, {stepIndex, copy = 0}: StoredPosition): Leg {
  return (
    legs.find(leg => leg.stepIndex === stepIndex && leg.copy === Math.min(copy, leg.copies - 1)) ??
    legs.at(-1)!
  );
}

/** A stored position made whole and brought within the plan. */
export function positionIn(plan: Plan, stored: StoredPosition): Position {
  const leg = legAt(plan, stored);
  const resets = stored.resetRowOnRepeat;
  const position: Position = {
    ...restated(leg.step, {...stored, carried: stored.carried ?? 0}, resets, resets),
    stepIndex: leg.stepIndex,
    copy: leg.copy,
    resetRowOnRepeat: resets,
    done: stored.done ?? (leg.index > 0 ? [[0, leg.index - 1]] : []),
    left: (stored.left ?? []).filter(kept => kept.leg < plan.legs.length),
  };
  return lengthOf(leg.step) === null ? position : withCounts(position, leg, position);
}

export const isDone = ({done}: Position, leg: Leg) =>
  done.some(([from, to]) => from <= leg.index && leg.index <= to);

export function countsAt(position: Position, leg: Leg): Counts {
  if (leg.stepIndex === position.stepIndex && leg.copy === position.copy) return countsOf(position);
  const length = lengthOf(leg.step);
  if (length && isDone(position, leg))
    return countsAfter(leg.step, length, position.resetRowOnRepeat);
  return countsOf(position.left.find(kept => kept.leg === leg.index) ?? NO_COUNTS);
}

/** Rows finished in a leg, over all its passes. */
export const rowsAt = (position: Position, leg: Leg) =>
  rowsIn(leg.step, countsAt(position, leg), position.resetRowOnRepeat);

export function marked(position: Position, leg: Leg, finished: boolean): Position {
  if (isDone(position, leg) === finished) return position;
  const {index} = leg;
  const runs = position.done.flatMap(([from, to]): Run[] => [
    [from, Math.min(to, index - 1)],
    [Math.max(from, index + 1), to],
  ]);
  if (finished) runs.push([index, index]);
  const done: Run[] = [];
  for (const run of runs.filter(([from, to]) => from <= to).sort((a, b) => a[0] - b[0])) {
    const before = done.at(-1);
    if (before?.[1] === run[0] - 1) before[1] = run[1];
    else done.push(run);
  }
  return {...position, done};
}

/** New counts for the current leg, which is finished exactly if they reach its end. */
export function withCounts(position: Position, leg: Leg, counts: Counts): Position {
  const atEnd = rowsIn(leg.step, counts, position.resetRowOnRepeat) === lengthOf(leg.step);
  return marked({...position, ...countsOf(counts)}, leg, atEnd);
}

/** Leaves one leg, keeping its counts, and opens another where it was left. */
export function opened(position: Position, from: Leg, to: Leg): Position {
  if (from === to) return position;
  const left = position.left.filter(kept => kept.leg !== to.index);
  const atEnd = lengthOf(from.step) !== null && isDone(position, from);
  if (!atEnd && !isUntouched(position)) left.push({leg: from.index, ...countsOf(position)});
  left.sort((a, b) => a.leg - b.leg);
  return {...position, ...countsAt(position, to), stepIndex: to.stepIndex, copy: to.copy, left};
}

/** The fields of `before` that `after` no longer has. */
export function changedFrom(before: Position, after: Position): Partial<Position> {
  return Object.fromEntries(
    Object.entries(before).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(after[field as keyof Position]),
    ),
  );
}
