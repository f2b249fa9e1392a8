import type { Feature } from '../../feature.ts';
import { onJob } from '../../infra/index.ts';
import { addEmployerRoutes } from './employer-routes.ts';
import { flaggableJobs } from './moderation.ts';
import { personalData } from './personal-data.ts';
import { renameEmployer } from './posts.ts';
import { addBoardRoutes, addSeekerRoutes } from './routes.ts';
import { announceJob, tellSeekers } from './saved-searches.ts';
import { migrations } from './tables.ts';

export const jobBoard: Feature = {
  migrations,
  routes(api, services) {
    addBoardRoutes(api, services);
    addSeekerRoutes(api, services);
    addEmployerRoutes(api, services);
  },
  workers: (services) => [onJob(announceJob, ({ jobId }) => tellSeekers(services, jobId))],
  listeners: () => ({ 'operator.renamed': renameEmployer }),
  flaggables: [flaggableJobs],
  personalData,
};
