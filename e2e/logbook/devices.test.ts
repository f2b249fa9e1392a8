import { makeProfile } from '@scuba-social/core/logbook';
import { aDive, someSamples } from '@scuba-social/core/logbook/testing';
import { photoPath } from '@scuba-social/core/media';
import { blankPhoto, startTestServer } from '@scuba-social/server/testing';
import { afterAll, expect, test } from 'vitest';
import { startNewEpochs } from '../../apps/server/src/features/logbook/index.ts';
import { openDevice } from './device.ts';

const server = await startTestServer();
afterAll(() => server.close());

async function diverWithTwoDevices() {
  const ana = await server.signUp();
  return { ana, phone: await openDevice(server, ana), tablet: await openDevice(server, ana) };
}

/** Reaches the text in that many edits. */
async function writeNotes(device, id, text, edits) {
  for (let left = edits - 1; left >= 0; left--) {
    await device.logbook.change([id], (dive) => ({ ...dive, notes: text + '…'.repeat(left) }));
  }
}

test('an empty device deletes nothing, and takes a long log page by page', async () => {
  const { phone, tablet } = await diverWithTwoDevices();
  await phone.logbook.write({ add: Array.from({ length: 1001 }, () => aDive()) });

  for (const device of [tablet, phone, tablet]) await device.sync();

  expect(await phone.logbook.readAll()).toHaveLength(1001);
  expect(await tablet.logbook.readAll()).toEqual(await phone.logbook.readAll());
});

test('a refused dive shows its reason, blocks no other, and syncs once it is mended', async () => {
  const ana = await server.signUp();
  const fast = await openDevice(server, ana, 10 * 86_400_000);
  const [early, fine] = [aDive({ startAt: fast.account.now().toISOString().slice(0, 19) }), aDive()];
  await fast.logbook.write({ add: [early, fine] });

  await fast.sync();
  expect(await fast.logbook.find(early.id)).toMatchObject({
    syncState: 'error',
    syncError: 'A dive cannot start in the future.',
  });
  expect(await fast.logbook.find(fine.id)).toMatchObject({ syncState: 'synced' });

  await fast.logbook.change([early.id], (dive) => ({ ...dive, startAt: '2026-01-01T09:00:00' }));
  await fast.sync();
  expect(await fast.logbook.find(early.id)).toMatchObject({ syncState: 'synced', rank: 1 });
});

test('a photo is tried four times, stays queued through a restart, and then arrives', async () => {
  const { ana, phone } = await diverWithTwoDevices();
  const id = await phone.account.photos.hold(await blankPhoto().jpeg().toBuffer());
  const dive = aDive({ photos: [{ id, order: 0 }] });
  await phone.logbook.write({ add: [dive] });
  let tries = 0;
  phone.network.nextFault = (url) => (url.includes('/media/') && ++tries ? 'lost request' : 'none');

  await expect(phone.account.photos.uploadQueued()).rejects.toMatchObject({ code: 'unavailable' });
  expect(tries).toBe(4);
  await phone.sync();
  await phone.restart();
  expect(await phone.logbook.find(dive.id)).toMatchObject({ syncState: 'local' });
  expect(await phone.account.unsyncedCount()).toBe(1);

  phone.network.nextFault = () => 'none';
  await phone.sync();
  expect(await phone.logbook.find(dive.id)).toMatchObject({ syncState: 'synced' });
  expect((await ana.request('GET', photoPath(ana.id, id))).status).toBe(200);
});

test('a refused sign-in pauses sync and deletes nothing, not even on a wipe', async () => {
  const { id } = await server.signUp();
  const phone = await openDevice(server, { id, headers: { authorization: 'Bearer ended' } });
  await phone.logbook.write({ add: [aDive()] });

  await phone.sync();
  await phone.account.close({ wipe: true });
  await phone.restart();

  expect(await phone.logbook.list({}, { limit: 5 })).toMatchObject([{ syncState: 'local' }]);
});

test('after a restore, a device gives back the dives, edits and samples that the server lacks', async () => {
  const { ana, phone, tablet } = await diverWithTwoDevices();
  const { summary, packed } = makeProfile(someSamples(), null);
  const [old, recent] = [aDive(), aDive({ startAt: '2026-04-02T09:00:00', profile: summary })];
  await phone.logbook.write({ add: [old, recent], profiles: [packed] });
  await phone.logbook.change([old.id], (dive) => ({ ...dive, notes: 'Written after the backup' }));
  await phone.sync();

  await server.db.deleteFrom('dives').where('id', '=', recent.id).execute();
  await server.db.deleteFrom('diveProfiles').where('userId', '=', ana.id).execute();
  await server.db.updateTable('dives').set({ notes: '', revision: 1 }).where('id', '=', old.id).execute();
  await startNewEpochs(server.db, ana.id);
  await phone.sync();
  await tablet.sync();

  expect(await tablet.logbook.readAll()).toEqual([{ ...old, notes: 'Written after the backup' }, recent]);
  expect((await tablet.logbook.readSamples([packed.id])).get(packed.id)).toHaveLength(271);
});

test.each([
  [1, 1],
  [3, 1],
  [1, 3],
])('%i edits that a restore lost and %i made since hide neither', async (lost, since) => {
  const { ana, phone, tablet } = await diverWithTwoDevices();
  const dive = aDive();
  await phone.logbook.write({ add: [dive] });
  for (const device of [phone, tablet]) await device.sync();
  await writeNotes(phone, dive.id, 'After the backup', lost);
  await phone.sync();

  await server.db.updateTable('dives').set({ notes: '', revision: 1 }).where('id', '=', dive.id).execute();
  await startNewEpochs(server.db, ana.id);
  await writeNotes(tablet, dive.id, 'After the restore', since);
  for (const device of [tablet, phone, tablet]) await device.sync();

  expect(await tablet.logbook.readAll()).toMatchObject([
    { notes: 'After the backup', displaced: [{ values: { notes: 'After the restore' } }] },
  ]);
});

test('a dive edited offline outlives its deletion for good on another device', async () => {
  const { phone, tablet } = await diverWithTwoDevices();
  const dive = aDive();
  await phone.logbook.write({ add: [dive] });
  for (const device of [phone, tablet]) await device.sync();

  await phone.logbook.bin([dive.id]);
  await phone.logbook.purge([dive.id]);
  await tablet.logbook.change([dive.id], (current) => ({ ...current, notes: 'Worth keeping' }));
  for (const device of [phone, tablet, phone]) await device.sync();

  expect(await phone.logbook.readAll()).toMatchObject([{ notes: 'Worth keeping', binned: false }]);
});
