import type { Feature } from '../../feature.ts';
import { flaggableOfferings } from './moderation.ts';
import { personalData } from './personal-data.ts';
import { offeringPhotos } from './queries.ts';
import { addBrowsingRoutes } from './routes.ts';
import { addShopRoutes } from './shop-routes.ts';
import { migrations } from './tables.ts';

export { inShopOf } from './personal-data.ts';
export { fetchOfferings, matchesSearch } from './queries.ts';
export { offeringReviews } from './reviews.ts';
export { markCancelled, putOnBoat, slotIdsInScope } from './scheduling.ts';
export { fetchSlots } from './slot-queries.ts';

export const offerings: Feature = {
  migrations,
  personalData,
  flaggables: [flaggableOfferings],
  photoParents: [offeringPhotos],
  routes(api, services) {
    addBrowsingRoutes(api, services);
    addShopRoutes(api, services);
  },
};
