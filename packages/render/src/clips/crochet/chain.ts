import {type Vector, add, cos, distance, lerp, sin, times} from '../../maths';
import {COLOURS, type Ring} from '../stage';
import {carried, link} from './places';
import {pullThrough} from './pull';
import {mountHook} from './swatch';
import type {Crochet} from './work';
import {yarnOver} from './yarnOver';

export const CHAIN_LENGTH = 8.5;

/** A chain's place and heading, in degrees anticlockwise from straight up. Its V faces the maker. */
export type ChainPlace = [x: number, y: number, heading: number];

export function chain(work: Crochet, rest: Ring, end: Vector) {
  yarnOver(work);
  pullThrough(work, [rest], end);
}

const within =
  ([centreX, centreY, heading]: ChainPlace) =>
  ([x, y, z]: Vector): Vector => [
    centreX + x * cos(heading) - y * sin(heading),
    centreY + x * sin(heading) + y * cos(heading),
    z,
  ];

// prettier-ignore
export const UP_THROUGH: Vector[] = [[0.5, -3, -3.3], [1, -0.5, -2], [1, 0.3, 1.5], [1.5, 3, 2]];
// prettier-ignore
export const BACK_THROUGH: Vector[] = [[-1.5, 3, 2], [-1, 0.3, 1.5], [-1, -0.3, -2], [-1, 1, -3.5]];

/** Lays a chain from its slip knot to the hook. Returns its links, the slip knot's first. */
export function layChain(
  work: Crochet,
  places: ChainPlace[],
  [tailEnd, tailBend]: readonly [end: Vector, bend: Vector],
  colour: Vector = COLOURS.row,
) {
  const frames = places.map(within);
  const strand = work.addStrand(work.place(tailEnd), colour);
  const put = (index: number, points: Vector[]) => points.map(frames[index]!);
  const knot = (point: Vector) => frames[0]!(add(point, [0, -CHAIN_LENGTH, -2]));
  const tail = times(20, step => {
    const share = (step + 1) / 20;
    return lerp(lerp(tailEnd, tailBend, share), lerp(tailBend, knot([-1, -5, 1.5]), share), share);
  });
  strand.fix(strand.lay(tail.map(work.place)), 1);
  const knotRing = {...link(0), radius: 2.8, sweep: 150, legs: 0};
  strand.layLoop([work.place(knot([0.5, -3.5, 1.5]))], work.resting(carried(knotRing, knot)));

  const links = frames.map((frame, index) => {
    const back = index > 1 ? put(index - 2, BACK_THROUGH) : index ? BACK_THROUGH.map(knot) : [];
    const up = index ? put(index - 1, UP_THROUGH) : UP_THROUGH.map(knot);
    const before = (frames[index - 1] ?? knot)([0, 0, 0]);
    const ring = {...link(0), legs: distance(before, frame([0, 0, 0])) - 4.3};
    const loop = strand.layLoop(
      [...back, ...up].map(work.place),
      work.resting(carried(ring, frame)),
    );
    const root = work.place(before);
    loop.root = () => root;
    return loop;
  });
  const last = frames.length - 1;
  const up = [...put(last - 1, BACK_THROUGH), ...put(last, UP_THROUGH)];
  mountHook(work, strand, frames[last]!([0, 9, 1]), up, put(last, BACK_THROUGH));
  return links;
}
