import {type Vector, cos, cross, sin} from '../maths';
import {BEAD_SIZE, PLY_PITCH, type Scene} from './scene';

/** In a world where x is right, y is up and z is towards the viewer. Angles are in degrees. */
export interface Camera {
  target: Vector;
  /** Positive walks round to the right. */
  azimuth: number;
  elevation: number;
  /** How much of the world fits across the picture, at the target. */
  span: number;
  /** From the eye to the target. Nothing may be behind the eye. */
  distance: number;
}

/** A part of a picture, in pixels. `right` and `bottom` lie just outside it. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function cameraAxes({azimuth, elevation}: Camera) {
  const back: Vector = [
    sin(azimuth) * cos(elevation),
    sin(elevation),
    cos(azimuth) * cos(elevation),
  ];
  const right: Vector = [cos(azimuth), 0, -sin(azimuth)];
  return {right, up: cross(back, right), back};
}

/** Rewrites a scene in pixels: x right, y down, z towards the viewer and 0 at the target. */
export function project(scene: Scene, camera: Camera, picture: Area) {
  const {beads} = scene;
  const {right, up, back} = cameraAxes(camera);
  const {target, distance} = camera;
  const zoom = (picture.right - picture.left) / camera.span;
  const middleX = (picture.left + picture.right) / 2;
  const middleY = (picture.top + picture.bottom) / 2;
  for (let at = 0, end = scene.count * BEAD_SIZE; at < end; at += BEAD_SIZE) {
    const x = beads[at]! - target[0];
    const y = beads[at + 1]! - target[1];
    const z = beads[at + 2]! - target[2];
    const nearness = distance / (distance - (x * back[0] + y * back[1] + z * back[2]));
    beads[at] = middleX + (x * right[0] + z * right[2]) * zoom * nearness;
    beads[at + 1] = middleY - (x * up[0] + y * up[1] + z * up[2]) * zoom * nearness;
    // The logarithm magnifies depth just as perspective magnifies width, so beads stay round.
    beads[at + 2] = zoom * distance * Math.log(nearness);
    beads[at + 3]! *= zoom * nearness;
  }
  followTubes(scene);
}

function followTubes({beads, count}: Scene) {
  let inX = 0;
  let inY = 0;
  let inZ = 0;
  for (let at = 0, end = count * BEAD_SIZE; at < end; at += BEAD_SIZE) {
    const next = beads[at + 12] ? at + BEAD_SIZE : at;
    const x = beads[next]! - beads[at]!;
    const y = beads[next + 1]! - beads[at + 1]!;
    const z = beads[next + 2]! - beads[at + 2]!;
    const length = Math.sqrt(x * x + y * y + z * z) + 1e-9;
    const sumX = inX + (inX = x / length);
    const sumY = inY + (inY = y / length);
    const sumZ = inZ + (inZ = z / length);
    const size = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ);
    beads[at + 4] = size ? sumX / size : 1;
    beads[at + 5] = size ? sumY / size : 0;
    beads[at + 6] = size ? sumZ / size : 0;
    // One ply looks much like the next, so the count may jump by whole plies unseen.
    const gain = beads[next + 7]! - beads[at + 7]!;
    beads[at + 13] = gain - Math.round(gain - length / (PLY_PITCH * beads[at + 3]!));
  }
}
