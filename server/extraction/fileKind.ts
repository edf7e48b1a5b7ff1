import {fileTypeFromFile} from 'file-type';
import {failAs} from './errors';
import type {LocalSource} from './types';

/** Servers often mislabel PDFs and pictures, so the bytes outrank the name and the content type. */
export async function sourceOfFile(path: string, contentType = ''): Promise<LocalSource> {
  const found = await fileTypeFromFile(path).catch(failAs('file_damaged'));
  if (found?.mime === 'application/pdf') return {input: 'pdf', path};
  if (found?.mime.startsWith('image/')) return {input: 'photo', paths: [path]};
  const isHtml = /html/i.test(contentType) || /\.x?html?$/i.test(path);
  const charset = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  return {input: isHtml ? 'html' : 'plain', path, charset};
}
