import { seatBalanceMinor } from '@scuba-social/core/bookings';
import { sumMinor } from '@scuba-social/core/money';
import { anyOf, DAY_S, type Services, secondsFromNow, transact } from '../../infra/index.ts';
import { openBooking } from './open-booking.ts';
import { idsOf } from './read-seats.ts';

const REMINDER_LEAD_S = 3 * DAY_S;

/** Tells each payer once, within three days of the start, of what they still owe. */
export async function remindOfBalances(services: Services): Promise<void> {
  const { db, clock, events } = services;
  const due = await db
    .selectFrom('bookings')
    .innerJoin('slots', 'slots.id', 'bookings.slotId')
    .select('bookings.id')
    .where('slots.startAt', '>', clock.now())
    .where('slots.startAt', '<=', secondsFromNow(clock, REMINDER_LEAD_S))
    .where('status', 'in', ['deposit_paid', 'checked_in'])
    .where('balanceMinor', '>', 0)
    .execute();

  for (const { id } of due) {
    await transact(db, async (tx) => {
      const { booking, seats } = await openBooking(tx, id);
      const owing = seats.filter(
        (seat) => seat.state === 'confirmed' && !seat.remindedAt && seatBalanceMinor(seat) > 0,
      );
      await tx
        .updateTable('participants')
        .set({ remindedAt: clock.now() })
        .where('id', '=', anyOf(idsOf(owing)))
        .execute();
      for (const payerId of new Set(owing.map((seat) => seat.payerId))) {
        const balanceMinor = sumMinor(owing, (seat) => (seat.payerId === payerId ? seatBalanceMinor(seat) : 0));
        if (payerId) await events.emit(tx, 'booking.balance_due', { booking, payerId, balanceMinor });
      }
    });
  }
}
