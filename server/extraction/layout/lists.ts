export type Some<Item> = [Item, ...Item[]];

export const lastOf = <Item>(items: Some<Item>) => items.at(-1) ?? items[0];

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The value that the given share of the values stay under; 0 if there are none. */
export const quantile = (values: number[], share: number) =>
  Float64Array.from(values).sort()[Math.floor(values.length * share)] ?? 0;

export const median = (values: number[]) => quantile(values, 0.5);

export const shareOf = <Item>(items: Item[], holds: (item: Item) => boolean) =>
  items.filter(holds).length / (items.length || 1);

/** The first of the items that score highest. */
export function greatest<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number) {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

/** Cuts a list between each two neighbours that `isCut` parts. */
export function splitWhere<Item>(
  items: Item[],
  isCut: (before: Item, item: Item, run: Some<Item>) => boolean,
) {
  const runs: Some<Item>[] = [];
  let run: Some<Item> | undefined;
  for (const item of items) {
    if (run && !isCut(lastOf(run), item, run)) run.push(item);
    else runs.push((run = [item]));
  }
  return runs;
}
