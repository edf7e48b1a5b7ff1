import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {clipsIn, MOST_STITCHES, scenesOf, stitchesIn} from '@loopling/render';
import type {Library} from '@loopling/server/videos';
import {checkNumbering, checkRows} from '../catalogue/checks/rows';
import {checkFlatness, checkPlacement} from '../catalogue/checks/shape';
import {coursePaths} from '../catalogue/folders';
import type {PatternFile} from '../catalogue/patternFile';
import {checkFile, describe, type Problem} from '../catalogue/source';
import type {WrittenFile} from '../catalogue/writtenFile';
import {readCourseFile, type CourseFile} from './courseFile';
import {readLessonFile, resultPath, type LessonFile} from './lessonFile';

function checkPractice({subject, ...file}: LessonFile) {
  const faults = checkRows(file);
  if (faults.length > 0 || !subject) return faults;
  return [checkNumbering, checkFlatness, checkPlacement].flatMap(check => [
    ...check({...file, subject}),
  ]);
}

const checkListing = ({lessonPaths, lineOf}: CourseFile): Problem[] =>
  lessonPaths.flatMap((path, at) =>
    existsSync(path) ? [] : {line: lineOf('lessons', at), cause: 'This lesson has no file.'},
  );

const checkCourse = (path: string) => checkFile(path, readCourseFile, checkListing);

const checkLessonOf = (course: CourseFile, path: string) =>
  checkFile(path, () => readLessonFile(path, course), checkPractice);

/** A lesson by itself, without regard to what was taught before it. */
export function checkLesson(path: string) {
  const {file: course, problems} = checkCourse(join(dirname(path), 'course.yaml'));
  return course ? checkLessonOf(course, path) : {file: null, problems};
}

function* checkTaught(file: WrittenFile, taught: Set<string>, library: Library): Iterable<Problem> {
  const known = new Set(taught);
  for (const [step, scenes] of scenesOf(file.sized[0]!.instructions).entries()) {
    const line = file.lineOf.steps[step]![0]!;
    if (!scenes) yield {line, cause: 'This step has a stitch that no clip shows.'};
    for (const clip of [...clipsIn(scenes ?? [])].filter(id => !known.has(id))) {
      known.add(clip);
      const title = library.get(clip)?.title ?? clip;
      yield {line, cause: `This step uses "${title}" (${clip}) before a lesson has taught it.`};
    }
  }
}

function* checkRendered(lesson: LessonFile, library: Library): Iterable<Problem> {
  const picture = resultPath(lesson);
  if (picture && !existsSync(picture))
    yield {
      line: lesson.lineOf.header('result'),
      cause: 'Its picture is missing or stale. Run: npm run backoffice -- render results',
    };
  for (const clip of techniquesOf(lesson).filter(id => !library.has(id)))
    yield {line: lesson.lineOf.header('video'), cause: `The clip "${clip}" is not rendered.`};
}

function* checkProject(course: CourseFile, {header, sized}: PatternFile): Iterable<Problem> {
  const line = course.lineOf('project');
  if (header.week !== undefined || header.date || (header.premium && !course.premium))
    yield {line, cause: 'The project must be open to whoever can take the course.'};
  if (stitchesIn(scenesOf(sized[0]!.instructions).flatMap(step => step ?? [])) > MOST_STITCHES)
    yield {line, cause: `The project has over ${MOST_STITCHES} stitches, too many for one video.`};
}

/** A lesson teaches only the clips that it names, whatever else its video may show. */
export const techniquesOf = ({header: {video}}: LessonFile) => (Array.isArray(video) ? video : []);

/**
 * Reads the courses in order, with whatever would be wrong for a learner. In a `partial` catalogue,
 * the courses whose project is missing are left out.
 */
export function checkCourses(
  content: string,
  projectOf: (id: string) => PatternFile | undefined,
  library: Library,
  {partial = false} = {},
) {
  const checked = coursePaths(content).map(checkCourse);
  const problems = checked.flatMap(each => each.problems);
  const report = ({path}: {path: string}, found: Iterable<Problem>) =>
    problems.push(...Array.from(found, problem => describe(path, problem)));
  const inOrder = checked
    .flatMap(each => (each.file && each.problems.length === 0 ? each.file : []))
    .sort((a, b) => a.order - b.order)
    .map(course => ({course, project: projectOf(course.project)}));
  if (partial) inOrder.length = inOrder.findLastIndex(({project}) => project) + 1;

  const taughtIn = {crochet: new Set<string>(), knit: new Set<string>()};
  const names = new Set<string>();
  const courses = inOrder.flatMap(({course, project}) => {
    const taught = taughtIn[course.craft];
    const read = course.lessonPaths.map(path => checkLessonOf(course, path));
    problems.push(...read.flatMap(each => each.problems));
    const lessons = read.flatMap(({file}) => file ?? []);
    for (const lesson of lessons) {
      if (names.has(lesson.id)) report(lesson, [{line: 1, cause: 'Another lesson has this name.'}]);
      names.add(lesson.id);
      for (const clip of techniquesOf(lesson)) taught.add(clip);
      report(lesson, checkRendered(lesson, library));
      const worked = lesson.header.video === 'project' ? project : lesson;
      if (worked) report(worked, checkTaught(worked, taught, library));
    }
    if (project) report(course, checkProject(course, project));
    else if (!partial)
      report(course, [{line: course.lineOf('project'), cause: 'There is no such pattern.'}]);
    return project ? {course, project, lessons} : [];
  });
  return {courses, problems};
}

export type CheckedCourse = ReturnType<typeof checkCourses>['courses'][number];
