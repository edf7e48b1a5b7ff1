export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export const clamp = (value: number, low = 0, high = 1) =>
  value < low ? low : value > high ? high : value;

/** Eases from 0 to 1 while `value` goes from `from` to `to`. */
export function ease(value: number, from = 0, to = 1) {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

export const radians = (angle: number) => (angle * Math.PI) / 180;
export const degrees = (angle: number) => (angle * 180) / Math.PI;

/** Of an angle in degrees. */
export const sin = (angle: number) => Math.sin(radians(angle));
/** Of an angle in degrees. */
export const cos = (angle: number) => Math.cos(radians(angle));

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({length: count}, (_, index) => make(index));

/** Numbers in [0, 1) that depend only on the seed, so that a picture is the same every time. */
export function seeded(seed: number) {
  let state = seed;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}
