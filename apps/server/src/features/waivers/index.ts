import { jsonFile } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { DAY_S, onSchedule } from '../../infra/index.ts';
import { dropExpiredLinks } from './links.ts';
import { readSignedWaivers } from './queries.ts';
import { shopRoutes } from './shop-routes.ts';
import { signerRoutes } from './signer-routes.ts';
import { migrations } from './tables.ts';

export { readWaiverStates } from './queries.ts';

export const waivers: Feature = {
  migrations,
  routes(api, services) {
    shopRoutes(api, services);
    signerRoutes(api, services);
  },
  workers: (services) => [onSchedule('waivers.drop-links', DAY_S, () => dropExpiredLinks(services))],
  // A signed waiver stays with the shop when its signer's account is deleted.
  personalData: {
    withheld: ['waiverSignatures'],
    async *files({ db }, userId) {
      const signed = await readSignedWaivers(db, { userId });
      if (signed.length > 0) yield jsonFile('waivers', signed);
    },
  },
};
