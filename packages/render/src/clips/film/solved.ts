import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {deserialize, serialize} from 'node:v8';
import type {Footage} from '../stage';
import type {Technique} from '../technique';

/** Changes with any script or the solver, but not with how frames are drawn. */
function hashScripts() {
  const root = join(import.meta.dirname, '..');
  const hash = createHash('sha1');
  for (const file of readdirSync(root, {recursive: true, encoding: 'utf8'}).sort()) {
    if (/^(?!film).*(?<!\.test)\.ts$/.test(file)) hash.update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

// Taken as the scripts are loaded, since they may be edited during a long run.
const SCRIPTS_HASH = hashScripts();

/** A technique's footage, kept in `folder` so that sheets and takes share one solve. */
export function solved(technique: Technique, folder: string): Footage {
  const file = join(folder, SCRIPTS_HASH);
  if (existsSync(file)) return deserialize(readFileSync(file));
  const footage = technique.perform();
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  writeFileSync(file, serialize(footage));
  return footage;
}
