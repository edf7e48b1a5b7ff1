import {cos, sin, times} from '../../maths';
import {type Area, BEAD_SIZE, Material, Spot, type Surface} from '../../raster';
import {GROUND} from '../stage';

const TAPS = 8;
/** How far a strand's shadow falls on what lies behind it, in the stage's units. */
export const SHADOW_REACH = 1.5;
const [GROUND_RED, GROUND_GREEN, GROUND_BLUE] = GROUND;
export const GROUND_PIXEL = GROUND_RED | (GROUND_GREEN << 8) | (GROUND_BLUE << 16);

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
  /** Red, green and blue from the lowest byte up, then how far the pixel is see-through. */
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
        const reach = (zoom * (SHADOW_REACH - 0.25) * (tap + 1.5)) / (TAPS + 0.5);
        const down = Math.round(reach * (sin(137.5 * tap) - 0.2));
        return down * surface.width + Math.round(reach * (cos(137.5 * tap) - 0.1));
      }),
    );
  }

  /** `fades` says how far each bead has faded into the ground. */
  shine(beads: Float32Array, fades: Float32Array, {left, top, right, bottom}: Area) {
    const {depth, owner, width} = this.surface;
    const {pixels, spot, taps} = this;
    const clearance = 0.55 * this.zoom;
    const steepness = 0.75 / this.zoom;
    for (let y = top; y < bottom; y++) {
      for (let x = left, pixel = y * width + left; x < right; x++, pixel++) {
        const at = owner[pixel]!;
        if (at < 0) {
          pixels[pixel] = GROUND_PIXEL;
          continue;
        }
        spot.read(beads, at, x, y, depth[pixel]!);
        const {normalX, normalY, normalZ, share} = spot;
        const level = depth[pixel]! + clearance;
        let cover = 0;
        for (let tap = 0; tap < TAPS; tap++) {
          const over = (depth[pixel + taps[tap]!]! - level) * steepness;
          if (over > 0) cover += over < 1 ? over : 1;
        }
        const facing = -0.36 * normalX - 0.56 * normalY + 0.75 * normalZ;
        const open = 1 - (0.62 / TAPS) * cover;
        const light = (0.5 + 0.56 * facing) * spot.grain * open * open;
        const tone = light > 0.04 ? Math.min(LEVELS - 1, light * FULL_LIGHT) | 0 : 8;

        const next = beads[at + 12] ? at + BEAD_SIZE : at;
        const rest = 1 - share;
        let red = TONES[((beads[at + 8]! * rest + beads[next + 8]! * share + 0.5) << 8) | tone]!;
        let green = TONES[((beads[at + 9]! * rest + beads[next + 9]! * share + 0.5) << 8) | tone]!;
        let blue = TONES[((beads[at + 10]! * rest + beads[next + 10]! * share + 0.5) << 8) | tone]!;
        const pale =
          beads[at + 11] === Material.polished
            ? gleam(normalX, normalY, normalZ) * open
            : fades[at]! * rest + fades[next]! * share;
        if (pale > 0) {
          red = (red + (GROUND_RED - red) * pale) | 0;
          green = (green + (GROUND_GREEN - green) * pale) | 0;
          blue = (blue + (GROUND_BLUE - blue) * pale) | 0;
        }
        pixels[pixel] = red | (green << 8) | (blue << 16) | (((1 - spot.opacity) * 127) << 24);
      }
    }
  }
}

function gleam(normalX: number, normalY: number, normalZ: number) {
  const size = Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
  let glint = Math.max(0, -0.19 * normalX - 0.42 * normalY + 0.887 * normalZ) / size;
  for (let doubling = 0; doubling < 4; doubling++) glint *= glint;
  return 0.62 * glint;
}
