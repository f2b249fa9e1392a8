import { bookingInputSchema, joinerSchema } from '@scuba-social/core/bookings';
import { afterAll, describe, expect, test } from 'vitest';
import { countTakenSeats } from '../../features/bookings/index.ts';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { settlePayment } from '../../features/payments/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { race } from '../../testing/race.ts';
import { book } from './book.ts';
import { cancelAsDiver } from './cancel.ts';
import { joinGroup } from './join.ts';
import { pay } from './pay.ts';
import { holdSeats, paidBooking, partyOf, readBooking, startPayment } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const [ana, ben] = [await server.signUp(), await server.signUp()];

/** Each way to take a seat, made ready for a slot. */
const WAYS = {
  booking: async (slot) => (services) =>
    book(services, ana.id, bookingInputSchema.parse({ slotId: slot.id, participants: partyOf(1) })),
  async joining(slot) {
    const { groupCode } = await holdSeats(ben, slot);
    return (services) => joinGroup(services, ana.id, groupCode, joinerSchema.parse({ name: 'Ana' }));
  },
  async 'paying after the hold'(slot) {
    const { id } = await holdSeats(ana, slot);
    return (services) => pay(services, ana.id, id, { kind: 'full' });
  },
  async 'a late payment'(slot) {
    const { id } = await startPayment(ana, await holdSeats(ana, slot), 'full');
    return (services) => settlePayment(services, id);
  },
};

describe.each([
  { locks: true, times: 1, title: 'with its locks' },
  { locks: false, times: 2, title: 'as a control, without them' },
])('$title', ({ locks, times }) => {
  test.each(Object.keys(WAYS))(`the last seat is sold ${times}× when %s races a booking`, async (way) => {
    const { slot } = await publishTrip(server, { capacity: 1 });
    const contenders = [await WAYS[way](slot), await WAYS.booking(slot)];
    server.clock.advance({ minutes: 16 });

    await race(server.services, { locks }, contenders);

    expect(await countTakenSeats(server.db, slot.id, server.clock.now())).toBe(times);
  });

  test(`a double tap charges ${times}×`, async () => {
    const booking = await holdSeats(ana, (await publishTrip(server)).slot);
    const tap = (services) => pay(services, ana.id, booking.id, { kind: 'deposit' });

    await race(server.services, { locks }, [tap, tap]);

    expect((await readBooking(ana, booking)).payments).toHaveLength(times);
  });

  test(`a webhook and a poll apply a payment ${times}×`, async () => {
    const { id } = await startPayment(ana, await holdSeats(ana, (await publishTrip(server)).slot), 'deposit');
    server.clock.advance({ seconds: 1 });
    const applied = [];
    server.services.events.subscribe({
      'payment.succeeded': async (_tx, { payment }) => void applied.push(payment.id),
    });
    const settle = (services) => settlePayment(services, id);

    await race(server.services, { locks }, [settle, settle]);

    expect(applied).toHaveLength(times);
  });

  test(`cancelling on two devices refunds ${times}×`, async () => {
    const { diver, booking } = await paidBooking(server, {
      cancellationPolicy: { freeUntilHours: 999, lateRefundPct: 50 },
    });
    const request = { participantIds: booking.share.participantIds, expectedRefundMinor: 0 };
    const cancel = (services) => cancelAsDiver(services, diver.id, booking.id, request);

    await race(server.services, { locks }, [cancel, cancel]);

    expect((await readBooking(diver, booking)).refunds).toHaveLength(times);
  });
});
