import {type Vector, cubic, lerp, resample, runningLengths, times} from '../../maths';

const STEPS = 6;

/** A smooth line through some points. */
export function curve(points: readonly Vector[]): Vector[] {
  const pieces = points.slice(1).flatMap((to, index) => {
    const from = points[index]!;
    const before = points[index - 1] ?? lerp(to, from, 2);
    const after = points[index + 2] ?? lerp(from, to, 2);
    return times(STEPS, (step): Vector => {
      const on = (axis: 0 | 1 | 2) =>
        cubic(before[axis], from[axis], to[axis], after[axis], step / STEPS);
      return [on(0), on(1), on(2)];
    });
  });
  return [...pieces, points.at(-1)!];
}

export const lengthOf = (line: Vector[]) => runningLengths(line).at(-1)!;

export const pointOn = (line: Vector[], at: number) => resample(line, 1, at, at)[0]!;
