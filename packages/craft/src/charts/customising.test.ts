import {describe, expect, it} from 'vitest';
import {chartPieces, resizeChart, splitNotes, writeChart} from '.';
import {COLOURS, drawn, patternFrom} from './test/charts';

/** A piece's lines once it has been charted and written again. Undefined if it stays as text. */
function rewritten(craft, lines, change = chart => chart) {
  const [piece] = chartPieces(patternFrom(craft, lines), COLOURS);
  return (
    piece && writeChart(change(piece.chart), 'us', splitNotes(piece.remarks.join('\n')).asides)
  );
}

describe('a charted piece', () => {
  it('keeps a spiral a spiral, above a joined cuff', () => {
    const lines = rewritten('crochet', [
      'Ch 8 and join with a sl st to form a ring.',
      'Rnd 1: Ch 2 (does not count as a st), dc in each ch around, join. (8 sts)',
      'Rnds 2-3: Sc in each st around. (8 sts)',
    ]);
    expect(lines[2]).toMatch(/^Rnd 1: ch 3 .*, join\./);
    expect(lines[3]).toBe('Rnds 2-3: sc in each st around. (8 sts)');
  });

  it('keeps the joined rounds of a ring joined', () => {
    const lines = rewritten('crochet', [
      'Rnd 1: 6 sc in a magic ring, join. (6)',
      'Rnd 2: ch 1, 2 sc in each st around, join. (12)',
    ]);
    expect(lines).toContain('Rnd 2: ch 1, 2 sc in each st around, join. (12 sts)');
    expect(lines.join()).not.toContain('spiral');
  });

  it('keeps how the designer casts on, with as many stitches as the chart has now', () => {
    const lines = ['Use the smaller needles.', 'Cast on 4 sts loosely.', 'Rows 1-2: knit. (4 sts)'];
    expect(rewritten('knit', lines, chart => resizeChart(chart, 6, 2)).slice(0, 3)).toEqual([
      'Use the smaller needles.',
      'Cast on 6 sts loosely.',
      'Row 1 (RS): knit. (6 sts)',
    ]);
  });

  it('makes one ring, and takes no remark on chains for a foundation', () => {
    const ring = ['Make a magic ring, leaving a long tail.', 'Rnd 1: 6 sc in ring. (6)'];
    expect(rewritten('crochet', ring).filter(line => line.includes('magic'))).toEqual([ring[0]]);
    for (const remark of ['Ch 1 does not count as a stitch.', 'Ch 3 counts as a dc.']) {
      const chart = drawn(['sc sc sc']);
      expect(writeChart(chart, 'us', [{after: 0, text: remark}]).slice(0, 2)).toEqual([
        'Ch 4.',
        remark,
      ]);
    }
  });

  it('keeps what a row’s own line goes on to say', () => {
    const lines = rewritten('crochet', [
      'Rnd 1: 6 sc in a magic ring. (6) Pull the tail tight.',
      'Rnd 2: sc in each st around. Fasten off, leaving a long tail.',
    ]);
    expect(lines.slice(2)).toEqual([
      'Rnd 1: 6 sc in ring. (6 sts)',
      'Pull the tail tight.',
      'Rnd 2: sc in each st around. (6 sts)',
      'Fasten off, leaving a long tail.',
    ]);
  });

  it.each([
    ['an i-cord', 'knit', 'Cast on 4 sts.', 'Rows 1-6: Knit, do not turn.', ', do not turn'],
    ['a marker in mid-row', 'knit', 'Cast on 4 sts.', 'Row 1: k2, pm, k2.', ', pm'],
    [
      'turned rounds',
      'crochet',
      'Rnd 1: 6 sc in a magic ring, join.',
      'Rnd 2: ch 1, turn, sc in each st around, join.',
      ', turn',
    ],
  ])('is not offered for %s', (_, craft, opening, row, cause) => {
    expect(rewritten(craft, [opening, row])).toBeUndefined();
    expect(rewritten(craft, [opening, row.replace(cause, '')])).toBeDefined();
  });
});
