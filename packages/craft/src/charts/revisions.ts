import {CHART_LIMITS, type Chart} from './chart';

/** A chart with the ones before it and, after an undo, the ones that followed. Nearest last. */
export interface Revisions {
  chart: Chart;
  past: readonly Chart[];
  future: readonly Chart[];
}

export const firstRevision = (chart: Chart): Revisions => ({chart, past: [], future: []});

export const revised = (now: Revisions, chart: Chart): Revisions =>
  chart === now.chart
    ? now
    : {chart, past: [...now.past, now.chart].slice(-CHART_LIMITS.undo), future: []};

export function withUndo(now: Revisions): Revisions {
  const chart = now.past.at(-1);
  return chart ? {chart, past: now.past.slice(0, -1), future: [...now.future, now.chart]} : now;
}

export function withRedo(now: Revisions): Revisions {
  const chart = now.future.at(-1);
  return chart ? {chart, past: [...now.past, now.chart], future: now.future.slice(0, -1)} : now;
}
