import { AppError } from '@scuba-social/core/errors';
import { type DayRange, type Departure, instantIn, type Slot, shiftDay } from '@scuba-social/core/offerings';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import type { Database, Db } from '../../infra/index.ts';
import { seatsLeftOnSlot, seatsTaken } from '../bookings/index.ts';
import { requireOperator } from '../operators/index.ts';
import { readableBy } from './queries.ts';

const eb = expressionBuilder<Database, 'slots' | 'offerings'>();

/** In order of their start. `which` may refer to `slots`, `offerings` and `operators`. */
export async function fetchSlots(db: Db, now: Date, which: Expression<SqlBool>): Promise<Departure[]> {
  const slots = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .innerJoin('operators', 'operators.id', 'slots.operatorId')
    .selectAll('slots')
    .select([
      'timeZone',
      'title',
      'kind',
      seatsTaken('slots.id', now).as('booked'),
      seatsLeftOnSlot(now).as('seatsLeft'),
    ])
    .where(which)
    .orderBy('startAt')
    .orderBy('slots.id')
    .execute();
  return slots.map(({ startAt, endAt, cancelledAt, ...slot }) => ({
    ...slot,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    cancelled: cancelledAt !== null,
  }));
}

export function upcomingSlots(db: Db, viewer: Viewer | null, offeringId: string, now: Date): Promise<Slot[]> {
  const upcoming = [eb('offeringId', '=', offeringId), eb('startAt', '>', now), eb('slots.cancelledAt', 'is', null)];
  return fetchSlots(db, now, eb.and([...upcoming, readableBy(viewer)]));
}

export async function requireSlot(db: Db, viewer: Viewer | null, id: string, now: Date): Promise<Slot> {
  const [slot] = await fetchSlots(db, now, eb.and([eb('slots.id', '=', id), readableBy(viewer)]));
  if (!slot) throw new AppError('not_found');
  return slot;
}

/** Those that start on these days, cancelled ones included. A draft's dates are only plans, and are left out. */
export async function listDepartures(
  db: Db,
  operatorId: string,
  { from, to }: DayRange,
  now: Date,
): Promise<Departure[]> {
  const { timeZone } = await requireOperator(db, operatorId);
  const midnight = (day: string): Date => instantIn(`${day}T00:00:00`, timeZone);
  const which = eb.and([
    eb('slots.operatorId', '=', operatorId),
    eb('startAt', '>=', midnight(from)),
    eb('startAt', '<', midnight(shiftDay(to, 1))),
    eb('offerings.status', '<>', 'draft'),
  ]);
  return fetchSlots(db, now, which);
}
