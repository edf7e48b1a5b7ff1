import {createSearch} from './search';

const items = [
  {title: 'Cat toy', yarn: 'cotton'},
  {title: 'Cotton hat', yarn: 'aran'},
  {title: 'Amigurumi whale', yarn: 'chenille'},
  {title: 'Crêpe cowl', yarn: 'mohair'},
];
const search = createSearch(items, {
  title: {text: item => item.title, weight: 3},
  yarn: {text: item => item.yarn},
});

test.each([
  ['amigarumi', ['Amigurumi whale']],
  ['  WHA ', ['Amigurumi whale']],
  ['crepe', ['Crêpe cowl']],
  ['hat', ['Cotton hat']],
  ['cotton', ['Cotton hat', 'Cat toy']],
  ['coton toy', ['Cat toy']],
  ['blanket', []],
])('"%s" finds %j', (query, titles) => {
  expect(search(query).map(item => item.title)).toEqual(titles);
});

test('an empty query gives everything and builds no index', () => {
  const text = jest.fn();
  expect(createSearch(items, {title: {text}})(' ')).toBe(items);
  expect(text).not.toHaveBeenCalled();
});
