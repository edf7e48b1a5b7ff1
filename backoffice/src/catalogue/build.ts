import type {Catalogue} from '@loopling/server/catalogue/items';
import {checkContent} from './checks/catalogue';
import {collectionItems} from './collections';
import {patternItem} from './patternItem';
import {coverName, coverPath, preparePhotos} from './pictures';
import {describe} from './source';

/** All that is to be published from a content folder, or from some of its pattern files. */
export async function buildCatalogue(content: string, paths?: string[]): Promise<Catalogue> {
  const {files, seasons, problems} = checkContent(content, paths);
  if (!seasons || problems.length > 0) throw new Error(problems.join('\n'));

  const catalogue: Catalogue = {
    items: collectionItems(seasons.value, files, new Date()),
    files: {},
  };
  for (const file of files) {
    const photos = await preparePhotos(file).catch((error: Error) => {
      throw new Error(
        describe(file.path, {line: file.lineOf.header('photos'), cause: error.message}),
      );
    });
    catalogue.items.push(
      patternItem(
        file,
        photos.map(([name]) => name),
      ),
    );
    Object.assign(catalogue.files, Object.fromEntries(photos), {
      [coverName(file)]: coverPath(file),
    });
  }
  return catalogue;
}
