import type { Feature } from '../../feature.ts';
import { DAY_S, HOUR_S, onSchedule } from '../../infra/index.ts';
import { emptyBins } from './bin.ts';
import { flaggableDives } from './moderation.ts';
import { personalData } from './personal-data.ts';
import { divePhotos } from './photos.ts';
import { sweepProfiles } from './profiles.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';
import { sweepMutations } from './upkeep.ts';

export { OpenLog } from './open-log.ts';
export { saveProfiles } from './profiles.ts';
export { type DiveRecord, findDives, isDiveVisibleTo, isLoggedDive, withDiveRows } from './read-dives.ts';
export { startNewEpochs } from './upkeep.ts';

export const logbook: Feature = {
  migrations,
  personalData,
  flaggables: [flaggableDives],
  routes,
  photoParents: [divePhotos],
  workers: (services) => [
    onSchedule('logbook.empty-bins', HOUR_S, () => emptyBins(services)),
    onSchedule('logbook.sweep-mutations', DAY_S, () => sweepMutations(services.db, services.clock)),
    onSchedule('logbook.sweep-profiles', DAY_S, () => sweepProfiles(services.db, services.clock)),
  ],
};
