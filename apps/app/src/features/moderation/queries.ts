import { MODERATION_TOPIC } from '@scuba-social/core/moderation';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '../../account/index.ts';
import { $api } from '../../api/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';

export const moderationMeta = { live: [MODERATION_TOPIC] };

/** How much waits in each queue, by its name. */
export function useWaiting(): Record<string, number> {
  return $api.useQuery('get', '/api/moderation/waiting', {}, { meta: moderationMeta, staleTime: 0 }).data ?? {};
}

export function useRefreshQueues(): () => void {
  const queries = useQueryClient();
  return () => invalidateTopics(queries, 'live', [MODERATION_TOPIC]);
}

/** For a decision that needs no reason. One that does is made in a `DecisionSheet`. */
export function useDecision(send: () => Promise<unknown>, done: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: send,
    onSuccess: () => toast(done),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
    onSettled: useRefreshQueues(),
  });
}
