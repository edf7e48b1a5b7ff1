import type {Receipt} from '@loopling/contract';

// The receipts that the two dev entries agree on. They state their own end, so anyone can make one.

export const instantReceipt = (id: string, paidUntil: number): Receipt => ({
  store: 'google',
  proof: `instant ${id} ${paidUntil}`,
});

export const instantReceipts = {
  async check({proof}: Receipt) {
    const [, id, paidUntil] = /^instant ([\w-]+) (\d{1,13})$/.exec(proof) ?? [];
    return id ? {id, paidUntil: new Date(Number(paidUntil))} : null;
  },
};
