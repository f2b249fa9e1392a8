import { type FeedFilter, POSTS_PER_PAGE } from '@scuba-social/core/posts';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { areFriends } from '../../access/index.ts';
import type { Placeholder } from '../../infra/index.ts';
import { inAudience, readableBy } from './audience.ts';

export interface FeedArgs {
  userId: string;
  now: Date;
  cursor: string;
  upTo: string;
  siteId?: string | undefined;
  authorId?: string | undefined;
}

/** With more friends than this, their posts are dense enough to be picked out of everyone's latest. */
const MANY_FRIENDS = 500;
const LATEST_POSTS = 3000;

/** One more than a page, which shows whether more follow. A literal, so that PostgreSQL keeps its plan. */
const WANTED = sql.lit(POSTS_PER_PAGE + 1);

/** The condition of the index that the wide feeds walk. */
const isShared = sql`posts.visibility <> 'private' and not posts.hidden and posts.expires_at is null`;

const newest = (from: Expression<unknown>, where: Expression<unknown>): RawBuilder<unknown> =>
  sql`(select posts.*, posts.id as position from ${from} where ${where} order by posts.id desc limit ${WANTED})`;

const merged = (...parts: Expression<unknown>[]): RawBuilder<unknown> =>
  sql`(select * from (${sql.join(parts, sql` union all `)}) merged order by position desc limit ${WANTED})`;

/** Selects one page of whole rows of `posts`, each with the `position` by which the feed is ordered and paged. */
export function selectFeed({ feed, siteId, authorId }: FeedFilter, arg: Placeholder<FeedArgs>): RawBuilder<unknown> {
  const posts = sql.table('posts');
  const me = arg('userId', 'uuid');
  const viewer = { userId: me };
  const byFriend = areFriends(me, sql.ref('posts.authorId'));
  const narrowed = sql.join(
    [
      sql`true`,
      ...(siteId ? [sql`posts.site_id = ${arg('siteId', 'uuid')}`] : []),
      ...(authorId ? [sql`posts.author_id = ${arg('authorId', 'uuid')}`] : []),
    ],
    sql` and `,
  );

  if (feed === 'saved') {
    return sql`(select posts.*, saved.id as position from saved_posts saved join posts on posts.id = saved.post_id
      where saved.user_id = ${me} and saved.id < ${arg('cursor', 'uuid')}
        and ${narrowed} and ${readableBy(viewer, arg('now', 'timestamptz'))}
      order by saved.id desc limit ${WANTED})`;
  }

  const inRange = sql<SqlBool>`${narrowed} and posts.id < ${arg('cursor', 'uuid')} and posts.id <= ${arg('upTo', 'uuid')}`;
  const shared = sql`${inRange} and ${isShared}`;
  const seen = inAudience(viewer);
  if (feed === 'explore') return newest(posts, sql`${shared} and posts.visibility = 'public' and ${seen}`);

  // Apart from the rest, so that neither walk passes over other people's private posts.
  const own = newest(posts, sql`${inRange} and posts.author_id = ${me} and posts.expires_at is null`);
  if (feed === 'home') return merged(own, newest(posts, sql`${shared} and posts.author_id <> ${me} and ${seen}`));
  if (siteId || authorId) return merged(own, newest(posts, sql`${shared} and ${byFriend} and ${seen}`));

  const hasManyFriends = sql`exists (select from friendships where user_id = ${me} offset ${sql.lit(MANY_FRIENDS)})`;
  const latest = sql`(select * from posts where ${shared} order by id desc limit ${sql.lit(LATEST_POSTS)}) posts`;
  const eachFriend = sql`friendships friend,
    lateral (select * from posts where author_id = friend.friend_id and ${shared} order by id desc limit ${WANTED}) posts`;
  const sorted = sql`(select posts.* from ${eachFriend} where friend.user_id = ${me} order by posts.id desc offset 0) posts`;
  const isFull = sql`(select count(*) = ${WANTED} from among_latest)`;
  return sql`(with among_latest as ${newest(latest, sql`${hasManyFriends} and ${byFriend} and ${seen}`)}
    ${merged(own, sql`(select * from among_latest where ${isFull})`, newest(sorted, sql`not ${isFull} and ${seen}`))})`;
}
