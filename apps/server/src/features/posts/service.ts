import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { POSTS_TOPIC, type PostInput, STORY_HOURS } from '@scuba-social/core/posts';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import { type Db, HOUR_S, precompile, type Services, secondsFromNow, type Tx, transact } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import { deleteCommentsOn } from '../comments/index.ts';
import { isLoggedDive } from '../logbook/index.ts';
import { requireListedSite } from '../sites/index.ts';
import type { Announce } from './announcer.ts';
import { recipientsOf } from './audience.ts';
import { postNotFound } from './queries.ts';

async function requireOwnDive(db: Db, userId: string, id: string): Promise<void> {
  const dive = await db
    .selectFrom('dives')
    .select('id')
    .where((eb) => eb.and({ id, userId }))
    .where(isLoggedDive)
    .executeTakeFirst();
  if (!dive) throw new AppError('invalid_input', 'This dive has not synced yet. Try again in a moment.');
}

async function requireAttachments(db: Db, userId: string, { photoIds, siteId, diveId }: PostInput): Promise<void> {
  if (photoIds.length > 0) await requirePhotos(db, userId, photoIds);
  if (siteId) await requireListedSite(db, siteId);
  if (diveId) await requireOwnDive(db, userId, diveId);
}

type NewPost = PostInput & { id: string; authorId: string; createdAt: Date; expiresAt: Date | null };

// On a conflict the first answer was lost, and the author may have narrowed the audience before trying again.
const insertPost = precompile<NewPost, { id: string }>(
  (arg) => sql`
    insert into posts (id, author_id, request_id, kind, text, photo_ids, site_id, dive_id, visibility, created_at, expires_at)
    values (${arg('id', 'uuid')}, ${arg('authorId', 'uuid')}, ${arg('requestId', 'uuid')}, ${arg('kind', 'text')},
      ${arg('text', 'text')}, ${arg('photoIds', 'text[]')}, ${arg('siteId', 'uuid')}, ${arg('diveId', 'uuid')},
      ${arg('visibility', 'text')}, ${arg('createdAt', 'timestamptz')}, ${arg('expiresAt', 'timestamptz')})
    on conflict (author_id, request_id) where request_id is not null do update
    set (kind, text, photo_ids, site_id, dive_id, visibility, expires_at) = (excluded.kind, excluded.text,
      excluded.photo_ids, excluded.site_id, excluded.dive_id, excluded.visibility, excluded.expires_at)
    returning id`,
);

export async function createPost(
  { db, clock }: Services,
  announce: Announce,
  { userId }: Viewer,
  input: PostInput,
): Promise<{ id: string }> {
  await requireAttachments(db, userId, input);
  const [post] = await insertPost(db, {
    ...input,
    id: newId(),
    authorId: userId,
    photoIds: [...new Set(input.photoIds)],
    createdAt: clock.now(),
    expiresAt: input.kind === 'story' ? secondsFromNow(clock, STORY_HOURS * HOUR_S) : null,
  });
  if (!post) throw new Error('The insert returned no row.');
  await announce(userId, input.visibility);
  return post;
}

/** A story stays a story and keeps its expiry, and a hidden post stays hidden. */
export async function editPost(
  { db, events }: Services,
  { userId }: Viewer,
  id: string,
  input: PostInput,
): Promise<void> {
  await requireAttachments(db, userId, input);
  const { kind, text, siteId, diveId, visibility } = input;
  await transact(db, async (tx) => {
    const before = await tx
      .selectFrom('posts')
      .select(['kind', 'visibility'])
      .where((eb) => eb.and({ id, authorId: userId }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before) throw postNotFound();
    if ((before.kind === 'story') !== (kind === 'story')) {
      throw new AppError('invalid_input', 'A story cannot become a post, nor a post a story.');
    }
    const photoIds = [...new Set(input.photoIds)];
    await tx
      .updateTable('posts')
      .set({ kind, text, photoIds, siteId, diveId, visibility, edited: true })
      .where('id', '=', id)
      .execute();
    // Notices of its comments went to the audience that it had then.
    if (visibility !== before.visibility)
      await events.emit(tx, 'notification.withdrawn', { about: id, kind: 'comment' });
  });
}

function deleteWhere({ db, events }: Services, which: Expression<SqlBool>): Promise<number> {
  return transact(db, async (tx) => {
    const deleted = await tx.deleteFrom('posts').where(which).returning('id').execute();
    for (const { id } of deleted) {
      await deleteCommentsOn(tx, id);
      await events.emit(tx, 'notification.withdrawn', { about: id });
    }
    return deleted.length;
  });
}

export async function deletePost(services: Services, { userId }: Viewer, id: string): Promise<void> {
  if ((await deleteWhere(services, sql`id = ${id} and author_id = ${userId}`)) === 0) throw postNotFound();
}

export async function deleteExpiredStories(services: Services): Promise<void> {
  await deleteWhere(services, sql`expires_at <= ${services.clock.now()}`);
}

/** For moderation. */
export async function setPostHidden(
  tx: Tx,
  { events, live }: Pick<Services, 'events' | 'live'>,
  id: string,
  hidden: boolean,
): Promise<void> {
  const post = await tx
    .updateTable('posts')
    .set({ hidden })
    .where('id', '=', id)
    .returning(['authorId', 'visibility'])
    .executeTakeFirst();
  if (!post) return;
  if (hidden) await events.emit(tx, 'notification.withdrawn', { about: id, kind: 'comment' });
  live.hint(tx, await recipientsOf(tx, post.authorId, post.visibility), { topic: POSTS_TOPIC, id: '' });
}
