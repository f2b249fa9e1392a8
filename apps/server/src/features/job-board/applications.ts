import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type Application, type ApplicationInput, canWithdraw } from '@scuba-social/core/jobs';
import { conversationPath } from '@scuba-social/core/messages';
import { sql } from 'kysely';
import { seesPerson, type Viewer } from '../../access/index.ts';
import { type Db, fetchPage, type Page, type PageQuery, type Services, type Tx } from '../../infra/index.ts';
import { lockUser } from '../accounts/index.ts';
import { addMessage, openShopThread } from '../messages/index.ts';
import { requireJob } from './board.ts';
import { hintJob } from './posts.ts';
import { previewApplication } from './seeker.ts';

/** A user's applications, or with `jobId` the one for that job. */
export async function listApplications(
  db: Db,
  userId: string,
  { jobId, ...page }: PageQuery & { jobId?: string },
): Promise<Page<Application>> {
  const own = db
    .selectFrom('jobApplications as sent')
    .innerJoin('messages', 'messages.id', 'sent.messageId')
    .innerJoin('jobPosts', 'jobPosts.id', 'sent.jobId')
    .innerJoin('operators', 'operators.id', 'jobPosts.operatorId')
    .select(['sent.id', 'sent.status', 'appliedAt', 'conversationId'])
    .select(
      sql<Application['job']>`json_build_object('id', job_id, 'operatorName', operators.name,
        'title', case when job_posts.hidden then 'A job that was taken down' else title end)`.as('job'),
    )
    .where('sent.userId', '=', userId);
  const { items, nextCursor } = await fetchPage(jobId ? own.where('jobId', '=', jobId) : own, 'sent.id', page);
  return { items: items.map((item) => ({ ...item, appliedAt: item.appliedAt.toISOString() })), nextCursor };
}

async function findApplication(db: Db, userId: string, jobId: string): Promise<Application | undefined> {
  return (await listApplications(db, userId, { jobId, limit: 1 })).items[0];
}

/** Opens the thread with the employer, whose first message carries the profile. It happens once for each job. */
export async function apply(
  tx: Tx,
  services: Services,
  viewer: Viewer,
  jobId: string,
  { text, digest }: ApplicationInput,
): Promise<Pick<Application, 'id' | 'conversationId'>> {
  const { userId } = viewer;
  const now = services.clock.now();
  await lockUser(tx, userId);
  if (await findApplication(tx, userId, jobId))
    throw new AppError('conflict', 'You have already applied for this job.');
  const { operatorId, title, open } = await requireJob(tx, now, viewer, jobId);
  if (!open) throw new AppError('conflict', 'This job is closed.');
  const employer = await tx
    .selectFrom('operators')
    .select('ownerId')
    .where('id', '=', operatorId)
    .where('ownerId', '<>', userId)
    .where(seesPerson(viewer, sql.ref('operators.ownerId')))
    .executeTakeFirst();
  if (!employer) throw new AppError('not_allowed', 'You cannot apply for this job.');
  const { attachment, tier, ...previewed } = await previewApplication(tx, userId);
  if (digest !== previewed.digest)
    throw new AppError('conflict', 'Your profile has changed. Check it, and send again.');

  const id = newId();
  const conversationId = await openShopThread(tx, { userId, operatorId, subject: { type: 'job', id: jobId, title } });
  const messageId = await addMessage(tx, services, {
    conversationId,
    senderId: userId,
    requestId: id,
    text,
    attachment,
  });
  await tx.insertInto('jobApplications').values({ id, jobId, userId, messageId, tier, appliedAt: now }).execute();
  hintJob(tx, services.live, [userId, employer.ownerId], jobId);
  return { id, conversationId };
}

export async function withdraw(tx: Tx, { events, live }: Services, userId: string, id: string): Promise<void> {
  const application = await tx
    .selectFrom('jobApplications as sent')
    .innerJoin('messages', 'messages.id', 'sent.messageId')
    .innerJoin('users', 'users.id', 'sent.userId')
    .innerJoin('jobPosts', 'jobPosts.id', 'sent.jobId')
    .innerJoin('operators', 'operators.id', 'jobPosts.operatorId')
    .select(['sent.status', 'jobId', 'title', 'ownerId', 'displayName', 'conversationId'])
    .where('sent.id', '=', id)
    .where('sent.userId', '=', userId)
    .forUpdate('sent')
    .executeTakeFirst();
  if (!application) throw new AppError('not_found');
  const { status, jobId, title, ownerId, displayName, conversationId } = application;
  if (!canWithdraw(status)) throw new AppError('conflict', 'This application has already ended.');

  await tx.updateTable('jobApplications').set({ status: 'withdrawn' }).where('id', '=', id).execute();
  hintJob(tx, live, [userId, ownerId], jobId);
  await events.emit(tx, 'notification.requested', {
    kind: 'job_application',
    to: ownerId ? [ownerId] : [],
    actorId: userId,
    title: `${displayName} has withdrawn their application`,
    body: title,
    path: conversationPath(conversationId),
    about: [id, jobId],
  });
}
