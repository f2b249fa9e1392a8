import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  expandSchedule,
  MAX_UPCOMING_SLOTS,
  type Period,
  periodIn,
  type Schedule,
  type SlotInput,
} from '@scuba-social/core/offerings';
import { anyOf, type Db, type Live, MINUTE_S, type Services, type Tx } from '../../infra/index.ts';
import {
  countTakenSeats,
  idsOf,
  type LockedSlot,
  lockSlot,
  lockSlots,
  requireBoatHolds,
  slotHasBookings,
} from '../bookings/index.ts';
import { requireOperator } from '../operators/index.ts';
import { hintOffering, lockOffering, type OwnOffering } from './editing.ts';

type Ports = Pick<Services, 'clock' | 'live'>;

interface SlotRef {
  operatorId: string;
  slotId: string;
}

const START_TAKEN = 'This offering already starts at that time.';

const refuse = (field: string, message: string): AppError =>
  new AppError('invalid_input', message, { fields: { [field]: message } });

function requireBookable({ startAt, endAt }: Period, now: Date): void {
  if (startAt <= now) throw refuse('start', 'This time has passed at the shop.');
  if (endAt <= startAt) throw refuse('end', 'The clocks change that night, which puts the end before the start.');
}

async function takenStarts(tx: Tx, offeringId: string, now: Date): Promise<Set<number>> {
  const slots = await tx
    .selectFrom('slots')
    .select('startAt')
    .where('offeringId', '=', offeringId)
    .where('startAt', '>', now)
    .where('cancelledAt', 'is', null)
    .execute();
  return new Set(slots.map(({ startAt }) => startAt.getTime()));
}

/** Gives the new slots' ids. A start that the offering already has is left alone, so a repeated request adds no seats. */
export async function addSlots(
  tx: Tx,
  { clock, live }: Ports,
  { operatorId, offeringId }: { operatorId: string; offeringId: string },
  schedule: Schedule,
): Promise<string[]> {
  const offering = await lockOffering(tx, operatorId, offeringId);
  const now = clock.now();
  const periods = expandSchedule(schedule, (await requireOperator(tx, operatorId)).timeZone);
  if (periods.length === 0) throw refuse('repeat.weekdays', 'None of these days falls between the two dates.');
  for (const period of periods) requireBookable(period, now);

  const taken = await takenStarts(tx, offeringId, now);
  const shared = { operatorId, offeringId, capacity: schedule.capacity, seriesId: schedule.repeat && newId() };
  const slots = periods
    .filter(({ startAt }) => !taken.has(startAt.getTime()))
    .map((period) => ({ id: newId(), ...shared, ...period }));
  if (slots.length === 0) throw refuse('start', START_TAKEN);
  if (taken.size + slots.length > MAX_UPCOMING_SLOTS) {
    throw new AppError('invalid_input', `An offering can have at most ${MAX_UPCOMING_SLOTS} upcoming dates.`);
  }
  await tx.insertInto('slots').values(slots).execute();
  await hintOffering(tx, live, offering);
  return slots.map(({ id }) => id);
}

async function lockOfferingOf(tx: Tx, { operatorId, slotId }: SlotRef): Promise<OwnOffering> {
  const slot = await tx.selectFrom('slots').select('offeringId').where('id', '=', slotId).executeTakeFirst();
  if (!slot) throw new AppError('not_found');
  return lockOffering(tx, operatorId, slot.offeringId);
}

/** Holds the lock that bookings take, so no seat is sold between the count and the change. */
export async function changeSlot(tx: Tx, { clock, live }: Ports, ref: SlotRef, input: SlotInput): Promise<void> {
  const offering = await lockOfferingOf(tx, ref);
  const slot = await lockSlot(tx, ref.slotId);
  const now = clock.now();
  if (slot.cancelledAt || slot.startAt <= now) throw new AppError('conflict', 'This date has started or is cancelled.');

  const taken = await countTakenSeats(tx, slot.id, now);
  if (input.capacity < taken) {
    throw refuse('capacity', `${taken} seats are taken, so the capacity cannot be lower than ${taken}.`);
  }
  const period = periodIn(input, (await requireOperator(tx, ref.operatorId)).timeZone);
  requireBookable(period, now);
  // The app types times to the minute, whatever seconds the slot was made with.
  const moves = Math.abs(period.startAt.getTime() - slot.startAt.getTime()) >= MINUTE_S * 1000;
  if (moves) {
    // A lapsed hold counts too: it can still be paid, for the time that its diver saw.
    if (await slotHasBookings(tx, slot.id)) throw refuse('start', 'This date has bookings, so its start cannot move.');
    if ((await takenStarts(tx, offering.id, now)).has(period.startAt.getTime())) throw refuse('start', START_TAKEN);
  }
  await tx
    .updateTable('slots')
    .set({ startAt: moves ? period.startAt : slot.startAt, endAt: period.endAt, capacity: input.capacity })
    .where('id', '=', slot.id)
    .execute();
  if (slot.boatId) await requireBoatHolds(tx, slot.boatId, now);
  await hintOffering(tx, live, offering);
}

/** Ends the slot's sale. It does nothing to its bookings. */
export async function markCancelled(tx: Tx, { clock, live }: Ports, slot: LockedSlot): Promise<void> {
  await tx.updateTable('slots').set({ cancelledAt: clock.now() }).where('id', '=', slot.id).execute();
  live.hint(tx, 'everyone', { topic: 'seats', id: slot.offeringId });
}

/** False if a seat is taken. A slot that old bookings refer to is cancelled instead of deleted. */
async function removeIfEmpty(tx: Tx, ports: Ports, slot: LockedSlot): Promise<boolean> {
  if ((await countTakenSeats(tx, slot.id, ports.clock.now())) > 0) return false;
  if (await slotHasBookings(tx, slot.id)) await markCancelled(tx, ports, slot);
  else await tx.deleteFrom('slots').where('id', '=', slot.id).execute();
  return true;
}

/** The slot, or it and the later dates of its series, leaving out those that are cancelled. */
export async function slotIdsInScope(db: Db, slotId: string, scope: 'one' | 'following'): Promise<string[]> {
  const slots = await db
    .selectFrom('slots as chosen')
    .innerJoin('slots', 'slots.offeringId', 'chosen.offeringId')
    .select('slots.id')
    .where('chosen.id', '=', slotId)
    .whereRef('slots.startAt', '>=', 'chosen.startAt')
    .where('slots.cancelledAt', 'is', null)
    .where((eb) => {
      const itself = eb('slots.id', '=', slotId);
      return scope === 'one' ? itself : itself.or('slots.seriesId', '=', eb.ref('chosen.seriesId'));
    })
    .execute();
  return idsOf(slots);
}

export async function removeSlots(
  tx: Tx,
  ports: Ports,
  ref: SlotRef,
  scope: 'one' | 'following',
): Promise<{ removed: number; kept: number }> {
  const offering = await lockOfferingOf(tx, ref);
  const slots = await lockSlots(tx, await slotIdsInScope(tx, ref.slotId, scope));
  let removed = 0;
  for (const slot of slots) if (await removeIfEmpty(tx, ports, slot)) removed += 1;
  if (removed === 0 && slots.length > 0)
    throw new AppError('conflict', 'Seats are taken. Cancel those bookings first.');
  await hintOffering(tx, ports.live, offering);
  return { removed, kept: slots.length - removed };
}

/** The caller then checks that the boat holds those who are booked. */
export async function putOnBoat(
  tx: Tx,
  live: Live,
  slots: readonly LockedSlot[],
  boatId: string | null,
): Promise<void> {
  await tx
    .updateTable('slots')
    .set({ boatId })
    .where('id', '=', anyOf(idsOf(slots)))
    .execute();
  for (const id of new Set(slots.map((slot) => slot.offeringId))) live.hint(tx, 'everyone', { topic: 'seats', id });
}
