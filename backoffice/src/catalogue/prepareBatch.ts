import {prepareTutorial} from '../videos/tutorials';
import type {Batch, Prepared} from './entries';
import {shelfOf} from './folders';
import {preparePattern} from './preparePattern';

/** Each file is finished before the next is begun, while the reader still remembers its rows. */
export default async function prepareBatch({paths, library, seasons}: Batch) {
  const prepared: Prepared[] = [];
  for (const path of paths) {
    prepared.push(
      shelfOf(path) === 'tutorials'
        ? prepareTutorial(path, library)
        : await preparePattern(path, library, seasons),
    );
  }
  return prepared;
}
