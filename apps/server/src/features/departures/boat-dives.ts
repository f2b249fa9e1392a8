import { newId } from '@scuba-social/core/common';
import type { BoatDive } from '@scuba-social/core/departures';
import { anyOf, type Database, type Db, insertMany, type Tx } from '../../infra/index.ts';

export type BoatDiveRow = Database['boatDives'];
export type OfferedDive = Database['offeredDives'];

export function readBoatDives(db: Db, slotIds: readonly string[]): Promise<BoatDiveRow[]> {
  return db.selectFrom('boatDives').selectAll().where('slotId', '=', anyOf(slotIds)).orderBy('startAt').execute();
}

export async function recordBoatDives(tx: Tx, slotId: string, dives: readonly BoatDive[]): Promise<void> {
  const rows = dives.map((dive) => ({ ...dive, id: newId(), slotId }));
  if (rows.length > 0) await insertMany(tx, 'boatDives', rows).execute();
}

export function readOfferedDives(db: Db, boatDiveIds: readonly string[]): Promise<OfferedDive[]> {
  return db.selectFrom('offeredDives').selectAll().where('boatDiveId', '=', anyOf(boatDiveIds)).execute();
}

export async function noteOfferedDives(tx: Tx, offers: readonly OfferedDive[]): Promise<void> {
  if (offers.length > 0) await insertMany(tx, 'offeredDives', offers).execute();
}

export async function forgetOfferedDives(tx: Tx, userId: string, diveIds: readonly string[]): Promise<void> {
  await tx.deleteFrom('offeredDives').where('userId', '=', userId).where('diveId', '=', anyOf(diveIds)).execute();
}
