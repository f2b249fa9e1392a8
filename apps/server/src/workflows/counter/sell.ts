import { seatBalanceMinor } from '@scuba-social/core/bookings';
import type { CounterMethod, CounterPayment, WalkIn } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { formatMoney, requireWholeSteps, splitAmount, sumMinor } from '@scuba-social/core/money';
import {
  addSeats,
  type BookingRow,
  confirmSeats,
  idsOf,
  insertBooking,
  isLive,
  openBooking,
  planPayment,
  readSeats,
  recordChange,
  requireSeats,
  type Seat,
} from '../../features/bookings/index.ts';
import { lockDeparture } from '../../features/departures/index.ts';
import type { OperatorViewer } from '../../features/operators/index.ts';
import { recordCounterPayment } from '../../features/payments/index.ts';
import type { Services, Tx } from '../../infra/index.ts';
import { chargeFor, requireOffer, withdrawPaymentsFor } from '../booking/index.ts';

/** Shares the amount among the seats by what each owes. */
async function takeMoney(
  tx: Tx,
  services: Services,
  booking: BookingRow,
  { seats, amountMinor, ...taken }: { seats: Seat[]; amountMinor: number; method: CounterMethod; takenById: string },
): Promise<void> {
  const { currency } = booking.terms;
  requireWholeSteps({ amountMinor }, currency);
  const payerIds = [...new Set(seats.map((seat) => seat.payerId))];
  const isWholePrice = amountMinor === sumMinor(seats, (seat) => seat.priceMinor);
  const { charge } = await chargeFor(tx, booking, {
    kind: isWholePrice ? 'full' : 'balance',
    amountMinor,
    payerId: payerIds.length === 1 ? (payerIds[0] ?? null) : null,
  });
  const parts = splitAmount(amountMinor, seats.map(seatBalanceMinor), currency);
  await recordCounterPayment(tx, services, { ...charge, ...taken }, (payment) =>
    planPayment(tx, payment.id, seats, parts),
  );
}

/** The counter sells until a departure has ended, since people turn up while the engine is running. */
export async function sellToWalkIn(tx: Tx, services: Services, staff: OperatorViewer, walkIn: WalkIn): Promise<void> {
  const { id, slotId, method, totalMinor } = walkIn;
  const slot = await lockDeparture(tx, { operatorId: staff.operatorId, slotId });
  const offer = await requireOffer(tx, slotId);
  const people = walkIn.people.map((person) => ({ ...person, certId: null, userId: null, payerId: null }));
  const lead = { leadUserId: null, leadName: people[0]?.name ?? '' };
  const booking = await insertBooking(tx, services.clock, { ...offer, ...lead, id }, people);
  if (!booking) return;
  if (slot.isClosed || slot.endAt <= services.clock.now()) throw new AppError('conflict', 'This departure is over.');
  if (booking.balanceMinor !== totalMinor) {
    const price = formatMoney(booking.balanceMinor, offer.terms.currency, 'en');
    throw new AppError('conflict', `The price is now ${price}. Nothing was sold.`);
  }
  await confirmSeats(tx, services, { slot, booking }, idsOf(await addSeats(tx, booking, people)));
  if (method && totalMinor > 0) {
    const seats = await readSeats(tx, [id]);
    await takeMoney(tx, services, booking, { seats, method, amountMinor: totalMinor, takenById: staff.userId });
  }
  await recordChange(tx, services, booking);
}

/** Held seats are confirmed first, so that no money is taken for a seat that has gone. */
export async function takeCounterPayment(
  tx: Tx,
  services: Services,
  { operatorId, userId }: OperatorViewer,
  bookingId: string,
  { participantIds, method, amountMinor, balanceMinor }: CounterPayment,
): Promise<void> {
  const open = await openBooking(tx, bookingId, { operatorId });
  const seats = requireSeats(open, participantIds).filter(isLive);
  const dueMinor = sumMinor(seats, seatBalanceMinor);
  const due = formatMoney(dueMinor, open.booking.terms.currency, 'en');
  if (dueMinor !== balanceMinor) throw new AppError('conflict', `The balance is now ${due}. Nothing was recorded.`);
  if (amountMinor > dueMinor) {
    throw new AppError('invalid_input', `Only ${due} is due.`, { fields: { amountMinor: `Only ${due} is due.` } });
  }
  const held = seats.filter((seat) => seat.state === 'held');
  if (held.length > 0) await confirmSeats(tx, services, open, idsOf(held));
  await withdrawPaymentsFor(tx, services, seats);
  await takeMoney(tx, services, open.booking, { seats, method, amountMinor, takenById: userId });
}
