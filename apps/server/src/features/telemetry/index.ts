import type { Feature } from '../../feature.ts';
import { DAY_S, onSchedule } from '../../infra/index.ts';
import { routes } from './routes.ts';
import { sweepTelemetry } from './service.ts';
import { migrations } from './tables.ts';

export const telemetry: Feature = {
  migrations,
  routes,
  workers: ({ db, clock }) => [onSchedule('telemetry.sweep', DAY_S, () => sweepTelemetry(db, clock))],
};
