import type {Pass} from './passes';

/** The point of a stitch that the mesh moves. */
export class Knot {
  id = -1;
  x = 0;
  y = 0;
  z = 0;
  /** Its own rightward direction, which turns as the fabric bends. */
  cos = 1;
  sin = 0;
  /** Stitch widths in one unit of `x`: 1 on a table, the girth in a tube. */
  scale = 1;
  /** How much of its row's length it takes. */
  room = 1;
  /** How far it stands above the knots that it rests on, or else above the row below. */
  rise = 0;
  restsOn: Knot[] = [];
  isPinned = false;
}

/** The knots of one pass, in working order. */
export interface Course<K extends Knot = Knot> extends Omit<Pass, 'actions'> {
  knots: K[];
  /** A short row or a flap, which covers only part of the work. */
  isPartial: boolean;
  girth: number;
  top: number;
}

/** How one end of a link is held: at which angle to the knot's own right, and how firmly. */
export type Grip = readonly [angle: number, firmness: number];
export const HINGE: Grip = [0, 0];

/** A spring. Both angles are those of the direction from `from` to `to`. */
export interface Link {
  from: Knot;
  to: Knot;
  length: number;
  stiffness: number;
  start: Grip;
  end: Grip;
}

export class Mesh<K extends Knot = Knot> {
  courses: Course<K>[] = [];
  links: Link[] = [];
  /** What the first course is, where the second is worked all round it. */
  hub: 'ring' | 'chain' | null = null;
  /** So regular that as a tube it needs no relaxing, like a toy in single crochet. */
  isEven = false;

  addCourse({heading, isRound, row}: Omit<Pass, 'actions'>, knots: K[] = []) {
    const course: Course<K> = {heading, isRound, row, knots, isPartial: false, girth: 1, top: 0};
    this.courses.push(course);
    return course;
  }

  link(from: Knot, to: Knot, length: number, start: Grip, end = start, stiffness = 1) {
    if (from !== to) this.links.push({from, to, length, stiffness, start, end});
  }
}

/** Turns knots anticlockwise about the origin, by an angle in radians. */
export function rotate(knots: readonly Knot[], angle: number) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  for (const knot of knots) {
    const {x, y, cos: ownCos, sin: ownSin} = knot;
    knot.x = x * cos - y * sin;
    knot.y = x * sin + y * cos;
    knot.cos = ownCos * cos - ownSin * sin;
    knot.sin = ownCos * sin + ownSin * cos;
  }
}

/** The shortest way round a tube, as a share of the turn. */
export const nearest = (turns: number) => turns - Math.floor(turns + 0.5);

/** Calls `visit` for each knot and the one made after it, and round the join of a round. */
export function eachPair<K extends Knot>(
  {knots, isRound}: Course<K>,
  visit: (earlier: K, later: K) => void,
) {
  for (let at = 1; at < knots.length; at++) visit(knots[at - 1]!, knots[at]!);
  if (isRound && knots.length > 2) visit(knots.at(-1)!, knots[0]!);
}
