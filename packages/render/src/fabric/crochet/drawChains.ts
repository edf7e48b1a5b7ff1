import type {Vector} from '../../maths';
import type {Course} from '../mesh';
import {TURN} from '../motif';
import type {Pen} from '../pen';
import {LINK, RIDGE, YARN} from './templates';
import {CHAIN_LENGTH, type Top} from './top';

/** A place measured from the top that is being drawn. */
export interface Spot {
  x: number;
  y: number;
  z: number;
}

/** Draws a strand at `spot`, with its x along the vector (`alongX`, `alongY`). */
function drawAlong(
  pen: Pen,
  strand: readonly Vector[],
  spot: Spot,
  alongX: number,
  alongY: number,
) {
  for (const point of strand) {
    pen.to(
      spot.x + point[0] * alongX - point[1] * alongY,
      spot.y + point[0] * alongY + point[1] * alongX,
      spot.z + point[2],
    );
  }
}

export function drawRidge(pen: Pen, {action, cos, sin, z}: Top, {x, y}: Spot) {
  pen.begin(action.colour, YARN);
  drawAlong(pen, RIDGE, {x, y, z}, cos, sin);
}

/** The direction of work on one side of a top. It is cut short where the row ends. */
function bearing(pen: Pen, {heading, cos, sin}: Top, neighbour: Top | undefined, side: number) {
  const x = neighbour ? side * pen.xOf(neighbour) : 0;
  const y = neighbour ? side * pen.yOf(neighbour) : 0;
  const length = Math.sqrt(x * x + y * y);
  return length > 0.2 && length < 2
    ? {x: x / length, y: y / length}
    : {x: 0.55 * heading * cos, y: 0.55 * heading * sin};
}

/** The chain that a top is, bent towards the tops on either side. */
export function drawLink(pen: Pen, {knots, isRound}: Course<Top>, at: number) {
  const top = knots[at]!;
  const behind = bearing(pen, top, isRound ? knots.at(at - 1) : knots[at - 1], -1);
  const ahead = bearing(pen, top, knots[isRound ? (at + 1) % knots.length : at + 1], 1);
  const z = top.z + (top.height > 1 ? 0.08 : top.isCovered && top.height ? -0.1 : 0);
  pen.begin(top.action.colour, YARN);
  for (const point of LINK) {
    const {x, y} = point[0] < 0 ? behind : ahead;
    const up = top.heading * point[1];
    pen.to(point[0] * x - up * y, point[0] * y + up * x, z + point[2]);
  }
}

/** A turning chain, from `foot` up to the top, moved `aside` against the direction of work. */
export function drawChainUp(pen: Pen, top: Top, foot: Spot, aside: number) {
  const length = Math.hypot(foot.x, foot.y) || 1;
  const count = Math.max(1, Math.round(length / 0.8));
  const shift = -aside * top.heading;
  for (let link = 0.5; link < count; link++) {
    const x = (foot.x * link) / count + shift * top.cos;
    const y = (foot.y * link) / count + shift * top.sin;
    pen.begin(top.action.colour, YARN);
    drawAlong(pen, LINK, {x, y, z: aside ? -0.2 : 0.1}, -foot.x / length, -foot.y / length);
  }
}

export function drawChainRing(pen: Pen, colour: string | null, centre: Spot, radius: number) {
  const count = Math.max(4, Math.round((TURN * radius) / CHAIN_LENGTH));
  const size = Math.min(1, 0.2 + (TURN * radius) / count);
  for (let link = 0; link < count; link++) {
    const [cos, sin] = [Math.cos((TURN * link) / count), Math.sin((TURN * link) / count)];
    const spot = {x: centre.x + radius * cos, y: centre.y + radius * sin, z: centre.z};
    pen.begin(colour, YARN);
    drawAlong(pen, LINK, spot, -sin * size, cos * size);
  }
}
