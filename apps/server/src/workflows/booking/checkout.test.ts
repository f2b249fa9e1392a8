import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { offeringInput, publishTrip } from '../../features/offerings/testing/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { holdSeats, paidBooking, partyOf, payShare, readBooking, startPayment } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const [ana, ben] = [await server.signUp(), await server.signUp()];
const seatsLeft = async (slot) => (await ana.get(`/api/slots/${slot.id}`)).seatsLeft;

test('refuses two people when five of six seats are taken', async () => {
  const { slot } = await paidBooking(server, { party: 5 });

  await expect(holdSeats(ana, slot, 2)).rejects.toThrow('Not enough seats: only 1 seat is left.');
  await holdSeats(ana, slot, 1);
  await expect(holdSeats(ben, slot, 1)).rejects.toMatchObject({ code: 'not_enough_seats' });
});

test('takes a deposit and then the balance, each only once the provider has confirmed it', async () => {
  const { slot } = await publishTrip(server);
  const held = await holdSeats(ana, slot);
  expect(held.share.options).toEqual([
    { kind: 'deposit', amountMinor: 5000 },
    { kind: 'full', amountMinor: 20_000 },
  ]);

  expect(await startPayment(ana, held, 'deposit')).toMatchObject({ status: 'processing', isTest: true });
  expect(await readBooking(ana, held)).toMatchObject({ status: 'pending_payment', paidMinor: 0 });
  server.clock.advance({ seconds: 1 });
  await server.runJobs();
  expect(await readBooking(ana, held)).toMatchObject({ status: 'deposit_paid', paidMinor: 5000, balanceMinor: 15_000 });

  expect(await payShare(server, ana, held, 'balance')).toMatchObject({ status: 'paid', paidMinor: 20_000 });
  await expect(startPayment(ana, held, 'balance')).rejects.toMatchObject({ code: 'conflict' });
});

test('leaves a declined booking pending, and frees its seat after 15 minutes with no job', async () => {
  const { slot } = await publishTrip(server, { capacity: 1 });
  const held = await holdSeats(ana, slot);
  server.clock.advance({ minutes: 14 });

  const declined = await payShare(server, ana, held, 'full', 'declined');
  expect(declined).toMatchObject({ status: 'pending_payment', share: { heldUntil: held.share.heldUntil } });
  expect(declined.payments).toMatchObject([{ status: 'failed', failure: 'Your card was declined.' }]);
  server.clock.advance({ seconds: 58 });
  expect(await seatsLeft(slot)).toBe(0);
  server.clock.advance({ seconds: 1 });
  expect(await seatsLeft(slot)).toBe(1);
});

test('retakes lapsed seats to pay, lets go of them on a decline, and charges nothing once they are sold', async () => {
  const { slot } = await publishTrip(server, { capacity: 1 });
  const held = await holdSeats(ana, slot);
  server.clock.advance({ minutes: 16 });

  const payment = await startPayment(ana, held, 'full', 'declined');
  expect(await seatsLeft(slot)).toBe(0);
  server.clock.advance({ seconds: 1 });
  await ana.get(`/api/payments/${payment.id}`);
  await holdSeats(ben, slot);

  await expect(startPayment(ana, held, 'full')).rejects.toMatchObject({ code: 'not_enough_seats' });
  expect((await readBooking(ana, held)).payments).toHaveLength(1);
});

test('confirms a 0% deposit and a free offering at once', async () => {
  const onTrust = await holdSeats(ana, (await publishTrip(server, { depositPct: 0 })).slot);
  expect(await startPayment(ana, onTrust, 'deposit')).toBeNull();
  expect(await readBooking(ana, onTrust)).toMatchObject({ status: 'deposit_paid', balanceMinor: 20_000 });

  expect(await holdSeats(ana, (await publishTrip(server, { priceMinor: 0 })).slot)).toMatchObject({ status: 'paid' });
});

test('prices extras for each person, rounds the deposit once, and keeps its terms when the offering changes', async () => {
  const nitrox = { id: newId(), name: 'Nitrox', priceMinor: 1200 };
  const { shop, path, slot } = await publishTrip(server, { priceMinor: 10_002, extras: [nitrox] });
  const held = await holdSeats(ana, slot, [{ extraIds: [nitrox.id] }, {}, {}]);
  await shop.owner.put(path, offeringInput({ priceMinor: 50_000, depositPct: 100 }));

  // A quarter of 312.06 is 78.015. Rounding each seat would give 78.03.
  expect(await payShare(server, ana, held, 'deposit')).toMatchObject({ totalMinor: 31_206, paidMinor: 7802 });
  await expect(holdSeats(ben, slot, [{ extraIds: [nitrox.id] }])).rejects.toThrow('no longer offered');
});

test('holds seats once for a request that is sent twice', async () => {
  const { slot } = await publishTrip(server);
  const request = { id: newId(), slotId: slot.id, participants: partyOf(2) };

  const [first, second] = await Promise.all([ana.post('/api/bookings', request), ana.post('/api/bookings', request)]);

  expect(second.groupCode).toBe(first.groupCode);
  expect(await seatsLeft(slot)).toBe(4);
  await expect(ben.post('/api/bookings', request)).rejects.toMatchObject({ code: 'not_found' });
});

test('refuses an archived offering, a date that has started, and more than 50 people', async () => {
  const { shop, path, slot, addSlot } = await publishTrip(server, { capacity: 60 });
  await expect(holdSeats(ana, slot, 51)).rejects.toThrow('at most 50 people');
  const soon = await addSlot({ startsInHours: 1 });
  server.clock.advance({ hours: 1 });
  await expect(holdSeats(ana, soon)).rejects.toThrow('already started');
  await shop.owner.put(`${path}/status`, { status: 'archived' });
  await expect(holdSeats(ana, slot)).rejects.toMatchObject({ code: 'not_found' });
});

test('hides a booking and its payment from a stranger', async () => {
  const { booking } = await paidBooking(server);

  await expect(readBooking(ben, booking)).rejects.toMatchObject({ code: 'not_found' });
  await expect(startPayment(ben, booking, 'balance')).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.get(`/api/payments/${booking.payments[0].id}`)).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.get(`/api/bookings/${booking.id}/cancellation`)).rejects.toMatchObject({ code: 'not_found' });
});

test('holds and charges nothing where payments are not set up', async () => {
  const { slot } = await publishTrip(server);
  const exposed = await startTestServer({
    env: { ...server.env, PUBLIC_URL: 'https://dive.example' },
    clock: server.clock,
  });

  const answer = await fetch(`${exposed.url}/api/bookings`, {
    method: 'POST',
    headers: { ...ana.headers, 'content-type': 'application/json' },
    body: JSON.stringify({ slotId: slot.id, participants: partyOf(1) }),
  }).finally(exposed.close);

  expect(answer.status).toBe(503);
  expect(await seatsLeft(slot)).toBe(6);
});
