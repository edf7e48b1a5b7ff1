import sharp from 'sharp';
import {z} from 'zod';
import {clamp, mix, times} from '../../maths';
import {CLIP_ANGLES, CLIP_FORMAT} from '../manifest';
import type {Frame} from '../stage';
import type {Technique} from '../technique';
import {View} from './view';

export const sheetOptionsSchema = z
  .object({
    /** In seconds of the script, as faults are timed. */
    from: z.number().nonnegative(),
    to: z.number().nonnegative(),
    moments: z.int().min(1).max(100),
    angles: z.array(z.enum(CLIP_ANGLES)).min(1).readonly(),
  })
  .partial();
export type SheetOptions = z.infer<typeof sheetOptionsSchema>;

const SHEET_WIDTH = 1920;

/** Writes a contact sheet: evenly spaced moments, for one angle after another. */
export async function writeSheet(
  file: string,
  technique: Technique,
  frames: Frame[],
  {
    from = 0,
    to = frames.length / CLIP_FORMAT.fps,
    moments = 12,
    angles = CLIP_ANGLES,
  }: SheetOptions,
) {
  const columns = Math.min(moments, Math.ceil(Math.sqrt(moments * angles.length)));
  const rows = Math.ceil(moments / columns);
  const width = Math.min(CLIP_FORMAT.width, 8 * Math.floor(SHEET_WIDTH / columns / 8));
  const height = (width * CLIP_FORMAT.height) / CLIP_FORMAT.width;
  const size = {width: columns * width, height: rows * angles.length * height};
  const tiles = angles.flatMap((angle, block) => {
    const view = new View(technique, angle, width, height);
    return times(moments, moment => {
      const time = mix(from, to, moment / (moments - 1 || 1));
      view.draw(frames[clamp(Math.round(time * CLIP_FORMAT.fps), 0, frames.length - 1)]!);
      return {
        time,
        input: Buffer.from(view.rgb()),
        raw: {width, height, channels: 3 as const},
        left: (moment % columns) * width,
        top: (block * rows + Math.floor(moment / columns)) * height,
      };
    });
  });
  const stamps = tiles.map(
    ({left, top, time}) => `<text x="${left + 6}" y="${top + 20}">${time.toFixed(1)}</text>`,
  );
  const overlay = `<svg width="${size.width}" height="${size.height}" font-size="18" font-family="sans-serif">${stamps.join('')}</svg>`;
  await sharp({create: {...size, channels: 3, background: 'white'}})
    .composite([...tiles, {input: Buffer.from(overlay)}])
    .jpeg({quality: 88})
    .toFile(file);
}
