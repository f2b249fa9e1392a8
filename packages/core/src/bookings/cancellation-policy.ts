import * as z from 'zod';

const HOUR_MS = 3_600_000;

/** A diver who cancels gets all back until `freeUntilHours` before the start, and `lateRefundPct` of it after. */
export const cancellationPolicySchema = z.object({
  freeUntilHours: z
    .int('Enter whole hours.')
    .min(0, 'Enter 0 or more hours.')
    .max(365 * 24, 'Use at most a year.'),
  lateRefundPct: z.int('Enter a whole percentage.').min(0, 'Enter 0 to 100.').max(100, 'Enter 0 to 100.'),
});
export type CancellationPolicy = z.infer<typeof cancellationPolicySchema>;

export const DEFAULT_CANCELLATION_POLICY: CancellationPolicy = { freeUntilHours: 48, lateRefundPct: 0 };

/** The percentage of what was paid that a diver gets back by cancelling at `now`. */
export function refundPct(policy: CancellationPolicy, startAt: Date, now: Date): number {
  return now.getTime() <= startAt.getTime() - policy.freeUntilHours * HOUR_MS ? 100 : policy.lateRefundPct;
}

export function describePolicy({ freeUntilHours: hours, lateRefundPct }: CancellationPolicy): string {
  if (hours === 0 || lateRefundPct === 100) return 'Full refund until the start.';
  const notice = hours > 72 && hours % 24 === 0 ? `${hours / 24} days` : `${hours} ${hours === 1 ? 'hour' : 'hours'}`;
  const late = lateRefundPct === 0 ? 'No refund' : `${lateRefundPct}% back`;
  return `Full refund until ${notice} before the start. ${late} after that.`;
}
