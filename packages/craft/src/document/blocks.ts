import {readBranch} from '../steps/branches';
import {rowsIn} from '../steps/label';
import {asksForRows, interleaves, type Line} from '../steps/line';
import {ENDING, HANDIWORK} from '../steps/wording';
import type {Entry} from './sections';

const fromOf = (line?: Line) => line?.label?.ranges[0]?.from;
const toOf = (line?: Line) => line?.label?.ranges.at(-1)?.to;

/** Whether its passes are counted apart from the rows around it. */
function standsAlone({label, repeats: [repeat]}: Line): boolean {
  if (label?.rows === Infinity) return true;
  if (!repeat) return false;
  const {subject, extent} = repeat;
  const period =
    subject.kind === 'numbered'
      ? rowsIn(subject.ranges)
      : subject.kind === 'last'
        ? subject.rows
        : 1;
  if (label && label.rows > 1)
    return period !== null && period > 1 && label.rows > period && label.rows % period === 0;
  if (extent.kind === 'open' || extent.kind === 'toCount') return true;
  return period !== 1 && (!label || extent.kind !== 'unstated');
}

/** How many of the rows just before a repeat are the block that it repeats; 0 if they are not. */
function blockLength(rows: Line[], {label, repeats: [repeat]}: Line): number {
  const subject = repeat?.subject;
  if (label || !subject || subject.kind === 'fabric') return 0;
  if (rows.some(interleaves)) return rows.length;
  if (
    subject.kind === 'numbered' &&
    (subject.part || toOf(rows.at(-1)) !== subject.ranges.at(-1)?.to)
  )
    return 0;
  let wanted = subject.kind === 'last' ? subject.rows : rowsIn(subject.ranges);
  if (wanted === null) return rows.length;
  let length = 0;
  while (wanted > 0 && length < rows.length) wanted -= rows.at(-++length)?.label?.rows ?? Infinity;
  return wanted === 0 ? length : 0;
}

/** Whether a row does not follow on in number from the rows before it. */
function renumbers(rows: Line[], line: Line): boolean {
  const [from, previous] = [fromOf(line), rows.at(-1)];
  if (from === undefined || !previous) return false;
  const last = toOf(previous);
  if (last !== undefined && from === last + 1) return false;
  if (interleaves(line) || rows.some(interleaves)) return rows.some(row => fromOf(row) === from);
  if (last === undefined) return from <= 1;
  const countsDown = from === last - 1 && !rows.some(row => fromOf(row) === from);
  return from > last + 2 || (from < last && !countsDown) || (from === 1 && last === 1);
}

/** The lines that ask for rows, in the groups that are counted together. */
function groupRows(rows: Line[], branchesAt: Set<number>): Line[][] {
  const runs: Line[][] = [];
  let open: Line[] = [];
  const close = (kept = 0) => {
    runs.push(open.slice(0, open.length - kept));
    open = open.slice(open.length - kept);
  };
  const repeated = new Set<Line[]>();
  rows.forEach((line, index) => {
    if (branchesAt.has(index) || renumbers(open, line)) close();
    if (line.label || !standsAlone(line)) return void open.push(line);
    close(blockLength(open, line));
    runs.push([...open, line]);
    repeated.add(runs.at(-1) ?? []);
    open = [];
  });
  close();
  // "Rows 9-20: repeat rows 7 and 8" is a step too, unless it lies within a larger repeat.
  return runs
    .flatMap(run => {
      if (repeated.has(run) || (run.some(interleaves) && !standsAlone(run.at(-1) as Line)))
        return [run];
      const groups: Line[][] = [[]];
      for (const line of run) {
        if (standsAlone(line)) groups.push([line], []);
        else groups.at(-1)?.push(line);
      }
      return groups;
    })
    .filter(group => group.length > 0);
}

const closesWork = ({words, printed}: Line) =>
  ENDING.test(words) ||
  HANDIWORK.test(words) ||
  printed !== null ||
  /^(?:these|this|you should)\b/.test(words);

/** Cuts what stands under one heading into the texts of its steps. */
export function cutIntoSteps(entries: Pick<Entry, 'text' | 'line'>[], sizes: string[]): string[] {
  const rowsAt: number[] = [];
  const branchesAt = new Set<number>();
  const isBranch = entries.map(({text}) => readBranch(text, sizes) !== null);
  const rows = entries.flatMap(({line}, index) => {
    if (isBranch[index]) branchesAt.add(rowsAt.length);
    if (!asksForRows(line)) return [];
    rowsAt.push(index);
    return [line];
  });

  const starts = [0];
  let done = 0;
  for (const group of groupRows(rows, branchesAt).slice(0, -1)) {
    done += group.length;
    // Between two steps, "Fasten off" belongs to the first and "Change to B" to the second.
    let start = (rowsAt[done - 1] ?? 0) + 1;
    const between = entries.slice(start, rowsAt[done]);
    const opener = between.findIndex(({line}, i) => isBranch[start + i] || !closesWork(line));
    start += opener < 0 ? between.length : opener;
    starts.push(start);
  }
  return starts.map((start, index) =>
    entries
      .slice(start, starts[index + 1])
      .map(({text}) => text)
      .join('\n'),
  );
}
