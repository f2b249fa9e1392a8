import { OFFERING_TOPIC, type Offering, type OfferingSearch, type Slot } from '@scuba-social/core/offerings';
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';

/** Options for a query that shows offerings, dates or seats. */
export const OFFERING_QUERY = { meta: { live: [OFFERING_TOPIC, 'seats'] } };

export function useOffering(id: string): UseQueryResult<Offering> {
  return useQuery({
    queryKey: ['offering', id],
    queryFn: () => dataOf(api.GET('/api/offerings/{id}', { params: { path: { id } } })),
    meta: { live: [OFFERING_TOPIC] },
  });
}

export function useUpcomingSlots(id: string): UseQueryResult<Slot[]> {
  return useQuery({
    queryKey: ['offering', id, 'slots'],
    queryFn: () => dataOf(api.GET('/api/offerings/{id}/slots', { params: { path: { id } } })),
    ...OFFERING_QUERY,
  });
}

export function useOfferingSearch(
  search: OfferingSearch,
  limit = 24,
): UseInfiniteQueryResult<InfiniteData<{ items: Offering[] }>> {
  return useInfiniteQuery({
    queryKey: ['offerings', search, limit],
    queryFn: ({ pageParam: cursor, signal }) =>
      dataOf(api.GET('/api/offerings', { params: { query: { ...search, cursor, limit } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { live: [OFFERING_TOPIC] },
  });
}
