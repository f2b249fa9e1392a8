import { MESSAGES_TOPIC, type UnreadConversations } from '@scuba-social/core/messages';
import { OPERATOR_TOPIC } from '@scuba-social/core/operators';
import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import { $api } from '../../api/index.ts';

/** A block, or leaving a shop, changes which conversations can be read. */
export const messagesMeta = { live: [MESSAGES_TOPIC, PEOPLE_TOPIC, OPERATOR_TOPIC] };

function useUnread(): UnreadConversations | undefined {
  return $api.useQuery('get', '/api/conversations/unread', {}, { meta: messagesMeta }).data;
}

/** In a shop's inbox, or else in the user's own. */
export function useUnreadConversationCount(operatorId?: string): number {
  const unread = useUnread();
  return (operatorId ? unread?.shops[operatorId] : unread?.own) ?? 0;
}

/** In the inboxes of all the shops where the user works. */
export function useUnreadShopCount(): number {
  return Object.values(useUnread()?.shops ?? {}).reduce((sum, count) => sum + count, 0);
}
