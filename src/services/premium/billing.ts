import type {Receipt} from '@loopling/contract';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** As the store words it for this user. */
  price: string;
}

/** An app store's billing. Each call rejects if the store refuses it. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Null if the user backs out. */
  purchase(planId: string): Promise<Receipt | null>;
  /** Also called unasked, to find a renewal, so it must not prompt. */
  restore(): Promise<Receipt[]>;
}
