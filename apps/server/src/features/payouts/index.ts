import type { Feature } from '../../feature.ts';
import { DAY_S, MINUTE_S, onSchedule } from '../../infra/index.ts';
import { routes } from './routes.ts';
import { reconcilePayouts } from './settle.ts';
import { migrations } from './tables.ts';

export const payouts: Feature = {
  migrations,
  routes,
  workers: (services) => [
    onSchedule('payouts.reconcile', 10 * MINUTE_S, () => reconcilePayouts(services, 'processing')),
    onSchedule('payouts.find-returned', DAY_S, () => reconcilePayouts(services, 'succeeded')),
  ],
};
