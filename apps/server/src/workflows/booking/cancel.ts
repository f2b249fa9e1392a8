import { type CancellationQuote, refundPct } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { formatMoney, percentOf, sumMinor } from '@scuba-social/core/money';
import {
  type Cancellation,
  idsOf,
  isLive,
  isTheirs,
  type OpenBooking,
  openBooking,
  openPartsOf,
  recordChange,
  releaseSeats,
  requireSeats,
  type Seat,
} from '../../features/bookings/index.ts';
import { withdrawPayment } from '../../features/payments/index.ts';
import { type Services, type Tx, transact } from '../../infra/index.ts';
import { refundSeats } from './refund-seats.ts';

function quoteSeats(seats: readonly Seat[], percent: number, currency: string): CancellationQuote['seats'] {
  return seats.map(({ id, paidMinor }) => ({
    participantId: id,
    paidMinor,
    refundMinor: percentOf(paidMinor, percent, currency),
  }));
}

/** Closes the checkouts that are under way for any of these seats, which are all of one booking. */
export async function withdrawPaymentsFor(tx: Tx, services: Services, seats: readonly Seat[]): Promise<void> {
  const parts = seats[0] ? await openPartsOf(tx, seats[0].bookingId) : [];
  const unwanted = parts.filter((part) => idsOf(seats).includes(part.participantId));
  for (const paymentId of new Set(unwanted.map((part) => part.paymentId)))
    await withdrawPayment(tx, services, paymentId);
}

/** Frees the seats, and returns `percent` of what was paid for each to whoever paid it. Cancelled seats are skipped. */
export async function cancelSeats(
  tx: Tx,
  services: Services,
  { booking }: OpenBooking,
  { seats: chosen, percent, ...cancellation }: Cancellation & { seats: Seat[]; percent: number },
): Promise<void> {
  const seats = chosen.filter(isLive);
  if (seats.length === 0) return;
  await releaseSeats(tx, services, booking, seats, cancellation);
  await withdrawPaymentsFor(tx, services, seats);
  await refundSeats(tx, services, quoteSeats(seats, percent, booking.terms.currency), 'cancelled');
  await recordChange(tx, services, booking);
}

function diversTerms(
  { slot, booking, seats }: OpenBooking,
  userId: string,
  now: Date,
): { seats: Seat[]; percent: number } {
  const canCancel = (seat: Seat): boolean =>
    seat.state === 'held' || (seat.state === 'confirmed' && seat.attendance === 'expected' && now < slot.startAt);
  return {
    seats: seats.filter((seat) => isTheirs(seat, userId) && canCancel(seat)),
    percent: refundPct(booking.terms.cancellationPolicy, slot.startAt, now),
  };
}

/** The seats that a diver can cancel now, and what each would bring back. */
export function quoteCancellation(
  { db, clock }: Services,
  userId: string,
  bookingId: string,
): Promise<CancellationQuote> {
  return transact(db, async (tx) => {
    const open = await openBooking(tx, bookingId, { userId });
    const { seats, percent } = diversTerms(open, userId, clock.now());
    return { seats: quoteSeats(seats, percent, open.booking.terms.currency) };
  });
}

/** `expectedRefundMinor` is what the diver was shown. If they would now get less, nothing is cancelled. */
export function cancelAsDiver(
  services: Services,
  userId: string,
  bookingId: string,
  { participantIds, expectedRefundMinor }: { participantIds: string[]; expectedRefundMinor: number },
): Promise<void> {
  return transact(services.db, async (tx) => {
    const open = await openBooking(tx, bookingId, { userId });
    const chosen = requireSeats(open, participantIds);
    if (!chosen.every((seat) => isTheirs(seat, userId))) throw new AppError('not_allowed');
    const seats = chosen.filter(isLive);
    if (seats.length === 0) return;
    const { seats: allowed, percent } = diversTerms(open, userId, services.clock.now());
    if (!seats.every((seat) => allowed.includes(seat))) {
      throw new AppError('conflict', 'It is too late to cancel here. Message the operator.');
    }
    const { currency } = open.booking.terms;
    const refundMinor = sumMinor(quoteSeats(seats, percent, currency), (seat) => seat.refundMinor);
    if (refundMinor < expectedRefundMinor) {
      const shown = formatMoney(refundMinor, currency, 'en');
      throw new AppError('conflict', `The refund is now ${shown}. Nothing was cancelled.`);
    }
    await cancelSeats(tx, services, open, { seats, percent, cause: 'diver', reason: '', byUserId: userId });
  });
}
