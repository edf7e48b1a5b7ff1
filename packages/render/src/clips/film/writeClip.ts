import {mkdir, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {CLIP_ANGLES, CLIP_FORMAT, type ClipAngle, clipFileName} from '../manifest';
import {COLOURS, type Frame} from '../stage';
import type {Technique} from '../technique';
import {encode} from './encode';
import {describeTake, quickTake, slowTake} from './takes';
import {View} from './view';

const {width, height} = CLIP_FORMAT;

function cutTakes({quick, title}: Technique, frames: Frame[]) {
  return {
    slow: slowTake(frames),
    quick: quick && quickTake(frames, quick.seconds, {caption: quick.caption, chapter: title}),
  };
}

export function describeClip(id: string, technique: Technique, frames: Frame[]) {
  const {title, craft, summary} = technique;
  const {slow, quick} = cutTakes(technique, frames);
  const legend = Object.entries(technique.legend).map(([role, label]) => ({
    colour: `#${Buffer.from(COLOURS[role as keyof typeof COLOURS]).toString('hex')}`,
    label,
  }));
  const takes = {slow: describeTake(slow), quick: quick && describeTake(quick)};
  return {id, title, craft, summary, legend, takes};
}

function* pictures(technique: Technique, angle: ClipAngle, frames: Frame[]) {
  const view = new View(technique, angle, width, height);
  for (const [index, frame] of frames.entries()) {
    if (frame !== frames[index - 1]) view.draw(frame);
    yield view.planes.slice();
  }
}

/** Fills a clip's folder. Its `clip.json` comes last, so an interrupted run leaves no clip. */
export async function writeClip(folder: string, id: string, technique: Technique, frames: Frame[]) {
  await rm(folder, {recursive: true, force: true});
  await mkdir(folder, {recursive: true});
  const takes = cutTakes(technique, frames);
  for (const name of ['slow', 'quick'] as const) {
    const take = takes[name];
    if (!take) continue;
    for (const angle of CLIP_ANGLES) {
      await encode(join(folder, clipFileName(name, angle)), pictures(technique, angle, take));
    }
  }
  const poster = new View(technique, 'front', width, height);
  const action = takes.quick ?? frames;
  poster.draw(action[Math.round((technique.posterAt ?? 0.6) * (action.length - 1))]!);
  await sharp(poster.rgb(), {raw: {width, height, channels: 3}})
    .webp({quality: 78})
    .toFile(join(folder, 'poster.webp'));
  const manifest = JSON.stringify(describeClip(id, technique, frames), null, 2);
  await writeFile(join(folder, 'clip.json'), `${manifest}\n`);
}
