import {describe, expect, it} from 'vitest';

import {british, crochet, knit, readOn} from './test/follow';

const counts = (settings, rows) =>
  it.each(rows)('%i → %i: %s', (before, after, text) => {
    const {verdict, makes} = readOn(settings, before, text);
    expect({makes, verdict}).toEqual({makes: after, verdict: {kind: 'agreed'}});
  });

describe('crochet', () => {
  counts(crochet, [
    [0, 7, 'MR 7'],
    [0, 7, 'Make a magic ring and work 7 sc into it'],
    [0, 7, 'Ch 2, 7 sc in second ch from hook'],
    [0, 14, 'Ch 4, 13 dc in first ch, join'],
    [0, 14, 'Ch 5, sl st to form ring, ch 3, 13 dc in ring, join'],
    [0, 14, 'Ch 15, turn, starting in 2nd ch from hook, sc across'],
    [0, 22, 'fsc 22'],
    [0, 7, '7 sc in a magic ring. Or (if you prefer) ch 2, 7 sc in 2nd ch from hook.'],
    [0, 10, 'Ch 12, dc in 4th ch from hook (the skipped chains count as dc) and in each ch across'],
    [0, 9, 'Ch 12, dc in 4th ch from hook (skipped chains do not count as a st) and in each ch'],
    [7, 14, 'Work two single crochets into every stitch of the previous round'],
    [7, 14, '7 x inc'],
    [42, 49, '[sc 5, inc] 7 times'],
    [42, 49, '(5sc, inc) × 7'],
    [42, 49, '(5 sc, inc) * 7'],
    [42, 49, '(sc 5, in) 7'],
    [42, 49, '\\*5 sc, inc\\* around'],
    [42, 49, '5 sc, inc, repeat to end'],
    [42, 49, '5 sc, inc'],
    [42, 49, 'Repeat around: (sc in next 5, 2 in next)'],
    [14, 21, '(sc, 2 sc) 7 times'],
    [35, 30, '*sc in next 5 sts, sc2tog over next 2 sts; rep from * around'],
    [35, 30, '*5 sc, inv dec; rep from * 4 times'],
    [35, 30, '*5 sc, inv dec; rep from * 5 times'],
    [25, 30, '(4X, V) × 5'],
    [30, 25, '5(4X, A)'],
    [12, 12, '(dc3tog in next st, dc in next 2 sts) 4 times'],
    [12, 12, '*Sc in next 3 sts, ch 3, sl st in 3rd ch from hook; rep from * across'],
    [26, 23, 'sc 9, ch 5, skip 8, sc 9'],
    [9, 12, 'sc 4, (hdc, 2 dc, hdc) in next st, sc 4'],
    [9, 11, '4 sc, 3 sc in the same st, 4 sc'],
    [8, 12, 'hdc in next 4 sts, 2 hdc in next 4 sts'],
    [14, 28, 'Ch 3, dc in same st, 2 dc in each st around; join with sl st to top of ch-3'],
    [14, 28, 'Ch 2 (does not count as a st), 2 hdc in each st, sl st in first hdc'],
    [20, 17, 'Sl st across 3 sts, ch 1, sc to end, turn'],
    [20, 11, 'sc in 11 sts, turn, leave the rest'],
    [20, 15, 'Sc around, dec 5 sts evenly'],
    [20, 20, 'BLO sc around. Stuff firmly and place the eyes, 6 sts apart.'],
    [17, 17, 'Ch 1, *sc in next 2 sts**, dc in next st; rep from *, ending last rep at **, turn'],
  ]);
});

describe('crochet in UK terms', () => {
  counts(british, [
    [28, 35, '1ch, [1dc in each of next 3dc, 2dc in next dc] 7 times, ss to first dc.'],
    [
      19,
      19,
      '3ch (counts as 1tr), miss st at base of ch, 1tr in each tr to end, 1tr in 3rd of 3ch, turn',
    ],
  ]);
});

describe('knitting', () => {
  counts(knit, [
    [0, 44, 'Cast on 44 sts, pm and join in the round'],
    [20, 20, 'Knit 3 rows'],
    [20, 25, '*k3, kfb; rep from * 4 more times'],
    [21, 28, '[p3, yo] to end'],
    [14, 14, '[p1, (yo, ssk) 3x] twice'],
    [25, 30, 'k2, *yo, k4; rep from * to last 3 sts, k3'],
    [30, 33, '(k to marker, m1, sm) 3 times, k to end'],
    [25, 30, 'k4, kfb'],
    [21, 19, 'k9, sl1, k2tog, psso, k9'],
    [21, 23, 'k10, k1, p1, k1 in next st, k10'],
    [21, 20, 'K.1, k.2 tog., k. to end.'],
    [7, 7, 'Knit 2, over, narrow, seam 3'],
    [30, 24, 'Bind off 6, purl the rest'],
    [30, 24, 'k12, cast off 6 sts, k12'],
    [30, 24, 'k12, cast off 6 sts, k11'],
    [30, 23, 'K5, put next 9 sts on a holder, CO 2, k to end'],
    [12, 12, 'p3, C6F, p3'],
    [12, 12, 'p3, C3F, p3'],
    [12, 12, 'p4, sl 2 sts to cn and hold in back, k2, k2 from cn, p4'],
    [32, 28, '*K1, ssk, k to last 3 sts, k2tog, k1; rep from * once more'],
    [32, 34, 'Purl, increasing one stitch at each end'],
    [32, 30, 'K1, p2tog tbl, patt to last 3 sts, work 2 tog, k1'],
    [8, 8, 'K3 NAVY, K5 CREAM'],
    [18, 0, 'Bind off loosely.'],
  ]);
});

describe('sizes', () => {
  it.each(['k14 (16, 18)', 'K14 (16-18)', 'k14 [16: 18]', 'k14-16-18'])('%s', text => {
    expect(
      [0, 1, 2].map(size => readOn({...knit, size}, 14 + 2 * size, text).verdict.kind),
    ).toEqual(['agreed', 'agreed', 'agreed']);
  });

  it('does not check a size that the row leaves out', () => {
    expect(readOn({...knit, size: 3}, 20, 'k14 (16, 18)').makes).toBeNull();
  });
});

describe('mistakes', () => {
  it('shows the printed and the computed total', () => {
    expect(readOn(crochet, 9, '(inc, sc) 4 times, inc', {printed: 12}).verdict).toEqual({
      kind: 'disagreed',
      fault: 'makes',
      makes: 14,
      printed: 12,
    });
  });

  it('checks what a row uses, though its total is right', () => {
    expect(readOn(knit, 50, '(k8, kfb) 5 times', {printed: 50}).verdict).toEqual({
      kind: 'disagreed',
      fault: 'uses',
      uses: 45,
      available: 50,
    });
  });

  it('finds a repeat that does not divide', () => {
    expect(readOn(knit, 50, '*k6, k2tog; rep from * to end').verdict).toEqual({
      kind: 'disagreed',
      fault: 'repeat',
      leftOver: 2,
      available: 50,
    });
  });

  it('lets a printed total choose between meanings, and no more', () => {
    const verdicts = [11, 12, 13].map(
      printed => readOn(crochet, 0, 'Ch 2, 11 dc in ring', {printed}).verdict.kind,
    );
    expect(verdicts).toEqual(['agreed', 'agreed', 'disagreed']);
  });

  it.each([
    [crochet, '3 dc in each ch-2 sp around'],
    [crochet, 'sc 4, zigzag, sc 4'],
    [crochet, 'Shell in next st, sc to end'],
    [crochet, 'Sc evenly along the side edge'],
    [knit, 'k3, work chart, k3'],
    [knit, '*k to marker, m1, sm; rep from * around'],
    [knit, 'Cast off 4 sts at beg of next 2 rows'],
  ])('does not guess: %#', (settings, text) => {
    const reading = readOn(settings, 20, text, {printed: 33});
    expect([reading.verdict.kind, reading.makes, reading.stitches(), reading.fabric.count]).toEqual(
      ['unchecked', null, null, 33],
    );
  });
});
