import {add, cos, degrees, distance, dot, ease, mix, scale, sin, subtract, unit} from '../../maths';
import {
  type Grip,
  type Loop,
  type Ring,
  type Stretch,
  type Track,
  along,
  angleAround,
  around,
  axis,
  during,
  handOver,
  mixRing,
  ringOn,
  through,
  tween,
} from '../stage';
import {NOTCH, SHAFT, THROAT} from './hook';
import type {Crochet} from './work';

const CATCHING_ROLL = 55;
/** Yarn nearer than this to the fabric is not free to be wrapped. */
const CLEAR = 4.5;

/** The yarn that the hook may catch. */
const workingYarn = ({yarn, free}: Crochet): Stretch => ({
  from: yarn.loops.at(-1)?.head.at(-1) ?? yarn.start.bead,
  to: yarn.end.bead,
  ...free,
});

/** The free bead of the working yarn that lies nearest to the hook's throat. */
function nearestFreeBead({beads, strands, hook}: Crochet, working: Stretch) {
  const line = beads.list(working);
  const throat = along(hook.pose, THROAT);
  const away = (bead: number) => distance(beads.at(bead), throat);
  const fabric = strands
    .flatMap(({whole}) => beads.list(whole))
    .filter(bead => away(bead) < 25 && !line.includes(bead));
  const isFree = (bead: number) =>
    fabric.every(other => distance(beads.at(other), beads.at(bead)) > CLEAR);
  let index = line.length - 14;
  while (index > 4 && isFree(line[index - 1]!) && away(line[index - 1]!) < away(line[index]!))
    index--;
  return line[index]!;
}

/** The hook's tip circles the yarn once: under it, behind it, over it. The finger gives a little. */
function circleYarn(work: Crochet, guide: Grip, way: number): Track {
  const {hook, hole} = work;
  const start = hook.pose;
  const pivotAt = hole ? distance(hole, start.tip) : SHAFT + 2;
  const pivot = along(start, pivotAt);
  const finger = work.fromMaker(work.finger);
  const startSide = angleAround(start, finger);
  const startSpread = degrees(Math.acos(dot(unit(subtract(pivot, finger)), axis(start))));
  const hookShare = work.fold
    ? 0.1
    : hole || work.yaw < 0
      ? 0.35
      : Math.min(0.75, 22 / startSpread);
  return time => {
    const side = startSide + 360 * way * ease(time, 0.2, 0.95);
    const spread = mix(startSpread, 10, ease(time, 0.1, 0.55) - ease(time, 0.7, 1));
    const yaw = start.yaw + hookShare * (spread * sin(side) - startSpread * sin(startSide));
    const pitch = start.pitch + hookShare * (spread * cos(side) - startSpread * cos(startSide));
    const dip = 20 * hookShare * sin(180 * ease(time, 0, 0.8));
    hook.pose = through(
      pivot,
      pivotAt,
      yaw,
      pitch + (hole ? 0 : dip),
      mix(start.roll, CATCHING_ROLL + work.grasp, ease(time)),
    );
    const aim = add(scale(axis(hook.pose), -cos(spread)), around(hook.pose, side), sin(spread));
    work.finger = work.toMaker(add(pivot, aim, distance(pivot, finger)));
    // Long yarn lags behind the finger, and would cut the corner instead of rounding the tip.
    guide.place = () => add(along(hook.pose, -1), around(hook.pose, side), 4 + spread / 8);
    guide.firmness = 0.6 * (ease(time, 0.35, 0.5) - ease(time, 0.7, 0.85));
  };
}

/** Leads the new head round the throat, as friction would keep it there. */
function layOnThroat({hook, grasp}: Crochet, loop: Loop, startAngle: number, way: number): Track {
  const picked = loop.ring();
  const endAngle = CATCHING_ROLL + grasp + (way > 0 ? 15 : -360);
  return time => {
    const lying = ringOn(
      hook.pose,
      THROAT,
      mix(startAngle, endAngle, ease(time, 0.15, 0.8)),
      3.2,
      mix(40, 75, ease(time, 0.4, 0.8)),
    );
    const side = add(scale(lying.side, way), axis(hook.pose), -0.45);
    const ring = mixRing(picked, {...lying, side}, ease(time, 0, 0.45));
    loop.ring = () => ring;
  };
}

/** Takes the yarn from the back over the hook and into the notch. A `way` of -1 is a yarn under. */
export function yarnOver(work: Crochet, way = 1) {
  const {hook, yarn, beads} = work;
  const working = workingYarn(work);
  const bead = nearestFreeBead(work, working);
  const side = angleAround(hook.pose, beads.at(bead));
  const startAngle = way > 0 && side > CATCHING_ROLL + work.grasp + 60 ? side - 360 : side;
  const loop = yarn.pickUp(bead, around(hook.pose, startAngle));
  loop.at = THROAT;
  work.caught = loop;
  work.ownLoops.push(loop);
  hook.catches = working;
  const guide = yarn.grip(beads.walk(loop.head.at(-1)!, 9));
  work.play(1.2, circleYarn(work, guide, way), layOnThroat(work, loop, startAngle, way));
  yarn.letGo(guide);

  const inNotch = (): Ring => {
    const ring = ringOn(hook.pose, loop.at, hook.pose.roll, 2.05, 55);
    return {...ring, centre: add(ring.centre, ring.up, -1.5), side: scale(ring.side, way)};
  };
  work.play(0.4, during(0, 0.6, handOver(loop, inNotch)), during(0.3, 1, tween(loop, 'at', NOTCH)));
}
