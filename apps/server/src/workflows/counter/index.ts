import type { Feature } from '../../feature.ts';
import { MINUTE_S, onSchedule } from '../../infra/index.ts';
import { counterRoutes, weatherRoutes } from './routes.ts';
import { refundUnansweredOffers } from './weather.ts';

/** What staff do to seats and money by hand: walk-ins, counter payments, extras, moves, refunds and cancelled boats. */
export const counterWorkflows: Feature = {
  routes(api, services) {
    counterRoutes(api, services);
    weatherRoutes(api, services);
  },
  workers: (services) => [onSchedule('move-offers.refund', 15 * MINUTE_S, () => refundUnansweredOffers(services))],
};
