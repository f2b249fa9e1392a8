import { idSchema } from '@scuba-social/core/common';
import { applicantSchema, employerStatusSchema, jobInputSchema, postedJobSchema } from '@scuba-social/core/jobs';
import { z } from 'zod';
import type { Api } from '../../access/index.ts';
import { DAY_S, pageQuerySchema, pageSchema, type RateLimit, type Services, transact } from '../../infra/index.ts';
import { operatorOwner, operatorParams } from '../operators/index.ts';
import { inviteHired, listApplicants, setStatus } from './applicants.ts';
import { editJob, listPostedJobs, postJob, requirePostedJob, setJobOpen } from './posts.ts';

/** Each post can notify every seeker. */
const POSTS: RateLimit = {
  name: 'job-posts',
  max: 20,
  windowS: DAY_S,
  message: 'You can post 20 jobs a day. Try again tomorrow.',
};

/** All for the owner alone: an applicant may be about to replace one of the staff, or be one of them. */
export function addEmployerRoutes(api: Api, services: Services): void {
  const { db, clock, limiter } = services;
  const shop = { access: operatorOwner, params: operatorParams };
  const one = { access: operatorOwner, params: operatorParams.extend({ id: idSchema }) };

  api.get(
    '/operators/:operatorId/jobs',
    { summary: 'A shop’s job posts', ...shop, query: pageQuerySchema, response: pageSchema(postedJobSchema) },
    ({ viewer, query }) => listPostedJobs(db, clock.now(), viewer, query),
  );

  api.post(
    '/operators/:operatorId/jobs',
    { summary: 'Post a job', ...shop, body: jobInputSchema, response: z.object({ id: idSchema }), status: 201 },
    async ({ viewer, body }) => {
      await limiter.consume(POSTS, viewer.operatorId);
      return { id: await transact(db, (tx) => postJob(tx, services, viewer, body)) };
    },
  );

  api.get(
    '/operators/:operatorId/jobs/:id',
    { summary: 'A job, for its employer', ...one, response: postedJobSchema },
    ({ viewer, params }) => requirePostedJob(db, clock.now(), viewer, params.id),
  );

  api.put(
    '/operators/:operatorId/jobs/:id',
    { summary: 'Edit a job', ...one, body: jobInputSchema },
    ({ viewer, params, body }) => transact(db, (tx) => editJob(tx, services, viewer, params.id, body)),
  );

  api.put(
    '/operators/:operatorId/jobs/:id/open',
    { summary: 'Close or reopen a job', ...one, body: z.object({ open: z.boolean() }) },
    ({ viewer, params, body }) => transact(db, (tx) => setJobOpen(tx, services, viewer, params.id, body.open)),
  );

  api.get(
    '/operators/:operatorId/jobs/:id/applicants',
    { summary: 'Who has applied for a job', ...one, query: pageQuerySchema, response: pageSchema(applicantSchema) },
    ({ viewer, params, query }) => listApplicants(db, clock.now(), viewer, params.id, query),
  );

  api.put(
    '/operators/:operatorId/applicants/:id/status',
    {
      summary: 'Set an application’s status, which the applicant sees',
      ...one,
      body: z.object({ status: employerStatusSchema }),
    },
    ({ viewer, params, body }) => transact(db, (tx) => setStatus(tx, services, viewer, params.id, body.status)),
  );

  api.post(
    '/operators/:operatorId/applicants/:id/invitation',
    { summary: 'Invite a hired applicant to the staff', ...one },
    ({ viewer, params }) => transact(db, (tx) => inviteHired(tx, services, viewer, params.id)),
  );
}
