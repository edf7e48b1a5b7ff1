import {isCountAlone, isLabelAlone, startsRow} from '../wording';
import {lastOf, median, shareOf} from './lists';
import {bodySizeOf, leftOf, linesOf, rightOf, type Line, type Phrase} from './sheet';

/** In ems, like every distance here. */
const LEAST_GUTTER = 0.5;
const WIDEST_CELL = 7;
const LEAST_PROSE_WIDTH = 11;

/** A clear upright strip through some of a region's lines, with text on both sides. */
export interface Gutter {
  x: number;
  /** The lines that it runs through, the end excluded. */
  start: number;
  end: number;
}

function guttersIn(lines: Line[], em: number): Gutter[] {
  const found = new Map<string, Gutter & {width: number}>();
  const edges = new Set(lines.flatMap(line => line.map(phrase => Math.floor(phrase.left))));
  for (const x of edges) {
    let [start, onLeft, near, far] = [0, 0, -Infinity, Infinity];
    for (let end = 0; end <= lines.length; end++) {
      const line = lines[end];
      if (line?.every(({left, right}) => left >= x || right <= x + 1 - LEAST_GUTTER * em)) {
        for (const {left, right} of line) {
          if (left >= x) far = Math.min(far, left);
          else [onLeft, near] = [onLeft + 1, Math.max(near, right)];
        }
        continue;
      }
      if (onLeft > 0 && far < x + 1) {
        found.set(`${start} ${end} ${onLeft}`, {x, start, end, width: far - near});
      }
      [start, onLeft, near, far] = [end + 1, 0, -Infinity, Infinity];
    }
  }
  return [...found.values()].sort(
    (a, b) => b.end - b.start - (a.end - a.start) || b.width - a.width,
  );
}

/** How often the file goes from the left side straight on to text beside it on the right. */
function crossings(left: Phrase[], right: Phrase[]) {
  const stored = new Map(left.map(phrase => [phrase.order, phrase]));
  return right.filter(({order, baseline, size}) => {
    const rise = (stored.get(order - 1)?.baseline ?? Infinity) - baseline;
    return rise > -0.9 * size && rise < 3 * size;
  }).length;
}

/** Whether two sides are read one after the other, and not across like the cells of a table. */
function areColumns(left: Phrase[], right: Phrase[], em: number) {
  const [leftLines, rightLines] = [linesOf(left), linesOf(right)];
  const [near, far] = [rightOf(left), leftOf(right)];
  const before = leftLines.map(lastOf).filter(phrase => phrase.right > near - WIDEST_CELL * em);
  const after = rightLines.map(([first]) => first).filter(phrase => phrase.left < far + 3 * em);
  if (shareOf(before, ({text}) => isLabelAlone(text)) > 0.5) return false;
  if (shareOf(after, ({text}) => isCountAlone(text)) > 0.5) return false;
  if (after.filter(({text}) => startsRow(text)).length >= Math.max(2, after.length / 5))
    return true;

  const shorter = leftLines.length < rightLines.length ? leftLines : rightLines;
  const crossed = crossings(left, right);
  if (crossed >= shorter.length / 2 || (crossed >= 3 && crossed >= shorter.length / 5)) {
    const isProse = (lines: Line[]) =>
      lines.length >= 8 &&
      shareOf(lines, line => line.length === 1) > 0.7 &&
      median(lines.map(line => rightOf(line) - leftOf(line))) > LEAST_PROSE_WIDTH * em;
    return isProse(leftLines) && isProse(rightLines);
  }

  // A table may also be stored column by column.
  const isNarrow = Math.min(near - leftOf(left), rightOf(right) - far) < WIDEST_CELL * em;
  const other = shorter === leftLines ? right : left;
  const hasPartner = ([first]: Line) =>
    other.some(phrase => Math.abs(phrase.baseline - first.baseline) < 0.25 * em);
  const isTerse = (lines: Line[]) => median(lines.map(([first]) => first.text.length)) <= 8;
  return !(
    isNarrow &&
    shorter.length >= 2 &&
    (isTerse(leftLines) || isTerse(rightLines)) &&
    shareOf(shorter, hasPartner) > 0.8
  );
}

export function sidesOf(lines: Line[], x: number): [left: Phrase[], right: Phrase[]] {
  const phrases = lines.flat();
  return [phrases.filter(({left}) => left < x), phrases.filter(({left}) => left >= x)];
}

/** The longest gutter that parts two columns. */
export function findGutter(lines: Line[]) {
  const em = bodySizeOf(lines.flat());
  return guttersIn(lines, em).find(({x, start, end}) =>
    areColumns(...sidesOf(lines.slice(start, end), x), em),
  );
}
