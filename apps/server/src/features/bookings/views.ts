import {
  type Booking,
  type Departure,
  type MyBooking,
  type Participant,
  paymentOptions,
  standingOf,
} from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { anyOf, type Db, type Services } from '../../infra/index.ts';
import { paymentsFor, refundsFor, toPayment, toRefund } from '../payments/index.ts';
import { type Asker, requireAccess } from './open-booking.ts';
import { certStatusOf, idsOf, isTheirs, payableSeats, readSeats, type Seat, shareOfSeats } from './read-seats.ts';
import type { BookingRow } from './tables.ts';

type Reader = Pick<Services, 'db' | 'clock'>;

export async function readDepartures(
  db: Db,
  ids: readonly string[],
): Promise<{ row: BookingRow; departure: Departure }[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .innerJoin('operators', 'operators.id', 'bookings.operatorId')
    .selectAll('bookings')
    .select(['slots.startAt', 'slots.endAt', 'operators.name as operatorName', 'operators.timeZone'])
    .where('bookings.id', '=', anyOf(ids))
    .execute();
  return rows
    .toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => {
      const { slotId, offeringId, operatorId, operatorName, timeZone, terms } = row;
      const times = { startAt: row.startAt.toISOString(), endAt: row.endAt.toISOString() };
      return { row, departure: { slotId, offeringId, operatorId, operatorName, timeZone, terms, ...times } };
    });
}

function detailsOf(seat: Seat): Participant['details'] {
  const { certId, card, rentalSizes, extras, priceMinor, paidMinor, refundedMinor } = seat;
  return {
    ...{ certId, card, rentalSizes, extras, priceMinor, paidMinor, refundedMinor },
    certConfirmation: seat.certConfirmedAt && { by: seat.certConfirmedByName, at: seat.certConfirmedAt.toISOString() },
    cancellation: seat.cancelCause && { cause: seat.cancelCause, reason: seat.cancelReason },
  };
}

async function readAll(
  { db, clock }: Reader,
  ids: string[],
  asker: Asker,
): Promise<{ view: Booking; seats: Seat[] }[]> {
  if (ids.length === 0) return [];
  // Payments are read before seats, so a payment shown as succeeded is never beside seats that have not heard of it.
  const allPayments = await paymentsFor(db, ids);
  const allRefunds = allPayments.some((payment) => payment.refundedMinor > 0) ? await refundsFor(db, ids) : [];
  const [found, allSeats] = await Promise.all([readDepartures(db, ids), readSeats(db, ids)]);
  const diverId = asker.operatorId === undefined ? asker.userId : null;

  return found.map(({ row, departure }) => {
    const seats = allSeats.filter((seat) => seat.bookingId === row.id);
    requireAccess(row, seats, asker);
    const payments = allPayments.filter((one) => one.referenceId === row.id && (!diverId || one.payerId === diverId));
    const nameOf = (userId: string | null): string | null =>
      userId &&
      (userId === row.leadUserId ? row.leadName : (seats.find((seat) => seat.userId === userId)?.name ?? null));
    const view = {
      ...departure,
      ...standingOf(seats),
      ...{ id: row.id, leadUserId: row.leadUserId, leadName: row.leadName, groupCode: row.groupCode },
      participants: seats.map((seat) => ({
        ...{ id: seat.id, name: seat.name, userId: seat.userId, payerId: seat.payerId },
        ...{ state: seat.state, heldUntil: seat.heldUntil?.toISOString() ?? null, attendance: seat.attendance },
        certStatus: certStatusOf(row, seat),
        details: !diverId || isTheirs(seat, diverId) ? detailsOf(seat) : null,
      })),
      payments: payments.map((payment) => ({ ...toPayment(payment, diverId), payerName: nameOf(payment.payerId) })),
      refunds: allRefunds.filter((refund) => idsOf(payments).includes(refund.paymentId)).map(toRefund),
      createdAt: row.createdAt.toISOString(),
      asOf: clock.now().toISOString(),
    };
    return { view, seats };
  });
}

/** In the order of `ids`. */
export async function readOperatorBookings(reader: Reader, operatorId: string, ids: string[]): Promise<Booking[]> {
  return (await readAll(reader, ids, { operatorId })).map(({ view }) => view);
}

function toShare(booking: Booking, seats: Seat[], userId: string): MyBooking['share'] {
  const mine = shareOfSeats(seats, userId);
  const payable = payableSeats(seats, userId);
  const hasMissedIt = booking.startAt <= booking.asOf && payable.some((seat) => seat.state === 'held');
  return {
    ...standingOf(mine),
    participantIds: idsOf(mine),
    heldUntil: mine.find((seat) => seat.state === 'held')?.heldUntil?.toISOString() ?? null,
    options: hasMissedIt ? [] : paymentOptions(payable, booking.terms),
  };
}

export async function readMyBookings(reader: Reader, userId: string, ids: string[]): Promise<MyBooking[]> {
  const found = await readAll(reader, ids, { userId });
  const claims = await reader.db
    .selectFrom('seatClaims')
    .innerJoin('users', 'users.id', 'seatClaims.userId')
    .select(['bookingId', 'participantId', 'userId', 'users.displayName as name'])
    .where('bookingId', '=', anyOf(ids))
    .execute();
  return found.map(({ view, seats }) => ({
    ...view,
    share: toShare(view, seats, userId),
    claims: view.leadUserId === userId ? claims.filter((claim) => claim.bookingId === view.id) : [],
  }));
}

function requireOne<View>([view]: View[]): View {
  if (!view) throw new AppError('not_found');
  return view;
}

export async function requireMyBooking(reader: Reader, userId: string, id: string): Promise<MyBooking> {
  return requireOne(await readMyBookings(reader, userId, [id]));
}

export async function requireOperatorBooking(reader: Reader, operatorId: string, id: string): Promise<Booking> {
  return requireOne(await readOperatorBookings(reader, operatorId, [id]));
}
