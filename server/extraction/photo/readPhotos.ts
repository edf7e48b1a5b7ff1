import type {Sheet} from '../layout/sheet';
import {writeSheets} from '../layout/write';
import type {ExtractedText, OnProgress} from '../types';
import {openPhoto} from './intake';
import {recognise} from './recognise';

export async function readPhotos(paths: string[], onProgress: OnProgress): Promise<ExtractedText> {
  // A bad last page is refused before any time goes into the first.
  for (const path of paths) await openPhoto(path);
  const sheets: Sheet[] = [];
  for (const path of paths) {
    sheets.push(await recognise(await openPhoto(path)));
    onProgress({page: sheets.length, pages: paths.length});
  }
  return {text: writeSheets(sheets), recognised: true};
}
