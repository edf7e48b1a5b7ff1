import {type Vector, mix} from '../../maths';
import {Material, type Scene} from '../../raster';
import {FINENESS, FRAME_BEAD, type Frame, YARN_RADIUS} from '../stage';

/** A tool is cut into pieces this many radii long, so that each covers few pixels in vain. */
const TOOL_PIECE = 2;

/** What is further than this from the middle of the picture is left out. */
export interface Bounds {
  centre: Vector;
  yarn: number;
  props: number;
}

function isWithin(
  [centreX, centreY, centreZ]: Vector,
  reach: number,
  x: number,
  y: number,
  z: number,
) {
  return (x - centreX) ** 2 + (y - centreY) ** 2 + (z - centreZ) ** 2 < reach * reach;
}

/** Draws the smooth curve that the beads outline, with an extra point in each bend. */
function addYarn(scene: Scene, yarn: Int16Array, bounds: Bounds) {
  const colour: [number, number, number] = [0, 0, 0];
  const last = yarn.length - FRAME_BEAD;
  scene.startTube(Material.yarn);
  for (let at = 0; at <= last; at += FRAME_BEAD) {
    const before = Math.max(0, at - FRAME_BEAD);
    const after = Math.min(last, at + FRAME_BEAD);
    const bendX = (yarn[before]! + yarn[after]! - 2 * yarn[at]!) / FINENESS;
    const bendY = (yarn[before + 1]! + yarn[after + 1]! - 2 * yarn[at + 1]!) / FINENESS;
    const bendZ = (yarn[before + 2]! + yarn[after + 2]! - 2 * yarn[at + 2]!) / FINENESS;
    const x = yarn[at]! / FINENESS + bendX / 8;
    const y = yarn[at + 1]! / FINENESS + bendY / 8;
    const z = yarn[at + 2]! / FINENESS + bendZ / 8;
    if (!isWithin(bounds.centre, bounds.yarn, x, y, z)) {
      scene.startTube(Material.yarn);
      continue;
    }
    for (let channel = 0; channel < 3; channel++) colour[channel] = yarn[at + 4 + channel]!;
    const twist = yarn[at + 3]! / FINENESS;
    scene.addBead(x, y, z, YARN_RADIUS, colour, twist);
    if (at === last || bendX * bendX + bendY * bendY + bendZ * bendZ < 0.16) continue;
    const gain = yarn[after + 3]! / FINENESS - twist;
    scene.addBead(
      (yarn[at]! + yarn[after]!) / (2 * FINENESS),
      (yarn[at + 1]! + yarn[after + 1]!) / (2 * FINENESS),
      (yarn[at + 2]! + yarn[after + 2]!) / (2 * FINENESS),
      YARN_RADIUS,
      colour,
      twist + (gain - Math.round(gain - 0.35)) / 2,
    );
  }
}

function addProp(scene: Scene, {colour, material, chains}: Frame['props'][number], bounds: Bounds) {
  for (const chain of chains) {
    scene.startTube(material);
    for (let at = 0; at < chain.length; at += 4) {
      const before = Math.max(0, at - 4);
      const gain = (part: number) => chain[at + part]! - chain[before + part]!;
      const length = Math.hypot(gain(0), gain(1), gain(2));
      const pieces = Math.ceil(length / (TOOL_PIECE * chain[at + 3]!)) || 1;
      for (let piece = 1; piece <= pieces; piece++) {
        const value = (part: number) =>
          mix(chain[before + part]!, chain[at + part]!, piece / pieces);
        const [x, y, z] = [value(0), value(1), value(2)];
        if (isWithin(bounds.centre, bounds.props, x, y, z))
          scene.addBead(x, y, z, value(3), colour);
        else scene.startTube(material);
      }
    }
  }
}

export function fillScene(scene: Scene, frame: Frame, bounds: Bounds) {
  scene.clear();
  for (const yarn of frame.strands) addYarn(scene, yarn, bounds);
  for (const prop of frame.props) addProp(scene, prop, bounds);
}
