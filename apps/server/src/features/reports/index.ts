import type { Feature } from '../../feature.ts';
import { alertWorker } from './danger-alerts.ts';
import { findFlaggedReport, reportPhotos } from './queries.ts';
import { routes } from './routes.ts';
import { setReportHidden } from './service.ts';
import { migrations } from './tables.ts';

export { reportComments } from './queries.ts';

export const reports: Feature = {
  migrations,
  routes,
  photoParents: [reportPhotos],
  flaggables: [{ type: 'report', find: findFlaggedReport, setHidden: setReportHidden }],
  personalData: { exported: { reports: 'authorId', reportVerifications: 'userId' }, withheld: ['dangerFilings'] },
  workers: (services) => [alertWorker(services)],
};
