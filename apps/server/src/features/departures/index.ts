import type { Feature } from '../../feature.ts';
import { dangerListeners } from './danger-alerts.ts';
import { personalData } from './personal-data.ts';
import { boardingRoutes, planningRoutes } from './routes.ts';
import { migrations } from './tables.ts';

export { readEmergencyContacts, readLogSummaries } from './boarding.ts';
export * from './boat-dives.ts';
export * from './calendar.ts';
export * from './move-offers.ts';
export * from './roll-calls.ts';
export { departureParams } from './routes.ts';

export const departures: Feature = {
  migrations,
  personalData,
  listeners: dangerListeners,
  routes(api, services) {
    planningRoutes(api, services);
    boardingRoutes(api, services);
  },
};
