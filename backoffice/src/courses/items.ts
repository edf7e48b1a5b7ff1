import {basename} from 'node:path';
import {techniqueVideoId, type Course, type Lesson, type VideoCard} from '@loopling/contract';
import {pictureUrl, type Catalogue, type PatternBody} from '@loopling/server/catalogue/items';
import {patternVideos, type Footage, type Library} from '@loopling/server/videos';
import {videoItem} from '../videos/techniques';
import {techniquesOf, type CheckedCourse} from './check';
import {resultPath, type LessonFile} from './lessonFile';

/** Adds a course, its lessons, and the videos and pictures that are theirs alone. */
export function addCourse(
  {items, files}: Catalogue,
  {course, lessons}: CheckedCourse,
  project: PatternBody,
  library: Library,
) {
  const {id: courseId, craft, colours} = course;
  const cover = project.imageUrls[0]!;

  function pictureOf(lesson: LessonFile) {
    const drawn = resultPath(lesson);
    if (drawn) {
      files[basename(drawn)] = drawn;
      return pictureUrl(basename(drawn));
    }
    const [clip] = techniquesOf(lesson);
    return clip ? pictureUrl(`${library.get(clip)!.stem}.poster.webp`) : cover;
  }

  function videoOf(lesson: LessonFile, imageUrl: string, premium: boolean): VideoCard {
    const {id, title, header, instructions} = lesson;
    if (header.video === 'project') {
      const {wholeId, screen} = patternVideos(project, library);
      return screen(wholeId!)!;
    }
    const ids = techniquesOf(lesson);
    const footage: Footage =
      ids.length > 0 ? {from: 'clips', ids} : {from: 'rows', instructions, colours};
    const card = {title, craft, topic: course.title, summary: header.result, imageUrl, premium};
    const own = videoItem({...card, id: `lesson-${id}`, kind: 'lesson', footage}, library);
    if (ids.length === 1) return {...own.body, id: techniqueVideoId(ids[0]!)};
    items.push(own);
    return own.body;
  }

  for (const [at, lesson] of lessons.entries()) {
    const {id, title, header, sections, mistakes, instructions} = lesson;
    const premium = course.premium && at > 0;
    const imageUrl = pictureOf(lesson);
    const video = videoOf(lesson, imageUrl, premium);
    const isProject = header.video === 'project';
    const body: Lesson = {
      id,
      courseId,
      order: at + 1,
      title,
      premium,
      videoId: video.id,
      durationSec: video.durationSec,
      sections,
      mistakes,
      result: {imageUrl, caption: header.result},
      practice: isProject ? null : instructions,
      patternId: isProject ? project.id : null,
    };
    items.push({kind: 'lessons', body});
  }

  const body: Course = {
    id: courseId,
    order: course.order,
    title: course.title,
    description: course.description,
    craft,
    lessonIds: course.lessons,
    patternId: project.id,
    imageUrl: cover,
  };
  items.push({kind: 'courses', body});
}
