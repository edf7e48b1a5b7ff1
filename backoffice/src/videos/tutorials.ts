import {existsSync} from 'node:fs';
import {clipsIn, scenesOf} from '@loopling/render';
import {pictureUrl} from '@loopling/server/catalogue/items';
import type {Library} from '@loopling/server/videos';
import {checkNumbering, checkRows} from '../catalogue/checks/rows';
import {checkFlatness, checkPlacement} from '../catalogue/checks/shape';
import {identityOf} from '../catalogue/checks/twins';
import type {Prepared} from '../catalogue/entries';
import {coverName} from '../catalogue/pictures';
import {checkFile, describe, type Problem} from '../catalogue/source';
import {slotsOf} from '../catalogue/stitches';
import {videoItem} from './techniques';
import {readTutorialFile, swatchPath, type TutorialFile} from './tutorialFile';

function* checkOpening({header, description, sized, lineOf}: TutorialFile): Iterable<Problem> {
  if (!description) yield {line: lineOf.title, cause: 'Under the title, say what it is good for.'};
  if (!header.multiple) return;
  const {of, plus} = header.multiple;
  const count = slotsOf(sized[0]!.pieces[0]!.work[0]!);
  if ((count - plus) % of !== 0)
    yield {
      line: lineOf.header('multiple'),
      cause: `The swatch starts with ${count}, which is not a multiple of ${of}, plus ${plus}.`,
    };
}

const CHECKS = [checkOpening, checkNumbering, checkFlatness, checkPlacement];

function problemsOf(file: TutorialFile) {
  const faults = checkRows(file);
  return faults.length > 0 ? faults : CHECKS.flatMap(check => [...check(file)]);
}

export const checkTutorial = (path: string) => checkFile(path, readTutorialFile, problemsOf);

/** Its swatch is drawn, and every move has a clip. */
function* checkRendered(file: TutorialFile, library: Library): Iterable<Problem> {
  if (!existsSync(swatchPath(file)))
    yield {
      line: file.lineOf.title,
      cause: 'Its swatch is missing or stale. Run: npm run backoffice -- render swatches',
    };
  for (const [step, scenes] of scenesOf(file.instructions).entries()) {
    const line = file.lineOf.steps[step]![0]!;
    if (!scenes) yield {line, cause: 'This step has a stitch that no clip shows.'};
    for (const clip of clipsIn(scenes ?? []))
      if (!library.has(clip)) yield {line, cause: `The clip "${clip}" is not rendered.`};
  }
}

function tutorialItem(file: TutorialFile, library: Library) {
  const {id, title, kind, description: summary, instructions} = file;
  const {craft, topic, premium, colours} = file.header;
  const imageUrl = pictureUrl(coverName(file));
  const card = {id, title, kind, craft, topic, summary, premium, imageUrl};
  return videoItem({...card, footage: {from: 'rows', instructions, colours}}, library);
}

export function prepareTutorial(path: string, library: Library): Prepared {
  const {file, problems} = checkTutorial(path);
  if (!file || problems.length > 0) return {problems};
  const missing = [...checkRendered(file, library)].map(problem => describe(path, problem));
  if (missing.length > 0) return {problems: missing};
  const files = {[coverName(file)]: swatchPath(file)};
  return {problems, entry: {identity: identityOf(file), item: tutorialItem(file, library), files}};
}
