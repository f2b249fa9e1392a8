import * as z from 'zod';
import { textSchema } from '../common/index.ts';
import { MAX_AMOUNT_MINOR } from '../money/index.ts';
import { methodTakingsSchema, takingsSchema } from './dashboard.ts';

export const dayCloseInputSchema = z.object({
  /** What is in the drawer, less the float. It is negative on a day when more cash was refunded than taken. */
  countedCashMinor: z.int('Enter the amount that you counted.').min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  note: textSchema(1_000).trim(),
});
export type DayCloseInput = z.infer<typeof dayCloseInputSchema>;

export const dayCloseSchema = dayCloseInputSchema.extend({
  /** The ledger's cash for the day, when it was closed. */
  expectedCashMinor: z.int(),
  closedBy: z.string(),
  closedAt: z.iso.datetime(),
});
export type DayClose = z.infer<typeof dayCloseSchema>;

export const dayTakingsSchema = z.object({
  byMethod: z.array(methodTakingsSchema),
  total: takingsSchema,
  /** The latest comes first. */
  closes: z.array(dayCloseSchema),
  hasChangedSinceClose: z.boolean(),
});
export type DayTakings = z.infer<typeof dayTakingsSchema>;
