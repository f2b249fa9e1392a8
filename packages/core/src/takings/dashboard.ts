import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { paymentMethodSchema } from '../money/index.ts';
import { daySchema, daysBetween, shiftDay } from '../offerings/index.ts';

export const MAX_REPORT_DAYS = 366;
const MAX_DAILY_POINTS = 62;

/** Both days are included, by the shop's clock. */
export const reportRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day is before the first.' })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_REPORT_DAYS), {
    path: ['to'],
    error: `Ask for at most ${MAX_REPORT_DAYS} days.`,
  });
export type ReportRange = z.infer<typeof reportRangeSchema>;

/** A chart's bars: the days of a short range, or the months (`YYYY-MM`) of a long one. */
export function periodsOf({ from, to }: ReportRange): string[] {
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));
  return days.length <= MAX_DAILY_POINTS ? days : [...new Set(days.map((day) => day.slice(0, 7)))];
}

export const takingsSchema = z.object({
  receivedMinor: z.int(),
  refundedMinor: z.int(),
  feesMinor: z.int(),
  /** Received less refunded. */
  revenueMinor: z.int(),
});
export type Takings = z.infer<typeof takingsSchema>;

export function totalTakings(parts: readonly Takings[]): Takings {
  const sum = (key: keyof Takings): number => parts.reduce((total, part) => total + part[key], 0);
  return {
    receivedMinor: sum('receivedMinor'),
    refundedMinor: sum('refundedMinor'),
    feesMinor: sum('feesMinor'),
    revenueMinor: sum('revenueMinor'),
  };
}

export const methodTakingsSchema = takingsSchema.extend({ method: paymentMethodSchema });
export type MethodTakings = z.infer<typeof methodTakingsSchema>;

/** Money counts on the day that it moved; bookings and seats count on the day of the departure. */
const figuresShape = { revenueMinor: z.int(), bookings: z.int(), seats: z.int(), capacity: z.int() };

export const dashboardSchema = z.object({
  total: z.object(figuresShape),
  points: z.array(z.object({ period: z.string(), ...figuresShape })),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export function occupancyPct({ seats, capacity }: { seats: number; capacity: number }): number {
  return capacity === 0 ? 0 : Math.round((100 * seats) / capacity);
}

const tallySchema = z.object({ count: z.int(), amountMinor: z.int() });
export type Tally = z.infer<typeof tallySchema>;

export const paymentAnalyticsSchema = z.object({
  total: takingsSchema,
  byOffering: z.array(takingsSchema.extend({ offeringId: idSchema.nullable(), title: z.string() })),
  byMethod: z.array(methodTakingsSchema),
  byOutcome: z.object({ succeeded: tallySchema, failed: tallySchema, processing: tallySchema, refunded: tallySchema }),
  /** On all confirmed bookings as they stand now, whatever the range. */
  owed: tallySchema,
});
export type PaymentAnalytics = z.infer<typeof paymentAnalyticsSchema>;
