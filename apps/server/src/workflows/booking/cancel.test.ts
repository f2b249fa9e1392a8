import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, paidBooking, payShare, readBooking } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const cancel = (diver, booking, participant, expectedRefundMinor = 0) =>
  diver.post(`/api/bookings/${booking.id}/cancellation`, { participantIds: [participant.id], expectedRefundMinor });

test('returns everything until 48 hours before, frees the seat, and refunds only once', async () => {
  const { diver, booking, slot } = await paidBooking(server, { startsInHours: 49 });

  expect(await cancelShare(diver, booking)).toMatchObject({ status: 'refunded', refundedMinor: 20_000 });
  await cancel(diver, booking, booking.participants[0], 20_000);
  await server.runJobs();

  expect((await readBooking(diver, booking)).refunds).toMatchObject([{ amountMinor: 20_000, status: 'succeeded' }]);
  expect(await diver.get(`/api/slots/${slot.id}`)).toMatchObject({ seatsLeft: 6 });
});

test('returns nothing after that by default, or what the policy says', async () => {
  const strict = await paidBooking(server, { startsInHours: 47 });
  const half = await paidBooking(server, {
    startsInHours: 47,
    cancellationPolicy: { freeUntilHours: 48, lateRefundPct: 50 },
  });

  expect(await cancelShare(strict.diver, strict.booking)).toMatchObject({ status: 'cancelled', refunds: [] });
  expect(await cancelShare(half.diver, half.booking)).toMatchObject({ refundedMinor: 10_000, balanceMinor: 0 });
});

test('cancels nothing if the refund has dropped since it was shown, or once the trip has started', async () => {
  const { diver, booking } = await paidBooking(server, { startsInHours: 49 });
  server.clock.advance({ hours: 2 });
  await expect(cancel(diver, booking, booking.participants[0], 20_000)).rejects.toThrow('The refund is now $0.00');
  server.clock.advance({ hours: 47 });
  await expect(cancel(diver, booking, booking.participants[0])).rejects.toThrow('too late');
});

test("lets the lead cancel one guest, but not a joiner's seat", async () => {
  const { diver: lead, booking } = await paidBooking(server, { party: 2, kind: 'deposit' });
  const ben = await server.signUp();
  const { participants } = await ben.post(`/api/groups/${booking.groupCode}/seats`, { name: 'Ben' });

  await cancel(lead, booking, participants[1], 5000);

  expect((await readBooking(lead, booking)).share).toMatchObject({
    status: 'deposit_paid',
    totalMinor: 20_000,
    paidMinor: 5000,
  });
  await expect(cancel(lead, booking, participants[2])).rejects.toMatchObject({ code: 'not_allowed' });
  await expect(cancel(ben, booking, participants[0])).rejects.toMatchObject({ code: 'not_allowed' });
});

test('refunds every payer in full when the operator cancels, however late', async () => {
  const { shop, diver: lead, booking, managerPath } = await paidBooking(server, { startsInHours: 3, kind: 'deposit' });
  const ben = await server.signUp();
  await ben.post(`/api/groups/${booking.groupCode}/seats`, { name: 'Ben' });
  const { participants } = await payShare(server, ben, booking, 'full');

  await shop.owner.post(`${managerPath}/cancellation`, {
    participantIds: participants.map(({ id }) => id),
    reason: 'Wind',
  });

  expect(await readBooking(lead, booking)).toMatchObject({ status: 'refunded', refunds: [{ amountMinor: 5000 }] });
  expect(await readBooking(ben, booking)).toMatchObject({
    refunds: [{ amountMinor: 20_000 }],
    participants: [{}, { details: { cancellation: { cause: 'operator', reason: 'Wind' } } }],
  });
});
