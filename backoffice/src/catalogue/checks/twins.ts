import {basename, dirname} from 'node:path';
import {describe} from '../source';
import {rowsIn} from '../stitches';
import type {WrittenFile} from '../writtenFile';

/** Rows without their colours: a change of colour makes no new design. */
const designOf = ({sized}: WrittenFile) =>
  sized[0]!.pieces
    .flatMap(rowsIn)
    .map(({text, total}) => `${text.replace(/\b(with )?[A-H]\b,? ?/g, '')} ${total}`)
    .join();

const SAMENESS = {
  name: ({id}: WrittenFile) => id,
  title: ({title}: WrittenFile) => title.toLowerCase(),
  rows: designOf,
};

export function* checkTwins(files: WrittenFile[]) {
  for (const [what, keyOf] of Object.entries(SAMENESS)) {
    const seen = new Map<string, WrittenFile>();
    for (const file of files) {
      const key = keyOf(file);
      const twin = key && seen.get(key);
      if (twin)
        yield describe(file.path, {
          line: file.lineOf.title,
          cause: `It has the same ${what} as ${basename(dirname(twin.path))}/${basename(twin.path)}.`,
        });
      seen.set(key, file);
    }
  }
}
