import type {Vector} from '../../maths';
import {type Exposure, bounce, tone} from './exposure';
import type {Studio} from './studio';

const SHADES = 512;

function blur(grid: Float32Array, side: number) {
  for (let pass = 0; pass < 6; pass++) {
    const old = grid.slice();
    const step = pass & 1 ? side : 1;
    for (let row = 1; row < side - 1; row++) {
      for (let at = row * side + 1; at < (row + 1) * side - 1; at++) {
        grid[at] = (old[at - step]! + old[at]! + old[at + step]!) / 3;
      }
    }
  }
}

/** The share of the light that reaches the ground, every `step` pixels. */
function shadowGrid({up, groundAt}: Exposure, studio: Studio, step: number, side: number) {
  const light = new Float32Array(4);
  const falling = (x: number, y: number, z: number) => {
    studio.measure(x, y, z, 1, light);
    return light[1]! * up[1] + light[2]! * up[2] + light[3]! * 0.2;
  };
  const open = falling(0, 0, 1e6);
  const grid = new Float32Array(side * side);
  for (let row = 0; row < side; row++) {
    const depth = groundAt(row * step);
    for (let column = 0; column < side; column++) {
      grid[row * side + column] = falling(column * step, row * step, depth) / open;
    }
  }
  blur(grid, side);
  return grid;
}

/** Paints the backdrop, and the shadow on it. */
export function shadeGround(exposure: Exposure, studio: Studio, colour: Vector) {
  const {size, owner, pixels} = exposure;
  const step = studio.cell * 0.9;
  const side = Math.ceil(size / step) + 2;
  const grid = shadowGrid(exposure, studio, step, side);
  const shades = Uint8Array.from({length: 3.3 * SHADES}, (_, at) =>
    tone(bounce(colour[at % 3]!, Math.floor(at / 3) / SHADES)),
  );
  const line = new Float32Array(side);
  const paintRow = (y: number) => {
    const from = Math.floor(y / step) * side;
    const down = (y / step) % 1;
    for (let at = 0; at < side; at++) {
      const share = grid[from + at]! * (1 - down) + grid[from + side + at]! * down;
      line[at] = SHADES * (0.1 + 0.9 * share) * (1.05 - (0.07 * (at * step + y)) / size);
    }
    for (let x = 0, pixel = y * size, across = 0; x < size; x++, pixel++, across += 1 / step) {
      if (owner[pixel]! >= 0) continue;
      const at = across | 0;
      const shade = 3 * ((line[at]! + (line[at + 1]! - line[at]!) * (across - at)) | 0);
      pixels[3 * pixel] = shades[shade]!;
      pixels[3 * pixel + 1] = shades[shade + 1]!;
      pixels[3 * pixel + 2] = shades[shade + 2]!;
    }
  };
  for (let y = 0; y < size; y++) paintRow(y);
}
