import { type Db, insertMany, type Tx } from '../../infra/index.ts';

/** The purpose that bookings give their payments. The reference is the booking's id. */
export const BOOKING_PURPOSE = 'booking';

export interface SeatPart {
  paymentId: string;
  participantId: string;
  amountMinor: number;
}

/** Notes which seats a payment is for, with `amounts` in the order of `seats`. */
export async function planPayment(
  tx: Tx,
  paymentId: string,
  seats: readonly { id: string }[],
  amounts: number[],
): Promise<void> {
  const parts = seats.map((seat, index) => ({ paymentId, participantId: seat.id, amountMinor: amounts[index] }));
  await insertMany(tx, 'seatPayments', parts).execute();
}

export function partsOfPayment(db: Db, paymentId: string): Promise<SeatPart[]> {
  return db
    .selectFrom('seatPayments')
    .select(['paymentId', 'participantId', 'amountMinor'])
    .where('paymentId', '=', paymentId)
    .execute();
}

export async function markReceived(tx: Tx, paymentId: string): Promise<void> {
  await tx.updateTable('seatPayments').set({ isReceived: true }).where('paymentId', '=', paymentId).execute();
}

/** What each payment still holds for a seat, newest first. */
export function refundableParts(db: Db, participantId: string): Promise<SeatPart[]> {
  return db
    .selectFrom('seatPayments')
    .select((eb) => ['paymentId', 'participantId', eb('amountMinor', '-', eb.ref('refundedMinor')).as('amountMinor')])
    .where('participantId', '=', participantId)
    .where('isReceived', '=', true)
    .orderBy('paymentId', 'desc')
    .execute();
}

export async function markRefunded(tx: Tx, { paymentId, participantId, amountMinor }: SeatPart): Promise<void> {
  await tx
    .updateTable('seatPayments')
    .set((eb) => ({ refundedMinor: eb('refundedMinor', '+', amountMinor) }))
    .where('participantId', '=', participantId)
    .where('paymentId', '=', paymentId)
    .execute();
}

/** The seats that each payment still under way is for. */
export function openPartsOf(db: Db, bookingId: string): Promise<SeatPart[]> {
  return db
    .selectFrom('payments')
    .innerJoin('seatPayments', 'seatPayments.paymentId', 'payments.id')
    .select(['paymentId', 'participantId', 'seatPayments.amountMinor'])
    .where('referenceId', '=', bookingId)
    .where('status', '=', 'processing')
    .execute();
}
