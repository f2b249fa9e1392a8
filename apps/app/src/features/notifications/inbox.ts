import { type InboxEntry, NOTIFICATIONS_TOPIC, type PushData } from '@scuba-social/core/notifications';
import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountIfSignedIn } from '../../account/index.ts';
import { api, dataOf } from '../../api/index.ts';
import { useNavigator } from '../../navigation/index.ts';

export const INBOX_KEY = ['notifications'];
export const INBOX_TOPICS = [NOTIFICATIONS_TOPIC, PEOPLE_TOPIC];

/** Enough that a danger is not missed among others that arrive with it. */
const NEWEST = 5;

export function useNewest(): { items: InboxEntry[]; unreadCount: number } | undefined {
  return useQuery({
    queryKey: [...INBOX_KEY, 'newest'],
    queryFn: () => dataOf(api.GET('/api/notifications', { params: { query: { limit: NEWEST } } })),
    enabled: useAccountIfSignedIn() !== undefined,
    meta: { live: INBOX_TOPICS },
  }).data;
}

export function useUnreadCount(): number | undefined {
  return useNewest()?.unreadCount;
}

/** Opens what a notification is about. With no signal it still opens, and stays unread. */
export function useOpenNotification(): (notification: PushData) => void {
  const navigator = useNavigator();
  const queries = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => api.POST('/api/notifications/{id}/read', { params: { path: { id } } }),
    onSuccess: () => queries.invalidateQueries({ queryKey: INBOX_KEY }),
  });
  return ({ id, path }) => {
    markRead(id);
    navigator.openPath(path);
  };
}
