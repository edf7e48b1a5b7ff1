import {spreadOut, timesWorked} from './brackets';
import {inkedAt} from './cells';
import {widthOf, type Chart} from './chart';
import type {ChartStitch} from './palette';

export type Misfit =
  /** The row needs another number of stitches than the row below leaves. */
  | {kind: 'count'; uses: number; available: number}
  /** A chain or skip at either end of a row has nothing to hold it. */
  | {kind: 'edge'};

export interface RowCount {
  /** The row's number when it is first worked. */
  number: number;
  uses: number;
  makes: number;
  misfit: Misfit | null;
}

const isLoose = (stitch?: ChartStitch) => stitch?.code === 'ch' || stitch?.code === 'skip';

/** The chart's rows in the order that they are worked. A row of no stitches is passed over. */
export function workingOrder(chart: Chart): number[] {
  const drawn = chart.rows.map(row => /[^\0]/.test(row));
  return spreadOut(chart, 'rows').filter(y => drawn[y]);
}

/**
 * Each row's count, or null where it has no stitches. Repeats are counted, so after rows 1-4 three
 * times comes row 13, and the first row of a repeat must also fit its last.
 */
export function countRows(chart: Chart): (RowCount | null)[] {
  const times = timesWorked(chart.brackets, 'columns', widthOf(chart));
  function count(row: string, number: number): RowCount {
    let [uses, makes] = [0, 0];
    let first, last;
    for (let x = 0; x < row.length; x++) {
      const stitch = inkedAt(row, x)?.stitch;
      if (!stitch) continue;
      first ??= stitch;
      last = stitch;
      uses += stitch.uses * times[x]!;
      makes += stitch.makes * times[x]!;
    }
    const loose = isLoose(first) || isLoose(last);
    return {number, uses, makes, misfit: loose ? {kind: 'edge'} : null};
  }

  const counts = chart.rows.map((): RowCount | null => null);
  let available: number | undefined;
  workingOrder(chart).forEach((y, before) => {
    const row = (counts[y] ??= count(chart.rows[y]!, before + 1));
    if (available !== undefined && row.uses !== available)
      row.misfit ??= {kind: 'count', uses: row.uses, available};
    available = row.makes;
  });
  return counts;
}
