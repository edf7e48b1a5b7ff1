import {type Vector, clamp, mix} from '../../maths';
import {drawKnob} from '../knob';
import type {Mesh} from '../mesh';
import {TURN} from '../motif';
import type {Pen} from '../pen';
import {DOUBLE, KNOBS, LINK, POSTS, RIDGE, SINGLE_IN_SPIRAL, type Template} from './templates';
import {CHAIN_LENGTH, type Foot, HEIGHTS, type Top} from './top';

const YARN = 0.2;
const SHORT_STITCH_YARN = 0.23;

/** A place measured from the top that is being drawn. */
interface Spot {
  x: number;
  y: number;
  z: number;
}

const facesViewer = (top: Top) => top.heading < 0;

/** 1 for a post stitch that stands out on the right side, -1 for one that sinks, else 0. */
const postRelief = (top: Top) =>
  top.action.post ? ((top.action.post === 'front') === facesViewer(top) ? 1 : -1) : 0;

const leavesRidge = (top: Top) =>
  !!top.action.loop && (top.action.loop !== 'front') === facesViewer(top);

/** Draws a strand at `spot`, with its x along the vector (`alongX`, `alongY`). */
function drawAlong(
  pen: Pen,
  strand: readonly Vector[],
  spot: Spot,
  alongX: number,
  alongY: number,
  flip = 1,
) {
  for (const point of strand) {
    const up = flip * point[1];
    pen.to(
      spot.x + point[0] * alongX - up * alongY,
      spot.y + point[0] * alongY + up * alongX,
      spot.z + point[2],
    );
  }
}

function drawOnRow(
  pen: Pen,
  strand: readonly Vector[],
  {action, heading, cos, sin}: Top,
  spot: Spot,
) {
  pen.begin(action.colour, YARN);
  drawAlong(pen, strand, spot, heading * cos, heading * sin, heading);
}

/** A turning chain, from `foot` up to the top, moved `aside` against the direction of work. */
function drawChainUp(pen: Pen, top: Top, foot: Spot, aside: number) {
  const length = Math.hypot(foot.x, foot.y) || 1;
  const count = Math.max(1, Math.round(length / 0.8));
  const shift = -aside * top.heading;
  for (let link = 0.5; link < count; link++) {
    const share = link / count;
    const spot = {
      x: foot.x * share + shift * top.cos,
      y: foot.y * share + shift * top.sin,
      z: aside ? -0.2 : 0.1,
    };
    pen.begin(top.action.colour, YARN);
    drawAlong(pen, LINK, spot, -foot.x / length, -foot.y / length);
  }
}

function drawChainRing(pen: Pen, colour: string | null, centre: Spot, radius: number) {
  const count = Math.max(4, Math.round((TURN * radius) / CHAIN_LENGTH));
  const size = Math.min(1, 0.2 + (TURN * radius) / count);
  for (let link = 0; link < count; link++) {
    const [cos, sin] = [Math.cos((TURN * link) / count), Math.sin((TURN * link) / count)];
    const spot = {x: centre.x + radius * cos, y: centre.y + radius * sin, z: centre.z};
    pen.begin(colour, YARN);
    drawAlong(pen, LINK, spot, -sin * size, cos * size);
  }
}

/** Stretches a template from `foot` to the top. `pinch` narrows it where stitches share a place. */
function drawPost(pen: Pen, top: Top, template: Template, foot: Spot, pinch: number, belly = 0) {
  const length = Math.sqrt(foot.x * foot.x + foot.y * foot.y) || 1;
  const rightX = (top.heading * foot.y) / length;
  const rightY = (-top.heading * foot.x) / length;
  const crown = top.feet.length > 1 || belly ? 0.7 : 1.06;
  const bulge = 0.3 * postRelief(top) + pen.wobble(0.08);
  for (const strand of template) {
    pen.begin(top.action.colour, top.height < 1 ? SHORT_STITCH_YARN : YARN);
    for (const point of strand) {
      const up = point[1];
      const middle = 4 * up * (1 - up);
      const across = point[0] * mix(pinch, crown, clamp(1.5 * up)) + belly * middle;
      pen.to(
        foot.x * (1 - up) + rightX * across,
        foot.y * (1 - up) + rightY * across,
        mix(foot.z, top.z, up) + point[2] + bulge * middle,
      );
    }
  }
}

const upright = ({height, cos, sin}: Top): Spot => ({x: height * sin, y: -height * cos, z: 0});

function spotOf(pen: Pen, top: Top, {on, towards, share}: Foot): Spot {
  const x = mix(pen.xOf(on), pen.xOf(towards), share);
  const y = mix(pen.yOf(on), pen.yOf(towards), share);
  const length = Math.sqrt(x * x + y * y) || 1;
  // Only the cut edge of a tube laid flat parts a stitch so far from its foot.
  if (length > 2 * top.height + 3) return upright(top);
  const {post, stitch, loop} = top.action;
  // A post stitch reaches down past the top of the stitch below.
  const reach = post ? Math.max(0.7, (HEIGHTS[stitch] ?? 0) - top.height) : 0;
  const stretch =
    1 + (reach - (on.action.stitch === 'ring' ? on.height + 0.12 * top.height : 0)) / length;
  const z = post ? 0.45 * postRelief(top) : loop ? (leavesRidge(top) ? -0.22 : 0.1) : on.z / 2;
  return {x: x * stretch, y: y * stretch, z};
}

function drawStitch(pen: Pen, top: Top, feet: Spot[], isSpiral: boolean) {
  const {stitch, role, colour, into} = top.action;
  const foot = feet[0]!;
  const knob = feet.length === 1 && KNOBS[stitch];
  if (top.hasTurningChain && !isSpiral) drawChainUp(pen, top, foot, 0.5);
  if (role === 'turning') return drawChainUp(pen, top, foot, 0);
  if (knob) {
    const tall = Math.max(knob.wide, 0.52 * Math.hypot(foot.x, foot.y));
    const {cos, sin} = top;
    return drawKnob(pen, colour, {x: foot.x / 2, y: foot.y / 2, z: 0.1, cos, sin}, {...knob, tall});
  }
  const sides = POSTS[stitch] ?? (top.height < 1 ? POSTS.sc! : DOUBLE);
  const template = isSpiral ? SINGLE_IN_SPIRAL : facesViewer(top) ? sides.front : sides.back;
  if (stitch === 'cluster' && feet.length === 1) {
    for (const belly of [-0.45, 0.45, 0.01]) drawPost(pen, top, template, foot, 0.6, belly);
    return;
  }
  const crowd = into.kind === 'ring' ? 5 : (top.fan?.length ?? 1);
  const pinch =
    isSpiral && pen.wraps ? 1 : Math.max(into.kind === 'space' ? 0.7 : 0.45, 1.15 - 0.15 * crowd);
  for (const spot of feet) drawPost(pen, top, template, spot, pinch);
}

function drawTop(pen: Pen, top: Top, isUpright: boolean, isUnturned: boolean) {
  const {action, cos, sin} = top;
  const isSpiral = isUnturned && action.stitch === 'sc' && facesViewer(top);
  pen.measureFrom(top);
  if (top.height) {
    const stands = top.feet.length && !isUpright;
    const feet = stands ? top.feet.map(foot => spotOf(pen, top, foot)) : [upright(top)];
    drawStitch(pen, top, feet, isSpiral);
    if (leavesRidge(top) && top.feet[0])
      drawOnRow(pen, RIDGE, top.feet[0].on, {...feet[0]!, z: 0.08});
  }
  if (!(isSpiral && top.isCovered) && action.stitch !== 'crab') {
    drawOnRow(pen, LINK, top, {x: 0, y: 0, z: top.z - (top.isCovered && top.height ? 0.1 : 0)});
  }
  if (top.hasPicot) drawChainRing(pen, action.colour, {x: -0.7 * sin, y: 0.7 * cos, z: 0.1}, 0.3);
}

export function drawCrochet({courses, hub, isEven}: Mesh<Top>, pen: Pen) {
  for (const {knots} of courses) {
    for (const top of knots) {
      top.x += pen.wobble(0.07) / top.scale;
      top.y += pen.wobble(0.07);
      top.z += 0.3 * postRelief(top) + pen.wobble(0.07);
      // The top of a stitch is pushed to the far side by a stitch worked round its post.
      if (top.action.post) for (const {on} of top.feet) on.z -= 0.3 * postRelief(top);
    }
  }
  const firstWorked = courses.find((course, index) => index && course.knots.length);
  courses.forEach((course, index) => {
    const {knots, heading} = course;
    if (hub && !index && pen.wraps) return;
    if (hub === 'ring' && !index) {
      const ring = knots[0]!;
      pen.measureFrom(ring);
      return drawChainRing(pen, ring.action.colour, {x: 0, y: 0, z: -0.1}, ring.height + 0.15);
    }
    const isUpright = pen.wraps && (isEven || (!!hub && course === firstWorked));
    const beside =
      courses[index + 1] ?? (course === firstWorked && hub ? course : courses[index - 1]);
    for (const top of knots) drawTop(pen, top, isUpright, beside?.heading === heading);
  });
}
