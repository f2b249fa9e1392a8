import { OFFERING_TOPIC } from '@scuba-social/core/offerings';
import { type Invitation, type Membership, OPERATOR_TOPIC, type Operator } from '@scuba-social/core/operators';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';

const TOPICS: readonly string[] = [OPERATOR_TOPIC, OFFERING_TOPIC];

/** Options for a query about a shop or its team. */
export const SHOP_QUERY = { meta: { live: [OPERATOR_TOPIC] } };

export function useMemberships(): UseQueryResult<{ memberships: Membership[]; invitations: Invitation[] }> {
  return useQuery({
    queryKey: ['memberships'],
    queryFn: () => dataOf(api.GET('/api/me/memberships')),
    meta: { live: [OPERATOR_TOPIC], offline: true },
  });
}

/** Kept for use with no signal. The data goes as soon as the server says that the user no longer works there. */
export function useShop(operatorId: string): UseQueryResult<Operator> {
  return useQuery({
    queryKey: ['shop', operatorId],
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}', { params: { path: { operatorId } } })),
    meta: { live: TOPICS, offline: true },
  });
}

/** Shows one's own change without counting on the live hint, which can be lost. */
export function useRefreshShop(): () => Promise<void> {
  const queries = useQueryClient();
  return () =>
    queries.invalidateQueries({ predicate: ({ meta }) => TOPICS.some((topic) => meta?.live?.includes(topic)) });
}

/** A change made by one press. A failure is shown as a toast. */
export function useShopAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const refresh = useRefreshShop();
  return useMutation({
    mutationFn: act,
    onSuccess: () => refresh(),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
}
