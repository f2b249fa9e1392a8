import type { ParticipantDetails } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import type { Db, Services, Tx } from '../../infra/index.ts';
import { hintBooking, type OpenBooking, recordChange, requireSeats } from './open-booking.ts';
import { isLive, type Seat } from './read-seats.ts';
import type { BookingRow } from './tables.ts';
import { changeDetails, requireOwnCard } from './write-seats.ts';

/** A seat that the lead booked for someone who has not come forward yet. */
export function isClaimable(booking: BookingRow, seat: Seat): boolean {
  return isLive(seat) && seat.userId === null && seat.payerId !== null && seat.payerId === booking.leadUserId;
}

export function hasSeat(seats: readonly Seat[], userId: string): boolean {
  return seats.some((seat) => seat.userId === userId && isLive(seat));
}

export async function findClaimedSeatId(db: Db, bookingId: string, userId: string): Promise<string | null> {
  const claim = await db
    .selectFrom('seatClaims')
    .select('participantId')
    .where('bookingId', '=', bookingId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return claim?.participantId ?? null;
}

export async function dropClaim(tx: Tx, bookingId: string, userId: string): Promise<void> {
  await tx.deleteFrom('seatClaims').where('bookingId', '=', bookingId).where('userId', '=', userId).execute();
}

export interface Claim extends Omit<ParticipantDetails, 'name'> {
  participantId: string;
}

/** Asks the lead for a seat. A diver has one claim in a booking, and a new one replaces it. */
export async function claimSeat(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  userId: string,
  claim: Claim,
): Promise<void> {
  const { booking } = open;
  if (hasSeat(open.seats, userId) || (await findClaimedSeatId(tx, booking.id, userId)) === claim.participantId) return;
  if (!requireSeats(open, [claim.participantId]).every((seat) => isClaimable(booking, seat))) {
    throw new AppError('conflict', 'Someone else has this seat now.');
  }
  await requireOwnCard(tx, userId, claim.certId);
  await dropClaim(tx, booking.id, userId);
  await tx
    .insertInto('seatClaims')
    .values({ ...claim, bookingId: booking.id, userId, rentalSizes: JSON.stringify(claim.rentalSizes) })
    .execute();
  await services.events.emit(tx, 'booking.seat_claimed', { booking, userId });
  await hintBooking(tx, services, booking, [userId, booking.leadUserId ?? userId]);
}

/** Approving changes who sits in the seat and not who pays for it. It turns down any other claim to the seat. */
export async function answerClaim(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  { userId, isApproved }: { userId: string; isApproved: boolean },
): Promise<void> {
  const { booking } = open;
  const claimedId = await findClaimedSeatId(tx, booking.id, userId);
  const seat = open.seats.find(({ id }) => id === claimedId);
  if (!seat) throw new AppError('not_found', 'This request has been withdrawn or answered.');
  const answered = await tx
    .deleteFrom('seatClaims')
    .where('bookingId', '=', booking.id)
    .where('participantId', '=', seat.id)
    .$if(!isApproved, (claims) => claims.where('userId', '=', userId))
    .returningAll()
    .execute();

  for (const claim of answered) {
    const getsSeat = isApproved && claim.userId === userId;
    const rentalSizes = { ...seat.rentalSizes, ...claim.rentalSizes };
    if (getsSeat)
      await changeDetails(tx, services, seat, { name: seat.name, certId: claim.certId, rentalSizes }, userId);
    await services.events.emit(tx, 'booking.claim_answered', { booking, userId: claim.userId, isApproved: getsSeat });
    services.live.hint(tx, [claim.userId], { topic: 'bookings', id: booking.id });
  }
  await recordChange(tx, services, booking);
}
