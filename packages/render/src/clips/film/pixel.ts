/** Mixes two pixels, whose lowest bytes are red, green and blue. `share` runs from 0 to 128. */
export function blend(from: number, to: number, share: number) {
  const rest = 128 - share;
  const redAndBlue = Math.imul(from & 0xff00ff, rest) + Math.imul(to & 0xff00ff, share);
  const green = Math.imul(from & 0xff00, rest) + Math.imul(to & 0xff00, share);
  return ((redAndBlue >>> 7) & 0xff00ff) | ((green >>> 7) & 0xff00);
}

export function mean(one: number, other: number) {
  return (one & other) + (((one ^ other) & 0xfefefe) >> 1);
}
