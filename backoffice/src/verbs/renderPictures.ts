import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {contactSheet, renderCover} from '@loopling/render/pictures';
import {checkPattern} from '../catalogue/checks/pattern';
import {
  CONTENT,
  filesIn,
  lessonPaths,
  patternPaths,
  tutorialPaths,
  WORK_FOLDER,
} from '../catalogue/folders';
import {coverName} from '../catalogue/pictures';
import {checkLesson} from '../courses/check';
import {checkTutorial} from '../videos/tutorials';

/** By their folder in the content. */
const GALLERIES = {
  covers: {sourcesIn: patternPaths, check: checkPattern, print: {}},
  swatches: {sourcesIn: tutorialPaths, check: checkTutorial, print: {size: 400}},
  results: {sourcesIn: lessonPaths, check: checkLesson, print: {size: 560}},
};

const idOf = (path: string) => basename(path).split('.')[0]!;

/** Removes the pictures that these replace, and those whose source is gone. */
async function sweep(folder: string, sources: string[], current: string[]) {
  const redrawn = new Set(current.map(idOf));
  const wanted = new Set(sources.map(idOf));
  for (const path of filesIn(folder, /\.webp$/)) {
    if (redrawn.has(idOf(path)) ? !current.includes(path) : !wanted.has(idOf(path))) await rm(path);
  }
}

export async function renderPictures(
  gallery: keyof typeof GALLERIES,
  paths: string[],
  {draft = false, sheet}: {draft?: boolean; sheet?: string},
) {
  const {sourcesIn, check, print} = GALLERIES[gallery];
  const folder = draft ? join(WORK_FOLDER, 'drafts') : join(CONTENT, gallery);
  const drawn: string[] = [];
  for (const path of paths.length > 0 ? paths : sourcesIn(CONTENT)) {
    const {file, problems} = check(path);
    if (!file || problems.length > 0) {
      console.log(JSON.stringify({error: problems.join('\n')}));
      process.exitCode = 1;
      continue;
    }
    const {id, subject} = file;
    if (!subject) continue;
    const cover = join(folder, coverName({id, subject}));
    drawn.push(cover);
    if (existsSync(cover)) continue;
    const picture = await renderCover(subject, {...print, draft});
    await mkdir(dirname(cover), {recursive: true});
    await writeFile(cover, picture);
    console.log(JSON.stringify({cover: basename(cover), bytes: picture.length}));
  }
  if (!draft) await sweep(folder, sourcesIn(CONTENT), drawn);
  if (!sheet) return;
  const pictures = await Promise.all(
    drawn.map(async cover => ({image: await readFile(cover), label: idOf(cover)})),
  );
  await writeFile(sheet, await contactSheet(pictures));
}
