import { afterAll, expect, test } from 'vitest';
import { befriend, startTestServer, uploadDives } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const named = (displayName) => server.signUp({ displayName });
const search = async (user, q) =>
  (await user.get(`/api/people?${new URLSearchParams({ q })}`)).items.map((person) => person.displayName);

test('finds people by the start of any word, whatever the case and accents, and friends first', async () => {
  const [ana, soren, sorrel] = await Promise.all(['Ana', "Søren O'Neill", 'Sorrel Quist', 'Дарья Волкова'].map(named));
  await server.signUp({ displayName: 'Sorin Unfinished', onboarded: false });
  await befriend(ana, sorrel);

  expect(await search(ana, 'SOR')).toEqual(['Sorrel Quist', "Søren O'Neill"]);
  expect(await search(ana, ' oneill  sö')).toEqual(["Søren O'Neill"]);
  expect(await search(ana, 'волк')).toEqual(['Дарья Волкова']);
  expect(await search(ana, "%' | !:* \\")).toEqual([]);

  await soren.patch('/api/me', { displayName: 'Zed Marlin' });
  expect([await search(ana, 'soren'), await search(ana, 'marl')]).toEqual([[], ['Zed Marlin']]);
});

test('lists requests both ways, and tells each side in turn', async () => {
  const [ana, ben, cas] = await Promise.all(['Ana', 'Ben', 'Cas'].map(named));
  const titles = async (user) => (await user.get('/api/notifications')).items.map((item) => item.title);
  await ben.post(`/api/people/${ana.id}/friend-request`);
  await ana.post(`/api/people/${cas.id}/friend-request`);
  expect(await ana.get('/api/friend-requests')).toMatchObject({
    received: [{ id: ben.id, relation: 'request_received' }],
    sent: [{ id: cas.id, relation: 'request_sent' }],
  });
  expect(await titles(cas)).toEqual(['Ana wants to be friends']);

  await ana.post(`/api/people/${ben.id}/friend-request/accept`);
  await ana.delete(`/api/people/${cas.id}/friend-request`);
  expect(await ana.get('/api/friends')).toMatchObject({ items: [{ id: ben.id, relation: 'friend' }] });
  expect([await titles(ben), await titles(cas)]).toEqual([['Ana accepted your friend request'], []]);
});

test('a profile counts only the dives and friends that the viewer may see, and gives no position', async () => {
  const ana = await server.signUp({ lat: 7.34, lng: 134.48, region: 'Koror, Palau' });
  const [ben, cas, dev] = await Promise.all(['Ben', 'Cas', 'Dev'].map(named));
  for (const pair of [
    [ana, cas],
    [ben, cas],
    [ana, dev],
  ])
    await befriend(...pair);
  await dev.put(`/api/blocks/${ben.id}`);
  await uploadDives(ana, [
    { visibility: 'public', maxDepthM: 18 },
    { visibility: 'private', maxDepthM: 40 },
    { visibility: 'public', maxDepthM: 50, draft: true },
    { visibility: 'public', maxDepthM: 60, binned: true },
  ]);

  const profile = await ben.get(`/api/people/${ana.id}`);
  expect(profile).toMatchObject({ friendCount: 1, mutualFriendCount: 1, region: 'Koror, Palau' });
  expect(profile.statistics).toEqual({ diveCount: 1, bottomTimeMin: 45, deepestM: 18 });
  expect(JSON.stringify(profile)).not.toMatch(/134\.48|example\.com/);
  expect(await dev.get('/api/blocks')).toMatchObject({ items: [{ id: ben.id }] });
});
