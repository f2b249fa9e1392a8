import { AppError } from '@scuba-social/core/errors';
import type { Slot } from '@scuba-social/core/offerings';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import type { Database, Db } from '../../infra/index.ts';
import { seatsTaken } from '../bookings/index.ts';
import { readableBy } from './queries.ts';

const eb = expressionBuilder<Database, 'slots'>();

/** In order of their start. `which` may refer to `slots`, `offerings` and `operators`. */
export async function fetchSlots(db: Db, now: Date, which: Expression<SqlBool>): Promise<Slot[]> {
  const slots = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .innerJoin('operators', 'operators.id', 'slots.operatorId')
    .selectAll('slots')
    .select(['timeZone', seatsTaken('slots.id', now).as('booked')])
    .where(which)
    .orderBy('startAt')
    .orderBy('slots.id')
    .execute();
  return slots.map(({ startAt, endAt, cancelledAt, ...slot }) => ({
    ...slot,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    cancelled: cancelledAt !== null,
    seatsLeft: Math.max(0, slot.capacity - slot.booked),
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
