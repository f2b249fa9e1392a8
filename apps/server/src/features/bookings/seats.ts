import { describeSeatsLeft, HOLD_MINUTES } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { type RawBuilder, sql } from 'kysely';
import { anyOf, type Db, MINUTE_S, type Services, secondsFromNow, type Tx } from '../../infra/index.ts';

/** Only `lockSlots` makes one, so whoever has one holds the lock. */
export interface LockedSlot {
  id: string;
  offeringId: string;
  boatId: string | null;
  startAt: Date;
  endAt: Date;
  capacity: number;
  cancelledAt: Date | null;
}

/**
 * The first locks of any transaction that touches seats. The order is slots, their boats, booking, payment, accounts,
 * and several of a kind by id. `newBoatId` is a boat on which the slots are about to be put.
 */
export async function lockSlots(
  tx: Tx,
  slotIds: readonly string[],
  newBoatId: string | null = null,
): Promise<LockedSlot[]> {
  const slots = await tx
    .selectFrom('slots')
    .select(['id', 'offeringId', 'boatId', 'startAt', 'endAt', 'capacity', 'cancelledAt'])
    .where('id', '=', anyOf(slotIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const boatIds = [newBoatId, ...slots.map((slot) => slot.boatId)].filter((id) => id !== null);
  if (boatIds.length > 0) {
    await tx.selectFrom('boats').select('id').where('id', '=', anyOf(boatIds)).orderBy('id').forNoKeyUpdate().execute();
  }
  return slots;
}

export async function lockSlot(tx: Tx, slotId: string): Promise<LockedSlot> {
  const [slot] = await lockSlots(tx, [slotId]);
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

/** Slots that are on one boat at the same time share its seats. Null for a row of `slots` with no boat, or that is over. */
function boatSeatsLeft(now: Date, leftOut: readonly string[]): RawBuilder<number | null> {
  return sql`(
    select boats.seats - (
      select sum(${countTaken(sql.ref('sharing.id'), now, leftOut)})::bigint from slots sharing
      where sharing.boat_id = slots.boat_id and sharing.end_at > slots.start_at and sharing.start_at < slots.end_at
    )
    from boats where boats.id = slots.boat_id and slots.end_at > ${now}
  )`;
}

/** What a row of `slots` can still sell: the fewer of its own free seats and its boat's. */
export function seatsLeftOnSlot(now: Date, leftOut: readonly string[] = []): RawBuilder<number> {
  const own = sql`slots.capacity - ${countTaken(sql.ref('slots.id'), now, leftOut)}`;
  return sql`greatest(0, least(${own}, ${boatSeatsLeft(now, leftOut)}))`;
}

/** Call it after changing a boat, or the slots on it, with the boat locked. */
export async function requireBoatHolds(tx: Tx, boatId: string, now: Date): Promise<void> {
  const { left } = await tx
    .selectFrom('slots')
    .select(sql<number | null>`min(${boatSeatsLeft(now, [])})`.as('left'))
    .where('boatId', '=', boatId)
    .where('endAt', '>', now)
    .executeTakeFirstOrThrow();
  if (left === null || left >= 0) return;
  const short = left === -1 ? '1 seat' : `${-left} seats`;
  throw new AppError('conflict', `The boat would be ${short} short for the people who are already booked.`);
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
  const { seatsLeft } = await tx
    .selectFrom('slots')
    .select(seatsLeftOnSlot(clock.now(), participantIds).as('seatsLeft'))
    .where('id', '=', slot.id)
    .executeTakeFirstOrThrow();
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
