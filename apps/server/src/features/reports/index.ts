import type { Feature } from '../../feature.ts';
import { alertWorker } from './danger-alerts.ts';
import { reportPhotos } from './queries.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { reportComments } from './queries.ts';
export { setReportHidden } from './service.ts';

export const reports: Feature = {
  migrations,
  routes,
  photoParents: [reportPhotos],
  workers: (services) => [alertWorker(services)],
};
