import type { Feature } from '../../feature.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';
import { followBuddies } from './tags.ts';

export { diveSummaryOf } from './queries.ts';

export const sharedDives: Feature = {
  migrations,
  routes,
  personalData: { exported: { diveTags: 'userId' } },
  listeners: (services) => ({ 'dives.changed': (tx, event) => followBuddies(tx, services, event) }),
};
