import type { Feature } from '../../feature.ts';
import { findFlaggedReview, reviewPhotos } from './queries.ts';
import { addReviewRoutes } from './routes.ts';
import { setReviewHidden } from './service.ts';
import { migrations } from './tables.ts';
import type { ReviewTarget } from './target.ts';

export { newestReviewPhotos, ratingOf } from './queries.ts';
export type { ReviewTarget } from './target.ts';

export function reviewsOf(targets: ReviewTarget[]): Feature {
  return {
    migrations,
    photoParents: [reviewPhotos],
    flaggables: [
      {
        type: 'review',
        find: findFlaggedReview,
        setHidden: (tx, _services, id, hidden) => setReviewHidden(tx, id, hidden),
      },
    ],
    personalData: { exported: { reviews: 'userId' } },
    routes: (api, services) => addReviewRoutes(api, services, targets),
  };
}
