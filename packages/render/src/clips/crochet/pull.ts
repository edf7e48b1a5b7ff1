import {type Vector, subtract} from '../../maths';
import {
  type Pose,
  type Ring,
  along,
  during,
  glide,
  handOver,
  strandsOver,
  threading,
  through,
  tween,
} from '../stage';
import {NOTCH, SHAFT} from './hook';
import {WIDTH} from './places';
import {type Crochet, RESTING_ROLL} from './work';

const NOTCH_DOWN = 150;
/** The notch faces up before the hook moves forward, or both legs fall on one side of the tip. */
const NOTCH_UP = -10;

const roll = (work: Crochet, angle: number) =>
  work.play(0.35, work.hook.moveTo({...work.hook.pose, roll: angle}));

const swerve = (work: Crochet, by: Vector) => subtract(work.fromMaker(by), work.origin);

/** Slides the caught loop from the notch on to the shaft, then counts the loops there. */
export function seat(work: Crochet, pose: Pose = work.hook.pose) {
  const {hook} = work;
  const loop = work.caught!;
  work.held.push(loop);
  work.play(
    0.55,
    hook.moveTo({...pose, roll: RESTING_ROLL}),
    ...work.slide(SHAFT),
    during(
      0.25,
      1,
      handOver(loop, () => work.onShaft(loop)),
    ),
  );
  work.caught = hook.catches = undefined;
  work.play(0.35, glide(loop, 'colour', work.rowColour));
  const over = work.strands.flatMap(strand => strandsOver(strand, hook.pose, 5));
  work.expect(
    'yarn over the hook',
    over,
    work.held.map(({name}) => `${name}+`),
  );
}

/** Draws the caught yarn back out of the fabric and lifts it to `end`, still in the notch. */
export function pullOut(work: Crochet, end: Vector, clearance = 4.5) {
  const {hook} = work;
  const hole = work.hole!;
  const {yaw, pitch} = hook.pose;
  const lifted = work.above(end);
  work.caught!.root = () => hole;
  roll(work, 100);
  work.play(1, hook.moveTo(through(hole, -clearance, yaw + 6, pitch + 12, 100)), ...work.slide(11));
  work.hole = undefined;
  roll(work, NOTCH_UP);
  work.play(
    0.7,
    hook.moveTo({...lifted, tip: along(lifted, SHAFT - NOTCH - 2)}, swerve(work, [0, 3, 4])),
    tween(work, 'lean', 0),
    tween(work, 'fold', 0),
  );
}

export function pullUp(work: Crochet, end: Vector, clearance?: number) {
  pullOut(work, end, clearance);
  seat(work, work.above(end));
}

/** Draws the caught yarn through one loop for each resting place, newest first, then to `end`. */
export function pullThrough(work: Crochet, rests: Ring[], end: Vector) {
  const {hook} = work;
  const others = rests.length - 1;
  const inner = work.caught!;
  const leaving = work.held.slice(-rests.length).reverse();
  const staying = work.held.slice(0, -rests.length);
  roll(work, NOTCH_DOWN);
  work.play(
    1.1 + 0.15 * others,
    hook.moveTo({...hook.pose, tip: along(hook.pose, leaving[0]!.at + 2.4 * others)}),
    during(0, 0.3, tween(work, 'opening', 1)),
    ...leaving.map((loop, index) => tween(loop, 'at', -1 - 2.4 * (others - index))),
    ...work.slide(11, staying),
  );
  for (const loop of leaving) {
    const dropped = loop.ring();
    loop.ring = () => dropped;
  }
  work.held = staying;
  inner.root = () => work.centreOf(leaving.at(-1)!);
  roll(work, NOTCH_UP);

  const lifted = work.above(end);
  work.play(
    0.7,
    ...leaving.map((loop, index) => handOver(loop, work.resting(rests[index]!))),
    hook.moveTo({...lifted, tip: along(lifted, SHAFT - NOTCH), roll: 5}, swerve(work, [2, 2, 0])),
    tween(work, 'opening', 0),
  );
  seat(work, lifted);
  for (const loop of leaving) {
    work.expect(`the threading of ${loop.name}`, threading(work.yarn, loop, inner), [1, -1]);
  }
}

/** Moves on past the stitches that have been used. */
export function next(work: Crochet, used = 1, to: Vector = [-WIDTH * used, 0, 0]) {
  const lit = work.strands.flatMap(({loops}) => loops.filter(({glow}) => glow));
  work.targets.splice(0, used);
  work.expect('loops left on the hook', work.held.length, 1);
  work.play(0.55, ...work.moveOn(to), ...lit.map(loop => tween(loop, 'glow', 0)));
  work.play(0.4);
}
