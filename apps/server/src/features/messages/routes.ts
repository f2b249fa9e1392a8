import { idSchema } from '@scuba-social/core/common';
import {
  conversationSchema,
  messageInputSchema,
  messageSchema,
  recipientSchema,
  unreadConversationsSchema,
} from '@scuba-social/core/messages';
import { z } from 'zod';
import { type Api, notSuspended, signedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { operatorMember, operatorParams } from '../operators/index.ts';
import { openConversation } from './open.ts';
import { countUnread, listConversations, listMessages, requireConversation } from './queries.ts';
import { markRead, sendMessage } from './service.ts';

const params = z.object({ id: idSchema });
const inbox = { query: pageQuerySchema, response: pageSchema(conversationSchema) };

export function routes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/conversations',
    { summary: 'Your conversations, latest first', access: signedIn, ...inbox },
    ({ viewer, query }) => listConversations(db, viewer, query),
  );

  api.get(
    '/operators/:operatorId/conversations',
    { summary: 'A shop’s shared inbox', access: operatorMember, params: operatorParams, ...inbox },
    ({ viewer, query }) => listConversations(db, viewer, query),
  );

  api.get(
    '/conversations/unread',
    { summary: 'Count conversations with unread messages', access: signedIn, response: unreadConversationsSchema },
    ({ viewer }) => countUnread(db, viewer),
  );

  api.post(
    '/conversations',
    {
      summary: 'Find or start the conversation with a friend or a shop',
      access: notSuspended,
      body: recipientSchema,
      response: conversationSchema,
    },
    async ({ viewer, body }) => requireConversation(db, viewer, await openConversation(db, viewer, body)),
  );

  api.get(
    '/conversations/:id',
    { summary: 'Read a conversation', access: signedIn, params, response: conversationSchema },
    ({ viewer, params }) => requireConversation(db, viewer, params.id),
  );

  api.get(
    '/conversations/:id/messages',
    {
      summary: 'A conversation’s messages, newest first',
      access: signedIn,
      params,
      query: pageQuerySchema,
      response: pageSchema(messageSchema),
    },
    ({ viewer, params, query }) => listMessages(db, viewer, params.id, query),
  );

  api.post(
    '/conversations/:id/messages',
    {
      summary: 'Send a message',
      access: notSuspended,
      params,
      body: messageInputSchema,
      response: messageSchema,
      status: 201,
    },
    ({ viewer, params, body }) => sendMessage(services, viewer, params.id, body),
  );

  api.post(
    '/conversations/:id/read',
    {
      summary: 'Mark messages as read, up to this one',
      access: signedIn,
      params,
      body: z.object({ messageId: idSchema }),
    },
    ({ viewer, params, body }) => markRead(services, viewer, params.id, body.messageId),
  );
}
