export interface Repeat<Item> {
  parts: Part<Item>[];
  times: number;
}

export type Part<Item> = {item: Item; times: number} | Repeat<Item>;

/** "[yo, k2tog] twice" is the least that is worth a bracket. */
const LEAST_SAVING = 2;

export const totalOf = <Item>(parts: Part<Item>[], amount: (item: Item) => number): number =>
  parts.reduce(
    (sum, part) =>
      sum + part.times * ('item' in part ? amount(part.item) : totalOf(part.parts, amount)),
    0,
  );

export const itemsOf = <Item>(parts: Part<Item>[]): Item[] =>
  parts.flatMap(part =>
    new Array<Item[]>(part.times).fill('item' in part ? [part.item] : itemsOf(part.parts)).flat(),
  );

/**
 * Tells a list in few words. The repeat that saves most runs is taken, the shortest of equals, and
 * then the same is done before, within and after it.
 */
export function findRepeats<Item>(items: readonly Item[], longest = Infinity): Part<Item>[] {
  const changes = [0];
  for (let at = 1; at < items.length; at++)
    changes.push(changes[at - 1]! + (items[at] === items[at - 1] ? 0 : 1));
  const runsIn = (from: number, to: number) =>
    from < to ? changes[to - 1]! - changes[from]! + 1 : 0;

  function bestRepeat(from: number, to: number) {
    let best;
    let fewest = runsIn(from, to) - LEAST_SAVING + 1;
    for (let size = 2; size <= longest && 2 * size <= to - from && fewest > 2; size++) {
      for (let first = from; first + 2 * size <= to; first++) {
        let end = first + size;
        while (end < to && items[end] === items[end - size]) end++;
        const times = Math.floor((end - first) / size);
        for (let start = first; times > 1 && start + times * size <= end; start++) {
          const runs =
            runsIn(from, start) + runsIn(start, start + size) + runsIn(start + times * size, to);
          if (runs < fewest) [best, fewest] = [{start, size, times}, runs];
        }
        first = end - size;
      }
    }
    return best;
  }

  function tell(from: number, to: number): Part<Item>[] {
    const repeat = bestRepeat(from, to);
    if (repeat) {
      const {start, size, times} = repeat;
      return [
        ...tell(from, start),
        {parts: tell(start, start + size), times},
        ...tell(start + times * size, to),
      ];
    }
    const runs: Part<Item>[] = [];
    for (let at = from; at < to; at++) {
      if (at > from && items[at] === items[at - 1]) runs.at(-1)!.times++;
      else runs.push({item: items[at]!, times: 1});
    }
    return runs;
  }

  return tell(0, items.length);
}
