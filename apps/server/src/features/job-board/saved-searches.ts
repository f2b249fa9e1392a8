import { idSchema, newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  describeSearch,
  JOB_TYPES,
  type JobFilters,
  jobPath,
  MAX_SAVED_SEARCHES,
  type SavedSearch,
} from '@scuba-social/core/jobs';
import { shopPlace } from '@scuba-social/core/operators';
import { type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import { seesPerson } from '../../access/index.ts';
import { type Db, defineJob, type Services, type Tx, transact } from '../../infra/index.ts';
import { lockUser } from '../accounts/index.ts';
import { isListed, selectJobs } from './board.ts';
import { queryOf } from './terms.ts';

export const announceJob = defineJob('job-board.announce', z.object({ jobId: idSchema }), 'bulk');

export async function listSavedSearches(db: Db, userId: string): Promise<SavedSearch[]> {
  const searches = await db
    .selectFrom('savedJobSearches')
    .select(['id', 'filters'])
    .select(sql<string | null>`(select name from operators where id = (filters ->> 'operatorId')::uuid)`.as('company'))
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
  return searches.map(({ id, filters, company }) => ({ id, filters, label: describeSearch(filters, company) }));
}

/** Saving a search that means the same as a saved one replaces it. */
export async function saveSearch(tx: Tx, userId: string, filters: JobFilters): Promise<void> {
  await lockUser(tx, userId);
  const query = queryOf(filters);
  await tx
    .deleteFrom('savedJobSearches')
    .where((eb) => eb.and({ userId, query }))
    .execute();
  if ((await listSavedSearches(tx, userId)).length >= MAX_SAVED_SEARCHES) {
    throw new AppError('conflict', `You can save ${MAX_SAVED_SEARCHES} searches. Remove one first.`);
  }
  await tx.insertInto('savedJobSearches').values({ id: newId(), userId, filters, query }).execute();
}

export async function removeSearch(db: Db, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('savedJobSearches')
    .where((eb) => eb.and({ userId, id }))
    .execute();
}

/** Each seeker hears of a job once, however many of their searches match and however often this runs. */
export function tellSeekers({ db, clock, events }: Services, jobId: string): Promise<void> {
  return transact(db, async (tx) => {
    const now = clock.now();
    const job = await selectJobs(tx, now)
      .select(['terms', 'ownerId'])
      .where('jobPosts.id', '=', jobId)
      .where(isListed(now))
      .executeTakeFirst();
    if (!job?.ownerId) return;
    const seekers = await tx
      .selectFrom('savedJobSearches')
      .select('userId')
      .distinct()
      .where(sql<SqlBool>`${job.terms}::tsvector @@ query`)
      .where('userId', '<>', job.ownerId)
      .where(seesPerson({ userId: job.ownerId }, sql.ref('savedJobSearches.userId')))
      .execute();
    await events.emit(tx, 'notification.requested', {
      kind: 'job_match',
      to: seekers.map(({ userId }) => userId),
      title: `New job: ${job.title}`,
      body: `${job.operatorName} · ${shopPlace(job)} · ${JOB_TYPES[job.type]}`,
      path: jobPath(jobId),
      about: [jobId],
    });
  });
}
