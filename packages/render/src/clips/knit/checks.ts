import {distance, dot, scale, subtract, add, type Vector} from '../../maths';
import {type Loop, angleAround, strandsOver, threading} from '../stage';
import type {Face} from './column';
import type {Entry} from './entries';
import type {Needle, Stitch} from './needle';
import {towards} from './places';
import type {Knitting} from './work';

/** Exactly these stitches cross over a needle, each once and with the proper leg in front. */
export function expectOn(
  work: Knitting,
  needle: Needle,
  stitches: Pick<Stitch, 'loop' | 'way'>[] = needle.stitches,
  height = 5,
) {
  const mounted = (loop: Loop, way = -1) => loop.name + (way * needle.hand > 0 ? '+' : '-');
  const sliding = work.onCord.map(loop => mounted(loop));
  const over = work.strands.flatMap(strand => strandsOver(strand, needle.pose, height));
  work.expect(
    `yarn over the ${needle === work.left ? 'left' : 'right'} needle`,
    over.filter(name => !sliding.includes(name)).sort(),
    stitches.map(({loop, way}) => mounted(loop, way)).sort(),
  );
}

export function expectMounts(work: Knitting) {
  expectOn(work, work.left);
  expectOn(work, work.right);
}

/** A needle has gone through the open stitches from the proper side, and through nothing else. */
export function expectEntered(work: Knitting, needle: Needle, {turns}: Entry) {
  const entered = work.open.map(({loop, way}) => ({loop, way: turns ? -way : way}));
  expectOn(work, needle, [...entered, ...needle.stitches], 11);
}

/** The working yarn leaves the fabric behind it for a knit stitch, and in front for a purl. */
export function expectYarn(work: Knitting, face: Face) {
  const {beads, yarn, right} = work;
  const leaving = beads.at(beads.walk(yarn.loops.at(-1)!.apex, 30));
  work.expect('whether the yarn is in front', angleAround(right.pose, leaving) > 0, face < 0);
}

/** Both legs of a new stitch pass through an old one, from the side that the entry implies. */
export function expectDrawn(work: Knitting, old: Stitch, made: Stitch, {turns}: Entry) {
  const sign = turns ? old.way : -old.way;
  const legs = threading(made.strand, old.loop, made.loop);
  work.expect(`the threading of ${old.loop.name}`, legs, [-sign, sign]);
}

/** Whether a finished stitch lies with its legs crossed. `way` is how its row runs: 1 to the right. */
export function expectTwist(work: Knitting, {head, name}: Loop, way: number, twisted: boolean) {
  const [across] = subtract(work.beads.at(head.at(-1)!), work.beads.at(head[0]!));
  work.expect(`whether ${name} is twisted`, across * way < 0, twisted);
}

/** Of two stitches worked together, the one nearer the maker decides which way they lean. */
export function expectInFront(work: Knitting, front: Loop, back: Loop) {
  const middle = ({head}: Loop) =>
    scale(
      head.reduce<Vector>((sum, bead) => add(sum, work.beads.at(bead)), [0, 0, 0]),
      1 / head.length,
    );
  const ahead = dot(subtract(middle(front), middle(back)), towards(118));
  work.expect('the stitch in front', (ahead > 0 ? front : back).name, front.name);
}

/** Points down both legs of a loop, from its head to where they enter its root. */
function legsOf({beads}: Knitting, {head, root}: Loop) {
  const points: Vector[] = [];
  for (const [start, step] of [
    [head[0]!, -0.1],
    [head.at(-1)!, 0.1],
  ] as const) {
    const last = beads.walk(start, 300 * step);
    for (
      let bead = start;
      bead !== last && distance(beads.at(bead), root!()) > 4;
      bead = beads.walk(bead, step)
    ) {
      points.push(beads.at(bead));
    }
  }
  return points;
}

/** Two pairs have changed places, and wherever the maker sees their legs overlap, `front` is nearer. */
export function expectCrossed(work: Knitting, front: Stitch[], back: Stitch[]) {
  const [across, out] = [towards(28), towards(118)];
  const points = (pair: Stitch[]) => pair.flatMap(({loop}) => legsOf(work, loop));
  const behind = points(back);
  const overlaps = points(front)
    .flatMap(point => behind.map(other => subtract(point, other)))
    .filter(apart => Math.hypot(dot(apart, across), apart[1]) < 1);
  work.expect('whether the pairs cross', overlaps.length > 0, true);
  work.expect('crossings the wrong way', overlaps.filter(apart => dot(apart, out) < 0).length, 0);
}
