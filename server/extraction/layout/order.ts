import {hasWord} from '../wording';
import {findGutter, sidesOf, type Gutter} from './gutters';
import {greatest} from './lists';
import {firstStored, lastStored, leftOf, linesOf, type Line, type Phrase} from './sheet';

/** Lines that are read from top to bottom: a column, or a stretch of one. */
export type Block = Line[];

/** In ems, from the baseline above. */
function dropTo(lines: Line[], index: number) {
  const [above, below] = [lines[index - 1]?.[0], lines[index]?.[0]];
  return above && below ? (below.baseline - above.baseline) / above.size : 0;
}

/** A short heading under the columns leaves the gutter clear, yet belongs to the text below it. */
function endOfColumns(lines: Line[], {x, end}: Gutter) {
  if (end === lines.length) return end;
  const ends = [end];
  for (let index = end - 1; lines[index]?.every(({left}) => left < x); index--) ends.push(index);
  return greatest(ends, index => Math.round(4 * dropTo(lines, index))) ?? end;
}

const isStoredNext = (above?: Line, below?: Line) =>
  !!above && !!below && firstStored(below) === lastStored(above) + 1;

/**
 * Sections that are each set in columns share one gutter. The sign is a gap right across them,
 * which the file never steps over, though above it it climbs from the left column to the right.
 */
function endOfSection(lines: Line[], {x, start, end}: Gutter) {
  for (let index = start + 2; index < end; index++) {
    if (dropTo(lines, index) < 1.8) continue;
    const above = sidesOf(lines.slice(start, index), x);
    const heights = new Map(above[0].map(({order, baseline}) => [order, baseline]));
    const climbs = above[1].some(
      ({text, order, baseline, size}) =>
        hasWord(text) && (heights.get(order - 1) ?? -Infinity) > baseline + size,
    );
    const stepsOver = (below: Phrase[], side: number) =>
      isStoredNext(linesOf(above[side] ?? []).at(-1), linesOf(below)[0]);
    if (climbs && !sidesOf(lines.slice(index, end), x).some(stepsOver)) return index;
  }
  return end;
}

function cut(lines: Line[]): Block[] {
  if (lines.length === 0) return [];
  const gutter = findGutter(lines);
  if (!gutter) return [lines];
  const end = endOfSection(lines, {...gutter, end: endOfColumns(lines, gutter)});
  const columns = sidesOf(lines.slice(gutter.start, end), gutter.x).map(linesOf);
  return [lines.slice(0, gutter.start), ...columns, lines.slice(end)].flatMap(cut);
}

/** Whether a block stands right under another and is stored right after it. */
function continues(above: Block, [first]: Block) {
  const last = above.at(-1);
  if (!last || !first || !isStoredNext(last, first)) return false;
  const drop = dropTo([last, first], 1);
  return drop > 0 && drop < 3 && Math.abs(leftOf(first) - leftOf(last)) < 3 * last[0].size;
}

/** Cuts a page at its gutters, then mends the columns that a caption or a long line cut across. */
export function inReadingOrder(phrases: Phrase[]): Block[] {
  const waiting = cut(linesOf(phrases));
  const ordered: Block[] = [];
  while (waiting.length > 0) {
    const last = ordered.at(-1);
    const next = last ? waiting.findIndex(block => continues(last, block)) : -1;
    if (last && next >= 0) last.push(...waiting.splice(next, 1).flat());
    else ordered.push(...waiting.splice(0, 1));
  }
  return ordered;
}
