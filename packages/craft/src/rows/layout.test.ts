import {describe, expect, it} from 'vitest';

import {british, crochet, follow, knit, placesOf, readOn, totals} from './test/follow';

describe('crochet layout', () => {
  it('puts a granny square into its corners and sides', () => {
    const rounds = follow(crochet, 'round', [
      'Ch 4, join with sl st to form a ring.',
      'Ch 3, 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join.',
      'Sl st to next corner sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, *(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1; rep from * around, join.',
      'Join B in any corner sp, ch 3, 2 dc in same sp, *ch 1, 3 dc in next ch-1 sp, ch 1**, (3 dc, ch 2, 3 dc) in corner; rep from * twice more, then from * to ** once, 3 dc in first sp, ch 2, join.',
      'Ch 1, sc in each dc and ch-1 sp around, working 3 sc in each corner sp, join.',
    ]);
    expect(totals(rounds)).toEqual([4, 12, 24, 36, 56]);
    expect(new Set(placesOf(rounds[1], 'dc'))).toEqual(new Set(['ring']));
    expect([...new Set(placesOf(rounds[2], 'dc'))]).toEqual([
      'space 3',
      'space 8',
      'space 13',
      'space 18',
    ]);
    expect(rounds[3].fabric.colour).toBe('B');
  });

  it('finds the centre of each shell on the way back', () => {
    const rows = follow(crochet, 'row', [
      'Ch 14.',
      'Sc in 2nd ch from hook, *skip 2 ch, 5 dc in next ch, skip 2 ch, sc in next ch; rep from * across, turn.',
      'Ch 3, 2 dc in first sc, *sc in centre dc of next shell**, 5 dc in next sc; rep from * across, ending last rep at **, 3 dc in last sc, turn.',
    ]);
    expect(totals(rows)).toEqual([14, 13, 13]);
    expect(placesOf(rows[2], 'sc')).toEqual(['stitch 9', 'stitch 3']);
  });

  it('works round both sides of a chain', () => {
    const [, round] = follow(crochet, 'round', [
      'Ch 5.',
      'Sc in 2nd ch from hook, sc in next 2 ch, 3 sc in last ch; along the other side, sc in next 2 ch, 2 sc in last ch.',
    ]);
    expect(round.makes).toBe(10);
    expect(round.stitches().map(({into}) => into.index)).toEqual([3, 2, 1, 0, 1, 2, 3]);
  });

  it('counts chains as the printed total does', () => {
    const mesh = 'Ch 1, sc in first st, *ch 1, skip 1, sc in next st; rep from * across';
    const sums = [11, 6].map(printed =>
      readOn(crochet, 11, mesh, {printed})
        .stitches()
        .reduce((sum, {counts}) => sum + counts, 0),
    );
    expect(sums).toEqual([11, 6]);
  });

  it('carries a turning chain over from the row before', () => {
    expect(
      totals(
        follow(crochet, 'row', [
          'Ch 12, dc in 4th ch from hook and in each ch, ch 3, turn.',
          'Skip first st, dc in each st across.',
        ]),
      ),
    ).toEqual([10, 10]);
  });

  it('keeps to a rule said once', () => {
    const row = 'Ch 2, hdc in same st, hdc in each st across';
    expect(readOn(crochet, 10, row).makes).toBe(10);
    expect(
      readOn({...crochet, notes: 'The ch 2 at the start of each row counts as a stitch.'}, 10, row)
        .makes,
    ).toBe(11);
    expect(
      totals(
        follow(crochet, 'round', ['Ch 2 (counts as hdc here and throughout), 9 hdc in ring', row]),
      ),
    ).toEqual([10, 11]);
  });

  it('blames one row for one wrong total', () => {
    expect(
      totals(
        follow(crochet, 'round', [
          ['6 sc in MR', 6],
          ['inc around', 13],
          ['(sc, inc) 6 times', 18],
        ]),
      ),
    ).toEqual([6, 'disagreed', 18]);
  });

  it('stores a UK double crochet as the US single', () => {
    expect(readOn(british, 2, 'dc2tog').stitches()).toMatchObject([
      {stitch: 'sc', uses: 2, makes: 1},
    ]);
  });

  it('gives each action its words and colour', () => {
    const text = 'With A, (2 sc, inc) twice, change to teal, hdc in BLO of last st';
    expect(
      readOn(crochet, 7, text)
        .stitches()
        .map(({span, colour}) => `${text.slice(span.start, span.end)} ${colour}`),
    ).toEqual([
      '2 sc A',
      '2 sc A',
      'inc A',
      '2 sc A',
      '2 sc A',
      'inc A',
      'hdc in BLO of last st teal',
    ]);
  });

  it('leaves the edge alone through prose and changes of yarn', () => {
    const readings = follow(crochet, 'round', [
      '8 sc in MR',
      'Stuff the head firmly.',
      'Change to B.',
      'sc around',
    ]);
    expect(readings.map(({kind}) => kind)).toEqual(['row', 'prose', 'setup', 'row']);
    expect(readings[2].verdict.kind).toBe('agreed');
    expect(readings[3].fabric).toMatchObject({count: 8, colour: 'B'});
  });
});

describe('knitted layout', () => {
  it('remembers where the markers are', () => {
    const rounds = follow(knit, 'round', [
      'Cast on 6 and join.',
      'k2, pm, k3, pm, k1',
      '(k to marker, m1, sm) twice, k to end',
    ]);
    expect(
      rounds[2]
        .stitches()
        .map(({stitch}) => stitch)
        .join(' '),
    ).toBe('k k m1 k k k m1 k');
  });

  it('keeps the stitches behind a short row', () => {
    const rows = follow(knit, 'row', ['CO 12', 'K9, w&t', 'P6, w&t', 'K to end']);
    expect(totals(rows)).toEqual([12, 12, 12, 12]);
    expect(rows[3].stitches()).toHaveLength(9);
  });

  it('makes one stitch of a decrease that is spelt out', () => {
    expect(readOn(knit, 3, 'sl 1, k2tog, psso').stitches()).toMatchObject([
      {stitch: 'sk2p', uses: 3, makes: 1, span: {start: 0, end: 17}},
    ]);
  });

  it('makes no new yarn over where one is dropped', () => {
    expect(readOn(knit, 9, '*k1, drop the yo; rep from * to last st, k1').makes).toBe(5);
  });

  it('reads which way a cable crosses', () => {
    expect(
      readOn(knit, 7, 'C4B, 2/1 LPC')
        .stitches()
        .map(({cable}) => cable),
    ).toEqual([
      {front: 2, back: 2, lean: 'right', purl: false},
      {front: 2, back: 1, lean: 'left', purl: true},
    ]);
  });
});

describe("a pattern's own stitches", () => {
  const defining = (settings, key) => ({
    ...settings,
    abbreviations: Object.entries(key).map(([term, meaning]) => ({term, meaning})),
  });

  it('works a motif into one place, and finds it again', () => {
    const rows = follow(
      defining(crochet, {'V-st': '(dc, ch 1, dc) in the same st', fan: '5 dc in the stitch shown'}),
      'row',
      [
        'Ch 9, sc in 2nd ch from hook and in each ch, turn.',
        ['Ch 3, *skip 1, V-st in next st, skip 1; rep from * to last st, dc in last st, turn.', 6],
        'Ch 3, fan in ch-1 sp of each V-st, dc in top of tch.',
      ],
    );
    expect(totals(rows)).toEqual([8, 6, 12]);
  });

  it('counts the feet of a stitch told loop by loop', () => {
    const settings = defining(crochet, {
      gather: 'Pull up a loop in each of the next 3 sts, yo and draw through all loops',
    });
    expect(readOn(settings, 12, '(gather, sc) 3 times').makes).toBe(6);
  });

  it('reads a knitted definition', () => {
    expect(readOn(defining(knit, {DD: 'slip 1, k2tog, psso'}), 9, 'k3, DD, k3').makes).toBe(7);
  });
});
