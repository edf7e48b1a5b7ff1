import type {Vector} from '../../maths';

/** In sRGB, 0 to 255. Yarn is coloured by the part that it plays. */
export const COLOURS = {
  working: [250, 120, 98],
  row: [62, 186, 186],
  earlier: [200, 232, 226],
  target: [255, 200, 62],
  second: [206, 104, 168],
  tool: [150, 128, 208],
  otherTool: [214, 164, 104],
  steel: [158, 166, 178],
  skin: [232, 184, 152],
} as const satisfies Record<string, Vector>;

export const GROUND: Vector = [251, 245, 237];
