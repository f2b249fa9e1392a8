import type { SeedStep } from '../world.ts';
import { seedAccounts } from './accounts.ts';
import { seedBookings } from './bookings.ts';
import { seedCertifications } from './certifications.ts';
import { seedDock } from './dock.ts';
import { seedJobs } from './jobs.ts';
import { seedLogbook } from './logbook.ts';
import { seedMarketing } from './marketing.ts';
import { seedMessages } from './messages.ts';
import { seedModeration } from './moderation.ts';
import { seedNetwork } from './network.ts';
import { seedOffice } from './office.ts';
import { seedReports } from './reports.ts';
import { seedShops } from './shops.ts';
import { seedSites } from './sites.ts';

/** One step for each feature, run in this order. */
export const SEED_STEPS: Record<string, SeedStep> = {
  accounts: seedAccounts,
  certifications: seedCertifications,
  sites: seedSites,
  shops: seedShops,
  bookings: seedBookings,
  logbook: seedLogbook,
  dock: seedDock,
  jobs: seedJobs,
  office: seedOffice,
  network: seedNetwork,
  reports: seedReports,
  marketing: seedMarketing,
  messages: seedMessages,
  moderation: seedModeration,
};
