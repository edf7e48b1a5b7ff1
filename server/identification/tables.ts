import type {Identification, IdentifyRequest} from '@loopling/contract';
import {json, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';
import {owner} from '../account/tables';
import {instant} from '../database/time';

/** Only successes are kept. The photo is not. */
export const identifications = pgTable(
  'identifications',
  {
    userId: owner(),
    id: text().notNull(),
    request: json().$type<IdentifyRequest>().notNull(),
    result: json().$type<Identification>().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  table => [primaryKey({name: 'identifications_pkey', columns: [table.userId, table.id]})],
);
