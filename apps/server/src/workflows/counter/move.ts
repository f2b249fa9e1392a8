import type { SeatMove } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import {
  type Asker,
  diverIdsOf,
  idsOf,
  type LockedSlot,
  lockSlots,
  moveSeats,
  type OpenBooking,
  openBooking,
  requireBooking,
  requireSeats,
  type Seat,
} from '../../features/bookings/index.ts';
import { lockDeparture, requireOwnSlot } from '../../features/departures/index.ts';
import { requireOperator } from '../../features/operators/index.ts';
import type { Services, Tx } from '../../infra/index.ts';
import { requireOffer, withdrawPaymentsFor } from '../booking/index.ts';

export interface OpenMove extends OpenBooking {
  to: LockedSlot;
}

/** Locks both slots before the booking, in the one order that every transaction uses. */
export async function openMove(
  tx: Tx,
  services: Services,
  bookingId: string,
  slotId: string,
  asker: Asker,
): Promise<OpenMove> {
  const { operatorId, slotId: fromId } = await requireBooking(tx, bookingId);
  await requireOwnSlot(tx, { operatorId, slotId });
  await lockSlots(tx, [fromId, slotId]);
  const open = await openBooking(tx, bookingId, asker);
  if (open.slot.id !== fromId) throw new AppError('conflict');
  if (fromId === slotId) throw new AppError('conflict', 'The booking is already on this departure.');
  const to = await lockDeparture(tx, { operatorId, slotId });
  if (to.isClosed || to.endAt <= services.clock.now()) throw new AppError('conflict', 'That departure is over.');
  return { ...open, to };
}

/** Gives the id of the booking that the seats are now in. */
export async function completeMove(tx: Tx, services: Services, move: OpenMove, seats: Seat[]): Promise<string> {
  const { terms } = await requireOffer(tx, move.to.id);
  const booking = await moveSeats(tx, services, move, seats, { slot: move.to, terms });
  if (booking.id !== move.booking.id) await withdrawPaymentsFor(tx, services, seats);
  const { timeZone } = await requireOperator(tx, booking.operatorId);
  const start = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeStyle: 'short', timeZone });
  await services.events.emit(tx, 'notification.requested', {
    kind: 'booking',
    to: diverIdsOf(seats),
    title: 'Your booking has moved',
    body: `${terms.title}, ${start.format(move.to.startAt)}: ${seats.map((seat) => seat.name).join(', ')}`,
    path: `/bookings/${booking.id}`,
    about: [booking.id],
    key: `moved:${idsOf(seats)[0]}`,
    renew: true,
  });
  return booking.id;
}

export async function moveAtCounter(
  tx: Tx,
  services: Services,
  { operatorId, bookingId }: { operatorId: string; bookingId: string },
  { participantIds, slotId }: SeatMove,
): Promise<string> {
  const move = await openMove(tx, services, bookingId, slotId, { operatorId });
  const seats = requireSeats(move, participantIds);
  if (seats.some((seat) => seat.state !== 'confirmed'))
    throw new AppError('conflict', 'Only a confirmed seat can be moved.');
  const { isClosed } = await lockDeparture(tx, { operatorId, slotId: move.slot.id });
  if (isClosed && seats.some((seat) => seat.attendance === 'checked_in')) {
    throw new AppError('conflict', 'Someone who was aboard a closed departure cannot be moved.');
  }
  return completeMove(tx, services, move, seats);
}
