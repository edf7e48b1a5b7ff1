import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll} from 'vitest';

export const folder = mkdtempSync(join(tmpdir(), 'loopling-extraction-'));
afterAll(() => rmSync(folder, {recursive: true}));

/** Writes a file that lasts as long as the test file runs, and gives its path. */
export function saved(content, extension = '') {
  const path = join(folder, randomUUID() + extension);
  writeFileSync(path, content);
  return path;
}

export const linesIn = text => text.split('\n').filter(Boolean);
export const stepLinesOf = ({pattern}) => pattern.steps.flatMap(step => linesIn(step.text));
export const failureOf = attempt =>
  attempt.then(
    () => 'none',
    error => error.code,
  );
