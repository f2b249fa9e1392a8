import { AppError } from '@scuba-social/core/errors';
import { canUnpackSamples, MAX_PROFILE_BYTES, type ProfileBatch } from '@scuba-social/core/logbook';
import { type Expression, type SqlBool, sql } from 'kysely';
import { anyOf, type Clock, DAY_S, type Db, secondsFromNow } from '../../infra/index.ts';

/** A profile arrives before its dive, which a lost connection can hold up for a whole expedition. */
const KEEP_UNUSED_S = 180 * DAY_S;

const isUnused: Expression<SqlBool> = sql<SqlBool>`not exists (
  select from dives
  where dives.user_id = dive_profiles.user_id and profile is not null and (profile ->> 'id')::uuid = dive_profiles.id)`;

/** A profile never changes, so sending one again does nothing. */
export async function saveProfiles(db: Db, clock: Clock, userId: string, { profiles }: ProfileBatch): Promise<void> {
  // Stored, it would break the dive's chart for everyone who sees it, and its owner's download of their data.
  if (!profiles.every(({ data }) => canUnpackSamples(Buffer.from(data, 'base64')))) {
    throw new AppError('invalid_input', 'A dive profile is damaged.');
  }
  await sql`
    insert into dive_profiles (user_id, id, bytes, created_at)
    select ${userId}, id, decode(data, 'base64'), ${clock.now()}
    from json_to_recordset(${JSON.stringify(profiles)}) as given (id uuid, data text)
    on conflict do nothing`.execute(db);
}

/** In order of id, and only as many as fit one reply. */
export async function readProfiles(db: Db, userId: string, ids: readonly string[]): Promise<ProfileBatch> {
  const { rows } = await sql<{ id: string; bytes: Buffer }>`
    select id, bytes from (
      select id, bytes, sum(length(bytes)) over (order by id) - length(bytes) as bytes_before
      from dive_profiles where user_id = ${userId} and id = ${anyOf(ids)}
    ) as wanted
    where bytes_before < ${MAX_PROFILE_BYTES} order by id`.execute(db);
  return { profiles: rows.map(({ id, bytes }) => ({ id, data: bytes.toString('base64') })) };
}

export async function deleteUnusedProfiles(db: Db, userId: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .deleteFrom('diveProfiles')
    .where('userId', '=', userId)
    .where('id', '=', anyOf(ids))
    .where(isUnused)
    .execute();
}

export async function sweepProfiles(db: Db, clock: Clock): Promise<void> {
  await db
    .deleteFrom('diveProfiles')
    .where('createdAt', '<', secondsFromNow(clock, -KEEP_UNUSED_S))
    .where(isUnused)
    .execute();
}
