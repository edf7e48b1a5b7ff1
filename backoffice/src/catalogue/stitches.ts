import {STITCHES, type Work, type WorkedStitch} from '@loopling/craft';
import type {Piece} from '@loopling/render/pictures';

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const read = new WeakMap<Work, WorkedStitch[]>();

/** Kept, since every check and estimate goes through the same stitches. */
export function stitchesOf(work: Work) {
  if (!read.has(work)) read.set(work, work.stitches() ?? []);
  return read.get(work)!;
}

export const rowsIn = (piece: Piece) => piece.work.filter(work => work.kind === 'row');

/** The stitches and chains along a row's top edge. */
export const slotsOf = (row: Work) => sum(stitchesOf(row).map(({makes}) => makes));

/** The stitches that give a row its body: all that leave a loop, bar chains. */
export const solidsOf = (row: Work) =>
  stitchesOf(row).filter(({stitch, makes}) => makes > 0 && stitch !== 'ch');

/** A row's height, in single crochets or knitted rows. */
export function heightOf(row: Work) {
  const solids = solidsOf(row);
  const count = sum(solids.map(({makes}) => makes));
  return count
    ? sum(solids.map(({stitch, makes}) => makes * STITCHES[stitch].height)) / count
    : 0.5;
}
