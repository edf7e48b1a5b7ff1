import {type Vector, add, distance, dot, subtract, unit} from '../../maths';
import type {Sample} from '../shapes/skin';
import {planeOf} from '../strands';
import type {Body} from './body';

/** A point so many stitches right of and above a place, and `out` from the fabric there. */
export type Hug = (x: number, y: number, out: number) => Vector;

const MOST_SAMPLES = 260;

/** Wraps the plane that touches a body at one place onto the body, as far as `reach` from there. */
export function hug(body: Body, place: Sample, reach: number, upHint?: Vector): Hug {
  const {right, up} = planeOf(place.normal, upHint);
  const facing = body.surface.samples.filter(
    ({point, normal}) =>
      distance(point, place.point) < reach + 1.5 && dot(normal, place.normal) > 0,
  );
  // The golden ratio thins the grid without lining up with its rows.
  const near = facing.filter((_, index) => (index * 0.618034) % 1 < MOST_SAMPLES / facing.length);
  const blur = 0.15 + (reach * reach) / 90;
  return (x, y, out) => {
    const start = add(add(place.point, right, x), up, y);
    if (!near.length) return add(start, place.normal, out);
    let nearest = Infinity;
    const gaps = near.map(({point}) => {
      const gap =
        (point[0] - start[0]) ** 2 + (point[1] - start[1]) ** 2 + (point[2] - start[2]) ** 2;
      if (gap < nearest) nearest = gap;
      return gap;
    });
    let normal: Vector = [0, 0, 0];
    let height = 0;
    let total = 0;
    near.forEach((sample, index) => {
      const excess = (gaps[index]! - nearest) / blur;
      if (excess > 6) return;
      const weight = Math.exp(-excess);
      normal = add(normal, sample.normal, weight);
      height += weight * dot(subtract(start, sample.point), sample.normal);
      total += weight;
    });
    return add(start, unit(normal), out - height / total);
  };
}
