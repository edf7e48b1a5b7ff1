import {CHART_STITCHES, plainStitchOf, type ChartStitch} from './palette';

// A row is a string of one character a cell, so rows compare at once and undo steps stay small.

export const NO_STITCH = '\u0000';
/** A cell that the cable to its left reaches over. */
export const COVERED = '\u0001';

const YARN_BITS = 3;

export interface Inked {
  stitch: ChartStitch;
  yarn: number;
}

/** All the cells of one stitch. */
export const cellOf = ({index, cells, takesYarn}: ChartStitch, yarn: number) =>
  String.fromCharCode(((index + 1) << YARN_BITS) + (takesYarn ? yarn : 0)) +
  COVERED.repeat(cells - 1);

const INKED = [undefined, ...CHART_STITCHES].flatMap(stitch =>
  Array.from({length: 1 << YARN_BITS}, (_, yarn) => stitch && {stitch, yarn}),
);

/** The stitch that starts in a cell. Equal cells give the same object. */
export const inkedAt = (row: string, x = 0): Inked | undefined => INKED[row.charCodeAt(x)];

/** The column in which the stitch over a cell starts. */
export function startOf(row: ArrayLike<string>, x: number) {
  let start = x;
  while (row[start] === COVERED) start--;
  return start;
}

/** Each stitch in each of its yarns, once. */
export function kindsIn(rows: readonly string[]): Inked[] {
  const met = new Uint8Array(INKED.length);
  for (const row of rows) for (let x = 0; x < row.length; x++) met[row.charCodeAt(x)] = 1;
  return INKED.filter((_, code) => met[code]).filter(each => each !== undefined);
}

/** A row's cells in these columns, in this order. A cable goes with its first column. */
export const cellsIn = (row: string, columns: number[]) =>
  columns
    .map(x => {
      const inked = inkedAt(row, x);
      return inked ? cellOf(inked.stitch, inked.yarn) : row[x]!.replace(COVERED, '');
    })
    .join('');

/** A cable that crosses the left edge of column `x` becomes plain stitches. */
export function uncross(cells: string[], x: number) {
  if (cells[x] !== COVERED) return;
  const start = startOf(cells, x);
  const {stitch, yarn} = inkedAt(cells[start]!)!;
  cells.fill(cellOf(plainStitchOf(stitch.craft), yarn), start, start + stitch.cells);
}

/** The cells before `from`, those from there up to `to`, and the rest. No part holds half a cable. */
export function cutRow(row: string, from: number, to: number): [string, string, string] {
  let whole = row;
  if (row[from] === COVERED || row[to] === COVERED) {
    const cells = row.split('');
    uncross(cells, from);
    uncross(cells, to);
    whole = cells.join('');
  }
  return [whole.slice(0, from), whole.slice(from, to), whole.slice(to)];
}

export function spliceRow(row: string, from: number, removed: number, added: string) {
  const [before, , after] = cutRow(row, from, from + removed);
  return [before, added, after].join('');
}
