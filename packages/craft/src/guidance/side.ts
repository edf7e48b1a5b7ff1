import type {Position} from '../counter';
import {firstPassOf, nameOf, perStep, rowsBefore, type Guide, type Spot} from './guide';

/** Work in the round always faces its right side. */
export type Side = 'right' | 'wrong' | 'round';

const printedSides = perStep((guide, leg) =>
  firstPassOf(guide, leg).flatMap((row, rows) => (row?.side ? [{rows, side: row.side}] : [])),
);

/**
 * Sides alternate from the nearest one that the pattern prints. Only a first pass is believed, since
 * a repeat of an odd number of rows starts on the other side each time.
 */
export function sideAt(guide: Guide, position: Position, spot: Spot, turned: boolean): Side {
  const {leg} = spot;
  const turns = printedSides(guide, leg).some(({side}) => side === 'wrong');
  if (nameOf(guide, spot).unit === 'round' && !turns) return 'round';
  const here = rowsBefore(guide, position, leg) + spot.rows;
  let anchor: {at: number; side: Side} | undefined;
  for (const each of guide.legs.slice(leg.first, leg.index + 1)) {
    const before = rowsBefore(guide, position, each);
    for (const {rows, side} of printedSides(guide, each)) {
      if (!anchor || before + rows <= here) anchor = {at: before + rows, side};
    }
  }
  const turnsSince =
    Math.abs(here - (anchor?.at ?? 0)) + Number(anchor?.side === 'wrong') + Number(turned);
  return turnsSince % 2 === 0 ? 'right' : 'wrong';
}
