import type {Sharp} from 'sharp';
import type Tesseract from 'tesseract.js';
import {lastOf, median, splitWhere, sum} from '../layout/lists';
import type {Sheet} from '../layout/sheet';
import {isInstruction} from '../wording';
import {evenLight, fromGrey, straighten, toGrey, type Grey} from './prepare';
import {repairWords} from './repairs';
import {readPrint} from './tesseract';
import {sampleOf, tiltOf} from './tilt';

/** Out of 100. Upside-down print scores about 40. */
const SURELY_UPRIGHT = 70;
/** Out of 100. A line that scores less is a photograph's texture, unless it names stitches. */
const LEAST_CONFIDENCE = 45;
/** Pages photographed from different distances are all scaled to this size of type. */
const BODY_SIZE = 10;

async function confidenceIn(sample: Sharp) {
  const words = (await readPrint(await toGrey(sample))).flatMap(line => line.words);
  const letters = sum(words.map(({text}) => text.length));
  return sum(words.map(({text, confidence}) => text.length * confidence)) / (letters || 1);
}

/** Reads a few lines both ways up, which costs far less than reading the page twice. */
async function isUpsideDown(page: Grey) {
  const area = sampleOf(page);
  if (!area?.width || !area.height) return false;
  const sample = () => fromGrey(page).extract(area);
  const upright = await confidenceIn(sample());
  return upright < SURELY_UPRIGHT && (await confidenceIn(sample().rotate(180))) > upright + 10;
}

async function prepare(picture: Sharp) {
  const lit = await evenLight(picture);
  const tilt = tiltOf(lit);
  const page = await straighten(lit, -tilt);
  const flipped = await isUpsideDown(page);
  if (flipped) page.pixels.reverse();
  return {page, turn: (flipped ? 180 : 0) - 90 * Math.round(tilt / 90)};
}

/** A photo of a page, turned by quarters so that its print is the right way up. */
export const turnUpright = async (picture: Sharp) => picture.rotate((await prepare(picture)).turn);

const isPrint = ({confidence, text}: Tesseract.Line) =>
  confidence >= LEAST_CONFIDENCE ? /[\p{L}\d]/u.test(text) : isInstruction(repairWords(text));

export async function recognise(picture: Sharp): Promise<Sheet> {
  const {page} = await prepare(picture);
  const lines = (await readPrint(page)).filter(isPrint);
  const em = median(lines.flatMap(line => line.words.map(() => line.rowAttributes.rowHeight)));
  const scale = BODY_SIZE / (em || 1);

  const phrases = lines.flatMap(({words, baseline, rowAttributes: {rowHeight}}) => {
    // Measured heights waver, so only clearly larger type counts as larger.
    const size = rowHeight > 1.3 * em ? rowHeight : em;
    const runs = splitWhere(
      words.filter(({text}) => text !== '|'),
      (before, word) => word.bbox.x0 - before.bbox.x1 > 1.1 * size,
    );
    return runs.map(run => ({
      text: repairWords(run.map(word => word.text).join(' ')),
      left: scale * run[0].bbox.x0,
      right: scale * lastOf(run).bbox.x1,
      baseline: (scale * (baseline.y0 + baseline.y1)) / 2,
      size: scale * size,
      bold: false,
    }));
  });
  return {
    top: 0,
    bottom: scale * page.height,
    phrases: phrases.map((phrase, order) => ({...phrase, order})),
  };
}
