import {shifted} from './brackets';
import {cellOf, cutRow, spliceRow} from './cells';
import {widthOf, type Axis, type Band, type Chart} from './chart';
import {plainStitchOf} from './palette';

// These do not mind the limits: ask `refusalOf` before keeping what they return.

const spliceRows = (chart: Chart, at: number, removed: number, added: string[]): Chart => ({
  ...chart,
  rows: [...chart.rows.slice(0, at), ...added, ...chart.rows.slice(at + removed)],
  brackets: shifted(chart.brackets, 'rows', at, removed, added.length),
});

const spliceColumns = (
  chart: Chart,
  at: number,
  removed: number,
  addedTo: (row: string) => string,
): Chart => ({
  ...chart,
  rows: chart.rows.map(row => spliceRow(row, at, removed, addedTo(row))),
  brackets: shifted(chart.brackets, 'columns', at, removed, addedTo(chart.rows[0]!).length),
});

/** New rows or columns before the one at `at`, of plain stitches unless a cell is given. */
export function insertBand(
  chart: Chart,
  axis: Axis,
  at: number,
  count = 1,
  cell = cellOf(plainStitchOf(chart.craft), 0),
): Chart {
  return axis === 'rows'
    ? spliceRows(chart, at, 0, new Array<string>(count).fill(cell.repeat(widthOf(chart))))
    : spliceColumns(chart, at, 0, () => cell.repeat(count));
}

export const duplicateBand = (chart: Chart, {axis, from, to}: Band): Chart =>
  axis === 'rows'
    ? spliceRows(chart, to + 1, 0, chart.rows.slice(from, to + 1))
    : spliceColumns(chart, to + 1, 0, row => cutRow(row, from, to + 1)[1]);

export const deleteBand = (chart: Chart, {axis, from, to}: Band): Chart =>
  axis === 'rows'
    ? spliceRows(chart, from, to - from + 1, [])
    : spliceColumns(chart, from, to - from + 1, () => '');

/** The first stitch of row 1, at the bottom right, stays where it is. */
export function resizeChart(chart: Chart, width: number, height: number): Chart {
  const [wider, rows] = [width - widthOf(chart), chart.rows.length];
  let sized = chart;
  if (height < rows) sized = deleteBand(sized, {axis: 'rows', from: height, to: rows - 1});
  if (wider < 0) sized = deleteBand(sized, {axis: 'columns', from: 0, to: -wider - 1});
  if (wider > 0) sized = insertBand(sized, 'columns', 0, wider);
  if (height > rows) sized = insertBand(sized, 'rows', rows, height - rows);
  return sized;
}
