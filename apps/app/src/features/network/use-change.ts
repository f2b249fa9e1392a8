import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateTopics } from '../../account/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';

export interface Change {
  /** Sends a request, says `done` or why it failed, and reads again whatever listens to the topic. */
  run(request: () => Promise<unknown>, done?: string): void;
  busy: boolean;
}

export function useChange(topic: string): Change {
  const queries = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ request }: { request: () => Promise<unknown>; done: string | undefined }) => request(),
    onSuccess: (_, { done }) => done && toast(done),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
    onSettled: () => invalidateTopics(queries, 'live', [topic]),
  });
  return { run: (request, done) => mutate({ request, done }), busy: isPending };
}
