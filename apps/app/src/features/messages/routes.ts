import type { Recipient } from '@scuba-social/core/messages';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `selected` is the conversation shown beside the list on a desk. */
    Messages: { selected?: string } | undefined;
    ShopMessages: { operatorId: string; selected?: string };
    DepartureMessage: { operatorId: string; slotId: string };
    Conversation: { id: string };
    /** Link here for any "Message" button: it finds or starts the conversation. */
    MessageTo: Recipient;
  }
}

export const messageRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Messages: { path: 'messages', parent: 'Network' },
    ShopMessages: { path: 'business/:operatorId/messages', parent: 'Business' },
    DepartureMessage: { path: 'business/:operatorId/slots/:slotId/message', parent: 'Business' },
    Conversation: { path: 'messages/:id', parent: 'Messages' },
    MessageTo: { path: 'messages/to/:type/:id', parent: 'Messages' },
  },
});
