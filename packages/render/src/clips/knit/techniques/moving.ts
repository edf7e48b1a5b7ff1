import type {Technique} from '../../technique';
import {passBetween} from '../carrying';
import type {Face} from '../column';
import {type Entry, KNITWISE, PURLWISE} from '../entries';
import {moveOn, stitch} from '../stitches';
import {startRow} from '../swatch';
import {slip} from '../transfers';
import {Knitting, type Step} from '../work';
import {knitting} from './shared';

/** In a rib of two and two, just where one kind of stitch gives way to the other. */
function filmYarnMove(next: Entry, [why, how, then]: [string, string, Step]) {
  const face = (_row: number, slot: number) =>
    ((slot + 9) % 4 < 2 ? next.face : -next.face) as Face;
  const work = startRow(new Knitting(), {face});
  return work.film(() => {
    work.tell(['Move the yarn', why]);
    work.play(0.5);
    work.say(how);
    work.quickly(() => {
      passBetween(work, next.face);
      moveOn(work);
    });
    work.tell(then);
    work.faster(1.8, () => stitch(work, next));
  });
}

function filmSlip(entry: Entry, insert: string, off: string) {
  const work = startRow(new Knitting());
  return work.film(() => {
    work.tell(['In', insert]);
    slip(work, entry, ['Across', off]);
  });
}

export const MOVING: Record<string, Technique> = {
  'yarn-forward': {
    ...knitting(
      'Yarn to the front',
      'Before a purl, the yarn comes forward between the needles.',
      1.2,
    ),
    perform: () =>
      filmYarnMove(PURLWISE, [
        'After a knit stitch the yarn is behind. A purl needs it in front.',
        'Bring it towards you between the tips. Over a needle, it would add a stitch.',
        ['Purl', 'Now purl the next stitch as usual.'],
      ]),
  },
  'yarn-back': {
    ...knitting(
      'Yarn to the back',
      'Before a knit stitch, the yarn goes back between the needles.',
      1.2,
    ),
    perform: () =>
      filmYarnMove(KNITWISE, [
        'After a purl the yarn is in front. A knit stitch needs it behind.',
        'Take it away from you between the tips. Over a needle, it would add a stitch.',
        ['Knit', 'Now knit the next stitch as usual.'],
      ]),
  },
  slip: {
    ...knitting(
      'Slip a stitch purlwise',
      'It changes needles without being worked. Slip this way unless told otherwise.',
      1.5,
      'Slip one.',
    ),
    perform: () =>
      filmSlip(
        PURLWISE,
        'Go into the next stitch from {right} to {left}, as if to purl. Do not wrap the yarn.',
        'Take the {left} needle out. The stitch has moved across, facing the same way.',
      ),
  },
  'slip-knitwise': {
    ...knitting(
      'Slip a stitch knitwise',
      'Slipping this way turns the stitch round, ready for a decrease.',
      1.5,
      'Slip one knitwise.',
    ),
    perform: () =>
      filmSlip(
        KNITWISE,
        'Go into the next stitch from front to back, as if to knit. Do not wrap the yarn.',
        'Take the {left} needle out. The stitch has moved across and turned round.',
      ),
  },
};
