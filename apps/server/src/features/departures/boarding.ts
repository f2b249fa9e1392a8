import type { Boarding, EmergencyContact, LogSummary } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import { anyOf, type Db, type Live, type Tx } from '../../infra/index.ts';
import { idsOf, isLive, isTheirs, readSeats, type Seat } from '../bookings/index.ts';
import { isLoggedDive } from '../logbook/index.ts';
import { readWaiverStates } from '../waivers/index.ts';
import { hintDepartures } from './calendar.ts';

type SeatRef = Pick<Seat, 'id' | 'operatorId'>;

export async function readEmergencyContacts(
  db: Db,
  seatIds: readonly string[],
): Promise<Map<string, EmergencyContact>> {
  const rows = await db
    .selectFrom('emergencyContacts')
    .selectAll()
    .where('participantId', '=', anyOf(seatIds))
    .execute();
  return new Map(rows.map(({ participantId, ...contact }) => [participantId, contact]));
}

export async function saveEmergencyContact(
  tx: Tx,
  live: Live,
  seat: SeatRef,
  contact: EmergencyContact,
): Promise<void> {
  await tx
    .insertInto('emergencyContacts')
    .values({ ...contact, participantId: seat.id })
    .onConflict((conflict) => conflict.column('participantId').doUpdateSet(contact))
    .execute();
  await hintDepartures(tx, live, seat.operatorId);
}

/** Only the diver in the seat can give it, not whoever pays. */
export async function setLogConsent(tx: Tx, live: Live, seat: Seat, userId: string, isGiven: boolean): Promise<void> {
  if (seat.userId !== userId) throw new AppError('not_allowed');
  const consent = { participantId: seat.id, userId };
  const give = tx
    .insertInto('logConsents')
    .values(consent)
    .onConflict((conflict) => conflict.doNothing());
  await (isGiven ? give : tx.deleteFrom('logConsents').where((eb) => eb.and(consent))).execute();
  await hintDepartures(tx, live, seat.operatorId);
}

export async function readBoarding(db: Db, userId: string, bookingId: string): Promise<Boarding[]> {
  const seats = (await readSeats(db, [bookingId])).filter((seat) => isTheirs(seat, userId));
  if (!seats[0]) throw new AppError('not_found');
  const ids = idsOf(seats.filter(isLive));
  const contacts = await readEmergencyContacts(db, ids);
  // What a guest wrote on their waiver is not for whoever pays to read.
  const ownIds = idsOf(seats.filter((seat) => seat.userId === userId));
  const waivers = await readWaiverStates(db, seats[0].operatorId, ownIds);
  const consents = await db
    .selectFrom('logConsents')
    .select('participantId')
    .where('userId', '=', userId)
    .where('participantId', '=', anyOf(ids))
    .execute();
  return ids.map((participantId) => ({
    participantId,
    emergencyContact: contacts.get(participantId) ?? waivers.get(participantId)?.emergencyContact ?? null,
    sharesLog: consents.some((consent) => consent.participantId === participantId),
  }));
}

/** By seat, for the divers who consented. Private dives count, and nothing else about them is told. */
export async function readLogSummaries(db: Db, seats: readonly Seat[]): Promise<Map<string, LogSummary>> {
  const userIds = seats.flatMap((seat) => seat.userId ?? []);
  const rows = await db
    .selectFrom('logConsents')
    .innerJoin('users', 'users.id', 'logConsents.userId')
    .leftJoin('dives', (join) => join.onRef('dives.userId', '=', 'users.id').on(isLoggedDive))
    .select([
      'participantId',
      sql<number>`count(dives.stamp)`.as('stamped'),
      sql<number>`users.dives_before_log + count(dives.id) - count(dives.stamp)`.as('selfLogged'),
      sql<string | null>`max(dives.start_at)::date`.as('lastDiveOn'),
    ])
    .where('logConsents.userId', '=', anyOf(userIds))
    .where('participantId', '=', anyOf(idsOf(seats)))
    .groupBy(['participantId', 'users.id'])
    .execute();
  return new Map(rows.map(({ participantId, ...summary }) => [participantId, summary]));
}
