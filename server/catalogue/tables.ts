import type {CatalogueKind} from '@loopling/contract';
import {
  bigint,
  index,
  json,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../database/time';

export const catalogueRevisions = pgSequence('catalogue_revisions');

export const catalogueItems = pgTable(
  'catalogue_items',
  {
    kind: text().$type<CatalogueKind>().notNull(),
    id: text().notNull(),
    /** What the feed tells everyone. */
    card: json().$type<object>().notNull(),
    /** All of it, for the route that serves its kind. */
    body: json().$type<object>().notNull(),
    digest: text().notNull(),
    publishedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    expiresAt: instant(),
    state: text({enum: ['scheduled', 'live', 'withdrawn']}).notNull(),
    /** Its place in the feed; null while no phone can have heard of it. */
    revision: bigint({mode: 'number'}),
  },
  table => [
    primaryKey({name: 'catalogue_items_pkey', columns: [table.kind, table.id]}),
    index('catalogue_items_revision').on(table.revision),
    index('catalogue_items_due').on(table.state, table.publishedAt),
  ],
);

/** One row, from the first publish on. */
export const catalogueEdition = pgTable('catalogue_edition', {
  /** The weekly queue counts from this day. A cursor names it, so another database's is known. */
  launchedAt: instant().primaryKey(),
  /** Signs the addresses of videos, in every process alike. */
  signingKey: uuid().notNull().defaultRandom(),
  /** Of the sources that were last published. */
  digest: text().notNull(),
});
