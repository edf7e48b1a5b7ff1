import {hash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {writeWhole} from '../../catalogue/files';

/** The graph beside this file has no weights: its tensors are offsets into this one. */
export const WEIGHTS_FILE = 'model.safetensors';
const ADDRESS = `https://huggingface.co/facebook/dinov2-base/resolve/main/${WEIGHTS_FILE}`;
const SHA_256 = 'd73036b56966966d07975d696bde331762f37297e2f095de8cea0040c3aa0841';

export const weightsPath = (modelDir: string) => join(modelDir, WEIGHTS_FILE);

/** Downloads the backbone's weights, unless they are there already. The server never calls it. */
export async function fetchWeights(modelDir: string) {
  const path = weightsPath(modelDir);
  if (existsSync(path) && hash('sha256', await readFile(path)) === SHA_256)
    return {path, downloaded: false};
  const reply = await fetch(ADDRESS);
  if (!reply.ok) throw new Error(`${ADDRESS} answered ${reply.status}.`);
  const weights = Buffer.from(await reply.arrayBuffer());
  if (hash('sha256', weights) !== SHA_256)
    throw new Error('The download is not the expected model.');
  await writeWhole(path, weights);
  return {path, downloaded: true};
}
