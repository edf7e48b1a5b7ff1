import {integer, pgTable, text} from 'drizzle-orm/pg-core';
import {instant} from '../database/time';

export const rateWindows = pgTable('rate_windows', {
  keyHash: text().primaryKey(),
  calls: integer().notNull(),
  endsAt: instant().notNull(),
});
