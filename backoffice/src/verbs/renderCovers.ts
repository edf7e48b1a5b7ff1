import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {contactSheet, renderCover} from '@loopling/render/pictures';
import {checkPattern} from '../catalogue/checks/pattern';
import {CONTENT, coverPaths, patternPaths, WORK_FOLDER} from '../catalogue/folders';
import {coverName, coverPath} from '../catalogue/pictures';

const idOf = (path: string) => basename(path).split('.')[0]!;

/** Removes the covers that these replace, and those whose pattern is gone. */
async function sweep(current: string[]) {
  const redrawn = new Set(current.map(idOf));
  const patterns = new Set(patternPaths(CONTENT).map(idOf));
  for (const path of coverPaths(CONTENT)) {
    if (redrawn.has(idOf(path)) ? !current.includes(path) : !patterns.has(idOf(path)))
      await rm(path);
  }
}

export async function renderCovers(
  paths: string[],
  {draft = false, sheet}: {draft?: boolean; sheet?: string},
) {
  const covers: string[] = [];
  for (const path of paths.length > 0 ? paths : patternPaths(CONTENT)) {
    const {file, problems} = checkPattern(path);
    if (!file || problems.length > 0) {
      console.log(JSON.stringify({error: problems.join('\n')}));
      process.exitCode = 1;
      continue;
    }
    const cover = draft ? join(WORK_FOLDER, 'drafts', coverName(file)) : coverPath(file);
    covers.push(cover);
    if (existsSync(cover)) continue;
    const picture = await renderCover(file.subject, {draft});
    await mkdir(dirname(cover), {recursive: true});
    await writeFile(cover, picture);
    console.log(JSON.stringify({cover: basename(cover), bytes: picture.length}));
  }
  if (!draft) await sweep(covers);
  if (!sheet) return;
  const pictures = await Promise.all(
    covers.map(async cover => ({image: await readFile(cover), label: idOf(cover)})),
  );
  await writeFile(sheet, await contactSheet(pictures));
}
