import {isCountAlone, isLabelAlone} from '../wording';
import {lastOf} from './lists';
import type {Block} from './order';
import {firstStored, lastStored, type Line, type Phrase} from './sheet';

const MOST_LINES_IN_A_ROW = 9;
const MOST_SHARED_LINES = 3;

/** A short first cell stands half a line below the top of a wrapped second one. */
const isCentredBeside = ([cell]: Line, above?: Line) =>
  !!above && cell.right < above[0].left && cell.baseline - above[0].baseline < cell.size;

/** The lines of a table that is stored column by column interleave too. */
const isOneRow = (lines: Line[]) =>
  lines.length <= MOST_LINES_IN_A_ROW &&
  lines.filter(line => line.length > 1).length <= MOST_SHARED_LINES &&
  lines.filter(([{text}]) => isLabelAlone(text) || /^\d+$/.test(text)).length <= 1;

/** A table's row is stored cell by cell, so the lines of its wrapped cells interleave in the file. */
function joinStoredRows(block: Block): Line[] {
  const groups: {lines: Line[]; first: number; last: number}[] = [];
  for (const line of block) {
    const group = {lines: [line], first: firstStored(line), last: lastStored(line)};
    for (let above = groups.at(-1); above; above = groups.at(-1)) {
      if (above.last < group.first) break;
      if (above.first > group.last && !isCentredBeside(line, above.lines.at(-1))) break;
      group.lines = [...above.lines, ...group.lines];
      group.first = Math.min(above.first, group.first);
      group.last = Math.max(above.last, group.last);
      groups.pop();
    }
    groups.push(group);
  }
  return groups.flatMap(({lines, first, last}): Line[] => {
    if (lines.length === 1 || !isOneRow(lines)) return lines;
    const [opening, ...rest] = lines.flat().sort((a, b) => a.order - b.order);
    return opening && rest.length === last - first ? [[opening, ...rest]] : lines;
  });
}

/** A count in a column of its own is level with a row's first line, but belongs after its last. */
function joinCountedRows(lines: Line[]): Line[] {
  const rows: Line[] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    const words = row && row.length >= 3 && isCountAlone(lastOf(row).text) && row.at(-2);
    const wraps = words && line.length === 1 && Math.abs(line[0].left - words.left) < words.size;
    if (wraps && line[0].baseline - words.baseline < 1.7 * words.size) row.splice(-1, 0, line[0]);
    else rows.push([...line]);
  }
  return rows;
}

/** The block's lines, with each row of a table as one line. */
export const rowsOf = (block: Block) => joinCountedRows(joinStoredRows(block));

const linesUp = (a: Phrase, b: Phrase) =>
  Math.abs(a.left - b.left) < 0.2 * a.size ||
  Math.abs(a.left + a.right - b.left - b.right) < 0.2 * a.size;

/** A tab parts cells. A gap in justified text can be as wide, but lines up with no other. */
export function writeRow(row: Line, neighbours: Line[]) {
  return row
    .map((phrase, index) => {
      const before = row[index - 1];
      if (!before) return phrase.text;
      const gap = (phrase.left - before.right) / phrase.size;
      const isCell =
        before.text !== '•' &&
        (gap > 4 ||
          (gap > 0.8 &&
            neighbours.some(([, ...cells]) => cells.some(cell => linesUp(cell, phrase)))));
      return (isCell ? '\t' : Math.abs(gap) < 0.1 ? '' : ' ') + phrase.text;
    })
    .join('');
}
