import type {Technique} from '../../technique';
import {expectTwist} from '../checks';
import {BACK_LOOP, type Entry, KNITWISE, PURLWISE} from '../entries';
import {type Lesson, stitch} from '../stitches';
import {startRow} from '../swatch';
import {Knitting} from '../work';
import {knitting} from './shared';

export const KNIT = {
  insert: ['In', 'With the yarn behind, put the {right} tip into the first stitch, front to back.'],
  wrap: ['Round', 'Take the yarn under the {right} tip, then over it, between the needles.'],
  draw: ['Through', 'Draw the tip back towards you, bringing the yarn through the stitch.'],
  off: ['Off', 'Slide the old stitch off the {left} needle. That is one knit stitch.'],
} satisfies Lesson;

export const PURL = {
  insert: ['In', 'With the yarn in front, go into the front of the stitch from {right} to {left}.'],
  wrap: ['Round', 'Take the yarn over the {right} tip, down between the needles and back to you.'],
  draw: ['Through', 'Ease the tip back out of the stitch, taking the yarn with it.'],
  off: ['Off', 'Slide the old stitch off. It makes a bump in front: one purl stitch.'],
} satisfies Lesson;

function filmPlain(entry: Entry, lesson: Lesson) {
  const work = startRow(new Knitting(), {ahead: 9, behind: 3, face: () => entry.face});
  return work.filmRepeat(2, () => {
    const {loop, way} = work.left.stitches[0]!;
    stitch(work, entry, lesson);
    expectTwist(work, loop, way, entry.twists);
  });
}

export const PLAIN_STITCHES: Record<string, Technique> = {
  k: {
    ...knitting(
      'Knit stitch',
      'In, round, through and off: the stitch that all knitting is built on.',
      2.5,
      'Knit one.',
    ),
    perform: () => filmPlain(KNITWISE, KNIT),
  },
  p: {
    ...knitting(
      'Purl stitch',
      'The knit stitch seen from behind, made with the yarn in front.',
      2.5,
      'Purl one.',
    ),
    perform: () => filmPlain(PURLWISE, PURL),
  },
  'k-tbl': {
    ...knitting(
      'Knit through the back loop',
      'It twists the stitch, which makes it tighter and stand out.',
      2.5,
    ),
    perform: () =>
      filmPlain(BACK_LOOP, {
        ...KNIT,
        insert: [
          'In',
          'Go into the stitch from {right} to {left}, through the leg behind the needle.',
        ],
        off: ['Off', 'Slide the old stitch off. Its legs are crossed, as they should be.'],
      }),
  },
};
