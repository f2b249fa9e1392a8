import { describeSeatsLeft, HOLD_MINUTES } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { type RawBuilder, sql } from 'kysely';
import { anyOf, type Db, MINUTE_S, type Services, secondsFromNow, type Tx } from '../../infra/index.ts';

/** Only `lockSlot` makes one, so whoever has one holds the lock. */
export interface LockedSlot {
  id: string;
  offeringId: string;
  startAt: Date;
  endAt: Date;
  capacity: number;
  cancelledAt: Date | null;
}

/** The first lock of any transaction that touches seats. The order is slot, booking, payment, accounts. */
export async function lockSlot(tx: Tx, slotId: string): Promise<LockedSlot> {
  const slot = await tx
    .selectFrom('slots')
    .select(['id', 'offeringId', 'startAt', 'endAt', 'capacity', 'cancelledAt'])
    .where('id', '=', slotId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!slot) throw new AppError('not_found', 'This date is no longer offered.');
  return slot;
}

function countTaken(slotId: RawBuilder<unknown> | string, now: Date, leftOut: readonly string[]): RawBuilder<number> {
  return sql`(
    select count(*) from participants taken
    where taken.slot_id = ${slotId} and not taken.id = ${anyOf(leftOut)}
      and (taken.state = 'confirmed' or (taken.state = 'held' and taken.held_until > ${now}))
  )`;
}

/** Confirmed seats and live holds, for a list of slots: `seatsTaken('slots.id', now)`. */
export function seatsTaken(slotIdColumn: string, now: Date): RawBuilder<number> {
  return countTaken(sql.ref(slotIdColumn), now, []);
}

/** To act on the answer, lock the slot first, and read the clock after that. */
export async function countTakenSeats(
  db: Db,
  slotId: string,
  now: Date,
  leftOut: readonly string[] = [],
): Promise<number> {
  const { taken } = await db.selectNoFrom(countTaken(slotId, now, leftOut).as('taken')).executeTakeFirstOrThrow();
  return taken;
}

export async function slotHasBookings(db: Db, slotId: string): Promise<boolean> {
  return (await db.selectFrom('bookings').select('id').where('slotId', '=', slotId).limit(1).execute()).length > 0;
}

/**
 * The only way that a seat is held or confirmed. It takes all of them, or throws and writes nothing.
 * The count is a statement of its own: one begun before the lock was granted would miss what the last holder wrote.
 */
export async function takeSeats(
  tx: Tx,
  { clock, events, live }: Pick<Services, 'clock' | 'events' | 'live'>,
  slot: LockedSlot,
  participantIds: readonly string[],
  state: 'held' | 'confirmed',
): Promise<void> {
  if (slot.cancelledAt) throw new AppError('conflict', 'This date has been cancelled.');
  const seatsLeft = slot.capacity - (await countTakenSeats(tx, slot.id, clock.now(), participantIds));
  if (seatsLeft < participantIds.length) throw new AppError('not_enough_seats', describeSeatsLeft(seatsLeft));

  await events.emit(tx, 'seats.taking', { slotId: slot.id, participantIds });
  const heldUntil = state === 'held' ? secondsFromNow(clock, HOLD_MINUTES * MINUTE_S) : null;
  await tx
    .updateTable('participants')
    .set({ slotId: slot.id, state, heldUntil, firstHeldUntil: sql`coalesce(first_held_until, ${heldUntil})` })
    .where('id', '=', anyOf(participantIds))
    .execute();
  live.hint(tx, 'everyone', { topic: 'seats', id: slot.offeringId });
}

export function requireNotStarted(slot: Pick<LockedSlot, 'startAt'>, now: Date): void {
  if (slot.startAt <= now) throw new AppError('conflict', 'This date has already started.');
}

/** Undoes what paying did to lapsed holds. */
export async function restoreFirstHolds(tx: Tx, participantIds: readonly string[]): Promise<void> {
  await tx
    .updateTable('participants')
    .set((eb) => ({ heldUntil: eb.ref('firstHeldUntil') }))
    .where('id', '=', anyOf(participantIds))
    .where('state', '=', 'held')
    .execute();
}
