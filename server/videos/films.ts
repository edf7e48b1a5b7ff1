import {existsSync} from 'node:fs';
import {readdir, readFile, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {CLIP_FORMAT, clipFileName} from '@loopling/render';
import {cataloguePath, writeWhole} from '../catalogue/files';
import type {Context} from '../context';
import {joinClips, readClip, type EncodedClip} from './mp4';
import {findVideo} from './queries';

const KEPT_BYTES = 2 * 1024 ** 3;

const joinedFolder = (mediaDir: string) => join(mediaDir, 'joined');

/** The path of one angle of a video, joined now if it is not there; null if the video has changed. */
export async function findFilm({db, mediaDir}: Context, videoId: string, name: string) {
  const joined = join(joinedFolder(mediaDir), name);
  const ready = [joined, cataloguePath(mediaDir, name)].find(path => existsSync(path));
  if (ready) return ready;

  const {video, library} = await findVideo(db, videoId);
  const angle = video?.files.find(file => file.name === name)?.angle;
  if (!angle) return null;
  const read = new Map<string, EncodedClip>();
  const order: EncodedClip[] = [];
  for (const {clip, take, times} of video.runs) {
    const path = cataloguePath(mediaDir, `${library.get(clip)!.stem}.${clipFileName(take, angle)}`);
    if (!read.has(path)) read.set(path, await readClip(await readFile(path)));
    order.push(...Array<EncodedClip>(times).fill(read.get(path)!));
  }
  await writeWhole(joined, joinClips(order, CLIP_FORMAT.fps));
  return joined;
}

/** Keeps the newest joined files. One that is asked for again comes out byte for byte the same. */
export async function sweepFilms({mediaDir}: Context) {
  const folder = joinedFolder(mediaDir);
  const paths = (existsSync(folder) ? await readdir(folder) : []).map(name => join(folder, name));
  const found = await Promise.all(
    paths.map(path =>
      stat(path).then(
        ({size, mtimeMs}) => [{path, size, mtimeMs}],
        () => [],
      ),
    ),
  );
  let total = 0;
  for (const {path, size} of found.flat().sort((a, b) => b.mtimeMs - a.mtimeMs)) {
    total += size;
    if (total > KEPT_BYTES) await rm(path, {force: true});
  }
}
