import type { Message } from '@scuba-social/core/messages';
import { type InfiniteData, type UseInfiniteQueryResult, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useDeviceQuery } from '../../../account/index.ts';
import { api, dataOf } from '../../../api/index.ts';
import { useIsFocused } from '../../../navigation/index.ts';
import { messagesModule, UNSENT_TOPIC, type UnsentMessage } from '../sender.ts';
import { messagesMeta } from '../unread.ts';

const PAGE_SIZE = 40;

export interface History {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Message[] }>>;
  /** Oldest first, as are the unsent ones that follow them. */
  sent: Message[];
  unsent: UnsentMessage[];
  /** The newest that was fetched. Nothing before it can be missing from the screen. */
  fetchedUpTo: string | undefined;
}

export function useHistory(id: string): History {
  const sender = useAccount().service(messagesModule);
  const query = useInfiniteQuery({
    queryKey: ['messages', id],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(
        api.GET('/api/conversations/{id}/messages', { params: { path: { id }, query: { cursor, limit: PAGE_SIZE } } }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    meta: messagesMeta,
  });
  const waiting = useDeviceQuery([UNSENT_TOPIC], [UNSENT_TOPIC], () => sender.list()).data ?? [];
  const delivered = useStore(sender.delivered, ({ messages }) => messages);

  const fetched = query.data?.pages.flatMap((page) => page.items).reverse() ?? [];
  const fetchedUpTo = fetched.at(-1)?.id;
  const sent = [...fetched, ...delivered.filter((own) => own.conversationId === id && own.id > (fetchedUpTo ?? ''))];
  const unsent = waiting.filter(
    ({ conversationId, requestId }) =>
      conversationId === id && !sent.some((message) => message.requestId === requestId),
  );
  return { query, sent, unsent, fetchedUpTo };
}

/** Only while someone is looking: a thread left open in a hidden tab reads nothing. */
export function useMarkRead(id: string, messageId: string | undefined): void {
  const [isActive, setActive] = useState(AppState.currentState !== 'background');
  const isSeen = useIsFocused() && isActive;
  const { mutate } = useMutation({
    mutationFn: (messageId: string) =>
      api.POST('/api/conversations/{id}/read', { params: { path: { id } }, body: { messageId } }),
    networkMode: 'online',
    retry: 2,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setActive(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isSeen && messageId) mutate(messageId);
  }, [isSeen, messageId, mutate]);
}
