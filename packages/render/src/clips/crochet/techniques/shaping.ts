import type {Technique} from '../../technique';
import {WIDTH, collar, foot, post, top} from '../places';
import {next} from '../pull';
import {type Kind, catchAndPullUp, goIn, stitch, workOff, wrapFirst} from '../stitches';
import type {Crochet} from '../work';
import {NAMES, QUICK_SECONDS, ofHeight, rowOf} from './inRow';

const FIRST = {x: 2.5};
const SECOND = {x: -5.5, where: 'Go back into the very same stitch.'};
const NEXT_ALONG = {ahead: 1, where: 'Leave it unfinished, and go into the next stitch.'};

const increase = (kind: Kind): Technique => ({
  ...ofHeight(
    kind,
    `${NAMES[kind]} increase`,
    'Two stitches in one place make the row one stitch longer.',
    1.8 * QUICK_SECONDS[kind],
  ),
  perform() {
    const work = rowOf(kind);
    return work.film(() => {
      work.tempo = 1.3;
      work.chapter('First stitch');
      stitch(work, kind, FIRST, false);
      work.chapter('Second stitch');
      stitch(work, kind, SECOND, false);
      work.say('Two stitches now stand in one.');
      next(work);
    });
  },
});

const inSamePlace = (kind: Kind): Technique => ({
  ...ofHeight(
    kind,
    `${NAMES[kind]} in the same stitch`,
    'Stitches that share one place fan out, for shells, corners and circles.',
  ),
  perform() {
    const work = rowOf(kind);
    stitch(work, kind, FIRST);
    return work.film(() => stitch(work, kind, SECOND));
  },
});

const decrease = (kind: Kind, script: (work: Crochet) => void): Technique => ({
  ...ofHeight(
    kind,
    `${NAMES[kind]} two together`,
    'Two stitches share one top, which makes the row one stitch shorter.',
    1.5 * QUICK_SECONDS[kind],
  ),
  perform() {
    const work = rowOf(kind);
    return work.film(() => {
      work.tempo = kind === 'sc' ? 1 : 1.25;
      work.chapter('First stitch');
      wrapFirst(work, kind);
      goIn(work, {});
      catchAndPullUp(work, [0, 12, 3]);
      script(work);
      work.say('Two stitches have become one.');
      next(work, 2, [-1.5 * WIDTH, 0, 0]);
    });
  },
});

function secondLeg(work: Crochet, kind: Kind) {
  work.chapter('Second stitch');
  wrapFirst(work, kind);
  goIn(work, NEXT_ALONG);
  catchAndPullUp(work, [-10, 12.5, 3]);
}

export const SHAPING: Record<string, Technique> = {
  'sc-inc': increase('sc'),
  'hdc-inc': increase('hdc'),
  'dc-inc': increase('dc'),
  'sc-same': inSamePlace('sc'),
  'hdc-same': inSamePlace('hdc'),
  'dc-same': inSamePlace('dc'),
  'tr-same': inSamePlace('tr'),
  sc2tog: decrease('sc', work => {
    secondLeg(work, 'sc');
    work.chapter('Close them together');
    workOff(work, [foot(5, -8), post(7, -5.5), {...top(10.5, -6), legs: 10}], [-8, 17, 0]);
  }),
  hdc2tog: decrease('hdc', work => {
    secondLeg(work, 'hdc');
    work.chapter('Close them together');
    const rests = [foot(5, -8, -1), collar(8, -7), post(9, -4.5, 1), collar(12.5, -5.5, 1)];
    workOff(work, [...rests, {...top(15, -6), legs: 10}], [-8, 21.5, 0]);
  }),
  dc2tog: decrease('dc', work => {
    workOff(work, [foot(5.7), collar(10, -1)], [-1, 19, 3]);
    secondLeg(work, 'dc');
    workOff(work, [foot(5.7, -10.5), collar(10, -9.5)], [-9, 19, 3]);
    work.chapter('Close them together');
    workOff(
      work,
      [post(14, -7.5), post(16.3, -4.5), {...top(19.8, -5.5), legs: 10}],
      [-7.5, 26, 0],
    );
  }),
};
