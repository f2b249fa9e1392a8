import { newId, VISIBILITIES } from '@scuba-social/core/common';
import { someSamples } from '@scuba-social/core/logbook/testing';
import { photoPath } from '@scuba-social/core/media';
import { NEW_POSTS_TOPIC } from '@scuba-social/core/posts';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { befriend, startTestServer, uploadDives } from '../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;
const { id: siteId } = await db.selectFrom('sites').select('id').executeTakeFirstOrThrow();

const LEVELS = [...VISIBILITIES, 'hidden'];
const OPEN = ['community', 'public'];

/** What each viewer sees of what the owner has shared. `hidden` is public, and hidden by a moderator. */
const SEES = {
  owner: LEVELS,
  friend: ['friends', ...OPEN],
  stranger: OPEN,
  'former friend': OPEN,
  'blocked by the owner': [],
  'blocking the owner': [],
  suspended: [],
  'signed out': [],
};

const moderator = await server.signUp({ isModerator: true });
const decision = { reason: 'Against the rules' };
const suspend = ({ id }) => moderator.post(`/api/moderation/users/${id}/suspend`, decision);
async function hide(id) {
  await moderator.post('/api/flags', { type: 'post', id, reason: 'spam', note: '' });
  const [flagged] = (await moderator.get('/api/moderation/cases')).items;
  await moderator.post(`/api/moderation/cases/${flagged.id}/hide`, decision);
}
const comment = async (user, postId, text) => (await user.post(`/api/comments/post/${postId}`, { text })).id;

/** Each viewer starts as a friend who has seen, saved and discussed everything, and only then becomes what their name says. */
async function stage(roles) {
  const name = `Owner${newId().slice(-8)}`;
  const owner = await server.signUp({ displayName: name });
  const viewers = { owner, 'signed out': server.signedOut };
  const avatarPhotoId = await owner.uploadPhoto();
  await owner.patch('/api/me', { avatarPhotoId });
  for (const role of roles) {
    viewers[role] = await server.signUp();
    await befriend(owner, viewers[role]);
  }
  const friends = roles.map((role) => viewers[role]);
  const write = async (values) =>
    (await owner.post('/api/posts', { kind: 'social', text: 'Hello', visibility: 'public', ...values })).id;

  const items = {};
  for (const level of LEVELS) {
    const visibility = level === 'hidden' ? 'public' : level;
    const [postPhoto, divePhoto] = await Promise.all([owner.uploadPhoto(), owner.uploadPhoto()]);
    const values = { photoIds: [postPhoto], siteId };
    const postId = await write(values);
    for (const user of [owner, ...friends]) await user.put(`/api/posts/${postId}/save`);
    for (const user of friends) await comment(user, postId, 'Nice');
    await owner.put(`/api/posts/${postId}`, { kind: 'social', text: 'Hello', visibility, ...values });
    const storyId = await write({ kind: 'story', visibility });
    items[level] = { postId, storyId, postPhoto };
    if (level === 'hidden') {
      for (const id of [postId, storyId]) await hide(id);
      continue;
    }
    const buddies = friends.map(({ id }) => ({ id: newId(), name: 'Buddy', userId: id }));
    const [dive] = await uploadDives(owner, [
      { visibility, buddies, photos: [{ id: divePhoto, order: 0 }], samples: someSamples({ count: 3 }) },
    ]);
    Object.assign(items[level], { diveId: dive.id, divePhoto, carrierId: await write({ diveId: dive.id }) });
  }
  for (const level of LEVELS) items[level].replyId = await comment(owner, items[level].postId, 'Thanks');
  return { name, owner, avatarPhotoId, viewers, items };
}

const world = await stage(['friend', 'former friend', 'blocked by the owner', 'blocking the owner', 'suspended']);
const { owner, viewers, items } = world;
viewers.stranger = await server.signUp();
await owner.delete(`/api/friends/${viewers['former friend'].id}`);
await owner.put(`/api/blocks/${viewers['blocked by the owner'].id}`);
await viewers['blocking the owner'].put(`/api/blocks/${owner.id}`);
await suspend(viewers.suspended);

const works = async (viewer, method, path, body) => (await viewer.request(method, path, body)).status < 300;
const opens = (viewer, path) => works(viewer, 'GET', path);
const mentions = async (viewer, path, id) => JSON.stringify((await viewer.request('GET', path)).body).includes(id);

/** Each says whether the viewer finds the item that way. `only` narrows what a viewer would otherwise see there. */
const isClose = (role) => role === 'owner' || role === 'friend';
const isDive = (_role, level) => level !== 'hidden';
// biome-ignore format: one path a line
const PATHS = {
  'post': { finds: (viewer, { postId }) => opens(viewer, `/api/posts/${postId}`) },
  'home feed': { finds: (viewer, { postId }) => mentions(viewer, '/api/posts', postId) },
  'friends feed': { only: isClose, finds: (viewer, { postId }) => mentions(viewer, '/api/posts?feed=friends', postId) },
  'site feed': { finds: (viewer, { postId }) => mentions(viewer, `/api/posts?siteId=${siteId}`, postId) },
  'explore': { only: (_role, level) => level === 'public', finds: (viewer, { postId }) => mentions(viewer, '/api/posts?feed=explore', postId) },
  'saved': { only: (role) => role !== 'stranger', finds: (viewer, { postId }) => mentions(viewer, '/api/posts?feed=saved', postId) },
  'stories': { finds: (viewer, { storyId }) => mentions(viewer, '/api/stories', storyId) },
  "profile's posts": { finds: (viewer, { postId }, { id }) => mentions(viewer, `/api/posts?authorId=${id}`, postId) },
  "post's photo": { finds: (viewer, { postPhoto }, { id }) => opens(viewer, photoPath(id, postPhoto)) },
  'comments': { finds: (viewer, { postId, replyId }) => mentions(viewer, `/api/comments/post/${postId}`, replyId) },
  'liking': { finds: (viewer, { postId }) => works(viewer, 'PUT', `/api/posts/${postId}/like`) },
  'notification': { only: (role) => !['owner', 'stranger'].includes(role), finds: (viewer, { replyId }) => mentions(viewer, '/api/notifications', replyId) },
  'dive': { only: isDive, finds: (viewer, { diveId }) => opens(viewer, `/api/dives/${diveId}`) },
  "dive's samples": { only: isDive, finds: (viewer, { diveId }) => opens(viewer, `/api/dives/${diveId}/samples`) },
  "dive's photo": { only: isDive, finds: (viewer, { divePhoto }, { id }) => opens(viewer, photoPath(id, divePhoto)) },
  "profile's dives": { only: isDive, finds: (viewer, { diveId }, { id }) => mentions(viewer, `/api/people/${id}/dives`, `"${diveId}"`) },
  'dive in a public post': { only: isDive, finds: (viewer, { diveId, carrierId }) => mentions(viewer, `/api/posts/${carrierId}`, `"${diveId}"`) },
  'dive in a tag': { only: (role, level) => isDive(role, level) && !['owner', 'stranger'].includes(role), finds: (viewer, { diveId }) => mentions(viewer, '/api/dive-tags', `"dive":{"id":"${diveId}"`) },
};

async function levelsFound(viewer, { finds }, { items, owner }) {
  const found = await Promise.all(LEVELS.map((level) => finds(viewer, items[level], owner)));
  return LEVELS.filter((_, at) => found[at]);
}

/** The ways in which a person, rather than something of theirs, can be seen. */
async function tracesOf({ owner, name, avatarPhotoId }, viewer) {
  return {
    profile: await opens(viewer, `/api/people/${owner.id}`),
    avatar: await opens(viewer, photoPath(owner.id, avatarPhotoId)),
    search: viewer === owner || (await mentions(viewer, `/api/people?q=${name}`, owner.id)),
  };
}

describe.each(Object.entries(SEES))('a viewer who is %s', (role, levels) => {
  const viewer = viewers[role];

  test.each(Object.entries(PATHS))('through %s', async (_name, path) => {
    const expected = levels.filter((level) => path.only?.(role, level) ?? true);
    expect(await levelsFound(viewer, path, world)).toEqual(expected);
  });

  test('through search, the profile and its figures', async () => {
    const seen = levels.length > 0;
    expect(await tracesOf(world, viewer)).toEqual({ profile: seen, avatar: seen, search: seen });
    const { statistics } = (await viewer.request('GET', `/api/people/${owner.id}`)).body;
    expect(statistics?.diveCount ?? 0).toBe(levels.filter((level) => level !== 'hidden').length);
    if (seen) return;
    for (const list of ['friends', 'buddy-suggestions', 'dive-tags', 'notifications']) {
      expect(await mentions(viewer, `/api/${list}`, owner.id), list).toBe(false);
    }
  });
});

test('counts leave out the people whom the viewer may not see', async () => {
  const [ana, ben, cas, dev] = await Promise.all(Array.from({ length: 4 }, () => server.signUp()));
  const { id } = await ana.post('/api/posts', { kind: 'social', text: 'Hello', visibility: 'community' });
  for (const user of [ben, cas, dev]) {
    await user.put(`/api/posts/${id}/like`);
    await comment(user, id, 'Nice');
  }
  await cas.put(`/api/blocks/${ben.id}`);
  await suspend(dev);

  expect(await ana.get(`/api/posts/${id}`)).toMatchObject({ likeCount: 2, commentCount: 2 });
  expect(await ben.get(`/api/posts/${id}`)).toMatchObject({ likeCount: 1, commentCount: 1 });
  expect((await ben.get(`/api/comments/post/${id}`)).items).toHaveLength(1);
});

test('a live hint names a post only to those who may see it, and never its author', async () => {
  const listeners = await Promise.all(
    Object.keys(SEES)
      .filter((role) => !['owner', 'signed out'].includes(role))
      .map(async (role) => [role, await viewers[role].openSocket()]),
  );
  for (const level of LEVELS) await comment(owner, items[level].postId, 'One more thing');
  const { id: newPostId } = await owner.post('/api/posts', { kind: 'social', text: 'Hello', visibility: 'community' });
  // Hints arrive in order, so this one comes after those for the comments.
  server.services.live.hint(db, 'everyone', { topic: 'last', id: '' });

  for (const [role, { hints }] of listeners) {
    await vi.waitFor(() => expect(hints.map(({ topic }) => topic)).toContain(NEW_POSTS_TOPIC), 30_000);
    await vi.waitFor(() => expect(hints.map(({ topic }) => topic)).toContain('last'), 30_000);
    const named = hints.map(({ id }) => id);
    const expected = role === 'stranger' ? [] : SEES[role];
    expect(
      LEVELS.filter((level) => named.includes(items[level].postId)),
      role,
    ).toEqual(expected);
    expect(
      named.filter((id) => [newPostId, owner.id].includes(id)),
      role,
    ).toEqual([]);
  }
});

test('nothing of a suspended owner reaches even a friend', async () => {
  const other = await stage(['friend']);
  const { friend } = other.viewers;
  await suspend(other.owner);

  for (const [name, path] of Object.entries(PATHS)) expect(await levelsFound(friend, path, other), name).toEqual([]);
  expect(await tracesOf(other, friend)).toEqual({ profile: false, avatar: false, search: false });
  expect(await works(other.owner, 'POST', '/api/posts', { kind: 'social', text: 'Hello', visibility: 'public' })).toBe(
    false,
  );
});
