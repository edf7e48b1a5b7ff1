import {index, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {owner} from '../account/tables';
import {instant} from '../database/time';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    /** Null for a guest, who has no way to sign in again. */
    expiresAt: instant(),
  },
  table => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});
