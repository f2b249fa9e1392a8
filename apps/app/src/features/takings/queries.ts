import { OPERATOR_TOPIC } from '@scuba-social/core/operators';
import { PAYOUTS_TOPIC } from '@scuba-social/core/takings';

export const MONEY_QUERY = { meta: { live: ['bookings', PAYOUTS_TOPIC, OPERATOR_TOPIC] }, staleTime: 0 };
