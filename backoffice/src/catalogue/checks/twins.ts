import {hash} from 'node:crypto';
import {basename, dirname} from 'node:path';
import {describe} from '../source';
import {rowsIn} from '../stitches';
import type {WrittenFile} from '../writtenFile';

/** What no two files may share. Rows go without their colours, which make no new design. */
export function identityOf({path, lineOf, id, title, sized}: WrittenFile) {
  const rows = sized[0]!.pieces
    .flatMap(rowsIn)
    .map(({text, total}) => `${text.replace(/\b(with )?[A-H]\b,? ?/g, '')} ${total}`)
    .join();
  return {
    path,
    line: lineOf.title,
    name: id,
    title: title.toLowerCase(),
    rows: rows && hash('sha256', rows),
  };
}

export type Identity = ReturnType<typeof identityOf>;

export function* checkTwins(files: Identity[]) {
  for (const what of ['name', 'title', 'rows'] as const) {
    const seen = new Map<string, string>();
    for (const {path, line, [what]: key} of files) {
      const twin = key && seen.get(key);
      if (twin)
        yield describe(path, {
          line,
          cause: `It has the same ${what} as ${basename(dirname(twin))}/${basename(twin)}.`,
        });
      seen.set(key, path);
    }
  }
}
