import {isKindLine, writeOutline, type OutlineBlock} from '@loopling/craft';
import {linesOf, textOf, type Sheet} from './sheet';

const FOOTER = /^[^•].* Page \d+ of \d+$/;
/** A line can wrap after these with no space. */
const JOINING_MARK = /\S[-–—/]$/;
const TITLE_LINES = 8;

const printedOn = ({phrases}: Sheet) =>
  linesOf(phrases)
    .map(line => ({...line[0], text: textOf(line)}))
    .filter(({text}, at, lines) => at < lines.length - 1 || !FOOTER.test(text));

/**
 * The text of pages that Loopling printed; null for any others. Their layout is known, so none of
 * the guesses about columns, running heads and markup can cost them a word.
 */
export function writeLeaflet(sheets: Sheet[]) {
  const opening = sheets.slice(0, 1).flatMap(printedOn).slice(0, TITLE_LINES);
  const kindAt = opening.findIndex(({text}) => isKindLine(text));
  const kind = opening[kindAt];
  if (!kind) return null;

  const isHeading = ({size}: typeof kind) => size > 1.1 * kind.size;
  const lines = sheets.flatMap(printedOn).slice(kindAt + 1);
  const blocks: (OutlineBlock & typeof kind)[] = [];
  for (const line of lines.slice(lines.findIndex(isHeading))) {
    const open = blocks.at(-1);
    const runsOn = isHeading(line)
      ? open?.kind === 'heading' && Math.abs(line.baseline - open.baseline) < 1.5 * line.size
      : open?.kind === 'paragraph' && line.left > open.left + line.size / 2;
    if (open && runsOn) {
      open.text += (JOINING_MARK.test(open.text) ? '' : ' ') + line.text;
      open.baseline = line.baseline;
    } else if (isHeading(line)) blocks.push({...line, kind: 'heading'});
    else if (line.text.startsWith('• '))
      blocks.push({...line, kind: 'paragraph', text: line.text.slice(2)});
    else return null;
  }
  if (!blocks.some(({text}) => /\bStep 1 of \d/.test(text))) return null;

  const title = textOf(opening.slice(0, kindAt));
  return writeOutline([
    {kind: 'title', text: title},
    {kind: 'paragraph', text: kind.text},
    ...blocks,
  ]);
}
