import {createReadStream, createWriteStream} from 'node:fs';
import {mkdir, rm, stat} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {Refusal} from '../http/refusal';

/** A PDF's mark may stand anywhere in its first kilobyte. */
const SIGNATURES = Object.entries({
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'application/pdf': /%PDF-/,
});

/** Opened only when it is read, so that no stream fails with no one listening. */
export type Content = () => AsyncIterable<Uint8Array>;

export const mediaPath = (mediaDir: string, file: string) =>
  join(mediaDir, 'private', file.slice(0, 2), file);

/** The type is told from the bytes, so nothing that a browser would run is ever served. */
export async function writeMediaFile(path: string, content: Content) {
  await mkdir(dirname(path), {recursive: true});
  await pipeline(content(), createWriteStream(path, {flush: true}));

  const head = (await buffer(createReadStream(path, {end: 1023}))).toString('latin1');
  const [contentType] = SIGNATURES.find(([, signature]) => signature.test(head)) ?? [];
  if (!contentType) throw new Refusal('file_type', 'Only PDF, JPEG, PNG and WebP are taken.');
  return {contentType, bytes: (await stat(path)).size};
}

export const removeMediaFile = (path: string) => rm(path, {force: true});
