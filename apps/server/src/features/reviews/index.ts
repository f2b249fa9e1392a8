import type { Feature } from '../../feature.ts';
import { reviewPhotos } from './queries.ts';
import { addReviewRoutes } from './routes.ts';
import { migrations } from './tables.ts';
import type { ReviewTarget } from './target.ts';

export { newestReviewPhotos, ratingOf } from './queries.ts';
export { setReviewHidden } from './service.ts';
export type { ReviewTarget } from './target.ts';

export function reviewsOf(targets: ReviewTarget[]): Feature {
  return {
    migrations,
    photoParents: [reviewPhotos],
    routes: (api, services) => addReviewRoutes(api, services, targets),
  };
}
