import {CONVERSION_LIMITS} from '@loopling/contract';
import {readFile, stat} from 'node:fs/promises';
import {ConversionError} from './errors';

export async function readWithinLimit(path: string) {
  const {size} = await stat(path);
  if (size > CONVERSION_LIMITS.fileBytes) throw new ConversionError('file_too_large');
  return readFile(path);
}
