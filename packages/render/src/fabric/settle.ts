import {bendRows} from './bend';
import type {ClothForm} from './cloth';
import {type Course, type Knot, type Mesh, nearest, rotate} from './mesh';
import {TURN, coil, isMotif, level} from './motif';
import {average, sum} from './passes';
import {relax} from './relax';

const TUBE_STEPS = 50;

const knotsOf = (courses: readonly Course[]) => courses.flatMap(course => course.knots);
const standing = (course: Course) => course.knots.filter(knot => knot.restsOn.length);
const footing = (knot: Knot) => average(knot.restsOn, below => below.y);

/** Gives each course its length, and each knot its distance from the start. */
function stack({courses}: Mesh, isLevel: boolean) {
  let below: Course | undefined;
  for (const course of courses) {
    const {knots, isPartial} = course;
    const held = standing(course);
    const floor = held.length && !isLevel ? average(held, footing) : (below?.top ?? 0);
    for (const knot of knots) {
      knot.y = knot.rise + (knot.restsOn.length && !isLevel ? (floor + footing(knot)) / 2 : floor);
    }
    course.girth = (isPartial ? 0 : sum(knots, knot => knot.room)) || (below?.girth ?? 1);
    course.top = knots.length ? average(knots, knot => knot.y) : floor;
    below = course;
  }
}

/** Spaces a course's knots by their room, about `middle`. */
function spread({knots, heading}: Course, middle: number, scale: number) {
  let along = -sum(knots, knot => knot.room) / 2;
  for (const knot of knots) {
    knot.x = middle + (heading * (along + knot.room / 2)) / scale;
    knot.scale = scale;
    along += knot.room;
  }
}

function spreadRows({courses}: Mesh) {
  for (const course of courses) {
    spread(course, 0, 1);
    const shift = average(standing(course), knot => average(knot.restsOn, ({x}) => x) - knot.x);
    for (const knot of course.knots) knot.x += shift;
  }
}

/** Sets `x` to the share of a turn. The widest round begins at the seam. */
function spreadRounds({courses, hub, isEven}: Mesh, form: ClothForm) {
  let widest = {girth: 0, shift: 0};
  courses.forEach((course, index) => {
    spread(course, 0.5, course.girth);
    const keepsSeam = !course.isRound || (isEven && form === 'wrapped');
    if ((hub && index < 2) || (keepsSeam && !course.isPartial)) return;
    const lags = standing(course).map(
      ({x, restsOn}) => TURN * (restsOn[0]!.x + nearest(restsOn.at(-1)!.x - restsOn[0]!.x) / 2 - x),
    );
    const shift = Math.atan2(sum(lags, Math.sin), sum(lags, Math.cos)) / TURN;
    for (const knot of course.knots) knot.x += shift;
    if (course.isRound && course.girth > widest.girth) widest = {girth: course.girth, shift};
  });
  if (form === 'wrapped') for (const knot of knotsOf(courses)) knot.x -= widest.shift;
}

function settleTube(mesh: Mesh) {
  spreadRounds(mesh, 'wrapped');
  if (mesh.isEven) return;
  const courses = mesh.courses.slice(mesh.hub ? 1 : 0);
  const knots = knotsOf(courses);
  if (!courses[0]) return;
  relax(knots, mesh.links, {steps: TUBE_STEPS, wraps: true});
  const drift = average(courses[0].knots, knot => knot.y) - courses[0].top;
  for (const knot of knots) {
    knot.x = 0.5 + nearest(knot.x - 0.5);
    knot.y -= drift;
  }
  let top = -Infinity;
  for (const course of courses) {
    course.top = top = Math.max(
      top + 0.05,
      average(course.knots, knot => knot.y),
    );
  }
}

/** A tube cannot lie flat, so it is cut open where its rounds join. */
function cutOpen(mesh: Mesh) {
  const gap = Math.max(3, average(mesh.courses, course => course.girth) / 2);
  const joins = new Map<Knot | undefined, Knot | undefined>();
  for (const course of mesh.courses) {
    if (course.isRound) joins.set(course.knots.at(-1), course.knots[0]);
    course.isRound = false;
  }
  if (!joins.size) return;
  mesh.links = mesh.links.filter(
    ({from, to}) => joins.get(from) !== to && Math.abs(from.x - to.x) < gap,
  );
}

/** A narrow frill would coil up on itself, so its foundation is held straight. */
function isFrill({courses}: Mesh) {
  const [first, last] = [courses[0], courses.at(-1)];
  return first && last && first.girth > 6 * last.top && last.girth > 1.1 * first.girth;
}

function settleFlat(mesh: Mesh) {
  const motif = isMotif(mesh);
  if (motif) {
    spreadRounds(mesh, 'flat');
    coil(mesh);
  } else {
    spreadRows(mesh);
    cutOpen(mesh);
    if (isFrill(mesh)) for (const knot of mesh.courses[0]!.knots) knot.isPinned = true;
    else bendRows(mesh.courses);
  }
  const knots = knotsOf(mesh.courses);
  relax(knots, mesh.links, {steps: 250 + 5 * Math.sqrt(knots.length), wraps: false});
  if (motif) level(mesh, knots);
  else
    rotate(
      knots,
      -Math.atan2(
        sum(knots, ({sin}) => sin),
        sum(knots, ({cos}) => cos),
      ),
    );
}

/** Places every knot: roughly, from the knots that it rests on, and then by relaxing the links. */
export function settle<M extends Mesh>(mesh: M, form: ClothForm) {
  mesh.courses = mesh.courses.filter(({row, knots}) => row ?? knots.length);
  stack(mesh, mesh.isEven && form === 'wrapped');
  if (form === 'wrapped') settleTube(mesh);
  else settleFlat(mesh);
  return mesh;
}
