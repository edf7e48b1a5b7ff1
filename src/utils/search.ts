import MiniSearch from 'minisearch';

export interface SearchedField<Item> {
  text(item: Item): string;
  /** How much more a match here counts than one elsewhere. */
  weight?: number;
}

const withoutAccents = (word: string) =>
  word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Short words get no leeway, or "hat" would find "cat". */
const typosAllowed = ({length}: string) => (length < 4 ? 0 : length < 6 ? 1 : 2);

/**
 * Gives a search over the items, best match first; an empty query gives them all, in their order.
 * The index is built by the first query.
 */
export function createSearch<Item>(
  items: readonly Item[],
  fields: Record<string, SearchedField<Item>>,
) {
  let index: MiniSearch | undefined;

  function build() {
    const entries = Object.entries(fields);
    const built = new MiniSearch({
      idField: 'position',
      fields: Object.keys(fields),
      processTerm: withoutAccents,
      searchOptions: {
        prefix: true,
        combineWith: 'AND',
        boost: Object.fromEntries(entries.map(([name, {weight = 1}]) => [name, weight])),
      },
    });
    items.forEach((item, position) =>
      built.add({
        ...Object.fromEntries(entries.map(([name, {text}]) => [name, text(item)])),
        position,
      }),
    );
    return built;
  }

  return (query: string): readonly Item[] => {
    if (query.trim() === '') return items;
    index ??= build();
    // Near misses would only bury the results of a query that was typed right.
    const exact = index.search(query);
    const found = exact.length > 0 ? exact : index.search(query, {fuzzy: typosAllowed});
    return found.map(({id}) => items[id as number] as Item);
  };
}
