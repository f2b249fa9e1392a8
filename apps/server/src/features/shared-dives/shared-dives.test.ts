import { newId } from '@scuba-social/core/common';
import { diffDives } from '@scuba-social/core/logbook';
import { anOrigin, aTank, someSamples } from '@scuba-social/core/logbook/testing';
import { afterAll, expect, test } from 'vitest';
import { befriend, startTestServer, uploadDives } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

async function twoFriends() {
  const [ana, ben] = [await server.signUp({ displayName: 'Ana' }), await server.signUp({ displayName: 'Ben' })];
  await befriend(ana, ben);
  return [ana, ben];
}
const asBuddy = (user) => ({ id: newId(), name: 'Buddy', userId: user.id });
const sync = (user, mutations = []) => user.post('/api/sync', { epoch: null, cursor: 0, units: 'metric', mutations });
const edit = (user, dive, values) =>
  sync(user, [
    { id: newId(), version: 1, type: 'edit', diveId: dive.id, edit: diffDives(dive, { ...dive, ...values }) },
  ]);
const tagsOf = async (user) => (await user.get('/api/dive-tags')).items;
const tagNoticesOf = async (user) =>
  (await user.get('/api/notifications')).items.filter(({ kind }) => kind === 'buddy_tag');

test("reads a dive under the specification's names, keeping its number, serial and position from others", async () => {
  const [ana, ben] = await twoFriends();
  const photoId = await ana.uploadPhoto();
  const [, dive] = await uploadDives(ana, [
    { startAt: '2026-03-01T09:00:00' },
    {
      visibility: 'friends',
      position: { lat: 7.1357, lng: 134.2 },
      tanks: [aTank({ o2Pct: 32 })],
      photos: [{ id: photoId, order: 0 }],
      buddies: [asBuddy(ben), { id: newId(), name: 'Not On The App', userId: null }],
      origins: [anOrigin()],
      samples: someSamples({ count: 3 }),
    },
  ]);

  const shared = {
    userId: ana.id,
    durationMin: 45,
    gas: 'Nitrox 32',
    buddyIds: [ben.id],
    photoUrls: [`/media/${ana.id}/${photoId}.jpg`],
  };
  expect(await ana.get(`/api/dives/${dive.id}`)).toMatchObject({ ...shared, number: 2, computerSerial: 'A1' });
  const seen = await ben.get(`/api/dives/${dive.id}`);
  expect(seen).toMatchObject({ ...shared, number: null, computerSerial: null });
  expect(JSON.stringify(seen)).not.toMatch(/7\.1357|Not On The App/);
  expect((await ben.get(`/api/dives/${dive.id}/samples`)).samples[1]).toEqual({ tSec: 1350, depthM: 18, tempC: 24 });
});

test("pages someone's dives by their start", async () => {
  const [ana, ben] = await twoFriends();
  const days = ['02', '03', '01'];
  await uploadDives(
    ana,
    days.map((day) => ({ startAt: `2026-03-${day}T09:00:00`, siteName: day, visibility: 'friends' })),
  );
  const first = await ben.get(`/api/people/${ana.id}/dives?limit=2`);
  const second = await ben.get(`/api/people/${ana.id}/dives?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((dive) => dive.siteName)).toEqual(['03', '02', '01']);
  expect(second.nextCursor).toBeNull();
});

test('naming someone who is not a friend saves the dive as it is, and tags nobody', async () => {
  const [ana, stranger] = [await server.signUp(), await server.signUp()];
  const [dive] = await uploadDives(ana, [
    { visibility: 'public', buddies: [asBuddy(stranger), asBuddy({ id: newId() })] },
  ]);

  expect((await sync(ana)).changes).toMatchObject([{ dive: { buddies: dive.buddies } }]);
  expect([await tagsOf(stranger), await tagNoticesOf(stranger)]).toEqual([[], []]);
  expect(await stranger.get(`/api/dives/${dive.id}`)).toMatchObject({ buddyIds: [] });
  await expect(stranger.post(`/api/dives/${dive.id}/copy`)).rejects.toMatchObject({ code: 'not_allowed' });
});

test('a tagged friend is told once, and can copy the dive only when they may see it', async () => {
  const [ana, ben] = await twoFriends();
  const values = { notes: 'Mine', tanks: [aTank()], buddies: [asBuddy(ben)], samples: someSamples() };
  const [dive] = await uploadDives(ana, [values]);
  expect(await tagsOf(ben)).toMatchObject([{ id: dive.id, owner: { id: ana.id }, dive: null }]);
  await expect(ben.post(`/api/dives/${dive.id}/copy`)).rejects.toMatchObject({ code: 'not_found' });

  await edit(ana, dive, { visibility: 'friends' });
  const copy = await ben.post(`/api/dives/${dive.id}/copy`);

  expect(await ben.post(`/api/dives/${dive.id}/copy`)).toEqual(copy);
  expect(await tagNoticesOf(ben)).toMatchObject([{ title: 'Ana tagged you as a buddy' }]);
  expect(await tagsOf(ben)).toMatchObject([{ copyId: copy.id }]);
  expect((await sync(ben)).changes).toMatchObject([
    { dive: { id: copy.id, maxDepthM: 18, visibility: 'private', notes: '', tanks: [], buddies: [{ name: 'Ana' }] } },
  ]);
  expect(await ben.get(`/api/dives/${copy.id}/samples`)).toEqual(await ana.get(`/api/dives/${dive.id}/samples`));
});

test('a removed tag cannot be put back', async () => {
  const [ana, ben] = await twoFriends();
  const [dive] = await uploadDives(ana, [{ visibility: 'friends', buddies: [asBuddy(ben)] }]);
  await ben.delete(`/api/dives/${dive.id}/tag`);
  await edit(ana, dive, { buddies: [] });
  await edit(ana, { ...dive, buddies: [] }, { buddies: [asBuddy(ben)] });

  expect(await tagsOf(ben)).toEqual([]);
  expect(await ana.get(`/api/dives/${dive.id}`)).toMatchObject({ buddyIds: [] });
});

test('taking a buddy off a dive withdraws the tag and its notification', async () => {
  const [ana, ben] = await twoFriends();
  const [dive] = await uploadDives(ana, [{ buddies: [asBuddy(ben)] }]);
  await edit(ana, dive, { buddies: [] });
  expect([await tagsOf(ben), await tagNoticesOf(ben)]).toEqual([[], []]);
});
