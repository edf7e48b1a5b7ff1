import {basename} from 'node:path';
import {publishCatalogue} from '@loopling/server/catalogue';
import {buildCatalogue} from '../../backoffice/src/catalogue/build';
import {CONTENT, patternPaths} from '../../backoffice/src/catalogue/folders';

/** Publishes the real content to a test server: all of it, or only the patterns named. */
export async function publishPatterns(server, ids?: string[]) {
  const paths = patternPaths(CONTENT).filter(path => ids?.includes(basename(path, '.md')) ?? true);
  const catalogue = await buildCatalogue(CONTENT, paths);
  await publishCatalogue(server.context, catalogue);
  return catalogue;
}
