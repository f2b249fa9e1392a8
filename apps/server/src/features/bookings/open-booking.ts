import { standingOf } from '@scuba-social/core/bookings';
import { searchWords } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { Db, Services, Tx } from '../../infra/index.ts';
import { memberIds } from '../operators/index.ts';
import { diverIdsOf, isTheirs, readSeats, type Seat } from './read-seats.ts';
import { type LockedSlot, lockSlot } from './seats.ts';
import type { BookingRow } from './tables.ts';

/** A booking under its locks, as it was when they were granted. */
export interface OpenBooking {
  slot: LockedSlot;
  booking: BookingRow;
  seats: Seat[];
}

/** Who is asking: a diver in the booking, or its operator. To anyone else it does not exist. */
export type Asker = { userId: string; operatorId?: undefined } | { operatorId: string };

export function requireAccess(booking: Pick<BookingRow, 'operatorId'>, seats: readonly Seat[], asker: Asker): void {
  const isAllowed =
    asker.operatorId === undefined
      ? seats.some((seat) => isTheirs(seat, asker.userId))
      : booking.operatorId === asker.operatorId;
  if (!isAllowed) throw new AppError('not_found');
}

export async function requireBooking(db: Db, bookingId: string): Promise<BookingRow> {
  const booking = await db.selectFrom('bookings').selectAll().where('id', '=', bookingId).executeTakeFirst();
  if (!booking) throw new AppError('not_found');
  return booking;
}

/** Locks the slot and then the booking. Every change to a booking starts here and ends with `recordChange`. */
export async function openBooking(tx: Tx, bookingId: string, asker?: Asker): Promise<OpenBooking> {
  const slot = await lockSlot(tx, (await requireBooking(tx, bookingId)).slotId);
  const booking = await tx
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', bookingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  // It was moved while we waited, and locking its new slot now would break the order of locks.
  if (booking.slotId !== slot.id) throw new AppError('conflict');
  const seats = await readSeats(tx, [bookingId]);
  if (asker) requireAccess(booking, seats, asker);
  return { slot, booking, seats };
}

export function requireSeats({ seats }: Pick<OpenBooking, 'seats'>, participantIds: readonly string[]): Seat[] {
  const chosen = seats.filter((seat) => participantIds.includes(seat.id));
  if (chosen.length !== new Set(participantIds).size) throw new AppError('not_found');
  return chosen;
}

export function searchWordsOf(names: readonly string[]): string[] {
  return [...new Set(searchWords(names.join(' ')))];
}

export async function hintBooking(
  tx: Tx,
  { live }: Pick<Services, 'live'>,
  booking: Pick<BookingRow, 'id' | 'operatorId'>,
  diverIds: readonly string[],
): Promise<void> {
  live.hint(tx, [...diverIds, ...(await memberIds(tx, booking.operatorId))], { topic: 'bookings', id: booking.id });
}

/** Derives the booking's status from its seats again, and tells its divers and the shop. */
export async function recordChange(tx: Tx, services: Pick<Services, 'live'>, booking: BookingRow): Promise<void> {
  const seats = await readSeats(tx, [booking.id]);
  const { status, balanceMinor } = standingOf(seats);
  const words = searchWordsOf([booking.groupCode, booking.leadName, ...seats.map((seat) => seat.name)]);
  await tx
    .updateTable('bookings')
    .set({ status, balanceMinor, searchWords: words })
    .where('id', '=', booking.id)
    .execute();
  await hintBooking(tx, services, booking, diverIdsOf(seats));
}
