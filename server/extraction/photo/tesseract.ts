import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import Tesseract from 'tesseract.js';
import {sum} from '../layout/lists';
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

const sureLettersIn = (lines: Tesseract.Line[]) =>
  sum(lines.flatMap(({words}) => words.map(word => (word.confidence > 80 ? word.text.length : 0))));

const runsDown = ({baseline: {x0, y0, x1, y1}}: Tesseract.Line) =>
  Math.abs(y1 - y0) > Math.abs(x1 - x0);

/** Reads a page of any layout. */
export async function readPage(page: Grey) {
  const lines = await readAs(page, Tesseract.PSM.AUTO);
  if (!lines.some(runsDown)) return lines;
  // Labels stacked one under another were taken for a word that runs down the page.
  const across = await readLines(page);
  const level = lines.filter(line => !runsDown(line));
  return sureLettersIn(across) > sureLettersIn(level) ? across : level;
}
