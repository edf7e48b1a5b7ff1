import {existsSync} from 'node:fs';
import {patternVideos, type Library} from '@loopling/server/videos';
import {checkPattern} from './checks/pattern';
import {identityOf} from './checks/twins';
import type {Prepared} from './entries';
import {patternItem} from './patternItem';
import {coverName, coverPath, preparePhotos} from './pictures';
import {describe} from './source';

export async function preparePattern(
  path: string,
  library: Library,
  seasons: string[],
): Promise<Prepared> {
  const {file, problems} = checkPattern(path);
  if (!file || file.header.withdrawn || problems.length > 0) return {problems};

  const {header, lineOf} = file;
  const report = (line: number, cause: string) => problems.push(describe(path, {line, cause}));
  for (const name of header.collections.filter(each => !seasons.includes(each)))
    report(lineOf.header('collections'), `There is no collection "${name}".`);
  if (!existsSync(coverPath(file)))
    report(
      lineOf.picture(),
      'Its cover is missing or stale. Run: npm run backoffice -- render covers',
    );
  const photos = await preparePhotos(file).catch((error: Error) => {
    report(lineOf.header('photos'), error.message);
    return [];
  });

  const item = patternItem(
    file,
    photos.map(([name]) => name),
  );
  const {wholeId, stepIds} = patternVideos({...item.body, ...file.subject.instructions}, library);
  item.body.videoId = wholeId;
  item.body.steps = item.body.steps.map((step, at) => ({...step, videoId: stepIds[at] ?? null}));
  const files = {...Object.fromEntries(photos), [coverName(file)]: coverPath(file)};
  return {problems, entry: {identity: identityOf(file), item, files}};
}
