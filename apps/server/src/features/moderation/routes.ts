import { idSchema } from '@scuba-social/core/common';
import {
  auditEntrySchema,
  caseSchema,
  caseStatusSchema,
  decisionInputSchema,
  decisionSchema,
  flagInputSchema,
} from '@scuba-social/core/moderation';
import { personSchema } from '@scuba-social/core/people';
import { z } from 'zod';
import { type Api, type Flaggable, type ModeratorQueues, moderator, signedIn } from '../../access/index.ts';
import { fetchPage, pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { countWaiting, listCases } from './cases.ts';
import { decideAccount, decideCase } from './decisions.ts';
import { flagContent } from './flags.ts';
import { concerns, readLog } from './log.ts';

const params = z.object({ id: idSchema });

export function addUserRoutes(api: Api, services: Services, kinds: Flaggable[]): void {
  api.post(
    '/flags',
    { summary: 'Flag something for the moderators', access: signedIn, body: flagInputSchema },
    ({ viewer, body }) => flagContent(services, kinds, viewer, body),
  );

  api.get(
    '/me/standing',
    {
      summary: 'What moderators have decided about you, newest first',
      access: signedIn,
      query: pageQuerySchema,
      response: pageSchema(decisionSchema).extend({ suspended: z.boolean() }),
    },
    async ({ viewer, query }) => ({
      ...(await readLog(services.db, query, concerns(viewer.userId))),
      suspended: viewer.isSuspended,
    }),
  );
}

export function addModeratorRoutes(api: Api, services: Services, kinds: Flaggable[], queues: ModeratorQueues): void {
  const { db } = services;
  const list = { access: moderator, query: pageQuerySchema };
  const decision = { access: moderator, params, body: decisionInputSchema };

  api.get(
    '/moderation/waiting',
    { summary: 'How much waits in each queue', access: moderator, response: z.record(z.string(), z.int()) },
    () => countWaiting(db, queues),
  );

  api.get(
    '/moderation/cases',
    {
      summary: 'Flagged content',
      access: moderator,
      query: pageQuerySchema.extend({ status: caseStatusSchema.default('open') }),
      response: pageSchema(caseSchema),
    },
    ({ query }) => listCases(db, kinds, query),
  );

  api.post(
    '/moderation/cases/:id/dismiss',
    { summary: 'Leave flagged content as it is', access: moderator, params },
    ({ viewer, params }) => decideCase(services, kinds, viewer, { caseId: params.id, action: 'dismiss' }),
  );

  for (const [action, summary] of [
    ['hide', 'Hide flagged content'],
    ['restore', 'Show hidden content again'],
  ] as const) {
    api.post(`/moderation/cases/:id/${action}`, { summary, ...decision }, ({ viewer, params, body }) =>
      decideCase(services, kinds, viewer, { caseId: params.id, action, ...body }),
    );
  }

  for (const [action, summary] of [
    ['suspend', 'Suspend an account'],
    ['reinstate', 'End a suspension'],
  ] as const) {
    api.post(`/moderation/users/:id/${action}`, { summary, ...decision }, ({ viewer, params, body }) =>
      decideAccount(services, viewer, { userId: params.id, action, ...body }),
    );
  }

  api.get(
    '/moderation/suspended',
    { summary: 'Suspended accounts', ...list, response: pageSchema(personSchema) },
    ({ query }) =>
      fetchPage(
        db.selectFrom('users').select(['id', 'displayName', 'avatarPhotoId']).where('suspendedAt', 'is not', null),
        'id',
        query,
      ),
  );

  api.get(
    '/moderation/log',
    { summary: 'Every decision, newest first', ...list, response: pageSchema(auditEntrySchema) },
    ({ query }) => readLog(db, query),
  );
}
