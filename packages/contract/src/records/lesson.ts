import {z} from 'zod';
import {idSchema} from '../fields';
import {stampedSchema} from './stamped';

export const TENTHS_A_SECOND = 10;
const MOST_STRETCHES = 200;

/** Its id is the lesson's. */
export const lessonProgressSchema = stampedSchema.extend({
  userId: idSchema.nullable(),
  lessonId: idSchema,
  watchedFraction: z.number().min(0).max(1),
  completed: z.boolean(),
  durationSec: z.int().min(1),
  /** The stretches of the video that were played, from and to, in tenths of a second. */
  watched: z.array(z.tuple([z.int().min(0), z.int().min(0)])).max(MOST_STRETCHES),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const lessonRecords = {lessonProgress: lessonProgressSchema};

type Viewing = Pick<LessonProgress, 'watched' | 'watchedFraction' | 'completed'>;
type Stretch = Viewing['watched'][number];

const lengthOf = ([from, to]: Stretch) => to - from;
const byStart = (one: Stretch, other: Stretch) => one[0] - other[0];

function joined(stretches: Stretch[], end: number) {
  const apart: Stretch[] = [];
  for (const [from, until] of stretches.sort(byStart)) {
    const [last, to] = [apart.at(-1), Math.min(until, end)];
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else if (from < to) apart.push([from, to]);
  }
  return apart
    .sort((one, other) => lengthOf(other) - lengthOf(one))
    .slice(0, MOST_STRETCHES)
    .sort(byStart);
}

/** Progress with another viewing added. A moment counts once, and nothing goes backwards. */
export function withViewing<Progress extends Viewing & {durationSec: number}>(
  progress: Progress,
  {watched: more = [], watchedFraction = 0, completed = false}: Partial<Viewing>,
): Progress {
  const end = progress.durationSec * TENTHS_A_SECOND;
  const watched = joined([...progress.watched, ...more], end);
  const played = watched.reduce((sum, stretch) => sum + lengthOf(stretch), 0);
  return {
    ...progress,
    watched,
    watchedFraction: Math.max(played / end, progress.watchedFraction, watchedFraction),
    completed: progress.completed || completed,
  };
}
