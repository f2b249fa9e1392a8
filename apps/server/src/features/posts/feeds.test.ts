import { newId, VISIBILITIES } from '@scuba-social/core/common';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { insertMany } from '../../infra/index.ts';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const createdAt = server.clock.now();
const { id: siteId } = await server.db.selectFrom('sites').select('id').executeTakeFirstOrThrow();
const [loner, popular] = [await server.signUp(), await server.signUp()];
const crowd = Array.from({ length: 700 }, () => newId());
const [suspendedIds, blockerIds] = [crowd.slice(0, 3), crowd.slice(-3)];
// The second has enough friends for their feed to be picked out of everyone's latest posts.
const friendsOf = new Map([
  [loner, crowd.slice(0, 12)],
  [popular, crowd.slice(0, 600)],
]);

const posts = fc
  .sample(
    fc.record({
      authorId: fc.constantFrom(loner.id, popular.id, ...crowd.slice(0, 20), ...crowd.slice(-10)),
      visibility: fc.constantFrom(...VISIBILITIES),
      hidden: fc.constantFrom(false, false, false, true),
      siteId: fc.constantFrom(siteId, null),
    }),
    { numRuns: 240, seed: 1, unbiased: true },
  )
  .map((post) => ({ ...post, id: newId(), kind: 'social', text: '', photoIds: [], createdAt }));

const tables = {
  users: crowd.map((id) => ({ id, displayName: 'Diver', suspendedAt: suspendedIds.includes(id) ? createdAt : null })),
  friendships: [...friendsOf].flatMap(([{ id }, ids]) => ids.map((friendId) => ({ userId: id, friendId, createdAt }))),
  blocks: [loner, popular].flatMap(({ id }) =>
    blockerIds.map((blockerId) => ({ blockerId, blockedId: id, createdAt })),
  ),
  posts,
};
for (const [table, rows] of Object.entries(tables)) await insertMany(server.db, table, rows).execute();

function expectedIds(viewer, { feed, siteId, authorId }) {
  const belongs = (post) => {
    if ((siteId && post.siteId !== siteId) || (authorId && post.authorId !== authorId)) return false;
    if (feed === 'explore' && (post.visibility !== 'public' || post.hidden)) return false;
    if (post.authorId === viewer.id) return true;
    if (post.hidden || post.visibility === 'private' || [...suspendedIds, ...blockerIds].includes(post.authorId))
      return false;
    return friendsOf.get(viewer).includes(post.authorId) || (feed !== 'friends' && post.visibility !== 'friends');
  };
  return posts
    .filter(belongs)
    .map(({ id }) => id)
    .reverse();
}

async function readToTheEnd(viewer, filter, cursor) {
  const page = await viewer.get(`/api/posts?${new URLSearchParams({ ...filter, ...(cursor && { cursor }) })}`);
  const rest = page.nextCursor ? await readToTheEnd(viewer, filter, page.nextCursor) : [];
  return [...page.items.map(({ id }) => id), ...rest];
}

const filters = ['home', 'friends', 'explore'].flatMap((feed) => [
  { feed },
  { feed, siteId },
  { feed, authorId: crowd[5] },
]);

test.each(filters)('every page of %o equals a plain filter of all posts', async (filter) => {
  for (const viewer of [loner, popular])
    expect(await readToTheEnd(viewer, filter)).toEqual(expectedIds(viewer, filter));
});
