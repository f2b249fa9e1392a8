import { OFFERING_TOPIC, type Offering } from '@scuba-social/core/offerings';
import { type InfiniteData, type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { api, dataOf } from '../../../api/index.ts';

export function useShopOfferings(operatorId: string): UseInfiniteQueryResult<InfiniteData<{ items: Offering[] }>> {
  return useInfiniteQuery({
    queryKey: ['shop', operatorId, 'offerings'],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(
        api.GET('/api/operators/{operatorId}/offerings', {
          params: { path: { operatorId }, query: { cursor, limit: 100 } },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { live: [OFFERING_TOPIC] },
  });
}
