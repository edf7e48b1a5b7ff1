import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import type {Database} from './connection';

const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));

export const applyMigrations = (db: Database) => migrate(db, {migrationsFolder});

/** Processes that start together take turns at changing the schema. */
export async function withSchemaLock<Result>(db: Database, work: () => Promise<Result>) {
  const holder = await db.$client.connect();
  try {
    await holder.query(`select pg_advisory_lock(hashtext('loopling schema'))`);
    return await work();
  } finally {
    // Closing the connection frees the lock.
    holder.release(true);
  }
}
