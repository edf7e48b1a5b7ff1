import {hasWord, isCredit, startsRow} from '../wording';
import {greatest, splitWhere} from './lists';
import type {PrintedLine} from './lines';

const LONGEST_HEADING = 70;
/** More lines than this in one style are a paragraph, however large or bold. */
const MOST_HEADING_LINES = 3;
const LARGE = 1.15;
const TITLE = 1.3;

function standsOut(line: PrintedLine, before?: PrintedLine, after?: PrintedLine) {
  const {text, scale, bold, opensBlock} = line;
  if (text.length > LONGEST_HEADING || !(bold || scale >= LARGE)) return false;
  if (!hasWord(text) || startsRow(text) || /^•|\t/.test(text)) return false;
  if (scale >= TITLE) return true;
  // Patterns also set labels, sizes and warnings in bold, in the middle of their sentences.
  const followsSentence = opensBlock || !before || before.bold || /[.!:)]$/.test(before.text);
  const runsOn = after && !after.opensBlock && after.bold && /^\p{Ll}/u.test(after.text);
  return followsSentence && !runsOn && /^\p{Lu}/u.test(text) && !/[:=.] |[.,;]$/.test(text);
}

/** Marks the headings, joining those that wrap. The largest on the first pages is the title. */
export function markHeadings(lines: PrintedLine[]): PrintedLine[] {
  const marked = new Set(lines.filter((line, i) => standsOut(line, lines[i - 1], lines[i + 1])));
  const runs = splitWhere(
    lines,
    (before, line) =>
      line.opensBlock ||
      Math.abs(line.scale - before.scale) > 0.02 ||
      (line.scale < LARGE && !(marked.has(before) && marked.has(line))),
  );
  const headings = new Set<PrintedLine>();
  const joined = runs.flatMap(run => {
    if (run.length > MOST_HEADING_LINES || !run.every(line => marked.has(line))) return run;
    const wraps = run[0].scale >= TITLE;
    const found = wraps ? [{...run[0], text: run.map(line => line.text).join(' ')}] : run;
    for (const heading of found) headings.add(heading);
    return found;
  });
  const title = greatest(
    [...headings].filter(
      ({page, scale, text}) => page === lines[0]?.page && scale >= TITLE && !isCredit(text),
    ),
    heading => heading.scale,
  );
  return joined.map(line =>
    headings.has(line)
      ? {...line, text: `${line === title ? '#' : '##'} ${line.text}`, opensBlock: true}
      : line,
  );
}
