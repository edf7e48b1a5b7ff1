import {type Vector, add, dot, rotate, scale, times, unit} from '../../maths';
import {BEAD_SIZE} from '../../raster';
import {FRONT, planeOf, spread} from '../strands';
import type {Exposure} from './exposure';

/** Floats for a lamp: its direction, the two axes of its shadow map, and its power. */
const LAMP = 10;
const UNLIT = -1e9;

function lampsAround(axis: Vector, up: Vector, count: number, lowest: number, power: number) {
  const plane = planeOf(axis);
  return times(count, index => {
    const [x, y, z] = spread(index, count, lowest);
    const aim = add(add(scale(axis, z), plane.right, x), plane.up, y);
    // Lamps near the horizon would streak the ground.
    const towards = unit(add(aim, up, Math.max(0, 0.25 - dot(aim, up))));
    const map = planeOf(towards, spread(index, count));
    return [...towards, ...map.right, ...map.up, power / count];
  }).flat();
}

/** One point for each cell that holds anything, so that shadows cost the same for any piece. */
function castersOf({beads, end, size}: Exposure, cell: number) {
  const taken = new Uint8Array(1 << 21);
  const casters: number[] = [];
  const reach = (0.65 * size) / cell;
  for (let at = 0; at < end; at += BEAD_SIZE) {
    const next = beads[at + 12] ? at + BEAD_SIZE : at;
    const runX = (beads[next]! - beads[at]!) / cell;
    const runY = (beads[next + 1]! - beads[at + 1]!) / cell;
    const runZ = (beads[next + 2]! - beads[at + 2]!) / cell;
    const stride = 0.8 / Math.sqrt(runX * runX + runY * runY + runZ * runZ + 1e-6);
    for (let share = 0; share < 1; share += stride) {
      const x = (beads[at]! - size / 2) / cell + runX * share;
      const y = (beads[at + 1]! - size / 2) / cell + runY * share;
      const z = beads[at + 2]! / cell + runZ * share;
      if (Math.abs(x) > reach || Math.abs(y) > reach) continue;
      const voxel =
        (((x * 1.4 + 512) & 255) << 16) | (((y * 1.4 + 512) & 255) << 8) | ((z * 1.4 + 512) & 255);
      if (taken[voxel >> 3]! & (1 << (voxel & 7))) continue;
      taken[voxel >> 3]! |= 1 << (voxel & 7);
      casters.push(x, y, z);
    }
  }
  return casters;
}

/** A softbox and a sky, as many small lamps with one coarse shadow map each. */
export class Studio {
  private readonly lamps: Float64Array;
  private readonly maps: Float32Array;
  private readonly side: number;
  private readonly middle: number;
  readonly cell: number;

  /** `swing` carries the softbox round the picture, in degrees from the top left. */
  constructor(exposure: Exposure, swing: number, draft: boolean) {
    const {size, up, radius} = exposure;
    // Over a flat-lay the softbox is lower, to rake across the stitches.
    const key = rotate(unit(add([-0.62, -0.9, 0.8], [-0.2, 0.4, -0.22], up[2])), FRONT, swing);
    this.lamps = Float64Array.from([
      ...lampsAround(key, up, draft ? 6 : 12, 0.9, 0.56),
      ...lampsAround(unit(add(up, [0.15, 0, 0.55])), up, draft ? 8 : 16, 0.15, 0.44),
    ]);
    this.cell = Math.max(size / (draft ? 80 : 120), radius * 1.1);
    this.middle = size / 2;
    this.side = Math.ceil((1.8 * size) / this.cell);
    this.maps = new Float32Array((this.lamps.length / LAMP) * this.side ** 2).fill(UNLIT);
    const casters = castersOf(exposure, this.cell);
    for (let lamp = 0; lamp < this.lamps.length / LAMP; lamp++) this.cast(lamp, casters);
    this.maps[0] = UNLIT;
  }

  private cast(lamp: number, casters: readonly number[]) {
    const {maps} = this;
    for (let at = 0; at < casters.length; at += 3) {
      const texel = this.texel(lamp, casters[at]!, casters[at + 1]!, casters[at + 2]!);
      const height = this.along(lamp * LAMP, casters[at]!, casters[at + 1]!, casters[at + 2]!);
      if (height > maps[texel]!) maps[texel] = height;
    }
  }

  private along(at: number, x: number, y: number, z: number) {
    return x * this.lamps[at]! + y * this.lamps[at + 1]! + z * this.lamps[at + 2]!;
  }

  /** Texel 0 stands for everything off the map. */
  private texel(lamp: number, x: number, y: number, z: number) {
    const {side} = this;
    const column = (this.along(lamp * LAMP + 3, x, y, z) + side / 2) | 0;
    const row = (this.along(lamp * LAMP + 6, x, y, z) + side / 2) | 0;
    const off = column < 0 || row < 0 || column >= side || row >= side;
    return off ? 0 : (lamp * side + row) * side + column;
  }

  /** Writes the direction and amount of the light at a point. It soaks `soak` pixels into yarn. */
  measure(pixelX: number, pixelY: number, depth: number, soak: number, out: Float32Array, at = 0) {
    const {lamps, maps, cell} = this;
    const x = (pixelX - this.middle) / cell;
    const y = (pixelY - this.middle) / cell;
    const z = depth / cell;
    const fade = cell / soak / 2;
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let sum = 1e-6;
    for (let lamp = 0, from = 0; from < lamps.length; lamp++, from += LAMP) {
      const lit = 1.25 - (maps[this.texel(lamp, x, y, z)]! - this.along(from, x, y, z)) * fade;
      if (lit <= 0) continue;
      const power = (lit < 1 ? lit : 1) * lamps[from + 9]!;
      sumX += lamps[from]! * power;
      sumY += lamps[from + 1]! * power;
      sumZ += lamps[from + 2]! * power;
      sum += power;
    }
    out[at] = sumX;
    out[at + 1] = sumY;
    out[at + 2] = sumZ;
    out[at + 3] = sum;
  }
}
