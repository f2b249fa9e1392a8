import { idSchema } from '@scuba-social/core/common';
import { notificationKindSchema, notificationSchema, pushTokenSchema } from '@scuba-social/core/notifications';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { countUnread, listInbox, markRead } from './inbox.ts';
import { mutedKinds, switchKind } from './mutes.ts';
import { savePushToken } from './push-tokens.ts';

export function routes(api: Api, { db, live }: Services): void {
  api.get(
    '/notifications',
    {
      summary: 'Your inbox, newest first',
      access: signedIn,
      query: pageQuerySchema,
      response: pageSchema(notificationSchema).extend({ unreadCount: z.int() }),
    },
    async ({ viewer, query }) => ({
      ...(await listInbox(db, viewer.userId, query)),
      unreadCount: await countUnread(db, viewer.userId),
    }),
  );

  api.post(
    '/notifications/:id/read',
    { summary: 'Mark one notification as read', access: signedIn, params: z.object({ id: idSchema }) },
    ({ viewer, params }) => markRead(db, live, sql`user_id = ${viewer.userId} and id = ${params.id}`),
  );

  api.post(
    '/notifications/read',
    {
      summary: 'Mark all as read, up to the newest that you were shown',
      access: signedIn,
      body: z.object({ upTo: idSchema }),
    },
    ({ viewer, body }) => markRead(db, live, sql`user_id = ${viewer.userId} and id <= ${body.upTo}`),
  );

  api.get(
    '/notification-settings',
    {
      summary: 'The kinds that you have switched off',
      access: signedIn,
      response: z.object({ muted: z.array(notificationKindSchema) }),
    },
    async ({ viewer }) => ({ muted: await mutedKinds(db, viewer.userId) }),
  );

  api.put(
    '/notification-settings/:kind',
    {
      summary: 'Switch a kind on or off',
      access: signedIn,
      params: z.object({ kind: notificationKindSchema }),
      body: z.object({ on: z.boolean() }),
    },
    ({ viewer, params, body }) => switchKind(db, viewer.userId, params.kind, body.on),
  );

  api.put(
    '/push-token',
    { summary: 'Have pushes sent to this sign-in', access: signedIn, body: z.object({ token: pushTokenSchema }) },
    ({ viewer, body }) => savePushToken(db, viewer.sessionId, body.token),
  );
}
