import { type Dive, withOrderedRows } from '@scuba-social/core/logbook';
import type { Selectable } from 'kysely';
import { type Expression, type SqlBool, sql } from 'kysely';
import { type Onlooker, visibleTo } from '../../access/index.ts';
import type { Database } from '../../infra/index.ts';
import { anyOf, type Db } from '../../infra/index.ts';

export interface DiveRecord {
  dive: Dive;
  userId: string;
  seq: number;
  revision: number;
  binnedAt: Date | null;
}

/** Dives that have a number and that others may see, as far as their visibility allows. */
export const isLoggedDive: Expression<SqlBool> = sql<SqlBool>`(not dives.draft and dives.binned_at is null)`;

export function isDiveVisibleTo(viewer: Onlooker): Expression<SqlBool> {
  const shared = { ownerId: sql.ref('dives.userId'), visibility: sql.ref('dives.visibility') };
  return sql`(${isLoggedDive} and (not dives.hidden or dives.user_id = ${viewer?.userId ?? null})
    and ${visibleTo(viewer, shared)})`;
}

function byDive<Row extends { diveId: string }>(rows: Row[]): (diveId: string) => Omit<Row, 'diveId'>[] {
  const grouped = new Map<string, Omit<Row, 'diveId'>[]>();
  for (const { diveId, ...row } of rows) grouped.set(diveId, [...(grouped.get(diveId) ?? []), row]);
  return (diveId) => grouped.get(diveId) ?? [];
}

/** Makes whole dives of rows of `dives`, in four queries however many there are. */
export async function withDiveRows(db: Db, rows: readonly Selectable<Database['dives']>[]): Promise<DiveRecord[]> {
  if (rows.length === 0) return [];
  const ids = anyOf(rows.map((row) => row.id));
  const photos = byDive(await db.selectFrom('divePhotos').selectAll().where('diveId', '=', ids).execute());
  const sightings = byDive(await db.selectFrom('diveSightings').selectAll().where('diveId', '=', ids).execute());
  const buddies = byDive(await db.selectFrom('diveBuddies').selectAll().where('diveId', '=', ids).execute());
  const origins = byDive(await db.selectFrom('diveOrigins').selectAll().where('diveId', '=', ids).execute());

  return rows.map(
    ({ userId, seq, revision, binnedAt, lat, lng, hidden: _hidden, restoredRevision: _restored, ...fields }) => {
      const dive = withOrderedRows({
        ...fields,
        position: lat === null || lng === null ? null : { lat, lng },
        binned: binnedAt !== null,
        photos: photos(fields.id),
        sightings: sightings(fields.id),
        buddies: buddies(fields.id),
        origins: origins(fields.id).map(({ ownerId: _ownerId, ...origin }) => origin),
      });
      return { dive, userId, seq, revision, binnedAt };
    },
  );
}

/** Whoever owns them: the caller decides who may see each. */
export async function findDives(db: Db, ids: readonly string[]): Promise<DiveRecord[]> {
  if (ids.length === 0) return [];
  return withDiveRows(db, await db.selectFrom('dives').selectAll().where('id', '=', anyOf(ids)).execute());
}
