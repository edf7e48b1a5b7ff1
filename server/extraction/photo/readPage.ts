import type Tesseract from 'tesseract.js';
import {median, splitWhere, sum} from '../layout/lists';
import {hasWord} from '../wording';
import {fromGrey, toGrey, type Grey} from './prepare';
import {readColumns, readLines, readWord} from './tesseract';

type Line = Tesseract.Line;
type Box = Tesseract.Bbox;

/** Out of 100. */
const DOUBTFUL = 60;
const SURE = 80;
/** In letters. An area with more takes too long to read twice. */
const FULL_PAGE = 1000;
const INK = 128;
/** In pixels. */
const MARGIN = 4;
/** In its own heights. Anything flatter is a ruled line. */
const WIDEST_LONE_WORD = 8;
const MOST_SECOND_LOOKS = 6;
/** In lines of print. Anything taller is a picture. */
const TALLEST_SECOND_LOOK = 7;

const sureLettersIn = (lines: Line[]) =>
  sum(
    lines.flatMap(({words}) => words.map(word => (word.confidence > SURE ? word.text.length : 0))),
  );

const surerOf = (first: Line[], second: Line[]) =>
  sureLettersIn(second) > sureLettersIn(first) ? second : first;

const runsDown = ({baseline: {x0, y0, x1, y1}}: Line) => Math.abs(y1 - y0) > Math.abs(x1 - x0);
const isDoubtful = (line: Line) => line.confidence < DOUBTFUL;

const boxAround = (lines: Line[], border: number): Box => ({
  x0: Math.min(...lines.map(({bbox}) => bbox.x0)) - border,
  y0: Math.min(...lines.map(({bbox}) => bbox.y0)) - border,
  x1: Math.max(...lines.map(({bbox}) => bbox.x1)) + border,
  y1: Math.max(...lines.map(({bbox}) => bbox.y1)) + border,
});

const overlap = (a: Box, b: Box) => a.x0 < b.x1 && b.x0 < a.x1 && a.y0 < b.y1 && b.y0 < a.y1;

/** The engine finds no line in a word of a few tall letters, such as "Ball", but can be shown it. */
async function readLoneWord(part: Grey): Promise<Line[]> {
  const bbox = {x0: part.width, y0: part.height, x1: 0, y1: 0};
  part.pixels.forEach((tone, i) => {
    if (tone >= INK) return;
    const [x, y] = [i % part.width, Math.floor(i / part.width)];
    [bbox.x0, bbox.x1] = [Math.min(bbox.x0, x), Math.max(bbox.x1, x + 1)];
    [bbox.y0, bbox.y1] = [Math.min(bbox.y0, y), y + 1];
  });
  const [width, height] = [bbox.x1 - bbox.x0, bbox.y1 - bbox.y0];
  if (width > WIDEST_LONE_WORD * height) return [];
  const margin = Math.ceil(height / 3);
  const word = fromGrey(part)
    .extract({left: bbox.x0, top: bbox.y0, width, height})
    .extend({top: margin, bottom: margin, left: margin, right: margin, background: 'white'});
  return (await readWord(await toGrey(word))).map(line => ({
    ...line,
    bbox,
    baseline: {...bbox, y0: bbox.y1},
    rowAttributes: {...line.rowAttributes, rowHeight: height + margin},
    words: line.words.map(each => ({...each, bbox})),
  }));
}

/** A part of a page, and the way back for the lines that are read in it. */
async function cutOut(page: Grey, area: Box) {
  const [left, top] = [Math.max(0, area.x0), Math.max(0, area.y0)];
  const width = Math.min(page.width, area.x1) - left;
  const height = Math.min(page.height, area.y1) - top;
  const moved = ({x0, y0, x1, y1}: Box) => ({
    x0: x0 + left,
    y0: y0 + top,
    x1: x1 + left,
    y1: y1 + top,
  });
  return {
    part: await toGrey(fromGrey(page).extract({left, top, width, height})),
    onPage: (lines: Line[]) =>
      lines.map(line => ({
        ...line,
        bbox: moved(line.bbox),
        baseline: moved(line.baseline),
        words: line.words.map(word => ({...word, bbox: moved(word.bbox)})),
      })),
  };
}

/** Reads a few small areas of a page again, each by itself. */
function secondLooksAt(page: Grey, lineHeight: number) {
  let looks = 0;
  return async function lookAt(area: Box): Promise<Line[]> {
    const [width, height] = [area.x1 - area.x0, area.y1 - area.y0];
    const fitsLines =
      width > 5 * lineHeight && height > lineHeight && height < TALLEST_SECOND_LOOK * lineHeight;
    if (!fitsLines || looks === MOST_SECOND_LOOKS) return [];
    const {part, onPage} = await cutOut(page, area);
    const ink = part.pixels.reduce((count, tone) => (tone < INK ? count + 1 : count), 0);
    if (ink < lineHeight ** 2 / 5) return [];
    looks++;
    const lines = await readLines(part);
    return onPage(lines.length > 0 ? lines : await readLoneWord(part));
  };
}

/** Labels stacked one under another can be taken for a word that runs down the page. */
async function levelled(page: Grey, lines: Line[]): Promise<Line[]> {
  const level = lines.filter(line => !runsDown(line));
  const isBeside = ({bbox: stack}: Line, {bbox}: Line) => {
    const height = bbox.y1 - bbox.y0;
    return stack.x1 - stack.x0 < 4 * height && overlap(stack, {...bbox, x0: bbox.x0 - 4 * height});
  };
  const stacks = lines.filter(line => runsDown(line) && level.some(other => isBeside(line, other)));
  if (stacks.length === 0) return level;
  const rows = level.filter(line => stacks.some(stack => isBeside(stack, line)));
  const area = boxAround([...stacks, ...rows], MARGIN);
  const isWithin = ({bbox: {x0, x1, y0, y1}}: Line) =>
    overlap(area, {x0, x1, y0: (y0 + y1) / 2, y1: (y0 + y1) / 2});
  const within = level.filter(isWithin);
  if (sureLettersIn(within) > FULL_PAGE) return level;
  const {part, onPage} = await cutOut(page, area);
  const again = surerOf(within, onPage(await readLines(part)));
  return level.flatMap(line => (line === within[0] ? again : isWithin(line) ? [] : line));
}

/** The lines of a page of any layout. */
export async function readPage(page: Grey) {
  const lines = await levelled(page, await readColumns(page));
  const lineHeight = median(lines.map(line => line.rowAttributes.rowHeight));
  const border = Math.ceil(lineHeight / 8);
  const lookAt = secondLooksAt(page, lineHeight);

  /** A short bold heading is sometimes passed over as a drawing. */
  async function missedBetween(above: Line, below: Line) {
    const gap = {
      ...boxAround([above, below], border),
      y0: above.bbox.y1 + border,
      y1: below.bbox.y0 - border,
    };
    if (lines.some(({bbox}) => overlap(bbox, gap))) return [];
    return (await lookAt(gap)).filter(line => line.confidence > SURE && hasWord(line.text));
  }

  // Two lines that were run together come out as a run of doubtful ones.
  const runs = splitWhere(
    lines,
    (above, line) =>
      !isDoubtful(above) ||
      !isDoubtful(line) ||
      Math.abs(line.bbox.y0 - above.bbox.y0) > 3 * lineHeight,
  );
  const read: Line[] = [];
  for (const run of runs) {
    const above = read.at(-1);
    if (above) read.push(...(await missedBetween(above, run[0])));
    read.push(...(isDoubtful(run[0]) ? surerOf(run, await lookAt(boxAround(run, border))) : run));
  }
  return read;
}
