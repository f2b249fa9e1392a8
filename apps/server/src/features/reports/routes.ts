import { idSchema } from '@scuba-social/core/common';
import { reportInputSchema, reportSchema } from '@scuba-social/core/reports';
import { z } from 'zod';
import { type Api, notSuspended, signedIn } from '../../access/index.ts';
import { HOUR_S, pageSchema, type RateLimit, type Services } from '../../infra/index.ts';
import { reportSearchSchema, reportsAtSite, requireReport, searchReports } from './queries.ts';
import { deleteReport, editReport, fileReport, setResolved } from './service.ts';
import { retractVerification, verifyReport } from './verification.ts';

const REPORTS_PER_USER: RateLimit = {
  name: 'reports',
  max: 30,
  windowS: HOUR_S,
  message: 'You have filed many reports in the last hour. Try again later.',
};

export function routes(api: Api, services: Services): void {
  const { db, clock, limiter } = services;
  const byId = { access: signedIn, params: z.object({ id: idSchema }) };
  const oneReport = { ...byId, response: reportSchema };
  const change = { ...oneReport, access: notSuspended };

  api.get(
    '/reports',
    {
      summary: 'Reports by type, site and distance, newest first',
      access: signedIn,
      query: reportSearchSchema,
      response: pageSchema(reportSchema),
    },
    ({ viewer, query }) => searchReports(db, viewer, query),
  );

  api.get(
    '/sites/:id/reports',
    {
      summary: "A site's standing dangers and its newest reports",
      ...byId,
      response: z.object({ dangers: z.array(reportSchema), recent: z.array(reportSchema) }),
    },
    ({ viewer, params }) => reportsAtSite(db, clock, viewer, params.id),
  );

  api.post(
    '/reports',
    { summary: 'File a report', access: notSuspended, body: reportInputSchema, response: reportSchema },
    async ({ viewer, body }) => {
      await limiter.consume(REPORTS_PER_USER, viewer.userId);
      return requireReport(db, viewer, await fileReport(services, viewer, body));
    },
  );

  api.get('/reports/:id', { summary: 'One report', ...oneReport }, ({ viewer, params }) =>
    requireReport(db, viewer, params.id),
  );

  api.put(
    '/reports/:id',
    { summary: 'Edit your report', ...change, body: reportInputSchema },
    async ({ viewer, params, body }) => {
      await editReport(services, viewer, params.id, body);
      return requireReport(db, viewer, params.id);
    },
  );

  api.delete('/reports/:id', { summary: 'Delete your report', ...byId }, ({ viewer, params }) =>
    deleteReport(services, viewer, params.id),
  );

  api.put(
    '/reports/:id/resolved',
    { summary: 'Mark your report resolved, or reopen it', ...change, body: z.object({ resolved: z.boolean() }) },
    async ({ viewer, params, body }) => {
      await setResolved(services, viewer, params.id, body.resolved);
      return requireReport(db, viewer, params.id);
    },
  );

  api.put(
    '/reports/:id/verification',
    { summary: 'Verify a report', ...change, query: z.object({ revision: z.coerce.number().int().optional() }) },
    async ({ viewer, params, query }) => {
      await verifyReport(services, viewer, params.id, query.revision);
      return requireReport(db, viewer, params.id);
    },
  );

  api.delete(
    '/reports/:id/verification',
    { summary: 'Take your verification back', ...oneReport },
    async ({ viewer, params }) => {
      await retractVerification(services, viewer, params.id);
      return requireReport(db, viewer, params.id);
    },
  );
}
