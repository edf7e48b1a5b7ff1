import {CONVERSION_LIMITS} from '@loopling/contract';
import {decodeBuffer} from 'encoding-sniffer';
import {isUtf8} from 'node:buffer';
import {ConversionError} from './errors';
import {readWithinLimit} from './files';
import type {ExtractedText, LocalSource, OnProgress} from './types';

const WEB_PAGE_BYTES = 5 * 1024 ** 2;

function decode(bytes: Buffer, charset?: string) {
  const text = decodeBuffer(bytes, {
    transportLayerEncodingLabel: charset,
    defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  });
  if (text.includes('\0')) throw new ConversionError('file_type');
  return text;
}

/** Each format's libraries load on first use, so a worker starts quickly and stays small. */
export async function extractText(
  source: LocalSource,
  onProgress: OnProgress,
): Promise<ExtractedText> {
  switch (source.input) {
    case 'text':
      return {text: source.text};
    case 'plain':
      return {text: decode(await readWithinLimit(source.path), source.charset)};
    case 'html': {
      const bytes = await readWithinLimit(source.path);
      if (bytes.length > WEB_PAGE_BYTES) throw new ConversionError('page_too_large');
      return (await import('./web/readHtml')).readHtml(decode(bytes, source.charset));
    }
    case 'pdf':
      return (await import('./pdf/readPdf')).readPdf(source.path, onProgress);
    case 'photo':
      if (source.paths.length > CONVERSION_LIMITS.pages)
        throw new ConversionError('too_many_pages');
      return (await import('./photo/readPhotos')).readPhotos(source.paths, onProgress);
  }
}
