import {type Vector, add, cos, mix, sin, times} from '../../maths';
import type {Hug} from '../assembly/hug';
import {planeOf, strand} from '../strands';

/** Points in stitches, right of and above a place. */
export type Sketch = readonly (readonly [number, number])[];

/** The top of the stitches, above the middle of the fabric. */
export const PILE = 0.52;

/** Thread that comes up through the fabric, follows a sketch and goes back down. */
export function embroider(at: Hug, sketch: Sketch, radius: number, colour: Vector) {
  const laid = sketch.flatMap(([x, y], index) => {
    const [toX, toY] = sketch[index + 1] ?? [x, y];
    const steps = Math.max(1, Math.round(Math.hypot(toX - x, toY - y) / 0.7));
    return times(steps, step =>
      at(mix(x, toX, step / steps), mix(y, toY, step / steps), PILE + 0.3 * radius),
    );
  });
  return strand([at(...sketch[0]!, 0.1), ...laid, at(...sketch.at(-1)!, 0.1)], radius, colour);
}

/** A French knot. */
export function knot(centre: Vector, normal: Vector, radius: number, colour: Vector) {
  const {right, up} = planeOf(normal);
  const coil = times(12, step => {
    const reach = radius * 0.55 * (1 - (step / 12) ** 3);
    return add(
      add(add(centre, right, reach * cos(65 * step)), up, reach * sin(65 * step)),
      normal,
      (radius * step) / 16,
    );
  });
  return strand(coil, 0.5 * radius, colour);
}
