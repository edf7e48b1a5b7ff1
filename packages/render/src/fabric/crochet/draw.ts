import {clamp, mix} from '../../maths';
import {drawKnob} from '../knob';
import type {Course, Mesh} from '../mesh';

import type {Pen} from '../pen';
import {type Spot, drawChainRing, drawChainUp, drawLink, drawRidge} from './drawChains';
import {dress, facesViewer, leavesRidge, postRelief} from './dress';
import {DOUBLE, KNOBS, POSTS, SINGLE_IN_SPIRAL, type Template, YARN} from './templates';
import {type Foot, HEIGHTS, type Top} from './top';

const SHORT_STITCH_YARN = 0.23;

/** Stretches a template from `foot` to the top. `pinch` narrows it where stitches share a place. */
function drawPost(pen: Pen, top: Top, template: Template, foot: Spot, pinch: number, belly = 0) {
  const length = Math.sqrt(foot.x * foot.x + foot.y * foot.y) || 1;
  const rightX = (top.heading * foot.y) / length;
  const rightY = (-top.heading * foot.x) / length;
  const crown = top.feet.length > 1 || belly ? 0.7 : 1.06;
  // A stitch that goes back to a skipped one crosses in front.
  const crosses = !top.action.uses && !top.fan && top.action.into.kind === 'stitch';
  const bulge = 0.3 * (crosses ? 1 : postRelief(top)) + pen.wobble(0.08);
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

function spotOf(pen: Pen, top: Top, {on, towards, share}: Foot, isInMesh: boolean): Spot {
  // The hook goes in beside a tall post, not straight above it.
  const aside = on.height > 1 && !top.action.post && !top.fan && !isInMesh ? -0.33 * on.heading : 0;
  const x = mix(pen.xOf(on), pen.xOf(towards), share) + aside * on.cos;
  const y = mix(pen.yOf(on), pen.yOf(towards), share) + aside * on.sin;
  const length = Math.sqrt(x * x + y * y) || 1;
  // Only the cut edge of a tube laid flat parts a stitch so far from its foot.
  if (length > 2 * top.height + 3) return upright(top);
  const {post, stitch} = top.action;
  // A post stitch reaches down past the top of the stitch below.
  const reach = post ? Math.max(0.7, (HEIGHTS[stitch] ?? 0) - top.height) : 0;
  const stretch =
    1 + (reach - (on.action.stitch === 'ring' ? on.height + 0.12 * top.height : 0)) / length;
  const z = post ? 0.55 * postRelief(top) : leavesRidge(top) ? on.z - 0.3 : on.z;
  return {x: x * stretch, y: y * stretch, z};
}

function drawStitch(pen: Pen, top: Top, feet: Spot[], isSpiral: boolean) {
  const {stitch, role, colour, into} = top.action;
  const foot = feet[0]!;
  const knob = feet.length === 1 && KNOBS[stitch];
  if (top.hasTurningChain && !isSpiral) drawChainUp(pen, top, foot, 0.3 + 0.15 * top.height);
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

function drawTop(
  pen: Pen,
  course: Course<Top>,
  at: number,
  isUpright: boolean,
  isUnturned: boolean,
) {
  const top = course.knots[at]!;
  const {action, cos, sin} = top;
  const isSpiral = isUnturned && action.stitch === 'sc' && facesViewer(top);
  pen.measureFrom(top);
  if (top.height) {
    const isInMesh = course.knots[at - 1]?.height === 0 || course.knots[at + 1]?.height === 0;
    const stands = top.feet.length && !isUpright;
    const feet = stands ? top.feet.map(foot => spotOf(pen, top, foot, isInMesh)) : [upright(top)];
    drawStitch(pen, top, feet, isSpiral);
    if (leavesRidge(top) && top.feet[0]) drawRidge(pen, top.feet[0].on, feet[0]!);
  }
  if (!(isSpiral && top.isCovered) && action.stitch !== 'crab') drawLink(pen, course, at);
  if (top.hasPicot) drawChainRing(pen, action.colour, {x: -0.7 * sin, y: 0.7 * cos, z: 0.1}, 0.3);
}

export function drawCrochet(mesh: Mesh<Top>, pen: Pen) {
  const {courses, hub, isEven} = mesh;
  dress(mesh, pen);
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
    for (let at = 0; at < knots.length; at++) {
      drawTop(pen, course, at, isUpright, beside?.heading === heading);
    }
  });
}
