import {type Vector, add, clamp, mix, subtract} from '../../maths';
import {type Loop, along, angleAround, during, strandsOver, through, tween} from '../stage';
import {HEIGHT, WIDTH} from './places';
import {type Crochet, RESTING_ROLL} from './work';

/** A way into the fabric. */
export interface Entry {
  hole: Vector;
  pitch: number;
  /** The legs of the target that must end up over the hook, and how many other strands may. */
  legs: string[];
  others?: number;
}

export const FRONT_LEG = '-';
export const BACK_LEG = '+';

export const BOTH_LOOPS: Entry = {hole: [0, -2.6, 0], pitch: 12, legs: [FRONT_LEG, BACK_LEG]};
export const BACK_LOOP: Entry = {hole: [0, 0.3, -0.3], pitch: 46, legs: [BACK_LEG]};
export const FRONT_LOOP: Entry = {hole: [0, 0.6, 0], pitch: -38, legs: [FRONT_LEG]};
export const CHAIN_SPACE: Entry = {...BOTH_LOOPS, hole: [0, -5.8, 0], pitch: 18, others: 1};

/** How much of the hook goes through the fabric. */
export const DEPTH = 16;
const YAW = 64;

/** The strands of earlier work that lie over the hook, or on the side at `angle`. */
export const fabricOver = (work: Crochet, height = 9, angle = 0) =>
  work.strands
    .flatMap(strand => strandsOver(strand, work.hook.pose, height, angle))
    .filter(crossing => !work.ownLoops.some(({name}) => name === crossing.slice(0, -1)));

/** A yarn over must go on under the hook and up behind it, not slip back over the tip. */
function expectWound(work: Crochet) {
  const {yarn, hook, held} = work;
  const newest = held.at(-1)!;
  if (newest.root) return;
  const leg = work.beads.list({from: newest.apex, to: yarn.end.bead});
  const sides = leg.map(bead => angleAround(hook.pose, work.beads.at(bead)));
  const turned = sides
    .slice(1)
    .reduce((sum, side, index) => sum + ((side - sides[index]! + 540) % 360) - 180, 0);
  work.expect('whether the yarn over is still wound on', turned > 0, true);
}

/** Lights only one leg of a V, and steadies it, as friction would, against being pulled long. */
export function singleOut(work: Crochet, loop: Loop, leg: string) {
  const {beads} = work;
  const {head} = loop;
  // Where the V faces the maker, its back leg is the upper one.
  const [, up, forward] = subtract(
    work.toMaker(beads.at(head.at(-3)!)),
    work.toMaker(beads.at(head[2]!)),
  );
  const isLater = (leg === BACK_LEG) === up > forward;
  const free = isLater
    ? {from: head.at(-1)!, to: beads.walk(head.at(-1)!, 5.5)}
    : {from: beads.walk(head[0]!, -5.5), to: head[0]!};
  const strand = work.strands.find(({loops}) => loops.includes(loop))!;
  const grips = beads.list(free).map(bead => strand.grip(bead));
  for (const grip of grips) grip.firmness = 0.2;
  loop.lit = isLater ? {from: head.at(-3)!, to: free.to} : {from: free.from, to: head[2]!};
  return grips;
}

/** Steadies both legs of a V that will bear many loops. */
export function brace(work: Crochet, loop: Loop) {
  for (const grip of BOTH_LOOPS.legs.flatMap(leg => singleOut(work, loop, leg)))
    grip.firmness = 0.3;
  loop.lit = undefined;
}

export const light = (work: Crochet, ...loops: Loop[]) =>
  work.play(0.3, ...loops.map(loop => tween(loop, 'glow', 1)));

/** Pushes the hook from front to back into the next stitch, or into one further `ahead`. */
export function insert(work: Crochet, {hole, pitch, legs, others = 0} = BOTH_LOOPS, ahead = 0) {
  const {hook} = work;
  const target = work.targets[ahead]!;
  const tallness = clamp((work.height - HEIGHT.sc) / (HEIGHT.tr - HEIGHT.sc));
  work.hole = work.place(add(hole, [-WIDTH * ahead, 0, 0]));
  const poised = through(work.hole, -6, YAW + work.turn, pitch, RESTING_ROLL);

  if (legs.length === 1) singleOut(work, target, legs[0]!);
  if (!target.glow) light(work, target);
  work.play(
    0.9,
    hook.moveTo(poised, add(work.fromMaker([0, 1, 6]), work.origin, -1)),
    ...work.slide(work.held.length > 1 ? 10 : 7),
    during(0.2, 1, tween(work, 'lean', mix(34, 60, Math.sqrt(tallness)) - (pitch - 12) / 2)),
  );
  const entered = {...poised, tip: along(poised, -6 - DEPTH)};
  work.play(0.8, hook.moveTo(entered), ...work.slide(DEPTH + mix(8, 10, tallness)));

  const over = fabricOver(work);
  const own = over.filter(crossing => crossing.slice(0, -1) === target.name);
  work.expect(
    'the stitch over the hook',
    [...new Set(own)].sort(),
    legs.map(leg => target.name + leg).sort(),
  );
  work.expect(
    `the count of strands over the hook (${over.join(' ')})`,
    over.length,
    legs.length + others,
  );
  // Levelling the hook brings its tip into view behind the fabric.
  const level = through(work.hole, DEPTH, poised.yaw - 6, pitch / 3 - 12, RESTING_ROLL);
  work.play(0.35, hook.moveTo(level));
  expectWound(work);
}
