import {type Vector, add} from '../../maths';
import {COLOURS, type Strand} from '../stage';
import {SHAFT} from './hook';
import {type Motif, downFromTop, layMotif, singleCrochetMotif, upFromFoot} from './motifs';
import {WIDTH} from './places';
import type {Crochet} from './work';

/** Lays a row as a strand of its own, whose ends lie outside the picture. */
export function layRow(
  work: Crochet,
  motif: Motif,
  repeats: number,
  colour: Vector,
  place: (point: Vector) => Vector,
) {
  const strand = work.addStrand(work.place(place([WIDTH - 2, motif.height + 1.5, -1.5])), colour);
  return {strand, tops: layMotif(work, strand, motif, repeats, place)};
}

/** Holds down the feet of the lowest row, which has no row to pass under. */
function anchor({beads}: Crochet, strand: Strand, level: number) {
  for (const bead of beads.list(strand.whole)) {
    if (beads.at(bead)[1] < level - 1.9) strand.fix({from: bead, to: bead}, 1);
  }
}

/** Puts the loop that comes out of a strand's last loop on the hook, and leads on to the ball. */
export function mountHook(work: Crochet, yarn: Strand, at: Vector, up: Vector[], down: Vector[]) {
  const last = yarn.loops.at(-1)!;
  work.hook.pose = work.above(at);
  yarn.colour = work.rowColour;
  const loop = yarn.layLoop(up.map(work.place), each => work.onShaft(each), SHAFT);
  loop.root = () => work.centreOf(last);
  work.held = [loop];
  work.ownLoops.push(loop);
  work.leadToFinger(yarn, down.map(work.place));
  return work;
}

interface Swatch {
  /** How many stitches of the row below lie ahead, and how many of this row are already made. */
  ahead?: number;
  behind?: number;
  /** The rows below, nearest first. */
  below?: Motif[];
}

/** Some earlier rows, and the start of another with one loop on the hook. */
export function startRow(work: Crochet, {ahead = 10, behind = 1, ...swatch}: Swatch = {}) {
  const {height} = work;
  const {below = [singleCrochetMotif(), singleCrochetMotif(), singleCrochetMotif()]} = swatch;
  let level = 0;
  below.forEach((motif, depth) => {
    const base = (level -= motif.height);
    const [before, after] = [behind + 1, ahead].map(count => Math.ceil(count / motif.stitches)) as [
      number,
      number,
    ];
    const isTurned = depth % 2 === 0 && work.radius === Infinity;
    const pitch = WIDTH * motif.stitches;
    const place = ([x, y, z]: Vector): Vector =>
      isTurned
        ? [WIDTH / 2 - (after - 1) * pitch - x, y + base, -z]
        : [x + before * pitch - (depth % 2 ? 0 : WIDTH / 2), y + base, z];
    const {strand, tops} = layRow(work, motif, before + after, COLOURS.earlier, place);
    if (depth === below.length - 1) anchor(work, strand, base);
    const passed = before * motif.stitches + (isTurned ? motif.stitches - 1 : 0);
    if (depth === 0) work.targets = (isTurned ? tops.reverse() : tops).slice(passed);
  });

  const shifted = (stitches: number) => (point: Vector) => add(point, [WIDTH * stitches, 0, 0]);
  const {strand} = layRow(
    work,
    singleCrochetMotif(height),
    behind,
    work.rowColour,
    shifted(behind),
  );
  work.ownLoops = [...strand.loops];
  const [up, down] = [upFromFoot(height).map(shifted(1)), downFromTop(height).map(shifted(1))];
  return mountHook(work, strand, [WIDTH - 2, height + 6.5, 0], up, down);
}
