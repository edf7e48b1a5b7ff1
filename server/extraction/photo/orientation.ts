import type {Sharp} from 'sharp';
import {sum} from '../layout/lists';
import {evenLight, fromGrey, straighten, toGrey, type Grey} from './prepare';
import {readLines} from './tesseract';
import {sampleOf, tiltsOf} from './tilt';

/** Out of 100. Upside-down print and a photograph's texture score about 40. */
const SURELY_PRINT = 65;
const CLEAR_LEAD = 10;
const FEWEST_LETTERS = 12;

async function confidenceIn(sample: Sharp) {
  const words = (await readLines(await toGrey(sample))).flatMap(line => line.words);
  const letters = sum(words.map(({text}) => text.length));
  return (
    sum(words.map(({text, confidence}) => text.length * confidence)) /
    Math.max(letters, FEWEST_LETTERS)
  );
}

/** A few lines are read both ways up, which costs far less than reading the page twice. */
async function orientAlong(lit: Grey, tilt: number) {
  const page = await straighten(lit, -tilt);
  const sample = await toGrey(fromGrey(page).extract(sampleOf(page)));
  const upright = await confidenceIn(fromGrey(sample));
  const inverted = upright < SURELY_PRINT ? await confidenceIn(fromGrey(sample).rotate(180)) : 0;
  const isInverted = inverted > upright + CLEAR_LEAD;
  if (isInverted) page.pixels.reverse();
  return {
    page,
    /** The quarter turns that it took, in degrees clockwise. */
    turn: (isInverted ? 180 : 0) - 90 * Math.round(tilt / 90),
    confidence: Math.max(upright, inverted),
    /** Sideways print reads as badly one way up as the other. */
    isClear:
      Math.max(upright, inverted) >= SURELY_PRINT || Math.abs(upright - inverted) > 2 * CLEAR_LEAD,
  };
}

/** Sets a page's print level and upright. */
export async function orient(picture: Sharp) {
  const lit = await evenLight(picture);
  const [likely, other] = tiltsOf(lit);
  const first = await orientAlong(lit, likely);
  const second = first.isClear ? first : await orientAlong(lit, other);
  const {page, turn, confidence} =
    second.confidence > first.confidence + CLEAR_LEAD ? second : first;
  return {page, turn, showsPrint: confidence >= SURELY_PRINT};
}
