import type {Technique} from '../../technique';
import {castOn, startWithSlipKnot} from '../castOn';
import {IN_CHAIN, passOver} from '../passOver';
import {stitch} from '../stitches';
import {startRow} from '../swatch';
import {Knitting} from '../work';
import {NEEDLES, knitting} from './shared';

function filmCastOn() {
  const work = startWithSlipKnot(new Knitting());
  return work.filmOnward(
    () => {
      work.tell([
        'Start',
        'Put a slip knot on the needle in your {left} hand. It counts as a stitch.',
      ]);
      work.play(0.5);
      castOn(work, {
        insert: [
          'In',
          'Put the {right} tip into the loop from front to back, under the {left} needle.',
        ],
        wrap: [
          'Round',
          'Take the yarn from the ball, not the tail, under the {right} tip and over it.',
        ],
        draw: ['Through', 'Draw a new loop through towards you. Leave the old one where it is.'],
        on: ['On', 'Bring the {left} tip round in front of the new loop, and up into it.'],
        off: ['On', 'Take the {right} needle out and snug the yarn gently. Now you have two.'],
      });
      work.tell([
        'Again',
        'Do the same in the newest stitch: in, round, through, and on to the {left} needle.',
      ]);
      work.faster(1.6, () => castOn(work));
      work.expect('stitches cast on', work.left.stitches.length, 3);
    },
    4,
    () => {
      work.say('Go on until you have enough. Keep them loose enough to slide along the needle.');
      work.faster(2, () => castOn(work));
    },
  );
}

function filmBindOff() {
  const work = startRow(new Knitting(), {ahead: 11, behind: 0});
  const bindOne = () => {
    stitch(work);
    passOver(work, IN_CHAIN);
  };
  return work.filmOnward(
    () => {
      work.tell(['Knit two', 'Knit the first two stitches, a little more loosely than usual.']);
      work.faster(3, () => [stitch(work), stitch(work)]);
      work.tell([
        'Pick up',
        'Put the {left} tip into the front of the first one, further from the tip.',
      ]);
      passOver(work, IN_CHAIN, {
        lift: ['Lift over', 'Lift it over the second stitch, and off the end of the needle.'],
        drop: [
          'Let go',
          'Let it go. One stitch is bound off, and one stays on the {right} needle.',
        ],
      });
      work.tell([
        'Again',
        'Knit one more, so that you have two again. Lift the older over the newer.',
      ]);
      work.faster(2, bindOne);
    },
    2,
    () => {
      work.say('Carry on along the row. The finished edge looks like a chain.');
      work.faster(2.5, bindOne);
    },
  );
}

export const EDGES: Record<string, Technique> = {
  'cast-on': {
    ...knitting(
      'Knitted cast-on',
      'It puts the first stitches on the needle, with the moves of the knit stitch.',
      3,
      'Cast on one.',
    ),
    legend: {
      working: 'Yarn from the ball',
      row: 'Stitches cast on',
      target: 'Where to work',
      ...NEEDLES,
    },
    perform: filmCastOn,
  },
  'bind-off': {
    ...knitting(
      'Bind off',
      'Each stitch is lifted over the next, so the edge cannot unravel.',
      4,
      'Knit one, and lift the last stitch over it.',
    ),
    perform: filmBindOff,
  },
};
