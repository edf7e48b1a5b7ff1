import {PHOTO_LIMITS} from '@loopling/contract';
import {fileTypeFromBuffer} from 'file-type';
import type {Sharp} from 'sharp';
import {ConversionError, failAs} from '../errors';
import {readWithinLimit} from '../files';

/** HEIC is absent because sharp reads its header but cannot decode it. */
const FORMATS = ['jpg', 'png', 'webp', 'gif', 'tif', 'avif'];
const MOST_PIXELS = 52_000_000;

/** Checks a photo by its header alone, and opens it the way up that the camera recorded. */
export async function openPhoto(
  path: string,
  shortEdge: number = PHOTO_LIMITS.shortEdge,
): Promise<Sharp> {
  const bytes = await readWithinLimit(path);
  const type = await fileTypeFromBuffer(bytes).catch(failAs('file_damaged'));
  if (!type || !FORMATS.includes(type.ext)) throw new ConversionError('file_type');
  // Loaded here, so that a process that only answers requests never loads it.
  const {default: sharp} = await import('sharp');
  const photo = sharp(bytes, {autoOrient: true, failOn: 'error', limitInputPixels: false});
  const {width, height} = await photo.metadata().catch(failAs('file_damaged'));
  if (width * height > MOST_PIXELS) throw new ConversionError('photo_too_large');
  if (Math.min(width, height) < shortEdge) throw new ConversionError('photo_too_small');
  return photo.flatten({background: 'white'});
}
