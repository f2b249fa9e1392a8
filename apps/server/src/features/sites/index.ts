import { jsonFile } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import type { ReviewTarget } from '../reviews/index.ts';
import { loadStarterLists } from './directory/import.ts';
import { addDirectoryRoutes } from './directory/routes.ts';
import { flaggableSites, siteQueues } from './moderation.ts';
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
  flaggables: [flaggableSites],
  moderatorQueues: siteQueues,
  personalData: {
    exported: { sites: 'ownerId', siteFavourites: 'userId', siteObservations: 'authorId' },
    // Its rows also name the moderator.
    withheld: ['siteSuggestions'],
    async *files({ db }, userId) {
      const suggestions = db
        .selectFrom('siteSuggestions')
        .select(['siteId', 'changes', 'note', 'status', 'reason', 'createdAt']);
      yield jsonFile('site-suggestions', await suggestions.where('authorId', '=', userId).execute());
    },
  },
  prepare: ({ db }) => loadStarterLists(db),
  routes(api, services) {
    addSiteRoutes(api, services);
    addSuggestionRoutes(api, services);
    addDirectoryRoutes(api, services);
  },
};
