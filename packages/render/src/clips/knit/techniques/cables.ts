import {glide} from '../../stage';
import type {Technique} from '../../technique';
import {cable} from '../cable';
import {passBetween} from '../carrying';
import {expectCrossed, expectTwist} from '../checks';
import {moveOn} from '../stitches';
import {startRow} from '../swatch';
import {Knitting} from '../work';
import {knitting} from './shared';

function crossing(side: 1 | -1, title: string, where: string, lean: string): Technique {
  const shared = knitting(
    title,
    `Two stitches wait ${where} while the next two are knitted first.`,
    8,
  );
  return {
    ...shared,
    legend: {...shared.legend, second: 'Waiting stitches', steel: 'Cable needle'},
    perform() {
      const work = startRow(new Knitting(), {
        ahead: 9,
        behind: 4,
        rows: 5,
        face: (_row, slot) => (slot > 0 || slot < -3 ? -1 : 1),
      });
      passBetween(work, 1);
      moveOn(work);
      return work.film(() => {
        const [held, others] = [work.left.stitches.slice(0, 2), work.left.stitches.slice(2, 4)];
        work.quickly(() =>
          cable(work, side, {
            slip: ['Slip two', 'Slip the next two stitches on to the cable needle, as if to purl.'],
            hold: ['Hold', `Let the cable needle hang ${where}.`],
            knit: [
              'Knit two',
              'Knit the next two stitches from the {left} needle. They will feel tight.',
            ],
            back: [
              'Put back',
              'Slip the waiting pair back on to the {left} needle, without turning them.',
            ],
            finish: ['Knit two', 'Knit those two as well.'],
          }),
        );
        work.say(`The two pairs have changed places. The one on top leans to the ${lean}.`);
        work.play(0.7, glide<'origin'>(work, 'origin', [13, -4, 5]));
        for (const {loop} of [...held, ...others]) expectTwist(work, loop, 1, false);
        expectCrossed(work, side > 0 ? held : others, side > 0 ? others : held);
      });
    },
  };
}

export const CABLES: Record<string, Technique> = {
  'cable-front': crossing(1, 'Cable four front', 'in front of the work', '{left}'),
  'cable-back': crossing(-1, 'Cable four back', 'behind the work', '{right}'),
};
