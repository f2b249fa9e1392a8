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
import { type Clock, MINUTE_S, type Services, type Tx } from '../../infra/index.ts';
import { countTakenSeats, lockSlot, slotHasBookings } from '../bookings/index.ts';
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
  await hintOffering(tx, live, offering);
}

/** False if a seat is taken. A slot that old bookings refer to is cancelled instead of deleted. */
async function removeIfEmpty(tx: Tx, clock: Clock, slotId: string): Promise<boolean> {
  await lockSlot(tx, slotId);
  const now = clock.now();
  if ((await countTakenSeats(tx, slotId, now)) > 0) return false;
  if (await slotHasBookings(tx, slotId)) {
    await tx.updateTable('slots').set({ cancelledAt: now }).where('id', '=', slotId).execute();
  } else {
    await tx.deleteFrom('slots').where('id', '=', slotId).execute();
  }
  return true;
}

export async function removeSlots(
  tx: Tx,
  { clock, live }: Ports,
  ref: SlotRef,
  scope: 'one' | 'following',
): Promise<{ removed: number; kept: number }> {
  const offering = await lockOfferingOf(tx, ref);
  const slots = await tx
    .selectFrom('slots as chosen')
    .innerJoin('slots', 'slots.offeringId', 'chosen.offeringId')
    .select('slots.id')
    .where('chosen.id', '=', ref.slotId)
    .whereRef('slots.startAt', '>=', 'chosen.startAt')
    .where('slots.cancelledAt', 'is', null)
    .where((eb) => {
      const itself = eb('slots.id', '=', ref.slotId);
      return scope === 'one' ? itself : itself.or('slots.seriesId', '=', eb.ref('chosen.seriesId'));
    })
    // Several slots are always locked in the order of their ids.
    .orderBy('slots.id')
    .execute();

  let removed = 0;
  for (const { id } of slots) if (await removeIfEmpty(tx, clock, id)) removed += 1;
  if (removed === 0 && slots.length > 0)
    throw new AppError('conflict', 'Seats are taken. Cancel those bookings first.');
  await hintOffering(tx, live, offering);
  return { removed, kept: slots.length - removed };
}
