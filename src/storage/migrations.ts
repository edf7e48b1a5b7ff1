import type {KeyValues} from './keyValues';

/** The app may be killed in the middle of a step, so each must be safe to run again. */
type Migration = (keyValues: KeyValues) => void;

/** The first step takes version 1 to 2, and so on. A released step never changes. */
const MIGRATIONS: Migration[] = [];

const VERSION_KEY = 'version';

/** Brings stored data up to date. Runs before anything is read. */
export function migrate(keyValues: KeyValues, migrations = MIGRATIONS) {
  const stored = keyValues.getString(VERSION_KEY);
  if (stored === undefined) {
    keyValues.set(VERSION_KEY, String(migrations.length + 1));
    return {freshInstall: true};
  }
  let version = Number(stored);
  for (const step of migrations.slice(version - 1)) {
    step(keyValues);
    keyValues.set(VERSION_KEY, String(++version));
  }
  return {freshInstall: false};
}
