import { wordKey } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type Employer, type Job, type JobFilters, jobInputSchema } from '@scuba-social/core/jobs';
import { shopPlace } from '@scuba-social/core/operators';
import { type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import { type Database, type Db, fetchPage, type Page, type PageQuery } from '../../infra/index.ts';
import { isOpen } from '../operators/index.ts';
import { queryOf } from './terms.ts';

const EMPLOYERS_SHOWN = 30;
const TERM_COLUMNS = jobInputSchema.keyof().options.map((column) => `jobPosts.${column}` as const);

type JobRow = Omit<Job, 'postedAt'> & { postedAt: Date };

// These conditions are for a query over `job_posts` and `operators`.

/** A job ends with its last day at the shop. */
const takesApplications = (now: Date): RawBuilder<boolean> =>
  sql`(job_posts.open and (job_posts.ends_on is null
    or job_posts.ends_on >= (${now}::timestamptz at time zone operators.time_zone)::date))`;

const isPublic: Expression<SqlBool> = sql`(not job_posts.hidden and ${isOpen})`;

export const isListed = (now: Date): Expression<SqlBool> => sql`(${takesApplications(now)} and ${isPublic})`;

export function selectJobs(db: Db, now: Date): SelectQueryBuilder<Database, 'jobPosts' | 'operators', JobRow> {
  return db
    .selectFrom('jobPosts')
    .innerJoin('operators', 'operators.id', 'jobPosts.operatorId')
    .select(TERM_COLUMNS)
    .select(['jobPosts.id', 'operatorId', 'operators.name as operatorName', 'jobPosts.currency', 'postedAt'])
    .select(takesApplications(now).as('open'));
}

export function toJob<Row extends JobRow>(row: Row): Omit<Row, 'postedAt'> & { postedAt: string } {
  return { ...row, postedAt: row.postedAt.toISOString() };
}

/** The newest first. */
export async function searchJobs(db: Db, now: Date, search: JobFilters & PageQuery): Promise<Page<Job>> {
  const matching = selectJobs(db, now)
    .where(isListed(now))
    .where(sql<SqlBool>`terms @@ ${queryOf(search)}::tsquery`);
  const { items, nextCursor } = await fetchPage(matching, 'jobPosts.id', search);
  return { items: items.map(toJob), nextCursor };
}

/** A closed job can still be read. A hidden one is left to its employer. */
export async function findJob(db: Db, now: Date, viewer: Viewer | null, id: string): Promise<Job | undefined> {
  const job = await selectJobs(db, now)
    .where('jobPosts.id', '=', id)
    .where((eb) => (viewer ? eb.or([isPublic, eb('ownerId', '=', viewer.userId)]) : isPublic))
    .executeTakeFirst();
  return job && toJob(job);
}

export async function requireJob(...lookup: Parameters<typeof findJob>): Promise<Job> {
  const job = await findJob(...lookup);
  if (!job) throw new AppError('not_found');
  return job;
}

/** Shops that have a job on the board, by the starts of words in their name or place. */
export async function listEmployers(db: Db, now: Date, text: string): Promise<Employer[]> {
  const patterns = wordKey(text)
    .trim()
    .split(' ')
    .map((word) => `% ${word}%`);
  const shops = await db
    .selectFrom('operators')
    .select(['id', 'name', 'location', 'country'])
    .where(sql<SqlBool>`search_text like all (${patterns})`)
    .where(sql<SqlBool>`exists (select from job_posts where operator_id = operators.id and ${isListed(now)})`)
    .orderBy('name')
    .limit(EMPLOYERS_SHOWN)
    .execute();
  return shops.map((shop) => ({ ...shop, place: shopPlace(shop) }));
}
