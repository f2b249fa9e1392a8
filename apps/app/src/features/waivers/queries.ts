import { OPERATOR_TOPIC } from '@scuba-social/core/operators';
import type { ShopWaiver } from '@scuba-social/core/waivers';
import type { UseQueryResult } from '@tanstack/react-query';
import { $api } from '../../api/index.ts';

/** Never `offline`: medical answers are not stored on any device. */
export const WAIVER_QUERY = { meta: { live: ['bookings', OPERATOR_TOPIC] }, staleTime: 0 };

export function useShopWaiver(operatorId: string): UseQueryResult<ShopWaiver, unknown> {
  const params = { path: { operatorId } };
  return $api.useQuery('get', '/api/operators/{operatorId}/waiver-forms', { params }, WAIVER_QUERY);
}
