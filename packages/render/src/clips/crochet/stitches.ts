// Whole stitches and their common parts, each with what a teacher would say.
import type {Vector} from '../../maths';
import type {Ring} from '../stage';
import {BOTH_LOOPS, type Entry, insert} from './insert';
import {HEIGHT, collar, foot, post, top} from './places';
import {pullOut, pullThrough, pullUp, seat} from './pull';
import type {Crochet} from './work';
import {yarnOver} from './yarnOver';

export type Kind = keyof typeof HEIGHT;

export interface Placing {
  entry?: Entry;
  /** How many stitches beyond the next it is worked. */
  ahead?: number;
  /** Where its post stands, if not straight above the place worked into. */
  x?: number;
  /** The caption for going in. */
  where?: string;
}

const WRAPS = {sc: 0, hdc: 1, dc: 1, tr: 2};
const NUMBERS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven'];

/** The yarn overs that a tall stitch begins with. */
export function wrapFirst(work: Crochet, kind: Kind) {
  for (let wrap = 0; wrap < WRAPS[kind]; wrap++) {
    const first = work.held.length > 1 ? 'Yarn over.' : 'First yarn over, from back to front.';
    work.say(wrap ? 'Yarn over a second time.' : first);
    yarnOver(work);
    seat(work);
  }
}

export function catchAndPullUp(work: Crochet, end: Vector) {
  work.say(work.held.length > 1 ? 'Yarn over.' : 'Yarn over, from back to front.');
  yarnOver(work);
  work.say(`Pull up a loop: ${NUMBERS[work.held.length + 1]} loops on the hook.`);
  pullUp(work, end);
}

export function goIn(work: Crochet, {entry = BOTH_LOOPS, ahead, where}: Placing) {
  work.say(where ?? 'Go in under both loops of the next V.');
  insert(work, entry, ahead);
}

/** Yarns over and pulls through one loop for each resting place. */
export function workOff(work: Crochet, rests: Ring[], end: Vector) {
  const left = work.held.length - rests.length;
  const all = rests.length === 2 ? 'both' : `all ${NUMBERS[rests.length]}`;
  work.say('Yarn over again.');
  yarnOver(work);
  work.say(
    left
      ? `Pull through the first two loops only: ${NUMBERS[left + 1]} remain.`
      : `Turn the notch down and pull through ${all} loops.`,
  );
  pullThrough(work, rests, end);
}

/** Works off the loops of a stitch that has been pulled up. Its foot stands at `base`. */
export function finish(work: Crochet, kind: Kind, [x, y, z]: Vector = [0, 0, 0]) {
  const height = HEIGHT[kind] + y;
  const before = work.toMaker(work.held[0]!.root!())[0];
  const vee = {...top(height, x, z / 2), legs: Math.max(2, Math.min(9, before - x - 5.6))};
  if (kind === 'dc' || kind === 'tr') {
    // Round a post, nothing else draws the yarn over closed.
    const wound = {...collar(y + 10, x, z), ...(z ? {sweep: 140} : {})};
    workOff(work, [foot(y + 5.7, x, z), wound], [x, y + 19, z + 3 * Math.sign(work.yaw)]);
  }
  if (kind === 'tr') workOff(work, [post(y + 15, x), collar(y + 19.3, x)], [x, y + 28, 3]);
  const below = {
    sc: [foot(y + 5.7, x)],
    hdc: [foot(y + 6, x), collar(y + 10.5, x)],
    dc: [post(height - 3.8, x, 0.7 * z)],
    tr: [post(height - 3.8, x)],
  };
  workOff(work, [...below[kind], vee], [x - 2, height + 6.5, z / 2]);
}

/** One whole stitch. Unless `inChapters`, it belongs to the chapter under way. */
export function stitch(work: Crochet, kind: Kind, placing: Placing = {}, inChapters = true) {
  const {x = 0} = placing;
  const chapter = (label: string) => inChapters && work.chapter(label);
  chapter('Yarn over');
  wrapFirst(work, kind);
  chapter('Go in');
  goIn(work, placing);
  chapter('Pull up a loop');
  catchAndPullUp(work, [x, kind === 'hdc' ? 13 : 11.5, 3]);
  chapter('Pull through');
  finish(work, kind, [x, 0, 0]);
}

export function slipStitch(work: Crochet, placing: Placing, rest: Ring, end: Vector) {
  work.chapter('Go in');
  goIn(work, placing);
  work.chapter('Pull through');
  work.say('Yarn over, from back to front.');
  yarnOver(work);
  work.say('Pull the yarn through to the front…');
  pullOut(work, [end[0] - 3, end[1] - 4, 3]);
  work.say('…and straight on through the loop on the hook.');
  pullThrough(work, [rest], end);
}
