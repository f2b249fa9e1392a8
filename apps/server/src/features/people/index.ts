import type { Feature } from '../../feature.ts';
import { DAY_S, onSchedule } from '../../infra/index.ts';
import { addDirectoryRoutes } from './directory-routes.ts';
import { addFriendshipRoutes } from './friendship-routes.ts';
import { sweepRequests } from './friendships.ts';
import { migrations } from './tables.ts';

export { personOf, requirePerson } from './person.ts';

export const people: Feature = {
  migrations,
  personalData: { exported: { friendships: 'userId', blocks: 'blockerId' }, withheld: ['friendRequests'] },
  routes(api, services) {
    addDirectoryRoutes(api, services);
    addFriendshipRoutes(api, services);
  },
  workers: ({ db, clock }) => [onSchedule('people.sweep-requests', DAY_S, () => sweepRequests(db, clock))],
};
