import { sql } from 'kysely';
import type { Feature } from '../../feature.ts';
import { isOwn, isShownTo } from './audience.ts';
import { messagePhotos } from './photos.ts';
import { findMessage } from './queries.ts';
import { routes } from './routes.ts';
import { setMessageHidden } from './service.ts';
import { migrations } from './tables.ts';

export { openShopThread, type ShopThread } from './open.ts';
export { addMessage, type NewMessage } from './service.ts';

export const messages: Feature = {
  migrations,
  routes,
  photoParents: [messagePhotos],
  flaggables: [
    {
      type: 'message',
      async find(db, viewer, id) {
        const message = await findMessage(db, viewer, id);
        if (!message) return undefined;
        const { senderId, text, attachment, photoIds } = message;
        const facts = attachment?.sections.flatMap(({ rows }) => rows.map(({ label, value }) => `${label}: ${value}`));
        return { authorId: senderId, text: [text, ...(facts ?? [])].join('\n').trim(), photoIds };
      },
      setHidden: setMessageHidden,
    },
  ],
  personalData: {
    exported: {
      messages: (userId) => sql`messages.id in (select id from messages where sender_id = ${userId} union
        select messages.id from conversations join messages on messages.conversation_id = conversations.id
        where ${isOwn({ userId })} and ${isShownTo({ userId })})`,
    },
    // It holds how far the other side has read.
    withheld: ['conversations'],
  },
};
