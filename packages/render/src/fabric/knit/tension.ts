import {type Grip, type Mesh, eachPair} from '../mesh';
import {average} from '../passes';
import {type Loop, ROW_HEIGHT} from './loop';

const FIRMNESS = 0.22;
const RIGHTWARDS: Grip = [0, FIRMNESS];
const LEFTWARDS: Grip = [Math.PI, FIRMNESS];
const UPWARDS: Grip = [Math.PI / 2, FIRMNESS];

const isWorked = (loop?: Loop): loop is Loop => loop?.kind === 'plain' || loop?.kind === 'twisted';
const differ = (one?: Loop, other?: Loop) =>
  isWorked(one) && isWorked(other) && one.face !== other.face;
const match = (one: Loop, other?: Loop) => isWorked(other) && one.face === other.face;

/** Whether a knit column runs beside a purl column here, from 0 to 1. Such fabric pleats. */
function ribbing(one: Loop, other: Loop) {
  if (!differ(one, other)) return 0;
  const ends = [
    [one.through[0], other.through[0]],
    [one.above[0], other.above[0]],
  ].filter(([end]) => end && end.kind !== 'edge');
  return average(ends, ([a, b]) => Number(match(one, a) && match(other, b))) ** 2;
}

function spacing(one: Loop, other: Loop) {
  if (one.lift && other.lift) return 0.74;
  if (one.fate ?? other.fate) return 0.75;
  if (one.kind === 'float' || other.kind === 'float') return 0.9;
  return 1 - 0.36 * ribbing(one, other);
}

/** An edge follows the row next to it, nearly. */
function gapBetween(one: Loop, other: Loop) {
  if (one.kind !== 'edge' || other.kind !== 'edge') return spacing(one, other);
  const [a, b] = [one.above[0] ?? one.through[0], other.above[0] ?? other.through[0]];
  return a && b ? 0.1 + 0.9 * spacing(a, b) : 1;
}

/** Ridges pleat as ribs do, which makes garter stitch twice as wide as it is tall. */
function heightOver(below: Loop, loop: Loop) {
  if (below.kind === 'edge') return 0.28;
  if (below.kind === 'float' || loop.kind === 'float') return 0.52;
  if (!differ(below, loop)) return loop.kind === 'edge' ? 0.6 : ROW_HEIGHT;
  return differ(loop, loop.before) || differ(loop, loop.after) ? 0.6 : 0.5;
}

/** Blocking evens a row out, so that a garter border does not curve a scarf. */
function raise(loops: readonly Loop[], slack: number) {
  for (const loop of loops) {
    if (loop.through.length)
      loop.rise = slack + average(loop.through, below => heightOver(below, loop));
    else loop.rise = loop.kind === 'edge' ? 0.2 : ROW_HEIGHT;
  }
  const held = loops.filter(loop => loop.through.length);
  const level = average(held, loop => loop.rise);
  for (const loop of held) loop.rise = level;
}

/** Whether stitches were bound off between two loops, as they are between two shoulders. */
function isParted({through: [one]}: Loop, {through: [other]}: Loop) {
  const isBoundOff = (loop?: Loop) => loop?.kind === 'edge' && !loop.above.length;
  if (!one || !other || [one, one.before, one.after].includes(other)) return false;
  return (isBoundOff(one.before) && isBoundOff(other.after)) || (!one.before && !other.after);
}

function linkDown(mesh: Mesh<Loop>, loop: Loop, heading: number) {
  const {through, restsOn} = loop;
  through.forEach((below, at) => {
    const gathered = (through.length - 1) / 2 - at;
    const fanned = below.above.indexOf(loop) - (below.above.length - 1) / 2;
    const across = 0.8 * heading * (gathered + fanned);
    const grip: Grip = across ? [Math.atan2(loop.rise, across), FIRMNESS / 2] : UPWARDS;
    // A slipped stitch or a yarn over gives easily, so that a selvedge does not pucker.
    const gives = across || !isWorked(below) || !isWorked(loop);
    mesh.link(restsOn[at]!, loop, Math.hypot(across, loop.rise), grip, grip, gives ? 0.5 : 1);
  });
}

/** How many loops in a line face as this one does, up to `most`. */
function runFrom(loop: Loop, next: (from: Loop) => Loop | undefined, most: number) {
  let length = 0;
  for (let at = next(loop); length < most && at && match(loop, at); at = next(at)) length++;
  return length;
}

/** A tall run of purls sinks into a trough, and a wide one stands proud. */
function relief(loop: Loop) {
  if (loop.face > 0 || !isWorked(loop)) return 0;
  if (loop.through[0]?.fate === 'tucked') return -0.75;
  const tall = 1 + runFrom(loop, at => at.above[0], 6) + runFrom(loop, at => at.through[0], 6);
  if (tall === 1) return 0.08;
  const wide = 1 + runFrom(loop, at => at.before, 6) + runFrom(loop, at => at.after, 6);
  return tall > 1.5 * wide + 1 || (tall > 6 && wide < 5) ? -0.75 : 0.4;
}

/** Purls are the ground that cables stand on, however wide they are. */
function sinkGround(loops: readonly Loop[]) {
  const queue = loops.filter(loop => loop.lift);
  for (const {before, after, above, through} of queue) {
    for (const near of [before, after, above[0], through[0]]) {
      if (!near || near.z < 0.1) continue;
      near.z = -0.75;
      queue.push(near);
    }
  }
}

/** Links the loops, each as far from its neighbours as its fabric holds it. */
export function tension(mesh: Mesh<Loop>) {
  let slack = 0;
  for (const course of mesh.courses) {
    const dropped = course.knots.filter(loop => loop.fate === 'dropped').length;
    course.knots = course.knots.filter(loop => loop.kind !== 'eyelet' || !loop.fate);
    eachPair(course, (earlier, later) => {
      if (!course.isRound && isParted(earlier, later)) return;
      const gap = gapBetween(earlier, later);
      earlier.after = later;
      later.before = earlier;
      earlier.room += (gap - 1) / 2;
      later.room += (gap - 1) / 2;
      mesh.link(earlier, later, gap, course.heading < 0 ? LEFTWARDS : RIGHTWARDS);
    });
    raise(course.knots, slack);
    for (const loop of course.knots) linkDown(mesh, loop, course.heading);
    // Dropped yarn overs lengthen the stitches of their row.
    slack = (1.3 * dropped) / (course.knots.length || 1);
  }
  const loops = mesh.courses.flatMap(course => course.knots);
  for (const loop of loops) loop.z = relief(loop);
  sinkGround(loops);
  for (const loop of loops) {
    if (loop.kind === 'edge') loop.z = ((loop.above[0] ?? loop.through[0])?.z ?? 0) / 2;
  }
}
