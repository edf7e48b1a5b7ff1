import fc from 'fast-check';
import {expect, it} from 'vitest';
import {knittedPiece, tersePiece, wordyPiece} from '../../../test/support/patternPages';
import {repairLabels, repairWords} from './repairs';

it.each([
  ['Rad 4: 2 de in next st, sI st to join, tum', 'Rnd 4: 2 dc in next st, sl st to join, turn'],
  ['Ist row: SI1, kl, vo, k21og, Kk9', '1st row: Sl1, k1, yo, k2tog, K9'],
  ['Row 2: “k2, p2; rep from ” to end', 'Row 2: *k2, p2; rep from * to end'],
  ['[2 scin next st, incl x 6', '[2 sc in next st, inc] x 6'],
  ['[2 sc, inc) x 6', '[2 sc, inc] x 6'],
])('repairs %s', (misread, meant) => {
  expect(repairWords(misread)).toBe(meant);
});

it.each([
  'Work until it measures 4" from the fleur de lis.',
  'M1L, k11, M1l, s1, k1, psso',
  'The short form is: "sc 2" in this pattern.',
  '[ch 1 (does not count), sc] twice',
])('leaves %s alone', text => {
  expect(repairWords(text)).toBe(text);
});

it('changes nothing in a pattern that was read rightly', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(tersePiece, wordyPiece, knittedPiece),
      fc.integer({min: 1, max: 200}),
      (piece, base) => {
        expect(piece(base).map(repairWords)).toEqual(piece(base));
      },
    ),
  );
});

it('reads a letter in a label as a digit only where the numbering calls for it', () => {
  const repaired = (...texts) => repairLabels(texts.map(text => ({text}))).map(({text}) => text);
  expect(repaired('R4: sc', 'RS: sc')).toEqual(['R4: sc', 'R5: sc']);
  expect(repaired('R2: sc', 'RS: sc')).toEqual(['R2: sc', 'RS: sc']);
  expect(repaired('Row 4: knit', 'RS facing')).toEqual(['Row 4: knit', 'RS facing']);
  expect(repaired('R4: knit', 'RS facing', 'R5: purl')[1]).toBe('RS facing');
});
