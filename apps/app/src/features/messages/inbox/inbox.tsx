import { useInfiniteQuery } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { EmptyState, PagedList, Screen, SplitView, useIsWide } from '../../../ui/index.ts';
import { Thread } from '../thread/thread.tsx';
import { messagesMeta } from '../unread.ts';
import { UNAVAILABLE } from '../wording.ts';
import { ConversationRow } from './conversation-row.tsx';

interface InboxProps {
  /** Shows this shop's shared inbox in place of the user's own. */
  shop?: { id: string; name: string };
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  actions?: ReactNode;
  empty: ReactElement;
}

export function Inbox({ shop, selectedId, onSelect, actions, empty }: InboxProps): ReactNode {
  const wide = useIsWide();
  const { link } = useNavigator();
  const query = useInfiniteQuery({
    queryKey: ['conversations', shop?.id],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(
        shop
          ? api.GET('/api/operators/{operatorId}/conversations', {
              params: { path: { operatorId: shop.id }, query: { cursor } },
            })
          : api.GET('/api/conversations', { params: { query: { cursor } } }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: messagesMeta,
  });

  const list = (
    <Screen title="Messages" subtitle={shop?.name} scroll={false} actions={actions}>
      <PagedList
        query={query}
        itemsOf={(page) => page.items}
        keyOf={({ id }) => id}
        errorTitle={UNAVAILABLE}
        empty={empty}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            selected={wide && conversation.id === selectedId}
            {...link('Conversation', { id: conversation.id })}
            {...(wide && { onPress: () => onSelect(conversation.id) })}
          />
        )}
      />
    </Screen>
  );
  const detail = selectedId ? (
    <Thread key={selectedId} id={selectedId} />
  ) : (
    <EmptyState icon={MessageCircle} title="Choose a conversation" />
  );
  return <SplitView list={list} detail={detail} />;
}
