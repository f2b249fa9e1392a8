import { shiftDay } from '@scuba-social/core/offerings';
import type { ReportRange } from '@scuba-social/core/takings';

const lastDays =
  (count: number) =>
  (today: string): ReportRange => ({ from: shiftDay(today, 1 - count), to: today });

function lastTwelveMonths(today: string): ReportRange {
  const firstOfMonth = new Date(`${today.slice(0, 7)}-01`);
  firstOfMonth.setUTCMonth(firstOfMonth.getUTCMonth() - 11);
  return { from: firstOfMonth.toISOString().slice(0, 10), to: today };
}

export const DEFAULT_RANGE = { value: 'month', label: '30 days', endingOn: lastDays(30) };

export const RANGES = [
  { value: 'week', label: '7 days', endingOn: lastDays(7) },
  DEFAULT_RANGE,
  { value: 'year', label: '12 months', endingOn: lastTwelveMonths },
];
