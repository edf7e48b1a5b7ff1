import {seeded} from '../maths';
import type {Bounds, ClothForm, YarnPath} from './cloth';
import {Knot, nearest} from './mesh';

/** Draws yarn in stitch widths from a knot, whether the cloth is flat or wrapped. */
export class Pen {
  readonly paths: YarnPath[] = [];
  readonly wraps: boolean;
  private origin = new Knot();
  private points: number[] = [];
  private readonly random = seeded(5);

  constructor(form: ClothForm) {
    this.wraps = form === 'wrapped';
  }

  /** Up to half of `amount` either way: no two stitches made by hand are alike. */
  wobble(amount: number) {
    return (this.random() - 0.5) * amount;
  }

  measureFrom(origin: Knot) {
    this.origin = origin;
  }

  xOf({x}: Knot) {
    const {origin} = this;
    return this.wraps ? nearest(x - origin.x) * origin.scale : x - origin.x;
  }

  yOf({y}: Knot) {
    return y - this.origin.y;
  }

  begin(colour: string | null, radius: number) {
    this.points = [];
    this.paths.push({points: this.points, radius, colour});
  }

  to(x: number, y: number, z: number) {
    const {origin, points} = this;
    const across = origin.x + x / origin.scale;
    // A path stays in one piece across the seam of a tube.
    const laps = this.wraps && points.length ? Math.round(points[points.length - 3]! - across) : 0;
    points.push(across + laps, origin.y + y, z);
  }

  bounds(): Bounds {
    if (!this.paths.length) return {left: 0, right: 0, bottom: 0, top: 0};
    let [left, right, bottom, top] = [Infinity, -Infinity, Infinity, -Infinity];
    for (const {points} of this.paths) {
      for (let at = 0; at < points.length; at += 3) {
        const x = points[at]!;
        const y = points[at + 1]!;
        if (x < left) left = x;
        if (x > right) right = x;
        if (y < bottom) bottom = y;
        if (y > top) top = y;
      }
    }
    return {left, right, bottom, top};
  }
}
