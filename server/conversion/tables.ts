import type {ConversionJob, ConversionRequest, Draft} from '@loopling/contract';
import {index, integer, json, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {owner} from '../account/tables';
import {instant} from '../database/time';

export const conversions = pgTable(
  'conversions',
  {
    /** The job's name in the queue, which holds when a guest's job moves to an account. */
    ticket: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** Made by the phone. */
    id: text().notNull(),
    input: text().$type<ConversionJob['input']>().notNull(),
    /** Dropped when the job ends, since it can hold a whole pattern. */
    request: json().$type<ConversionRequest>(),
    state: text().$type<ConversionJob['state']>().notNull().default('pending'),
    progress: json().$type<ConversionJob['progress']>(),
    error: text().$type<ConversionJob['error']>(),
    draft: json().$type<Draft>(),
    patternId: text(),
    /** The media that the job keeps alive: first its uploads, then its draft's pictures. */
    mediaKeys: text().array().notNull(),
    /** How often a worker has taken the job. Only the latest may end it. */
    attempt: integer().notNull().default(0),
    createdAt: instant().notNull().defaultNow(),
    /** The last change of state, or the last sign of life from the worker. */
    touchedAt: instant().notNull().defaultNow(),
  },
  table => [
    uniqueIndex('conversions_id').on(table.userId, table.id),
    index('conversions_age').on(table.state, table.touchedAt),
  ],
);

export type ConversionRow = typeof conversions.$inferSelect;
