import { OPERATOR_TOPIC } from '@scuba-social/core/operators';
import { type Loan, STOCK_TOPIC } from '@scuba-social/core/rentals';
import { api } from '../../api/index.ts';
import { useShopAction } from '../business/index.ts';

export const STOCK_QUERY = { meta: { live: [STOCK_TOPIC, 'bookings', OPERATOR_TOPIC] }, staleTime: 0 };

/** Takes back some of one person's loans. */
export function useTakeBack(operatorId: string, participantId: string): ReturnType<typeof useShopAction<Loan[]>> {
  return useShopAction((loans: Loan[]) =>
    api.POST('/api/operators/{operatorId}/participants/{participantId}/returns', {
      params: { path: { operatorId, participantId } },
      body: { loanIds: loans.map(({ id }) => id) },
    }),
  );
}
