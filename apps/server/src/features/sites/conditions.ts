import { CONDITIONS_MAX_AGE_DAYS, type Conditions, latestConditions } from '@scuba-social/core/sites';
import { sql } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import { type Clock, DAY_S, type Database, type Db, type Live, secondsFromNow, type Tx } from '../../infra/index.ts';
import { countsFor, recentDiveReadings } from './public-dives.ts';

/** Enough to find each reading where the newest observations give only some. */
const OBSERVATIONS_READ = 50;

/** For a conditions report, or an operator who showcases the site. The same `id` again replaces its readings. */
export async function recordConditions(tx: Tx, live: Live, observation: Database['siteObservations']): Promise<void> {
  await tx
    .insertInto('siteObservations')
    .values(observation)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(observation))
    .execute();
  live.hint(tx, 'everyone', { topic: 'sites', id: observation.siteId });
}

/** For when the record that gave the readings is hidden or deleted. */
export async function withdrawConditions(tx: Tx, live: Live, id: string): Promise<void> {
  const removed = await tx.deleteFrom('siteObservations').where('id', '=', id).returning('siteId').executeTakeFirst();
  if (removed) live.hint(tx, 'everyone', { topic: 'sites', id: removed.siteId });
}

export async function conditionsAt(db: Db, clock: Clock, viewer: Viewer | null, siteId: string): Promise<Conditions> {
  const since = secondsFromNow(clock, -CONDITIONS_MAX_AGE_DAYS * DAY_S);
  const reported = await db
    .selectFrom('siteObservations')
    .select(['source', 'waterTempC', 'visibilityM', 'current', 'observedAt'])
    .where('siteId', '=', siteId)
    .where('observedAt', '>=', since)
    .where(countsFor(viewer, sql.ref('siteObservations.authorId')))
    .orderBy('observedAt', 'desc')
    .limit(OBSERVATIONS_READ)
    .execute();
  const dived = await recentDiveReadings(db, viewer, siteId, since, OBSERVATIONS_READ);
  const now = clock.now().getTime();
  return latestConditions(
    [...reported, ...dived].map(({ observedAt, ...readings }) => ({
      ...readings,
      // A dive with no known UTC offset can seem to lie ahead.
      observedAt: new Date(Math.min(observedAt.getTime(), now)).toISOString(),
    })),
  );
}
