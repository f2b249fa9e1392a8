import { PEOPLE_TOPIC, type PersonSummary } from '@scuba-social/core/people';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';

/** By name. Kept on the device, so that a friend can be named as a buddy with no signal. */
export function useFriends(): UseQueryResult<PersonSummary[]> {
  return useQuery({
    queryKey: ['friends'],
    queryFn: async () => (await dataOf(api.GET('/api/friends'))).items,
    meta: { live: [PEOPLE_TOPIC], offline: true },
  });
}

export function useFriendRequests(): UseQueryResult<Record<'received' | 'sent', PersonSummary[]>> {
  return useQuery({
    queryKey: ['friend-requests'],
    queryFn: () => dataOf(api.GET('/api/friend-requests')),
    meta: { live: [PEOPLE_TOPIC] },
  });
}

export function useWaitingRequestCount(): number | undefined {
  return useFriendRequests().data?.received.length;
}
