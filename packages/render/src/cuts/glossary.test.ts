import {findTerms} from '@loopling/craft';
import {expect, test} from 'vitest';
import {techniqueOf} from './glossary';

const linksIn = (craft, text, abbreviations = []) =>
  findTerms(text, {craft, terms: 'us', abbreviations}).map(term =>
    techniqueOf({...term, craft, written: text.slice(term.span.start, term.span.end)}),
  );

test.each([
  ['crochet', 'dec, inv dec, invdec', ['sc2tog', 'inv-dec', 'inv-dec']],
  ['crochet', 'In BLO: sc. FO.', ['sc-blo', 'sc', 'fasten-off']],
  ['knit', 'Sl 1, k2, psso, pm', ['slip', 'k', 'psso', null]],
])('each abbreviation links to its technique in %s: %s', (craft, text, clips) => {
  expect(linksIn(craft, text)).toEqual(clips);
});

test("the pattern's key can make its decrease the invisible one", () => {
  const key = [{term: 'dec', meaning: 'invisible decrease'}];
  expect(linksIn('crochet', 'dec', key)).toEqual(['inv-dec']);
});
