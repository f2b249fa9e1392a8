import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { expandSchedule, MAX_UPCOMING_SLOTS, type Period, type Schedule } from '@scuba-social/core/offerings';
import type { Services, Tx } from '../../infra/index.ts';
import { requireOperator } from '../operators/index.ts';
import { hintOffering, lockOffering } from './editing.ts';

type Ports = Pick<Services, 'clock' | 'live'>;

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
  if (slots.length === 0) throw refuse('start', 'This offering already starts at that time.');
  if (taken.size + slots.length > MAX_UPCOMING_SLOTS) {
    throw new AppError('invalid_input', `An offering can have at most ${MAX_UPCOMING_SLOTS} upcoming dates.`);
  }
  await tx.insertInto('slots').values(slots).execute();
  await hintOffering(tx, live, offering);
  return slots.map(({ id }) => id);
}
