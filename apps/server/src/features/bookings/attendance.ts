import { type Attendance, findSeatRefusal } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { anyOf, type Db, type Services, type Tx } from '../../infra/index.ts';
import { type OpenBooking, recordChange } from './open-booking.ts';
import { certStatusOf, idsOf, type Seat } from './read-seats.ts';

interface ByStaff {
  seats: Seat[];
  byUserId: string;
  /** When it happened, if that was earlier, on a device with no signal. */
  at?: Date;
}

export async function setAttendance(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  { seats, attendance, byUserId, at = services.clock.now() }: ByStaff & { attendance: Attendance },
): Promise<void> {
  const changing = seats.filter((seat) => seat.attendance !== attendance);
  for (const seat of changing) {
    const refusal =
      attendance === 'checked_in' && findSeatRefusal({ ...seat, certStatus: certStatusOf(open.booking, seat) });
    if (refusal) throw new AppError('conflict', refusal);
  }
  await tx
    .updateTable('participants')
    .set({ attendance, attendanceById: byUserId, attendanceAt: at })
    .where('id', '=', anyOf(idsOf(changing)))
    .execute();
  await services.events.emit(tx, 'attendance.changed', { booking: open.booking, seats: changing, attendance });
  await recordChange(tx, services, open.booking);
}

/** The first confirmation stands, with who made it and when. */
export async function confirmCertifications(
  tx: Tx,
  services: Services,
  open: OpenBooking,
  { seats, byUserId, at = services.clock.now() }: ByStaff,
): Promise<void> {
  await tx
    .updateTable('participants')
    .set({ certConfirmedById: byUserId, certConfirmedAt: at })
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
