import { newId, newToken } from '@scuba-social/core/common';
import { diffDives } from '@scuba-social/core/logbook';
import { aDive, anOrigin } from '@scuba-social/core/logbook/testing';
import { photoPath } from '@scuba-social/core/media';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.close());

const create = (dive) => ({ id: newId(), version: 1, type: 'create', diveId: dive.id, dive });
const edit = (dive, values) => ({
  id: newId(),
  version: 1,
  type: 'edit',
  diveId: dive.id,
  edit: diffDives(dive, { ...dive, ...values }),
});
const sync = (user, mutations = [], { epoch = null, cursor = 0 } = {}) =>
  user.post('/api/sync', { epoch, cursor, units: 'metric', mutations });
const statusesOf = ({ results }) => results.map(({ status }) => status);

test('applies a mutation once, however often it is sent', async () => {
  const ana = await server.signUp();
  const dive = aDive();
  const first = edit(dive, { notes: 'First' });
  await sync(ana, [create(dive), first, edit({ ...dive, notes: 'First' }, { notes: 'Second' })]);

  const again = await sync(ana, [first]);

  expect(statusesOf(again)).toEqual(['duplicate']);
  expect(again.changes).toMatchObject([{ revision: 3, dive: { notes: 'Second', displaced: [] } }]);
});

test('a rejected or malformed mutation blocks its own dive and no other', async () => {
  const ana = await server.signUp();
  const [bad, good] = [aDive({ maxDepthM: 10, avgDepthM: 12 }), aDive()];

  const reply = await sync(ana, [
    create(bad),
    edit(bad, { notes: 'x' }),
    create(aDive({ notes: 'a\0' })),
    create(good),
  ]);

  expect(statusesOf(reply)).toEqual(['rejected', 'rejected', 'rejected', 'applied']);
  expect(reply.results[0].reason).toBe('Average depth cannot be deeper than max depth.');
  expect(reply.changes.map(({ dive }) => dive)).toEqual([good]);
});

test("nobody can write or read another diver's dive or profile by its id", async () => {
  const [ana, eve] = [await server.signUp(), await server.signUp()];
  const [dive, profileId] = [aDive(), newId()];
  await sync(ana, [create(dive)]);
  await ana.put('/api/dive-profiles', { profiles: [{ id: profileId, data: 'AQAA' }] });

  for (const mutation of [create(dive), edit(dive, { notes: 'Mine' }), { ...create(dive), type: 'purge' }]) {
    expect(await sync(eve, [mutation])).toMatchObject({ results: [{ status: 'rejected' }], changes: [] });
  }
  expect(await eve.post('/api/dive-profiles/download', { ids: [profileId] })).toEqual({ profiles: [] });
  expect((await sync(ana)).changes).toMatchObject([{ revision: 1, dive }]);
});

test("a second device's copy of a computer dive is a duplicate, whose edits reach the first", async () => {
  const ana = await server.signUp();
  const first = aDive({ origins: [anOrigin()] });
  const copy = aDive({ origins: [anOrigin({ startAt: '2026-04-01T09:01:00' })] });
  const next = aDive({ origins: [anOrigin({ startAt: '2026-04-01T09:01:01' })] });
  await sync(ana, [create(first)]);

  expect(statusesOf(await sync(ana, [create(copy), create(next)]))).toEqual(['duplicate', 'applied']);
  const { changes } = await sync(ana, [edit(copy, { notes: 'Mantas', binned: true })]);

  expect(Object.fromEntries(changes.map(({ id, dive }) => [id, dive]))).toEqual({
    [first.id]: { ...first, notes: 'Mantas' },
    [copy.id]: null,
    [next.id]: next,
  });
});

test('a copy that cannot be joined to its dive is refused, so that its photos are not lost', async () => {
  const ana = await server.signUp();
  const [first, copy] = [12, 9].map((length) =>
    aDive({ origins: [anOrigin()], photos: Array.from({ length }, (_, order) => ({ id: newToken(), order })) }),
  );

  const { results, changes } = await sync(ana, [create(first), create(copy)]);

  expect(results[1]).toMatchObject({ status: 'rejected', reason: expect.stringContaining('up to 20 photos') });
  expect(changes.map(({ dive }) => dive)).toEqual([first]);
});

test.each([
  ['a bare copy', 'public', (copy) => [create(copy)]],
  ['deleting the copy', 'public', (copy) => [create(copy), edit(copy, { binned: true })]],
  ['a copy with notes', 'private', (copy) => [create({ ...copy, notes: 'I panicked' })]],
  ['notes added to the copy', 'private', (copy) => [create(copy), edit(copy, { notes: 'I panicked' })]],
])('%s leaves a public dive %s', async (_, visibility, mutationsOf) => {
  const ana = await server.signUp();
  const shared = aDive({ origins: [anOrigin()], visibility: 'public' });

  const { changes } = await sync(ana, [create(shared), ...mutationsOf(aDive({ origins: [anOrigin()] }))]);

  expect(changes.find(({ id }) => id === shared.id).dive.visibility).toBe(visibility);
});

test('a draft from the year 0 is refused on its own, and the earliest and latest years are kept', async () => {
  const ana = await server.signUp();
  const drafts = ['0000', '0001', '9999'].map((year) => {
    const startAt = `${year}-01-01T00:00:00`;
    return aDive({ draft: true, startAt, origins: [anOrigin({ startAt })] });
  });

  const reply = await sync(ana, drafts.map(create));

  expect(statusesOf(reply)).toEqual(['rejected', 'applied', 'applied']);
  expect(reply.changes.map(({ dive }) => dive)).toEqual(drafts.slice(1));
});

test('a reader that follows the cursor misses nothing while a dozen writers race', async () => {
  const ana = await server.signUp();
  const seen = new Set();
  let progress = await sync(ana);
  const read = async () => {
    progress = await sync(ana, [], progress);
    for (const { id } of progress.changes) seen.add(id);
  };
  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 12 }, async () => {
      for (let round = 0; round < 5; round++) await sync(ana, [create(aDive())], progress);
    }),
  ).finally(() => {
    writing = false;
  });

  while (writing) await read();
  await writers;
  await read();

  expect(seen.size).toBe(60);
});

test('a device that is ahead of the server gets a new epoch, and nothing of its is applied yet', async () => {
  const ana = await server.signUp();
  const { epoch } = await sync(ana, [create(aDive())]);

  const reply = await sync(ana, [create(aDive())], { epoch, cursor: 7 });

  expect(reply.epoch).not.toBe(epoch);
  expect(reply).toMatchObject({ results: [], cursor: 1, changes: [{ revision: 1 }] });
});

test("shows a dive's photo to others only while the dive is shared with them", async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const id = await ana.uploadPhoto();
  const statuses = [];
  let dive = aDive({ photos: [{ id, order: 0 }] });
  await sync(ana, [create(dive)]);
  // Naming another diver's photo on one's own dive gives no access to it.
  await sync(ben, [create(aDive({ photos: dive.photos, visibility: 'public' }))]);

  for (const change of [
    { notes: 'Private' },
    { visibility: 'community' },
    { draft: true },
    { draft: false, binned: true },
  ]) {
    await sync(ana, [edit(dive, change)]);
    dive = { ...dive, ...change };
    statuses.push((await ben.request('GET', photoPath(ana.id, id))).status);
  }

  expect(statuses).toEqual([404, 200, 404, 404]);
});

test('empties the bin after 30 days, leaving a tombstone and no profile', async () => {
  const ana = await server.signUp();
  const dive = aDive({ binned: true, profile: { id: newId(), sampleCount: 1, avgDepthM: null, sparkline: '' } });
  await ana.put('/api/dive-profiles', { profiles: [{ id: dive.profile.id, data: 'AQAA' }] });
  const progress = await sync(ana, [create(dive)]);

  server.clock.advance({ days: 29 });
  await server.runSchedule('logbook.empty-bins');
  expect((await sync(ana, [], progress)).changes).toEqual([]);
  server.clock.advance({ days: 1 });
  await server.runSchedule('logbook.empty-bins');

  expect((await sync(ana, [], progress)).changes).toMatchObject([{ id: dive.id, dive: null }]);
  expect(await ana.post('/api/dive-profiles/download', { ids: [dive.profile.id] })).toEqual({ profiles: [] });
});

test('recognises a repeated mutation for over a year, and then forgets its id', async () => {
  const ana = await server.signUp();
  await sync(ana, [create(aDive())]);
  const remembered = async (days) => {
    server.clock.set(new Date());
    server.clock.advance({ days });
    await server.runSchedule('logbook.sweep-mutations');
    return server.db.selectFrom('syncMutations').select('id').where('userId', '=', ana.id).execute();
  };

  expect(await remembered(399)).toHaveLength(1);
  expect(await remembered(401)).toEqual([]);
});

test('refuses a profile that could not be read back', async () => {
  const ana = await server.signUp();
  await expect(ana.put('/api/dive-profiles', { profiles: [{ id: newId(), data: 'Reef' }] })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
