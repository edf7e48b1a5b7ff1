import {
  countRows,
  drawChart,
  isWrongSide,
  keyOf,
  shortName,
  stitchSymbol,
  widthOf,
  yarnLetter,
  type Area,
  type Chart,
  type Terms,
} from '@loopling/craft';
import type {TFunction} from 'i18next';
import {meaningOf} from '../canvas/words';
import {escaped} from './leaflet';

/** The most cells on a page at which symbols can still be read. */
const PAGE = {columns: 50, rows: 60};
/** In points. */
const CELL = {most: 22, across: 480, down: 580};
const MARGIN = 2;
const GAP = '#cfcac7';
const BRACKET = '#b3261e';

const figure = (inner: string, caption: string) =>
  `<figure><figcaption>${escaped(caption)}</figcaption>${inner}</figure>`;

/** Equal runs of at most `most`. */
function runsOf(length: number, most: number) {
  const size = Math.ceil(length / Math.ceil(length / most));
  return Array.from({length: Math.ceil(length / size)}, (_, at) => ({
    from: at * size,
    to: Math.min(length, (at + 1) * size) - 1,
  }));
}

/** From the first stitch of row 1, leftwards and then upwards. */
const pagesOf = (chart: Chart): Area[] =>
  runsOf(chart.rows.length, PAGE.rows).flatMap(({from: bottom, to: top}) =>
    runsOf(widthOf(chart), PAGE.columns)
      .reverse()
      .map(({from: left, to: right}) => ({left, right, bottom, top})),
  );

function chartSvg(chart: Chart, area: Area) {
  const {left, right, bottom, top} = area;
  const [columns, rows] = [right - left + 1, top - bottom + 1];
  const [wide, high] = [columns + 2 * MARGIN, rows + MARGIN];
  const cell = Math.min(CELL.most, CELL.across / wide, CELL.down / high);
  const text = (x: number, y: number, words: string | number, fill = '#5f5856') =>
    `<text x="${x}" y="${y}" fill="${fill}">${words}</text>`;

  const paths = drawChart(chart, area, {detail: 'symbols', gap: GAP}).map(
    ({d, fill, stroke = 'none', strokeWidth = 0}) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const labels = countRows(chart).flatMap((row, y) =>
    row && y >= bottom && y <= top
      ? text(isWrongSide(chart, row.number) ? -0.6 : columns + 0.6, top - y + 0.7, row.number)
      : [],
  );
  for (let x = left; x <= right; x++) {
    const number = widthOf(chart) - x;
    if (widthOf(chart) < 100 || number % 5 === 0)
      labels.push(text(x - left + 0.5, rows + 0.7, number));
  }
  for (const {axis, from, to, times} of chart.brackets) {
    const [x, y, width, height] =
      axis === 'rows'
        ? [0, top - to, columns, to - from + 1]
        : [from - left, 0, to - from + 1, rows];
    if (x >= columns || y >= rows || x + width <= 0 || y + height <= 0) continue;
    paths.push(
      `<path d="M${x} ${y}h${width}v${height}h${-width}z" fill="none" stroke="${BRACKET}" stroke-width="0.12"/>`,
    );
    const [atX, atY] =
      axis === 'rows' ? [columns + 1.5, Math.max(0, y) + 0.7] : [Math.max(0, x) + 0.5, -0.3];
    labels.push(text(atX, atY, `×${times}`, BRACKET));
  }
  return `<svg width="${wide * cell}pt" height="${high * cell}pt" viewBox="${-MARGIN} ${-MARGIN / 2} ${wide} ${high}" font-size="0.52" text-anchor="middle">
<svg width="${columns}" height="${rows}">${paths.join('')}</svg>${labels.join('')}</svg>`;
}

function keyList(t: TFunction, chart: Chart, terms: Terms) {
  const entry = (words: string, ground: string, {cells = 1, stroke = '', fill = ''} = {}) =>
    `<li><svg height="16pt" width="${16 * cells}pt" viewBox="0 0 ${cells} 1" style="background: ${ground}"><path d="${fill}"/><path d="${stroke}" fill="none" stroke="#000" stroke-width="0.07"/></svg>${escaped(words)}</li>`;
  const {stitches, yarns, hasGaps} = keyOf(chart);
  const entries = [
    ...stitches.map(stitch =>
      entry(
        `${shortName(stitch.form, terms)} (${meaningOf(t, stitch, chart, terms)})`,
        'none',
        stitchSymbol(stitch.form),
      ),
    ),
    ...(hasGaps ? [entry(t('canvas.key.noStitch'), GAP)] : []),
    ...yarns.map(yarn =>
      entry(t('canvas.yarn.name', {letter: yarnLetter(yarn)}), chart.yarns[yarn]!),
    ),
  ];
  return `<ul>${entries.join('')}</ul>`;
}

/** A chart and its key as HTML to print. A large chart takes several pages. */
export function chartFigures(t: TFunction, chart: Chart, terms: Terms): string {
  const pages = pagesOf(chart);
  const parts = pages.map((area, at) =>
    figure(
      chartSvg(chart, area),
      pages.length > 1
        ? t('canvas.key.part', {part: at + 1, parts: pages.length})
        : t('canvas.chart'),
    ),
  );
  return [...parts, figure(keyList(t, chart, terms), t('canvas.key.title'))].join('\n');
}
