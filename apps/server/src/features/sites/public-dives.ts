import { type Observation, readingsSchema } from '@scuba-social/core/sites';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import { isSuspended, type Viewer, visibleTo } from '../../access/index.ts';
import type { Database, Db } from '../../infra/index.ts';
import { isLoggedDive } from '../logbook/index.ts';

/** Figures name nobody, so a visitor gets them too. For a signed-in viewer they leave out those hidden from them. */
export function countsFor(viewer: Viewer | null, ownerId: Expression<unknown>): Expression<SqlBool> {
  return viewer ? visibleTo(viewer, { ownerId, visibility: sql.lit('public') }) : sql`not ${isSuspended(ownerId)}`;
}

/** The only dives that a site page reads. Not even the viewer's own count unless they are public. */
export function publicDives(db: Db, viewer: Viewer | null): SelectQueryBuilder<Database, 'dives', object> {
  return db
    .selectFrom('dives')
    .where('dives.visibility', '=', sql.lit('public' as const))
    .where(isLoggedDive)
    .where('dives.hidden', '=', false)
    .where(countsFor(viewer, sql.ref('dives.userId')));
}

/** A logbook takes any number, and a typing error must not become a site's conditions. */
function plausible(reading: 'waterTempC' | 'visibilityM'): Expression<number | null> {
  const { minValue, maxValue } = readingsSchema.shape[reading].unwrap();
  const value = sql.ref(`dives.${reading}`);
  return sql`case when ${value} between ${sql.lit(minValue)} and ${sql.lit(maxValue)} then ${value} end`;
}

export const diveFiguresSchema = z.object({
  publicDiveCount: z.int(),
  /** Only the months with a reading. January is 1. */
  monthlyTemperatures: z.array(z.object({ month: z.int(), waterTempC: z.number(), diveCount: z.int() })),
});

export async function diveFiguresAt(
  db: Db,
  viewer: Viewer | null,
  siteId: string,
): Promise<z.infer<typeof diveFiguresSchema>> {
  const months = await publicDives(db, viewer)
    .select((eb) => [
      sql<number>`extract(month from dives.start_at)::int`.as('month'),
      eb.fn.countAll<number>().as('allDives'),
      eb.fn.count<number>(plausible('waterTempC')).as('diveCount'),
      eb.fn.avg<number>(plausible('waterTempC')).as('waterTempC'),
    ])
    .where('dives.siteId', '=', siteId)
    .groupBy('month')
    .orderBy('month')
    .execute();
  return {
    publicDiveCount: months.reduce((sum, { allDives }) => sum + allDives, 0),
    monthlyTemperatures: months.filter(({ diveCount }) => diveCount > 0),
  };
}

export function recentDiveReadings(
  db: Db,
  viewer: Viewer | null,
  siteId: string,
  since: Date,
  limit: number,
): Promise<(Omit<Observation, 'observedAt'> & { observedAt: Date })[]> {
  const instant = sql<Date>`(dives.start_at - coalesce(dives.utc_offset_min, 0) * interval '1 minute') at time zone 'UTC'`;
  return publicDives(db, viewer)
    .select([
      sql.lit('dive' as const).as('source'),
      sql<number | null>`${plausible('waterTempC')}`.as('waterTempC'),
      sql<number | null>`${plausible('visibilityM')}`.as('visibilityM'),
      sql.lit(null).as('current'),
      instant.as('observedAt'),
    ])
    .where('dives.siteId', '=', siteId)
    .where(instant, '>=', since)
    .orderBy('dives.startAt', 'desc')
    .limit(limit)
    .execute();
}

export async function newestDivePhotos(
  db: Db,
  viewer: Viewer | null,
  siteId: string,
  limit: number,
): Promise<{ ownerId: string; id: string }[]> {
  if (!viewer) return [];
  return (
    publicDives(db, viewer)
      .innerJoin('divePhotos', 'divePhotos.diveId', 'dives.id')
      // A dive can arrive before its photos do.
      .innerJoin('media', (join) =>
        join.onRef('media.ownerId', '=', 'dives.userId').onRef('media.id', '=', 'divePhotos.id'),
      )
      .select(['media.ownerId', 'media.id'])
      .where('dives.siteId', '=', siteId)
      .orderBy('dives.startAt', 'desc')
      .orderBy('divePhotos.order')
      .limit(limit)
      .execute()
  );
}
