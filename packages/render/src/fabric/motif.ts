import {clamp, times} from '../maths';
import {type Knot, type Mesh, rotate} from './mesh';
import {average, sum} from './passes';

export const TURN = 2 * Math.PI;

/** Girth gained for each unit of height: a disc gains a whole turn, a tube none. */
const LEAST_FLARE = 2.6;

/** Whether the piece lies flat round a centre. */
export function isMotif({hub, courses}: Mesh) {
  const [first, last] = [courses[0], courses.at(-1)];
  if (hub) return true;
  if (!first?.isRound || !last) return false;
  return Math.abs(last.girth - first.girth) > LEAST_FLARE * last.top;
}

/** Puts a knot on a running track round a line from `-half` to `half`, clockwise from its right end. */
function onTrack(knot: Knot, half: number) {
  const radius = knot.y;
  const lap = 2 * half + Math.PI * radius;
  const run = (knot.x - Math.floor(knot.x)) * 2 * lap;
  const side = run < lap ? 1 : -1;
  const straight = clamp((run % lap) - Math.PI * radius, 0, 2 * half);
  const angle = ((run % lap) - straight) / (radius || 1);
  knot.x = side * (half - straight + radius * Math.sin(angle));
  knot.y = side * radius * Math.cos(angle);
}

/** Takes knots from shares of a turn to places round the origin. Rounds begin at the top. */
export function coil({hub, courses}: Mesh) {
  const [first, last] = [courses[0]!, courses.at(-1)!];
  const outwards = hub || last.girth > first.girth ? 1 : -1;
  const start = hub ? 0 : Math.max(first.girth / TURN, -outwards * (last.top + 0.3));
  const isFan = hub === 'ring' && !courses[1]?.isRound;
  const sweep = isFan ? Math.min(0.9 * TURN, last.girth / (last.top || 1)) : TURN;
  for (const course of courses) {
    for (const knot of course.knots) {
      knot.scale = 1;
      if (hub === 'chain') {
        if (course === first) knot.x = (knot.x - 0.5) * first.girth;
        else onTrack(knot, Math.max(0, first.girth - 1) / 2);
        continue;
      }
      const angle = outwards * sweep * (isFan ? knot.x - 0.5 : knot.x);
      const radius = start + outwards * knot.y;
      knot.x = radius * Math.sin(angle);
      knot.y = radius * Math.cos(angle);
    }
  }
}

/** How strongly an outline has so many corners, and the angle of one of them. */
function cornersOf(outline: readonly Knot[], corners: number) {
  const mean = average(outline, ({x, y}) => Math.hypot(x, y));
  const wave = (part: (angle: number) => number) =>
    sum(outline, ({x, y}) => (Math.hypot(x, y) - mean) * part(corners * Math.atan2(y, x)));
  const [cos, sin] = [wave(Math.cos), wave(Math.sin)];
  return {corners, strength: Math.hypot(cos, sin), angle: Math.atan2(sin, cos) / corners};
}

/** The turn that stands a square on its side, a star on its feet and a heart with its join on top. */
function uprighting(outline: readonly Knot[]) {
  const shapes = times(8, index => cornersOf(outline, index + 1));
  const best = shapes.reduce((one, other) => (other.strength > one.strength ? other : one));
  const margin = best.corners === 3 ? 5 : 2;
  const isRegular = shapes.every(
    ({corners, strength}) => corners % best.corners === 0 || margin * strength < best.strength,
  );
  if (isRegular && best.corners > 2) return TURN / (best.corners === 4 ? 8 : 4) - best.angle;
  const posts = outline.filter(knot => knot.restsOn.length && knot.rise > 0.6);
  const middle = posts.slice((posts.length - 1) >> 1, (posts.length >> 1) + 1);
  return (
    -TURN / 4 -
    Math.atan2(
      sum(middle, ({y}) => y),
      sum(middle, ({x}) => x),
    )
  );
}

/** Centres a motif and stands it upright. An oval lies on its side. */
export function level({courses, hub}: Mesh, knots: readonly Knot[]) {
  const [first, last] = [courses[0]!, courses.at(-1)!];
  const [x, y] = [average(first.knots, knot => knot.x), average(first.knots, knot => knot.y)];
  for (const knot of knots) {
    knot.x -= x;
    knot.y -= y;
  }
  if (hub !== 'chain' && !last.isRound) return;
  const end = first.knots.at(-1)!;
  rotate(knots, hub === 'chain' ? -Math.atan2(end.y, end.x) : uprighting(last.knots));
}
