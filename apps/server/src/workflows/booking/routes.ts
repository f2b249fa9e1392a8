import {
  bookingInputSchema,
  cancellationQuoteSchema,
  cancelReasonSchema,
  groupSchema,
  joinerSchema,
  myBookingSchema,
  participantDetailsSchema,
  participantIdsSchema,
  payInputSchema,
} from '@scuba-social/core/bookings';
import { idSchema } from '@scuba-social/core/common';
import { paymentSchema } from '@scuba-social/core/money';
import { z } from 'zod';
import { type Api, notSuspended, signedIn } from '../../access/index.ts';
import {
  bookingParams,
  openBooking,
  operatorBookingParams,
  recordChange,
  requireMyBooking,
  requireSeats,
} from '../../features/bookings/index.ts';
import { operatorMember, operatorOwner } from '../../features/operators/index.ts';
import { retryFailedRefunds, toPayment } from '../../features/payments/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { book } from './book.ts';
import { cancelAsDiver, cancelSeats, quoteCancellation } from './cancel.ts';
import { claimInGroup, findGroup, joinGroup } from './join.ts';
import { pay } from './pay.ts';

const groupParams = z.object({ code: z.string() });

export function checkoutRoutes(api: Api, services: Services): void {
  api.post(
    '/bookings',
    {
      summary: 'Hold seats for 15 minutes',
      access: notSuspended,
      body: bookingInputSchema,
      response: myBookingSchema,
      status: 201,
    },
    async ({ viewer: { userId }, body }) => requireMyBooking(services, userId, await book(services, userId, body)),
  );

  api.post(
    '/bookings/:bookingId/payments',
    {
      summary: 'Start paying my share. A deposit of nothing makes no payment, and confirms at once.',
      access: signedIn,
      params: bookingParams,
      body: payInputSchema,
      response: z.object({ payment: paymentSchema.nullable() }),
    },
    async ({ viewer: { userId }, params, body }) => {
      const payment = await pay(services, userId, params.bookingId, body);
      return { payment: payment && toPayment(payment, userId) };
    },
  );
}

export function groupRoutes(api: Api, services: Services): void {
  api.get(
    '/groups/:code',
    { summary: 'The group that a code opens', access: signedIn, params: groupParams, response: groupSchema },
    ({ viewer, params }) => findGroup(services, viewer.userId, params.code),
  );

  api.post(
    '/groups/:code/seats',
    {
      summary: 'Join a group in a new seat',
      access: notSuspended,
      params: groupParams,
      body: joinerSchema,
      response: myBookingSchema,
    },
    async ({ viewer: { userId }, params, body }) =>
      requireMyBooking(services, userId, await joinGroup(services, userId, params.code, body)),
  );

  api.post(
    '/groups/:code/claims',
    {
      summary: 'Ask the lead for a seat that they booked for me',
      access: notSuspended,
      params: groupParams,
      body: participantDetailsSchema.omit({ name: true }).extend({ participantId: idSchema }),
    },
    ({ viewer, params, body }) => claimInGroup(services, viewer.userId, params.code, body),
  );
}

export function cancellationRoutes(api: Api, services: Services): void {
  api.get(
    '/bookings/:bookingId/cancellation',
    {
      summary: 'What I would get back by cancelling now',
      access: signedIn,
      params: bookingParams,
      response: cancellationQuoteSchema,
    },
    ({ viewer, params }) => quoteCancellation(services, viewer.userId, params.bookingId),
  );

  api.post(
    '/bookings/:bookingId/cancellation',
    {
      summary: 'Cancel my seat, or seats that I pay for',
      access: signedIn,
      params: bookingParams,
      body: z.object({ participantIds: participantIdsSchema, expectedRefundMinor: z.int().min(0) }),
    },
    ({ viewer, params, body }) => cancelAsDiver(services, viewer.userId, params.bookingId, body),
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/cancellation',
    {
      summary: 'Cancel seats as the operator, and refund each payer in full',
      access: operatorMember,
      params: operatorBookingParams,
      body: z.object({ participantIds: participantIdsSchema, reason: cancelReasonSchema.default('') }),
    },
    ({ viewer, params: { operatorId, bookingId }, body: { participantIds, reason } }) =>
      transact(services.db, async (tx) => {
        const open = await openBooking(tx, bookingId, { operatorId });
        const seats = requireSeats(open, participantIds);
        await cancelSeats(tx, services, open, {
          seats,
          percent: 100,
          cause: 'operator',
          reason,
          byUserId: viewer.userId,
        });
      }),
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/refund-retries',
    { summary: "Send a booking's failed refunds again", access: operatorOwner, params: operatorBookingParams },
    ({ params: { operatorId, bookingId } }) =>
      transact(services.db, async (tx) => {
        const { booking } = await openBooking(tx, bookingId, { operatorId });
        await retryFailedRefunds(tx, services, bookingId);
        await recordChange(tx, services, booking);
      }),
  );
}
