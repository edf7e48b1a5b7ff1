import type {Receipt} from '@loopling/contract';

export interface Purchase {
  /** The same for every renewal of one subscription. */
  id: string;
  /** As the store has it now, so it lies in the past after a refund. */
  paidUntil: Date;
}

export interface ReceiptChecker {
  /** Null for a receipt that the store does not honour. Rejects if the store cannot be asked. */
  check(receipt: Receipt): Promise<Purchase | null>;
}

export const refuseEveryReceipt: ReceiptChecker = {check: async () => null};
