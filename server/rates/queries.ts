import {lte, sql} from 'drizzle-orm';
import {digest} from '../auth/digest';
import type {Context} from '../context';
import type {Database} from '../database/connection';
import {fromNow, now} from '../database/time';
import {rateWindows} from './tables';

const {keyHash, calls, endsAt} = rateWindows;
const ended = lte(endsAt, now);

/** Counts a call, and gives the calls so far and the milliseconds left in the window. */
export async function countCall(db: Database, key: string, windowMs: number) {
  const nextEnd = fromNow(`${windowMs / 1000} seconds`);
  const [window] = await db
    .insert(rateWindows)
    .values({keyHash: digest(key), calls: 1, endsAt: nextEnd})
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        calls: sql`case when ${ended} then 1 else ${calls} + 1 end`,
        endsAt: sql`case when ${ended} then ${nextEnd} else ${endsAt} end`,
      },
    })
    .returning({
      current: calls,
      ttl: sql<number>`(extract(epoch from ${endsAt} - now()) * 1000)::int`,
    });
  return window!;
}

export async function sweepRateWindows({db}: Context) {
  await db.delete(rateWindows).where(ended);
}
