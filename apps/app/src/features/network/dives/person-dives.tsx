import { useInfiniteQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { EmptyState, PagedList } from '../../../ui/index.ts';
import { DiveRow } from '../../logbook/index.ts';
import { diveMeta } from './topics.ts';

export function PersonDives({ id, header }: { id: string; header: ReactElement }): ReactNode {
  const navigator = useNavigator();
  const query = useInfiniteQuery({
    queryKey: ['person-dives', id],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/api/people/{id}/dives', { params: { path: { id }, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: diveMeta,
  });
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.items}
      keyOf={(dive) => dive.id}
      renderItem={(dive) => (
        <DiveRow
          dive={{ ...dive, favourite: false, profile: { sparkline: dive.sparkline ?? '' } }}
          {...navigator.link('SharedDive', { id: dive.id })}
        />
      )}
      ListHeaderComponent={header}
      empty={
        <EmptyState
          icon={BookOpen}
          title="No dives to show"
          message="Only dives that are shared with you appear here."
        />
      }
    />
  );
}
