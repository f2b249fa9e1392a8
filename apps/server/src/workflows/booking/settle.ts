import { seatBalanceMinor } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import {
  BOOKING_PURPOSE,
  confirmSeats,
  diverIdsOf,
  hasLapsed,
  hintBooking,
  idsOf,
  markReceived,
  type OpenBooking,
  openBooking,
  openPartsOf,
  partsOfPayment,
  readSeats,
  recordChange,
  releaseSeats,
  requireNotStarted,
  restoreFirstHolds,
  type Seat,
} from '../../features/bookings/index.ts';
import type { PaymentRow } from '../../features/payments/index.ts';
import type { Listeners, Services, Tx } from '../../infra/index.ts';
import { refundParts } from './refund-seats.ts';

/** Confirms the seats if they are still held or are free again, and otherwise cancels them. Says which. */
async function secureSeats(tx: Tx, services: Services, open: OpenBooking, held: Seat[]): Promise<boolean> {
  const now = services.clock.now();
  try {
    if (held.some((seat) => hasLapsed(seat, now))) requireNotStarted(open.slot, now);
    await confirmSeats(tx, services, open, idsOf(held));
    return true;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    await releaseSeats(tx, services, open.booking, held, { cause: 'late_payment', reason: '', byUserId: null });
    return false;
  }
}

/** The money has arrived, whatever has happened to the seats since. What they cannot use goes back. */
async function applyPayment(tx: Tx, services: Services, payment: PaymentRow): Promise<void> {
  const open = await openBooking(tx, payment.referenceId);
  const parts = await partsOfPayment(tx, payment.id);
  await markReceived(tx, payment.id);
  const held = open.seats.filter(
    (seat) => seat.state === 'held' && parts.some((part) => part.participantId === seat.id),
  );
  const isSecured = held.length > 0 && (await secureSeats(tx, services, open, held));

  function usableMinor(seat: Seat | undefined): number {
    if (!seat) return 0;
    // A deposit is for securing a seat, so a second one is a double charge.
    const isUsable = seat.state === 'held' ? isSecured : payment.kind !== 'deposit';
    return isUsable ? seatBalanceMinor(seat) : 0;
  }
  const excess = parts.map((part) => ({
    ...part,
    amountMinor: part.amountMinor - usableMinor(open.seats.find((seat) => seat.id === part.participantId)),
  }));
  await refundParts(tx, services, excess, 'excess');
  await recordChange(tx, services, open.booking);
}

async function applyFailure(tx: Tx, services: Services, payment: PaymentRow): Promise<void> {
  const { booking } = await openBooking(tx, payment.referenceId);
  const stillPaying = (await openPartsOf(tx, booking.id)).map((part) => part.participantId);
  const unpaid = (await partsOfPayment(tx, payment.id)).map((part) => part.participantId);
  await restoreFirstHolds(
    tx,
    unpaid.filter((id) => !stillPaying.includes(id)),
  );
  services.live.hint(tx, 'everyone', { topic: 'seats', id: booking.offeringId });
  await recordChange(tx, services, booking);
}

export function settlementListeners(services: Services): Listeners {
  const forBookings =
    (listen: (tx: Tx, payment: PaymentRow) => Promise<unknown>) =>
    async (tx: Tx, { payment }: { payment: PaymentRow }): Promise<void> => {
      if (payment.purpose === BOOKING_PURPOSE) await listen(tx, payment);
    };
  const showRefund = forBookings(async (tx, { referenceId: id, operatorId }) =>
    hintBooking(tx, services, { id, operatorId }, diverIdsOf(await readSeats(tx, [id]))),
  );
  return {
    'payment.settling': forBookings((tx, payment) => openBooking(tx, payment.referenceId)),
    'payment.succeeded': forBookings((tx, payment) => applyPayment(tx, services, payment)),
    'payment.failed': forBookings((tx, payment) => applyFailure(tx, services, payment)),
    'refund.succeeded': showRefund,
    'refund.failed': showRefund,
  };
}
