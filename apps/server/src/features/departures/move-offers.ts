import { anyOf, type Db, insertMany, type Tx } from '../../infra/index.ts';
import type { Seat } from '../bookings/index.ts';

export async function offerMove(tx: Tx, seats: readonly Seat[], expiresAt: Date): Promise<void> {
  const offers = seats.map(({ id, bookingId }) => ({ participantId: id, bookingId, expiresAt }));
  if (offers.length > 0) await insertMany(tx, 'moveOffers', offers).execute();
}

export function readMoveOffers(db: Db, bookingId: string): Promise<{ participantId: string; expiresAt: Date }[]> {
  return db
    .selectFrom('moveOffers')
    .select(['participantId', 'expiresAt'])
    .where('bookingId', '=', bookingId)
    .execute();
}

export async function bookingsWithLapsedOffers(db: Db, now: Date): Promise<string[]> {
  const rows = await db.selectFrom('moveOffers').select('bookingId').distinct().where('expiresAt', '<=', now).execute();
  return rows.map((row) => row.bookingId);
}

export async function closeMoveOffers(tx: Tx, seatIds: readonly string[]): Promise<void> {
  await tx.deleteFrom('moveOffers').where('participantId', '=', anyOf(seatIds)).execute();
}
