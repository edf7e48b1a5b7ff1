import {availableParallelism} from 'node:os';
import type {Catalogue, CatalogueItem} from '@loopling/server/catalogue/items';
import {childPool} from '@loopling/server/childPool';
import type {Library} from '@loopling/server/videos';
import type {Identity} from './checks/twins';
import prepareBatch from './prepareBatch';

/** One checked file, as plain data that is ready to publish. */
export interface Entry {
  identity: Identity;
  item: CatalogueItem;
  files: Catalogue['files'];
}

export interface Prepared {
  entry?: Entry;
  problems: string[];
}

export interface Batch {
  paths: string[];
  library: Library;
  seasons: string[];
}

const BATCH = 25;
/** Fewer files than this do not repay the start of a process. */
const FILES_A_PROCESS = 100;

/** Reads patterns and tutorials, on every core where there are many. */
export async function prepareAll({paths, ...shared}: Batch): Promise<Prepared[]> {
  const processes = Math.min(availableParallelism(), Math.floor(paths.length / FILES_A_PROCESS));
  if (processes < 2) return prepareBatch({paths, ...shared});

  const pool = childPool(new URL('./prepareBatch.ts', import.meta.url), {
    minThreads: processes,
    maxThreads: processes,
    serialization: 'advanced',
  });
  const batches = Array.from({length: Math.ceil(paths.length / BATCH)}, (_, at) =>
    paths.slice(at * BATCH, (at + 1) * BATCH),
  );
  try {
    return (await Promise.all(batches.map(some => pool.run({paths: some, ...shared})))).flat();
  } finally {
    await pool.destroy();
  }
}
