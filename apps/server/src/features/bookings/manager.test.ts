import { afterAll, expect, test } from 'vitest';
import { createTestClock, startTestServer } from '../../testing/index.ts';
import { holdSeats, paidBooking, payShare, readBooking } from '../../workflows/booking/testing/index.ts';
import { addCard } from '../certifications/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { hasAttended } from './index.ts';

const server = await startTestServer({ clock: createTestClock('2030-06-01T00:00:00Z') });
afterAll(server.close);

const checkIn = (staff, path, { id }) =>
  staff.post(`${path}/attendance`, { participantIds: [id], attendance: 'checked_in' });

test('keeps a balance due through check-in, and a check-in through paying', async () => {
  const { shop, diver, booking, offering, managerPath } = await paidBooking(server, { kind: 'deposit' });
  expect(await hasAttended(server.db, diver.id, offering.id)).toBe(false);

  await checkIn(await shop.hire(), managerPath, booking.participants[0]);

  expect(await readBooking(diver, booking)).toMatchObject({ status: 'checked_in', balanceMinor: 15_000 });
  expect(await payShare(server, diver, booking, 'balance')).toMatchObject({ status: 'checked_in', balanceMinor: 0 });
  expect(await hasAttended(server.db, diver.id, offering.id)).toBe(true);
});

test('lets a booking go ahead without the card, and holds check-in until staff confirm it', async () => {
  const { shop, diver, booking, managerPath } = await paidBooking(server, { minCertLevel: 2 });
  const [person] = booking.participants;
  const staff = await shop.hire();
  await expect(checkIn(staff, managerPath, person)).rejects.toThrow("Confirm Lead Diver's certification first.");

  const confirm = () => staff.post(`${managerPath}/cert-confirmations`, { participantIds: [person.id] });
  await confirm();
  expect((await staff.get(managerPath)).participants).toMatchObject([
    {
      certStatus: 'confirmed',
      details: { certConfirmation: { by: 'Sam Staff', at: server.clock.now().toISOString() } },
    },
  ]);

  await diver.put(`/api/bookings/${booking.id}/participants/${person.id}`, { name: 'Someone Else' });
  await expect(checkIn(staff, managerPath, person)).rejects.toThrow('certification first');
  await confirm();
  await checkIn(staff, managerPath, person);
});

test("counts only the participant's own card, at the tier or above, while it is not rejected", async () => {
  const { slot } = await publishTrip(server, { minCertLevel: 2 });
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const [low, high] = [(await addCard(ana)).id, (await addCard(ana, { level: 'Rescue' })).id];
  const statusOf = (booking) => booking.participants[0].certStatus;

  expect(statusOf(await holdSeats(ana, slot, [{ certId: low }]))).toBe('needs_confirmation');
  const booking = await holdSeats(ana, slot, [{ certId: high, rentalSizes: { fins: 'L' } }]);
  expect(statusOf(booking)).toBe('met');
  expect(await ana.get('/api/bookings/defaults')).toMatchObject({
    cards: [{ id: high }, { id: low }],
    rentalSizes: { fins: 'L' },
  });
  await expect(holdSeats(ben, slot, [{ certId: high }])).rejects.toThrow('their own wallet');
  await expect(holdSeats(ana, slot, [{}, { certId: high }])).rejects.toThrow('their own wallet');

  await server.db.updateTable('certifications').set({ verifyStatus: 'rejected' }).where('id', '=', high).execute();
  expect(statusOf(await readBooking(ana, booking))).toBe('needs_confirmation');
});

test("refuses to check in an unpaid seat, and hides a booking from another shop's owner", async () => {
  const { shop, slot } = await publishTrip(server);
  const booking = await holdSeats(await server.signUp(), slot);
  const other = await openShop(server);

  await expect(checkIn(shop.owner, `${shop.path}/bookings/${booking.id}`, booking.participants[0])).rejects.toThrow(
    'not been paid',
  );
  const path = `${other.path}/bookings/${booking.id}`;
  await expect(other.owner.get(path)).rejects.toMatchObject({ code: 'not_found' });
  await expect(checkIn(other.owner, path, booking.participants[0])).rejects.toMatchObject({ code: 'not_found' });
});

test('searches, filters and pages bookings, for the shop and for the diver', async () => {
  server.clock.set('2030-06-01T12:00:00Z');
  const { shop, slot: later, addSlot } = await publishTrip(server, { startsInHours: 72 });
  // 22:00 on 1 June in New York.
  const tonight = await addSlot({ startsInHours: 14 });
  const ana = await server.signUp({ displayName: 'Ana' });
  const zoe = await payShare(server, ana, await holdSeats(ana, later, [{ name: "Zoë O'Neil" }]), 'full');
  const [ben, cy] = [await holdSeats(ana, tonight, [{ name: 'Ben' }]), await holdSeats(ana, later, [{ name: 'Cy' }])];

  async function found(query, path = `${shop.path}/bookings`, client = shop.owner, cursor = '') {
    const { items, nextCursor } = await client.get(`${path}?limit=1&${query}${cursor}`);
    return [
      ...items.map(({ id }) => id),
      ...(nextCursor ? await found(query, path, client, `&cursor=${nextCursor}`) : []),
    ];
  }
  expect(await found('when=all')).toEqual([cy.id, ben.id, zoe.id]);
  expect(await found('when=upcoming')).toEqual([ben.id, zoe.id, cy.id]);
  expect(await found("search=ZOE o'ne")).toEqual([zoe.id]);
  expect(await found(`search=${cy.groupCode}`)).toEqual([cy.id]);
  expect(await found(`search=${encodeURIComponent("x' | !y:*")}`)).toEqual([]);
  expect(await found('status=paid')).toEqual([zoe.id]);
  expect(await found('day=2030-06-01')).toEqual([ben.id]);

  server.clock.advance({ days: 1 });
  expect(await found('when=past')).toEqual([ben.id]);
  expect(await found('when=upcoming', '/api/bookings', ana)).toEqual([zoe.id, cy.id]);
});
