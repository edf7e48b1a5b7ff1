import type {Technique} from '../../technique';
import {liftOver, passBetween} from '../carrying';
import {expectTwist} from '../checks';
import {BACK_LOOP, KNITWISE} from '../entries';
import {findBar, knitFrontAndBack, liftBar} from '../increases';
import {light} from '../insert';
import {stitch} from '../stitches';
import {startRow} from '../swatch';
import {Knitting} from '../work';
import {knitting} from './shared';

function filmIncrease(script: (work: Knitting) => void) {
  const work = startRow(new Knitting());
  return work.film(() => work.expectGain(1, () => script(work)));
}

function yarnOver(work: Knitting) {
  work.quickly(() => {
    work.tell(['Forward', 'Bring the yarn towards you, between the tips.']);
    passBetween(work, -1);
    work.tell([
      'Over',
      'Take it over the top of the {right} needle, to the back. That is the new stitch.',
    ]);
    liftOver(work);
  });
  work.tell(['Knit on', 'Knit the next stitch, which holds it in place.']);
  work.faster(1.5, () => stitch(work));
  work.say('On the next row, work this strand like any other stitch. It leaves a neat hole.');
  work.play(0.5, light(work, work.right.stitches.slice(1, 2)));
}

const makeOne = (from: 1 | -1, lift: string, insert: string) => (work: Knitting) => {
  work.tell([
    'Find the bar',
    'Part the needles, and find the bar of yarn between the two stitches.',
  ]);
  const bar = findBar(work);
  work.tell(['Lift it', lift]);
  liftBar(work, bar, from);
  stitch(work, from > 0 ? BACK_LOOP : KNITWISE, {
    insert: ['In', insert],
    wrap: ['Knit it', 'Wrap the yarn and draw it through, as for any knit stitch.'],
    off: ['Off', 'Slide the bar off. It is twisted under the new stitch, so it leaves no hole.'],
  });
  expectTwist(work, bar.loop, 1, true);
};

export const INCREASING: Record<string, Technique> = {
  yo: {
    ...knitting(
      'Yarn over',
      'An extra stitch with a hole under it, for lace and small buttonholes.',
      1.8,
    ),
    perform: () => filmIncrease(yarnOver),
  },
  kfb: {
    ...knitting('Knit front and back', 'The easiest increase: one stitch is knitted twice.', 4.5),
    perform: () =>
      filmIncrease(work =>
        knitFrontAndBack(
          work,
          {
            insert: [
              'The front',
              'Begin an ordinary knit stitch: in from front to back, and wrap.',
            ],
            draw: [
              'The front',
              'Draw the loop through, but leave the old stitch on the {left} needle.',
            ],
          },
          {
            insert: [
              'The back',
              'Go into the same stitch again, through the leg behind the needle.',
            ],
            wrap: ['The back', 'Wrap the yarn, and draw a second loop through.'],
            off: ['Off', 'Now slide the old stitch off. One stitch has become two.'],
          },
        ),
      ),
  },
  m1l: {
    ...knitting(
      'Make one (M1L)',
      'A nearly hidden increase, made from the bar between two stitches.',
      4,
    ),
    perform: () =>
      filmIncrease(
        makeOne(
          1,
          'Put the {left} tip under the bar from front to back, and lift it.',
          'Go into it from {right} to {left}, through the leg behind the needle.',
        ),
      ),
  },
  m1r: {
    ...knitting('Make one (M1R)', 'The mirror image of M1L, for the other side of a piece.', 4),
    perform: () =>
      filmIncrease(
        makeOne(
          -1,
          'Put the {left} tip under the bar from back to front, and lift it.',
          'Go into its front leg, as if to knit. It is meant to feel tight.',
        ),
      ),
  },
};
