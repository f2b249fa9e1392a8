import {
  type BookingTerms,
  type CancelCause,
  type Joiner,
  newGroupCode,
  type ParticipantDetails,
  priceSeat,
} from '@scuba-social/core/bookings';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { sumMinor } from '@scuba-social/core/money';
import { anyOf, type Clock, type Db, insertMany, type Services, type Tx } from '../../infra/index.ts';
import { type OpenBooking, searchWordsOf } from './open-booking.ts';
import { idsOf, readSeats, type Seat } from './read-seats.ts';
import { takeSeats } from './seats.ts';
import type { BookingRow } from './tables.ts';

export interface NewSeat extends Joiner {
  userId: string | null;
  payerId: string | null;
}

export interface NewBooking
  extends Pick<BookingRow, 'id' | 'operatorId' | 'offeringId' | 'slotId' | 'leadUserId' | 'leadName'> {
  terms: BookingTerms;
}

export async function requireOwnCard(db: Db, userId: string | null, certId: string | null): Promise<void> {
  if (certId === null) return;
  const card = await db.selectFrom('certifications').select('userId').where('id', '=', certId).executeTakeFirst();
  if (card?.userId !== userId)
    throw new AppError('invalid_input', 'A diver can link only a card from their own wallet.');
}

/** Gives nothing if a booking with this id exists. It has no seats until `addSeats`. */
export async function insertBooking(
  tx: Tx,
  clock: Clock,
  booking: NewBooking,
  people: readonly Joiner[],
): Promise<BookingRow | undefined> {
  for (;;) {
    const groupCode = newGroupCode();
    const inserted = await tx
      .insertInto('bookings')
      .values({
        ...booking,
        groupCode,
        terms: JSON.stringify(booking.terms),
        status: 'pending_payment',
        balanceMinor: sumMinor(people, (person) => priceSeat(booking.terms, person.extraIds).priceMinor),
        searchWords: searchWordsOf([groupCode, booking.leadName, ...people.map((person) => person.name)]),
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (inserted) return inserted;
    // Either the id or, very rarely, the code was in use.
    if (await tx.selectFrom('bookings').select('id').where('id', '=', booking.id).executeTakeFirst()) return undefined;
  }
}

/** The new rows hold nothing until `takeSeats` is given their ids. */
export async function addSeats(
  tx: Tx,
  booking: BookingRow,
  people: readonly NewSeat[],
): Promise<{ id: string; priceMinor: number }[]> {
  for (const { userId, certId } of people) await requireOwnCard(tx, userId, certId);
  const { id: bookingId, operatorId, slotId, terms } = booking;
  const rows = people.map(({ name, userId, payerId, certId, rentalSizes, extraIds }) => ({
    ...{ id: newId(), bookingId, operatorId, slotId, name, userId, payerId, certId, rentalSizes },
    ...priceSeat(terms, extraIds),
  }));
  await insertMany(tx, 'participants', rows).execute();
  return rows;
}

export async function confirmSeats(
  tx: Tx,
  services: Services,
  { slot, booking }: Pick<OpenBooking, 'slot' | 'booking'>,
  participantIds: readonly string[],
): Promise<void> {
  await takeSeats(tx, services, slot, participantIds, 'confirmed');
  const seats = (await readSeats(tx, [booking.id])).filter((seat) => participantIds.includes(seat.id));
  await services.events.emit(tx, 'seats.confirmed', { booking, seats });
}

export interface Cancellation {
  cause: CancelCause;
  reason: string;
  byUserId: string | null;
}

/** Frees the seats. It refunds nothing. */
export async function releaseSeats(
  tx: Tx,
  { events, live }: Services,
  booking: BookingRow,
  seats: Seat[],
  { cause, reason, byUserId }: Cancellation,
): Promise<void> {
  const ids = anyOf(idsOf(seats));
  await tx
    .updateTable('participants')
    .set({ state: 'cancelled', heldUntil: null, cancelCause: cause, cancelReason: reason })
    .where('id', '=', ids)
    .execute();
  await tx.deleteFrom('seatClaims').where('bookingId', '=', booking.id).where('participantId', '=', ids).execute();
  await events.emit(tx, 'seats.cancelled', { booking, seats, cause, byUserId });
  live.hint(tx, 'everyone', { topic: 'seats', id: booking.offeringId });
}

/** What staff confirmed was about one person, so a new name needs confirming again. */
export async function changeDetails(
  tx: Tx,
  { events }: Pick<Services, 'events'>,
  seat: Seat,
  details: ParticipantDetails,
  userId = seat.userId,
): Promise<void> {
  if (details.certId !== seat.certId) await requireOwnCard(tx, userId, details.certId);
  await events.emit(tx, 'seat.resizing', { participantId: seat.id, rentalSizes: details.rentalSizes });
  await tx
    .updateTable('participants')
    .set({
      userId,
      name: details.name,
      certId: details.certId,
      rentalSizes: JSON.stringify(details.rentalSizes),
      ...(details.name !== seat.name && { certConfirmedAt: null, certConfirmedById: null }),
    })
    .where('id', '=', seat.id)
    .execute();
}

export async function repriceSeat(
  tx: Tx,
  seat: Seat,
  { extras, priceMinor }: Pick<Seat, 'extras' | 'priceMinor'>,
): Promise<void> {
  await tx
    .updateTable('participants')
    .set({ extras: JSON.stringify(extras), priceMinor })
    .where('id', '=', seat.id)
    .execute();
}
