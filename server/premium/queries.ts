import {eq, inArray, sql} from 'drizzle-orm';
import {lockUser, lockUserIfPresent} from '../account/queries';
import {users} from '../account/tables';
import {transaction, type Database} from '../database/connection';
import {Refusal} from '../http/refusal';
import type {Purchase} from './receipts';
import {purchases} from './tables';

/**
 * Makes a purchase the user's. It serves one user at a time and never leaves an account, but it
 * does leave a guest, who has no other way to restore it after reinstalling the app.
 */
export const claimPurchase = (db: Database, userId: string, {id, paidUntil}: Purchase) =>
  transaction(db, async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('loopling purchases'))`);
    await lockUser(tx, userId);
    const [known] = await tx.select().from(purchases).where(eq(purchases.id, id));
    const holder = known?.userId ?? userId;
    // A holder who has just gone may have been a guest signing in, and taking the purchase along.
    if (holder !== userId && (await lockUserIfPresent(tx, holder))?.authId !== null) {
      throw new Refusal('receipt_taken', 'The purchase belongs to another account.');
    }
    await tx
      .insert(purchases)
      .values({id, userId, paidUntil})
      .onConflictDoUpdate({target: purchases.id, set: {userId, paidUntil}});
    await tx
      .update(users)
      .set({premiumUntil: sql`(select max(paid_until) from purchases where user_id = users.id)`})
      .where(inArray(users.id, [userId, holder]));
    return lockUser(tx, userId);
  });
