import { idSchema, nameSchema } from '@scuba-social/core/common';
import {
  applicationInputSchema,
  applicationPreviewSchema,
  applicationSchema,
  employerSchema,
  jobFiltersSchema,
  jobProfileSchema,
  jobSchema,
  savedSearchSchema,
} from '@scuba-social/core/jobs';
import { z } from 'zod';
import { type Api, anyone, anyoneOrSignedIn, notSuspended, signedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services, transact } from '../../infra/index.ts';
import { apply, listApplications, withdraw } from './applications.ts';
import { listEmployers, requireJob, searchJobs } from './board.ts';
import { listSavedSearches, removeSearch, saveSearch } from './saved-searches.ts';
import { previewApplication, readJobProfile, saveJobProfile } from './seeker.ts';

const params = z.object({ id: idSchema });

export function addBoardRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/jobs',
    {
      summary: 'Search the job board',
      access: anyone,
      query: pageQuerySchema.extend(jobFiltersSchema.shape),
      response: pageSchema(jobSchema),
    },
    ({ query }) => searchJobs(db, clock.now(), query),
  );

  api.get(
    '/jobs/:id',
    { summary: 'A job', access: anyoneOrSignedIn, params, response: jobSchema },
    ({ viewer, params }) => requireJob(db, clock.now(), viewer, params.id),
  );

  api.get(
    '/employers',
    {
      summary: 'Shops that are hiring',
      access: anyone,
      query: z.object({ q: nameSchema.default('') }),
      response: z.array(employerSchema),
    },
    ({ query }) => listEmployers(db, clock.now(), query.q),
  );

  api.get(
    '/me/job-searches',
    { summary: 'Your saved searches', access: signedIn, response: z.array(savedSearchSchema) },
    ({ viewer }) => listSavedSearches(db, viewer.userId),
  );

  api.post(
    '/me/job-searches',
    { summary: 'Save a search, to be told of new jobs that match', access: signedIn, body: jobFiltersSchema },
    ({ viewer, body }) => transact(db, (tx) => saveSearch(tx, viewer.userId, body)),
  );

  api.delete(
    '/me/job-searches/:id',
    { summary: 'Remove a saved search', access: signedIn, params },
    ({ viewer, params }) => removeSearch(db, viewer.userId, params.id),
  );
}

export function addSeekerRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/me/job-profile',
    { summary: 'Your job profile', access: signedIn, response: jobProfileSchema },
    ({ viewer }) => readJobProfile(db, viewer.userId),
  );

  api.put(
    '/me/job-profile',
    { summary: 'Save your job profile', access: signedIn, body: jobProfileSchema },
    ({ viewer, body }) => saveJobProfile(db, viewer.userId, body),
  );

  api.get(
    '/me/job-profile/preview',
    { summary: 'What an application would send', access: signedIn, response: applicationPreviewSchema },
    ({ viewer }) => previewApplication(db, viewer.userId),
  );

  api.post(
    '/jobs/:id/applications',
    {
      summary: 'Apply for a job',
      access: notSuspended,
      params,
      body: applicationInputSchema,
      response: applicationSchema.pick({ id: true, conversationId: true }),
      status: 201,
    },
    ({ viewer, params, body }) => transact(db, (tx) => apply(tx, services, viewer, params.id, body)),
  );

  api.get(
    '/me/job-applications',
    {
      summary: 'Your applications',
      access: signedIn,
      query: pageQuerySchema.extend({ jobId: idSchema.optional() }),
      response: pageSchema(applicationSchema),
    },
    ({ viewer, query }) => listApplications(db, viewer.userId, query),
  );

  api.post(
    '/me/job-applications/:id/withdrawal',
    { summary: 'Withdraw an application', access: signedIn, params },
    ({ viewer, params }) => transact(db, (tx) => withdraw(tx, services, viewer.userId, params.id)),
  );
}
