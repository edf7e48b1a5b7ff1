import {type Vector, add} from '../../../maths';
import {COLOURS, type Grip, along, around, through, tween} from '../../stage';
import {STITCH_LEGEND, type Technique} from '../../technique';
import {FRONT_LEG, fabricOver, light, singleOut} from '../insert';
import {singleCrochetMotif} from '../motifs';
import {HEIGHT, WIDTH, foot, top} from '../places';
import {next, pullUp} from '../pull';
import {slipStitch, stitch, workOff} from '../stitches';
import {layRow, startRow} from '../swatch';
import {Crochet, RESTING_ROLL} from '../work';
import {yarnOver} from '../yarnOver';
import {ofHeight} from './inRow';

const ROUND_LEGEND = {...STITCH_LEGEND, row: 'This round', earlier: 'Earlier rounds'};
const tube = () => new Crochet(HEIGHT.sc, 38);

/** Threads the hook up through the front loops of the next two stitches. */
function underTwoFrontLoops(work: Crochet) {
  const {hook, targets} = work;
  const pair = targets.slice(0, 2);
  const move = (
    seconds: number,
    point: Vector,
    at: number,
    yaw: number,
    pitch: number,
    loopAt: number,
  ) => {
    const pose = through(work.place(point), at, yaw + work.turn, pitch, RESTING_ROLL);
    work.play(seconds, hook.moveTo(pose), ...work.slide(loopAt), tween(work, 'lean', 45));
  };
  const [first, second] = pair.map(loop => singleOut(work, loop, FRONT_LEG)) as [Grip[], Grip[]];
  work.say('Go up under the front loop only of the next stitch.');
  light(work, ...pair);
  move(0.6, [4, 3, 9], 0, 35, -5, 7);
  move(0.6, [0, 0.6, 0], -6, 50, -36, 7);
  move(0.7, [0, 0.6, 0], 8, 50, -36, 16);

  work.say('With no yarn over, swing down and go under the next front loop too.');
  // The notch keeps the first loop from sliding off while the tip looks for the second.
  const keeper = first[1]!;
  for (const grip of first) grip.firmness = 0;
  keeper.place = () => add(along(hook.pose, 7.5), around(hook.pose, 75), 3.3);
  work.play(0.2, tween(keeper, 'firmness', 1));
  move(0.6, [-1, 1.5, 6], 7.5, 14, 0, 15);
  move(0.6, [-WIDTH, 0, 0], -6, 44, -25, 14);
  move(0.4, [-WIDTH, 0.2, 0], 0, 44, -28, 18);
  for (const grip of [keeper, ...second]) grip.firmness = 0;
  move(0.9, [-9, 3, 3], 16, 26, -16, 32);
  const over = fabricOver(work, 6, 80).sort();
  work.expect('the loops on the hook', over, pair.map(({name}) => name + FRONT_LEG).sort());
  work.hole = along(hook.pose, 22);
}

export const IN_ROUNDS: Record<string, Technique> = {
  'join-round': {
    ...ofHeight('sc', 'Joining a round', 'A slip stitch in its first stitch closes a round.', 2),
    legend: ROUND_LEGEND,
    quick: {seconds: 2, caption: 'Slip stitch to join'},
    perform() {
      const work = tube();
      const first = layRow(work, singleCrochetMotif(), 6, COLOURS.row, point =>
        add(point, [-1, 0, 0]),
      );
      startRow(work, {ahead: 7, behind: 5});
      next(work, 0, [4, HEIGHT.sc, 0]);
      work.targets = first.tops;
      return work.film(() => {
        work.chapter('Find the first stitch');
        work.say('You are back where the round began. Find the V of its first stitch.');
        light(work, first.tops[0]!);
        slipStitch(
          work,
          {where: 'Go in under both of its loops.'},
          {...top(4, -1, 2.5), legs: 3},
          [-2, 11.5, 2],
        );
        work.say('The round is closed. The slip stitch does not count as a stitch.');
        next(work, 1, [0, 0, 0]);
      });
    },
  },
  'inv-dec': {
    ...ofHeight(
      'sc',
      'Invisible decrease',
      'The decrease for toys: it leaves no bump and no gap.',
      3.5,
    ),
    legend: ROUND_LEGEND,
    perform() {
      const work = startRow(tube(), {ahead: 9, behind: 4});
      stitch(work, 'sc');
      next(work);
      return work.film(() => {
        work.chapter('Two front loops');
        underTwoFrontLoops(work);
        work.chapter('Pull up a loop');
        work.say('Yarn over, from back to front.');
        yarnOver(work);
        work.say('Pull through both front loops: two loops on the hook.');
        pullUp(work, [-4, 12, 4], 7);
        work.chapter('Pull through');
        workOff(work, [foot(6, -5, 1.5), {...top(HEIGHT.sc, -5), legs: 9}], [-7, 16, 0]);
        work.say('Two stitches have become one.');
        next(work, 2, [-1.5 * WIDTH, 0, 0]);
      });
    },
  },
};
