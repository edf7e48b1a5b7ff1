import {readSteps} from '@loopling/craft';
import {nextStitchWords} from '@utils/trackerWords';
import {t} from 'i18next';
import {expect, test} from 'vitest';
import '../../src/locales/i18n';
import {patternFrom} from '../support/samplePatterns';

test('the next stitch is a decrease over two stitches, but not in a space of two chains', () => {
  const [reading] = readSteps(
    patternFrom([
      '# Mesh',
      'Ch 6.',
      'Row 1: Sc in 2nd ch from hook, sc in next ch, ch 2, skip 2 ch, sc in last ch, turn.',
      'Row 2: Ch 1, sc in first st, sc in next ch-2 sp, sc2tog.',
    ]),
  );
  const [, , inSpace, overTwo] = reading.rowAt(1).stitches();
  const named = stitch => nextStitchWords(t, {first: [], stitch, part: 1}, 'us');
  expect([inSpace.uses, overTwo.uses]).toEqual([2, 2]);
  expect([named(inSpace), named(overTwo)]).toEqual(['single crochet', 'decrease']);
});
