import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';
import type {Context} from '../context';
import {isUnfinished} from './queries';
import {conversions} from './tables';

async function scratchRoot({mediaDir}: Context) {
  const root = join(mediaDir, 'scratch');
  await mkdir(root, {recursive: true});
  return root;
}

const remove = (folder: string) => rm(folder, {recursive: true, force: true, maxRetries: 3});

export async function withScratchFolder(
  context: Context,
  ticket: string,
  work: (folder: string) => Promise<void>,
) {
  const folder = await mkdtemp(join(await scratchRoot(context), `${ticket}-`));
  await work(folder).finally(() => remove(folder));
}

/** Removes what killed workers left behind. */
export async function sweepScratchFolders(context: Context) {
  const root = await scratchRoot(context);
  const names = await readdir(root);
  const unfinished = await context.db
    .select({ticket: conversions.ticket})
    .from(conversions)
    .where(isUnfinished);
  for (const name of names) {
    if (!unfinished.some(({ticket}) => name.startsWith(ticket))) await remove(join(root, name));
  }
}
