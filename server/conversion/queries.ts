import type {ConversionJob} from '@loopling/contract';
import {and, eq, inArray, type SQL} from 'drizzle-orm';
import {users} from '../account/tables';
import type {Context} from '../context';
import type {Queryable} from '../database/connection';
import {releaseMedia} from '../media/lifetime';
import {conversions} from './tables';

export const CONVERSION_QUEUE = 'convert';

export const isUnfinished = inArray(conversions.state, ['pending', 'parsing']);

export const isJob = (userId: string, id: string) =>
  and(eq(conversions.userId, userId), eq(conversions.id, id));

/** The job and the count of uses come from one query, so that they always agree. */
export async function findJob(db: Queryable, userId: string, id: string) {
  const {input, state, progress, error, draft, patternId} = conversions;
  const [job]: ConversionJob[] = await db
    .select({
      id: conversions.id,
      input,
      state,
      progress,
      error,
      draft,
      patternId,
      convertUsed: users.convertUsed,
    })
    .from(conversions)
    .innerJoin(users, eq(users.id, conversions.userId))
    .where(isJob(userId, id));
  return job;
}

export async function removeJobs(context: Context, which: SQL | undefined) {
  const removed = await context.db
    .delete(conversions)
    .where(which)
    .returning({userId: conversions.userId, mediaKeys: conversions.mediaKeys});
  for (const job of removed) await releaseMedia(context, job);
}
