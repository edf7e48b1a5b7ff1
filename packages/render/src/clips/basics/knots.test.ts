import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {cos, rotate, sin, times, unit} from '../../maths';
import {knotDeterminant} from './knots';

const wound = (turns, waves, rises) =>
  times(140, step => {
    const angle = (360 * step) / 140;
    const radius = 2 + cos(waves * angle);
    return [radius * cos(turns * angle), radius * sin(turns * angle), sin(rises * angle)];
  });

describe.each([
  ['a ring wound twice', wound(2, 1, 1), 1],
  ['an overhand knot', wound(2, 3, 3), 3],
  ['a figure of eight', wound(3, 2, 4), 5],
])('%s', (_, line, determinant) => {
  it(`has determinant ${determinant} from any side`, () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 359}), angle => {
        const turned = line.map(point => rotate(point, unit([1, 2, 0.5]), angle));
        expect(knotDeterminant(turned)).toBe(determinant);
      }),
      {numRuns: 12},
    );
  });
});
