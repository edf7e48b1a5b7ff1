import {describe, expect, it} from 'vitest';
import {add} from '../../maths';
import {threading} from '../stage';
import {CHAIN_LENGTH, layChain} from './chain';
import {BACK_LOOP, BOTH_LOOPS, insert} from './insert';
import {singleCrochetMotif} from './motifs';
import {HEIGHT, WIDTH, link} from './places';
import {next, pullThrough, seat} from './pull';
import {stitch} from './stitches';
import {startRow} from './swatch';
import {Crochet} from './work';
import {yarnOver} from './yarnOver';

function onAChain() {
  const work = new Crochet();
  const places = [3, 2, 1, 0].map(below => [0, -1.5 - below * CHAIN_LENGTH, 0]);
  layChain(work, places, [
    [0, -60, 0],
    [0, -50, 0],
  ]);
  return work;
}

const inARow = () =>
  startRow(new Crochet(), {ahead: 3, below: [singleCrochetMotif(), singleCrochetMotif()]});

const faultsOf = (work, script) => work.film(() => script(work)).faults.join('\n');

function chainOne(work, {way = 1, length = CHAIN_LENGTH} = {}) {
  yarnOver(work, way);
  pullThrough(work, [link(7)], [0, 16, 1]);
  next(work, 0, [0, length, 0]);
}

describe('a right movement has no faults', () => {
  it('in a chain, which ends as it began', () => {
    const work = onAChain();
    expect(work.filmRepeat(4, () => chainOne(work)).faults).toEqual([]);
  });

  it('in a single crochet', () => {
    expect(faultsOf(inARow(), work => stitch(work, 'sc'))).toBe('');
  });
});

describe('a wrong movement is caught', () => {
  it.each([
    ['one loop instead of both', {...BACK_LOOP, legs: BOTH_LOOPS.legs}],
    ['the stitch after next', {...BOTH_LOOPS, hole: [-WIDTH, -2.6, 0]}],
    ['the row below', {...BOTH_LOOPS, hole: [WIDTH / 2, -2.6 - HEIGHT.sc, 0]}],
  ])('going into %s', (_, entry) => {
    expect(faultsOf(inARow(), work => insert(work, entry))).toMatch(/over the hook/);
  });

  it('yarn wrapped the wrong way', () => {
    expect(faultsOf(onAChain(), work => chainOne(work, {way: -1}))).toMatch(/yarn over the hook/);
  });

  it('a loop left on the hook', () => {
    const faults = faultsOf(onAChain(), work => {
      yarnOver(work);
      seat(work);
      next(work, 0);
    });
    expect(faults).toMatch(/loops left on the hook/);
  });

  it('a loop that was never drawn through', () => {
    const work = onAChain();
    yarnOver(work);
    seat(work);
    expect(threading(work.yarn, work.held[0], work.held[1])).toEqual([0, 0]);
  });

  it('a hook that jumps out of its loop', () => {
    const faults = faultsOf(onAChain(), work => {
      work.hook.pose = {...work.hook.pose, tip: add(work.hook.pose.tip, [0, 12, 0])};
      work.play(0.2);
    });
    expect(faults).toMatch(/a tool jumped/);
  });

  it('an end that is not the start moved on by one stitch', () => {
    const work = onAChain();
    const lengths = [CHAIN_LENGTH, CHAIN_LENGTH, CHAIN_LENGTH, CHAIN_LENGTH, CHAIN_LENGTH + 1];
    const {faults} = work.filmRepeat(4, () => chainOne(work, {length: lengths.shift()}));
    expect(faults.join()).toMatch(/from the start/);
  });
});
