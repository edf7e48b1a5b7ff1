import type {Vector} from '../../maths';

/** In sRGB, 0 to 255. Yarn is coloured by the part that it plays. */
export const COLOURS = {
  working: [250, 112, 92],
  row: [48, 168, 172],
  earlier: [196, 224, 220],
  target: [255, 200, 62],
  second: [150, 118, 214],
  tool: [134, 112, 190],
  otherTool: [214, 164, 104],
  steel: [158, 166, 178],
  skin: [232, 184, 152],
} as const satisfies Record<string, Vector>;

export const GROUND: Vector = [251, 245, 237];
