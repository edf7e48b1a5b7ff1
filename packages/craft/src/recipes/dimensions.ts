import {plainNumbers} from './tools';

export const SIDE_LIMITS = {least: 4, most: 300};

const UNITS: [RegExp, number][] = [
  [/^(cm|centim)/, 1],
  [/^(mm|millim)/, 0.1],
  [/^m/, 100],
  [/^(in|["”″]|'')/, 2.54],
  [/^(f|['’′])/, 30.48],
];

/** One or two sides in centimetres, from `20x30cm` or `8" × 8"`. Null without a unit, or out of range. */
export function readDimensions(typed: string): number[] | null {
  const sides = [...plainNumbers(typed).matchAll(/(\d*\.?\d+)\s*([^\d\s]*)/g)].map(
    ([, amount, after]) => ({
      amount: Number(amount),
      unit: UNITS.find(([words]) => words.test(after!))?.[1],
    }),
  );
  const lengths = sides.map(
    ({amount, unit}) => amount * (unit ?? sides.find(side => side.unit)?.unit ?? NaN),
  );
  const fit = lengths.every(length => length >= SIDE_LIMITS.least && length <= SIDE_LIMITS.most);
  return fit && [1, 2].includes(lengths.length) ? lengths : null;
}
