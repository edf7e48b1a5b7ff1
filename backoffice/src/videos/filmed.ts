import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {videoCardSchema, videoSchema, type VideoCard} from '@loopling/contract';
import type {Catalogue} from '@loopling/server/catalogue/items';
import type {VideoBody} from '@loopling/server/videos';
import {BufferSource, Input, MP4} from 'mediabunny';
import {z} from 'zod';
import {filesIn} from '../catalogue/folders';
import {hashedName} from '../catalogue/pictures';
import {describe, readLines, readYaml, Unreadable} from '../catalogue/source';

/** An angle switch keeps the time, so the angles must run together. */
const MOST_DRIFT_SECONDS = 1;

const filmedSchema = z.strictObject({
  angles: z
    .record(z.string(), z.string())
    .refine(angles => Object.keys(angles).length > 0, 'Name an angle.'),
  chapters: videoSchema.shape.chapters.min(1),
  captions: videoSchema.shape.cues.default([]),
});

async function secondsOf(bytes: Buffer) {
  const input = new Input({source: new BufferSource(bytes), formats: [MP4]});
  const track = await input.getPrimaryVideoTrack().catch(() => null);
  return track?.codec === 'avc' ? input.computeDuration() : null;
}

async function readFilmed(
  path: string,
  card: VideoCard | null | undefined,
  files: Catalogue['files'],
): Promise<VideoBody> {
  const {value, lineOf} = readYaml(readLines(path), 1, filmedSchema);
  if (!card) throw new Unreadable([{line: 1, cause: "The file's name is not the id of a video."}]);
  const angles: {label: string; name: string; seconds: number}[] = [];
  for (const [label, file] of Object.entries(value.angles)) {
    const fault = (cause: string) => new Unreadable([{line: lineOf('angles', label), cause}]);
    const source = join(dirname(path), file);
    if (!existsSync(source)) throw fault(`There is no file ${file}.`);
    const bytes = readFileSync(source);
    const seconds = await secondsOf(bytes);
    if (!seconds) throw fault(`${file} is not an H.264 MP4.`);
    if (Math.abs(seconds - (angles[0]?.seconds ?? seconds)) > MOST_DRIFT_SECONDS)
      throw fault(`${file} is not as long as the first angle.`);
    const name = `${hashedName('filmed', bytes)}.mp4`;
    files[name] = source;
    angles.push({label, name, seconds});
  }
  const footage = {
    from: 'camera',
    files: angles,
    chapters: value.chapters,
    cues: value.captions,
  } as const;
  return {...videoCardSchema.parse(card), durationSec: Math.ceil(angles[0]!.seconds), footage};
}

/** Puts each `filmed/VIDEO-ID.yaml` in the place of that video's animation. */
export async function addFilmed(
  catalogue: Catalogue,
  content: string,
  patternVideo: (id: string) => VideoCard | null | undefined,
) {
  for (const path of filesIn(join(content, 'filmed'), /\.yaml$/)) {
    const id = basename(path, '.yaml');
    const animated = catalogue.items.find(({kind, body}) => kind === 'videos' && body.id === id);
    const body = await readFilmed(
      path,
      (animated?.body as VideoBody | undefined) ?? patternVideo(id),
      catalogue.files,
    ).catch((error: unknown) => {
      throw error instanceof Unreadable
        ? new Error(error.problems.map(problem => describe(path, problem)).join('\n'))
        : error;
    });
    if (animated) Object.assign(animated.body, body);
    else catalogue.items.push({kind: 'videos', body});
  }
}
