import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH} from '@loopling/contract';
import {and, eq, gt, lte, sql} from 'drizzle-orm';
import type {Context} from '../context';
import type {Queryable} from '../database/connection';
import {fromNow, now} from '../database/time';
import {digest} from './digest';
import {signInCodes} from './tables';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const hashOf = (email: string, code: string) => digest(`${email} ${code}`);
const sentTo = (email: string) => eq(signInCodes.emailHash, digest(email));

export const randomCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

/** An address has one code at a time. */
export async function saveSignInCode(db: Queryable, email: string, code: string) {
  const fresh = {
    codeHash: hashOf(email, code),
    triesLeft: CODE_TRIES,
    expiresAt: fromNow(`${CODE_MINUTES} minutes`),
  };
  await db
    .insert(signInCodes)
    .values({emailHash: digest(email), ...fresh})
    .onConflictDoUpdate({target: signInCodes.emailHash, set: fresh});
}

/** One statement, so that guesses sent together still get five tries and one success. */
export async function redeemSignInCode(db: Queryable, email: string, code: string) {
  const matches = sql<boolean>`${signInCodes.codeHash} = ${hashOf(email, code)}`;
  const [tried] = await db
    .update(signInCodes)
    .set({triesLeft: sql`case when ${matches} then 0 else ${signInCodes.triesLeft} - 1 end`})
    .where(and(sentTo(email), gt(signInCodes.triesLeft, 0), gt(signInCodes.expiresAt, now)))
    .returning({matches});
  return tried?.matches ?? false;
}

export async function forgetSignInCode(db: Queryable, email: string) {
  await db.delete(signInCodes).where(sentTo(email));
}

export async function sweepSignInCodes({db}: Context) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
