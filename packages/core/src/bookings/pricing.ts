import * as z from 'zod';
import { AppError } from '../errors/index.ts';
import { percentOf, splitAmount, sumMinor } from '../money/index.ts';
import { offeringKindSchema } from '../offerings/offering.ts';
import { cancellationPolicySchema } from './cancellation-policy.ts';
import type { SeatStanding } from './status.ts';

export const pricedExtraSchema = z.object({ id: z.string(), name: z.string(), priceMinor: z.int() });
export type PricedExtra = z.infer<typeof pricedExtraSchema>;

/** The offering as it stood at booking. Later edits to it change no booking. */
export const bookingTermsSchema = z.object({
  title: z.string(),
  kind: offeringKindSchema,
  currency: z.string(),
  priceMinor: z.int(),
  depositPct: z.int(),
  minCertLevel: z.int().nullable(),
  cancellationPolicy: cancellationPolicySchema,
  extras: z.array(pricedExtraSchema),
});
export type BookingTerms = z.infer<typeof bookingTermsSchema>;

export function priceSeat(
  terms: Pick<BookingTerms, 'priceMinor' | 'extras'>,
  extraIds: readonly string[],
): { extras: PricedExtra[]; priceMinor: number } {
  const extras = terms.extras.filter((extra) => extraIds.includes(extra.id));
  if (extras.length !== new Set(extraIds).size)
    throw new AppError('conflict', 'One of these extras is no longer offered.');
  return { extras, priceMinor: terms.priceMinor + sumMinor(extras, (extra) => extra.priceMinor) };
}

export const bookingPaymentKindSchema = z.enum(['deposit', 'full', 'balance']);
export type BookingPaymentKind = z.infer<typeof bookingPaymentKindSchema>;

export function seatBalanceMinor(seat: SeatStanding): number {
  return seat.state === 'cancelled' ? 0 : seat.priceMinor - seat.paidMinor;
}

type DepositTerms = Pick<BookingTerms, 'depositPct' | 'currency'>;

/** What one payment asks for each seat. The deposit is rounded once, on the total, and then shared out. */
export function amountsDue(
  kind: BookingPaymentKind,
  seats: readonly SeatStanding[],
  { depositPct, currency }: DepositTerms,
): number[] {
  if (kind !== 'deposit') return seats.map(seatBalanceMinor);
  const prices = seats.map((seat) => (seat.state === 'held' ? seat.priceMinor : 0));
  const totalMinor = sumMinor(prices, (price) => price);
  return splitAmount(percentOf(totalMinor, depositPct, currency), prices, currency);
}

export const paymentOptionSchema = z.object({ kind: bookingPaymentKindSchema, amountMinor: z.int() });
export type PaymentOption = z.infer<typeof paymentOptionSchema>;

/** The payments that may be made for these seats now. */
export function paymentOptions(seats: readonly SeatStanding[], terms: DepositTerms): PaymentOption[] {
  const option = (kind: BookingPaymentKind): PaymentOption => ({
    kind,
    amountMinor: sumMinor(amountsDue(kind, seats, terms), (amount) => amount),
  });
  if (!seats.some((seat) => seat.state === 'held')) return [option('balance')].filter((due) => due.amountMinor > 0);
  const [deposit, full] = [option('deposit'), option('full')];
  return deposit.amountMinor < full.amountMinor ? [deposit, full] : [full];
}
