import {clamp, cos, seeded, sin, times} from '../../maths';
import {BEAD_SIZE, Material, Spot} from '../../raster';
import {type Exposure, bounce, tone} from './exposure';
import type {Studio} from './studio';

const TAPS = 6;
const SPECKLE = Float32Array.from(times(4096, seeded(3)), chance => 0.22 * (chance - 0.5));

/** Each pixel of a square of four looks for crevices elsewhere, so that shrinking denoises them. */
const tapsWithin = (reach: number) =>
  Int32Array.from(
    times(4 * TAPS, index => {
      const [tap, quarter] = [index % TAPS, Math.floor(index / TAPS)];
      const length = 1 + reach * ((4 * tap + quarter + 1) / (4 * TAPS)) ** 1.3;
      const angle = 137.508 * tap + 90 * quarter;
      return [Math.round(length * cos(angle)), Math.round(length * sin(angle))];
    }).flat(),
  );

/** Lights everything but the ground, darker wherever its neighbours stand over it. */
export class Shader {
  private readonly spot = new Spot();
  private readonly light: Float32Array;
  private readonly taps: Int32Array;
  private readonly falloff: number;
  private readonly soak: number;
  private readonly brightness: number;

  constructor(
    private readonly exposure: Exposure,
    private readonly studio: Studio,
  ) {
    const {end, radius, size, up} = exposure;
    const reach = Math.max(radius * 3.6, size / 130);
    this.light = new Float32Array((4 * end) / BEAD_SIZE);
    this.taps = tapsWithin(reach);
    this.falloff = 1 / (5 * reach * reach);
    this.soak = radius * 1.1 + studio.cell * 0.74;
    // A flat-lay faces the whole sky, and cream would burn out.
    this.brightness = 1.07 - 0.19 * up[2];
  }

  /** The offset of a bead's light, which is measured when first seen. */
  private lightOf(at: number) {
    const {beads} = this.exposure;
    const slot = ((at / BEAD_SIZE) | 0) << 2;
    if (!this.light[slot + 3]) {
      const soak = beads[at + 11] ? 2.5 * this.soak : this.soak;
      this.studio.measure(beads[at]!, beads[at + 1]!, beads[at + 2]!, soak, this.light, slot);
    }
    return slot;
  }

  private openness(x: number, y: number) {
    const {size, depth} = this.exposure;
    const {taps, falloff} = this;
    const {normalX, normalY, normalZ} = this.spot;
    const here = depth[y * size + x]!;
    let blocked = 0;
    for (
      let tap = ((x & 1) + 2 * (y & 1)) * 2 * TAPS, stop = tap + 2 * TAPS;
      tap < stop;
      tap += 2
    ) {
      const across = taps[tap]!;
      const down = taps[tap + 1]!;
      if (x + across < 0 || x + across >= size || y + down < 0 || y + down >= size) continue;
      const rise = depth[(y + down) * size + x + across]! - here;
      const over = across * normalX + down * normalY + rise * normalZ;
      if (over <= 0) continue;
      const squared = across * across + down * down + rise * rise;
      const softboxSide = across + down < 0 ? 1.3 : 0.7;
      blocked += (softboxSide * over) / (Math.sqrt(squared) * (1 + squared * falloff));
    }
    const open = 1 - (1.7 * blocked) / TAPS;
    return open > 0.07 ? open : 0.07;
  }

  /** The softbox's reflection, and a faint rim. */
  private glint() {
    const {normalX, normalY, normalZ} = this.spot;
    const off = Math.sqrt((normalX + 0.33) ** 2 + (normalY + 0.38) ** 2);
    return 1.1 * clamp((0.25 - off) * 12) + 0.16 * (1 - normalZ) ** 2 * clamp(1 + normalY, 0, 2);
  }

  shadeRow(y: number) {
    const {size, beads, depth, owner, pixels} = this.exposure;
    const {spot, light, brightness} = this;
    const fine = this.exposure.radius < 2.6;
    let from = 0;
    let measuredX = -size;
    let measuredZ = 0;
    for (let x = 0, pixel = y * size; x < size; x++, pixel++) {
      const at = owner[pixel]!;
      if (at < 0) continue;
      spot.read(beads, at, x, y, depth[pixel]!);
      const {normalX, normalY, normalZ, share} = spot;
      const material = beads[at + 11];
      // Fine yarn has far more beads than the shadow maps have detail.
      if (!fine || material || x > measuredX + 3 || Math.abs(depth[pixel]! - measuredZ) > 2.5) {
        from = this.lightOf(at);
        measuredX = x;
        measuredZ = depth[pixel]!;
      }
      const to = beads[at + 12] && (!fine || material) ? this.lightOf(at + BEAD_SIZE) : from;
      const wrap = material ? 0.42 : 0.68 + 0.42 * (1 - normalZ) * (1 - normalZ);
      const direct =
        (1 - share) *
          (light[from + 3]! * wrap +
            0.95 *
              (light[from]! * normalX + light[from + 1]! * normalY + light[from + 2]! * normalZ)) +
        share *
          (light[to + 3]! * wrap +
            0.95 * (light[to]! * normalX + light[to + 1]! * normalY + light[to + 2]! * normalZ));
      const grain = material
        ? 0.92
        : 1.35 * spot.grain - 0.4 + SPECKLE[Math.imul(x ^ (y * 7919), 0x9e3779b1) >>> 20]!;
      const lit = (0.24 + (direct > 0 ? direct : 0)) * this.openness(x, y) * brightness * grain;

      const gloss = material === Material.polished ? this.glint() : 0;
      pixels[3 * pixel] = tone(bounce(beads[at + 8]!, lit) + gloss);
      pixels[3 * pixel + 1] = tone(bounce(beads[at + 9]!, lit) + gloss);
      pixels[3 * pixel + 2] = tone(bounce(beads[at + 10]!, lit) + gloss);
    }
  }
}
