import {type Vector, add, clamp, distance, dot, mix, scale, subtract, times} from '../../maths';
import {
  type Loop,
  type Pose,
  type Ring,
  type Shape,
  type Strand,
  Tool,
  along,
  axis,
  ringOn,
} from '../stage';
import type {Column} from './column';

const RADIUS = 2;
const TAPER = 6.5;
// prettier-ignore
const POINT: Shape[number] = [[0.55, 0, 0.55], [3.2, 0, 1.45], [TAPER, 0, RADIUS]];

export const singlePointed = (length: number): Shape => [[...POINT, [length, 0, RADIUS]]];

export const doublePointed = (length: number): Shape => [
  [...POINT, ...POINT.toReversed().map(([at, , radius]): Shape[0][0] => [length - at, 0, radius])],
];

/** A loop that has not been worked yet. */
export interface Stitch {
  loop: Loop;
  strand: Strand;
  /** 1 if its yarn crosses the needle from back to front, -1 if from front to back. */
  way: number;
  /** Its place along the row. */
  slot: number;
  /** The fabric that hangs from it. */
  columns: Column[];
}

export class Needle extends Tool {
  /** Nearest the tip first. */
  stitches: Stitch[] = [];

  constructor(
    /** 1 if its handle is to the right, -1 if to the left. */
    readonly hand: 1 | -1,
    pose: Pose,
    colour: Vector,
    shape = singlePointed(100),
  ) {
    super(shape, pose, colour);
  }

  /** A stitch's head on the shaft, leaning towards the maker by `lean` degrees. */
  holding({loop, way}: Pick<Stitch, 'loop' | 'way'>, lean = 0, sweep = 90) {
    return (): Ring => {
      const {pose, hand} = this;
      const ring = ringOn(pose, loop.at, hand * lean, radiusAt(loop.at) + 1.15, sweep);
      const side = scale(add(ring.side, axis(pose), 0.2), way * hand);
      return {...ring, side, up: add(ring.up, axis(pose), lean ? 0 : -0.2)};
    };
  }

  /** The least gap between its first stretch and another needle. */
  gapTo({pose, shape}: Needle) {
    const length = shape[0]!.at(-1)![0];
    const gaps = times(22, step => {
      const point = along(this.pose, step + 0.5);
      const at = clamp(dot(subtract(point, pose.tip), axis(pose)), 0.5, length);
      const other = radiusAt(Math.min(at, length - at));
      return distance(point, along(pose, at)) - radiusAt(step + 0.5) - other;
    });
    return Math.min(...gaps);
  }
}

const radiusAt = (at: number) => mix(0.6, RADIUS, clamp(at / (TAPER - 1)));
