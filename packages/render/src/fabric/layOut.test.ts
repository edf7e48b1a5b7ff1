import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {layOut} from '.';
import {
  clothOf,
  heightOf,
  mean,
  numbered,
  pointsOf,
  repeated,
  widthOf,
  workOf,
} from './test/cloths';

const LETTER_F = ['AAAAAAA', 'ABBBBBA', 'ABAAAAA', 'ABBBAAA', 'ABAAAAA', 'ABAAAAA', 'AAAAAAA'];

function letter(craft, unit) {
  const lines = [...LETTER_F].reverse().map((cells, row) => {
    const isWrongSide = unit === 'Row' && row % 2;
    const stitch = craft === 'crochet' ? 'sc 1' : isWrongSide ? 'p1' : 'k1';
    const order = isWrongSide ? [...cells] : [...cells].reverse();
    return order.map(colour => `with ${colour} ${stitch}`).join(', ');
  });
  const chain = unit === 'Row' ? 'Ch 7.' : 'Ch 7, join with sl st.';
  const first = unit === 'Row' || craft === 'knit' ? lines[0] : 'sc in each ch around';
  return numbered(unit, craft === 'knit' ? 'Cast on 7.' : chain, [first, ...lines.slice(1)]);
}

describe('layOut', () => {
  const ways = ['knit', 'crochet'].flatMap(craft =>
    ['Row', 'Rnd'].flatMap(unit => ['flat', 'wrapped'].map(form => [craft, unit, form])),
  );
  it.each(ways)(
    'keeps the stem of an F on the left and its bar on top: %s, %s, %s',
    (craft, unit, form) => {
      const cloth = clothOf(craft, letter(craft, unit), form);
      const points = pointsOf(cloth, 'B');
      expect((mean(points.map(({x}) => x)) - cloth.bounds.left) / widthOf(cloth)).toBeLessThan(
        0.45,
      );
      expect(
        (mean(points.map(({y}) => y)) - cloth.bounds.bottom) / heightOf(cloth),
      ).toBeGreaterThan(0.55);
    },
  );

  it('gives each round of a toy its girth and height', () => {
    const rounds = ['6 sc in a magic ring', 'inc in each st', 'sc in each st', 'dec 6 times'];
    const {rows} = clothOf('crochet', numbered('Rnd', '', rounds), 'wrapped');
    expect(rows.map(({number, count, width}) => [number, count, width])).toEqual([
      [1, 6, 6],
      [2, 12, 12],
      [3, 12, 12],
      [4, 6, 6],
    ]);
    expect(rows[3].top - rows[0].top).toBeCloseTo(3 * 0.95);
  });

  it('draws a row that names no stitches to its total', () => {
    const text = numbered('Row', 'Cast on 10.', [
      'knit',
      'purl, inc 5 sts evenly (15 sts)',
      'knit',
    ]);
    expect(clothOf('knit', text).rows.map(row => row.width)).toEqual([10, 15, 15]);
  });

  it('gives an empty cloth for no work', () => {
    for (const [craft, , form] of ways) expect(layOut([], {craft, form}).paths).toEqual([]);
  });

  const SOURCES = {
    knit: [
      numbered('Row', 'Cast on 9.', [
        'k1, yo, k2tog, 2/2 LC, mb, kfb',
        'p6, w&t',
        'k to end',
        'bind off 2, sl 1, p to end',
      ]),
      `${numbered('Rnd', 'Cast on 4 and join.', ['kfb in each st', '*k1, m1; rep from * to end'])}\nBind off.`,
    ],
    crochet: [
      numbered('Row', 'Ch 9.', [
        'dc in 4th ch from hook and in each ch',
        'ch 1, sc, ch 5, skip 2, 5 dc in next st, dc2tog, fpdc',
      ]),
      numbered('Rnd', 'Make a magic ring.', [
        '6 sc in ring',
        '(sc, ch 3) 6 times',
        '3 dc in each ch-3 sp',
      ]),
    ],
  };
  it.each(Object.keys(SOURCES))('draws %s rows in any order, the same way each time', craft => {
    const entries = SOURCES[craft].flatMap(text => workOf(craft, text));
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...entries)),
        fc.constantFrom('flat', 'wrapped'),
        (work, form) => {
          const cloth = layOut(work, {craft, form});
          expect(cloth.rows).toHaveLength(work.filter(({kind}) => kind === 'row').length);
          expect(cloth.rows.every(({width, top}) => width > 0 && Number.isFinite(top))).toBe(true);
          expect(
            cloth.paths.every(({points}) => points.every(value => Math.abs(value) < 200)),
          ).toBe(true);
          expect(layOut(work, {craft, form}).bounds).toEqual(cloth.bounds);
        },
      ),
    );
  });

  it('stops drawing a piece that is too large', () => {
    const [castOn, row] = workOf('knit', 'Cast on 500.\nRow 1: knit');
    const {rows} = layOut([castOn, ...repeated(5000, row)], {craft: 'knit', form: 'flat'});
    expect(rows).toHaveLength(160);
  });
});
