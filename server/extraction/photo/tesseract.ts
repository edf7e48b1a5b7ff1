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
    tessedit_pageseg_mode: Tesseract.PSM.AUTO,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });
  return engine;
}

let engine: Promise<Tesseract.Worker> | undefined;

export async function readPrint({pixels, width, height}: Grey) {
  engine ??= start();
  const greymap = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  // Asking for `debug` keeps the engine's remarks out of the server's output.
  const {data} = await (
    await engine
  ).recognize(greymap, {}, {blocks: true, text: false, debug: true});
  const paragraphs = data.blocks?.flatMap(block => block.paragraphs) ?? [];
  return paragraphs.flatMap(paragraph => paragraph.lines);
}
