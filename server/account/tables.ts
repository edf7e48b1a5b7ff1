import {bigint, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../database/time';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The mail address; null for a guest. */
  authId: text().unique('users_auth_id'),
  premiumUntil: instant(),
  identifyUsed: integer().notNull().default(0),
  convertUsed: integer().notNull().default(0),
  createdAt: instant().notNull().defaultNow(),
  /** The last revision given to one of the user's records. */
  revision: bigint({mode: 'number'}).notNull().default(0),
  /** The size of the user's records, kept by a trigger. */
  recordKilobytes: integer().notNull().default(0),
});

/** The column that ties a row to its user, and removes it with the account. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});
