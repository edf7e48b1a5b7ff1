import {
  createRowReader,
  type Fabric,
  type ReaderSettings,
  type RowReader,
  type RowReading,
} from '../rows';
import {remembered} from './words';

const ROWS_KEPT = 3_000;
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

interface Known {
  fabric: Fabric;
  reading: RowReading;
}

const readerFor = remembered(4, (settings): RowReader => {
  const reader = createRowReader(JSON.parse(settings) as ReaderSettings);
  const readingsOf = remembered(ROWS_KEPT, () => new Map<string, Known[]>());
  return {
    read(text, fabric, options = {}) {
      const readings = readingsOf(text);
      const circumstances = `${fabric.count} ${options.printed} ${options.unit}`;
      const known = readings.get(circumstances) ?? [];
      const found =
        known.find(entry => entry.fabric === fabric) ??
        known.find(entry => alike(entry.fabric, fabric));
      if (found) {
        // Next time it is most likely this very fabric again.
        if (found.fabric !== fabric)
          known.splice(FABRICS_KEPT_FOR_A_ROW - 1, 1, {...found, fabric});
        return found.reading;
      }
      const reading = reader.read(text, fabric, options);
      readings.set(circumstances, [{fabric, reading}, ...known].slice(0, FABRICS_KEPT_FOR_A_ROW));
      return reading;
    },
  };
});

/** A row reader that outlives one reading, so that after an edit only the changed rows cost anything. */
export const cachedReader = ({craft, terms, abbreviations, notes}: ReaderSettings) =>
  readerFor(JSON.stringify({craft, terms, abbreviations, notes}));
