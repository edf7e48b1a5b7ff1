import {createCardSearch} from '@utils/library/cardSearch';
import {NO_FILTERS, passes} from '@utils/library/filters';
import {featured, sorted} from '@utils/library/order';
import {currentCollections, highlightsOf, isNew, shelvesOf} from '@utils/library/shelves';
import {expect, test} from 'vitest';
import {EVERY_KIND} from '../support/library';

const card = fields => ({
  id: fields.title,
  category: 'gift',
  level: 'beginner',
  craft: 'crochet',
  minutes: 60,
  yarnWeight: 'DK',
  keywords: [],
  premium: false,
  publishedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});
const titles = cards => cards.map(({title}) => title);
const everyKind = EVERY_KIND.map(card);

const cards = [
  {title: 'Clover Bunny', category: 'amigurumi', keywords: ['rabbit', 'single crochet']},
  {title: 'Holly Hat', yarnWeight: 'Worsted', keywords: ['christmas', 'half double crochet']},
  {title: 'Granny’s Scarf', minutes: 600, keywords: ['double crochet']},
  {
    title: 'Étoile Sock',
    craft: 'knit',
    minutes: 5,
    yarnWeight: 'Fingering',
    keywords: ['cable', 'knit 2 together'],
  },
].map(card);
const labels = {
  amigurumi: 'Amigurumi',
  gift: 'Gifts',
  beginner: 'Beginner',
  crochet: 'Crochet',
  knit: 'Knitting',
};

test.each([
  ['amigarumi', 'us', ['Clover Bunny']],
  ['bunnies', 'us', ['Clover Bunny']],
  ['chrismas hats', 'us', ['Holly Hat']],
  ["granny's scraf", 'us', ['Granny’s Scarf']],
  ['scarves', 'us', ['Granny’s Scarf']],
  ['hdc', 'us', ['Holly Hat']],
  ['htr', 'uk', ['Holly Hat']],
  ['dc', 'us', ['Granny’s Scarf']],
  ['dc', 'uk', ['Clover Bunny']],
  ['double crochet', 'us', ['Granny’s Scarf', 'Holly Hat']],
  ['K2tog', 'us', ['Étoile Sock']],
  ['knitting patterns with cables', 'us', ['Étoile Sock']],
  ['4-ply', 'us', ['Étoile Sock']],
  ['aran weight yarn', 'us', ['Holly Hat']],
  ['teapot', 'us', []],
])('"%s" in %s terms finds %j', (query, terms, found) => {
  expect(titles(createCardSearch(cards, terms, labels)(query))).toEqual(found);
});

test('ten minutes is more than none and at most ten', () => {
  const quick = minutes => passes(card({minutes}), {...NO_FILTERS, quick: true});
  expect([0, 1, 10, 11].filter(quick)).toEqual([1, 10]);
});

test('titles sort without regard to accents, and times from the shortest', () => {
  expect(titles(sorted(cards, 'title')).map(title => title[0])).toEqual(['C', 'É', 'G', 'H']);
  expect(sorted(cards, 'quickest').map(({minutes}) => minutes)).toEqual([5, 60, 60, 600]);
});

test('the Library opens on free patterns of every category and craft, whatever order they came in', () => {
  const mixed = featured(everyKind, 'beginner');
  const opening = mixed.slice(0, 8);
  expect(new Set(opening.map(({category, craft}) => category + craft)).size).toBe(8);
  expect(opening.filter(({premium}) => premium)).toEqual([]);
  expect(featured(everyKind.toReversed(), 'beginner')).toEqual(mixed);
  expect(new Set(mixed)).toEqual(new Set(everyKind));
});

test('a collection runs from its first day to its last, and the one that ends soonest leads', () => {
  const collections = [
    {title: 'Winter', startsOn: '2026-12-01', endsOn: '2027-03-01'},
    {title: 'Hearts', startsOn: '2027-01-24', endsOn: '2027-02-14'},
  ];
  const on = day => titles(currentCollections(collections, day));
  expect(['2026-11-30', '2026-12-01', '2027-02-14', '2027-03-01', '2027-03-02'].map(on)).toEqual([
    [],
    ['Winter'],
    ['Hearts', 'Winter'],
    ['Winter'],
    [],
  ]);
});

test('new is the last 168 hours, and never the future', () => {
  const week = 168 * 3_600_000;
  const newAfter = age => isNew(cards[0], Date.parse(cards[0].publishedAt) + age);
  expect([-1, 0, week, week + 1].filter(newAfter)).toEqual([0, week]);
});

test.each(['both', 'crochet', 'knit'])('the highlights fill the shelves for %s', craft => {
  const catalogue = Array.from({length: 20}, (_, year) =>
    everyKind.map((each, at) => ({
      ...each,
      id: `${each.id} ${year}`,
      publishedAt: new Date(2000 + year, 0, at).toISOString(),
    })),
  ).flat();
  const collections = [{patternIds: ['unreleased', ...catalogue.slice(0, 30).map(({id}) => id)]}];
  const highlights = highlightsOf(catalogue, collections);
  const shelves = shelvesOf(highlights, collections, craft);

  expect(highlights.length).toBeLessThan(60);
  expect(shelves.latest).toEqual(shelvesOf(catalogue, collections, craft).latest);
  expect(
    shelves.quick.filter(each => passes(each, {...NO_FILTERS, craft, quick: true})),
  ).toHaveLength(12);
  expect(shelves.collections[0].covers).toHaveLength(3);
});
