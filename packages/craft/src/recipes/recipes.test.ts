import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readSteps} from '../steps';
import {readDimensions, readToolSize, RECIPE_IDS, USES, writeProject} from '.';

test.each(RECIPE_IDS)('every row of a project in %s is read, and keeps its width', stitch => {
  const side = fc.integer({min: 4, max: 120});
  const wishes = fc.record({
    use: fc.constantFrom(...USES),
    size: fc.option(fc.array(side, {minLength: 1, maxLength: 2})),
    toolMm: fc.option(fc.constantFrom(2.5, 4, 6.5, 15)),
  });
  fc.assert(
    fc.property(wishes, wish => {
      const rows = readSteps(writeProject(stitch, wish)).flatMap(({lines}) =>
        lines.filter(({text}) => text.startsWith('Row')),
      );
      expect(rows.filter(({verdict}) => verdict?.kind !== 'agreed')).toEqual([]);
      // Brioche carries its yarn overs until the last row.
      expect(new Set(rows.map(({stitches}) => stitches)).size).toBe(stitch === 'brioche' ? 2 : 1);
    }),
    {numRuns: 8},
  );
});

test("the cast-on follows from the size, the tool and the stitch's multiple", () => {
  const scarf = writeProject('basketweave', {use: 'scarf', size: [150, 20], toolMm: 4});
  expect(scarf).toMatchObject({
    title: 'Basketweave scarf',
    yarnWeight: 'DK',
    gauge: '22 sts and 31 rows to 10 cm',
    finishedSize: 'About 20 by 150 cm',
  });
  expect(scarf.steps[0].text).toContain('cast on 44 sts');
});

test.each([
  ['20x30cm', [20, 30]],
  ['8" × 8"', [20.32, 20.32]],
  ['1,5 m by 20 CM', [150, 20]],
  ['10 x 50 inches', [25.4, 127]],
  ['4ft', [121.92]],
  ['20x30', null],
  ['9 m', null],
  ['large', null],
])('the size %s is %j', (typed, sides) => expect(readDimensions(typed)).toEqual(sides));

test.each([
  ['H-8', 5],
  ['h', 5],
  ['size G/6 hook', 4],
  ['K 10 1/2', 6.5],
  ['4,5 mm', 4.5],
  ['3.75', 3.75],
  ['US 7', 4.5],
  ['US 8 (5mm)', 5],
  ['8', null],
  ['N', null],
  ['H-9', null],
])('the tool %s is %s mm', (typed, mm) => expect(readToolSize(typed)).toBe(mm));
