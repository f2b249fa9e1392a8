import { MAX_FRIEND_REQUESTS_A_DAY } from '@scuba-social/core/people';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { befriend } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const divers = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const ask = (from, to) => from.post(`/api/people/${to.id}/friend-request`);
const friendIdsOf = async ({ id }) =>
  (await server.db.selectFrom('friendships').select('friendId').where('userId', '=', id).execute()).map(
    (row) => row.friendId,
  );

test('a request makes two people friends once its recipient accepts, and either can end it', async () => {
  const [ana, ben] = await divers(2);
  const request = await ask(ana, ben);
  expect(request).toMatchObject({ fromId: ana.id, toId: ben.id, status: 'pending' });
  expect(await ask(ana, ben)).toEqual(request);
  await expect(ana.post(`/api/people/${ben.id}/friend-request/accept`)).rejects.toMatchObject({ code: 'not_found' });

  await ben.post(`/api/people/${ana.id}/friend-request/accept`);
  expect([await friendIdsOf(ana), await friendIdsOf(ben)]).toEqual([[ben.id], [ana.id]]);

  await ben.delete(`/api/friends/${ana.id}`);
  expect([await friendIdsOf(ana), await friendIdsOf(ben)]).toEqual([[], []]);
});

test('requests that cross become a friendship, even at the same moment', async () => {
  const [ana, ben] = await divers(2);
  const answers = await Promise.all([ask(ana, ben), ask(ben, ana)]);
  expect(answers.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
  expect(await friendIdsOf(ana)).toEqual([ben.id]);
});

test('a declined or withdrawn request cannot be accepted', async () => {
  const [ana, ben, cas] = await divers(3);
  await Promise.all([ask(ben, ana), ask(cas, ana)]);
  await ana.post(`/api/people/${ben.id}/friend-request/decline`);
  await cas.delete(`/api/people/${ana.id}/friend-request`);
  for (const { id } of [ben, cas]) {
    await expect(ana.post(`/api/people/${id}/friend-request/accept`)).rejects.toMatchObject({ code: 'not_found' });
  }
});

test('a block ends the friendship and stops requests both ways, until the blocker lifts it', async () => {
  const [ana, ben] = await divers(2);
  await befriend(ana, ben);
  await ana.put(`/api/blocks/${ben.id}`);
  await ben.delete(`/api/blocks/${ana.id}`);

  expect(await friendIdsOf(ben)).toEqual([]);
  await expect(ask(ben, ana)).rejects.toMatchObject({ code: 'not_found' });
  await expect(ask(ana, ben)).rejects.toMatchObject({ code: 'not_found' });

  await ana.delete(`/api/blocks/${ben.id}`);
  expect(await ask(ben, ana)).toMatchObject({ status: 'pending' });
});

test('nobody befriends or blocks themselves', async () => {
  const [ana] = await divers(1);
  await expect(ask(ana, ana)).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(ana.put(`/api/blocks/${ana.id}`)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('50 requests go out in a rolling 24 hours, withdrawn and simultaneous ones included', async () => {
  const [ana, first, ...others] = await divers(MAX_FRIEND_REQUESTS_A_DAY + 4);
  await ask(ana, first);
  await ana.delete(`/api/people/${first.id}/friend-request`);
  server.clock.advance({ hours: 23 });

  const answers = await Promise.allSettled(others.map((other) => ask(ana, other)));
  const refused = others.filter((_, at) => answers[at].status === 'rejected');
  expect(refused).toHaveLength(3);

  server.clock.advance({ hours: 1 });
  await server.runSchedule('people.sweep-requests');
  await ask(ana, refused[0]);
  await expect(ask(ana, refused[1])).rejects.toMatchObject({ code: 'rate_limited' });
});
