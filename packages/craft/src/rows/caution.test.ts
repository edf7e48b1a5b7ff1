import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {british, crochet, follow, knit, placesOf, readOn, totals} from './test/follow';

const ROWS = [
  [crochet, 14, 21, '|sc, inc| x7'],
  [crochet, 14, 21, 'Repeat the following 7 times: sc, inc'],
  [crochet, 14, 21, 'sc in next st, 2 sc in next st, around'],
  [crochet, 14, 21, 'Work *1 sc, 1 inc* seven times'],
  [crochet, 14, 14, 'Alternate fpdc and bpdc'],
  [crochet, 28, 21, '*2 sc, crochet the next 2 sc tog*, repeat from *-*'],
  [crochet, 14, 16, 'Hdc across, working 2 hdc in first and last st'],
  [crochet, 14, 14, 'Ch 3, dc in same st and in each st around, join'],
  [crochet, 14, 28, 'Ch 3, dc in same st, 2 dc in each st to end'],
  [crochet, 14, 28, '(Inc) ch 1, 2 dc in each st'],
  [british, 14, 21, '(1dc, dc2inc) 7 times'],
  [british, 14, 16, '2ch, 1htr in same place, 1htr in each st to last st, 2htr in top of 2ch'],
  [knit, 14, 21, '(k1, knit twice into next st) to end'],
  [knit, 14, 21, '★Knit 1, knit f&b, rep from ★ to end'],
  [knit, 14, 12, '(dec) ssk, k10, k2tog'],
  [knit, 14, 8, 'edge st, *k2tog; repeat from *, edge st'],
  [knit, 14, 15, 'K1, m1, knit to end of row'],
  [knit, 14, 12, 'K2tog at each end of row'],
  [knit, 14, 14, 'k4 dusk, k6 oat, k4 dusk'],
];

describe('unfamiliar wording', () => {
  it.each(ROWS)('counts %#', (settings, before, after, text) => {
    const {verdict, makes} = readOn(settings, before, text);
    expect([text, verdict.kind, makes]).toEqual([text, 'agreed', after]);
  });

  it('gives the right count or none when a strange word gets in', () => {
    fc.assert(
      fc.property(fc.constantFrom(...ROWS), fc.nat(), ([settings, before, after, text], at) => {
        const words = text.split(' ');
        words.splice(1 + (at % (words.length - 1)), 0, 'zib');
        const {verdict, makes} = readOn(settings, before, words.join(' '));
        expect(verdict.kind).not.toBe('disagreed');
        expect([after, null]).toContain(makes);
      }),
      {numRuns: 600},
    );
  });

  it('passes over strange words only if the printed total bears the row out', () => {
    const verdicts = [undefined, 15, 16].map(
      printed => readOn(knit, 14, 'k1, m1, k13 nice and slowly', {printed}).verdict.kind,
    );
    expect(verdicts).toEqual(['unchecked', 'agreed', 'unchecked']);
  });
});

describe('shaping that is only described', () => {
  const shapeOf = (settings, before, text) =>
    readOn(settings, before, text)
      .stitches()
      .map(({uses, makes}) => ['-', '.', '+'][1 + makes - uses])
      .join('');

  it('is spread along the row', () => {
    expect(shapeOf(knit, 12, 'Purl, dec 3 sts evenly')).toBe('.-..-..-.');
    expect(shapeOf(crochet, 6, 'Sc around, increasing in every 3rd st')).toBe('..+..+');
    expect(shapeOf(knit, 6, 'Knit, increasing 1 st at each end')).toBe('+....+');
  });
});

describe('a chain between rows', () => {
  const start = ['Ch 8', 'Sc in 2nd ch from hook and across, turn', 'Ch 7'];

  it('extends the row that goes on into old stitches', () => {
    const row = 'Sc in 2nd ch from hook, sc in next 5 ch, sc in each st across';
    expect(totals(follow(crochet, 'row', [...start, row])).at(-1)).toBe(13);
  });

  it('otherwise starts afresh', () => {
    const row = 'Sc in 2nd ch from hook and in each st across';
    expect(totals(follow(crochet, 'row', [...start, row])).at(-1)).toBe(6);
  });
});

it('finds no space between groups beside a lone edge stitch', () => {
  const rows = follow(crochet, 'row', [
    'fsc 11',
    'Ch 3 (counts as dc), *skip 1, 3 dc in next st, skip 1; rep from * to last st, dc in last st, turn',
    'Ch 3 (counts as dc), 3 dc in each sp between groups across, dc in top of tch, turn',
  ]);
  expect(placesOf(rows[2], 'dc')).toEqual(['between 6', 'between 3', 'stitch 0']);
});
