import { newId, shiftWallClock } from '@scuba-social/core/common';
import { describeBookedOn, findBoardingRefusal, passCode, resolveScan } from '@scuba-social/core/departures';
import { makeImportedDive, mergeIntoStamped, planImport } from '@scuba-social/core/logbook';
import { startTestServer } from '@scuba-social/server/testing';
import { afterAll, expect, test } from 'vitest';
import { manifestsModuleFor } from '../../apps/app/src/features/dock/store/manifests.ts';
import { addCard } from '../../apps/server/src/features/certifications/testing/index.ts';
import { uploadDives } from '../../apps/server/src/features/logbook/testing/index.ts';
import { publishTrip } from '../../apps/server/src/features/offerings/testing/index.ts';
import { signatureOf, WAIVER } from '../../apps/server/src/features/waivers/testing/index.ts';
import { paidBooking } from '../../apps/server/src/workflows/booking/testing/index.ts';
import {
  boatDive,
  checkIn,
  departurePath,
  launchBoat,
  readManifest,
  sendActions,
} from '../../apps/server/src/workflows/dock/testing/index.ts';
import { openDevice } from '../logbook/device.ts';

const server = await startTestServer();
afterAll(server.close);

const manifestsModule = manifestsModuleFor(() => true);

/** A paid booking on a boat that leaves in two hours, and a member of staff whose device has synced. */
async function morning(options = {}) {
  const trip = await paidBooking(server, { startsInHours: 2, ...options });
  const staff = await trip.shop.hire();
  const device = await openDevice(server, staff, 0, [manifestsModule]);
  await device.sync();
  const store = () => device.account.service(manifestsModule);
  const stamped = (deed) => ({ id: newId(), slotId: trip.slot.id, at: server.clock.now().toISOString(), ...deed });
  return {
    ...trip,
    staff,
    device,
    read: () => store().read(trip.shop.id),
    record: (...deeds) => store().record(trip.shop.id, deeds.map(stamped)),
  };
}

test('with no signal, a diver from boat A who is scanned at boat B is "Booked on A"', async () => {
  const { shop, slot, diver, booking, device, read, record } = await morning();
  const { slot: other } = await publishTrip(server, { shop, startsInHours: 2 });
  await launchBoat(shop, 'A', 8, [slot]);
  await launchBoat(shop, 'B', 8, [other]);
  const card = await addCard(diver);
  await device.sync();
  await device.restart();
  const [a, b] = (await read()).map(({ manifest }) => manifest);

  for (const code of [card.qrToken, passCode(booking.participants[0].id)]) {
    const scan = resolveScan(code, b, [a]);
    expect([scan.outcome, describeBookedOn(scan.departure)]).toEqual(['elsewhere', 'Booked on A']);
    expect(resolveScan(code, a, [b]).outcome).toBe('here');
  }
  expect(resolveScan((await addCard(await server.signUp())).qrToken, b, [a])).toEqual({ outcome: 'unknown' });
  expect(JSON.stringify(a)).not.toContain(card.qrToken);

  await record({ type: 'card_scan', participantId: a.passengers[0].id, digest: a.passengers[0].cardDigests[0] });
  await device.sync();
  expect((await diver.get('/api/notifications')).items).toContainEqual(
    expect.objectContaining({ kind: 'card_scanned' }),
  );
});

test('what is done offline survives a restart and a lost reply, once, with who and when', async () => {
  const { shop, slot, booking, managerPath, device, read, record } = await morning({ party: 2 });
  const [lead, guest] = booking.participants;
  const at = server.clock.now().toISOString();
  await record(checkIn(lead), checkIn(guest), { type: 'roll_call', afterDive: 0, present: [lead], missing: [guest] });
  await device.restart();
  server.clock.advance({ minutes: 30 });

  device.network.nextFault = (url) => (url.endsWith('/manifests/sync') ? 'lost reply' : 'none');
  await device.sync();
  await shop.owner.post(`${managerPath}/attendance`, { participantIds: [guest.id], attendance: 'no_show' });
  device.network.nextFault = () => 'none';
  await device.sync();

  expect(await readManifest(shop, slot)).toMatchObject({
    passengers: [{ attendance: 'checked_in', attendanceBy: { name: 'Sam Staff', at } }, { attendance: 'no_show' }],
    rollCalls: [{ byName: 'Sam Staff', at, present: [{ name: 'Lead Diver' }], missing: [{ name: 'Guest 1' }] }],
  });
  expect(await read()).toMatchObject([{ unsent: [], refusals: [] }]);
});

test('a check-in for a seat that was cancelled meanwhile shows its reason and blocks no other', async () => {
  const { shop, booking, managerPath, device, read, record } = await morning({ party: 2 });
  const [lead, guest] = booking.participants;
  await record(checkIn(guest), checkIn(lead));
  await shop.owner.post(`${managerPath}/cancellation`, { participantIds: [guest.id] });

  await device.sync();

  expect(await read()).toMatchObject([
    {
      manifest: { passengers: [{ attendance: 'checked_in' }] },
      refusals: [{ reason: "Guest 1's seat was cancelled." }],
    },
  ]);
});

test('the device and the server refuse the same check-ins, in the same words', async () => {
  const { shop, slot, diver, booking } = await paidBooking(server, { minCertLevel: 2 });
  const [lead] = booking.participants;
  const form = await shop.owner.post(`${shop.path}/waiver-forms`, WAIVER);
  const { participants } = (await paidBooking(server)).booking;
  await diver.post(`/api/participants/${lead.id}/waiver`, signatureOf(form, { answers: [true, false] }));

  for (const reason of ["Confirm Lead Diver's certification first.", 'Lead Diver: Needs a doctor’s clearance.']) {
    const manifest = await readManifest(shop, slot);
    expect(findBoardingRefusal(manifest, manifest.passengers[0])).toBe(reason);
    expect(await sendActions(shop, slot, [checkIn(lead), { type: 'certification', participantId: lead.id }])).toEqual([
      reason,
    ]);
  }
  const inManager = { participantIds: [lead.id], attendance: 'checked_in' };
  await expect(shop.owner.post(`${shop.path}/bookings/${booking.id}/attendance`, inManager)).rejects.toThrow(
    'clearance',
  );
  expect(await sendActions(shop, slot, participants.map(checkIn))).toHaveLength(1);
});

test('manifests leave the device when the membership ends', async () => {
  const { shop, staff, booking, device, read, record } = await morning();
  await record(checkIn(booking.participants[0]));
  await shop.owner.delete(`${shop.path}/members/${staff.id}`);

  await device.sync();

  expect([await read(), await device.account.unsyncedCount()]).toEqual([[], 0]);
});

test('a manifest leaves the device a day after the departure, with no signal too, but not before it is synced', async () => {
  const [idle, busy] = [await morning(), await morning()];
  await busy.record(checkIn(busy.booking.participants[0]));
  server.clock.advance({ hours: 31 });

  for (const { device } of [idle, busy]) await device.restart();
  await expect.poll(idle.read).toEqual([]);
  expect(await busy.read()).toHaveLength(1);

  await busy.device.sync();
  expect(await busy.read()).toEqual([]);
  expect((await readManifest(busy.shop, busy.slot)).passengers).toMatchObject([{ attendance: 'checked_in' }]);
});

/** A departure with two dives that was closed with its one diver aboard, and that diver's device. */
async function closedDeparture({ isAboard = true, satOut = false } = {}) {
  const trip = await paidBooking(server, { startsInHours: 1 });
  const { shop, slot, diver, booking } = trip;
  const first = boatDive(slot);
  const satOutIds = satOut ? [booking.participants[0].id] : [];
  const dives = [first, boatDive(slot, { startAt: shiftWallClock(first.startAt, 3_600), satOutIds })];
  const close = () => shop.owner.post(`${departurePath(shop, slot)}/closing`, { dives });
  if (isAboard) await sendActions(shop, slot, booking.participants.map(checkIn));
  await expect(close()).rejects.toThrow('has not left yet');
  server.clock.advance({ hours: 4 });
  await close();
  await expect(close()).rejects.toThrow('already closed');
  const device = await openDevice(server, diver);
  const log = () => device.sync().then(() => device.logbook.readAll());
  return { ...trip, device, log, first };
}

test('closing gives a diver who was aboard a private, stamped draft of each dive that they made', async () => {
  const { shop, log, first } = await closedDeparture({ satOut: true });

  expect(await log()).toMatchObject([
    {
      ...{ draft: true, visibility: 'private', siteName: 'Molasses Reef', startAt: first.startAt, durationS: 2_700 },
      ...{ waterTempC: 26, stamp: { operatorId: shop.id, operatorName: 'Lantern Divers', guide: 'Sam' } },
    },
  ]);
});

test('a check-in that arrives after the closing still gets the dives, and undoing it takes the stamps back', async () => {
  const { shop, slot, booking, log } = await closedDeparture({ isAboard: false });
  const arrival = checkIn(booking.participants[0]);
  expect(await log()).toEqual([]);

  await sendActions(shop, slot, [arrival, arrival]);
  expect((await log()).map(({ stamp }) => stamp?.guide)).toEqual(['Sam', 'Sam']);

  await sendActions(shop, slot, [{ ...arrival, attendance: 'no_show' }]);
  expect((await log()).map(({ stamp }) => stamp)).toEqual([null, null]);
});

test('notes keep a stamp; another date or site drops it for good; and no device can make one', async () => {
  const { diver, device, log } = await closedDeparture();
  const [first, second] = await log();
  await device.logbook.change([first.id, second.id], (dive) => ({
    ...dive,
    notes: 'A turtle',
    maxDepthM: 18,
    draft: false,
  }));
  expect((await log()).map(({ stamp }) => stamp)).toEqual([first.stamp, second.stamp]);

  await device.logbook.change([first.id], (dive) => ({ ...dive, startAt: shiftWallClock(dive.startAt, -86_400) }));
  await device.logbook.change([second.id], (dive) => ({ ...dive, siteName: 'Blue Hole' }));
  expect((await device.logbook.readAll()).map(({ stamp }) => stamp)).toEqual([null, null]);
  await device.sync();
  await device.logbook.change([second.id], () => second);
  await uploadDives(diver, [{ startAt: '2025-01-01T09:00:00', stamp: first.stamp }]);

  expect((await log()).map(({ stamp }) => stamp)).toEqual([null, null, null]);
});

test('a later computer download merges into the draft, which keeps its site and its stamp', async () => {
  const { device, log } = await closedDeparture({ satOut: true });
  const [draft] = await log();
  const samples = [0, 21.5, 0].map((depthM, index) => ({ timeS: index * 1_440, depthM }));
  const startAt = shiftWallClock(draft.startAt, 240);
  const download = makeImportedDive({ startAt, durationS: 2_880, maxDepthM: 21.5, computerSerial: 'A1', samples });
  const context = { importId: newId(), log: [draft], now: server.clock.now(), units: 'metric' as const };
  const planned = [...planImport([[download]], context)];

  await device.logbook.write({
    ...mergeIntoStamped(planned, context),
    profiles: planned.map(({ profile }) => profile),
  });

  expect(await log()).toMatchObject([
    {
      id: draft.id,
      startAt,
      maxDepthM: 21.5,
      siteName: 'Molasses Reef',
      stamp: draft.stamp,
      profile: { sampleCount: 3 },
    },
  ]);
});
