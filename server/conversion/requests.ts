import {
  CONVERSION_LIMITS,
  FREE_USES,
  isPremium,
  type ConversionRequest,
  type User,
} from '@loopling/contract';
import {and, eq} from 'drizzle-orm';
import {lockUser} from '../account/queries';
import type {Context} from '../context';
import {transaction, type Queryable} from '../database/connection';
import {now} from '../database/time';
import {parseAddress, type ConversionError} from '../extraction';
import {Refusal} from '../http/refusal';
import {releaseMedia} from '../media/lifetime';
import {findMedia} from '../media/store';
import {CONVERSION_QUEUE, isJob, isUnfinished} from './queries';
import {conversions} from './tables';

function checkAddress(address: string) {
  try {
    parseAddress(address);
  } catch (error) {
    throw new Refusal((error as ConversionError).code, 'The address must be http or https.');
  }
}

/** Refuses what can be refused without a worker, and gives the keys of the uploads. */
async function checkSource(tx: Queryable, user: User, {input, sourceRef}: ConversionRequest) {
  if (input === 'web') checkAddress(sourceRef);
  if (input === 'web' || input === 'text') return [];

  const keys = sourceRef.split(',');
  if (keys.length > CONVERSION_LIMITS.pages) {
    throw new Refusal('too_many_pages', `The limit is ${CONVERSION_LIMITS.pages} pages.`);
  }
  if (!(await findMedia(tx, user.id, keys)))
    throw new Refusal('not_found', 'An upload is missing.');
  return keys;
}

/** An unfinished job holds a free use until it ends, so requests sent together cannot share one. */
async function checkUses(tx: Queryable, user: User, time: number) {
  if (isPremium(user, time)) return;
  const held = await tx.$count(conversions, and(eq(conversions.userId, user.id), isUnfinished));
  if (user.convertUsed + held >= FREE_USES.convert) {
    throw new Refusal('conversions_used_up', `The ${FREE_USES.convert} free conversions are used.`);
  }
}

/** Queues a job, unless the user already has one of this id. */
export function requestConversion(context: Context, userId: string, request: ConversionRequest) {
  const {id, input} = request;
  return transaction(context.db, async tx => {
    const user = await lockUser(tx, userId);
    if (await tx.$count(conversions, isJob(userId, id))) return;
    await checkUses(tx, user, context.clock());
    const mediaKeys = await checkSource(tx, user, request);
    const [job] = await tx
      .insert(conversions)
      .values({userId, id, input, request, mediaKeys})
      .returning({ticket: conversions.ticket});
    await context.queue.add(tx, CONVERSION_QUEUE, job!.ticket);
  });
}

/** Drops a draft that the phone has saved. An account's pictures wait for the pattern to sync. */
export async function markSaved(context: Context, user: User, id: string, patternId: string) {
  const isGuest = user.authId === null;
  const inReview = and(isJob(user.id, id), eq(conversions.state, 'review'));
  const [job] = await context.db.select().from(conversions).where(inReview);
  if (!job) return;
  await context.db
    .update(conversions)
    .set({state: 'saved', patternId, draft: null, touchedAt: now, ...(isGuest && {mediaKeys: []})})
    .where(inReview);
  if (isGuest) await releaseMedia(context, job);
}
