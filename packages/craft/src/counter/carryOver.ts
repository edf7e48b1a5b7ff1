import {countsAfter, isUntouched, NO_COUNTS, restated} from './counts';
import {lengthOf, type Leg, type Plan} from './plan';
import {countsAt, isDone, legAt, marked, opened, withCounts, type Position} from './position';

/** The same place in a changed pattern. Steps are known by their words, else by their place in a piece. */
export function carryOver(from: Plan, position: Position, to: Plan): Position {
  const twins = new Map<Leg, Leg>();
  const unmatched = new Set(to.legs);
  const likenesses = [
    (a: Leg, b: Leg) => a.step.piece === b.step.piece && a.step.text === b.step.text,
    (a: Leg, b: Leg) => a.step.text === b.step.text,
    (a: Leg, b: Leg) => a.step.piece === b.step.piece && !a.step.targetRows === !b.step.targetRows,
  ];
  for (const alike of likenesses) {
    for (const leg of from.legs.filter(each => !twins.has(each))) {
      const twin = [...unmatched].find(each => each.copy === leg.copy && alike(leg, each));
      if (twin && unmatched.delete(twin)) twins.set(leg, twin);
    }
  }

  const resets = position.resetRowOnRepeat;
  let carried: Position = {...position, ...NO_COUNTS, stepIndex: 0, copy: 0, done: [], left: []};
  const open = (leg: Leg) => opened(carried, legAt(to, carried), leg);
  for (const [leg, twin] of twins) {
    const finished = isDone(position, leg);
    const counts = countsAt(position, leg);
    if (!finished && isUntouched(counts)) continue;
    const length = finished && lengthOf(twin.step);
    const kept = length
      ? countsAfter(twin.step, length, resets)
      : restated(twin.step, counts, resets, resets);
    carried = withCounts(open(twin), twin, kept);
    if (finished) carried = marked(carried, twin, true);
  }
  const current = legAt(from, position);
  return open(twins.get(current) ?? to.legs[current.index] ?? to.legs.at(-1)!);
}
