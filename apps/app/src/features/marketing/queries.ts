import { type Campaign, type CampaignDetail, MARKETING_TOPIC, type Wallet } from '@scuba-social/core/marketing';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';

const POLL_MS = 2000;
const KEY = 'marketing';

/** Options for a query about a shop's wallet or campaigns. */
export function marketingQuery(...key: string[]): { queryKey: string[]; meta: { live: string[] } } {
  return { queryKey: [KEY, ...key], meta: { live: [MARKETING_TOPIC, 'payments'] } };
}

/** Shows one's own change without counting on the live hint, which can be lost. */
export function useRefreshMarketing(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: [KEY] });
}

export function useWallet(operatorId: string): UseQueryResult<Wallet> {
  return useQuery({
    ...marketingQuery(operatorId, 'wallet'),
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/wallet', { params: { path: { operatorId } } })),
    refetchInterval: ({ state }) => state.data?.latestTopUp?.status === 'processing' && POLL_MS,
  });
}

export function useCampaigns(operatorId: string): UseInfiniteQueryResult<InfiniteData<{ items: Campaign[] }>> {
  return useInfiniteQuery({
    ...marketingQuery(operatorId, 'campaigns'),
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/api/operators/{operatorId}/campaigns', { params: { path: { operatorId }, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useCampaign(operatorId: string, campaignId: string): UseQueryResult<CampaignDetail> {
  return useQuery({
    ...marketingQuery(operatorId, 'campaign', campaignId),
    queryFn: () =>
      dataOf(
        api.GET('/api/operators/{operatorId}/campaigns/{campaignId}', { params: { path: { operatorId, campaignId } } }),
      ),
    staleTime: 0,
  });
}
