import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { befriend, startTestServer, uploadDives } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const draft = { kind: 'social', text: 'Mantas today', visibility: 'community' };
const write = async (user, values) => (await user.post('/api/posts', { ...draft, ...values })).id;
const idsIn = async (user, path) => (await user.get(path)).items.map((post) => post.id);
const twoDivers = () => Promise.all([server.signUp({ displayName: 'Ana' }), server.signUp()]);

test('a post carries its photos, site and dive, and only its author edits or deletes it', async () => {
  const [ana, ben] = await twoDivers();
  const site = await server.db.selectFrom('sites').select(['id', 'name']).executeTakeFirstOrThrow();
  const [dive] = await uploadDives(ana, [{ visibility: 'community' }]);
  const photoId = await ana.uploadPhoto();
  const id = await write(ana, { kind: 'water', photoIds: [photoId], siteId: site.id, diveId: dive.id });
  const path = `/api/posts/${id}`;

  expect(await ben.get(path)).toMatchObject({
    authorId: ana.id,
    author: { displayName: 'Ana' },
    photoUrls: [`/media/${ana.id}/${photoId}.jpg`],
    siteName: site.name,
    dive: { id: dive.id, maxDepthM: 18, startAt: dive.startAt },
    createdAt: server.clock.now().toISOString(),
  });
  // The feed is sent as the database wrote it, and the single post through its schema.
  expect(await ben.get(`/api/posts?siteId=${site.id}`)).toEqual({ items: [await ben.get(path)], nextCursor: null });
  await expect(ben.put(path, draft)).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.delete(path)).rejects.toMatchObject({ code: 'not_found' });

  await ana.put(path, { ...draft, text: 'Eagle rays, in fact' });
  expect(await ben.get(path)).toMatchObject({ text: 'Eagle rays, in fact', edited: true, dive: null });
  expect((await ben.request('GET', `/media/${ana.id}/${photoId}.jpg`)).status).toBe(404);

  await ben.post(`/api/comments/post/${id}`, { text: 'Lucky you' });
  await ana.delete(path);
  await expect(ana.get(path)).rejects.toMatchObject({ code: 'not_found' });
  expect(await server.db.selectFrom('comments').select('id').where('parentId', '=', id).execute()).toEqual([]);
});

test("refuses an empty post, an eleventh photo, and someone else's photo or dive", async () => {
  const [ana, ben] = await twoDivers();
  const [dive] = await uploadDives(ben, [{ visibility: 'public' }]);
  const own = await ana.uploadPhoto();
  const faults = [
    { text: '  ' },
    { photoIds: Array(11).fill(own) },
    { photoIds: [await ben.uploadPhoto()] },
    { diveId: dive.id },
  ];
  for (const values of faults) await expect(write(ana, values)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('sending a post again adds nothing, and keeps its latest audience', async () => {
  const [ana, ben] = await twoDivers();
  const requestId = newId();
  const id = await write(ana, { requestId });
  expect(await write(ana, { requestId, visibility: 'private' })).toBe(id);
  expect(await idsIn(ana, `/api/posts?authorId=${ana.id}`)).toEqual([id]);
  expect(await idsIn(ben, `/api/posts?authorId=${ana.id}`)).toEqual([]);
});

test('a like counts once, and saved posts are listed in the order of saving', async () => {
  const [ana, ben] = await twoDivers();
  const [older, newer] = [await write(ana), await write(ana)];
  await Promise.all([ben, ben, ana].map((user) => user.put(`/api/posts/${older}/like`)));
  for (const id of [newer, older]) await ben.put(`/api/posts/${id}/save`);
  expect(await ben.get(`/api/posts/${older}`)).toMatchObject({ likeCount: 2, liked: true, saved: true });
  expect(await idsIn(ben, '/api/posts?feed=saved')).toEqual([older, newer]);

  await ben.delete(`/api/posts/${older}/like`);
  await ben.delete(`/api/posts/${older}/save`);
  expect(await ben.get(`/api/posts/${older}`)).toMatchObject({ likeCount: 1, liked: false, saved: false });
});

test('a story vanishes everywhere after 24 hours, before any job has run', async () => {
  const [ana, ben] = await twoDivers();
  const stranger = await server.signUp();
  await befriend(ana, ben);
  const photoId = await ana.uploadPhoto();
  const id = await write(ana, { kind: 'story', photoIds: [photoId] });
  const later = await write(stranger, { kind: 'story' });
  await ben.put(`/api/posts/${id}/save`);
  const paths = async () => [
    await idsIn(ben, '/api/stories'),
    await idsIn(ben, '/api/posts?feed=saved'),
    (await ben.request('GET', `/api/posts/${id}`)).status,
    (await ben.request('GET', `/api/comments/post/${id}`)).status,
    (await ben.request('GET', `/media/${ana.id}/${photoId}.jpg`)).status,
  ];

  server.clock.advance({ hours: 23, minutes: 59 });
  expect(await paths()).toEqual([[id, later], [id], 200, 200, 200]);
  expect(await idsIn(ben, '/api/posts')).not.toContain(id);
  server.clock.advance({ minutes: 1 });
  expect(await paths()).toEqual([[], [], 404, 404, 404]);

  await server.runSchedule('posts.expire-stories');
  expect(await server.db.selectFrom('posts').select('id').where('kind', '=', 'story').execute()).toEqual([]);
});

test('a feed read up to a post stays as it was when newer ones arrive', async () => {
  const [ana, ben] = await twoDivers();
  const top = await write(ana);
  const before = await idsIn(ben, '/api/posts');
  const newer = await write(ana);
  expect(await idsIn(ben, `/api/posts?upTo=${top}`)).toEqual(before);
  expect(await ben.get('/api/posts/newest')).toEqual({ id: newer });
});

test('limits how often one diver posts', async () => {
  const ana = await server.signUp();
  await Promise.all(Array.from({ length: 60 }, () => write(ana, { visibility: 'private' })));
  await expect(write(ana)).rejects.toMatchObject({ code: 'rate_limited' });
});
