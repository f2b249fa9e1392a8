import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { IconButton } from '../../ui/index.ts';
import { useUnreadConversationCount } from './unread.ts';

/** Opens a shop's inbox, or else the user's own. */
export function InboxButton({ operatorId }: { operatorId?: string }): ReactNode {
  const { link } = useNavigator();
  const inbox = operatorId ? link('ShopMessages', { operatorId }) : link('Messages');
  return <IconButton icon={MessageCircle} label="Messages" count={useUnreadConversationCount(operatorId)} {...inbox} />;
}
