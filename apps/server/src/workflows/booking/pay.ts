import { amountsDue, type BookingPaymentKind, type PayInput, paymentOptions } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { PAYMENT_KIND_LABELS } from '@scuba-social/core/money';
import {
  BOOKING_PURPOSE,
  type BookingRow,
  confirmSeats,
  hasLapsed,
  idsOf,
  openBooking,
  payableSeats,
  planPayment,
  readSeats,
  recordChange,
  requireNotStarted,
  takeSeats,
} from '../../features/bookings/index.ts';
import {
  type Charge,
  openCardPayment,
  type PaymentRow,
  paymentsFor,
  pollPayment,
  withdrawPayment,
} from '../../features/payments/index.ts';
import { type Db, type Services, type Tx, transact } from '../../infra/index.ts';

/** A payment for a booking, by card or at the counter, and the account that a card payment goes to. */
export async function chargeFor(
  db: Db,
  booking: BookingRow,
  due: { kind: BookingPaymentKind; amountMinor: number; payerId: string | null },
): Promise<{ charge: Charge; payoutAccountId: string | null }> {
  const { id: referenceId, operatorId, offeringId: itemId, terms } = booking;
  const { timeZone, payoutAccountId, payoutStatus } = await db
    .selectFrom('operators')
    .select(['timeZone', 'payoutAccountId', 'payoutStatus'])
    .where('id', '=', operatorId)
    .executeTakeFirstOrThrow();
  const description = `${PAYMENT_KIND_LABELS[due.kind]} for ${terms.title}`;
  const books = { operatorId, timeZone, currency: terms.currency };
  return {
    charge: { ...due, ...books, purpose: BOOKING_PURPOSE, referenceId, itemId, description },
    payoutAccountId: payoutStatus === 'active' ? payoutAccountId : null,
  };
}

async function startPayment(
  tx: Tx,
  services: Services,
  { userId, bookingId, kind, testCardLast4 }: PayInput & { userId: string; bookingId: string },
): Promise<PaymentRow | null> {
  const open = await openBooking(tx, bookingId, { userId });
  const { slot, booking } = open;
  const now = services.clock.now();
  const seats = payableSeats(open.seats, userId);
  const due = paymentOptions(seats, booking.terms).find((option) => option.kind === kind);
  if (!due) throw new AppError('conflict', 'This payment is not due. The booking may have been paid or cancelled.');

  // A payer has one payment under way. Asking again gives the same one, and asking for another replaces it.
  for (const earlier of await paymentsFor(tx, [bookingId])) {
    if (earlier.status !== 'processing' || earlier.payerId !== userId) continue;
    if (earlier.kind === kind && earlier.amountMinor === due.amountMinor && earlier.expiresAt > now) return earlier;
    await withdrawPayment(tx, services, earlier.id);
  }

  const held = seats.filter((seat) => seat.state === 'held');
  if (held.length > 0) requireNotStarted(slot, now);
  if (due.amountMinor === 0) {
    await confirmSeats(tx, services, open, idsOf(held));
    await recordChange(tx, services, booking);
    return null;
  }
  const lapsed = held.filter((seat) => hasLapsed(seat, now));
  if (lapsed.length > 0) await takeSeats(tx, services, slot, idsOf(lapsed), 'held');

  const { charge, payoutAccountId } = await chargeFor(tx, booking, { ...due, payerId: userId });
  if (!payoutAccountId) throw new AppError('conflict', 'This operator cannot take card payments at the moment.');
  const expiresAt = (await readSeats(tx, [bookingId])).find((seat) => seat.id === held[0]?.id)?.heldUntil ?? undefined;
  const checkout = { payoutAccountId, expiresAt, testCardLast4, returnPath: `/bookings/${bookingId}/confirmation` };
  const payment = await openCardPayment(tx, services, { ...charge, ...checkout });
  await planPayment(tx, payment.id, seats, amountsDue(kind, seats, booking.terms));
  await recordChange(tx, services, booking);
  return payment;
}

/** Starts a payment for the diver's share. Gives null for a deposit of nothing, which confirms the seats at once. */
export async function pay(
  services: Services,
  userId: string,
  bookingId: string,
  input: PayInput,
): Promise<PaymentRow | null> {
  const payment = await transact(services.db, (tx) => startPayment(tx, services, { ...input, userId, bookingId }));
  return payment && pollPayment(services, payment);
}
