import {cos, sin, times} from '../../maths';
import {type Area, BEAD_SIZE, Material, Spot, type Surface} from '../../raster';
import {GROUND} from '../stage';
import {blend, mean} from './pixel';

const TAPS = 10;
/** How far a strand's shadow falls on what lies behind it, in the stage's units. */
export const SHADOW_REACH = 1.5;
const [GROUND_RED, GROUND_GREEN, GROUND_BLUE] = GROUND;
const GROUND_PIXEL = GROUND_RED | (GROUND_GREEN << 8) | (GROUND_BLUE << 16);

const LEVELS = 256;
const FULL_LIGHT = 200;

/** For each amount of light and each channel's value. Shade between fibres is rich, not grey. */
const TONES = Uint8ClampedArray.from({length: LEVELS * 256}, (_, index) => {
  const light = (index % LEVELS) / FULL_LIGHT;
  const albedo = (Math.floor(index / LEVELS) / 255) ** 2.2;
  return 255 * ((albedo * light) / (1 - 0.5 * albedo * Math.max(0, 1 - light))) ** (1 / 2.2);
});

/** The quick lighting of clips: one soft lamp, and a shadow wherever one strand crosses another. */
export class Light {
  /** Red, green and blue from the lowest byte up. */
  readonly pixels: Int32Array;
  private readonly spot = new Spot();
  private readonly taps: Int32Array;

  /** `zoom` is pixels to a unit. */
  constructor(
    private readonly surface: Surface,
    private readonly zoom: number,
  ) {
    this.pixels = new Int32Array(surface.depth.length).fill(GROUND_PIXEL);
    this.taps = Int32Array.from(
      times(TAPS, tap => {
        const reach = (zoom * (SHADOW_REACH / 1.25) * (tap + 1.5)) / (TAPS + 0.5);
        const down = Math.round(reach * (sin(137.5 * tap) - 0.25));
        return down * surface.width + Math.round(reach * (cos(137.5 * tap) - 0.1));
      }),
    );
  }

  /** Lights half of the pixels, as on a chessboard. `fades` is how far each bead has faded. */
  shine(beads: Float32Array, fades: Float32Array, {left, top, right, bottom}: Area) {
    const {owner, width} = this.surface;
    const {pixels} = this;
    for (let y = top; y < bottom; y++) {
      for (let x = left + ((left + y) & 1); x < right; x += 2) {
        const pixel = y * width + x;
        pixels[pixel] = owner[pixel]! < 0 ? GROUND_PIXEL : this.colourAt(beads, fades, x, y);
      }
    }
  }

  /** The other half take the mean of their neighbours, except at an edge. */
  fillIn(beads: Float32Array, fades: Float32Array, {left, top, right, bottom}: Area) {
    const {owner, depth, width} = this.surface;
    const {pixels} = this;
    for (let y = top; y < bottom; y++) {
      for (let x = left + ((left + y + 1) & 1); x < right; x += 2) {
        const pixel = y * width + x;
        if (owner[pixel]! < 0) {
          pixels[pixel] = GROUND_PIXEL;
          continue;
        }
        const twice = 2 * depth[pixel]!;
        const evenAcross = Math.abs(depth[pixel - 1]! + depth[pixel + 1]! - twice) < 1;
        const evenDown = Math.abs(depth[pixel - width]! + depth[pixel + width]! - twice) < 1;
        const across = mean(pixels[pixel - 1]!, pixels[pixel + 1]!);
        const down = mean(pixels[pixel - width]!, pixels[pixel + width]!);
        if (evenAcross) pixels[pixel] = evenDown ? mean(across, down) : across;
        else pixels[pixel] = evenDown ? down : this.colourAt(beads, fades, x, y);
      }
    }
  }

  private colourAt(beads: Float32Array, fades: Float32Array, x: number, y: number) {
    const {depth, owner, width} = this.surface;
    const {spot, taps, zoom} = this;
    const pixel = y * width + x;
    const at = owner[pixel]!;
    spot.read(beads, at, x, y, depth[pixel]!);
    const {normalX, normalY, normalZ, share} = spot;
    const level = depth[pixel]! + 0.4 * zoom;
    let cover = 0;
    for (let tap = 0; tap < TAPS; tap++) {
      const over = depth[pixel + taps[tap]!]! - level;
      if (over > 0) cover += over < zoom ? over : zoom;
    }
    const open = 1 - ((0.85 / TAPS) * cover) / zoom;
    const facing = -0.33 * normalX - 0.5 * normalY + 0.8 * (normalZ > 0.25 ? normalZ : 0.25);
    const light = (0.3 + 0.8 * facing) * spot.grain * open * open;
    const step = (light * FULL_LIGHT + 14) | 0;
    const tone = step < 14 ? 14 : step < LEVELS ? step : LEVELS - 1;

    const next = beads[at + 12] ? at + BEAD_SIZE : at;
    const rest = 1 - share;
    const red = TONES[((beads[at + 8]! * rest + beads[next + 8]! * share + 0.5) << 8) | tone]!;
    const green = TONES[((beads[at + 9]! * rest + beads[next + 9]! * share + 0.5) << 8) | tone]!;
    const blue = TONES[((beads[at + 10]! * rest + beads[next + 10]! * share + 0.5) << 8) | tone]!;
    const pale =
      beads[at + 11] === Material.polished
        ? gleam(normalX, normalY, normalZ) * open
        : fades[at]! * rest + fades[next]! * share;
    return blend(red | (green << 8) | (blue << 16), GROUND_PIXEL, (128 * pale) | 0);
  }
}

function gleam(normalX: number, normalY: number, normalZ: number) {
  const size = Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
  let glint = Math.max(0, -0.19 * normalX - 0.42 * normalY + 0.887 * normalZ) / size;
  for (let doubling = 0; doubling < 4; doubling++) glint *= glint;
  return 0.62 * glint;
}
