import {ease, mix, seeded, times} from '../maths';

/** The table's size: across the yarn, along it for one ply, and the plies before it repeats. */
export const ACROSS = 64;
export const PER_PLY = 64;
export const PLIES = 4;

/** How many plies a line straight across the visible half of the yarn meets. */
const SLANT = 1.5;
/** How many plies ahead of its middle the yarn's outline is, and how far a groove cuts into it. */
export const EDGE_WINDING = 0.4 * SLANT;
export const GROOVE_DEPTH = 0.13;

const NOISE_SIZE = 256;
const noiseValues = times(NOISE_SIZE * NOISE_SIZE, seeded(3));

/** Smooth noise from -0.5 to 0.5 that repeats every `period` in x. */
function noise(x: number, y: number, period: number) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const value = (right: number, down: number) =>
    noiseValues[
      ((row + down) & (NOISE_SIZE - 1)) * NOISE_SIZE +
        ((((column + right) % period) + period) % period)
    ]!;
  const inRow = (down: number) => mix(value(0, down), value(1, down), ease(x - column));
  return mix(inRow(0), inRow(1), ease(y - row)) - 0.5;
}

function texel(twist: number, across: number) {
  const around = Math.asin(across) / Math.PI;
  const wander = 0.22 * noise(twist, 3 * around + 40, PLIES);
  const winding = twist + SLANT * around + wander;
  const offCrest = 2 * (winding - Math.floor(winding)) - 1;
  const groove = offCrest ** 4;
  // Fibres lie nearer to the yarn's own direction than the plies do.
  const lie = twist + 2.3 * SLANT * around;
  const fibres =
    noise(5 * lie, 7 * around + 9, 5 * PLIES) + 0.7 * noise(11 * lie, 11 * around + 70, 11 * PLIES);
  return [0.42 * offCrest * (1 - groove * groove), 1.05 - 0.32 * groove + 0.27 * fibres];
}

/** For each spot on plied yarn, two floats: its slope and its brightness. */
export const PLY_TABLE = new Float32Array(2 * ACROSS * PER_PLY * PLIES);
for (let row = 0; row < PER_PLY * PLIES; row++) {
  for (let column = 0; column < ACROSS; column++) {
    PLY_TABLE.set(texel(row / PER_PLY, (2 * column + 1) / ACROSS - 1), 2 * (row * ACROSS + column));
  }
}
