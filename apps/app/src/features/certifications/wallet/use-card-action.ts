import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { errorMessage, toast } from '../../../ui/index.ts';
import { useCertifications } from '../queries.ts';

/** A change made by one press. A failure is shown as a toast. */
export function useCardAction(act: () => Promise<unknown>): UseMutationResult<unknown, Error, void> {
  const wallet = useCertifications();
  return useMutation({
    mutationFn: act,
    onSuccess: () => wallet.refetch(),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
}
