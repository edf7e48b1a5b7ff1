import type {Course, Mesh} from '../mesh';
import type {Pen} from '../pen';
import type {Top} from './top';

export const facesViewer = (top: Top) => top.heading < 0;

/** 1 for a post stitch that stands out on the right side, -1 for one that sinks, else 0. */
export const postRelief = (top: Top) =>
  top.action.post ? ((top.action.post === 'front') === facesViewer(top) ? 1 : -1) : 0;

/** Whether it is worked into one loop, and leaves the other showing on the right side. */
export const leavesRidge = (top: Top) =>
  !!top.action.loop && (top.action.loop !== 'front') === facesViewer(top);

/**
 * Each round of a spiral sits a little along from the last. Whole stitches of that drift cannot be
 * seen and are left out, and so is all of it in colourwork, so that a patch stays where it is put.
 */
function driftOf({knots, isRound}: Course<Top>, round: number) {
  const isPlain = knots.every(top => top.action.colour === knots[0]!.action.colour);
  return isRound && isPlain ? ((0.27 * round) % 1) - 0.5 : 0;
}

function raise(top: Top) {
  const relief = postRelief(top);
  const below = top.feet[0]?.on;
  if (!below) return;
  const isTurned = below.heading !== top.heading;
  if (relief) {
    // The top of a stitch is pushed to the far side by a stitch worked round its post.
    top.z += 0.45 * relief;
    below.z -= 0.4 * relief;
  } else if (top.action.loop) {
    // Turned rows in one loop fold like an accordion.
    below.z += (leavesRidge(top) ? 1 : -1) * (isTurned ? 0.3 : 0.06);
  } else {
    top.z += 0.45 * postRelief(below) + (isTurned && top.height > 1 ? 0.1 * top.heading : 0);
  }
}

/** The touches that the mesh is too coarse for. */
export function dress({courses, isEven}: Mesh<Top>, pen: Pen) {
  courses.forEach((course, index) => {
    const drift = isEven && pen.wraps ? driftOf(course, index) : 0;
    for (const top of course.knots) {
      top.x += (drift + pen.wobble(0.07)) / top.scale;
      top.y += pen.wobble(0.07);
      top.z += pen.wobble(0.07);
      raise(top);
    }
  });
}
