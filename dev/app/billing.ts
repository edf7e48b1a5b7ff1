import type {Billing, Plan} from '@services/premium/billing';
import {randomUUID} from 'expo-crypto';
import {createMMKV} from 'react-native-mmkv';
import {instantReceipt} from '../instantPurchases';

const PLANS: Plan[] = [
  {id: 'yearly', period: 'year', price: '$29.99'},
  {id: 'monthly', period: 'month', price: '$4.99'},
];

const DAY_MS = 86_400_000;

/** Apart from the app's own storage, as a store's records are. */
const storeRecords = createMMKV({id: 'dev-store'});

/** Grants a purchase at once, for nothing. */
export const instantBilling: Billing = {
  getPlans: async () => PLANS,
  async purchase(planId) {
    const receipt = instantReceipt(
      randomUUID(),
      Date.now() + (planId === 'yearly' ? 365 : 30) * DAY_MS,
    );
    storeRecords.set('receipt', JSON.stringify(receipt));
    return receipt;
  },
  restore: async () => JSON.parse(`[${storeRecords.getString('receipt') ?? ''}]`),
};
