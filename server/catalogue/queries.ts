import type {CatalogueKind} from '@loopling/contract';
import {and, eq, exists, gt, inArray, isNotNull, isNull, lte, ne, or, sql} from 'drizzle-orm';
import {transaction, type Database, type Queryable} from '../database/connection';
import {now} from '../database/time';
import {records} from '../sync/tables';
import {dated, type PatternBody} from './items';
import {catalogueEdition, catalogueItems as items} from './tables';

export const nextRevision = sql`nextval('catalogue_revisions')`;

export const isItem = (kind: CatalogueKind, id: string) =>
  and(eq(items.kind, kind), eq(items.id, id));

/** Writers take turns, so revisions become visible in order and no cursor passes one by. */
export const changeCatalogue = <Result>(db: Database, work: (tx: Queryable) => Promise<Result>) =>
  transaction(db, async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('loopling catalogue'))`);
    return work(tx);
  });

export const findEdition = async (db: Queryable) =>
  (await db.select().from(catalogueEdition)).at(0);

/** Gives a place in the feed to each item whose time has come. */
export async function releaseDue(db: Database) {
  const due = and(eq(items.state, 'scheduled'), lte(items.publishedAt, now));
  if ((await db.$count(items, due)) === 0) return;
  await changeCatalogue(db, tx =>
    tx.update(items).set({state: 'live', revision: nextRevision}).where(due),
  );
}

export function changesAfter(db: Database, since: number, limit: number) {
  const {kind, id, card, publishedAt, updatedAt, state, revision, expiresAt} = items;
  return db
    .select({kind, id, card, publishedAt, updatedAt, state, revision})
    .from(items)
    .where(and(gt(revision, since), or(isNull(expiresAt), gt(expiresAt, now))))
    .orderBy(revision)
    .limit(limit);
}

export async function findReleased<Body extends object>(
  db: Database,
  kind: CatalogueKind,
  id: string,
) {
  const [item] = await db
    .select()
    .from(items)
    .where(and(isItem(kind, id), ne(items.state, 'withdrawn'), lte(items.publishedAt, now)));
  return item && dated(item.body as Body, item);
}

/** A withdrawn pattern stays with those who saved or started it, on their other devices too. */
export async function findWithdrawnInUse(db: Database, userId: string, id: string) {
  const uses = db
    .select({id: records.id})
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        inArray(records.kind, ['savedPattern', 'project']),
        sql`strpos(${records.body}, ${`"patternId":"${id}"`}) > 0`,
      ),
    );
  const wasReleased = and(isNotNull(items.revision), lte(items.publishedAt, now));
  const [item] = await db
    .select()
    .from(items)
    .where(and(isItem('patterns', id), wasReleased, exists(uses)));
  return item && dated(item.body as PatternBody, item);
}
