import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { holdSeats, paidBooking, payShare, readBooking } from '../booking/testing/index.ts';
import { departurePath, readManifest } from '../dock/testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const NITROX = { id: newId(), name: 'Nitrox', priceMinor: 1_200 };
const idsIn = (booking) => booking.participants.map(({ id }) => id);
const walkIn = (slot, values = {}) => ({
  id: newId(),
  slotId: slot.id,
  people: [{ name: 'Wes' }],
  method: 'cash',
  totalMinor: 20_000,
  ...values,
});
const ledgerOf = (shop) =>
  server.db
    .selectFrom('ledgerEntries')
    .select(['kind', 'method', 'amountMinor'])
    .where('operatorId', '=', shop.id)
    .orderBy('id')
    .execute();

test('sells to a walk-in once, after the start too, and never past the seats or at another price', async () => {
  const { shop, slot } = await publishTrip(server, { capacity: 1, startsInHours: 1 });
  const staff = await shop.hire();
  server.clock.advance({ minutes: 70 });
  const sell = (body) => staff.post(`${shop.path}/walk-ins`, body);
  await expect(sell(walkIn(slot, { totalMinor: 15_000 }))).rejects.toThrow('The price is now $200.00');

  const sale = walkIn(slot);
  await sell(sale);

  expect(await sell(sale)).toMatchObject({ status: 'paid', leadUserId: null, paidMinor: 20_000 });
  await expect(sell(walkIn(slot))).rejects.toMatchObject({ code: 'not_enough_seats' });
  await expect(sell(walkIn((await publishTrip(server)).slot))).rejects.toMatchObject({ code: 'not_found' });
  expect(await ledgerOf(shop)).toEqual([{ kind: 'sale', method: 'cash', amountMinor: 20_000 }]);
});

test('takes a balance in parts, records a repeated request once, and refuses more than is due', async () => {
  const { shop, diver, booking, managerPath } = await paidBooking(server, { party: 2, kind: 'deposit' });
  const take = (method, amountMinor, balanceMinor) =>
    shop.owner.post(`${managerPath}/counter-payments`, {
      participantIds: idsIn(booking),
      method,
      amountMinor,
      balanceMinor,
    });

  await take('cash', 10_001, 30_000);
  await expect(take('cash', 10_001, 30_000)).rejects.toThrow('The balance is now $199.99');
  await expect(take('terminal', 20_000, 19_999)).rejects.toThrow('Only $199.99 is due');
  await take('terminal', 19_999, 19_999);

  expect(await readBooking(diver, booking)).toMatchObject({ status: 'paid', paidMinor: 40_000, refundedMinor: 0 });
});

test('a partial refund leaves nothing due, and a paid extra is taken back only by the owner', async () => {
  const { shop, diver, booking, managerPath } = await paidBooking(server, {
    extras: [NITROX],
    party: [{ extraIds: [NITROX.id] }],
  });
  const staff = await shop.hire();
  const refund = { participantIds: idsIn(booking), amountMinor: 5_000, paidMinor: 21_200 };
  const extras = `${managerPath}/participants/${idsIn(booking)[0]}/extras`;

  await shop.owner.post(`${managerPath}/refunds`, refund);
  await expect(shop.owner.post(`${managerPath}/refunds`, refund)).rejects.toMatchObject({ code: 'conflict' });
  await expect(staff.put(extras, { extraIds: [] })).rejects.toThrow('Only the owner');
  await shop.owner.put(extras, { extraIds: [] });
  expect(await readBooking(diver, booking)).toMatchObject({ status: 'paid', totalMinor: 15_000, refundedMinor: 6_200 });

  await staff.put(extras, { extraIds: [NITROX.id] });
  expect(await readBooking(diver, booking)).toMatchObject({ balanceMinor: 1_200 });
});

test('moves a booking whole, or one person with their money, and only where there is room', async () => {
  const { shop, slot, diver, booking, managerPath, addSlot } = await paidBooking(server, { party: 2 });
  const [small, large] = [await addSlot({ capacity: 1, startsInHours: 200 }), await addSlot({ startsInHours: 300 })];
  const move = (participantIds, to) => shop.owner.post(`${managerPath}/moves`, { participantIds, slotId: to.id });
  const namesOn = async (departure) => (await readManifest(shop, departure)).passengers.map(({ name }) => name);

  await expect(move(idsIn(booking), small)).rejects.toMatchObject({ code: 'not_enough_seats' });
  await expect(move(idsIn(booking), (await publishTrip(server)).slot)).rejects.toMatchObject({ code: 'not_found' });
  expect(await move(idsIn(booking), large)).toEqual({ bookingId: booking.id });
  const { bookingId: id } = await move(idsIn(booking).slice(1), small);

  expect([await namesOn(slot), await namesOn(large), await namesOn(small)]).toEqual([[], ['Lead Diver'], ['Guest 1']]);
  expect(await readBooking(diver, { id })).toMatchObject({ slotId: small.id, status: 'paid', paidMinor: 20_000 });
  await shop.owner.post(`${shop.path}/bookings/${id}/cancellation`, { participantIds: idsIn(booking).slice(1) });
  await server.runJobs();
  expect((await ledgerOf(shop)).at(-1)).toEqual({ kind: 'refund', method: 'card', amountMinor: 20_000 });
});

test('cancelling for weather refunds everyone in full, however late, and says what is left to do by hand', async () => {
  const { shop, slot, diver, booking } = await paidBooking(server, { startsInHours: 2 });
  await shop.owner.post(`${shop.path}/walk-ins`, walkIn(slot));

  const chores = await shop.owner.post(`${departurePath(shop, slot)}/cancellation`, {
    reason: 'Wind',
    offersMove: false,
  });

  expect(chores).toEqual({
    toTell: ['Wes'],
    toHandBack: [{ name: 'Wes', method: 'cash', amountMinor: 20_000, currency: 'USD' }],
  });
  expect(await readBooking(diver, booking)).toMatchObject({ status: 'refunded', refundedMinor: 20_000 });
  expect((await diver.get('/api/notifications')).items).toContainEqual(
    expect.objectContaining({ kind: 'departure_cancelled' }),
  );
  await expect(holdSeats(diver, slot)).rejects.toMatchObject({ code: 'conflict' });
});

test('with a move on offer, each payer of a group moves, takes the refund, or is refunded after 48 hours', async () => {
  const { shop, slot, diver: mover, booking, addSlot } = await paidBooking(server, { startsInHours: 2 });
  const next = await addSlot({});
  const [refunded, silent] = [await server.signUp(), await server.signUp()];
  for (const friend of [refunded, silent]) {
    await payShare(
      server,
      friend,
      await friend.post(`/api/groups/${booking.groupCode}/seats`, { name: 'Friend' }),
      'full',
    );
  }
  const offer = `/api/bookings/${booking.id}/move-offer`;
  const refundedTo = async (payer) => (await readBooking(payer, booking)).share.refundedMinor;

  await shop.owner.post(`${departurePath(shop, slot)}/cancellation`, { reason: 'Wind', offersMove: true });
  expect(await mover.get(offer)).toMatchObject({ offer: { seats: 1, refundMinor: 20_000 } });
  const { bookingId: id } = await mover.post(offer, { slotId: next.id });
  await refunded.post(offer, { slotId: null });
  await expect(refunded.post(offer, { slotId: next.id })).rejects.toMatchObject({ code: 'conflict' });
  await server.runSchedule('move-offers.refund');
  expect([await refundedTo(refunded), await refundedTo(silent)]).toEqual([20_000, 0]);

  server.clock.advance({ hours: 48 });
  await server.runSchedule('move-offers.refund');

  expect([await refundedTo(refunded), await refundedTo(silent)]).toEqual([20_000, 20_000]);
  expect(await readBooking(mover, { id })).toMatchObject({ slotId: next.id, status: 'paid', refundedMinor: 0 });
});
