import {expect, test} from 'vitest';
import {layOut} from './layOut';
import {sketch} from './sketch';
import {heightOf, widthOf, workOf} from './test/cloths';

const PIECES = {
  stockinette: [
    'Cast on 30 sts.',
    'Row 1: knit.',
    'Row 2: purl.',
    'Repeat rows 1 and 2 19 more times.',
  ],
  stripes: [
    'With A, ch 31.',
    'Row 1: sc in 2nd ch from hook and in each ch across, turn. (30)',
    'Rows 2-10: ch 1, sc in each st, turn. (30)',
    'Rows 11-20: With B, ch 1, sc in each st, turn. (30)',
  ],
  disc: [
    'Rnd 1: 6 sc in a magic ring (6)',
    'Rnd 2: inc in each st (12)',
    ...Array.from({length: 12}, (_, at) => `Rnd ${at + 3}: (${at + 1} sc, inc) 6 times`),
  ],
};

const measures = cloth => ({
  shape: heightOf(cloth) / widthOf(cloth),
  colours: new Set(cloth.paths.map(({colour}) => colour)),
});

test.each(Object.entries(PIECES))('a sketch has the shape and colours of %s', (name, lines) => {
  const craft = name === 'stockinette' ? 'knit' : 'crochet';
  const work = workOf(craft, lines.join('\n'));
  const {shape, colours} = measures(layOut(work, {craft, form: 'flat'}));
  const sketched = measures(sketch(work, craft));
  expect(Math.abs(sketched.shape / shape - 1)).toBeLessThan(0.15);
  expect(sketched.colours).toEqual(colours);
});
