import {basename, dirname, join} from 'node:path';
import {idSchema} from '@loopling/contract';
import {CRAFTS} from '@loopling/craft';
import {z} from 'zod';
import {readLines, readYaml} from '../catalogue/source';
import {swatchColoursSchema} from '../videos/tutorialFile';

const courseFileSchema = z.strictObject({
  order: z.int().min(1),
  title: z.string().min(1),
  description: z.string().min(1),
  craft: z.enum(CRAFTS),
  premium: z.boolean().default(false),
  project: idSchema,
  colours: swatchColoursSchema,
  lessons: z.array(idSchema).min(1),
});

/** Throws `Unreadable`. */
export function readCourseFile(path: string) {
  const {value, lineOf} = readYaml(readLines(path), 1, courseFileSchema);
  const folder = dirname(path);
  const lessonPaths = value.lessons.map(id => join(folder, `${id}.md`));
  return {...value, id: basename(folder), path, lessonPaths, lineOf};
}

export type CourseFile = ReturnType<typeof readCourseFile>;
