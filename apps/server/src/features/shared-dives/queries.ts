import { AppError } from '@scuba-social/core/errors';
import { type Dive, diveGas, durationMin, unpackSamples } from '@scuba-social/core/logbook';
import { photoPath } from '@scuba-social/core/media';
import type { DiveSample, DiveSummary, SharedDive } from '@scuba-social/core/shared-dives';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { type Onlooker, seesPerson, type Viewer } from '../../access/index.ts';
import { type Db, type Page, type PageQuery, toPage } from '../../infra/index.ts';
import { isDiveVisibleTo, isLoggedDive, withDiveRows } from '../logbook/index.ts';
import { personOf, requirePerson } from '../people/index.ts';

const summary = sql<DiveSummary>`json_build_object(
  'id', dives.id, 'startAt', dives.start_at, 'timeKnown', dives.time_known, 'siteName', dives.site_name,
  'maxDepthM', dives.max_depth_m, 'durationS', dives.duration_s, 'sparkline', dives.profile ->> 'sparkline')`;

/** A dive keeps its own audience wherever it is embedded: this is null for a viewer outside it. */
export function diveSummaryOf(viewer: Onlooker, diveId: Expression<unknown>): RawBuilder<DiveSummary | null> {
  return sql`(select ${summary} from dives where dives.id = ${diveId} and ${isDiveVisibleTo(viewer)})`;
}

/** The buddy's own copy for a row of `dive_tags`, while it is in their log. */
export const copyInLog = sql<string | null>`(select id from dives where id = dive_tags.copy_id and ${isLoggedDive})`;

/** Without the id of a site that is not in the directory, unless it is the viewer's own. */
export async function requireVisibleDive(db: Db, viewer: Viewer, id: string): Promise<{ dive: Dive; userId: string }> {
  const rows = await db.selectFrom('dives').selectAll().where('id', '=', id).where(isDiveVisibleTo(viewer)).execute();
  const [record] = await withDiveRows(db, rows);
  if (!record) throw new AppError('not_found', 'This dive is not available.');
  const site = await db
    .selectFrom('sites')
    .select('id')
    .where('id', '=', record.dive.siteId)
    .where((eb) => eb('ownerId', 'is', null).or('ownerId', '=', viewer.userId))
    .executeTakeFirst();
  return { dive: { ...record.dive, siteId: site?.id ?? null }, userId: record.userId };
}

async function numberOf(db: Db, userId: string, { id, startAt }: Dive): Promise<number> {
  const rank = sql<number>`(select count(*) from dives
    where user_id = users.id and ${isLoggedDive} and (start_at, dives.id) <= (${startAt}, ${id}))`;
  const user = await db
    .selectFrom('users')
    .select(['divesBeforeLog', rank.as('rank')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.divesBeforeLog + user.rank;
}

export async function readDive(db: Db, viewer: Viewer, id: string): Promise<SharedDive> {
  const { dive, userId } = await requireVisibleDive(db, viewer, id);
  const isOwn = userId === viewer.userId;
  const tags = await db
    .selectFrom('diveTags')
    .select([personOf(sql.ref('diveTags.userId')).as('person'), copyInLog.as('copyId')])
    .where('diveId', '=', id)
    .where('removed', '=', false)
    .where(seesPerson(viewer, sql.ref('diveTags.userId')))
    .where(seesPerson({ userId }, sql.ref('diveTags.userId')))
    .orderBy('userId')
    .execute();
  const photoIds = dive.photos.map((photo) => photo.id);
  return {
    ...dive,
    userId,
    owner: await requirePerson(db, viewer, userId),
    number: isOwn ? await numberOf(db, userId, dive) : null,
    durationMin: dive.durationS === null ? null : durationMin(dive.durationS),
    gas: diveGas(dive),
    buddyIds: tags.map(({ person }) => person.id),
    buddies: tags.map(({ person }) => person),
    copyId: tags.find(({ person }) => person.id === viewer.userId)?.copyId ?? null,
    photoIds,
    photoUrls: photoIds.map((photoId) => photoPath(userId, photoId)),
    computerSerial: (isOwn && dive.origins.find((origin) => origin.computerSerial)?.computerSerial) || null,
    syncState: 'synced',
  };
}

export async function readSamples(db: Db, viewer: Viewer, id: string): Promise<DiveSample[]> {
  const dive = await db
    .selectFrom('dives')
    .leftJoin('diveProfiles as stored', (join) =>
      join.onRef('stored.userId', '=', 'dives.userId').on('stored.id', '=', sql`(dives.profile ->> 'id')::uuid`),
    )
    .select('stored.bytes')
    .where('dives.id', '=', id)
    .where(isDiveVisibleTo(viewer))
    .executeTakeFirst();
  if (!dive) throw new AppError('not_found', 'This dive is not available.');
  return (dive.bytes ? unpackSamples(dive.bytes) : []).map(({ tSec, depthM, tempC }) => ({ tSec, depthM, tempC }));
}

/** The latest first. */
export async function listDives(
  db: Db,
  viewer: Viewer,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DiveSummary>> {
  await requirePerson(db, viewer, userId);
  const visible = db.selectFrom('dives').where('userId', '=', userId).where(isDiveVisibleTo(viewer));
  const place = (dive: string): Expression<unknown> => visible.select(['startAt', 'id']).where('id', '=', dive);
  const rows = await (cursor ? visible.where(sql`(start_at, id)`, '<', place(cursor)) : visible)
    .select(summary.as('dive'))
    .orderBy('startAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows.map((row) => row.dive),
    limit,
  );
}
