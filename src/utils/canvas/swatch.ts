import {
  CHART_LIMITS,
  chartInstructions,
  copyArea,
  countRows,
  readSteps,
  spreadChart,
  widthOf,
  type Chart,
  type Work,
} from '@loopling/craft';

/** The middle of a chart, or the first rounds of a piece that grows from a ring. */
function sampleOf(chart: Chart, counts: number[], most: number): Chart {
  if (chart.worked === 'ring') {
    let left = most;
    return {...chart, rows: chart.rows.filter((_, y) => (left -= counts[y]!) >= 0)};
  }
  const width = Math.min(widthOf(chart), Math.round(Math.sqrt(most)));
  const height = Math.min(chart.rows.length, Math.round(Math.sqrt(most)));
  const left = Math.floor((widthOf(chart) - width) / 2);
  const bottom = Math.floor((chart.rows.length - height) / 4) * 2;
  return {
    ...chart,
    ...copyArea(chart, {left, right: left + width - 1, bottom, top: bottom + height - 1}),
  };
}

/** As much of a chart's fabric as can be drawn strand by strand in `most` stitches. */
export function swatchOf(chart: Chart, most: number) {
  const spread = spreadChart(chart, CHART_LIMITS.side, CHART_LIMITS.side);
  const counts = countRows(spread).map(row => row?.makes ?? 0);
  const isWhole = counts.reduce((a, b) => a + b) <= most;
  let work: Work[] | undefined;
  return {
    spread,
    isWhole,
    work: () =>
      (work ??= readSteps(
        chartInstructions(isWhole ? spread : sampleOf(spread, counts, most / 2), 'us'),
      ).flatMap(step => step.work())),
  };
}
