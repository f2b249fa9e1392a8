import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { JOBS_TOPIC, type JobInput, type PostedJob } from '@scuba-social/core/jobs';
import { dayIn } from '@scuba-social/core/offerings';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { seesPerson } from '../../access/index.ts';
import {
  type Clock,
  type Db,
  fetchPage,
  type Live,
  type Page,
  type PageQuery,
  type Services,
  type Tx,
} from '../../infra/index.ts';
import { type OperatorRow, type OperatorViewer, requireOperator } from '../operators/index.ts';
import { selectJobs, toJob } from './board.ts';
import { announceJob } from './saved-searches.ts';
import { termsOf } from './terms.ts';

function countApplicants(owner: OperatorViewer, which: Expression<SqlBool>): RawBuilder<number> {
  return sql`(select count(*) from job_applications sent
    where sent.job_id = job_posts.id and ${which} and ${seesPerson(owner, sql.ref('sent.userId'))})`;
}

/** All of a shop's posts, or with `id` one. */
export async function listPostedJobs(
  db: Db,
  now: Date,
  owner: OperatorViewer,
  { id, ...page }: PageQuery & { id?: string },
): Promise<Page<PostedJob>> {
  const posts = selectJobs(db, now)
    .select([
      'jobPosts.hidden',
      countApplicants(owner, sql.lit(true)).as('applicantCount'),
      countApplicants(owner, sql`sent.status = 'applied'`).as('newApplicantCount'),
    ])
    .where('operatorId', '=', owner.operatorId);
  const { items, nextCursor } = await fetchPage(id ? posts.where('jobPosts.id', '=', id) : posts, 'jobPosts.id', page);
  return { items: items.map(toJob), nextCursor };
}

export async function requirePostedJob(db: Db, now: Date, owner: OperatorViewer, id: string): Promise<PostedJob> {
  const [job] = (await listPostedJobs(db, now, owner, { id, limit: 1 })).items;
  if (!job) throw new AppError('not_found');
  return job;
}

function refuseEnded(clock: Clock, shop: OperatorRow, { endsOn }: Pick<JobInput, 'endsOn'>): void {
  if (endsOn === null || endsOn >= dayIn(clock.now(), shop.timeZone)) return;
  const message = 'The end date has passed. Change it first.';
  throw new AppError('invalid_input', message, { fields: { endsOn: message } });
}

export function hintJob(tx: Tx, live: Live, userIds: (string | null)[], jobId: string): void {
  const people = userIds.filter((id) => id !== null);
  live.hint(tx, people, { topic: JOBS_TOPIC, id: jobId });
}

export async function postJob(
  tx: Tx,
  { clock, jobs, live }: Services,
  owner: OperatorViewer,
  input: JobInput,
): Promise<string> {
  const shop = await requireOperator(tx, owner.operatorId);
  refuseEnded(clock, shop, input);
  const id = newId();
  await tx
    .insertInto('jobPosts')
    .values({
      id,
      operatorId: shop.id,
      ...input,
      currency: shop.currency,
      terms: termsOf(input, shop),
      postedAt: clock.now(),
    })
    .execute();
  await jobs.enqueue(tx, announceJob, { jobId: id });
  hintJob(tx, live, [owner.userId], id);
  return id;
}

/** Editing and reopening announce nothing and keep the post's place, so neither can be used to push it. */
export async function editJob(
  tx: Tx,
  { clock, live }: Services,
  owner: OperatorViewer,
  id: string,
  input: JobInput,
): Promise<void> {
  await requirePostedJob(tx, clock.now(), owner, id);
  const shop = await requireOperator(tx, owner.operatorId);
  refuseEnded(clock, shop, input);
  await tx
    .updateTable('jobPosts')
    .set({ ...input, currency: shop.currency, terms: termsOf(input, shop) })
    .where('id', '=', id)
    .execute();
  hintJob(tx, live, [owner.userId], id);
}

export async function setJobOpen(
  tx: Tx,
  { clock, live }: Services,
  owner: OperatorViewer,
  id: string,
  open: boolean,
): Promise<void> {
  const job = await requirePostedJob(tx, clock.now(), owner, id);
  if (open) refuseEnded(clock, await requireOperator(tx, owner.operatorId), job);
  await tx.updateTable('jobPosts').set({ open }).where('id', '=', id).execute();
  hintJob(tx, live, [owner.userId], id);
}

/** A post is found by its shop's name. */
export async function renameEmployer(tx: Tx, shop: { id: string; name: string }): Promise<void> {
  const posts = await tx.selectFrom('jobPosts').selectAll().where('operatorId', '=', shop.id).forUpdate().execute();
  for (const post of posts) {
    await tx
      .updateTable('jobPosts')
      .set({ terms: termsOf(post, shop) })
      .where('id', '=', post.id)
      .execute();
  }
}
