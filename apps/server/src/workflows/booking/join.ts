import { type Group, isCancelled, type Joiner } from '@scuba-social/core/bookings';
import { LIMITS, normalizeCode } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import { seesPerson } from '../../access/index.ts';
import {
  addSeats,
  type Claim,
  claimSeat,
  dropClaim,
  findClaimedSeatId,
  hasSeat,
  isClaimable,
  isLive,
  type OpenBooking,
  openBooking,
  readDepartures,
  readSeats,
  recordChange,
  seatsLeftOnSlot,
} from '../../features/bookings/index.ts';
import { MINUTE_S, type RateLimit, type Services, type Tx, transact } from '../../infra/index.ts';
import { requireOffer, reserveSeats } from './book.ts';

/** Right codes count too, or a guesser could mix in their own. */
export const CODE_TRIES: RateLimit = { name: 'group-code', max: 30, windowS: 15 * MINUTE_S };

const codeNotFound = (): AppError => new AppError('not_found', 'Code not found');

/** A code works until departure or cancellation, and never across a block. */
async function requireCode(
  { db, clock, limiter }: Services,
  userId: string,
  code: string,
): Promise<{ id: string; seatsLeft: number }> {
  await limiter.consume(CODE_TRIES, userId);
  const found = await db
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .select(['bookings.id', 'status', seatsLeftOnSlot(clock.now()).as('seatsLeft')])
    .where('groupCode', '=', normalizeCode(code))
    .where('slots.startAt', '>', clock.now())
    .where('slots.cancelledAt', 'is', null)
    .where((eb) => eb('leadUserId', 'is', null).or(seesPerson({ userId }, sql.ref('bookings.leadUserId'))))
    .executeTakeFirst();
  if (!found || isCancelled(found.status)) throw codeNotFound();
  return found;
}

export async function findGroup(services: Services, userId: string, code: string): Promise<Group> {
  const { db } = services;
  const { id, seatsLeft } = await requireCode(services, userId, code);
  const [found] = await readDepartures(db, [id]);
  if (!found) throw codeNotFound();
  const seats = (await readSeats(db, [id])).filter(isLive);
  return {
    ...found.departure,
    bookingId: id,
    leadName: found.row.leadName,
    seatsLeft,
    people: seats.map((seat) => ({ id: seat.id, name: seat.name, isClaimable: isClaimable(found.row, seat) })),
    isMember: hasSeat(seats, userId),
    claimedParticipantId: await findClaimedSeatId(db, id, userId),
  };
}

async function withGroup(
  services: Services,
  userId: string,
  code: string,
  work: (tx: Tx, open: OpenBooking) => Promise<void>,
): Promise<string> {
  const { id } = await requireCode(services, userId, code);
  await transact(services.db, async (tx) => {
    const open = await openBooking(tx, id);
    if (isCancelled(open.booking.status)) throw codeNotFound();
    await work(tx, open);
  });
  return id;
}

/** Takes a new seat on the group's terms, under the joiner's own hold and at their own cost. Gives the booking's id. */
export function joinGroup(services: Services, userId: string, code: string, joiner: Joiner): Promise<string> {
  return withGroup(services, userId, code, async (tx, open) => {
    const { booking, seats } = open;
    if (hasSeat(seats, userId)) return;
    await requireOffer(tx, booking.slotId);
    if (seats.filter(isLive).length >= LIMITS.bookingPeople) {
      throw new AppError('conflict', `A booking holds at most ${LIMITS.bookingPeople} people.`);
    }
    await reserveSeats(tx, services, open, await addSeats(tx, booking, [{ ...joiner, userId, payerId: userId }]));
    await dropClaim(tx, booking.id, userId);
    await services.events.emit(tx, 'booking.joined', { booking, userId });
    await recordChange(tx, services, booking);
  });
}

export async function claimInGroup(services: Services, userId: string, code: string, claim: Claim): Promise<void> {
  await withGroup(services, userId, code, (tx, open) => claimSeat(tx, services, open, userId, claim));
}
