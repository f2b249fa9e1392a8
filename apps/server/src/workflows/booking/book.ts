import type { BookingInput } from '@scuba-social/core/bookings';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  addSeats,
  type BookingRow,
  confirmSeats,
  hintBooking,
  idsOf,
  insertBooking,
  type LockedSlot,
  lockSlot,
  type NewBooking,
  recordChange,
  requireNotStarted,
  takeSeats,
} from '../../features/bookings/index.ts';
import { isOpen } from '../../features/operators/index.ts';
import { requirePaymentProvider } from '../../features/payments/index.ts';
import { type Db, type Services, type Tx, transact } from '../../infra/index.ts';

export type Offer = Pick<NewBooking, 'operatorId' | 'offeringId' | 'slotId' | 'terms'>;

/** What a slot is sold on today. Throws unless its offering is published and its shop can be paid. */
export async function requireOffer(db: Db, slotId: string): Promise<Offer> {
  const row = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .innerJoin('operators', 'operators.id', 'offerings.operatorId')
    .select(['offerings.operatorId', 'slots.offeringId', 'title', 'kind', 'operators.currency', 'priceMinor'])
    .select(['depositPct', 'minCertLevel', 'cancellationPolicy', 'extras'])
    .where('slots.id', '=', slotId)
    .where('offerings.status', '=', 'published')
    .where('payoutStatus', '=', 'active')
    .where(isOpen)
    .executeTakeFirst();
  if (!row) throw new AppError('not_found', 'This date is no longer offered.');
  const { operatorId, offeringId, ...terms } = row;
  return { operatorId, offeringId, slotId, terms };
}

/** Holds seats that have just been added, or confirms them if there is nothing to pay. */
export async function reserveSeats(
  tx: Tx,
  services: Services,
  open: { slot: LockedSlot; booking: BookingRow },
  added: readonly { id: string; priceMinor: number }[],
): Promise<void> {
  requireNotStarted(open.slot, services.clock.now());
  if (added.every((seat) => seat.priceMinor === 0)) {
    await confirmSeats(tx, services, open, idsOf(added));
    return recordChange(tx, services, open.booking);
  }
  requirePaymentProvider(services.providers);
  await takeSeats(tx, services, open.slot, idsOf(added), 'held');
}

/** Gives the booking's id. Sent again with the same id, it holds nothing more. */
export async function book(services: Services, userId: string, input: BookingInput): Promise<string> {
  const { db, clock } = services;
  const id = input.id ?? newId();
  const offer = await requireOffer(db, input.slotId);
  const lead = await db.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirstOrThrow();
  const people = input.participants.map((person) => ({
    ...person,
    userId: person.isMe ? userId : null,
    payerId: userId,
  }));

  await transact(db, async (tx) => {
    const booking = await insertBooking(
      tx,
      clock,
      { ...offer, id, leadUserId: userId, leadName: lead.displayName },
      people,
    );
    if (!booking) return;
    const added = await addSeats(tx, booking, people);
    await hintBooking(tx, services, booking, [userId]);
    // Nobody else can see these rows yet, so the lock is taken last, and a popular slot waits for as little as possible.
    await reserveSeats(tx, services, { slot: await lockSlot(tx, offer.slotId), booking }, added);
  });
  return id;
}
