import {
  createRowReader,
  type Fabric,
  type ReaderSettings,
  type RowReader,
  type RowReading,
} from '../rows';
import {remembered} from './words';

const ROWS_KEPT = 10_000;
const FABRICS_KEPT_FOR_A_ROW = 16;

/** Whether two values made of plain objects and arrays are equal throughout. */
export function alike(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((entry, index) => alike(entry, b[index]));
  }
  const [left, right] = [a as Record<string, unknown>, b as Record<string, unknown>];
  for (const key in left) if (!alike(left[key], right[key])) return false;
  for (const key in right) if (right[key] !== undefined && !(key in left)) return false;
  return true;
}

const readerFor = remembered(4, (settings): RowReader => {
  const reader = createRowReader(JSON.parse(settings) as ReaderSettings);
  const readingsOf = remembered(ROWS_KEPT, (): {fabric: Fabric; reading: RowReading}[] => []);
  return {
    read(text, fabric, options = {}) {
      const known = readingsOf(`${fabric.count} ${options.printed} ${options.unit} ${text}`);
      const found =
        known.find(entry => entry.fabric === fabric) ??
        known.find(entry => alike(entry.fabric, fabric));
      if (found) return found.reading;
      const reading = reader.read(text, fabric, options);
      if (known.push({fabric, reading}) > FABRICS_KEPT_FOR_A_ROW) known.shift();
      return reading;
    },
  };
});

/** A row reader that outlives one reading, so that after an edit only the changed rows cost anything. */
export const cachedReader = ({craft, terms, abbreviations, notes}: ReaderSettings) =>
  readerFor(JSON.stringify({craft, terms, abbreviations, notes}));
