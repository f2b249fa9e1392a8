import type { Feature } from '../../feature.ts';
import type { ReviewTarget } from '../reviews/index.ts';
import { loadStarterLists } from './directory/import.ts';
import { addDirectoryRoutes } from './directory/routes.ts';
import { requireSite } from './queries.ts';
import { addSiteRoutes } from './routes.ts';
import { addSuggestionRoutes } from './suggestion-routes.ts';
import { migrations } from './tables.ts';

export { recordConditions, withdrawConditions } from './conditions.ts';
export { type ImportSummary, importDirectory } from './directory/import.ts';
export { requireListedSite, requireSite } from './queries.ts';

export const siteReviews: ReviewTarget = {
  type: 'site',
  async findRefusal(db, viewer, id) {
    const { status } = await requireSite(db, viewer, id);
    return status === 'listed' ? null : 'A site can be reviewed once it is in the directory.';
  },
};

export const sites: Feature = {
  migrations,
  prepare: ({ db }) => loadStarterLists(db),
  routes(api, services) {
    addSiteRoutes(api, services);
    addSuggestionRoutes(api, services);
    addDirectoryRoutes(api, services);
  },
};
