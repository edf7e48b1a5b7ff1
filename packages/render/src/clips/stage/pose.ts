import {
  type Vector,
  add,
  cos,
  cross,
  degrees,
  dot,
  lerp,
  mix,
  scale,
  sin,
  squareTo,
  subtract,
} from '../../maths';

/**
 * Where a tool is, in degrees. At zero its handle points right. Yaw swings the handle towards the
 * maker, pitch lifts it, and roll turns a hook's notch from the top to the front.
 */
export interface Pose {
  tip: Vector;
  yaw: number;
  pitch: number;
  roll: number;
}

/** The direction from the tip to the handle. */
export const axis = ({yaw, pitch}: Pose): Vector => [
  cos(yaw) * cos(pitch),
  sin(pitch),
  sin(yaw) * cos(pitch),
];

export const along = (pose: Pose, at: number) => add(pose.tip, axis(pose), at);

/** A direction square to the tool: 0 is up, 90 is the front, -90 is the back. */
export function around(pose: Pose, angle: number) {
  const shaft = axis(pose);
  const up = squareTo([0, 1, 0], shaft);
  return add(scale(up, cos(angle)), cross(shaft, up), sin(angle));
}

/** On which side of the tool a point lies, as an angle for `around`. */
export function angleAround(pose: Pose, point: Vector) {
  const offset = subtract(point, pose.tip);
  return degrees(Math.atan2(dot(offset, around(pose, 90)), dot(offset, around(pose, 0))));
}

/** The pose whose shaft passes through `point`, `at` units from the tip. */
export function through(point: Vector, at: number, yaw: number, pitch: number, roll = 0): Pose {
  const pose = {tip: point, yaw, pitch, roll};
  return {...pose, tip: along(pose, -at)};
}

export const mixPose = (from: Pose, to: Pose, share: number): Pose => ({
  tip: lerp(from.tip, to.tip, share),
  yaw: mix(from.yaw, to.yaw, share),
  pitch: mix(from.pitch, to.pitch, share),
  roll: mix(from.roll, to.roll, share),
});
