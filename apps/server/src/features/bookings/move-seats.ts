import type { BookingTerms } from '@scuba-social/core/bookings';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { anyOf, type Services, type Tx } from '../../infra/index.ts';
import { type OpenBooking, recordChange } from './open-booking.ts';
import { idsOf, isLive, type Seat } from './read-seats.ts';
import { type LockedSlot, takeSeats } from './seats.ts';
import type { BookingRow } from './tables.ts';
import { insertBooking } from './write-seats.ts';

type Placement = Pick<BookingRow, 'slotId' | 'offeringId' | 'terms'>;

async function relocate(tx: Tx, booking: BookingRow, placement: Placement): Promise<BookingRow> {
  await tx
    .updateTable('bookings')
    .set({ ...placement, terms: JSON.stringify(placement.terms) })
    .where('id', '=', booking.id)
    .execute();
  await tx
    .updateTable('participants')
    .set({ slotId: placement.slotId })
    .where('bookingId', '=', booking.id)
    .where('state', '=', 'cancelled')
    .execute();
  return { ...booking, ...placement };
}

/** What was paid follows each seat, and its payments stay listed on the booking for which they were made. */
async function splitOff(
  tx: Tx,
  { clock }: Services,
  from: BookingRow,
  seats: Seat[],
  placement: Placement,
): Promise<BookingRow> {
  const leadUserId = seats[0]?.payerId ?? null;
  const staysLead = leadUserId !== null && leadUserId === from.leadUserId;
  const lead = { leadUserId, leadName: staysLead ? from.leadName : (seats[0]?.name ?? from.leadName) };
  const booking = await insertBooking(
    tx,
    clock,
    { id: newId(), operatorId: from.operatorId, ...placement, ...lead },
    [],
  );
  if (!booking) throw new AppError('conflict');
  const ids = anyOf(idsOf(seats));
  await tx.updateTable('participants').set({ bookingId: booking.id }).where('id', '=', ids).execute();
  await tx.deleteFrom('seatClaims').where('bookingId', '=', from.id).where('participantId', '=', ids).execute();
  return booking;
}

/**
 * Confirms the seats on another slot, at the prices that they were booked for, and gives the booking that they are then
 * in: the same one, unless someone stays behind. Both slots must have been locked together.
 */
export async function moveSeats(
  tx: Tx,
  services: Services,
  { booking: from, seats: all }: OpenBooking,
  seats: Seat[],
  { slot, terms: { title, kind, minCertLevel } }: { slot: LockedSlot; terms: BookingTerms },
): Promise<BookingRow> {
  const ids = idsOf(seats);
  const staysBehind = (seat: Seat): boolean =>
    !ids.includes(seat.id) && (isLive(seat) || !seats.some(({ payerId }) => payerId === seat.payerId));
  const terms = { ...from.terms, title, kind, minCertLevel };
  const placement = { slotId: slot.id, offeringId: slot.offeringId, terms };
  const booking = all.some(staysBehind)
    ? await splitOff(tx, services, from, seats, placement)
    : await relocate(tx, from, placement);
  await takeSeats(tx, services, slot, ids, 'confirmed');

  const needsMore = (minCertLevel ?? -1) > (from.terms.minCertLevel ?? -1);
  await tx
    .updateTable('participants')
    .set({
      ...{ cancelCause: null, cancelReason: '', remindedAt: null },
      ...{ attendance: 'expected' as const, attendanceById: null, attendanceAt: null },
      ...(needsMore && { certConfirmedAt: null, certConfirmedById: null }),
    })
    .where('id', '=', anyOf(ids))
    .execute();
  services.live.hint(tx, 'everyone', { topic: 'seats', id: from.offeringId });
  if (booking.id !== from.id) await recordChange(tx, services, from);
  await recordChange(tx, services, booking);
  return booking;
}
