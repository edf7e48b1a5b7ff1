import {STITCH_LEGEND, type Technique, camerasOn} from '../technique';
import {insert} from './insert';
import {HEIGHT, foot, top} from './places';
import {next, pullThrough, pullUp} from './pull';
import {startRow} from './swatch';
import {Crochet} from './work';
import {yarnOver} from './yarnOver';

export const CROCHET_TECHNIQUES: Record<string, Technique> = {
  sc: {
    title: 'Single crochet',
    craft: 'crochet',
    summary: 'The short, firm stitch that most toys and cloths are made of.',
    legend: STITCH_LEGEND,
    quick: {seconds: 2.5, caption: 'Single crochet'},
    cameras: camerasOn([0, 6, 0], 62),
    perform() {
      const work = startRow(new Crochet(), {ahead: 9, behind: 3});
      return work.filmRepeat(2, () => {
        work.chapter('Insert');
        work.say('Push the hook under both loops of the next V.');
        insert(work);
        work.chapter('Pull up a loop');
        work.say('Yarn over, from back to front.');
        yarnOver(work);
        work.say('Pull up a loop: two loops on the hook.');
        pullUp(work, [0, 11, 3]);
        work.chapter('Finish');
        work.say('Yarn over again.');
        yarnOver(work);
        work.say('Turn the notch down and pull through both loops.');
        pullThrough(work, [foot(5.7), top(HEIGHT.sc)], [-2, 16, 0]);
        next(work);
      });
    },
  },
};
