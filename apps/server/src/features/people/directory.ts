import { AppError } from '@scuba-social/core/errors';
import {
  nameWordsOf,
  type Person,
  type PersonProfile,
  type PersonSummary,
  type Relation,
} from '@scuba-social/core/people';
import { type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { areFriends, seesPerson, type UserRef, type Viewer } from '../../access/index.ts';
import type { Database, Db } from '../../infra/index.ts';
import { isDiveVisibleTo } from '../logbook/index.ts';

const SEARCH_RESULTS = 30;
const person = sql.ref('users.id');

export const hasAsked = (fromId: UserRef, toId: UserRef): Expression<SqlBool> =>
  sql`exists (select from friend_requests where from_id = ${fromId} and to_id = ${toId} and status = 'pending')`;

const relationTo = ({ userId }: Viewer): RawBuilder<Relation> => sql`case
  when users.id = ${userId} then 'self'
  when ${areFriends(userId, person)} then 'friend'
  when ${hasAsked(userId, person)} then 'request_sent'
  when ${hasAsked(person, userId)} then 'request_received'
  else 'none' end`;

function peopleSeenBy(db: Db, viewer: Viewer): SelectQueryBuilder<Database, 'users', PersonSummary> {
  return db
    .selectFrom('users')
    .select([
      'users.id',
      'displayName',
      'avatarPhotoId',
      'region',
      'experienceLevel',
      relationTo(viewer).as('relation'),
    ])
    .where('onboarded', '=', true)
    .where(seesPerson(viewer, person));
}

/** By the start of any word of a name. Friends come first. */
export async function searchPeople(db: Db, viewer: Viewer, text: string): Promise<PersonSummary[]> {
  const words = nameWordsOf(text);
  if (words.length === 0) return [];
  // The words hold only letters and digits, so none can be read as an operator.
  const prefixes = words.map((word) => `'${word}':*`).join(' & ');
  return peopleSeenBy(db, viewer)
    .where(sql<SqlBool>`array_to_tsvector(name_words) @@ ${prefixes}::tsquery`)
    .where('id', '<>', viewer.userId)
    .orderBy(areFriends(viewer.userId, person), 'desc')
    .orderBy(sql`name_words @> ${words}`, 'desc')
    .orderBy('nameWords')
    .limit(SEARCH_RESULTS)
    .execute();
}

export function listFriends(db: Db, viewer: Viewer): Promise<PersonSummary[]> {
  return peopleSeenBy(db, viewer).where(areFriends(viewer.userId, person)).orderBy('nameWords').execute();
}

export async function listRequests(db: Db, viewer: Viewer): Promise<Record<'received' | 'sent', PersonSummary[]>> {
  const list = (viewerAs: 'toId' | 'fromId', personAs: 'toId' | 'fromId'): Promise<PersonSummary[]> =>
    peopleSeenBy(db, viewer)
      .innerJoin('friendRequests as request', `request.${personAs}`, 'users.id')
      .where(`request.${viewerAs}`, '=', viewer.userId)
      .where('request.status', '=', sql.lit('pending' as const))
      .orderBy('request.id', 'desc')
      .execute();
  return { received: await list('toId', 'fromId'), sent: await list('fromId', 'toId') };
}

/** The one place where a blocked person is named. Their picture stays unseen. */
export function listBlocked(db: Db, viewer: Viewer): Promise<Person[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'displayName', sql<null>`null`.as('avatarPhotoId')])
    .where('blockerId', '=', viewer.userId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
}

export async function requireProfile(db: Db, viewer: Viewer, id: string): Promise<PersonProfile> {
  const friend = sql.ref('theirs.friendId');
  const countFriends = (which: Expression<SqlBool>): RawBuilder<number> =>
    sql`(select count(*) from friendships theirs where theirs.user_id = users.id and ${seesPerson(viewer, friend)} and ${which})`;
  const statistics = sql<PersonProfile['statistics']>`(
    select json_build_object(
      'diveCount', count(*), 'bottomTimeMin', coalesce(sum(round(duration_s / 60.0)), 0), 'deepestM', max(max_depth_m))
    from dives where dives.user_id = users.id and ${isDiveVisibleTo(viewer)})`;
  const profile = await peopleSeenBy(db, viewer)
    .select(['style', 'createdAt', statistics.as('statistics'), countFriends(sql`true`).as('friendCount')])
    .select(countFriends(areFriends(viewer.userId, friend)).as('mutualFriendCount'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!profile) throw new AppError('not_found', 'This profile is not available.');
  return { ...profile, createdAt: profile.createdAt.toISOString() };
}
