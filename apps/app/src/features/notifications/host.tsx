import { pushDataSchema } from '@scuba-social/core/notifications';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { push } from '../../platform/push/index.ts';
import { useOpenNotification, useUnreadCount } from './inbox.ts';
import { LiveBanner } from './live-banner.tsx';
import { usePushRegistration } from './push.ts';

/** Stands over the signed-in app: the live banner, and this phone's side of push. */
export function NotificationHost(): ReactNode {
  const open = useOpenNotification();
  const unreadCount = useUnreadCount();
  usePushRegistration();

  const onOpened = useEffectEvent((data: unknown) => {
    const notification = pushDataSchema.safeParse(data).data;
    if (notification) open(notification);
  });
  useEffect(() => push.onOpened(onOpened), []);

  useEffect(() => {
    if (unreadCount !== undefined) void push.setBadge(unreadCount);
  }, [unreadCount]);
  useEffect(() => () => void push.setBadge(0), []);

  return <LiveBanner />;
}
