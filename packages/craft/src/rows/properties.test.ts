import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {convertTerms, findTerms, spellOut} from '.';
import {british, crochet, follow, knit, readOn} from './test/follow';

const part = (text, uses, makes) => ({text, uses, makes});
const small = fc.integer({min: 3, max: 9});
const sum = (parts, key) => parts.reduce((total, one) => total + one[key], 0);
const joined = parts =>
  part(parts.map(({text}) => text).join(', '), sum(parts, 'uses'), sum(parts, 'makes'));

/** Rows with their arithmetic, worked out apart from the reader. */
function rowsOf(stitch) {
  const run = one => fc.array(one, {minLength: 1, maxLength: 4}).map(joined);
  const repeated = one =>
    fc
      .tuple(run(one), small)
      .map(([{text, uses, makes}, n]) => part(`[${text}] ${n} times`, n * uses, n * makes));
  return run(fc.oneof(stitch, repeated(fc.oneof(stitch, repeated(stitch)))));
}

const crochetRows = rowsOf(
  fc.oneof(
    small.map(n => part(`sc in next ${n} sts`, n, n)),
    small.map(n => part(`${n} half-double crochet`, n, n)),
    small.map(n => part(`${n} dc in next st`, 1, n)),
    fc.constantFrom(part('inc', 1, 2), part('dec', 2, 1), part('dc3tog', 3, 1), part('FPtr', 1, 1)),
  ),
);
const knitRows = rowsOf(
  fc.oneof(
    small.map(n => part(`k${n}`, n, n)),
    small.map(n => part(`purl ${n}`, n, n)),
    fc.constantFrom(
      part('yo, ssk', 2, 2),
      part('kfb', 1, 2),
      part('p2tog', 2, 1),
      part('sl 1, k2tog, psso', 3, 1),
      part('2/2 RC', 4, 4),
    ),
  ),
);
const rows = fc.oneof(
  fc.tuple(fc.constant(crochet), crochetRows),
  fc.tuple(fc.constant(knit), knitRows),
);

const PHRASES =
  `sc|dc|ch|ch 3|sl st|inc|dec|skip|k|p|yo|k2tog|psso|bind off|cast on|w&t|pm|sm|C4F|turn|join|in|next|each|same st|first|last|
ch-2 sp|corner|ring|2nd ch from hook|centre of shell|between|other side|to marker|to last 3 sts|around|evenly|rep from *|*|**|(|)|[|]|,|,|,|.|and|x|times|
0|1|2|3|12|999999999|(4, 5)|with B|counts as dc|ending at **|constructor|__proto__|İ|🧶`.split(
    /\|\n?/,
  );
const jumble = fc.oneof(fc.string({unit: 'binary'}), {
  weight: 9,
  arbitrary: fc.array(fc.constantFrom(...PHRASES), {maxLength: 14}).map(words => words.join(' ')),
});

describe('the reader', () => {
  it('agrees with plain arithmetic, stitch by stitch', () => {
    fc.assert(
      fc.property(rows, ([settings, {text, uses, makes}]) => {
        const reading = readOn(settings, uses, text);
        expect([reading.verdict.kind, reading.makes]).toEqual(['agreed', makes]);
        const stitches = reading.stitches();
        expect([sum(stitches, 'uses'), sum(stitches, 'counts')]).toEqual([uses, makes]);
      }),
    );
  });

  it('is not swayed by case, dashes, quotes or spaces', () => {
    fc.assert(
      fc.property(
        rows,
        fc.constantFrom('  ', '\u00a0', '\t', ' \r\n'),
        fc.constantFrom('–', '—', '‑'),
        ([settings, {text, uses, makes}], space, dash) => {
          expect(
            readOn(
              settings,
              uses,
              ` “${text.toUpperCase().replaceAll(' ', space).replaceAll('-', dash)}” `,
            ).makes,
          ).toBe(makes);
        },
      ),
    );
  });

  it('reads the same stitches from a text converted to UK terms', () => {
    const kinds = reading => reading.stitches().map(({stitch}) => stitch);
    fc.assert(
      fc.property(crochetRows, ({text, uses}) => {
        expect(kinds(readOn(british, uses, convertTerms(text, 'crochet', 'us', 'uk')))).toEqual(
          kinds(readOn(crochet, uses, text)),
        );
      }),
    );
  });

  it('gives a whole count or none for any jumble', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(crochet, knit),
        fc.array(jumble, {maxLength: 4}),
        jumble,
        (craft, lines, meaning) => {
          const settings = {...craft, notes: meaning, abbreviations: [{term: 'shell', meaning}]};
          const start = craft === knit ? 'CO 24' : 'Ch 25, sc in 2nd ch from hook and in each ch';
          for (const reading of follow(settings, 'row', [start, ...lines])) {
            expect(
              reading.makes === null ||
                (Number.isInteger(reading.makes) && reading.makes >= 0 && reading.makes < 1e6),
            ).toBe(true);
            reading.stitches();
          }
          expect(findTerms(meaning, settings).every(({span}) => span.end <= meaning.length)).toBe(
            true,
          );
          spellOut(meaning, settings);
        },
      ),
      {numRuns: 400},
    );
  });

  it.each([
    '*sc, inc; repeat from * 999999999 times',
    '(((turn) x 999999) x 999999) x 999999, sc',
    'ch 999999999',
    '999999999 dc in next st',
    `${'('.repeat(5000)}sc${') x 2'.repeat(5000)}`,
    `${'('.repeat(40)}sc${') x 2'.repeat(40)}`,
    `*sc* ${'rep from * to *, * '.repeat(900)}`,
  ])('does not check a row past its limits: %#', text => {
    expect(readOn(crochet, 12, text)).toMatchObject({verdict: {kind: 'unchecked'}, makes: null});
  });
});
