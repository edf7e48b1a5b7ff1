import {isPremium, receiptSchema, userSchema, type Receipt} from '@loopling/contract';
import {unlessFull} from '@storage/keyValues';
import {defineSetting} from '@storage/settings';
import type {Store} from '@storage/store';
import {z} from 'zod';
import {cachedUser, rememberUser} from '../account/user';
import {isApiError} from '../api/ApiError';
import type {Api} from '../api/client';
import type {Billing} from './billing';

/** Paid for, but not yet honoured by the server. */
export const unverifiedReceipts = defineSetting({
  name: 'unverifiedReceipts',
  scope: 'account',
  schema: z.array(receiptSchema),
  initial: [],
});

export function createReceipts(store: Store, api: Api) {
  const {settings} = store;
  const others = ({proof}: Receipt) =>
    settings.get(unverifiedReceipts).filter(kept => kept.proof !== proof);
  const forget = (receipt: Receipt) =>
    unlessFull(() => settings.set(unverifiedReceipts, others(receipt)));

  async function verify(receipt: Receipt) {
    try {
      const user = await api.request({
        method: 'POST',
        path: '/premium/verify',
        body: receipt,
        reply: userSchema,
      });
      rememberUser(settings, user);
      forget(receipt);
      return user;
    } catch (error) {
      if (isApiError(error, 'receipt_taken')) forget(receipt);
      throw error;
    }
  }

  return {
    verify,
    /** For a new purchase: the receipt is stored first, and stays until the server honours it. */
    keepAndVerify(receipt: Receipt) {
      unlessFull(() => settings.set(unverifiedReceipts, [...others(receipt), receipt]));
      return verify(receipt);
    },
    /** Sends what is unverified and, where Premium has run out, any renewal that the store has. */
    async catchUp(billing: Billing | null) {
      await Promise.allSettled(settings.get(unverifiedReceipts).map(verify));
      const user = settings.get(cachedUser);
      if (!billing || !user?.premiumUntil || isPremium(user, Date.parse(store.now()))) return;
      await Promise.allSettled((await billing.restore().catch(() => [])).map(verify));
    },
  };
}
