import type { Feature } from './feature.ts';
import { accounts } from './features/accounts/index.ts';
import { bookings } from './features/bookings/index.ts';
import { certifications } from './features/certifications/index.ts';
import { commentsOn } from './features/comments/index.ts';
import { departureMessages } from './features/departure-messages/index.ts';
import { departures } from './features/departures/index.ts';
import { jobBoard } from './features/job-board/index.ts';
import { logbook } from './features/logbook/index.ts';
import { marketing } from './features/marketing/index.ts';
import { messages } from './features/messages/index.ts';
import { notifications } from './features/notifications/index.ts';
import { offeringReviews, offerings } from './features/offerings/index.ts';
import { operators } from './features/operators/index.ts';
import { pages } from './features/pages/index.ts';
import { payments } from './features/payments/index.ts';
import { payouts } from './features/payouts/index.ts';
import { people } from './features/people/index.ts';
import { places } from './features/places/index.ts';
import { postComments, posts } from './features/posts/index.ts';
import { rentals } from './features/rentals/index.ts';
import { reportComments, reports } from './features/reports/index.ts';
import { reviewsOf } from './features/reviews/index.ts';
import { sharedDives } from './features/shared-dives/index.ts';
import { siteReviews, sites } from './features/sites/index.ts';
import { takings } from './features/takings/index.ts';
import { telemetry } from './features/telemetry/index.ts';
import { waivers } from './features/waivers/index.ts';
import { bookingNotices, bookingWorkflows } from './workflows/booking/index.ts';
import { counterWorkflows } from './workflows/counter/index.ts';
import { dockWorkflows } from './workflows/dock/index.ts';

// biome-ignore format: one line for each, so that additions merge
export const features: Feature[] = [
  accounts,
  notifications,
  people,
  places,
  logbook,
  reviewsOf([siteReviews, offeringReviews]),
  sharedDives,
  sites,
  reports,
  posts,
  commentsOn([reportComments, postComments]),
  payments,
  operators,
  offerings,
  certifications,
  bookings,
  bookingWorkflows,
  departures,
  dockWorkflows,
  counterWorkflows,
  messages,
  jobBoard,
  waivers,
  rentals,
  departureMessages,
  payouts,
  takings,
  bookingNotices,
  marketing,
  pages,
  telemetry,
];
