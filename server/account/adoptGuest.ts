import {and, eq, isNull, notInArray, sql} from 'drizzle-orm';
import {digest} from '../auth/digest';
import {sessions} from '../auth/tables';
import {conversions} from '../conversion/tables';
import type {Queryable} from '../database/connection';
import {identifications} from '../identification/tables';
import {media} from '../media/tables';
import {purchases} from '../premium/tables';
import {deleteUser} from './queries';
import {users} from './tables';

/** What a guest can own on the server, each with the column that is unique for one user. */
const BELONGINGS = [
  {table: conversions, name: conversions.id},
  {table: identifications, name: identifications.id},
  {table: media, name: media.key},
  {table: purchases, name: purchases.id},
];

/**
 * Moves a guest's uses, premium and belongings to an account, and removes the guest.
 * Any other token moves nothing, so a repeat is harmless and no account can be taken over.
 */
export async function adoptGuest(tx: Queryable, accountId: string, guestToken: string) {
  const [found] = await tx
    .select({guest: users})
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(and(eq(sessions.tokenHash, digest(guestToken)), isNull(users.authId)))
    .for('update', {of: users});
  if (!found) return;
  const {guest} = found;

  await tx
    .update(users)
    .set({
      identifyUsed: sql`${users.identifyUsed} + ${guest.identifyUsed}`,
      convertUsed: sql`${users.convertUsed} + ${guest.convertUsed}`,
      premiumUntil: sql`greatest(${users.premiumUntil}, ${guest.premiumUntil})`,
    })
    .where(eq(users.id, accountId));

  for (const {table, name} of BELONGINGS) {
    const taken = tx.select({name}).from(table).where(eq(table.userId, accountId));
    await tx
      .update(table)
      .set({userId: accountId})
      .where(and(eq(table.userId, guest.id), notInArray(name, taken)));
  }
  await deleteUser(tx, guest.id);
}
