import type {Course, Knot} from './mesh';
import {average} from './passes';

/** How much of a column's slant carries from one row to the next. */
const MEMORY = 0.9;
/** A stitch further than this from its footing is across a gap, not slanting. */
const MOST_SHIFT = 6;

/** The angle by which each knot's column leans to the right, over the rows about it. */
function slantsOf(knots: readonly Knot[]) {
  knots.forEach((knot, id) => (knot.id = id));
  const shifts = new Float64Array(knots.length);
  const rises = new Float64Array(knots.length);
  for (const {id, x, rise, restsOn} of knots) {
    if (!restsOn.length) continue;
    const shift = x - average(restsOn, below => below.x);
    shifts[id] =
      (Math.abs(shift) < MOST_SHIFT ? shift : 0) +
      MEMORY * average(restsOn, below => shifts[below.id]!);
    rises[id] = rise + MEMORY * average(restsOn, below => rises[below.id]!);
  }
  for (let id = knots.length - 1; id >= 0; id--) {
    for (const below of knots[id]!.restsOn) {
      shifts[below.id]! += MEMORY * (shifts[id]! - shifts[below.id]!);
      rises[below.id]! += MEMORY * (rises[id]! - rises[below.id]!);
    }
  }
  return shifts.map((shift, id) => Math.atan2(shift, rises[id]!));
}

/**
 * Bends straight rows until they are square to their columns. Relaxing would do the same, but each
 * half of a large shawl has too far to swing.
 */
export function bendRows(courses: readonly Course[]) {
  const slants = slantsOf(courses.flatMap(course => course.knots));
  for (const {knots, heading, top} of courses) {
    const held = knots.filter(knot => knot.restsOn.length);
    if (!held.length) continue;
    let [x, y] = [0, 0];
    for (const knot of knots) {
      const cos = (knot.cos = Math.cos(slants[knot.id]!));
      const sin = (knot.sin = -Math.sin(slants[knot.id]!));
      const stride = heading * knot.room;
      const above = knot.y - top;
      knot.x = x + (stride / 2) * cos - above * sin;
      knot.y = y + (stride / 2) * sin + above * cos;
      x += stride * cos;
      y += stride * sin;
    }
    const shiftX = average(
      held,
      knot => average(knot.restsOn, below => below.x) - knot.rise * knot.sin - knot.x,
    );
    const shiftY = average(
      held,
      knot => average(knot.restsOn, below => below.y) + knot.rise * knot.cos - knot.y,
    );
    for (const knot of knots) {
      knot.x += shiftX;
      knot.y += shiftY;
    }
  }
}
