import { CAMPAIGN_TERMS } from '@scuba-social/core/marketing';
import type { Feature } from '../../feature.ts';
import { DAY_S, MINUTE_S, onJob, onSchedule } from '../../infra/index.ts';
import { addMailLinkRoutes, addPlacementRoutes, addShopNewsRoutes } from './diver-routes.ts';
import { mailOutJob, sendBatch } from './mail-out.ts';
import { addCampaignRoutes, addWalletRoutes } from './owner-routes.ts';
import { personalData } from './personal-data.ts';
import { attributeBooking, sweepVisits } from './results.ts';
import { advanceCampaigns } from './schedule.ts';
import { migrations } from './tables.ts';

export { readPriceList } from './settings.ts';

export const marketing: Feature = {
  migrations,
  personalData,
  flags: Object.values(CAMPAIGN_TERMS).map(({ flag }) => flag),
  routes(api, services) {
    addWalletRoutes(api, services);
    addCampaignRoutes(api, services);
    addPlacementRoutes(api, services);
    addShopNewsRoutes(api, services);
    addMailLinkRoutes(api, services);
  },
  listeners: ({ clock }) => ({ 'seats.confirmed': (tx, { booking }) => attributeBooking(tx, clock, booking) }),
  workers: (services) => [
    onJob(mailOutJob, (mailOut) => sendBatch(services, mailOut)),
    onSchedule('marketing.advance', MINUTE_S, () => advanceCampaigns(services)),
    onSchedule('marketing.sweep', DAY_S, () => sweepVisits(services.db, services.clock)),
  ],
};
