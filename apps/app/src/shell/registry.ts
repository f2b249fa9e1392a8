import { accountRoutes } from '../features/accounts/index.ts';
import { bookingRoutes } from '../features/bookings/routes.ts';
import { businessRoutes } from '../features/business/routes.ts';
import { certificationRoutes } from '../features/certifications/routes.ts';
import { computerRoutes } from '../features/computers/index.ts';
import { dockRoutes } from '../features/dock/routes.ts';
import { jobRoutes } from '../features/jobs/routes.ts';
import { logbookRoutes } from '../features/logbook/index.ts';
import { marketingRoutes } from '../features/marketing/routes.ts';
import { messageRoutes } from '../features/messages/routes.ts';
import { moderationRoutes } from '../features/moderation/routes.ts';
import { networkRoutes } from '../features/network/routes.ts';
import { notificationRoutes } from '../features/notifications/index.ts';
import { offeringRoutes } from '../features/offerings/routes.ts';
import { pageRoutes } from '../features/pages/routes.ts';
import { rentalRoutes } from '../features/rentals/routes.ts';
import { reportRoutes } from '../features/reports/routes.ts';
import { siteRoutes } from '../features/sites/routes.ts';
import { takingsRoutes } from '../features/takings/routes.ts';
import { transferRoutes } from '../features/transfer/index.ts';
import { waiverRoutes } from '../features/waivers/routes.ts';
import type { Route } from '../navigation/define-routes.ts';
import { notFoundRoute } from './not-found.tsx';

/** One line for each feature. Tabs appear in this order. */
export const routes: Route[] = [
  // Features
  logbookRoutes,
  networkRoutes,
  siteRoutes,
  reportRoutes,
  notificationRoutes,
  transferRoutes,
  computerRoutes,
  bookingRoutes,
  offeringRoutes,
  certificationRoutes,
  jobRoutes,
  accountRoutes,
  businessRoutes,
  dockRoutes,
  messageRoutes,
  waiverRoutes,
  rentalRoutes,
  takingsRoutes,
  moderationRoutes,
  pageRoutes,
  marketingRoutes,
  notFoundRoute,
].flat();
