import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {pipeline} from 'node:stream/promises';
import {CLIP_FORMAT} from '../manifest';

const {width, height, fps} = CLIP_FORMAT;

// Clips are joined without encoding them again, so all must share these settings: `stitchable`
// keeps the headers alike, and there are no B-frames to reach across a join.
const SETTINGS = [
  `-v error -y -f rawvideo -pix_fmt yuv420p -s ${width}x${height} -r ${fps} -i -`,
  '-c:v libx264 -preset veryfast -crf 31 -profile:v high -level 3.1 -bf 0 -g 160 -threads 1',
  '-x264-params stitchable=1:scenecut=0:weightp=0:rc-lookahead=30:subme=6:trellis=1:psy=0:aq-strength=0.6:deblock=1,1',
  '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-fflags +bitexact -movflags +faststart',
].flatMap(line => line.split(' '));

export async function encode(file: string, pictures: Iterable<Uint8Array>) {
  const ffmpeg = spawn('ffmpeg', [...SETTINGS, file], {stdio: ['pipe', 'inherit', 'inherit']});
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('Rendering clips needs ffmpeg on the PATH.');
  });
  const [[status]] = await Promise.all([once(ffmpeg, 'close'), pipeline(pictures, ffmpeg.stdin)]);
  if (status !== 0) throw new Error(`ffmpeg could not write ${file}.`);
}
