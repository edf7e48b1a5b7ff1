import {type Vector, lerp, subtract, times} from '../../../maths';
import {type Ring, tween, withLegs} from '../../stage';
import type {Technique} from '../../technique';
import {chain} from '../chain';
import {BOTH_LOOPS, brace} from '../insert';
import {collar, foot, top} from '../places';
import {next} from '../pull';
import {type Placing, catchAndPullUp, goIn, workOff, wrapFirst} from '../stitches';
import type {Crochet} from '../work';
import {ofHeight, rowOf} from './inRow';

const AGAIN: Placing = {
  entry: {...BOTH_LOOPS, hole: [-2, -2.8, 0]},
  where: 'Go into the same stitch.',
};
/** Moves that have been shown once go this much faster. */
const REPEAT_TEMPO = 1.7;

/** Loops that hang side by side on the loop drawn through them all. */
const gathered = (count: number, from: Vector, to: Vector) =>
  times(count, (index): Ring => {
    const [x, , z] = subtract(to, from);
    const centre = lerp(from, to, index / (count - 1));
    return {centre, up: [-0.3, 1, 0], side: [-z, 0, x], radius: 2.9, sweep: 95, legs: 0};
  });

/** Holds the newest loop's legs down under the V, as friction would, so that it stays long. */
function keepLong(work: Crochet, x: number) {
  const {beads, yarn} = work;
  const {apex} = work.held.at(-1)!;
  const {from, to} = withLegs(yarn, work.held.at(-1)!, 0.9);
  const grips = [
    {from, to: apex},
    {from: apex, to},
  ].flatMap((leg, later) => {
    const [lowest] = beads.list(leg).sort((one, other) => beads.at(one)[1] - beads.at(other)[1]);
    return [lowest!, beads.next[lowest!]!].map(bead => {
      const place = work.place([x - 1.5 * later, -2.5, work.toMaker(beads.at(bead))[2]]);
      return Object.assign(yarn.grip(bead), {place: () => place, firmness: 0});
    });
  });
  work.play(0.3, ...grips.map(grip => tween(grip, 'firmness', 0.4)));
}

export const TEXTURED: Record<string, Technique> = {
  puff: {
    ...ofHeight(
      'dc',
      'Puff stitch',
      'Long loops gathered in one stitch make a soft, plump bump.',
      7,
    ),
    perform() {
      const work = rowOf('dc');
      brace(work, work.targets[0]!);
      return work.film(() => {
        [0, -3, -6].forEach((x, made) => {
          work.chapter(made ? 'Twice more' : 'First long loop');
          work.tempo = made ? REPEAT_TEMPO : 1;
          wrapFirst(work, 'hdc');
          goIn(work, made ? AGAIN : {});
          catchAndPullUp(work, [x, 17, 4]);
          keepLong(work, 2 - 2 * made);
        });
        work.tempo = 1;
        work.chapter('Gather the loops');
        workOff(work, [...gathered(6, [-9, 14, -2], [0.5, 16, 3]), top(19.5, 1.5)], [-1, 26, 0]);
        work.chapter('Close the puff');
        work.say('Chain one to close the puff.');
        chain(work, {...top(21, -7), legs: 3}, [-9, 27, 0]);
        next(work);
      });
    },
  },
  bobble: {
    ...ofHeight(
      'dc',
      'Bobble',
      'Unfinished double crochets, closed together, bulge out of the fabric.',
      10,
    ),
    perform() {
      const work = rowOf('dc');
      brace(work, work.targets[0]!);
      const legs = [
        [3, 0],
        [0, -4],
        [-3.5, -4],
        [-6, 1],
      ] as const;
      return work.film(() => {
        legs.forEach(([x, z], made) => {
          work.chapter(made ? 'Three more' : 'An unfinished double crochet');
          work.tempo = made ? REPEAT_TEMPO + 0.3 * made : 1;
          wrapFirst(work, 'dc');
          goIn(work, made ? AGAIN : {});
          catchAndPullUp(work, [x - 3, 12, 5]);
          workOff(work, [foot(5.7, x, z), collar(10, x, 1.4 * z)], [x - 1, 20, 3]);
        });
        work.tempo = 1;
        work.chapter('Close them together');
        workOff(
          work,
          [...gathered(4, [-5.5, 15, -2], [-0.5, 16.5, 2]), top(20, -1)],
          [-3, 26.5, 0],
        );
        work.say('The bobble bulges out at the back, and counts as one stitch.');
        next(work);
      });
    },
  },
};
