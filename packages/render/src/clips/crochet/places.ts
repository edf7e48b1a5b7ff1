// Where the heads of loops come to rest, measured from the middle of the V that is worked into.
import {type Vector, add, subtract, unit} from '../../maths';
import type {Ring} from '../stage';

export const WIDTH = 11;
export const HEIGHT = {sc: 9.5, hdc: 13.5, dc: 19, tr: 28};

/** The V on top of a stitch. It lies to the right of its own post. */
export const top = (y: number, x = 0, z = 0): Ring => ({
  centre: [x + 0.4, y, z],
  up: [-1, -0.14, 0],
  side: [0, 0, 1],
  radius: 2.9,
  sweep: 98,
  legs: 5.8,
});

/** An upright loop of a post. */
export const post = (y: number, x = 0, z = 0): Ring => ({
  centre: [x, y, z + 0.4],
  up: [0, 0.78, -0.62],
  side: [-1, 0, 0],
  radius: 3,
  sweep: 107,
  legs: 0,
});

/** The lowest loop of a post, whose legs draw together into the V seen on the front. */
export const foot = (y: number, x = 0, z = 0): Ring => ({...post(y, x, z), legs: 4});

/** A yarn over, wound round a post. */
export const collar = (y: number, x = 0, z = 0): Ring => ({
  centre: [x, y, z + 0.6],
  up: [-1, -0.35, 0],
  side: [0, -0.25, 1],
  radius: 3,
  sweep: 110,
  legs: 0,
});

/** An upright chain, its V facing the maker. */
export const link = (y: number, x = 0, z = 0): Ring => ({
  centre: [x, y, z],
  up: [0, 1, -0.25],
  side: [-1, 0, 0],
  radius: 3,
  sweep: 101,
  legs: 4,
});

/** A ring taken along with the space round it. */
export function carried(ring: Ring, place: (point: Vector) => Vector): Ring {
  const centre = place(ring.centre);
  const turned = (way: Vector) => unit(subtract(centre, place(add(ring.centre, way, -2))));
  return {...ring, centre, up: turned(ring.up), side: turned(ring.side)};
}
