import type Tesseract from 'tesseract.js';
import {lastOf, median, splitWhere, sum} from '../layout/lists';
import type {Sheet} from '../layout/sheet';
import {isInstruction} from '../wording';
import type {Grey} from './prepare';
import {readPage} from './readPage';
import {repairLabels, repairWords} from './repairs';

/** Out of 100. A line that scores less is a photograph's texture, unless it has stitches or numbers. */
const LEAST_CONFIDENCE = 45;
/** Pages photographed from different distances are all scaled to this size of type. */
const BODY_SIZE = 10;

const isPrint = ({confidence, text}: Tesseract.Line) =>
  confidence >= LEAST_CONFIDENCE
    ? /[\p{L}\d]/u.test(text)
    : /\d\d/.test(text) || isInstruction(repairWords(text.trim()));

/** A letter or two standing alone, as is read at the edge of a photograph. "RS" may be a label. */
const isSpeck = (words: Tesseract.Word[]) =>
  words.every(
    ({text, confidence}) =>
      /^[^\dkpKP]$/.test(text) || (/^[^\dR]\D?$/.test(text) && confidence < 80),
  );

/** A word's length, with each narrow letter counted as half. */
const breadthOf = (word: string) =>
  word.length - (word.match(/[fijltI.,:;()[\]]/g)?.length ?? 0) / 2;

const letterWidthOf = ({words}: Tesseract.Line) =>
  sum(words.map(({bbox}) => bbox.x1 - bbox.x0)) / sum(words.map(({text}) => breadthOf(text)));

/** The text of a level, upright page. */
export async function recognise(page: Grey): Promise<Sheet> {
  const lines = (await readPage(page)).filter(isPrint);
  const typical = (measure: (line: Tesseract.Line) => number) =>
    median(lines.flatMap(line => Array<number>(line.words.length).fill(measure(line))));
  const em = typical(line => line.rowAttributes.rowHeight);
  const letterWidth = typical(letterWidthOf);
  const scale = BODY_SIZE / (em || 1);

  const phrases = lines.flatMap(line => {
    // Measures waver, so only type that is clearly both taller and wider counts as larger.
    const growth = Math.min(line.rowAttributes.rowHeight / em, letterWidthOf(line) / letterWidth);
    const size = growth > 1.2 ? growth * em : em;
    const runs = splitWhere(
      line.words.filter(({text}) => text !== '|'),
      (before, word) => word.bbox.x0 - before.bbox.x1 > 1.1 * size,
    );
    return runs
      .filter(run => !isSpeck(run))
      .map(run => ({
        text: repairWords(run.map(word => word.text).join(' ')),
        left: scale * run[0].bbox.x0,
        right: scale * lastOf(run).bbox.x1,
        baseline: (scale * (line.baseline.y0 + line.baseline.y1)) / 2,
        size: scale * size,
        bold: false,
      }));
  });
  return {
    top: 0,
    bottom: scale * page.height,
    phrases: repairLabels(phrases).map((phrase, order) => ({...phrase, order})),
  };
}
