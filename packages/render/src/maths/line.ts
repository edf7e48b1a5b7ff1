import {mix, times} from './scalar';
import {type Vector, distance, lerp} from './vector';

/** The length so far at each point of a line. */
export function runningLengths(line: readonly Vector[]) {
  let length = 0;
  return line.map((point, index) => (length += index ? distance(point, line[index - 1]!) : 0));
}

/** `count` evenly spaced points strictly between two lengths along a line. */
export function resample(line: readonly Vector[], count: number, from = 0, to?: number) {
  const lengths = runningLengths(line);
  let end = 1;
  return times(count, index => {
    const at = mix(from, to ?? lengths[lengths.length - 1]!, (index + 1) / (count + 1));
    while (end < line.length - 1 && lengths[end]! < at) end++;
    const share = (at - lengths[end - 1]!) / (lengths[end]! - lengths[end - 1]! || 1);
    return lerp(line[end - 1]!, line[end]!, share);
  });
}

/** The Catmull-Rom curve through four values, between the middle two. */
export const cubic = (a: number, b: number, c: number, d: number, share: number) =>
  b + 0.5 * share * (c - a + share * (2 * a - 5 * b + 4 * c - d + share * (3 * (b - c) + d - a)));
