import { type CertStatus, certStatus, type SeatStanding } from '@scuba-social/core/bookings';
import { sql } from 'kysely';
import { anyOf, type Db } from '../../infra/index.ts';
import type { BookingRow, ParticipantRow } from './tables.ts';

export interface Card {
  agency: string;
  level: string;
  tier: number | null;
  verifyStatus: string;
}

/** A participant with what has been paid for them, and the card that they linked as it stands now. */
export interface Seat extends ParticipantRow, SeatStanding {
  card: Card | null;
  certConfirmedByName: string | null;
}

const received = (amount: string) => sql<number>`(
  select coalesce(sum(${sql.raw(amount)}), 0)::bigint from seat_payments
  where participant_id = participants.id and is_received
)`;

/** In the order that they were added. */
export function readSeats(db: Db, bookingIds: readonly string[]): Promise<Seat[]> {
  return db
    .selectFrom('participants')
    .selectAll()
    .select([
      received('amount_minor - refunded_minor').as('paidMinor'),
      received('refunded_minor').as('refundedMinor'),
      sql<Card | null>`(
        select json_build_object('agency', agency, 'level', level, 'tier', tier, 'verifyStatus', verify_status)
        from certifications where id = participants.cert_id
      )`.as('card'),
      sql<string | null>`(select display_name from users where id = cert_confirmed_by_id)`.as('certConfirmedByName'),
    ])
    .where('bookingId', '=', anyOf(bookingIds))
    .orderBy('id')
    .execute();
}

export const isLive = (seat: Seat): boolean => seat.state !== 'cancelled';
export const idsOf = (seats: readonly { id: string }[]): string[] => seats.map((seat) => seat.id);

export function hasLapsed(seat: Seat, now: Date): boolean {
  return seat.state === 'held' && (seat.heldUntil === null || seat.heldUntil <= now);
}

/** A diver answers for their own seat and for those that they pay for. */
export function isTheirs(seat: Seat, userId: string): boolean {
  return seat.userId === userId || seat.payerId === userId;
}

/** Everyone with an account who has or had a seat, or pays for one. */
export function diverIdsOf(seats: readonly Seat[]): string[] {
  return [...new Set(seats.flatMap((seat) => [seat.userId, seat.payerId]))].filter((id) => id !== null);
}

export function certStatusOf(booking: Pick<BookingRow, 'terms'>, { card, certConfirmedAt }: Seat): CertStatus {
  const tier = card && card.verifyStatus !== 'rejected' ? card.tier : null;
  return certStatus(booking.terms.minCertLevel, tier, certConfirmedAt !== null);
}

/** The seats that a diver pays for, or else the one that someone booked for them. Cancelled ones count only if all are. */
export function shareOfSeats(seats: readonly Seat[], userId: string): Seat[] {
  const paidFor = seats.filter((seat) => seat.payerId === userId);
  return paidFor.some(isLive) ? paidFor : seats.filter((seat) => isTheirs(seat, userId));
}

/** A diver may pay towards a seat that was booked for them, once its payer has secured it. */
export function payableSeats(seats: readonly Seat[], userId: string): Seat[] {
  return shareOfSeats(seats, userId).filter((seat) =>
    seat.payerId === userId ? isLive(seat) : seat.state === 'confirmed',
  );
}
