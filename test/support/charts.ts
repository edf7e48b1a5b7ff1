import {PALETTES} from '@loopling/craft';
import fc from 'fast-check';

/** The worst case for saving and drawing: a square of any stitches in any yarns, as it is saved. */
export function crowdedChart(craft, side) {
  const codes = PALETTES[craft]
    .filter(({cells, uses, makes, takesYarn}) => cells * uses * makes === 1 && takesYarn)
    .flatMap(({code}) => [code, `${code}:B`, `${code}:C`]);
  const picks = fc.sample(fc.noBias(fc.nat(codes.length - 1)), {numRuns: side * side, seed: side});
  return {
    craft,
    worked: 'round',
    firstSide: 'right',
    width: side,
    height: side,
    yarns: ['#f7eedd', '#c8493f', '#2c7f86'],
    brackets: [],
    cells: Array.from({length: side}, (_, y) =>
      picks.slice(y * side, (y + 1) * side).map(at => codes[at]),
    ),
  };
}
