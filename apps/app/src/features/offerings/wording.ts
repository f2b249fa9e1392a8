import { formatMoney } from '@scuba-social/core/money';
import {
  dayIn,
  daysBetween,
  OFFERING_KIND_LABELS,
  OFFERING_KINDS,
  type Offering,
  type Slot,
} from '@scuba-social/core/offerings';
import { formatInstant } from '../../ui/index.ts';

const OUTING_MS = 12 * 3_600_000;

export const KIND_OPTIONS = OFFERING_KINDS.map((value) => ({ value, label: OFFERING_KIND_LABELS[value] }));

export function describePrice({ priceMinor, currency }: Pick<Offering, 'priceMinor' | 'currency'>): string {
  return priceMinor === 0 ? 'Free' : formatMoney(priceMinor, currency);
}

/** "Sat, 7 Nov" and "08:00 – 12:30", or "Sat, 7 Nov – Tue, 10 Nov" and "4 days, from 08:00", by the shop's clock. */
export function describeSlot({ startAt, endAt, timeZone }: Slot): { days: string; hours: string } {
  const day = (instant: string): string => formatInstant(instant, 'weekdayDate', timeZone);
  const time = (instant: string): string => formatInstant(instant, 'time', timeZone);
  const dayCount = daysBetween(dayIn(new Date(startAt), timeZone), dayIn(new Date(endAt), timeZone)) + 1;
  // A night dive that ends after midnight is not a two-day trip.
  const isOneOuting = dayCount === 1 || Date.parse(endAt) - Date.parse(startAt) < OUTING_MS;
  if (isOneOuting) return { days: day(startAt), hours: `${time(startAt)} – ${time(endAt)}` };
  return { days: `${day(startAt)} – ${day(endAt)}`, hours: `${dayCount} days, from ${time(startAt)}` };
}
