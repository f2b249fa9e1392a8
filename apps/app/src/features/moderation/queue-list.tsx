import { useInfiniteQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Column, EmptyState, PagedList } from '../../ui/index.ts';
import { moderationMeta } from './queries.ts';

interface QueueListProps<Item> {
  name: string;
  fetchPage: (query: { cursor: string | undefined }) => Promise<{ items: Item[]; nextCursor: string | null }>;
  renderItem: (item: Item) => ReactNode;
  emptyTitle: string;
}

/** One of a moderator's lists. It follows what other moderators decide. */
export function QueueList<Item extends { id: string }>({
  name,
  fetchPage,
  renderItem,
  emptyTitle,
}: QueueListProps<Item>): ReactNode {
  const query = useInfiniteQuery({
    queryKey: ['moderation', name],
    queryFn: ({ pageParam: cursor }) => fetchPage({ cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    meta: moderationMeta,
  });
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.items}
      keyOf={({ id }) => id}
      empty={<EmptyState icon={CircleCheck} title={emptyTitle} />}
      renderItem={(item) => (
        // The key keeps a half-made decision from passing to another item when the list reuses the row.
        <Column key={item.id} role="article" gap="md" padding="lg">
          {renderItem(item)}
        </Column>
      )}
    />
  );
}
