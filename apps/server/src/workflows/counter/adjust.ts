import { priceSeat } from '@scuba-social/core/bookings';
import type { PartialRefund } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { formatMoney, requireWholeSteps, splitAmount, sumMinor } from '@scuba-social/core/money';
import { openBooking, recordChange, repriceSeat, requireSeats } from '../../features/bookings/index.ts';
import type { OperatorViewer } from '../../features/operators/index.ts';
import type { Services, Tx } from '../../infra/index.ts';
import { refundSeats } from '../booking/index.ts';

/** At the prices of the booking's terms. Taking away what has been paid for refunds it, which only the owner may do. */
export async function changeExtras(
  tx: Tx,
  services: Services,
  { operatorId, role }: OperatorViewer,
  { bookingId, participantId }: { bookingId: string; participantId: string },
  extraIds: readonly string[],
): Promise<void> {
  const open = await openBooking(tx, bookingId, { operatorId });
  const [seat] = requireSeats(open, [participantId]);
  if (seat?.state !== 'confirmed') throw new AppError('conflict', 'Extras can be changed only on a confirmed seat.');
  const { terms } = open.booking;
  const priced = priceSeat(terms, extraIds);
  const discountMinor = terms.priceMinor + sumMinor(seat.extras, (extra) => extra.priceMinor) - seat.priceMinor;
  const priceMinor = Math.max(0, priced.priceMinor - discountMinor);
  const refundMinor = seat.paidMinor - priceMinor;
  if (refundMinor > 0) {
    if (role !== 'owner') throw new AppError('conflict', 'This extra has been paid for. Only the owner can refund it.');
    await refundSeats(tx, services, [{ participantId, refundMinor }], 'goodwill');
  }
  await repriceSeat(tx, seat, { extras: priced.extras, priceMinor });
  await recordChange(tx, services, open.booking);
}

/** The price falls by as much, so the refund leaves no balance due. A cancelled seat can be refunded beyond its policy. */
export async function refundInPart(
  tx: Tx,
  services: Services,
  { operatorId, bookingId }: { operatorId: string; bookingId: string },
  { participantIds, amountMinor, paidMinor }: PartialRefund,
): Promise<void> {
  const open = await openBooking(tx, bookingId, { operatorId });
  const seats = requireSeats(open, participantIds);
  const { currency } = open.booking.terms;
  requireWholeSteps({ amountMinor }, currency);
  const heldMinor = sumMinor(seats, (seat) => seat.paidMinor);
  const paid = formatMoney(heldMinor, currency, 'en');
  if (heldMinor !== paidMinor) throw new AppError('conflict', `${paid} now stands as paid. Nothing was refunded.`);
  if (amountMinor > heldMinor) {
    throw new AppError('invalid_input', `Only ${paid} was paid.`, {
      fields: { amountMinor: `Only ${paid} was paid.` },
    });
  }
  const parts = splitAmount(
    amountMinor,
    seats.map((seat) => seat.paidMinor),
    currency,
  );
  const refunds = seats.map((seat, index) => ({ seat, participantId: seat.id, refundMinor: parts[index] ?? 0 }));
  await refundSeats(tx, services, refunds, 'goodwill');
  for (const { seat, refundMinor } of refunds) {
    await repriceSeat(tx, seat, { extras: seat.extras, priceMinor: seat.priceMinor - refundMinor });
  }
  await recordChange(tx, services, open.booking);
}
