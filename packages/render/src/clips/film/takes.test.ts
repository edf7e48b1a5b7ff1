import {describe, expect, it} from 'vitest';
import {times} from '../../maths';
import {CLIP_FORMAT} from '../manifest';
import {describeTake, quickTake, slowTake} from './takes';

const {fps} = CLIP_FORMAT;
const second = (caption, more) =>
  times(fps, step => ({caption, chapter: 'One', step, movement: 1, quick: false, ...more}));

describe('the slow take', () => {
  it('waits on the last frame of a move until its caption has been read', () => {
    const take = slowTake([...second('x'.repeat(48)), ...second('Pull.', {chapter: 'Two'})]);
    const {cues, chapters, duration} = describeTake(take);
    expect(cues.map(({start, end}) => [start, end])).toEqual([
      [0, 3],
      [3, 4],
    ]);
    expect(chapters).toEqual([
      {start: 0, label: 'One'},
      {start: 3, label: 'Two'},
    ]);
    expect(duration).toBe(4);
    expect(take[3 * fps - 1].step).toBe(fps - 1);
  });
});

describe('the quick take', () => {
  const labels = {caption: 'Chain', chapter: 'Chain'};

  it('leaves pauses out and ends on the last frame', () => {
    const take = quickTake([...second('a', {movement: 0}), ...second('b')], 0.5, labels);
    expect(take).toHaveLength(fps / 2);
    expect(take.every(({movement, caption}) => movement && caption === 'Chain')).toBe(true);
    expect(take.at(-1).step).toBe(fps - 1);
  });

  it('keeps to the part that the script chose', () => {
    const take = quickTake([...second('a', {quick: true}), ...second('b')], 0.5, labels);
    expect(take.every(({quick}) => quick)).toBe(true);
  });
});
