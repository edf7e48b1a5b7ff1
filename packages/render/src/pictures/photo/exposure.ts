import type {Vector} from '../../maths';

/** A scene once it is rasterised, in pixels: x right, y down and z towards the viewer. */
export interface Exposure {
  size: number;
  beads: Float32Array;
  /** The offset just past the last bead. */
  end: number;
  depth: Float32Array;
  owner: Int32Array;
  /** The yarn's radius, which sets the scale of crevices and fuzz. */
  radius: number;
  /** The ground's normal. */
  up: Vector;
  /** The ground's depth in a row of pixels. */
  groundAt(y: number): number;
  /** The picture so far, as sRGB bytes. */
  pixels: Uint8Array;
}

const STEPS = 4096;

// The shoulder keeps the detail in cream yarn.
const TONES = Uint8Array.from({length: 2 * STEPS}, (_, index) => {
  const light = index / STEPS;
  const held = light < 0.8 ? light : 0.8 + 0.2 * Math.tanh((light - 0.8) / 0.2);
  return Math.round(255 * held ** (1 / 2.2));
});

/** From linear light to an sRGB byte. */
export const tone = (light: number) => (light < 2 ? TONES[(light * STEPS) | 0]! : 255);

/** Light bounces between fibres, so shade turns richer in colour, not grey, and looks soft. */
export const bounce = (albedo: number, light: number) =>
  light < 1 ? (albedo * light) / (1 - 0.62 * albedo * (1 - light)) : albedo * light;
