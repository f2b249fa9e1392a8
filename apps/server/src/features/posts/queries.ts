import { AppError } from '@scuba-social/core/errors';
import { photoPath } from '@scuba-social/core/media';
import { type FeedFilter, type FeedQuery, POSTS_PER_PAGE, type Post } from '@scuba-social/core/posts';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { FlaggedContent } from '../../access/index.ts';
import { areFriends, seesPerson, type UserRef, type Viewer } from '../../access/index.ts';
import { type Db, type Page, precompile, type Services } from '../../infra/index.ts';
import { commentCountOf } from '../comments/index.ts';
import { personOf } from '../people/index.ts';
import { diveSummaryOf } from '../shared-dives/index.ts';
import { readableBy } from './audience.ts';
import { type FeedArgs, selectFeed } from './feeds.ts';

type Ports = Pick<Services, 'db' | 'clock'>;
type Row = { position: string; post: Omit<Post, 'authorId' | 'diveId' | 'photoUrls'> };

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const MAX_STORIES = 200;

const isoTime = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Adds all that a card shows to posts that have been chosen, in the same statement. */
function dressed(userId: UserRef, chosen: Expression<unknown>): RawBuilder<Row> {
  const viewer = { userId };
  return sql`
    select position, json_build_object(
      'id', posts.id, 'kind', kind, 'text', text, 'photoIds', photo_ids, 'visibility', visibility, 'siteId', site_id,
      'hidden', hidden, 'edited', edited, 'createdAt', ${isoTime('createdAt')}, 'expiresAt', ${isoTime('expiresAt')},
      'author', ${personOf(sql.ref('posts.authorId'))},
      'siteName', case when site_id is not null then (select name from sites where id = posts.site_id) end,
      'dive', case when dive_id is not null then ${diveSummaryOf(viewer, sql.ref('posts.diveId'))} end,
      'likeCount', likes.total, 'liked', likes.mine,
      'commentCount', ${commentCountOf(viewer, sql.ref('posts.id'))},
      'saved', exists (select from saved_posts where post_id = posts.id and user_id = ${userId})) as post
    from ${chosen} posts, lateral (
      select count(*) as total, coalesce(bool_or(user_id = ${userId}), false) as mine
      from post_likes where post_id = posts.id and ${seesPerson(viewer, sql.ref('postLikes.userId'))}) likes
    order by position desc`;
}

function toPost({ post }: Row): Post {
  const authorId = post.author.id;
  const photoUrls = post.photoIds.map((id) => photoPath(authorId, id));
  return Object.assign(post, { authorId, photoUrls, diveId: post.dive?.id ?? null });
}

/** Runs a statement over a feed's page. Each shape of filter has its own, built the first time that it is needed. */
function overFeed<Result>(
  select: (userId: UserRef, page: Expression<unknown>) => RawBuilder<Result>,
): (ports: Ports, viewer: Viewer, query: FeedQuery) => Promise<Result[]> {
  const statements = new Map<string, ReturnType<typeof precompile<FeedArgs, Result>>>();
  return ({ db, clock }, { userId }, query) => {
    const { feed, siteId, authorId, cursor = LAST_ID, upTo = LAST_ID } = query;
    const shape = `${feed} ${Boolean(siteId)} ${Boolean(authorId)}`;
    const run = statements.get(shape) ?? precompile((arg) => select(arg('userId', 'uuid'), selectFeed(query, arg)));
    statements.set(shape, run);
    return run(db, { userId, now: clock.now(), cursor, upTo, siteId, authorId });
  };
}

const fetchFeed = overFeed(dressed);
const fetchNewest = overFeed(
  (_, page) => sql<{ id: string }>`select id from ${page} page order by position desc limit 1`,
);

export async function readFeed(ports: Ports, viewer: Viewer, query: FeedQuery): Promise<Page<Post>> {
  const rows = await fetchFeed(ports, viewer, query);
  const page = rows.slice(0, POSTS_PER_PAGE);
  return { items: page.map(toPost), nextCursor: rows.length > page.length ? (page.at(-1)?.position ?? null) : null };
}

export async function findNewestId(ports: Ports, viewer: Viewer, filter: FeedFilter): Promise<string | null> {
  const [newest] = await fetchNewest(ports, viewer, filter);
  return newest?.id ?? null;
}

const fetchPost = precompile<{ userId: string; id: string; now: Date }, Row>((arg) => {
  const userId = arg('userId', 'uuid');
  const readable = readableBy({ userId }, arg('now', 'timestamptz'));
  return dressed(userId, sql`(select *, id as position from posts where id = ${arg('id', 'uuid')} and ${readable})`);
});

export const postNotFound = (): AppError => new AppError('not_found', 'This post is no longer there.');

export async function requirePost({ db, clock }: Ports, { userId }: Viewer, id: string): Promise<Post> {
  const [row] = await fetchPost(db, { userId, id, now: clock.now() });
  if (!row) throw postNotFound();
  return toPost(row);
}

/** Keeps the post from being deleted until the transaction ends. */
export function holdReadablePost(
  db: Db,
  viewer: Viewer,
  id: string,
  now: Date,
): Promise<Pick<Post, 'authorId' | 'visibility' | 'hidden'> | undefined> {
  return db
    .selectFrom('posts')
    .select(['authorId', 'visibility', 'hidden'])
    .where('id', '=', id)
    .where(readableBy(viewer, now))
    .forKeyShare()
    .executeTakeFirst();
}

const fetchStories = precompile<{ userId: string; now: Date }, Row>((arg) => {
  const [userId, now] = [arg('userId', 'uuid'), arg('now', 'timestamptz')];
  const closeness = sql`(author_id = ${userId})::int * 2 + ${areFriends(userId, sql.ref('posts.authorId'))}::int`;
  return dressed(
    userId,
    sql`(select *, row(${closeness}, id) as position from posts where expires_at > ${now} and ${readableBy({ userId }, now)}
      order by position desc limit ${sql.lit(MAX_STORIES)})`,
  );
});

/** The viewer's own, then their friends', then everyone else's, each newest first. */
export async function listStories({ db, clock }: Ports, { userId }: Viewer): Promise<Post[]> {
  return (await fetchStories(db, { userId, now: clock.now() })).map(toPost);
}

export function findFlaggedPost(db: Db, viewer: Viewer, id: string, now: Date): Promise<FlaggedContent | undefined> {
  return db
    .selectFrom('posts')
    .select(['authorId', 'text', 'photoIds'])
    .where('id', '=', id)
    .where(readableBy(viewer, now))
    .executeTakeFirst();
}
