import {unpackChart, type Chart, type SavedChart} from '@loopling/craft';

const opened = new WeakMap<SavedChart, Chart>();

/** The chart of a stored record, whose schema has already made sure that it unpacks. */
export function chartOf(saved: SavedChart): Chart {
  if (!opened.has(saved)) opened.set(saved, unpackChart(saved)!);
  return opened.get(saved)!;
}
