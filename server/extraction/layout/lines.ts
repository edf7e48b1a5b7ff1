import {hasWord, isCountAlone} from '../wording';
import {rowsOf, writeRow} from './cells';
import {withoutCharts} from './charts';
import {quantile} from './lists';
import {inReadingOrder, type Block} from './order';
import {bodySizeOf, leftOf, lengthOf, rightOf, type Line, type Phrase} from './sheet';

/** Enough characters to tell a page's body type from its headings. */
const FULL_PAGE = 400;

export interface PrintedLine {
  text: string;
  page: number;
  /** Its type size over that of the body text. */
  scale: number;
  bold: boolean;
  opensBlock: boolean;
}

/** In ems, between the nearest baselines of two rows. */
function spacingOf(above: Line, below: Line) {
  const top = below.reduce((least, {baseline}) => Math.min(least, baseline), Infinity);
  const bottom = above.reduce((most, {baseline}) => Math.max(most, baseline), -Infinity);
  return (top - bottom) / Math.min(bodySizeOf(above), bodySizeOf(below));
}

const spacingsOf = (block: Block) =>
  block.map((row, index) => spacingOf(block[index - 1] ?? row, row));

/** A paragraph may go on in the next column if its last line is full or ends no sentence. */
function runsOn(block: Block) {
  const [last, all] = [block.at(-1) ?? [], block.flat()];
  const isFull =
    block.length > 2 && rightOf(all) - rightOf(last) < 0.2 * (rightOf(all) - leftOf(all));
  return isFull || !/[.!?]$/.test(last.at(-1)?.text ?? '');
}

/** The numbers and symbols around a diagram or a chart mean nothing without it. */
const isReadable = (block: Block) =>
  block.some(line =>
    line.some(({text}) => hasWord(text) || /[a-z]\d/i.test(text) || isCountAlone(text)),
  );

/** Every line of a document, in reading order. */
export function printedLinesOf(pages: Phrase[][]): PrintedLine[] {
  const documentSize = bodySizeOf(pages.flat().filter(({text}) => hasWord(text)));
  const blocks = pages.flatMap((phrases, page) => {
    const bodySize = Math.max(
      documentSize,
      lengthOf(phrases) > FULL_PAGE ? bodySizeOf(phrases) : 0,
    );
    return inReadingOrder(withoutCharts(phrases))
      .filter(isReadable)
      .map(rowsOf)
      .map(rows => ({rows, page, bodySize, spacings: spacingsOf(rows)}));
  });
  const leading = quantile(
    blocks.flatMap(({spacings}) => spacings.slice(1)),
    0.3,
  );

  return blocks.flatMap(({rows, page, bodySize, spacings}, blockIndex) => {
    const before = blocks[blockIndex - 1]?.rows ?? [];
    const ownLeading = rows.length > 5 ? Math.min(quantile(spacings.slice(1), 0.3), 1.8) : 0;
    const widest = 1.25 * Math.min(2, Math.max(leading, ownLeading));
    return rows.map((row, index) => {
      const size = bodySizeOf(row);
      const follows =
        index > 0
          ? (spacings[index] ?? 0) <= widest
          : before.length > 1 && runsOn(before) && size === bodySizeOf(before.at(-1) ?? []);
      const neighbours = rows
        .slice(Math.max(0, index - 2), index + 3)
        .filter(other => other !== row);
      return {
        text: writeRow(row, neighbours),
        page,
        scale: size / bodySize,
        bold: row.every(phrase => phrase.bold),
        opensBlock: !follows,
      };
    });
  });
}
