import { EXPERIENCE_LEVELS, type ExperienceLevel } from '@scuba-social/core/accounts';
import { EARTH_RADIUS_KM } from '@scuba-social/core/common';
import {
  BUDDY_RANGE_KM,
  BUDDY_SUGGESTIONS,
  BUDDY_WEIGHTS,
  type BuddySuggestion,
  type BuddyTraits,
  buddyScore,
  MUTUAL_FRIENDS_COUNTED,
  matchBuddy,
  type Person,
  WIDEST_EXPERIENCE_GAP,
} from '@scuba-social/core/people';
import { type Expression, sql } from 'kysely';
import { areFriends, isSuspended, seesPerson, type Viewer } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';
import { hasAsked } from './directory.ts';

type Candidate = Person & BuddyTraits & { region: string; mutualFriends: number };

/** Scores closer than this are equal, and go by id. */
const TIE = 1e-6;
/** A band of latitude holds everyone in range, at the poles and across 180° too. */
const RANGE_DEGREES = (BUDDY_RANGE_KM / EARTH_RADIUS_KM) * (180 / Math.PI);

const person = sql.ref('users.id');
const highestTier = sql<number>`(
  select coalesce(max(tier), 0) from certifications where user_id = users.id and verify_status <> 'rejected')`;

/** `buddyScore` as SQL, so that the database can pick the best. A test holds the two equal. */
function scoreAgainst(me: BuddyTraits): Expression<number> {
  const { lit } = sql;
  const km = sql`${lit(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
    sind((lat - ${me.lat}) / 2) ^ 2 + cosd(lat) * cosd(${me.lat}) * sind((lng - ${me.lng}) / 2) ^ 2)))`;
  const level = sql`array_position(${EXPERIENCE_LEVELS}::text[], experience_level) - 1`;
  const levelsApart = sql`abs(${level} - ${EXPERIENCE_LEVELS.indexOf(me.experienceLevel)})`;
  const styleOverlap = sql`(
    select count(*)::float8 / greatest(1, cardinality(style) + ${me.style.length} - count(*))
    from unnest(style) theirs where theirs = any(${me.style}))`;
  // Where a place is unknown, `least` skips the null and puts it on the far side of the Earth.
  return sql`${lit(BUDDY_WEIGHTS.distance)} * greatest(0, 1 - ${km} / ${lit(BUDDY_RANGE_KM)})
    + ${lit(BUDDY_WEIGHTS.experience)} * (1 - ${levelsApart}::float8 / ${lit(WIDEST_EXPERIENCE_GAP)})
    + ${lit(BUDDY_WEIGHTS.style)} * ${styleOverlap}
    + ${lit(BUDDY_WEIGHTS.certification)} * least(tier, ${me.tier})::float8 / greatest(tier, ${me.tier}, 1)
    + ${lit(BUDDY_WEIGHTS.mutualFriends)} * least(1, mutual_friends::float8 / ${lit(MUTUAL_FRIENDS_COUNTED)})`;
}

/** Among those at a near latitude or with a mutual friend, and everyone at one of `alsoLevels`. */
async function findBest(db: Db, viewer: Viewer, me: BuddyTraits, alsoLevels: ExperienceLevel[]): Promise<Candidate[]> {
  const { userId } = viewer;
  const likely = sql`users.id in (
    select id from mutual
    union select id from users where lat between ${me.lat}::float8 - ${RANGE_DEGREES} and ${me.lat}::float8 + ${RANGE_DEGREES})`;
  // `offset 0` keeps each tier from being looked up once for every use of it in the score.
  const { rows } = await sql<Candidate>`
    with mutual as materialized (
      select theirs.friend_id as id, count(*) as friends
      from friendships mine join friendships theirs on theirs.user_id = mine.friend_id
      where mine.user_id = ${userId} and not ${isSuspended(sql.ref('mine.friendId'))} group by 1)
    select * from (
      select users.id, display_name, avatar_photo_id, region, lat, lng, experience_level, style,
        ${highestTier} as tier, coalesce(mutual.friends, 0) as mutual_friends
      from users left join mutual on mutual.id = users.id
      where ${alsoLevels.length > 0 ? sql`(${likely} or experience_level = any(${alsoLevels}))` : likely}
        and onboarded and suggest_as_buddy and users.id <> ${userId} and ${seesPerson(viewer, person)}
        and not ${areFriends(userId, person)} and not ${hasAsked(userId, person)} and not ${hasAsked(person, userId)}
      offset 0) candidate
    order by round((${scoreAgainst(me)}) / ${sql.lit(TIE)}) desc, id limit ${sql.lit(BUDDY_SUGGESTIONS)}`.execute(db);
  return rows;
}

/** Exactly the best. People far away and unconnected are scored only if they could still make the list. */
export async function suggestBuddies(db: Db, viewer: Viewer): Promise<BuddySuggestion[]> {
  const me = await db
    .selectFrom('users')
    .select(['lat', 'lng', 'experienceLevel', 'style', highestTier.as('tier')])
    .where('id', '=', viewer.userId)
    .executeTakeFirstOrThrow();
  const likely = await findBest(db, viewer, me, []);
  const last = likely[BUDDY_SUGGESTIONS - 1];
  const toBeat = last ? buddyScore(me, last, last.mutualFriends) - TIE : -1;
  // The best of the rest, at each level, is the viewer's double from nowhere.
  const levels = EXPERIENCE_LEVELS.filter(
    (experienceLevel) => buddyScore(me, { ...me, experienceLevel, lat: null }, 0) >= toBeat,
  );
  const best = levels.length === 0 ? likely : await findBest(db, viewer, me, levels);
  return best.map((candidate) => {
    const { id, displayName, avatarPhotoId, region, experienceLevel, mutualFriends } = candidate;
    const person = { id, displayName, avatarPhotoId, region, experienceLevel, relation: 'none' } as const;
    return { person, ...matchBuddy(me, candidate, mutualFriends) };
  });
}
