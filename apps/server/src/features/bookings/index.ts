import type { Feature } from '../../feature.ts';
import { HOUR_S, onSchedule } from '../../infra/index.ts';
import { personalData } from './personal-data.ts';
import './events.ts';
import { operatorRoutes } from './operator-routes.ts';
import { remindOfBalances } from './reminders.ts';
import { diverRoutes } from './routes.ts';
import { migrations } from './tables.ts';

export * from './attendance.ts';
export * from './claims.ts';
export * from './move-seats.ts';
export * from './open-booking.ts';
export { operatorBookingParams } from './operator-routes.ts';
export * from './read-seats.ts';
export { bookingParams } from './routes.ts';
export * from './seat-payments.ts';
export * from './seats.ts';
export type { BookingRow, ParticipantRow } from './tables.ts';
export * from './views.ts';
export * from './write-seats.ts';

export const bookings: Feature = {
  migrations,
  personalData,
  routes(api, services) {
    diverRoutes(api, services);
    operatorRoutes(api, services);
  },
  workers: (services) => [onSchedule('bookings.remind', HOUR_S, () => remindOfBalances(services))],
};
