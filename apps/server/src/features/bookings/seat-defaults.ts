import type { SeatDefaults } from '@scuba-social/core/bookings';
import type { Db } from '../../infra/index.ts';

export async function readSeatDefaults(db: Db, userId: string): Promise<SeatDefaults> {
  const cards = await db
    .selectFrom('certifications')
    .select(['id', 'agency', 'level', 'tier', 'verifyStatus'])
    .where('userId', '=', userId)
    .where('verifyStatus', '<>', 'rejected')
    .orderBy('tier', (order) => order.desc().nullsLast())
    .execute();
  const latest = await db
    .selectFrom('participants')
    .select('rentalSizes')
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { cards, rentalSizes: latest?.rentalSizes ?? {} };
}
