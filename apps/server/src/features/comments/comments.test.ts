import { afterAll, expect, test } from 'vitest';
import { transact } from '../../infra/index.ts';
import { startTestServer, type TestUser } from '../../testing/index.ts';
import { reportComments } from '../reports/index.ts';
import { fileReport } from '../reports/testing/index.ts';
import { setCommentHidden } from './service.ts';

const server = await startTestServer();
afterAll(server.close);

async function thread() {
  const [ana, ben, cleo] = [
    await server.signUp({ displayName: 'Ana' }),
    await server.signUp({ displayName: 'Ben' }),
    await server.signUp(),
  ];
  const { id } = await fileReport(ana);
  const path = `/api/comments/report/${id}`;
  const comment = await ben.post(path, { text: ' How deep? ' });
  const countFor = async (user: TestUser) => (await user.get(`/api/reports/${id}`)).commentCount;
  return { ana, ben, cleo, id, path, comment, countFor };
}

const inbox = async (user: TestUser) => (await user.get('/api/notifications')).items;

test('tells the owner of a comment, and earlier commenters of the reply', async () => {
  const { ana, ben, cleo, id, path, countFor } = await thread();
  const { hints } = await cleo.openSocket();
  await ana.post(path, { text: 'At 18 m' });

  expect((await cleo.get(path)).items).toMatchObject([
    { author: { displayName: 'Ana' }, text: 'At 18 m', mayDelete: false },
    { author: { displayName: 'Ben' }, text: 'How deep?' },
  ]);
  expect(await countFor(cleo)).toBe(2);
  expect(await inbox(ana)).toMatchObject([{ title: 'Ben commented on your report', path: `/reports/${id}` }]);
  expect(await inbox(ben)).toMatchObject([{ title: 'Ana replied on their report', body: 'At 18 m' }]);
  await expect.poll(() => hints).toContainEqual({ topic: 'comments', id });
});

test('refuses a blank comment and a visitor', async () => {
  const { ben, path } = await thread();
  await expect(ben.post(path, { text: ' \n' })).rejects.toMatchObject({ fields: { text: 'Write something first.' } });
  await expect(server.signedOut.get(path)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("only its author and the parent's owner delete a comment, and its notification goes with it", async () => {
  const { ana, ben, cleo, path, comment } = await thread();
  const second = await ben.post(path, { text: 'Hello?' });
  await expect(cleo.delete(`/api/comments/${comment.id}`)).rejects.toMatchObject({ code: 'not_found' });
  await ana.delete(`/api/comments/${comment.id}`);
  await ben.delete(`/api/comments/${second.id}`);

  expect((await ana.get(path)).items).toEqual([]);
  expect(await inbox(ana)).toEqual([]);
});

test('a hidden comment shows only to its author', async () => {
  const { ana, ben, path, comment, countFor } = await thread();
  await transact(server.db, (tx) =>
    setCommentHidden(tx, server.services, [reportComments], { ...comment, hidden: true }),
  );

  expect([(await ana.get(path)).items, await countFor(ana), await inbox(ana)]).toEqual([[], 0, []]);
  expect((await ben.get(path)).items).toMatchObject([{ hidden: true }]);
});

test('no comment outlives its parent, even one sent during the deletion', async () => {
  const { ana, ben, id, path } = await thread();
  const comments = () => Array.from({ length: 4 }, () => ben.post(path, { text: 'Still there?' }));
  await Promise.allSettled([...comments(), ana.delete(`/api/reports/${id}`), ...comments()]);

  expect(await server.db.selectFrom('comments').select('id').where('parentId', '=', id).execute()).toEqual([]);
  expect(await inbox(ana)).toEqual([]);
  await expect(ben.get(path)).rejects.toMatchObject({ code: 'not_found' });
});
