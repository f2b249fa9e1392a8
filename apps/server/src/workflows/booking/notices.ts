import type { CancelCause } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import type { NotificationKind } from '@scuba-social/core/notifications';
import {
  BOOKING_PURPOSE,
  type BookingRow,
  diverIdsOf,
  idsOf,
  requireBooking,
  type Seat,
} from '../../features/bookings/index.ts';
import { memberIds } from '../../features/operators/index.ts';
import type { PaymentRow } from '../../features/payments/index.ts';
import type { Listeners, Services, Tx } from '../../infra/index.ts';

interface Notice {
  /** Tells one thing that happened to a booking from another. */
  key: string;
  title: string;
  body: string;
  actorId?: string | undefined;
  renew?: boolean;
}

const CANCELLED: Record<Exclude<CancelCause, 'departure'>, string> = {
  diver: 'Booking cancelled',
  operator: 'The operator cancelled a booking',
  late_payment: 'A payment came after the seats had gone, and is being refunded',
};

const namesOf = (seats: readonly Seat[]): string => seats.map((seat) => seat.name).join(', ');
const money = (amountMinor: number, currency: string): string => formatMoney(amountMinor, currency, 'en');

/** Tells divers and the shop of bookings, payments, failures and refunds. */
export function noticeListeners({ events }: Services): Listeners {
  function tell(
    tx: Tx,
    kind: NotificationKind,
    booking: BookingRow,
    to: (string | null)[],
    notice: Notice,
    path?: string,
  ): Promise<void> {
    const request = {
      ...notice,
      kind,
      to: to.filter((id) => id !== null),
      about: [booking.id, ...(kind === 'shop_booking' ? [booking.operatorId] : [])],
    };
    return events.emit(tx, 'notification.requested', { ...request, path: path ?? `/bookings/${booking.id}` });
  }

  async function tellShop(tx: Tx, booking: BookingRow, notice: Notice, except?: string | null): Promise<void> {
    const to = (await memberIds(tx, booking.operatorId)).filter((id) => id !== except);
    await tell(tx, 'shop_booking', booking, to, notice, `/business/${booking.operatorId}/bookings/${booking.id}`);
  }

  async function tellOfMoney(tx: Tx, payment: PaymentRow, key: string, title: string): Promise<void> {
    if (payment.purpose !== BOOKING_PURPOSE) return;
    const booking = await requireBooking(tx, payment.referenceId);
    const body = [`${payment.description}.`, payment.failure].filter(Boolean).join(' ');
    await tell(tx, 'payment', booking, [payment.payerId], { key, title, body });
    await tellShop(tx, booking, { key, title, body: `${booking.leadName}'s booking: ${body}` }, payment.takenById);
  }

  async function tellLead(tx: Tx, booking: BookingRow, actorId: string, deed: string): Promise<void> {
    const actor = await tx
      .selectFrom('users')
      .select('displayName')
      .where('id', '=', actorId)
      .executeTakeFirstOrThrow();
    const notice = { key: `group:${booking.id}:${actorId}`, renew: true, actorId, body: booking.terms.title };
    await tell(tx, 'booking', booking, [booking.leadUserId], { ...notice, title: `${actor.displayName} ${deed}` });
  }

  return {
    async 'seats.confirmed'(tx, { booking, seats }) {
      const notice = { key: `confirmed:${idsOf(seats)[0]}`, body: `${booking.terms.title}: ${namesOf(seats)}` };
      await tell(tx, 'booking', booking, diverIdsOf(seats), { ...notice, title: "You're booked" });
      // A walk-in has no payer, and the shop made that booking itself.
      if (seats.some((seat) => seat.payerId)) await tellShop(tx, booking, { ...notice, title: 'New booking' });
    },
    async 'seats.cancelled'(tx, { booking, seats, cause, byUserId }) {
      // A cancelled departure is announced with its reason and the choice that it leaves.
      if (cause === 'departure') return;
      const notice = {
        key: `cancelled:${idsOf(seats)[0]}`,
        title: CANCELLED[cause],
        body: `${booking.terms.title}: ${namesOf(seats)}`,
      };
      await tell(
        tx,
        'booking',
        booking,
        diverIdsOf(seats).filter((id) => id !== byUserId),
        notice,
      );
      // The shop never heard of a hold that the diver gave up.
      if (cause !== 'diver' || seats.some((seat) => seat.state === 'confirmed'))
        await tellShop(tx, booking, notice, byUserId);
    },
    'booking.joined': (tx, { booking, userId }) => tellLead(tx, booking, userId, 'joined your group'),
    'booking.seat_claimed': (tx, { booking, userId }) =>
      tellLead(tx, booking, userId, 'asks for a seat that you booked'),
    'booking.claim_answered'(tx, { booking, userId, isApproved }) {
      const title = `${booking.leadName} ${isApproved ? 'gave you the seat' : 'declined your claim to a seat'}`;
      const notice = { key: `claim:${booking.id}`, renew: true, title, body: booking.terms.title };
      return tell(tx, 'booking', booking, [userId], notice, isApproved ? undefined : `/join?code=${booking.groupCode}`);
    },
    'booking.balance_due'(tx, { booking, payerId, balanceMinor }) {
      const title = `Balance due: ${money(balanceMinor, booking.terms.currency)}`;
      const notice = { key: `balance:${booking.id}`, renew: true, title, body: `${booking.terms.title} starts soon.` };
      return tell(tx, 'payment', booking, [payerId], notice);
    },
    'payment.succeeded': (tx, { payment }) =>
      tellOfMoney(
        tx,
        payment,
        `paid:${payment.id}`,
        `Payment of ${money(payment.amountMinor, payment.currency)} received`,
      ),
    'payment.failed': (tx, { payment }) =>
      tellOfMoney(
        tx,
        payment,
        `failed:${payment.id}`,
        `Payment of ${money(payment.amountMinor, payment.currency)} failed`,
      ),
    'refund.succeeded': (tx, { payment, refund: { id, attempt, amountMinor } }) =>
      tellOfMoney(tx, payment, `refunded:${id}:${attempt}`, `${money(amountMinor, payment.currency)} refunded`),
    'refund.failed': (tx, { payment, refund: { id, attempt, amountMinor } }) =>
      tellOfMoney(tx, payment, `failed:${id}:${attempt}`, `Refund of ${money(amountMinor, payment.currency)} failed`),
  };
}
