import {dot, scale, subtract, add, type Vector} from '../../maths';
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
  work.expect(
    `yarn over the ${needle === work.left ? 'left' : 'right'} needle`,
    work.strands.flatMap(strand => strandsOver(strand, needle.pose, height)).sort(),
    stitches.map(({loop, way}) => loop.name + (way * needle.hand > 0 ? '+' : '-')).sort(),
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
