import {CONVERSION_LIMITS} from '@loopling/contract';
import {ConversionError} from '../errors';
import {sum} from '../layout/lists';
import {lengthOf, type Sheet} from '../layout/sheet';
import {writeSheets} from '../layout/write';
import type {ExtractedText, OnProgress} from '../types';
import {isCredit, startsRow} from '../wording';
import {areaOf} from './boxes';
import {withPdf} from './document';
import {sheetsOf} from './phrases';
import {sceneOf, type Scene} from './scene';

const SCAN_EDGE = 2800;
/** No more characters than a scanner's stamp or a caption has. */
const FEW_CHARACTERS = 120;
/** Lettering turned into outlines leaves an object for each letter or line. */
const MANY_OBJECTS = 10;

const lengthOfPage = (sheets: Sheet[]) => sum(sheets.map(sheet => lengthOf(sheet.phrases)));

/** Whether the page may show words that the file does not hold as text. */
function needsRecognition(scene: Scene, sheets: Sheet[]) {
  const length = lengthOfPage(sheets);
  if (length > FEW_CHARACTERS) return false;
  const images = scene.shapes.filter(shape => shape.isImage);
  const pictured = sum(images.map(image => areaOf(image.box))) / areaOf(scene.box);
  return length > 0 ? pictured > 0.7 : pictured > 0.1 || scene.objectCount > MANY_OBJECTS;
}

async function recognisePage(page: number) {
  const {drawPage} = await import('./raster');
  const {recognise} = await import('../photo/recognise');
  return recognise(drawPage(page, SCAN_EDGE));
}

/** A few words that run across a page's main text label a diagram, unless they give credit. */
function withoutLabels(sheets: Sheet[]) {
  return sheets
    .toSorted((a, b) => lengthOf(b.phrases) - lengthOf(a.phrases))
    .filter(
      ({phrases}, rank) =>
        rank === 0 ||
        phrases.some(({text}) => isCredit(text) || (startsRow(text) && text.length > 15)),
    );
}

export const readPdf = (path: string, onProgress: OnProgress): Promise<ExtractedText> =>
  withPdf(path, async pdf => {
    const pages: Sheet[][] = [];
    let recognised = false;
    let length = 0;
    for (const page of pdf.pages()) {
      const scene = sceneOf(page);
      let sheets: Sheet[] = withoutLabels(sheetsOf(page, scene));
      if (needsRecognition(scene, sheets)) {
        const scan = await recognisePage(page);
        if (lengthOf(scan.phrases) > 2 * lengthOfPage(sheets)) {
          sheets = [scan];
          recognised = true;
        }
      }
      length += lengthOfPage(sheets);
      if (length > CONVERSION_LIMITS.textLength) throw new ConversionError('text_too_long');
      pages.push(sheets);
      onProgress({page: pages.length, pages: pdf.pageCount});
    }
    const hints = {title: pdf.metadata('Title'), author: pdf.metadata('Author')};
    return {text: writeSheets(pages.flat()), hints, recognised};
  });
