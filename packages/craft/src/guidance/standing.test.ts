import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {HAT, MOUSE, SCARF} from '../../../../test/support/samplePatterns';
import {diagnose, paceAfter, secondsLeft, spreadOut, standingAt, unravelTo} from '.';
import {carryOver} from '../counter';
import {times} from '../counter/test/counting';
import {stitchName} from '../stitches';
import {guideTo, rowByRow, standingAfter} from './test/following';

const mouse = guideTo(MOUSE);
const hat = guideTo(HAT);
const scarf = guideTo(SCARF);

const rowsWith = (guide, rows, kind) =>
  rowByRow(guide, rows, ({cues}) => cues.filter(cue => cue.kind === kind)).flatMap((cues, at) =>
    cues.map(() => at + 1),
  );

describe('the next stitch', () => {
  test('follows a repeat, counting both stitches of an increase', () => {
    const said = [12, 13, 14, 15, 16].map(made => {
      const {next, row} = standingAfter(mouse, 3, times(made, 'stitch'));
      return [
        stitchName(next.stitch, 'us'),
        next.part,
        row.text.slice(next.stitch.span.start, next.stitch.span.end),
      ];
    });
    expect(said).toEqual([
      ['single crochet', 1, '2 sc'],
      ['single crochet', 1, '2 sc'],
      ['increase', 1, 'inc'],
      ['increase', 2, 'inc'],
      ['single crochet', 1, '2 sc'],
    ]);
  });

  test('names what adds nothing to the count before the stitch that does', () => {
    const guide = guideTo([
      'Ch 7.',
      'Row 1: sc in 2nd ch from hook and in each ch across, turn. (6)',
      'Row 2: ch 1, sc in each st, turn. (6)',
    ]);
    const {first, stitch} = standingAfter(guide, 1).next;
    expect([...first.map(run => run.stitch.stitch), stitch.stitch]).toEqual(['ch', 'sc']);
  });

  test.each([
    ['a repeat inside a repeat', 'Row 1: *(k1, p1) 2 times, k2; rep from * to end.', 18],
    ['a bind-off in mid-row', 'Row 1: k6, bind off 6 sts, k to end.', 12],
  ])('counts %s to its last stitch', (_, line, total) => {
    const guide = guideTo(['Cast on 18 sts.', line, 'Row 2: purl.']);
    expect(standingAfter(guide, 0).stitchTarget).toBe(total);
    expect(standingAfter(guide, 0, times(total - 1, 'stitch')).next.stitch).not.toBeNull();
    expect(standingAfter(guide, 0, times(total, 'stitch')).next.stitch).toBeNull();
  });

  test('is left out of a row that does not make its printed total', () => {
    const guide = guideTo([
      'Rnd 1: 9 sc in a magic ring (9)',
      'Rnd 2: (inc, sc) 4 times, inc (12)',
    ]);
    expect(standingAfter(guide, 1)).toMatchObject({
      next: null,
      stitchTarget: 12,
      doubt: {printed: 12, makes: 14},
    });
  });

  test('is left out of a row that cannot be followed, which is still counted', () => {
    const guide = guideTo([
      'Rnd 1: 6 sc in a magic ring (6)',
      'Rnd 2: puff up the cheeks as you fancy (12)',
      'Rnd 3: sc in each st (12)',
    ]);
    expect(standingAfter(guide, 1)).toMatchObject({
      next: null,
      stitchTarget: 12,
      name: {number: 2},
    });
  });
});

describe('sides', () => {
  test('follow the total rows, whatever the length of the repeat', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 2, max: 5}),
        fc.nat(7),
        fc.constantFrom('RS', 'WS'),
        (rows, taps, printed) => {
          const others = Array.from({length: rows - 1}, (_, at) => `Row ${at + 2}: purl.`);
          const guide = guideTo([
            'Cast on 10 sts.',
            `Row 1 (${printed}): knit.`,
            ...others,
            `Repeat rows 1-${rows} 3 more times.`,
          ]);
          expect(standingAfter(guide, taps).side).toBe(
            (taps % 2 === 0) === (printed === 'RS') ? 'right' : 'wrong',
          );
        },
      ),
    );
  });

  test('can be corrected, and do not turn in the round', () => {
    expect(standingAt(scarf, {...standingAfter(scarf, 2).position, turnedPieces: [0]}).side).toBe(
      'wrong',
    );
    expect(rowByRow(hat, 2, ({side}) => side)).toEqual(['round', 'round']);
  });
});

describe('reminders from the pattern', () => {
  test('two schedules that run at once both show on their rows', () => {
    const guide = guideTo([
      'Cast on 40 sts.',
      'Row 1 (RS): knit.',
      'Row 2: purl.',
      'Rows 3-22: work in stocking stitch, increasing 1 st at the side edge on every 4th row 3 times. At the same time, decrease 1 st at the neck on every 6th row twice.',
    ]);
    expect(rowsWith(guide, 22, 'shaping')).toEqual([6, 8, 10, 14, 14]);
  });

  test('eyes that are left to the assembly are asked for before the head closes', () => {
    expect(rowsWith(mouse, 36, 'closing')).toEqual([13]);
    expect(standingAfter(mouse, 12).cues[0].text).toMatch(/^Attach the safety eyes/);
  });

  test('eyes that the pattern asks for in time are not asked for twice', () => {
    const guide = guideTo(
      MOUSE.flatMap(line =>
        line.startsWith('Rnd 11') ? ['Insert the safety eyes.', line] : [line],
      ),
    );
    expect(rowsWith(guide, 14, 'closing')).toEqual([]);
    expect(rowsWith(guide, 14, 'before')).toEqual([11, 13]);
  });

  test('a piece’s last words outlive the tap that ends it', () => {
    const text = 'Fasten off and close the hole.';
    expect(standingAfter(mouse, 13).cues).toEqual([{kind: 'after', text}]);
    expect(standingAfter(mouse, 14).cues).toEqual([{kind: 'left', text}]);
  });

  test('a colour change is given once, however it is written', () => {
    expect(standingAfter(mouse, 32).cues).toHaveLength(1);
    const guide = guideTo([
      'With A, cast on 10 sts.',
      'Rows 1-2: knit.',
      'Rows 3-4: with B, knit.',
      'Row 5: with A, knit.',
    ]);
    expect(rowsWith(guide, 5, 'colour')).toEqual([3, 5]);
  });
});

describe('the wrong count', () => {
  test.each([
    [mouse, 3, 24, null, undefined],
    [mouse, 3, 23, 'missedIncrease', undefined],
    [mouse, 3, 30, 'missedTap', undefined],
    [mouse, 3, 18, 'rowNotWorked', 2],
    [mouse, 7, 31, 'twiceInOne', undefined],
    [mouse, 7, 24, 'earlierShaping', 3],
    [mouse, 10, 25, 'missedDecrease', undefined],
    [hat, 10, 71, 'droppedStitch', undefined],
    [scarf, 2, 29, 'missedYarnOver', undefined],
  ])('case %#', (guide, taps, have, slip, lastSeen) => {
    const standing = standingAfter(guide, taps);
    const found = diagnose(guide, standing.position, standing, have);
    expect([found.slip, found.lastSeen?.rows]).toEqual([slip, lastSeen]);
  });

  test('unravelling to the last row of a step leaves the next step in hand', () => {
    const lastOfBrim = spreadOut(hat, standingAfter(hat, 20).position, hat.legs[0]).findLast(
      line => line.kind === 'row',
    );
    expect(standingAfter(hat, 20, unravelTo(lastOfBrim.spot)).position).toEqual(
      standingAfter(hat, 8).position,
    );
  });
});

describe('progress', () => {
  test('goes by stitches, rises with every row and is whole only at the end', () => {
    expect(standingAfter(mouse, 3, times(4, 'stitch')).progress.worked).toBe(6 + 12 + 18 + 4);
    const fractions = rowByRow(hat, 44, ({progress}) => progress.fraction);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.indexOf(1)).toBe(43);
  });

  test('is not inflated by overshooting a target', () => {
    const overshot = standingAfter(mouse, 0, {kind: 'edit', row: 0, stitch: 5_000, repeat: 0});
    expect(overshot.progress.worked).toBe(6);
    expect(
      standingAfter(mouse, 0, {kind: 'edit', row: 900, stitch: 0, repeat: 0}).progress,
    ).toEqual(standingAfter(mouse, 14).progress);
  });

  test('gives the time left at the maker’s pace, ignoring breaks and catching up', () => {
    const pace = [
      {stitches: 72, seconds: 144},
      {stitches: 72, seconds: 1},
      {stitches: 72, seconds: 9_000},
    ].reduce(paceAfter, undefined);
    const {progress} = standingAfter(hat, 41);
    expect(secondsLeft(progress, pace)).toBe((18 + 9) * 2);
    expect(secondsLeft(standingAfter(scarf, 20).progress, pace)).toBeNull();
  });
});

test('a place is carried into a pattern that has gained a piece and a correction', () => {
  const newer = guideTo([
    ...MOUSE.slice(0, 3),
    '## Tail',
    'Rnd 1: 4 sc in a magic ring (4)',
    'Rnds 2-9: sc in each st (4)',
    ...MOUSE.slice(3).map(line => line.replace('Rnds 4-5', 'Rnds 4-6')),
  ]);
  const carried = carryOver(mouse, standingAfter(mouse, 21, times(3, 'stitch')).position, newer);
  expect(carried).toMatchObject({stepIndex: 2, copy: 1, row: 2, stitch: 3, done: [[1, 2]]});
});
