import { sql } from 'kysely';
import type { Feature } from '../../feature.ts';
import { addHolderRoutes, addModeratorRoutes, addShopRoutes } from './routes.ts';
import { cardPhotos } from './shown-card.ts';
import { migrations } from './tables.ts';

export { recordScan } from './scans.ts';
export { listCards } from './wallet.ts';

export const certifications: Feature = {
  migrations,
  routes(api, services) {
    addHolderRoutes(api, services);
    addShopRoutes(api, services);
    addModeratorRoutes(api, services);
  },
  photoParents: [cardPhotos],
  moderatorQueues: { certifications: sql`(select count(*) from certifications where request_id is not null)` },
  personalData: {
    exported: {
      certifications: 'userId',
      certificationScans: (userId) => sql`cert_id in (select id from certifications where user_id = ${userId})`,
    },
  },
};
