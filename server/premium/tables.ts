import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {owner} from '../account/tables';
import {instant} from '../database/time';

export const purchases = pgTable(
  'purchases',
  {
    /** The store's name and its id for the purchase. */
    id: text().primaryKey(),
    userId: owner(),
    paidUntil: instant().notNull(),
  },
  table => [index('purchases_user').on(table.userId)],
);
