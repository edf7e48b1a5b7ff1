import fc from 'fast-check';
import {expect, test} from 'vitest';
import {retraced, undone, withMove} from '.';
import {after, anyMove, anyMoves, anyPlan, planOf, start, times} from './test/counting';

const play = (plan, state, moves) =>
  moves.reduce(({position: before, history}, move, at) => {
    const position = after(plan, before, move);
    if (position === before) return {position, history};
    return {
      position,
      history: withMove(history, {did: move.kind, at: 1_800_000_000 + at, before, after: position}),
    };
  }, state);

const fresh = plan => ({position: start(plan), history: []});

test('undo restores the whole position after any move', () => {
  fc.assert(
    fc.property(anyPlan, anyMoves, anyMove, (plan, moves, move) => {
      const before = play(plan, fresh(plan), moves);
      const moved = play(plan, before, [move]);
      fc.pre(moved.position !== before.position);
      expect(undone(moved.position, moved.history).position).toEqual(before.position);
    }),
    {numRuns: 300},
  );
});

test('a long row of stitches is one entry, undone a stitch at a time', () => {
  const plan = planOf({});
  const {position, history} = play(plan, fresh(plan), [
    {kind: 'row'},
    ...times(200, {kind: 'stitch'}),
  ]);
  expect(history.map(entry => entry.did)).toEqual(['stitch', 'row']);
  expect(undone(position, history).position).toMatchObject({row: 1, stitch: 199});
});

test('the history stays small and says where each move led', () => {
  const plan = planOf({targetRows: 1_000});
  const {position, history} = play(plan, fresh(plan), times(900, {kind: 'row'}));
  expect(JSON.stringify(history).length).toBeLessThan(1_000);
  expect(history.length).toBeGreaterThan(15);
  expect(
    retraced(position, history)
      .slice(0, 3)
      .map(entry => entry.after.row),
  ).toEqual([900, 899, 898]);
});
