import type {Collection, PatternCard} from '@loopling/contract';
import {CRAFTS} from '@loopling/craft';
import {inCraft, isQuick, type Filters} from './filters';
import {featured, sorted} from './order';

const SHELF = 12;
const WEEK_MS = 168 * 3_600_000;
const COLLECTION_COVERS = 3;

type Cards = readonly PatternCard[];

/** Those that a local calendar day falls in, the one that ends soonest first. */
export const currentCollections = (collections: readonly Collection[], day: string) =>
  collections
    .filter(({startsOn, endsOn}) => startsOn <= day && day <= endsOn)
    .sort((one, other) => Date.parse(one.endsOn) - Date.parse(other.endsOn));

/** All of a collection's released patterns, those of the maker's craft first. */
export function membersOf({patternIds}: Collection, cards: Cards, craft: Filters['craft']) {
  const ids = new Set(patternIds);
  const members = featured(
    cards.filter(({id}) => ids.has(id)),
    'beginner',
  );
  return [true, false].flatMap(own => members.filter(card => inCraft(card, craft) === own));
}

export function isNew({publishedAt}: PatternCard, now: number) {
  const age = now - Date.parse(publishedAt);
  return age >= 0 && age <= WEEK_MS;
}

/** Home's choice of cards for one craft, whatever the date. */
export function shelvesOf(
  cards: Cards,
  collections: readonly Collection[],
  craft: Filters['craft'],
) {
  const own = featured(
    cards.filter(card => inCraft(card, craft)),
    'beginner',
  );
  return {
    latest: sorted(own, 'newest').slice(0, SHELF),
    quick: own.filter(isQuick).slice(0, SHELF),
    collections: collections
      .map(collection => ({
        collection,
        covers: membersOf(collection, cards, craft).slice(0, COLLECTION_COVERS),
      }))
      .filter(({covers}) => covers.length > 0),
  };
}

/** The few cards that fill Home's shelves for any maker on any day, however large the catalogue. */
export function highlightsOf(cards: Cards, collections: readonly Collection[]) {
  const shown = CRAFTS.map(craft => shelvesOf(cards, collections, craft)).flatMap(shelves => [
    ...shelves.latest,
    ...shelves.quick,
    ...shelves.collections.flatMap(({covers}) => covers),
  ]);
  return [...new Set(shown)];
}
