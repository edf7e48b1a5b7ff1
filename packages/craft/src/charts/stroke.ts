import {cellOf, inkedAt, NO_STITCH, startOf, uncross} from './cells';
import {widthOf, withRows, type Area, type Chart, type Square} from './chart';
import {plainStitchOf, type ChartStitch} from './palette';

/** A stitch keeps the colour under it, and a yarn keeps the stitch. Null leaves no stitch. */
export type Brush = {stitch: ChartStitch} | {yarn: number} | null;

export type Shape = 'freehand' | 'line' | 'rectangle' | 'fill';

/** One touch, from when the finger lands. `chart` is what lifting it now would leave. */
export interface Stroke {
  shape: Shape;
  brush: Brush;
  before: Chart;
  chart: Chart;
  from: Square;
  to: Square;
}

export const areaBetween = (one: Square, other: Square): Area => ({
  left: Math.min(one.x, other.x),
  right: Math.max(one.x, other.x),
  bottom: Math.min(one.y, other.y),
  top: Math.max(one.y, other.y),
});

export const nearestSquare = (chart: Chart, {x, y}: Square): Square => ({
  x: Math.max(0, Math.min(widthOf(chart) - 1, x)),
  y: Math.max(0, Math.min(chart.rows.length - 1, y)),
});

function lineBetween(from: Square, to: Square): Square[] {
  const steps = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y), 1);
  return Array.from({length: steps + 1}, (_, step) => ({
    x: from.x + Math.round(((to.x - from.x) * step) / steps),
    y: from.y + Math.round(((to.y - from.y) * step) / steps),
  }));
}

function squaresIn({left, right, bottom, top}: Area): Square[] {
  const squares: Square[] = [];
  for (let y = bottom; y <= top; y++) for (let x = left; x <= right; x++) squares.push({x, y});
  return squares;
}

/** A yarn spreads over one colour, whatever its stitches; a stitch over cells that are all alike. */
function regionAround(chart: Chart, start: Square, brush: Brush): Square[] {
  const width = widthOf(chart);
  const byColour = brush !== null && 'yarn' in brush;
  const kindAt = (x: number, y: number) => {
    const row = chart.rows[y];
    if (row === undefined || x < 0 || x >= width) return NaN;
    const inked = inkedAt(row, startOf(row, x));
    return byColour ? inked?.yarn : inked;
  };
  const kind = kindAt(start.x, start.y);
  const seen = new Uint8Array(width * chart.rows.length);
  const region: Square[] = [];
  const visit = (x: number, y: number) => {
    if (seen[y * width + x] || kindAt(x, y) !== kind) return;
    seen[y * width + x] = 1;
    region.push({x, y});
  };
  visit(start.x, start.y);
  for (const {x, y} of region) {
    visit(x - 1, y);
    visit(x + 1, y);
    visit(x, y - 1);
    visit(x, y + 1);
  }
  return region;
}

function dab(cells: string[], x: number, brush: Brush, plain: ChartStitch) {
  const start = startOf(cells, x);
  const under = inkedAt(cells[start]!);
  if (brush && 'yarn' in brush) {
    cells[start] = cellOf(under?.stitch ?? plain, brush.yarn)[0]!;
    return;
  }
  const added = brush ? cellOf(brush.stitch, under?.yarn ?? 0) : NO_STITCH;
  uncross(cells, x);
  uncross(cells, x + added.length);
  for (let at = 0; at < added.length; at++) cells[x + at] = added[at]!;
}

/** Where stitches of `size` cells start: side by side, and within the outline of a filled shape. */
function startsAmong(columns: number[], size: number, {shape, from, before}: Stroke) {
  if (size === 1) return columns;
  const last = widthOf(before) - size;
  if (shape === 'freehand' || shape === 'line') {
    const first = Math.min(from.x, last);
    return columns
      .map(x => first + Math.floor((x - first) / size) * size)
      .filter(x => x >= 0 && x <= last);
  }
  const starts: number[] = [];
  columns.sort((a, b) => a - b);
  columns.forEach((x, at) => {
    if (x >= (starts.at(-1) ?? -size) + size && columns[at + size - 1] === x + size - 1)
      starts.push(x);
  });
  return starts;
}

function paint(chart: Chart, squares: Square[], stroke: Stroke): Chart {
  const {brush} = stroke;
  const size = brush && 'stitch' in brush ? brush.stitch.cells : 1;
  const [width, plain] = [widthOf(chart), plainStitchOf(chart.craft)];
  const columnsByRow: number[][] = [];
  for (const {x, y} of squares) if (x >= 0 && x < width && y >= 0) (columnsByRow[y] ??= []).push(x);
  const rows = chart.rows.map((row, y) => {
    const columns = columnsByRow[y];
    if (!columns) return row;
    const cells = row.split('');
    for (const x of startsAmong(columns, size, stroke)) dab(cells, x, brush, plain);
    return cells.join('');
  });
  return withRows(chart, rows);
}

export function continueStroke(stroke: Stroke, to: Square): Stroke {
  const {shape, before, from} = stroke;
  if (shape === 'fill') return stroke;
  if (shape === 'freehand')
    return {...stroke, to, chart: paint(stroke.chart, lineBetween(stroke.to, to), stroke)};
  const squares = shape === 'line' ? lineBetween(from, to) : squaresIn(areaBetween(from, to));
  return {...stroke, to, chart: paint(before, squares, stroke)};
}

/** Squares beyond the chart's edge are allowed, and left alone. */
export function beginStroke(chart: Chart, shape: Shape, brush: Brush, at: Square): Stroke {
  const stroke = {shape, brush, before: chart, chart, from: at, to: at};
  return shape === 'fill'
    ? {...stroke, chart: paint(chart, regionAround(chart, at, brush), stroke)}
    : continueStroke(stroke, at);
}
