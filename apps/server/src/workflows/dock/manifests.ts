import { seatBalanceMinor } from '@scuba-social/core/bookings';
import { groupBy } from '@scuba-social/core/common';
import {
  cardDigest,
  findBoardingRefusal,
  MANIFEST_KEPT_HOURS,
  type Manifest,
  type Passenger,
} from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { dayIn, instantIn, shiftDay } from '@scuba-social/core/offerings';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { certStatusOf, hasLapsed, idsOf, isLive, readSeats } from '../../features/bookings/index.ts';
import {
  type DepartureRef,
  readBoatDives,
  readEmergencyContacts,
  readLogSummaries,
  readPlanned,
  readRollCalls,
  runsBetween,
} from '../../features/departures/index.ts';
import { requireOperator } from '../../features/operators/index.ts';
import { readGearStates } from '../../features/rentals/index.ts';
import { readWaiverStates } from '../../features/waivers/index.ts';
import { anyOf, type Clock, type Database, type Db, HOUR_S, secondsFromNow } from '../../infra/index.ts';
import { checksOf } from './checks.ts';

const eb = expressionBuilder<Database, 'slots'>();

const isOneOf = (slotIds: readonly string[]): Expression<SqlBool> => eb('slots.id', '=', anyOf(slotIds));

/** A rejected card still says who its holder is. */
export async function readCards(
  db: Db,
  userIds: readonly string[],
): Promise<{ id: string; userId: string; digest: string }[]> {
  const cards = await db
    .selectFrom('certifications')
    .select(['id', 'userId', 'qrToken'])
    .where('userId', '=', anyOf(userIds))
    .execute();
  return cards.map(({ qrToken, ...card }) => ({ ...card, digest: cardDigest(qrToken) }));
}

async function readPassengers(
  db: Db,
  now: Date,
  operatorId: string,
  slotIds: string[],
): Promise<(Passenger & { slotId: string })[]> {
  const rows = await db
    .selectFrom('bookings')
    .select(['id', 'leadName', 'terms'])
    .where('slotId', '=', anyOf(slotIds))
    .execute();
  const bookings = new Map(rows.map((booking) => [booking.id, booking]));
  const seats = (await readSeats(db, idsOf(rows))).filter((seat) => isLive(seat) && !hasLapsed(seat, now));
  const staff = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', anyOf(seats.flatMap((seat) => seat.attendanceById ?? [])))
    .execute();
  const cards = await readCards(
    db,
    seats.flatMap((seat) => seat.userId ?? []),
  );
  const cardsByUser = groupBy(cards, (card): string | null => card.userId);
  const contacts = await readEmergencyContacts(db, idsOf(seats));
  const logs = await readLogSummaries(db, seats);
  const waivers = await readWaiverStates(db, operatorId, idsOf(seats));
  const gear = await readGearStates(db, idsOf(seats));

  return seats.flatMap((seat) => {
    const { id, slotId, bookingId, name, state, attendance, attendanceAt, card, rentalSizes, extras } = seat;
    const booking = bookings.get(bookingId);
    if (!booking) return [];
    const byName = staff.find((member) => member.id === seat.attendanceById)?.displayName ?? null;
    return {
      ...{ id, slotId, bookingId, name, state, attendance, card, rentalSizes, extras },
      leadName: booking.leadName,
      hasAccount: seat.userId !== null,
      attendanceBy: attendanceAt && { name: byName, at: attendanceAt.toISOString() },
      balanceMinor: seatBalanceMinor(seat),
      currency: booking.terms.currency,
      certStatus: certStatusOf(booking, seat),
      cardDigests: cardsByUser.get(seat.userId)?.map(({ digest }) => digest) ?? [],
      emergencyContact: contacts.get(id) ?? waivers.get(id)?.emergencyContact ?? null,
      log: logs.get(id) ?? null,
      checks: checksOf(waivers.get(id), gear.get(id), rentalSizes),
    };
  });
}

/** `which` may refer to `slots` and `offerings`. The number of queries does not depend on how many there are. */
async function readManifests(
  db: Db,
  clock: Clock,
  operatorId: string,
  which: Expression<SqlBool>,
): Promise<Manifest[]> {
  const departures = await readPlanned(db, clock.now(), operatorId, which);
  if (departures.length === 0) return [];
  const slotIds = idsOf(departures);
  const bySlot = <Row extends { slotId: string }>(rows: Row[]): Map<string, Row[]> =>
    groupBy(rows, (row) => row.slotId);
  const passengers = bySlot(await readPassengers(db, clock.now(), operatorId, slotIds));
  const rollCalls = bySlot(await readRollCalls(db, slotIds));
  const dives = bySlot(await readBoatDives(db, slotIds));
  return departures.map((departure) => ({
    departure,
    passengers: passengers.get(departure.id) ?? [],
    rollCalls: rollCalls.get(departure.id) ?? [],
    dives: dives.get(departure.id) ?? [],
  }));
}

/** What a device keeps: from a day ago to the end of tomorrow, and those that it asks for. */
export async function readDeviceManifests(
  db: Db,
  clock: Clock,
  operatorId: string,
  slotIds: readonly string[],
): Promise<Manifest[]> {
  const { timeZone } = await requireOperator(db, operatorId);
  const until = instantIn(`${shiftDay(dayIn(clock.now(), timeZone), 2)}T00:00:00`, timeZone);
  const near = runsBetween(secondsFromNow(clock, -MANIFEST_KEPT_HOURS * HOUR_S), until);
  const manifests = await readManifests(db, clock, operatorId, near);
  const others = slotIds.filter((id) => !manifests.some(({ departure }) => departure.id === id));
  return others.length > 0
    ? [...manifests, ...(await readManifests(db, clock, operatorId, isOneOf(others)))]
    : manifests;
}

/** Holds every way of checking in to the rule that a device applies with no signal. */
export async function requireMayBoard(
  db: Db,
  clock: Clock,
  { operatorId, slotId }: DepartureRef,
  seatIds: readonly string[],
): Promise<void> {
  for (const manifest of await readManifests(db, clock, operatorId, isOneOf([slotId]))) {
    for (const passenger of manifest.passengers.filter(({ id }) => seatIds.includes(id))) {
      const refusal = findBoardingRefusal(manifest, passenger);
      if (refusal) throw new AppError('conflict', refusal);
    }
  }
}
