import { groupBy } from '@scuba-social/core/common';
import {
  type CancellationChores,
  type DepartureCancellation,
  MOVE_OFFER_HOURS,
  type MoveOffer,
} from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { sumMinor } from '@scuba-social/core/money';
import {
  diverIdsOf,
  hasLapsed,
  idsOf,
  isLive,
  type OpenBooking,
  openBooking,
  readSeats,
  recordChange,
  refundableParts,
  requireNotStarted,
  type Seat,
} from '../../features/bookings/index.ts';
import {
  bookingsWithLapsedOffers,
  closeMoveOffers,
  lockDeparture,
  offerMove,
  readMoveOffers,
  recordOnDepartures,
} from '../../features/departures/index.ts';
import { markCancelled } from '../../features/offerings/index.ts';
import type { OperatorViewer } from '../../features/operators/index.ts';
import { anyOf, type Db, HOUR_S, type Services, secondsFromNow, type Tx, transact } from '../../infra/index.ts';
import { cancelSeats, refundSeats } from '../booking/index.ts';
import { completeMove, openMove } from './move.ts';

/** What was paid for these seats at the counter, and so goes back there. */
async function counterMoneyOf(
  tx: Tx,
  { booking }: OpenBooking,
  seats: Seat[],
): Promise<CancellationChores['toHandBack']> {
  const parts = [];
  for (const seat of seats) parts.push(...(await refundableParts(tx, seat.id)));
  const paymentIds = anyOf(parts.map((part) => part.paymentId));
  const payments = await tx.selectFrom('payments').select(['id', 'method']).where('id', '=', paymentIds).execute();
  const byPayment = groupBy(parts, (part) => part.paymentId);
  return payments.flatMap(({ id, method }) => {
    const amountMinor = sumMinor(byPayment.get(id) ?? [], (part) => part.amountMinor);
    if (method === 'card' || amountMinor === 0) return [];
    return { name: booking.leadName, method, amountMinor, currency: booking.terms.currency };
  });
}

async function cancelBooking(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  { reason, offersMove, byUserId }: DepartureCancellation & { byUserId: string },
): Promise<CancellationChores> {
  const { booking } = open;
  const seats = open.seats.filter(isLive);
  const offered: Seat[] = [];
  for (const seat of seats) {
    // The app cannot hand cash back later, so what was paid at the counter is settled there, now.
    const canWait = offersMove && seat.state === 'confirmed' && seat.payerId !== null;
    if (canWait && (await counterMoneyOf(tx, open, [seat])).length === 0) offered.push(seat);
  }
  const refunded = seats.filter((seat) => !offered.includes(seat));
  const toHandBack = await counterMoneyOf(tx, open, refunded);
  const cancellation = { cause: 'departure', reason, byUserId } as const;
  await cancelSeats(tx, services, open, { ...cancellation, seats: refunded, percent: 100 });
  await cancelSeats(tx, services, open, { ...cancellation, seats: offered, percent: 0 });
  await offerMove(tx, offered, secondsFromNow(services.clock, MOVE_OFFER_HOURS * HOUR_S));

  const expected = seats.filter((seat) => !hasLapsed(seat, services.clock.now()));
  const next =
    offered.length > 0 ? 'The payer can choose another date or a full refund.' : 'Whatever was paid is refunded.';
  await services.events.emit(tx, 'notification.requested', {
    kind: 'departure_cancelled',
    to: diverIdsOf(expected),
    title: `${booking.terms.title} is cancelled`,
    body: `${reason}\n${next}`,
    path: `/bookings/${booking.id}`,
    about: [booking.id],
    key: `${booking.id}:${booking.slotId}`,
  });
  return { toHandBack, toTell: expected.length > 0 && diverIdsOf(expected).length === 0 ? [booking.leadName] : [] };
}

/** Stops the sale, frees every seat, tells everyone, and refunds each payer in full or offers them another date. */
export async function cancelDeparture(
  tx: Tx,
  services: Services,
  { operatorId, userId }: OperatorViewer,
  slotId: string,
  cancellation: DepartureCancellation,
): Promise<CancellationChores> {
  const slot = await lockDeparture(tx, { operatorId, slotId });
  if (slot.cancelledAt) throw new AppError('conflict', 'This departure is already cancelled.');
  if (slot.isClosed) throw new AppError('conflict', 'This departure is closed.');
  await markCancelled(tx, services, slot);
  await recordOnDepartures(tx, services.live, { operatorId, slotIds: [slotId] }, { cancelReason: cancellation.reason });

  const bookings = await tx.selectFrom('bookings').select('id').where('slotId', '=', slotId).orderBy('id').execute();
  const chores: CancellationChores[] = [];
  for (const { id } of bookings) {
    chores.push(await cancelBooking(tx, services, await openBooking(tx, id), { ...cancellation, byUserId: userId }));
  }
  return { toTell: chores.flatMap((one) => one.toTell), toHandBack: chores.flatMap((one) => one.toHandBack) };
}

type OfferedSeat = Seat & { expiresAt: Date };

async function withOffers(db: Db, bookingId: string, seats: readonly Seat[]): Promise<OfferedSeat[]> {
  const offers = await readMoveOffers(db, bookingId);
  return offers.flatMap(({ participantId, expiresAt }) =>
    seats.filter(({ id }) => id === participantId).map((seat) => ({ ...seat, expiresAt })),
  );
}

export async function findMoveOffer(db: Db, userId: string, bookingId: string): Promise<MoveOffer | null> {
  const paidFor = (await readSeats(db, [bookingId])).filter((seat) => seat.payerId === userId);
  const seats = await withOffers(db, bookingId, paidFor);
  if (!seats[0]) return null;
  const refundMinor = sumMinor(seats, (seat) => seat.paidMinor);
  return { seats: seats.length, refundMinor, expiresAt: seats[0].expiresAt.toISOString() };
}

async function takeOffer(tx: Tx, { booking, seats }: OpenBooking, userId: string): Promise<OfferedSeat[]> {
  const offered = await withOffers(
    tx,
    booking.id,
    seats.filter((seat) => seat.payerId === userId),
  );
  if (offered.length === 0) throw new AppError('conflict', 'This booking has already been moved or refunded.');
  await closeMoveOffers(tx, idsOf(offered));
  return offered;
}

async function refundInFull(tx: Tx, services: Services, { booking }: OpenBooking, seats: Seat[]): Promise<void> {
  const refunds = seats.map((seat) => ({ participantId: seat.id, refundMinor: seat.paidMinor }));
  await refundSeats(tx, services, refunds, 'cancelled');
  await recordChange(tx, services, booking);
}

/** Moves the payer's seats to another date of the offering, or with none refunds them. Gives their booking's id. */
export async function answerMoveOffer(
  tx: Tx,
  services: Services,
  { userId, bookingId, slotId }: { userId: string; bookingId: string; slotId: string | null },
): Promise<string> {
  if (slotId === null) {
    const open = await openBooking(tx, bookingId, { userId });
    await refundInFull(tx, services, open, await takeOffer(tx, open, userId));
    return bookingId;
  }
  const move = await openMove(tx, services, bookingId, slotId, { userId });
  if (move.to.offeringId !== move.booking.offeringId) throw new AppError('not_found');
  requireNotStarted(move.to, services.clock.now());
  return completeMove(tx, services, move, await takeOffer(tx, move, userId));
}

export async function refundUnansweredOffers(services: Services): Promise<void> {
  const { db, clock } = services;
  for (const bookingId of await bookingsWithLapsedOffers(db, clock.now())) {
    await transact(db, async (tx) => {
      const open = await openBooking(tx, bookingId);
      const lapsed = (await withOffers(tx, bookingId, open.seats)).filter((seat) => seat.expiresAt <= clock.now());
      await closeMoveOffers(tx, idsOf(lapsed));
      await refundInFull(tx, services, open, lapsed);
    });
  }
}
