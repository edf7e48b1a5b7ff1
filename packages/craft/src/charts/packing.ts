import {cellOf, COVERED, inkedAt, NO_STITCH} from './cells';
import {widthOf, yarnLetter, type Chart} from './chart';
import {stitchByCode} from './palette';
import {findRepeats, itemsOf} from './repeats';

/**
 * A chart as it is saved. `cells` has row 1 first, each from the left. An entry is a stitch's code,
 * with its yarn unless that is A (`k:B`), or empty for no stitch. A cable is one entry, and so is
 * a repeat: `k*200`, `k k p p*50`.
 */
export interface SavedChart extends Omit<Chart, 'rows'> {
  width: number;
  height: number;
  cells: string[][];
}

const LONGEST_GROUP = 24;

function codeOf(cell: string) {
  const inked = inkedAt(cell);
  return inked ? inked.stitch.code + (inked.yarn ? `:${yarnLetter(inked.yarn)}` : '') : '';
}

const packRow = (row: string) =>
  findRepeats(row.replaceAll(COVERED, '').split(''), LONGEST_GROUP).map(part => {
    const codes = 'item' in part ? codeOf(part.item) : itemsOf(part.parts).map(codeOf).join(' ');
    return part.times > 1 ? `${codes}*${part.times}` : codes;
  });

export function packChart({rows, ...rest}: Chart): SavedChart {
  const packed = new Map([...new Set(rows)].map(row => [row, packRow(row)]));
  const cells = rows.map(row => packed.get(row)!);
  return {...rest, width: widthOf({rows}), height: rows.length, cells};
}

/** Null where the cells are not this craft's, or do not fill the stated size. */
export function unpackChart(saved: SavedChart): Chart | null {
  const {craft, worked, firstSide, spiral, yarns, brackets, width, height} = saved;
  const known = new Map([['', NO_STITCH]]);
  for (const stitch of stitchByCode.values())
    if (stitch.craft === craft)
      yarns.forEach((_, yarn) => known.set(codeOf(cellOf(stitch, yarn)), cellOf(stitch, yarn)));

  function unpackRepeat(entry: string) {
    const [, group, times] = /^([^*]*)\*(\d{1,3})$/.exec(entry) ?? [];
    const cells = group?.split(' ').map(code => known.get(code));
    return cells?.every(Boolean) ? cells.join('').repeat(Number(times)) : undefined;
  }

  const rows: string[] = [];
  for (const entries of saved.cells) {
    const cells = entries.map(entry => known.get(entry) ?? unpackRepeat(entry));
    if (cells.reduce((sum, each) => sum + (each?.length ?? NaN), 0) !== width) return null;
    rows.push(cells.join(''));
  }
  if (rows.length !== height) return null;
  return {craft, worked, firstSide, ...(spiral !== undefined && {spiral}), yarns, brackets, rows};
}
