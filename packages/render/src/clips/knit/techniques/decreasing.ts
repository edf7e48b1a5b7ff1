import type {Technique} from '../../technique';
import {expectInFront, expectTwist} from '../checks';
import {KNITWISE, PURLWISE, inserted} from '../entries';
import {DEPTH, light} from '../insert';
import type {Stitch} from '../needle';
import {LEANING, passOver} from '../passOver';
import {complete, stitch} from '../stitches';
import {REVERSE_STOCKINETTE, STOCKINETTE, startRow} from '../swatch';
import {share, slip} from '../transfers';
import {Knitting} from '../work';
import {KNIT, PURL} from './plain';
import {knitting} from './shared';

/** Two stitches must become one, with neither twisted and the proper one in front. */
function filmDecrease(
  inFront: 'first' | 'second',
  script: (work: Knitting) => void,
  face = STOCKINETTE,
) {
  const work = startRow(new Knitting(), {ahead: 8, face});
  const [first, second] = work.left.stitches as [Stitch, Stitch];
  return work.film(() => {
    work.expectGain(-1, () => script(work));
    for (const {loop} of [first, second]) expectTwist(work, loop, 1, false);
    if (inFront === 'first') expectInFront(work, first.loop, second.loop);
    else expectInFront(work, second.loop, first.loop);
  });
}

function slipSlipKnit(work: Knitting) {
  work.faster(1.3, () => {
    work.tell(['Slip, slip', 'Slip one stitch as if to knit, from front to back.']);
    slip(work, KNITWISE);
    work.say('Slip the next one in the same way, on its own.');
    slip(work, KNITWISE);
  });
  work.tell(['In', 'Put the {left} tip into the fronts of both, from {left} to {right}.']);
  work.play(0.4, light(work, work.right.stitches.slice(0, 2)));
  share(work, KNITWISE, 2);
  work.play(0.4, work.move(work.right, inserted(KNITWISE, DEPTH), DEPTH + 10));
  complete(work, KNITWISE, {
    wrap: ['Round', 'The {right} needle is now behind. Wrap it as for a knit stitch.'],
    draw: ['Through', 'Draw the yarn through both stitches.'],
    off: ['Off', 'Slide both off. Two have become one, leaning to the {left}.'],
  });
}

function slipKnitPass(work: Knitting) {
  work.faster(1.8, () => {
    work.tell(['Slip and knit', 'Slip one stitch as if to knit.']);
    slip(work, KNITWISE);
    work.say('Knit the next stitch as usual.');
    stitch(work);
  });
  work.tell([
    'Pick up',
    'Put the {left} tip into the front of the slipped stitch, second from the tip.',
  ]);
  work.quickly(() =>
    passOver(work, LEANING, {
      lift: [
        'Lift over',
        'Lift it over the stitch that you have just knitted, and off the needle.',
      ],
      drop: ['Let go', 'Let it go. You have one stitch fewer, leaning to the {left}.'],
    }),
  );
}

export const DECREASING: Record<string, Technique> = {
  k2tog: {
    ...knitting('Knit two together', 'The simplest decrease: two stitches are knitted as one.'),
    perform: () =>
      filmDecrease('second', work =>
        stitch(
          work,
          KNITWISE,
          {
            insert: [
              'In',
              'Go into two stitches at once, as if to knit: the second one, then the first.',
            ],
            wrap: KNIT.wrap,
            draw: ['Through', 'Draw the yarn towards you through both stitches.'],
            off: ['Off', 'Slide both off. Two have become one, leaning to the {right}.'],
          },
          2,
        ),
      ),
  },
  p2tog: {
    ...knitting('Purl two together', 'The decrease for purl rows: two stitches are purled as one.'),
    perform: () =>
      filmDecrease(
        'second',
        work =>
          stitch(
            work,
            PURLWISE,
            {
              insert: [
                'In',
                'With the yarn in front, go into two stitches at once, from {right} to {left}.',
              ],
              wrap: PURL.wrap,
              draw: ['Through', 'Ease the tip back out of both stitches, taking the yarn with it.'],
              off: ['Off', 'Slide both off. Two stitches have become one.'],
            },
            2,
          ),
        REVERSE_STOCKINETTE,
      ),
  },
  ssk: {
    ...knitting(
      'Slip, slip, knit',
      'The mirror image of knitting two together, for matching edges.',
      5,
    ),
    perform: () => filmDecrease('first', slipSlipKnit),
  },
  psso: {
    ...knitting(
      'Pass the slipped stitch over',
      'A decrease made by lifting one stitch over its neighbour.',
      2,
    ),
    perform: () => filmDecrease('first', slipKnitPass),
  },
};
