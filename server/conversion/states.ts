import type {ConversionFailure, ConversionJob, Draft} from '@loopling/contract';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {lockUserIfPresent} from '../account/queries';
import {users} from '../account/tables';
import type {Context} from '../context';
import {transaction, type Queryable} from '../database/connection';
import {now} from '../database/time';
import {releaseMedia} from '../media/lifetime';
import {claimMedia, type StagedMedia} from '../media/store';
import {CONVERSION_QUEUE} from './queries';
import {conversions, type ConversionRow} from './tables';

/** Stops matching once the job is cancelled, has ended or has gone to another worker. */
export const isAttempt = ({ticket, attempt}: ConversionRow) =>
  and(
    eq(conversions.ticket, ticket),
    eq(conversions.attempt, attempt),
    eq(conversions.state, 'parsing'),
  );

export async function beginAttempt(db: Queryable, ticket: string) {
  const [job] = await db
    .update(conversions)
    .set({state: 'parsing', attempt: sql`${conversions.attempt} + 1`, touchedAt: now})
    .where(and(eq(conversions.ticket, ticket), eq(conversions.state, 'pending')))
    .returning();
  return job;
}

/** Shows that the worker is alive. False if the job is no longer its own. */
export async function touchAttempt(
  db: Queryable,
  job: ConversionRow,
  progress?: ConversionJob['progress'],
) {
  const {rowCount} = await db
    .update(conversions)
    .set({touchedAt: now, progress})
    .where(isAttempt(job));
  return rowCount === 1;
}

/** A guest can sign in while their job runs, which gives it another owner. */
export async function lockOwner(tx: Queryable, job: ConversionRow) {
  for (;;) {
    const [current] = await tx
      .select({userId: conversions.userId})
      .from(conversions)
      .where(isAttempt(job));
    if (!current) return null;
    const user = await lockUserIfPresent(tx, current.userId);
    if (user) return user;
  }
}

/** Stores the draft and charges for it, both or neither. */
export async function reachReview(
  context: Context,
  job: ConversionRow,
  draft: Draft,
  pictures: StagedMedia[],
) {
  const userId = await transaction(context.db, async tx => {
    const user = await lockOwner(tx, job);
    const mediaKeys = pictures.map(({key}) => key);
    const {rowCount} = await tx
      .update(conversions)
      .set({state: 'review', draft, mediaKeys, request: null, progress: null, touchedAt: now})
      .where(isAttempt(job));
    if (!user || !rowCount) return null;

    await claimMedia(tx, user, pictures, '24 hours');
    await tx
      .update(users)
      .set({convertUsed: user.convertUsed + 1})
      .where(eq(users.id, user.id));
    return user.id;
  });
  if (userId) await releaseMedia(context, {userId, mediaKeys: job.mediaKeys});
}

export async function failJobs(context: Context, which: SQL | undefined, error: ConversionFailure) {
  const {ticket, userId, mediaKeys} = conversions;
  const before = context.db.select({ticket, mediaKeys}).from(conversions).as('before');
  const failed = await context.db
    .update(conversions)
    .set({state: 'failed', error, mediaKeys: [], request: null, progress: null, touchedAt: now})
    .from(before)
    .where(and(eq(before.ticket, ticket), which))
    .returning({userId, mediaKeys: before.mediaKeys});
  for (const job of failed) await releaseMedia(context, job);
}

export const requeueJobs = ({db, queue}: Context, which: SQL | undefined) =>
  transaction(db, async tx => {
    const jobs = await tx
      .update(conversions)
      .set({state: 'pending', progress: null, touchedAt: now})
      .where(which)
      .returning({ticket: conversions.ticket});
    for (const {ticket} of jobs) await queue.add(tx, CONVERSION_QUEUE, ticket);
  });
