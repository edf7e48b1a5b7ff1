import type {CatalogueItem, PatternBody} from '@loopling/server/catalogue/items';
import {patternIdOf, patternVideos} from '@loopling/server/videos';
import {checkCourses} from '../courses/check';
import {addCourse} from '../courses/items';
import {addFilmed} from '../videos/filmed';
import {readTechniques} from '../videos/techniques';
import {checkTwins} from './checks/twins';
import {collectionItems, readSeasons, seasonsPath} from './collections';
import {prepareAll} from './entries';
import {patternPaths, tutorialPaths} from './folders';
import {readPatternFile} from './patternFile';
import {checkFile} from './source';

function stopAt(problems: string[]) {
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/**
 * All that is to be published from a content folder, or from some of its pattern files.
 * It rejects with every problem that would be wrong for a user.
 */
export async function buildCatalogue(content: string, some?: string[]) {
  const {file: seasons, problems} = checkFile(
    seasonsPath(content),
    () => readSeasons(content).value,
    () => [],
  );
  stopAt(problems);
  const {library, ...catalogue} = readTechniques(content);
  const paths = some ?? [...patternPaths(content), ...tutorialPaths(content)];
  const prepared = await prepareAll({paths, library, seasons: Object.keys(seasons!)});
  const entries = prepared.flatMap(({entry}) => entry ?? []);
  const ofKind = (kind: CatalogueItem['kind']) => entries.filter(({item}) => item.kind === kind);
  const twins = [ofKind('patterns'), ofKind('videos')].flatMap(own => [
    ...checkTwins(own.map(({identity}) => identity)),
  ]);
  stopAt([...twins, ...prepared.flatMap(each => each.problems)]);

  const patterns = ofKind('patterns').map(({item}) => item.body as PatternBody);
  const patternOf = (wanted?: string) => patterns.find(({id}) => id === wanted);
  catalogue.items.push(
    ...collectionItems(seasons!, patterns, new Date()),
    ...entries.map(({item}) => item),
  );
  Object.assign(catalogue.files, ...entries.map(({files}) => files));

  function projectOf(id: string) {
    const path = ofKind('patterns').find(({identity}) => identity.name === id)?.identity.path;
    return path ? readPatternFile(path) : undefined;
  }
  const teaching = checkCourses(content, projectOf, library, {partial: some !== undefined});
  stopAt(teaching.problems);
  for (const course of teaching.courses)
    addCourse(catalogue, course, patternOf(course.project.id)!, library);

  await addFilmed(catalogue, content, id => {
    const pattern = patternOf(patternIdOf(id));
    return pattern && patternVideos(pattern, library).screen(id);
  });
  return {...catalogue, library};
}
