import {cellOf, cutRow, inkedAt, NO_STITCH, spliceRow} from './cells';
import {widthOf, withRows, type Area, type Chart} from './chart';
import {mirrorImageOf} from './palette';

/** Copied cells, the bottom row first. */
export type Cutting = Pick<Chart, 'rows'>;

export const copyArea = ({rows}: Chart, {left, right, bottom, top}: Area): Cutting => ({
  rows: rows.slice(bottom, top + 1).map(row => cutRow(row, left, right + 1)[1]),
});

/** What a paste covers: it hangs from the area's top left corner, and fills a larger area. */
export const pastedArea = (chart: Chart, cutting: Cutting, area: Area): Area => ({
  ...area,
  right: Math.min(widthOf(chart) - 1, Math.max(area.right, area.left + widthOf(cutting) - 1)),
  bottom: Math.max(0, Math.min(area.bottom, area.top - cutting.rows.length + 1)),
});

export function pasteInto(chart: Chart, cutting: Cutting, area: Area): Chart {
  const {left, right, bottom, top} = pastedArea(chart, cutting, area);
  const width = right - left + 1;
  const rows = chart.rows.map((row, y) => {
    if (y < bottom || y > top) return row;
    const source = cutting.rows.at(-1 - ((top - y) % cutting.rows.length))!;
    const [, cells] = cutRow(source.repeat(Math.ceil(width / source.length)), 0, width);
    return spliceRow(row, left, width, cells);
  });
  return withRows(chart, rows);
}

export const clearArea = (chart: Chart, area: Area) => pasteInto(chart, {rows: [NO_STITCH]}, area);

function mirroredRow(row: string) {
  const stitches = row.split('').map(cell => {
    const inked = inkedAt(cell);
    return inked ? cellOf(mirrorImageOf(inked.stitch), inked.yarn) : cell === NO_STITCH ? cell : '';
  });
  return stitches.reverse().join('');
}

/** Left for right. Stitches that lean then lean the other way. */
export const mirrorArea = (chart: Chart, area: Area) =>
  pasteInto(chart, {rows: copyArea(chart, area).rows.map(mirroredRow)}, area);

/** Top for bottom. */
export const flipArea = (chart: Chart, area: Area) =>
  pasteInto(chart, {rows: [...copyArea(chart, area).rows].reverse()}, area);
