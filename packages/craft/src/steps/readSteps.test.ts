import {describe, expect, it} from 'vitest';
import {inSize, inTerms, joinSteps, readSteps, splitStep, suggestDigit} from '.';
import {instructionsOf} from './test/instructions';

const RING = ['Rnd 1: 6 sc in a magic ring (6)', 'Rnd 2: inc in each st (12)'];
const RIB = [
  'Cast on 41 sts.',
  'Row 1 (RS): k1, *p1, k1; rep from * to end.',
  'Row 2: p1, *k1, p1; rep from * to end.',
];
const GROWING = ['Cast on 10 sts.', 'Row 1: kfb, knit to last st, kfb.', 'Row 2: purl.'];

const read = (craft, ...steps) => readSteps(instructionsOf(craft, steps));
const verdicts = ({lines}) => lines.flatMap(({verdict}) => verdict?.kind ?? []);
const rowsOf = reading => reading.work().filter(({kind}) => kind === 'row');

describe('targets', () => {
  it.each([
    ['Repeat rows 1 and 2 seven more times.', {targetRows: 2, repeats: 8, targetStitches: 26}],
    ['Rep last 2 rows twice more.', {targetRows: 2, repeats: 3, targetStitches: 16}],
    ['Work these 2 rows 5 times in all.', {targetRows: 2, repeats: 5}],
    ['Repeat rows 1-2 4 times. (18 sts)', {repeats: 4}],
    ['Repeat rows 1-2 4 times. (20 sts)', {repeats: 5}],
    ['Rep these 2 rows until there are 56 sts.', {targetRows: 2, repeats: 23, targetStitches: 56}],
    [
      'Repeat rows 1-2 until it measures 30 cm.',
      {targetRows: 2, repeats: null, openEnded: true, targetStitches: null},
    ],
    [
      'Rep last 2 rows twice more, then 1st row once.',
      {targetRows: 7, repeats: null, targetStitches: 18},
    ],
    ['Rows 3-8: repeat rows 1 and 2.', {targetRows: 8, repeats: null, targetStitches: 18}],
    ['Work 6 rows in stocking stitch.', {targetRows: 8, targetStitches: 12}],
    ['Next 3 rows: knit.', {targetRows: 5, targetStitches: 12}],
  ])('follow from "%s"', (line, targets) => {
    const instructions = instructionsOf('knit', [[...GROWING, line]]);
    expect(instructions.steps[0]).toMatchObject(targets);
    expect(verdicts(readSteps(instructions)[0])).toEqual(['agreed', 'agreed', 'agreed']);
  });

  it('are read again after a split and a join', () => {
    const whole = instructionsOf('crochet', [[...RING, 'Rnds 3-5: sc around']]);
    const steps = splitStep(whole, 0, 2);
    expect(steps).toMatchObject([
      {index: 0, targetRows: 2},
      {index: 1, targetRows: 3, targetStitches: 12},
    ]);
    expect(joinSteps({...whole, steps}, 0)).toEqual(whole.steps);
  });

  it('are left open for more rows than can be counted, which are still read', () => {
    const instructions = instructionsOf('knit', [
      ['Cast on 4 sts.', 'Rows 1-999999999: knit'],
      ['Rows 1-999999999: kfb, knit to end'],
    ]);
    const [even, growing] = readSteps(instructions);
    expect(instructions.steps[0].targetRows).toBeNull();
    expect(even.rowAt(500_000_000)).toMatchObject({number: 500_000_001, total: 4});
    expect(verdicts(growing)).toEqual(['unchecked']);
  });
});

describe('worked rows', () => {
  it('light the repeated line in each pass', () => {
    const [cuff] = read('knit', [...RIB, 'Repeat rows 1 and 2 seven more times.']);
    expect(cuff.rowCount).toBe(16);
    expect(cuff.rowAt(14)).toMatchObject({lineIndex: 1, number: 1, side: 'right', total: 41});
    expect(cuff.rowAt(16)).toBeNull();
  });

  it('take their words from the row that they refer to, in another piece too', () => {
    const [, ear] = read(
      'crochet',
      {piece: 'Head', lines: [...RING, 'Fasten off.']},
      {piece: 'Ear', lines: [RING[0], 'Rnd 2: as rnd 2 of the head']},
    );
    const row = ear.rowAt(1);
    expect(row).toMatchObject({lineIndex: 1, text: RING[1], unit: 'round', total: 12});
    const {start, end} = row.stitches()[0].span;
    expect(row.text.slice(start, end)).toMatch(/^inc/);
  });

  it('fill the gaps from "all even rows", to the end of the pair', () => {
    const [lace] = read('knit', [
      'Cast on 4 sts.',
      'Row 1: knit',
      'Row 2 and all even rows: purl',
      'Row 3: k2, p2',
      'Row 5: p2, k2',
    ]);
    expect(rowsOf(lace).map(({number, lineIndex}) => `${number}@${lineIndex}`)).toEqual([
      '1@1',
      '2@2',
      '3@3',
      '4@2',
      '5@4',
      '6@2',
    ]);
  });

  it('alternate knit and purl for stocking stitch, from the side that faces the maker', () => {
    const [step] = read('knit', [
      'Cast on 4 sts.',
      'Row 1 (RS): knit',
      'Work 3 rows in stocking stitch.',
      'Bind off.',
    ]);
    expect(step.work().map(work => work.stitches()[0].stitch)).toEqual([
      'cast-on',
      'k',
      'p',
      'k',
      'p',
      'bind-off',
    ]);
  });

  it('take their colour from a line of its own', () => {
    const [step] = read('crochet', [RING[0], 'Change to B.', RING[1]]);
    expect(step.rowAt(1).stitches()[0].colour).toBe('B');
  });

  it('begin with an unlabelled ring before round 2', () => {
    const [step] = read('crochet', ['6 sc in a magic ring', RING[1]]);
    expect(rowsOf(step).map(({number, total}) => [number, total])).toEqual([
      [1, 6],
      [2, 12],
    ]);
  });
});

describe('verdicts', () => {
  const after = (...lines) => verdicts(read('crochet', [...RING, ...lines])[0]).slice(2);

  it('flag a wrong total once, whether later rows follow the words or the total', () => {
    expect(
      after('Rnd 3: (sc, inc) x 6 (16)', 'Rnd 4: sc around', 'Rnd 5: (2 sc, inc) x 6 (24)'),
    ).toEqual(['disagreed', 'agreed', 'agreed']);
    expect(after('Rnd 3: (sc, inc) x 6 (16)', 'Rnd 4: (3 sc, inc) x 4 (20)')).toEqual([
      'disagreed',
      'agreed',
    ]);
  });

  it('follow an edit into later steps that did not change', () => {
    const later = [['Rnd 3: (sc, inc) x 6 (18)'], ['Rnd 4: as rnd 2 (36)']];
    const check = second =>
      read('crochet', [RING[0], second], ...later)
        .flatMap(verdicts)
        .slice(2);
    expect(check(RING[1])).toEqual(['agreed', 'agreed']);
    expect(check('Rnd 2: (sc, 3 sc in next st) around (12)')).toEqual(['agreed', 'agreed']);
    expect(check('Rnd 2: 7 sc in next st, sc to end (12)')).toEqual(['agreed', 'disagreed']);
    expect(check('Rnd 2: (sc, inc) x 3 (9)')[0]).toBe('disagreed');
  });

  it('give both numbers', () => {
    const [step] = read('crochet', [...RING, 'Stuff firmly.', 'Rnd 3: (sc, inc) x 6 (16)']);
    expect(step.lines[3].verdict).toEqual({
      kind: 'disagreed',
      fault: 'makes',
      makes: 18,
      printed: 16,
    });
  });

  it('raise no alarm after words that may have changed the count', () => {
    expect(
      after('Continue increasing in this way until it covers the jar.', 'Rnd 3: sc around (48)'),
    ).not.toContain('disagreed');
  });

  it('do not count through shaping that is only described', () => {
    const [step] = read('knit', [
      ...RIB,
      'Repeat rows 1-2 five more times, at the same time decreasing 1 st at the neck edge.',
    ]);
    expect(step.lines.at(-1)).toMatchObject({stitches: null, verdict: {kind: 'unchecked'}});
  });
});

describe('one size', () => {
  const hat = instructionsOf(
    'knit',
    [
      ['Cast on 20 (24, 28) sts.', 'Rows 1-4 (6, 8): knit.'],
      ['Sizes M and L only:', 'Next row: k2tog, knit to end. (23-27) sts.'],
      ['All sizes:', 'Next row: purl.', 'Rep last row 0 (1, 2) more times.', 'Bind off.'],
    ],
    ['S', 'M', 'L'],
  );

  it('keeps its own numbers and branches', () => {
    const {steps, sizes} = inSize(hat, 2);
    expect(sizes).toEqual(['L']);
    expect(steps).toMatchObject([
      {text: 'Cast on 28 sts.\nRows 1-8: knit.', targetRows: 8},
      {text: 'Next row: k2tog, knit to end. 27 sts.', targetStitches: 27},
      {targetRows: 3, targetStitches: 27},
    ]);
  });

  it('leaves out the branches of other sizes and what is worked no times', () => {
    expect(inSize(hat, 0).steps.map(({text}) => text)).toEqual([
      'Cast on 20 sts.\nRows 1-4: knit.',
      'Next row: purl.\nBind off.',
    ]);
  });

  it('keeps a target that the user set', () => {
    const steps = hat.steps.map((step, index) => (index === 2 ? {...step, targetRows: 50} : step));
    expect(inSize({...hat, steps}, 0).steps.map(({targetRows}) => targetRows)).toEqual([4, 50]);
  });

  it('raises no alarm in the pattern with all its sizes', () => {
    expect(readSteps(hat).flatMap(verdicts)).not.toContain('disagreed');
  });
});

it('shows a pattern in UK terms with the same counts, and back', () => {
  const us = instructionsOf('crochet', [[...RING, 'Rnd 3: (sc, 2 dc in next st) x 6 (18)']]);
  const uk = inTerms(us, 'uk');
  expect(uk.steps[0].text).toContain('(dc, 2 tr in next st)');
  expect(verdicts(readSteps(uk)[0])).toEqual(['agreed', 'agreed', 'agreed']);
  expect(inTerms(uk, 'us')).toEqual(us);
});

describe('a misread digit', () => {
  const mended = line => {
    const found = suggestDigit(
      instructionsOf('crochet', [[...RING, line, 'Rnd 4: (2 sc, inc) x 6 (24)']]),
      0,
      2,
    );
    return found && line.slice(0, found.span.start) + found.suggestion + line.slice(found.span.end);
  };

  it.each(['Rnd 3: (sc, inc) x 6 (13)', 'Rnd 3: (sc, inc) x 8 (18)'])('is found in "%s"', line =>
    expect(mended(line)).toBe('Rnd 3: (sc, inc) x 6 (18)'),
  );

  it('is not invented where no look-alike helps', () =>
    expect(mended('Rnd 3: (sc, inc) x 6 (42)')).toBeNull());
});
