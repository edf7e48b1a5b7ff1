import {TENTHS_A_SECOND, withViewing, type LessonCard} from '@loopling/contract';
import {isWatched} from '@utils/learn/courses';
import type {Stretch} from '@utils/player/timeline';
import {z} from 'zod';
import {defineSetting} from './settings';
import type {Store} from './store';

export function addPlayed(
  store: Store,
  {id, durationSec}: Pick<LessonCard, 'id' | 'durationSec'>,
  {start, end}: Stretch,
) {
  const [from, to] = [Math.round(start * TENTHS_A_SECOND), Math.round(end * TENTHS_A_SECOND)];
  const stored = store.get('lessonProgress', id);
  if (from >= to || stored?.watched.some(known => known[0] <= from && to <= known[1])) return;
  const unseen = {
    id,
    userId: null,
    lessonId: id,
    watchedFraction: 0,
    completed: false,
    watched: [],
  };
  const progress = {...(stored ?? unseen), durationSec};
  store.save('lessonProgress', withViewing(progress, {watched: [[from, to]]}));
}

export function completeLesson(store: Store, id: string) {
  if (isWatched(store.get('lessonProgress', id)))
    store.update('lessonProgress', id, {completed: true});
}

export const readAloudSetting = defineSetting({
  name: 'readAloud',
  scope: 'device',
  schema: z.boolean(),
  initial: false,
});
