import { bookingSchema, joinerSchema } from '@scuba-social/core/bookings';
import { idSchema } from '@scuba-social/core/common';
import {
  cancellationChoresSchema,
  counterPaymentSchema,
  departureCancellationSchema,
  moveOfferSchema,
  partialRefundSchema,
  seatMoveSchema,
  walkInSchema,
} from '@scuba-social/core/departures';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import { bookingParams, operatorBookingParams, requireOperatorBooking } from '../../features/bookings/index.ts';
import { departureParams } from '../../features/departures/index.ts';
import { operatorMember, operatorOwner, operatorParams } from '../../features/operators/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { changeExtras, refundInPart } from './adjust.ts';
import { moveAtCounter } from './move.ts';
import { sellToWalkIn, takeCounterPayment } from './sell.ts';
import { answerMoveOffer, cancelDeparture, findMoveOffer } from './weather.ts';

const movedSchema = z.object({ bookingId: idSchema });

export function counterRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.post(
    '/operators/:operatorId/walk-ins',
    {
      summary: 'Book people who have no account, and record what they pay',
      access: operatorMember,
      params: operatorParams,
      body: walkInSchema,
      response: bookingSchema,
      status: 201,
    },
    async ({ viewer, body }) => {
      await transact(db, (tx) => sellToWalkIn(tx, services, viewer, body));
      return requireOperatorBooking(services, viewer.operatorId, body.id);
    },
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/counter-payments',
    {
      summary: 'Record cash or a terminal payment',
      access: operatorMember,
      params: operatorBookingParams,
      body: counterPaymentSchema,
    },
    ({ viewer, params, body }) =>
      transact(db, (tx) => takeCounterPayment(tx, services, viewer, params.bookingId, body)),
  );

  api.put(
    '/operators/:operatorId/bookings/:bookingId/participants/:participantId/extras',
    {
      summary: "Change a participant's extras",
      access: operatorMember,
      params: operatorBookingParams.extend({ participantId: idSchema }),
      body: joinerSchema.pick({ extraIds: true }),
    },
    ({ viewer, params, body }) => transact(db, (tx) => changeExtras(tx, services, viewer, params, body.extraIds)),
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/moves',
    {
      summary: 'Move people to another departure at the price that they booked',
      access: operatorMember,
      params: operatorBookingParams,
      body: seatMoveSchema,
      response: movedSchema,
    },
    async ({ params, body }) => ({ bookingId: await transact(db, (tx) => moveAtCounter(tx, services, params, body)) }),
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/refunds',
    {
      summary: 'Refund part of what was paid, and keep the seats',
      access: operatorOwner,
      params: operatorBookingParams,
      body: partialRefundSchema,
    },
    ({ params, body }) => transact(db, (tx) => refundInPart(tx, services, params, body)),
  );
}

export function weatherRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.post(
    '/operators/:operatorId/departures/:slotId/cancellation',
    {
      summary: 'Cancel a departure, tell everyone, and refund them or offer another date',
      access: operatorMember,
      params: departureParams,
      body: departureCancellationSchema,
      response: cancellationChoresSchema,
    },
    ({ viewer, params, body }) => transact(db, (tx) => cancelDeparture(tx, services, viewer, params.slotId, body)),
  );

  api.get(
    '/bookings/:bookingId/move-offer',
    {
      summary: 'The choice that I have because the departure was cancelled',
      access: signedIn,
      params: bookingParams,
      response: z.object({ offer: moveOfferSchema.nullable() }),
    },
    async ({ viewer, params }) => ({ offer: await findMoveOffer(db, viewer.userId, params.bookingId) }),
  );

  api.post(
    '/bookings/:bookingId/move-offer',
    {
      summary: 'Take another date, or with none the refund',
      access: signedIn,
      params: bookingParams,
      body: z.object({ slotId: idSchema.nullable() }),
      response: movedSchema,
    },
    async ({ viewer: { userId }, params, body }) => ({
      bookingId: await transact(db, (tx) => answerMoveOffer(tx, services, { userId, ...params, ...body })),
    }),
  );
}
