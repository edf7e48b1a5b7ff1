import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {applyMove, isDone, legAt, lengthOf, MAX_COUNT, positionIn, rowsAt} from '.';
import {
  after,
  anyMoves,
  anyPlan,
  boundedPlan,
  boundedStep,
  planOf,
  start,
  times,
} from './test/counting';

const rowsOf = plan => plan.legs.reduce((sum, leg) => sum + lengthOf(leg.step), 0);
const check = (...property) => fc.assert(fc.property(...property), {numRuns: 200});

describe('plus', () => {
  test('counts the row and clears the stitches', () => {
    const plan = planOf({targetRows: 9});
    expect(after(plan, start(plan, {row: 5, stitch: 12}), 'row')).toMatchObject({
      row: 6,
      stitch: 0,
    });
  });

  test('row and repeat are the finished rows and the finished passes', () => {
    check(boundedStep, fc.nat(), fc.boolean(), (fields, seed, resetRowOnRepeat) => {
      const plan = planOf(fields);
      const taps = seed % rowsOf(plan);
      expect(after(plan, start(plan, {resetRowOnRepeat}), times(taps, 'row'))).toMatchObject({
        row: resetRowOnRepeat ? taps % fields.targetRows : taps,
        repeat: Math.floor(taps / fields.targetRows),
      });
    });
  });

  test.each([
    [null, 4],
    [0, 4],
    [1, 4],
    [3, 12],
  ])('4 rows with repeats %s end on tap %i', (repeats, taps) => {
    const plan = planOf({targetRows: 4, repeats});
    const last = after(plan, start(plan), times(taps - 1, 'row'));
    expect(last.done).toEqual([]);
    expect(applyMove(plan, last, {kind: 'row'}).reached).toBe('end');
  });

  test('a pattern takes as many taps as it has rows, pieces and copies included', () => {
    check(boundedPlan, fc.boolean(), (plan, resetRowOnRepeat) => {
      let moved = {position: start(plan, {resetRowOnRepeat}), reached: null};
      let taps = 0;
      let steps = 1;
      while (moved.reached !== 'end') {
        moved = applyMove(plan, moved.position, {kind: 'row'});
        taps++;
        if (moved.reached !== 'step') continue;
        expect(moved.position).toMatchObject({row: 0, stitch: 0, repeat: 0, left: []});
        expect(legAt(plan, moved.position).index).toBe(steps++);
      }
      expect(taps).toBe(rowsOf(plan));
      expect(moved.position.done).toEqual([[0, plan.legs.length - 1]]);
    });
  });

  test('at the end it stays there and asks again', () => {
    check(boundedPlan, plan => {
      const end = after(plan, start(plan), times(rowsOf(plan), 'row'));
      const again = applyMove(plan, end, {kind: 'row'});
      expect(again.reached).toBe('end');
      expect(again.position).toBe(end);
      expect(after(plan, end, 'stitch', 'repeat')).toBe(end);
    });
  });

  test('stops at the largest count', () => {
    const plan = planOf({});
    const top = start(plan, {row: MAX_COUNT});
    expect(after(plan, top, 'row')).toBe(top);
  });
});

describe('minus', () => {
  test('reverses plus across passes, steps and copies', () => {
    check(boundedPlan, fc.boolean(), (plan, resetRowOnRepeat) => {
      let position = start(plan, {resetRowOnRepeat});
      for (let taps = rowsOf(plan); taps > 0; taps--) {
        expect(after(plan, position, 'row', 'rowBack')).toEqual(position);
        position = after(plan, position, 'row');
      }
    });
  });

  test('changes nothing at the very start', () => {
    check(anyPlan, fc.constantFrom('rowBack', 'stitchBack', 'repeatBack'), (plan, kind) => {
      const position = start(plan);
      expect(after(plan, position, {kind, turnsRow: true})).toBe(position);
    });
  });

  test('returns to where an open-ended step was ended', () => {
    const plan = planOf({targetRows: 2, openEnded: true}, {targetRows: 3});
    const longEnough = after(plan, start(plan), times(41, 'row'));
    expect(longEnough).toMatchObject({stepIndex: 0, repeat: 20, row: 1});
    expect(after(plan, longEnough, 'done')).toMatchObject({stepIndex: 1, row: 0});
    expect(after(plan, longEnough, 'done', 'rowBack')).toEqual(longEnough);
  });

  test('goes back a step from a position that names only its step', () => {
    const plan = planOf({targetRows: 4}, {targetRows: 3});
    expect(after(plan, start(plan, {stepIndex: 1}), 'rowBack')).toMatchObject({
      stepIndex: 0,
      row: 3,
    });
  });
});

describe('stitches', () => {
  const plan = planOf({targetRows: 2, targetStitches: 3});

  test('reaching the target is signalled and leaves the row alone', () => {
    const moved = applyMove(plan, start(plan, {stitch: 2}), {kind: 'stitch'});
    expect(moved).toMatchObject({reached: 'stitches', position: {row: 0, stitch: 3}});
  });

  test('a row that the stitches turn is a row like any other', () => {
    check(boundedPlan, fc.nat(), (plan, seed) => {
      const position = after(plan, start(plan), times(seed % rowsOf(plan), 'row'));
      const target = legAt(plan, position).step.targetStitches;
      fc.pre(target !== null);
      const stitch = {kind: 'stitch', turnsRow: true};
      const lastStitch = after(plan, position, times(target - 1, stitch));
      expect(applyMove(plan, lastStitch, stitch)).toEqual(applyMove(plan, position, {kind: 'row'}));
      expect(after(plan, lastStitch, stitch, {kind: 'stitchBack', turnsRow: true})).toEqual(
        lastStitch,
      );
    });
  });
});

describe('with no targets', () => {
  const plan = planOf({});

  test('rows count freely, and Done ends the last step', () => {
    const position = after(plan, start(plan), times(500, 'row'));
    expect(position.row).toBe(500);
    expect(applyMove(plan, position, {kind: 'done'}).reached).toBe('end');
  });

  test('a repeat resets the row only if set to, and the total is kept', () => {
    const moves = [...times(4, 'row'), 'repeat', ...times(4, 'row'), 'repeat'];
    const resetting = after(plan, start(plan), moves);
    expect(resetting).toMatchObject({row: 0, repeat: 2});
    expect(rowsAt(resetting, plan.legs[0])).toBe(8);
    expect(after(plan, resetting, 'rowBack')).toMatchObject({row: 3, repeat: 1});
    expect(after(plan, start(plan, {resetRowOnRepeat: false}), moves)).toMatchObject({
      row: 8,
      repeat: 2,
    });
  });

  test('prose is passed without a tap, and plus asks again after it', () => {
    const plan = planOf({}, {targetRows: 2}, {});
    const end = after(plan, start(plan), 'done', 'row', 'row', 'done');
    expect(end.done).toEqual([[0, 2]]);
    expect(applyMove(plan, end, {kind: 'row'})).toEqual({position: end, reached: 'end'});
  });
});

describe('pieces', () => {
  const ear = {piece: 'Ear', copies: 2};
  const plan = planOf(
    {piece: 'Head', targetRows: 9},
    {...ear, targetRows: 3},
    {...ear, targetRows: 4},
  );

  test('a piece of several steps is made whole before its next copy', () => {
    expect(plan.legs.map(leg => [leg.stepIndex, leg.copy])).toEqual([
      [0, 0],
      [1, 0],
      [2, 0],
      [1, 1],
      [2, 1],
    ]);
  });

  test('a jump counts the start of its piece as made, and no other piece', () => {
    expect(after(plan, start(plan), {kind: 'jump', leg: 4, rows: 2})).toMatchObject({
      stepIndex: 2,
      copy: 1,
      row: 2,
      done: [[3, 3]],
    });
  });

  test('unravelling forgets the rest of that copy alone', () => {
    const position = after(plan, start(plan), times(9 + 7 + 5, 'row'), {
      kind: 'unravel',
      leg: 3,
      rows: 1,
    });
    expect(plan.legs.map(leg => rowsAt(position, leg))).toEqual([9, 3, 4, 1, 0]);
  });
});

describe('after any moves', () => {
  const places = (plan, position) =>
    plan.legs.map(leg => [rowsAt(position, leg), isDone(position, leg)]);

  test('the position is within the plan, and no count is negative', () => {
    check(anyPlan, anyMoves, (plan, moves) => {
      const position = after(plan, start(plan), moves);
      expect(positionIn(plan, position)).toEqual(position);
      expect(
        Math.min(position.row, position.stitch, position.repeat, position.carried),
      ).toBeGreaterThanOrEqual(0);
    });
  });

  test('a step that is left remembers its counts', () => {
    check(anyPlan, anyMoves, fc.array(fc.nat(8)), (plan, moves, visits) => {
      const position = after(plan, start(plan), moves);
      const tour = [...visits, legAt(plan, position).index].map(leg => ({kind: 'open', leg}));
      expect(after(plan, position, tour)).toEqual(position);
    });
  });

  test('switching whether repeats reset the row keeps every place', () => {
    check(anyPlan, anyMoves, (plan, moves) => {
      const position = after(plan, start(plan), moves);
      const switched = after(plan, position, {kind: 'resetRows', on: !position.resetRowOnRepeat});
      expect(places(plan, switched)).toEqual(places(plan, position));
      expect(switched).toMatchObject({stitch: position.stitch, repeat: position.repeat});
    });
  });
});
