import type { Attendance } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { anyOf, type Db, type Services, type Tx } from '../../infra/index.ts';
import { type OpenBooking, recordChange } from './open-booking.ts';
import { certStatusOf, idsOf, type Seat } from './read-seats.ts';

/** Why this person cannot be checked in, in words for staff. A balance due is no reason. */
export function findCheckInRefusal({ booking }: OpenBooking, seat: Seat): string | null {
  if (seat.state === 'cancelled') return `${seat.name}'s seat was cancelled.`;
  if (seat.state === 'held') return `${seat.name}'s seat has not been paid for.`;
  return certStatusOf(booking, seat) === 'needs_confirmation' ? `Confirm ${seat.name}'s certification first.` : null;
}

export async function setAttendance(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  { seats, attendance, byUserId }: { seats: Seat[]; attendance: Attendance; byUserId: string },
): Promise<void> {
  const changing = seats.filter((seat) => seat.attendance !== attendance);
  for (const seat of changing) {
    const refusal = attendance === 'checked_in' && findCheckInRefusal(open, seat);
    if (refusal) throw new AppError('conflict', refusal);
  }
  await tx
    .updateTable('participants')
    .set({ attendance, attendanceById: byUserId, attendanceAt: services.clock.now() })
    .where('id', '=', anyOf(idsOf(changing)))
    .execute();
  await recordChange(tx, services, open.booking);
}

/** The first confirmation stands, with who made it and when. */
export async function confirmCertifications(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  { seats, byUserId }: { seats: Seat[]; byUserId: string },
): Promise<void> {
  await tx
    .updateTable('participants')
    .set({ certConfirmedById: byUserId, certConfirmedAt: services.clock.now() })
    .where('id', '=', anyOf(idsOf(seats)))
    .where('certConfirmedAt', 'is', null)
    .execute();
  await recordChange(tx, services, open.booking);
}

export async function hasAttended(db: Db, userId: string, offeringId: string): Promise<boolean> {
  const seat = await db
    .selectFrom('participants')
    .innerJoin('bookings', 'bookings.id', 'participants.bookingId')
    .select('participants.id')
    .where('userId', '=', userId)
    .where('offeringId', '=', offeringId)
    .where('state', '=', 'confirmed')
    .where('attendance', '=', 'checked_in')
    .executeTakeFirst();
  return seat !== undefined;
}
