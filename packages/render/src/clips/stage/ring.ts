import {type Vector, add, lerp, mix, radians, squareTo, times, unit} from '../../maths';
import {type Pose, along, around} from './pose';

export const HEAD_BEADS = 13;

/**
 * The shape of a loop's head: an arc of `sweep` degrees each side of `up`, then straight `legs`.
 * The yarn crosses the top towards `side`.
 */
export interface Ring {
  centre: Vector;
  up: Vector;
  side: Vector;
  radius: number;
  sweep: number;
  legs: number;
  /** Bends the finished shape, as when the fabric leans or folds. */
  warp?: (point: Vector) => Vector;
}

const unbent = (point: Vector) => point;

export function ringPoints({centre, radius, legs, warp = unbent, ...ring}: Ring): Vector[] {
  const up = unit(ring.up);
  const side = squareTo(ring.side, up);
  const arc = radius * radians(ring.sweep);
  return times(HEAD_BEADS, index => {
    const fromTop = ((2 * index) / (HEAD_BEADS - 1) - 1) * (arc + legs);
    const angle = Math.min(arc, Math.abs(fromTop)) / radius;
    const leg = Math.max(0, Math.abs(fromTop) - arc);
    const height = radius * Math.cos(angle) - leg * Math.sin(angle);
    const width = radius * Math.sin(angle) + leg * Math.cos(angle);
    return warp(add(add(centre, up, height), side, Math.sign(fromTop) * width));
  });
}

export const mixRing = (from: Ring, to: Ring, share: number): Ring => ({
  centre: lerp(from.centre, to.centre, share),
  up: lerp(from.up, to.up, share),
  side: lerp(from.side, to.side, share),
  radius: mix(from.radius, to.radius, share),
  sweep: mix(from.sweep, to.sweep, share),
  legs: mix(from.legs, to.legs, share),
  warp: point => lerp(from.warp?.(point) ?? point, to.warp?.(point) ?? point, share),
});

export const moved = (ring: Ring, by: Vector): Ring => ({...ring, centre: add(ring.centre, by)});

/** A head lying round a tool, `at` units from its tip, with its top at `angle`. */
export const ringOn = (pose: Pose, at: number, angle = 0, radius = 3.3, sweep = 105): Ring => ({
  centre: along(pose, at),
  up: around(pose, angle),
  side: around(pose, angle + 90),
  radius,
  sweep,
  legs: 0,
});
