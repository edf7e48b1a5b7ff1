import {cos, sin, times} from '../../../maths';
import {COLOURS, glide, handOver, strandsOver, threading, tween} from '../../stage';
import {STITCH_LEGEND, type Technique, camerasOn} from '../../technique';
import {CHAIN_LENGTH, type ChainPlace, chain, layChain} from '../chain';
import {BACK_LEG, type Entry, light} from '../insert';
import {HEIGHT, WIDTH, carried, link, top} from '../places';
import {next, pullThrough} from '../pull';
import {slipStitch, stitch} from '../stitches';
import {Crochet} from '../work';
import {yarnOver} from '../yarnOver';
import {ofHeight} from './inRow';

const CHAIN_LEGEND = {working: STITCH_LEGEND.working, row: 'The chain'};
const TOP_LOOP: Entry = {hole: [0, -1.4, 0], pitch: 0, legs: [BACK_LEG]};

/** A foundation chain for some stitches, and the one more that stands up at its end. */
function foundation(stitches: number) {
  const work = new Crochet();
  const start = 2.5 - WIDTH * (stitches - 1);
  const lying = times(stitches, (index): ChainPlace => [start + WIDTH * index, -2.8, -90]);
  const tail = [
    [start - 26, -34, 0],
    [start - 27, -2, 0],
  ] as const;
  const links = layChain(work, [...lying, [11.5, 3.5, -30]], tail, COLOURS.earlier).reverse();
  work.targets = links.slice(1);
  return {work, turning: links[0]!};
}

function intoChain(work: Crochet, where?: string) {
  stitch(work, 'sc', {entry: TOP_LOOP, where}, false);
  next(work);
}

/** Turns the work under the hook, about the chain that has just been made. */
function turnOver(work: Crochet) {
  const {yarn, hook} = work;
  const [turning, held] = yarn.loops.slice(-2);
  const row = work.ownLoops.slice(0, -2);
  const upright = link(HEIGHT.sc + 7);
  turning!.ring = () => carried(upright, work.place);
  work.play(2, tween(work, 'turn', -180), () => (hook.pose = work.above([0, HEIGHT.sc + 16, 1])));
  work.expect('yarn over the hook', strandsOver(yarn, hook.pose, 5), `${held!.name}+`);
  work.expect('the turning chain', threading(yarn, turning!, held!), [1, -1]);

  work.targets = row.filter((_, index) => index % 2 === 0).reverse();
  work.ownLoops = [turning!, held!];
  const from = work.resting(upright);
  const to = work.resting(link(HEIGHT.sc + 6, 4));
  work.play(
    0.9,
    handOver(turning!, to, from),
    hook.moveTo(work.above([3, HEIGHT.sc + 15, 1])),
    ...work.moveOn([-WIDTH / 2, HEIGHT.sc, 0]),
    glide(work, 'finger', work.fingerFor([0, 0, 0])),
    ...row.map(loop => glide(loop, 'colour', COLOURS.earlier)),
  );
}

export const STARTING: Record<string, Technique> = {
  ch: {
    ...ofHeight(
      'sc',
      'Chain',
      'Nearly all crochet starts with a chain, one loop through another.',
      1.5,
    ),
    legend: CHAIN_LEGEND,
    cameras: camerasOn([0, 4, 0], 58, {
      side: {azimuth: -55, elevation: 20},
      close: {target: [0, 9, 0], elevation: 35},
    }),
    perform() {
      const work = new Crochet();
      const places = times(6, (index): ChainPlace => [0, -1.5 - CHAIN_LENGTH * (5 - index), 0]);
      layChain(work, places, [
        [0, -80, 0],
        [0, -70, 0],
      ]);
      const script = () => {
        work.chapter('Yarn over');
        work.say('Dip the hook under the yarn, so it lies over it from back to front.');
        yarnOver(work);
        work.chapter('Pull through');
        work.say('Turn the notch down and pull through the loop.');
        pullThrough(work, [link(7)], [0, 16, 1]);
        work.say('Each V is one chain.');
        next(work, 0, [0, CHAIN_LENGTH, 0]);
      };
      return work.filmRepeat(4, script, 3);
    },
  },
  'sc-in-chain': {
    ...ofHeight(
      'sc',
      'Working into the chain',
      'The first row goes into the chain, one stitch in each V.',
    ),
    legend: {...STITCH_LEGEND, earlier: 'The chain'},
    quick: {seconds: 2.5, caption: 'Single crochet in the next chain'},
    cameras: camerasOn([1, 5, 0], 59, {front: {elevation: 6}, close: {span: 44, elevation: 26}}),
    perform() {
      const {work, turning} = foundation(8);
      return work.film(() => {
        work.chapter('Second chain from the hook');
        work.say('The loop on the hook never counts. Pass over the first chain.');
        light(work, turning);
        work.say('This is the second chain from the hook.');
        work.play(0.4, tween(turning, 'glow', 0), tween(work.targets[0]!, 'glow', 1));
        intoChain(work, 'Go into the middle of its V, under the top loop.');
        work.chapter('The next chain');
        work.quickly(() => intoChain(work, 'Go into the next chain in the same way.'));
      });
    },
  },
  'turn-crochet': {
    ...ofHeight(
      'sc',
      'Turning your crochet',
      'A chain lifts the hook to the height of the next row.',
    ),
    quick: {seconds: 2, caption: 'Turn'},
    cameras: camerasOn([1, 10, 0], 72, {
      side: {azimuth: -55, elevation: 28},
      close: {span: 54, elevation: 42},
    }),
    perform() {
      const {work} = foundation(5);
      for (let count = 0; count < 4; count++) intoChain(work);
      stitch(work, 'sc', {entry: TOP_LOOP});
      next(work, 1, [0, 0, 0]);
      work.play(0.5, glide(work, 'finger', [-22, 28, -27]));
      return work.film(() => {
        work.chapter('Turning chain');
        work.say('At the end of the row, chain one. Taller stitches need more chains.');
        chain(work, link(HEIGHT.sc + 7), [0, HEIGHT.sc + 16, 1]);
        work.chapter('Turn');
        work.say('Keep the hook still, and turn the work like a page.');
        work.quickly(() => turnOver(work));
        work.chapter('First stitch');
        stitch(work, 'sc', {where: 'Pass over the chain, and go under the very first V.'}, false);
        next(work);
      });
    },
  },
  'chain-ring': {
    ...ofHeight(
      'sc',
      'Joining a chain into a ring',
      'A ring of chains is the open middle of a square or a flower.',
      2,
    ),
    legend: {...CHAIN_LEGEND, target: 'The first chain'},
    cameras: camerasOn([2, -7, 0], 66, {
      side: {azimuth: -55, elevation: 28},
      close: {target: [2, 2, 0], span: 44},
    }),
    perform() {
      const work = new Crochet();
      const places = times(7, (index): ChainPlace => {
        const angle = 100 + 42 * index;
        return [11.5 * cos(angle), 11.5 * sin(angle) - 14, angle - 16];
      });
      work.targets = layChain(work, places, [
        [34, -40, -12],
        [30, -2, -6],
      ]);
      work.play(0.8, work.hook.moveTo(work.above([15, -5, 10])));
      return work.film(() => {
        const where = 'Curl the chain round, and go into the first chain you made.';
        slipStitch(
          work,
          {entry: {...TOP_LOOP, hole: [1, -1.4, 0]}, where},
          top(1, 2, 5),
          [0, 9, 5],
        );
        work.say('The ring is closed. Work into its middle.');
        next(work, 1, [0, 0, 0]);
      });
    },
  },
};
