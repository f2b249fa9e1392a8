import { sql } from 'kysely';
import type { PersonalData } from '../../access/index.ts';

export const personalData: PersonalData = {
  exported: {
    bookings: 'leadUserId',
    participants: (userId) => sql`user_id = ${userId} or payer_id = ${userId}`,
    seatClaims: 'userId',
  },

  async findObstacle(db, userId, now) {
    const { count } = await db
      .selectFrom('participants')
      .innerJoin('slots', 'slots.id', 'participants.slotId')
      .innerJoin('operators', 'operators.id', 'slots.operatorId')
      .select((eb) => eb.fn.count<number>('bookingId').distinct().as('count'))
      .where('operators.ownerId', '=', userId)
      .where('slots.endAt', '>', now)
      .where((eb) => eb('state', '=', 'confirmed').or(eb('state', '=', 'held').and('heldUntil', '>', now)))
      .executeTakeFirstOrThrow();
    if (count === 0) return undefined;
    const [bookings, them] = count === 1 ? ['1 open booking', 'it'] : [`${count} open bookings`, 'them'];
    return `Your shop has ${bookings}. Cancel ${them} under Business, which refunds the divers, or wait until the last date has passed.`;
  },
};
