import { AppError } from '@scuba-social/core/errors';
import { photoPath } from '@scuba-social/core/media';
import { type FeedFilter, type FeedQuery, POSTS_PER_PAGE, type Post } from '@scuba-social/core/posts';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { FlaggedContent } from '../../access/index.ts';
import { areFriends, JsonText, seesPerson, type UserRef, type Viewer } from '../../access/index.ts';
import { type Db, precompile, type Services } from '../../infra/index.ts';
import { commentCountOf } from '../comments/index.ts';
import { personOf } from '../people/index.ts';
import { diveSummaryOf } from '../shared-dives/index.ts';
import { readableBy } from './audience.ts';
import { type FeedArgs, selectFeed } from './feeds.ts';

type Ports = Pick<Services, 'db' | 'clock'>;
type Row = { position: string; post: Post };

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const MAX_STORIES = 200;

const isoTime = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Adds all that a card shows to posts that have been chosen, in the same statement. */
function dressed(userId: UserRef, chosen: Expression<unknown>): RawBuilder<Row> {
  const viewer = { userId };
  const photoUrl = sql`format(${sql.lit(photoPath('%s', '%s'))}, author_id, unnest(photo_ids))`;
  return sql`
    select position, (select row_to_json(card) from (select
      posts.id, author_id as "authorId", ${personOf(sql.ref('posts.authorId'))} as author, kind, text, visibility,
      photo_ids as "photoIds", array(select ${photoUrl}) as "photoUrls",
      site_id as "siteId", (select name from sites where id = site_id) as "siteName", dive ->> 'id' as "diveId", dive,
      likes.total as "likeCount", likes.mine as liked, ${commentCountOf(viewer, sql.ref('posts.id'))} as "commentCount",
      exists (select from saved_posts where post_id = posts.id and user_id = ${userId}) as saved,
      hidden, edited, ${isoTime('createdAt')} as "createdAt", ${isoTime('expiresAt')} as "expiresAt") card) as post
    from ${chosen} posts,
      lateral (
        select case when dive_id is not null then ${diveSummaryOf(viewer, sql.ref('posts.diveId'))} end as dive offset 0) embedded,
      lateral (
        select count(*) as total, coalesce(bool_or(user_id = ${userId}), false) as mine
        from post_likes where post_id = posts.id and ${seesPerson(viewer, sql.ref('postLikes.userId'))}) likes
    order by position desc`;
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

const PAGE = sql.lit(POSTS_PER_PAGE);

// Parsing a page and writing it out again took a third of this server's time for each request.
const fetchFeed = overFeed(
  (userId, page) => sql<{ json: string }>`
    select row_to_json(page)::text as json from (
      select coalesce((array_agg(post order by position desc))[:${PAGE}], '{}') as items,
        case when count(*) > ${PAGE} then (array_agg(position order by position desc))[${PAGE}] end as "nextCursor"
      from (${dressed(userId, page)}) cards) page`,
);
const fetchNewest = overFeed(
  (_, page) => sql<{ id: string }>`select id from ${page} page order by position desc limit 1`,
);

/** A page of posts. */
export async function readFeed(ports: Ports, viewer: Viewer, query: FeedQuery): Promise<JsonText> {
  const [page] = await fetchFeed(ports, viewer, query);
  if (!page) throw new Error('An aggregate returned no row.');
  return new JsonText(page.json);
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
  return row.post;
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
  return (await fetchStories(db, { userId, now: clock.now() })).map(({ post }) => post);
}

export function findFlaggedPost(db: Db, viewer: Viewer, id: string, now: Date): Promise<FlaggedContent | undefined> {
  return db
    .selectFrom('posts')
    .select(['authorId', 'text', 'photoIds'])
    .where('id', '=', id)
    .where(readableBy(viewer, now))
    .executeTakeFirst();
}
