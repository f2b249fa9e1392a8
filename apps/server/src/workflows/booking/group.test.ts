import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { CODE_TRIES } from './join.ts';
import { cancelShare, paidBooking, payShare, readBooking } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const join = (diver, { groupCode }) => diver.post(`/api/groups/${groupCode}/seats`, { name: 'Ben' });
async function claim(diver, booking) {
  const participantId = booking.participants[1].id;
  await diver.post(`/api/groups/${booking.groupCode}/claims`, { participantId, rentalSizes: { bcd: 'M' } });
}
const answer = (lead, booking, diver, isApproved) =>
  lead.put(`/api/bookings/${booking.id}/claims/${diver.id}`, { isApproved });

test('seats a joiner at once, under their own hold and at their own cost', async () => {
  const { diver: lead, booking } = await paidBooking(server);
  const ben = await server.signUp();

  const joined = await join(ben, { groupCode: booking.groupCode.toLowerCase().replace(/..../, '$&-') });

  expect(joined.share).toMatchObject({ status: 'pending_payment', totalMinor: 20_000 });
  expect(joined.payments).toEqual([]);
  expect(await readBooking(lead, booking)).toMatchObject({
    status: 'paid',
    share: { balanceMinor: 0, options: [] },
    participants: [{ payerId: lead.id }, { name: 'Ben', payerId: ben.id, state: 'held', details: null }],
  });
  expect(await payShare(server, ben, booking, 'deposit')).toMatchObject({ totalMinor: 40_000, paidMinor: 25_000 });
  expect((await readBooking(lead, booking)).share).toMatchObject({ status: 'paid', balanceMinor: 0 });
});

test('changes nothing for a second join, and says when the slot is full', async () => {
  const { booking } = await paidBooking(server, { capacity: 2 });
  const ben = await server.signUp();

  await Promise.all([join(ben, booking), join(ben, booking)]);

  expect((await readBooking(ben, booking)).participants).toHaveLength(2);
  await expect(join(await server.signUp(), booking)).rejects.toThrow('This date is full');
});

test('gives a claimed seat only once the lead approves, and takes no new one', async () => {
  const { diver: lead, booking } = await paidBooking(server, { party: 2, capacity: 2, kind: 'deposit' });
  const [ben, eve] = [await server.signUp({ displayName: 'Ben' }), await server.signUp()];
  await claim(ben, booking);
  await claim(eve, booking);
  await expect(readBooking(ben, booking)).rejects.toMatchObject({ code: 'not_found' });
  await expect(answer(ben, booking, ben, true)).rejects.toMatchObject({ code: 'not_found' });
  expect((await readBooking(lead, booking)).claims).toHaveLength(2);

  await answer(lead, booking, ben, true);

  expect((await readBooking(ben, booking)).participants[1]).toMatchObject({
    userId: ben.id,
    payerId: lead.id,
    details: { rentalSizes: { bcd: 'M' } },
  });
  expect((await readBooking(lead, booking)).claims).toEqual([]);
  await expect(claim(eve, booking)).rejects.toThrow('Someone else has this seat');
});

test('refunds each payer of a seat their own part', async () => {
  const { diver: lead, booking } = await paidBooking(server, { party: 2, kind: 'deposit' });
  const ben = await server.signUp();
  await claim(ben, booking);
  await answer(lead, booking, ben, true);
  await payShare(server, ben, booking, 'balance');
  expect((await readBooking(lead, booking)).share.balanceMinor).toBe(15_000);

  expect((await cancelShare(ben, booking)).refunds).toMatchObject([{ amountMinor: 15_000 }]);
  expect(await readBooking(lead, booking)).toMatchObject({ status: 'deposit_paid', refunds: [{ amountMinor: 5000 }] });
});

test('answers "Code not found" for a wrong code, a cancelled booking, a departed one and across a block', async () => {
  const ben = await server.signUp();
  const cancelled = await paidBooking(server);
  await cancelShare(cancelled.diver, cancelled.booking);
  const departed = await paidBooking(server, { startsInHours: 2 });
  server.clock.advance({ hours: 2 });
  const blocked = await paidBooking(server);
  await blocked.diver.put(`/api/blocks/${ben.id}`);

  for (const booking of [{ groupCode: 'AAAAAAAA' }, cancelled.booking, departed.booking, blocked.booking]) {
    await expect(join(ben, booking)).rejects.toThrow('Code not found');
  }
});

test('stops someone who guesses codes', async () => {
  const guesser = await server.signUp();
  for (let tries = 0; tries < CODE_TRIES.max; tries++) await guesser.request('GET', '/api/groups/AAAAAAAA');

  await expect(guesser.get('/api/groups/AAAAAAAA')).rejects.toMatchObject({ code: 'rate_limited' });
});
