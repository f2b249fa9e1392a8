import { type Expression, type SqlBool, sql } from 'kysely';

/** A user's id, or a column that holds one. Give a column with its table: the tests below are subqueries. */
export type UserRef = string | Expression<unknown>;

/** Whoever is looking: a `Viewer`, or a column where many are asked about at once. Null is signed out. */
export type Onlooker = { userId: UserRef } | null;

/** The columns of anything that has an audience, as `sql.ref('posts.authorId')` or `eb.ref(…)`. */
export interface Shared {
  ownerId: Expression<unknown>;
  visibility: Expression<unknown>;
}

const friendship = (userId: UserRef, otherId: UserRef): Expression<unknown> =>
  sql`select from friendships tie where tie.user_id = ${userId} and tie.friend_id = ${otherId}`;

/** A friendship is stored in both directions. It outlasts a suspension, so also ask `seesPerson`. */
export function areFriends(userId: UserRef, otherId: UserRef): Expression<SqlBool> {
  return sql`exists (${friendship(userId, otherId)})`;
}

const hasBlocked = (blockerId: UserRef, blockedId: UserRef): Expression<SqlBool> =>
  sql`exists (select from blocks bar where bar.blocker_id = ${blockerId} and bar.blocked_id = ${blockedId})`;

export const isSuspended = (userId: UserRef): Expression<SqlBool> =>
  sql`exists (select from users barred where barred.id = ${userId} and barred.suspended_at is not null)`;

const nothingBetween = (userId: UserRef, otherId: UserRef): Expression<SqlBool> =>
  sql`not ${hasBlocked(userId, otherId)} and not ${hasBlocked(otherId, userId)}
    and not ${isSuspended(userId)} and not ${isSuspended(otherId)}`;

/**
 * Whether the viewer may see this person at all: their name, their picture and anything they wrote. A block on either
 * side, or a suspension of either, leaves each unseen by the other. Everyone signed in sees themselves.
 */
export function seesPerson(viewer: Onlooker, personId: UserRef): Expression<SqlBool> {
  if (!viewer) return sql`false`;
  return sql`(${personId}::uuid = ${viewer.userId} or (${nothingBetween(viewer.userId, personId)}))`;
}

/**
 * The one test of who may see something. Apply it before paging, and again to whatever a row embeds or counts.
 * Nothing that a user shares can be read signed out, not even what is public.
 */
export function visibleTo(viewer: Onlooker, { ownerId, visibility }: Shared): Expression<SqlBool> {
  if (!viewer) return sql`false`;
  const { userId } = viewer;
  // `offset 0` has it looked up row by row. Otherwise all of the viewer's friends are read first, however many.
  const isFriend = sql`exists (${friendship(userId, ownerId)} offset 0)`;
  return sql`(${ownerId} = ${userId} or (
    (${visibility} in ('community', 'public') or (${visibility} = 'friends' and ${isFriend}))
    and ${nothingBetween(userId, ownerId)}))`;
}
