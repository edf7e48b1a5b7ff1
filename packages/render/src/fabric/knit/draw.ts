import {clamp, mix} from '../../maths';
import {drawKnob} from '../knob';
import type {Course, Mesh} from '../mesh';
import type {Pen} from '../pen';
import {dress} from './dress';
import {type Loop, ROW_HEIGHT} from './loop';

const YARN = 0.225;

/** A point of half a loop: `up` from neck (0) to head (1), then offsets as a knit stitch has them. */
interface Station {
  up: number;
  x: number;
  y: number;
  z: number;
}

const stations = (...list: [number, number, number, number][]): Station[] =>
  list.map(([up, x, y, z]) => ({up, x, y, z}));

/** Foot, neck, leg, shoulder and head. The lower half faces as it was worked, the upper as the next was. */
const PLAIN = stations(
  [0, 0.35, -0.24, -0.34],
  [0, 0.11, -0.05, 0.02],
  [0.35, 0.17, 0, 0.26],
  [0.8, 0.29, 0, 0.2],
  [1, 0.36, 0.1, -0.1],
  [1, 0.17, 0.26, -0.34],
);
const TWISTED = stations(
  [0, 0.26, -0.24, -0.34],
  [0, -0.14, -0.08, 0.06],
  [0.35, 0.02, 0, 0.36],
  [0.8, 0.24, 0, 0.28],
  [1, 0.3, 0.1, -0.06],
  [1, 0.15, 0.26, -0.34],
);
const YARN_OVER = stations([0.3, 0.42, 0, -0.15], [0.85, 0.38, 0, 0.12], [1, 0.17, 0.22, -0.3]);

/** Draws to a point, pushed clear of the eyelets near it. */
function around(pen: Pen, {eyelets}: Loop, x: number, y: number, z: number) {
  let [pushX, pushY] = [0, 0];
  for (const eyelet of eyelets ?? []) {
    const awayX = x - pen.xOf(eyelet);
    const awayY = y - pen.yOf(eyelet);
    const square = awayX * awayX + awayY * awayY + 1e-4;
    const push = (0.42 * Math.exp(-0.9 * square)) / Math.sqrt(square);
    pushX += awayX * push;
    pushY += awayY * push;
  }
  pen.to(x + pushX, y + pushY, z);
}

function drawLoop(pen: Pen, loop: Loop, heading: number) {
  let holder = loop;
  while (holder.above[0]?.kind === 'float') holder = holder.above[0];
  const top = holder.above[0];
  const other = holder.above.at(-1);
  const topX = top ? (pen.xOf(top) + pen.xOf(other!)) / 2 : pen.xOf(holder) - 0.55 * loop.sin;
  const topY = top ? (pen.yOf(top) + pen.yOf(other!)) / 2 : pen.yOf(holder) + 0.55 * loop.cos;
  const topZ = (top ?? loop).z + holder.overlap;
  const topFace = top?.face ?? 1;
  const {cos: ownCos, sin: ownSin} = loop;
  const slant = Math.atan2(topX * ownCos + topY * ownSin, topY * ownCos - topX * ownSin);
  const angle = Math.atan2(ownSin, ownCos) - 0.55 * clamp(slant, -0.9, 0.9);
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  // Where the face changes from row to row, heads and feet bunch into a ridge.
  const isRidged = topFace !== loop.face;
  const ridge = isRidged ? 1.5 : 1;
  const proud = holder === loop ? 0 : 0.14;
  const width = holder.fate === 'tucked' ? 1.3 : widthOf(pen, loop);
  const half = loop.kind === 'eyelet' ? YARN_OVER : loop.kind === 'twisted' ? TWISTED : PLAIN;
  for (let step = 0; step < 2 * half.length; step++) {
    const isRising = step < half.length;
    const {up, x, y: rise, z} = half[isRising ? step : 2 * half.length - 1 - step]!;
    const y = isRidged ? 0.6 * rise : rise;
    const side = isRising ? -heading : heading;
    const isLeg = up > 0 && up < 1;
    const crossing = half === TWISTED && isLeg ? 0.1 * side : 0;
    // Between a knit and a purl the yarn passes through the fabric, out of sight.
    const passesThrough = !up && (isRising ? loop.before : loop.after)?.face !== loop.face;
    const depth = z * (up < 0.5 ? loop.face : topFace) * (passesThrough ? 0.2 : 1);
    const atX = topX * up + side * x * width * cos - y * sin;
    const atY = topY * up + side * x * width * sin + y * cos;
    const atZ = mix(loop.z, topZ, up) + (isLeg ? depth + proud + crossing : depth * ridge);
    if (loop.eyelets) around(pen, loop, atX, atY, atZ);
    else pen.to(atX, atY, atZ);
  }
}

/** A loop widens to fill the room that stretched fabric gives it. */
function widthOf(pen: Pen, {before, after, lift}: Loop) {
  if (!before || !after || lift) return 1;
  const x = pen.xOf(after) - pen.xOf(before);
  const y = pen.yOf(after) - pen.yOf(before);
  const room = Math.sqrt(x * x + y * y) / 2;
  return room > 3 ? 1 : clamp(room, 0.92, 1.4);
}

/** Draws through points given along the row, up the column and outwards. */
function trace(pen: Pen, {cos, sin, z}: Loop, stride: number, points: readonly Station[]) {
  for (const point of points) {
    const x = stride * point.x;
    pen.to(x * cos - point.y * sin, x * sin + point.y * cos, z + point.z);
  }
}

const FLOAT_IN_FRONT = stations([0, -0.42, -0.1, 0.42], [0, 0, -0.08, 0.7], [0, 0.42, -0.1, 0.42]);
const FLOAT_BEHIND = stations([0, -0.3, -0.15, -0.5], [0, 0.3, -0.15, -0.5]);
const EDGE = stations(
  [0, -0.6, 0.03, -0.05],
  [0, -0.22, 0.17, 0.3],
  [0, 0.25, 0.23, 0.2],
  [0, 0.62, 0, -0.18],
  [0, 0.25, -0.23, 0.2],
  [0, -0.22, -0.17, 0.3],
  [0, -0.6, -0.03, -0.05],
);
/** The far layer of a crossing, which lets no daylight through. */
const BEHIND_CABLE = stations([0, -0.5, 0, -0.9], [0, 0.5, 0, -0.9]);

function drawCourse(pen: Pen, {knots, heading}: Course<Loop>) {
  let last: Loop | undefined;
  for (const loop of knots) {
    pen.measureFrom(loop);
    const isJoined = last && loop.before && last.kind !== 'edge' && loop.kind !== 'edge';
    const crossesSeam = pen.wraps && last && Math.abs(last.x - loop.x) > 0.5;
    if (!isJoined || crossesSeam || last?.colour !== loop.colour) pen.begin(loop.colour, YARN);
    if (loop.kind === 'edge')
      trace(pen, loop, loop.before && loop.after ? heading : 0.65 * heading, EDGE);
    else if (loop.kind !== 'float') drawLoop(pen, loop, heading);
    else trace(pen, loop, heading, loop.face < 0 && !loop.fate ? FLOAT_IN_FRONT : FLOAT_BEHIND);
    last = loop;
  }
}

export function drawKnitting({courses}: Mesh<Loop>, pen: Pen) {
  const loops = courses.flatMap(course => course.knots);
  for (const loop of loops) {
    if (!loop.lift) continue;
    pen.measureFrom(loop);
    pen.begin(loop.colour, 0.38);
    trace(pen, loop, 1, BEHIND_CABLE);
  }
  dress(loops, pen);
  for (const course of courses) drawCourse(pen, course);
  for (const loop of loops) {
    if (loop.kind !== 'bobble') continue;
    const {cos, sin, colour} = loop;
    pen.measureFrom(loop);
    drawKnob(
      pen,
      colour,
      {x: 0, y: ROW_HEIGHT / 3, z: 0.3, cos, sin},
      {wide: 0.8, tall: 0.8, deep: 1.1, twist: 0.5},
    );
  }
}
