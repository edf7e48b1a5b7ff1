import type {Catalogue, PatternBody} from '@loopling/server/catalogue/items';
import {patternIdOf, patternVideos, type Library} from '@loopling/server/videos';
import {checkCourses} from '../courses/check';
import {addCourse} from '../courses/items';
import {addFilmed} from '../videos/filmed';
import {readTechniques} from '../videos/techniques';
import {addTutorials} from '../videos/tutorials';
import {checkContent} from './checks/catalogue';
import {collectionItems} from './collections';
import {patternItem} from './patternItem';
import {coverName, coverPath, preparePhotos} from './pictures';
import {describe} from './source';

function linkVideos(pattern: PatternBody, library: Library) {
  const {wholeId, stepIds} = patternVideos(pattern, library);
  pattern.videoId = wholeId;
  pattern.steps = pattern.steps.map((step, at) => ({...step, videoId: stepIds[at] ?? null}));
}

/** All that is to be published from a content folder, or from some of its pattern files. */
export async function buildCatalogue(
  content: string,
  paths?: string[],
): Promise<Catalogue & {library: Library}> {
  const {files, seasons, problems} = checkContent(content, paths);
  if (!seasons || problems.length > 0) throw new Error(problems.join('\n'));

  const {library, ...catalogue} = readTechniques(content);
  catalogue.items.push(...collectionItems(seasons.value, files, new Date()));
  if (!paths) addTutorials(catalogue, content, library);
  const patterns = new Map<string | undefined, PatternBody>();
  for (const file of files) {
    const photos = await preparePhotos(file).catch((error: Error) => {
      throw new Error(
        describe(file.path, {line: file.lineOf.header('photos'), cause: error.message}),
      );
    });
    const item = patternItem(
      file,
      photos.map(([name]) => name),
    );
    linkVideos(item.body, library);
    patterns.set(file.id, item.body);
    catalogue.items.push(item);
    Object.assign(catalogue.files, Object.fromEntries(photos), {
      [coverName(file)]: coverPath(file),
    });
  }

  const teaching = checkCourses(content, files, library, {partial: paths !== undefined});
  if (teaching.problems.length > 0) throw new Error(teaching.problems.join('\n'));
  for (const course of teaching.courses)
    addCourse(catalogue, course, patterns.get(course.project.id)!, library);

  await addFilmed(catalogue, content, id => {
    const pattern = patterns.get(patternIdOf(id));
    return pattern && patternVideos(pattern, library).screen(id);
  });
  return {...catalogue, library};
}
