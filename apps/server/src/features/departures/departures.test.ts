import { bookingInputSchema } from '@scuba-social/core/bookings';
import { dayIn, shiftDay } from '@scuba-social/core/offerings';
import { STARTER_SITES } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { race } from '../../testing/race.ts';
import { book } from '../../workflows/booking/book.ts';
import { holdSeats, paidBooking, partyOf } from '../../workflows/booking/testing/index.ts';
import { departurePath, launchBoat, readManifest } from '../../workflows/dock/testing/index.ts';
import { countTakenSeats } from '../bookings/index.ts';
import { uploadDives } from '../logbook/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { fileReport } from '../reports/testing/index.ts';
import { signatureOf, WAIVER } from '../waivers/testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const [ana, ben] = [await server.signUp(), await server.signUp()];

/** A trip and a course that starts an hour into it, each for 6, and a later trip, all on one boat. */
async function sharedBoat(seats: number) {
  const { shop, slot: trip, addSlot } = await publishTrip(server, { startsInHours: 24 });
  const { slot: course } = await publishTrip(server, { shop, kind: 'course', startsInHours: 25 });
  const later = await addSlot({ startsInHours: 29 });
  return { shop, trip, course, later, boat: await launchBoat(shop, 'Manta', seats, [trip, course, later], ['Sam']) };
}

test('offerings on one boat at the same time share its seats, and a later one has them all again', async () => {
  const { shop, trip, course, later } = await sharedBoat(5);
  await holdSeats(ana, trip, 4);

  await expect(holdSeats(ben, course, 2)).rejects.toThrow('only 1 seat is left');
  await holdSeats(ben, later, 5);
  const from = dayIn(new Date(trip.startAt), shop.timeZone);
  expect(await shop.owner.get(`${shop.path}/calendar?from=${from}&to=${shiftDay(from, 1)}`)).toMatchObject([
    { booked: 4, seatsLeft: 1, boat: { name: 'Manta' }, crew: ['Sam'] },
    { booked: 0, seatsLeft: 1 },
    { booked: 5, seatsLeft: 0 },
  ]);
});

test.each([
  { locks: true, sold: 1 },
  { locks: false, sold: 2 },
])('two offerings race for a boat’s last seat: $sold sold with locks $locks', async ({ locks, sold }) => {
  const { trip, course } = await sharedBoat(1);
  const booking = (slot) => (services) =>
    book(services, ana.id, bookingInputSchema.parse({ slotId: slot.id, participants: partyOf(1) }));

  await race(server.services, { locks }, [booking(trip), booking(course)]);

  const taken = (slot) => countTakenSeats(server.db, slot.id, server.clock.now());
  expect((await taken(trip)) + (await taken(course))).toBe(sold);
});

test('a boat cannot shrink below, or take on more than, those who are booked', async () => {
  const { shop, trip, boat } = await sharedBoat(5);
  const { slot: other } = await publishTrip(server, { shop, startsInHours: 24 });
  await holdSeats(ana, trip, 4);
  await holdSeats(ben, other, 3);
  const assign = (boatId) => shop.owner.put(`${departurePath(shop, other)}/assignment`, { boatId, crew: [] });

  await expect(shop.owner.put(`${shop.path}/boats/${boat.id}`, { name: 'Manta', seats: 3 })).rejects.toThrow(
    '1 seat short',
  );
  await expect(assign(boat.id)).rejects.toThrow('2 seats short');
  await expect(assign((await launchBoat(await openShop(server), 'Theirs', 9, [])).id)).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(shop.owner.delete(`${shop.path}/boats/${boat.id}`)).rejects.toMatchObject({ code: 'conflict' });
});

test('the manifest shows a dive count only while the diver consents, and only for that booking', async () => {
  const { shop, slot, diver, booking, addSlot } = await paidBooking(server, { party: 2 });
  const another = await addSlot({ startsInHours: 300 });
  await holdSeats(diver, another);
  await uploadDives(diver, [{ startAt: '2025-03-01T09:00:00' }, { startAt: '2025-04-01T09:00:00', draft: true }]);
  const [own, guest] = booking.participants.map(({ id }) => `/api/bookings/${booking.id}/participants/${id}`);
  const logOn = async (departure) => (await readManifest(shop, departure)).passengers[0].log;
  expect(await logOn(slot)).toBeNull();

  await diver.put(`${own}/log-consent`, { isGiven: true });
  expect([await logOn(slot), await logOn(another)]).toEqual([
    { stamped: 0, selfLogged: 1, lastDiveOn: '2025-03-01' },
    null,
  ]);

  await diver.put(`${own}/log-consent`, { isGiven: false });
  expect(await logOn(slot)).toBeNull();
  await expect(diver.put(`${guest}/log-consent`, { isGiven: true })).rejects.toMatchObject({ code: 'not_allowed' });
});

test('an emergency contact is set by the payer, and by no stranger', async () => {
  const { shop, slot, diver, booking } = await paidBooking(server);
  const path = `/api/bookings/${booking.id}/participants/${booking.participants[0].id}/emergency-contact`;
  const contact = { name: 'Kim Shore', phone: '+1 305 555 0142' };

  await expect(ben.put(path, contact)).rejects.toMatchObject({ code: 'not_found' });
  await diver.put(path, contact);

  expect((await readManifest(shop, slot)).passengers).toMatchObject([{ emergencyContact: contact }]);
});

test('a diver is not asked again for the contact that they gave on their waiver', async () => {
  const { shop, diver, booking } = await paidBooking(server);
  const signature = signatureOf(await shop.owner.post(`${shop.path}/waiver-forms`, WAIVER));

  await diver.post(`/api/participants/${booking.participants[0].id}/waiver`, signature);

  expect(await diver.get(`/api/bookings/${booking.id}/boarding`)).toMatchObject([
    { emergencyContact: signature.emergencyContact },
  ]);
});

test('a danger is told to the teams that go to the site within 48 hours', async () => {
  const siteId = STARTER_SITES[0].id;
  const soon = await publishTrip(server, { siteId, startsInHours: 47 });
  const late = await publishTrip(server, { siteId, startsInHours: 49 });
  const elsewhere = await publishTrip(server, { startsInHours: 2 });
  const staff = await soon.shop.hire();

  await fileReport(ana, { type: 'safety', severity: 'danger', siteId, text: 'A ghost net' });
  await server.runJobs();

  const alertsOf = async (user) =>
    (await user.get('/api/notifications')).items.filter(({ kind }) => kind === 'danger_report').length;
  expect(await Promise.all([soon.shop.owner, staff, late.shop.owner, elsewhere.shop.owner].map(alertsOf))).toEqual([
    1, 1, 0, 0,
  ]);
});
