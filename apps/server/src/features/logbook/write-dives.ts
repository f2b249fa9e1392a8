import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import { anyOf, type Database, insertMany, type Tx } from '../../infra/index.ts';
import type { DiveRecord } from './read-dives.ts';
import type { DivesTable } from './tables.ts';

export type Tombstone = Database['diveTombstones'];

const ROW_TABLES = {
  photos: 'divePhotos',
  sightings: 'diveSightings',
  buddies: 'diveBuddies',
  origins: 'diveOrigins',
} as const;

function toRow({ dive, ...record }: DiveRecord): DivesTable {
  const { position, binned: _binned, photos: _p, sightings: _s, buddies: _b, origins: _o, ...fields } = dive;
  return { ...fields, ...record, lat: position?.lat ?? null, lng: position?.lng ?? null };
}

export async function saveDives(tx: Tx, userId: string, records: readonly DiveRecord[]): Promise<void> {
  const rows = records.map(toRow);
  if (!rows[0]) return;
  const ids = anyOf(rows.map((row) => row.id));
  const everyColumn = Object.fromEntries(Object.keys(rows[0]).map((column) => [column, sql.ref(`excluded.${column}`)]));
  const saved = await insertMany(tx, 'dives', rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(everyColumn).where('dives.userId', '=', userId))
    .executeTakeFirstOrThrow();
  // Another user took one of the ids between our read and our write.
  if (Number(saved.numInsertedOrUpdatedRows) < rows.length) throw new AppError('conflict');

  for (const kind of Object.keys(ROW_TABLES) as (keyof typeof ROW_TABLES)[]) {
    await tx.deleteFrom(ROW_TABLES[kind]).where('diveId', '=', ids).execute();
    const children = records.flatMap(({ dive }) =>
      dive[kind].map((row) => ({ ...row, diveId: dive.id, ...(kind === 'origins' && { ownerId: userId }) })),
    );
    if (children.length > 0) await insertMany(tx, ROW_TABLES[kind], children).execute();
  }
  await tx.deleteFrom('diveTombstones').where('userId', '=', userId).where('id', '=', ids).execute();
}

export async function saveTombstones(tx: Tx, userId: string, tombstones: readonly Tombstone[]): Promise<void> {
  if (tombstones.length === 0) return;
  const ids = anyOf(tombstones.map((tombstone) => tombstone.id));
  await tx.deleteFrom('dives').where('userId', '=', userId).where('id', '=', ids).execute();
  await tx.deleteFrom('diveTombstones').where('userId', '=', userId).where('id', '=', ids).execute();
  await insertMany(tx, 'diveTombstones', tombstones).execute();
}
