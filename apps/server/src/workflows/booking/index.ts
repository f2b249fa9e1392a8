import type { Feature } from '../../feature.ts';
import { noticeListeners } from './notices.ts';
import { cancellationRoutes, checkoutRoutes, groupRoutes } from './routes.ts';
import { settlementListeners } from './settle.ts';

export { requireOffer } from './book.ts';
export { cancelSeats, withdrawPaymentsFor } from './cancel.ts';
export { chargeFor } from './pay.ts';
export { refundSeats } from './refund-seats.ts';

/** The steps that change seats and money in one transaction: booking, paying, joining and cancelling. */
export const bookingWorkflows: Feature = {
  routes(api, services) {
    checkoutRoutes(api, services);
    groupRoutes(api, services);
    cancellationRoutes(api, services);
  },
  listeners: settlementListeners,
};

export const bookingNotices: Feature = { listeners: noticeListeners };
