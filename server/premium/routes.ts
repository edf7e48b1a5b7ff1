import {receiptSchema, userSchema} from '@loopling/contract';
import {Refusal} from '../http/refusal';
import type {Routes} from '../http/routes';
import {byUser} from '../rates/limits';
import {claimPurchase} from './queries';

export const premiumRoutes: Routes = (app, {db, receipts, log}) => {
  app.post(
    '/premium/verify',
    {
      onRequest: app.limitRate('receiptsByUser', byUser),
      schema: {
        summary: "Check a store's receipt, and set the caller's premium by it",
        body: receiptSchema,
        response: {200: userSchema},
      },
    },
    async ({user, body: receipt}) => {
      const purchase = await receipts.check(receipt).catch((err: unknown) => {
        log.error({err}, 'A receipt could not be checked');
        throw new Refusal('store_unavailable', 'The store could not be asked.');
      });
      if (!purchase) throw new Refusal('receipt_refused', 'The receipt is not honoured.');
      return claimPurchase(db, user.id, {...purchase, id: `${receipt.store} ${purchase.id}`});
    },
  );
};
