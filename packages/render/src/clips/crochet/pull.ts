import {type Vector, ease, lerp, subtract} from '../../maths';
import {
  type Pose,
  type Ring,
  along,
  during,
  glide,
  GROUND,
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
    hook.moveTo({...pose, roll: RESTING_ROLL + work.grasp / 2}),
    ...work.slide(SHAFT),
    tween(work, 'coil', loop.root ? 0 : 1),
    during(
      0.25,
      1,
      handOver(loop, () => work.onShaft(loop)),
    ),
  );
  work.caught = hook.catches = undefined;
  const {colour} = loop;
  work.play(0.3, time => {
    // Passing through a paler shade keeps the two colours from meeting in grey.
    loop.colour = lerp(lerp(colour, work.rowColour, ease(time)), GROUND, 2 * time * (1 - time));
  });
  const angles = work.held.map(each => work.headAngle(each));
  const side = (Math.min(...angles) + Math.max(...angles)) / 2;
  const over = work.strands.flatMap(strand => strandsOver(strand, hook.pose, 4.8, side));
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
  roll(work, 100 + work.grasp);
  work.play(
    1,
    hook.moveTo(through(hole, -clearance, yaw + 6, work.fold ? pitch : pitch + 16, hook.pose.roll)),
    ...work.slide(11),
  );
  work.hole = undefined;
  work.grasp /= 3;
  roll(work, NOTCH_UP + work.grasp);
  work.play(
    0.7,
    hook.moveTo(
      {...lifted, tip: along(lifted, SHAFT - NOTCH - 2)},
      swerve(work, [0, 3, 4 * Math.sign(work.yaw)]),
    ),
    glide(work, 'finger', work.fingerFor(end)),
    tween(work, 'lean', 0),
    tween(work, 'fold', 0),
    tween(work, 'coil', 0),
  );
}

export function pullUp(work: Crochet, end: Vector, clearance?: number) {
  pullOut(work, end, clearance);
  seat(work, work.above(end));
  work.grasp = 0;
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
  work.play(
    0.55,
    ...work.moveOn(to),
    glide(work, 'finger', work.fingerFor([0, 0, 0])),
    ...lit.map(loop => tween(loop, 'glow', 0)),
  );
  work.play(0.4);
}
