import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { IconButton } from '../../ui/index.ts';
import { useUnreadCount } from './inbox.ts';

export function NotificationBell(): ReactNode {
  const { link } = useNavigator();
  return <IconButton icon={Bell} label="Notifications" count={useUnreadCount()} {...link('Notifications')} />;
}
