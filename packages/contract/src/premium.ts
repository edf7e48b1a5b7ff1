import {z} from 'zod';

/** The body of `POST /premium/verify`: a store's proof of one purchase, as the store gave it. */
export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  proof: z.string().min(1).max(100_000),
});
export type Receipt = z.infer<typeof receiptSchema>;
