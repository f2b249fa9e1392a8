import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { amountMinorSchema, paymentStatusSchema } from '../money/index.ts';

/** Its hints name a shop, and go to its owner alone. */
export const PAYOUTS_TOPIC = 'payouts';

export const payoutInputSchema = z.object({
  /** Made by the device and sent again on a retry, which then pays nothing more. */
  id: idSchema,
  amountMinor: amountMinorSchema.min(1, 'Enter an amount above zero.'),
});
export type PayoutInput = z.infer<typeof payoutInputSchema>;

export const payoutSchema = z.object({
  id: idSchema,
  amountMinor: z.int(),
  currency: z.string(),
  status: paymentStatusSchema,
  failure: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutBalanceSchema = z.object({
  /** Negative when refunds have followed a payout. Later card sales make it up. */
  availableMinor: z.int(),
  /** Kept back for refunds that have not reached their payers. */
  heldMinor: z.int(),
  paidOutMinor: z.int(),
  isTest: z.boolean(),
});
export type PayoutBalance = z.infer<typeof payoutBalanceSchema>;
