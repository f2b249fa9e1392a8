import {
  MAX_PROFILE_BYTES,
  MAX_PROFILES_PER_REQUEST,
  type PackedProfile,
  type ProfileBatch,
  type Sample,
  unpackSamples,
} from '@scuba-social/core/logbook';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Sql, Transaction } from '../../../account/device-store.ts';

/** Changes when profiles arrive from the server. */
export const PROFILES_TOPIC = 'logbook-profiles';
export const WANTED_PROFILES_TOPIC = 'logbook-wanted-profiles';

type EncodedProfile = ProfileBatch['profiles'][number];

function putProfiles(tx: Transaction, profiles: readonly EncodedProfile[], state: 'unsent' | 'synced'): Promise<void> {
  return tx.run(
    "insert or replace into dive_profile select value ->> 'id', ?, value ->> 'data' from json_each(?)",
    state,
    JSON.stringify(profiles),
  );
}

export function addProfiles(tx: Transaction, profiles: readonly PackedProfile[]): Promise<void> {
  return putProfiles(
    tx,
    profiles.map(({ id, bytes }) => ({ id, data: fromByteArray(bytes) })),
    'unsent',
  );
}

export async function addDownloadedProfiles(tx: Transaction, profiles: readonly EncodedProfile[]): Promise<void> {
  await putProfiles(tx, profiles, 'synced');
  tx.changed(PROFILES_TOPIC);
}

/** Marks for download those of the profiles that this device lacks. */
export async function wantProfiles(tx: Transaction, ids: readonly string[]): Promise<void> {
  const wanted = await tx.all(
    "insert or ignore into dive_profile select value, 'wanted', null from json_each(?) returning id",
    JSON.stringify(ids),
  );
  if (wanted.length > 0) tx.changed(WANTED_PROFILES_TOPIC);
}

export async function listWantedProfileIds(sql: Sql, afterId: string): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    "select id from dive_profile where state <> 'synced' and state = 'wanted' and id > ? order by id limit ?",
    afterId,
    MAX_PROFILES_PER_REQUEST,
  );
  return rows.map((row) => row.id);
}

/** As many as fit one request. */
export function listUnsentProfiles(sql: Sql): Promise<EncodedProfile[]> {
  return sql.all<EncodedProfile>(
    `select id, data from (
       select id, data, sum(length(data)) over (order by id) as total, row_number() over (order by id) as nth
       from (select id, data from dive_profile where state <> 'synced' and state = 'unsent' order by id limit ?))
     where total <= ? or nth = 1`,
    MAX_PROFILES_PER_REQUEST,
    MAX_PROFILE_BYTES,
  );
}

export function markProfiles(tx: Transaction, ids: readonly string[], state: 'unsent' | 'synced'): Promise<void> {
  return tx.run(
    'update dive_profile set state = ? where data is not null and id in (select value from json_each(?))',
    state,
    JSON.stringify(ids),
  );
}

/** A merged dive can share its profile with the record that went to the bin. */
export function dropUnusedProfiles(tx: Transaction, ids: readonly string[]): Promise<void> {
  return tx.run(
    `delete from dive_profile where id in (select value from json_each(?))
     and not exists (select 1 from dive where profile_id = dive_profile.id)`,
    JSON.stringify(ids),
  );
}

/** A profile that has yet to be downloaded is absent from the result. */
export async function readSamples(sql: Sql, profileIds: readonly string[]): Promise<Map<string, Sample[]>> {
  const rows = await sql.all<EncodedProfile>(
    'select id, data from dive_profile where data is not null and id in (select value from json_each(?))',
    JSON.stringify(profileIds),
  );
  return new Map(rows.map(({ id, data }) => [id, unpackSamples(toByteArray(data))]));
}
