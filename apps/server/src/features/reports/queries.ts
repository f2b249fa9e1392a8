import { idSchema, latSchema, lngSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { DANGER_SHOWN_DAYS, isVerified, type Report, reportTypeSchema } from '@scuba-social/core/reports';
import { type Expression, type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import type { FlaggedContent } from '../../access/index.ts';
import { seesPerson, type Viewer } from '../../access/index.ts';
import {
  type Clock,
  DAY_S,
  type Db,
  fetchPage,
  type Page,
  type PageQuery,
  pageQuerySchema,
  secondsFromNow,
} from '../../infra/index.ts';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { type CommentParent, commentCountOf } from '../comments/index.ts';
import { personOf } from '../people/index.ts';
import { isNear } from './near.ts';

export const reportPath = (id: string): string => `/reports/${id}`;
export const reportGone = (): AppError => new AppError('not_found', 'This report is no longer there.');

export function readableBy(viewer: Viewer | null): Expression<SqlBool> {
  return sql`(not reports.hidden or reports.author_id = ${viewer?.userId ?? null})
    and ${seesPerson(viewer, sql.ref('reports.authorId'))}`;
}

async function fetchReports(
  db: Db,
  viewer: Viewer,
  conditions: Expression<SqlBool>[],
  page: PageQuery,
): Promise<Page<Report>> {
  const verifications = sql`from report_verifications verification where verification.report_id = reports.id`;
  const seenVerifier = seesPerson(viewer, sql.ref('verification.userId'));
  // Subqueries and no joins, so that they run only for the rows of the page.
  const query = db
    .selectFrom('reports')
    .selectAll('reports')
    .select([
      personOf(sql.ref('reports.authorId')).as('author'),
      sql<string | null>`(select name from sites where sites.id = reports.site_id)`.as('siteName'),
      // The count names nobody, so a report is verified for everyone or for no one.
      sql<number>`(select count(*) ${verifications})`.as('verifyCount'),
      sql<string[]>`array(select user_id::text ${verifications} and ${seenVerifier})`.as('verifierIds'),
      commentCountOf(viewer, sql.ref('reports.id')).as('commentCount'),
    ])
    .where((eb) => eb.and([readableBy(viewer), ...conditions]));
  const { items, nextCursor } = await fetchPage(query, 'reports.id', page);
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      verified: isVerified(row.verifyCount),
      resolvedAt: row.resolvedAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    })),
  };
}

export async function requireReport(db: Db, viewer: Viewer, id: string): Promise<Report> {
  const [report] = (await fetchReports(db, viewer, [sql`reports.id = ${id}`], { limit: 1 })).items;
  if (!report) throw reportGone();
  return report;
}

export const reportSearchSchema = pageQuerySchema
  .extend({
    type: reportTypeSchema.optional(),
    siteId: idSchema.optional(),
    lat: z.coerce.number().pipe(latSchema).optional(),
    lng: z.coerce.number().pipe(lngSchema).optional(),
    radiusKm: z.coerce.number().positive().optional(),
  })
  .refine(({ lat, lng, radiusKm }) => new Set([lat, lng, radiusKm].map((part) => part === undefined)).size === 1, {
    path: ['radiusKm'],
    message: 'Give lat, lng and radiusKm together.',
  });

export function searchReports(
  db: Db,
  viewer: Viewer,
  { type, siteId, lat, lng, radiusKm, ...page }: z.infer<typeof reportSearchSchema>,
): Promise<Page<Report>> {
  const conditions: Expression<SqlBool>[] = [];
  if (type) conditions.push(sql`reports.type = ${type}`);
  if (siteId) conditions.push(sql`reports.site_id = ${siteId}`);
  if (lat !== undefined && lng !== undefined && radiusKm) conditions.push(isNear({ lat, lng }, radiusKm));
  return fetchReports(db, viewer, conditions, page);
}

const MAX_DANGERS = 10;
const RECENT_REPORTS = 3;

export async function reportsAtSite(
  db: Db,
  clock: Clock,
  viewer: Viewer,
  siteId: string,
): Promise<{ dangers: Report[]; recent: Report[] }> {
  const here = sql<SqlBool>`reports.site_id = ${siteId} and not reports.hidden`;
  const standing = sql<SqlBool>`reports.severity = 'danger' and reports.resolved_at is null
    and reports.created_at > ${secondsFromNow(clock, -DANGER_SHOWN_DAYS * DAY_S)}`;
  return {
    dangers: (await fetchReports(db, viewer, [here, standing], { limit: MAX_DANGERS })).items,
    recent: (await fetchReports(db, viewer, [here], { limit: RECENT_REPORTS })).items,
  };
}

const hasPhoto = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from reports
    where reports.author_id = ${photo.ownerId} and ${photo.id} = any(reports.photo_ids) and ${condition})`;

export const reportPhotos: PhotoParent = {
  holds: (photo) => hasPhoto(photo, sql.lit(true)),
  shows: (photo, viewer) => hasPhoto(photo, readableBy(viewer)),
};

export const reportComments: CommentParent = {
  type: 'report',
  async find(db, viewer, id) {
    const report = await db
      .selectFrom('reports')
      .select(['authorId', 'hidden'])
      .where('id', '=', id)
      .where(readableBy(viewer))
      .forKeyShare()
      .executeTakeFirst();
    return (
      report && { ownerId: report.authorId, visibility: report.hidden ? 'private' : 'public', path: reportPath(id) }
    );
  },
  audience: async () => 'everyone',
};

export function findFlaggedReport(db: Db, viewer: Viewer, id: string): Promise<FlaggedContent | undefined> {
  return db
    .selectFrom('reports')
    .select(['authorId', 'text', 'photoIds'])
    .where('id', '=', id)
    .where(readableBy(viewer))
    .executeTakeFirst();
}
