import {clamp, cubic, mix} from '../../maths';

/** A smooth look-up at a fractional index, which runs straight on past both ends. */
export function valueAt(list: readonly number[], index: number) {
  const last = list.length - 1;
  const at = clamp(Math.floor(index), 0, last - 1);
  const from = list[at]!;
  const to = list[at + 1]!;
  if (index < 0 || index > last) return mix(from, to, index - at);
  const before = at ? list[at - 1]! : 2 * from - to;
  return cubic(before, from, to, at + 1 < last ? list[at + 2]! : 2 * to - from, index - at);
}

/** The fractional index of a value in a rising list. */
export function indexOf(list: readonly number[], value: number) {
  let low = 0;
  let high = list.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (list[middle]! <= value) low = middle;
    else high = middle;
  }
  return low + (value - list[low]!) / (list[high]! - list[low]! || 1);
}
