import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { amountMinorSchema, paymentSchema, testCardLast4Schema } from '../money/index.ts';

export const topUpAmountSchema = amountMinorSchema.min(1, 'Enter an amount.');

export const topUpInputSchema = z.object({
  /** Made by the client, so that sending it again charges once. */
  id: idSchema,
  amountMinor: topUpAmountSchema,
  testCardLast4: testCardLast4Schema.optional(),
});
export type TopUpInput = z.infer<typeof topUpInputSchema>;

export const walletSchema = z.object({
  balanceMinor: z.int(),
  latestTopUp: paymentSchema.nullable(),
  /** Customers who can be sent an e-mail campaign. */
  subscriberCount: z.int(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Enter a month, such as 2027-01.');

/** A day's top-ups, or what one campaign spent on it. */
const statementLineSchema = z.object({
  day: z.string(),
  campaignId: idSchema.nullable(),
  campaignName: z.string().nullable(),
  /** Negative for spend. */
  changeMinor: z.int(),
});

export const statementSchema = z.object({
  openingMinor: z.int(),
  closingMinor: z.int(),
  /** Newest first. */
  lines: z.array(statementLineSchema),
});
export type Statement = z.infer<typeof statementSchema>;
