import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  DATABASE_URL,
  ensureDatabase,
  runStatement,
  withDatabaseName,
} from '../../dev/server/database';

/** An empty database beside the one at DATABASE_URL, and an empty media folder. */
export async function createStorage() {
  const name = `loopling_test_${randomBytes(6).toString('hex')}`;
  await ensureDatabase(DATABASE_URL);
  await runStatement(DATABASE_URL, `create database ${name}`);
  const mediaDir = await mkdtemp(join(tmpdir(), 'loopling-media-'));
  return {
    databaseUrl: withDatabaseName(DATABASE_URL, name),
    mediaDir,
    async remove() {
      await rm(mediaDir, {recursive: true, force: true});
      await runStatement(DATABASE_URL, `drop database if exists ${name}`);
    },
  };
}
