import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import Tesseract from 'tesseract.js';
import type {Grey} from './prepare';

const englishData = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));

async function start() {
  const engine = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    // Without a path it would download the data.
    langPath: join(englishData, '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a failure is thrown outside the promise that also reports it.
    errorHandler() {},
  });
  await engine.setParameters({
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    // Else it reads sideways print with confidence, and its lines come in the wrong order.
    textord_tabfind_vertical_text: '0',
  });
  return engine;
}

let engine: Promise<Tesseract.Worker> | undefined;

async function readAs({pixels, width, height}: Grey, layout: Tesseract.PSM) {
  const reader = await (engine ??= start());
  await reader.setParameters({tessedit_pageseg_mode: layout});
  const greymap = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  // Asking for `debug` keeps the engine's remarks out of the server's output.
  const {data} = await reader.recognize(greymap, {}, {blocks: true, text: false, debug: true});
  const paragraphs = data.blocks?.flatMap(block => block.paragraphs) ?? [];
  return paragraphs.flatMap(paragraph => paragraph.lines);
}

/** Reads a picture as a single column of lines. */
export const readLines = (picture: Grey) => readAs(picture, Tesseract.PSM.SINGLE_BLOCK);

/** Reads a picture that is cropped close around one word. */
export const readWord = (picture: Grey) => readAs(picture, Tesseract.PSM.SINGLE_WORD);

/** Reads a picture column by column, passing over its illustrations. */
export const readColumns = (picture: Grey) => readAs(picture, Tesseract.PSM.AUTO);
