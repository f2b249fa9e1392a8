import type { InboxEntry } from '@scuba-social/core/notifications';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api, dataOf } from '../../api/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import {
  Column,
  EmptyState,
  errorMessage,
  formatAge,
  IconButton,
  makeStyles,
  PagedList,
  Screen,
  Text,
  Touchable,
  toast,
} from '../../ui/index.ts';
import { INBOX_KEY, INBOX_TOPICS, useOpenNotification } from './inbox.ts';
import { NotificationMark } from './notification-mark.tsx';
import { PushNotice } from './push-notice.tsx';

const itemsOf = (page: { items: InboxEntry[] }): InboxEntry[] => page.items;

function EntryRow({ entry, onPress }: { entry: InboxEntry; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { title, body, path, read, createdAt } = entry;
  return (
    <Touchable href={path} onPress={onPress} style={[styles.row, !read && styles.unread]}>
      <NotificationMark entry={entry} />
      <Column grow>
        <Text variant={read ? 'body' : 'strong'}>{title}</Text>
        {body !== '' && (
          <Text variant="small" color="muted" numberOfLines={3}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {formatAge(createdAt)}
        </Text>
      </Column>
      {!read && <View accessible role="img" aria-label="Unread" style={styles.dot} />}
    </Touchable>
  );
}

export function NotificationsScreen(): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const queries = useQueryClient();
  const open = useOpenNotification();
  const inbox = useInfiniteQuery({
    queryKey: [...INBOX_KEY, 'all'],
    queryFn: ({ pageParam: cursor }) => dataOf(api.GET('/api/notifications', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { live: INBOX_TOPICS, offline: true },
  });
  const markAll = useMutation({
    mutationFn: (upTo: string) => api.POST('/api/notifications/read', { body: { upTo } }),
    onSuccess: () => queries.invalidateQueries({ queryKey: INBOX_KEY }),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  const { unreadCount = 0, items: [newest] = [] } = inbox.data?.pages[0] ?? {};

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount.toLocaleString()} unread` : undefined}
      scroll={false}
      actions={
        <>
          {newest && unreadCount > 0 && (
            <IconButton icon={CheckCheck} label="Mark all as read" onPress={() => markAll.mutate(newest.id)} />
          )}
          <IconButton icon={Settings} label="Notification settings" {...navigator.link('NotificationSettings')} />
        </>
      }
    >
      <PagedList
        query={inbox}
        itemsOf={itemsOf}
        keyOf={({ id }) => id}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => open(entry)} />}
        ListHeaderComponent={
          <View style={styles.notice}>
            <PushNotice />
          </View>
        }
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing new"
            message="Dangers at your favourite sites, and news of friends and bookings, arrive here."
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  unread: { backgroundColor: colors.surface },
  dot: { width: 10, height: 10, marginTop: space.sm, borderRadius: radius.round, backgroundColor: colors.coral },
}));
