import type {Course, LessonCard, LessonProgress, Profile} from '@loopling/contract';

export const ENOUGH_WATCHED = 0.9;

export const isWatched = (progress: LessonProgress | undefined) =>
  (progress?.watchedFraction ?? 0) >= ENOUGH_WATCHED;

export interface CourseStep {
  lesson: LessonCard;
  number: number;
  /** It waits until the lesson before it is complete. */
  state: 'complete' | 'open' | 'waiting';
}

export interface CoursePath {
  course: Course;
  steps: CourseStep[];
  done: number;
  /** Undefined once the course is finished. */
  next: CourseStep | undefined;
}

/** The courses in order, each with how far this user has come. */
export function coursePaths(
  courses: readonly Course[],
  lessons: readonly LessonCard[],
  progress: readonly LessonProgress[],
): CoursePath[] {
  const cards = new Map(lessons.map(lesson => [lesson.id, lesson]));
  const complete = new Set(progress.flatMap(({id, completed}) => (completed ? id : [])));
  return [...courses]
    .sort((one, other) => one.order - other.order)
    .map(course => {
      const steps = course.lessonIds
        .flatMap(id => cards.get(id) ?? [])
        .map((lesson, at, all): CourseStep => {
          const reached = at === 0 || complete.has(all[at - 1]!.id);
          const state = complete.has(lesson.id) ? 'complete' : reached ? 'open' : 'waiting';
          return {lesson, number: at + 1, state};
        });
      return {
        course,
        steps,
        done: steps.filter(({state}) => state === 'complete').length,
        next: steps.find(({state}) => state === 'open'),
      };
    });
}

export const currentPath = (paths: CoursePath[], craft: Profile['craft']) =>
  paths.find(({course, next}) => next && (craft === 'both' || course.craft === craft));
