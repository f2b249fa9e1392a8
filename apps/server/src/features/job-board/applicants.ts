import { AppError } from '@scuba-social/core/errors';
import {
  APPLICATION_STATUSES,
  APPLICATIONS_PATH,
  type Applicant,
  type ApplicationStatus,
  type EmployerStatus,
} from '@scuba-social/core/jobs';
import { type SelectQueryBuilder, sql } from 'kysely';
import { seesPerson } from '../../access/index.ts';
import {
  type Database,
  type Db,
  fetchPage,
  type Page,
  type PageQuery,
  type Services,
  type Tx,
} from '../../infra/index.ts';
import { inviteStaff, type OperatorViewer, requireOperator } from '../operators/index.ts';
import { personOf } from '../people/index.ts';
import { hintJob } from './posts.ts';

const applicantId = sql.ref('jobApplications.userId');

interface Received {
  id: string;
  jobId: string;
  userId: string;
  status: ApplicationStatus;
  title: string;
}

function receivedBy(
  db: Db,
  owner: OperatorViewer,
): SelectQueryBuilder<Database, 'jobApplications' | 'jobPosts', Received> {
  return db
    .selectFrom('jobApplications')
    .innerJoin('jobPosts', 'jobPosts.id', 'jobId')
    .select(['jobApplications.id', 'jobId', 'userId', 'status', 'title'])
    .where('operatorId', '=', owner.operatorId)
    .where(seesPerson(owner, applicantId));
}

export async function listApplicants(
  db: Db,
  now: Date,
  owner: OperatorViewer,
  jobId: string,
  page: PageQuery,
): Promise<Page<Applicant>> {
  const atThisShop = sql`user_id = ${applicantId} and operator_id = ${owner.operatorId}`;
  const applicants = receivedBy(db, owner)
    .innerJoin('messages', 'messages.id', 'messageId')
    .select(['conversationId', 'tier', 'appliedAt', 'text', 'attachment', 'messages.hidden'])
    .select([
      personOf(applicantId).as('person'),
      sql<Applicant['team']>`case when exists (select from operator_members where ${atThisShop}) then 'member'
        when exists (select from operator_invitations where ${atThisShop} and expires_at > ${now}) then 'invited'
        else 'outside' end`.as('team'),
    ])
    .where('jobId', '=', jobId);
  const { items, nextCursor } = await fetchPage(applicants, 'jobApplications.id', page);
  return {
    nextCursor,
    items: items.map((item) => ({
      ...item,
      ...(item.hidden && { text: '', attachment: null }),
      appliedAt: item.appliedAt.toISOString(),
    })),
  };
}

async function lockApplication(tx: Tx, owner: OperatorViewer, id: string): Promise<Received> {
  const application = await receivedBy(tx, owner)
    .where('jobApplications.id', '=', id)
    .forUpdate('jobApplications')
    .executeTakeFirst();
  if (!application) throw new AppError('not_found');
  return application;
}

export async function setStatus(
  tx: Tx,
  { events, live }: Services,
  owner: OperatorViewer,
  id: string,
  status: EmployerStatus,
): Promise<void> {
  const { jobId, userId, title, status: earlier } = await lockApplication(tx, owner, id);
  if (earlier === 'withdrawn') throw new AppError('conflict', 'This application was withdrawn.');
  if (earlier === status) return;
  await tx.updateTable('jobApplications').set({ status }).where('id', '=', id).execute();
  hintJob(tx, live, [userId, owner.userId], jobId);
  await events.emit(tx, 'notification.requested', {
    kind: 'job_application',
    to: [userId],
    title: `Your application to ${(await requireOperator(tx, owner.operatorId)).name}`,
    body: `${title}: ${APPLICATION_STATUSES[status]}`,
    path: APPLICATIONS_PATH,
    about: [id, jobId],
    renew: true,
  });
}

export async function inviteHired(tx: Tx, services: Services, owner: OperatorViewer, id: string): Promise<void> {
  const { jobId, userId, status } = await lockApplication(tx, owner, id);
  if (status !== 'hired') throw new AppError('conflict', 'Mark the applicant as hired first.');
  await inviteStaff(tx, services, owner.operatorId, { userId });
  hintJob(tx, services.live, [owner.userId], jobId);
}
