import type { Feature } from '../../feature.ts';
import { DAY_S, onSchedule } from '../../infra/index.ts';
import { sweepInboxes } from './inbox.ts';
import { listeners } from './listeners.ts';
import { pushWorkers } from './push.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export const notifications: Feature = {
  migrations,
  routes,
  listeners,
  // An entry quotes other people, who may since have hidden it from the user.
  personalData: { exported: { notificationMutes: 'userId' }, withheld: ['notifications'] },
  workers: (services) => [
    ...pushWorkers(services),
    onSchedule('notifications.sweep', DAY_S, () => sweepInboxes(services.db, services.clock)),
  ],
};
