import {type Vector, add, subtract} from '../../maths';
import {type Ring, type Strand, moved} from '../stage';
import {HEIGHT, WIDTH, carried, foot, top} from './places';
import type {Crochet} from './work';

/** One repeat of a row, for laying the fabric that a clip starts from. */
export interface Motif {
  stitches: number;
  height: number;
  /** In yarn order, each with the way to it from the loop before. */
  loops: {via: Vector[]; ring: Ring; isTop?: boolean}[];
}

/** From a single crochet's foot, back under the V and up through its own loops. */
// prettier-ignore
export const upFromFoot = (height: number): Vector[] => [
  [-1.5, 0.5, 4.5], [-1, -2, 2.5], [-1, -2, -2.5], [-0.5, 0.5, -4.5],
  [1, height - 4.5, 0], [0.6, height, -1], [-1, height + 2, -1],
];

/** And from the loop that it leaves on the hook, down through them again. */
// prettier-ignore
export const downFromTop = (height: number): Vector[] => [
  [-1, height + 2, 1], [0, height, 1], [-1, height - 4, 0.6], [-2, height - 6.5, -2.5],
];

// prettier-ignore
const UNDER_THE_V: Vector[] = [[2.5, 0, -4.5], [1, -2, -2.5], [1, -2, 2.5], [1.5, 0.5, 4.5]];

const stitchBefore = (point: Vector) => add(point, [WIDTH, 0, 0]);

export const singleCrochetMotif = (height = HEIGHT.sc): Motif => ({
  stitches: 1,
  height,
  loops: [
    {via: upFromFoot(height).map(stitchBefore), ring: top(height), isTop: true},
    {via: [...downFromTop(height).map(stitchBefore), ...UNDER_THE_V], ring: foot(height - 3.8)},
  ],
});

/** Works a repeat three times and copies the middle one, so that the motif is the true stitch. */
export function traceMotif(work: Crochet, repeat: () => void): Motif {
  const {beads, yarn, height} = work;
  repeat();
  const {origin} = work;
  const first = yarn.loops.length - 1;
  repeat();
  const stitches = Math.round((origin[0] - work.origin[0]) / WIDTH);
  const made = yarn.loops.slice(first, -1);
  repeat();
  const loops = made.map((loop, index) => {
    const way = beads.list({from: yarn.loops[first + index - 1]!.head.at(-1)!, to: loop.head[0]!});
    const ring = moved(loop.ring(), subtract([0, 0, 0], origin));
    const via = way.slice(1, -1).map(bead => subtract(beads.at(bead), origin));
    return {via, ring, isTop: ring.centre[1] === height};
  });
  return {stitches, height, loops};
}

/** Lays repeats of a motif from right to left, and returns the tops of its stitches. */
export function layMotif(
  work: Crochet,
  strand: Strand,
  motif: Motif,
  repeats: number,
  place: (point: Vector) => Vector,
) {
  const tops = [];
  for (let repeat = 0; repeat < repeats; repeat++) {
    const put = (point: Vector) => place(add(point, [-WIDTH * motif.stitches * repeat, 0, 0]));
    for (const {via, ring, isTop} of motif.loops) {
      const way = (strand.loops.length ? via : []).map(point => work.place(put(point)));
      const loop = strand.layLoop(way, work.resting(carried(ring, put)));
      if (isTop) tops.push(loop);
    }
  }
  return tops;
}
