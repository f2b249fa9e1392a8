import type { Visibility } from '@scuba-social/core/common';
import { type Expression, type SqlBool, sql } from 'kysely';
import { type Onlooker, seesPerson, visibleTo } from '../../access/index.ts';
import type { Db, Recipients } from '../../infra/index.ts';

export const inAudience = (viewer: Onlooker): Expression<SqlBool> =>
  visibleTo(viewer, { ownerId: sql.ref('posts.authorId'), visibility: sql.ref('posts.visibility') });

/** Expiry needs no job to be right. A hidden post stays in sight of its author alone. */
export function readableBy(viewer: Onlooker, now: Date | Expression<unknown>): Expression<SqlBool> {
  if (!viewer) return sql`false`;
  return sql`((posts.expires_at is null or posts.expires_at > ${now})
    and (not posts.hidden or posts.author_id = ${viewer.userId}) and ${inAudience(viewer)})`;
}

/** Who is sent a hint. `everyone` includes people who may not see the post, so such a hint must not name it. */
export async function recipientsOf(db: Db, authorId: string, visibility: Visibility): Promise<Recipients> {
  if (visibility === 'private') return [authorId];
  if (visibility !== 'friends') return 'everyone';
  const friends = await db
    .selectFrom('friendships')
    .select('friendId')
    .where('userId', '=', authorId)
    .where(seesPerson({ userId: authorId }, sql.ref('friendships.friendId')))
    .execute();
  return [authorId, ...friends.map(({ friendId }) => friendId)];
}
