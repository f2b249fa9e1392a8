import type { Feature } from '../feature.ts';
import { DAY_S, onJob, onSchedule } from '../infra/index.ts';
import { discardFiles, discardFilesJob } from './files.ts';
import { personalData } from './personal-data.ts';
import type { PhotoParent } from './photo-parent.ts';
import { addDownloadRoute, addUploadRoute } from './routes.ts';
import { sweepPhotos } from './sweep.ts';
import { migrations } from './tables.ts';

/** Media knows no feature: it is handed the photo parents that they declare. */
export function createMediaFeature(parents: PhotoParent[]): Feature {
  return {
    migrations,
    personalData,
    routes(api, services) {
      addUploadRoute(api, services);
      addDownloadRoute(api, services, parents);
    },
    workers: (services) => [
      onJob(discardFilesJob, (photos) => discardFiles(services.db, services.providers.storage, photos)),
      onSchedule('media.sweep', DAY_S, () => sweepPhotos(services, parents)),
    ],
  };
}
