import {
  bookingFiltersSchema,
  myBookingSchema,
  participantDetailsSchema,
  seatDefaultsSchema,
} from '@scuba-social/core/bookings';
import { idSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services, transact } from '../../infra/index.ts';
import { answerClaim } from './claims.ts';
import { listMyBookings } from './lists.ts';
import { openBooking, recordChange, requireSeats } from './open-booking.ts';
import { idsOf, isLive, isTheirs } from './read-seats.ts';
import { readSeatDefaults } from './seat-defaults.ts';
import { readMyBookings, requireMyBooking } from './views.ts';
import { changeDetails } from './write-seats.ts';

export const bookingParams = z.object({ bookingId: idSchema });

export function diverRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/bookings',
    {
      summary: 'My bookings',
      access: signedIn,
      query: pageQuerySchema.extend(bookingFiltersSchema.pick({ when: true }).shape),
      response: pageSchema(myBookingSchema),
    },
    async ({ viewer: { userId }, query }) => {
      const page = await listMyBookings(db, clock.now(), userId, query);
      return { ...page, items: await readMyBookings(services, userId, idsOf(page.items)) };
    },
  );

  api.get(
    '/bookings/defaults',
    { summary: 'My cards, and the rental sizes of my latest seat', access: signedIn, response: seatDefaultsSchema },
    ({ viewer }) => readSeatDefaults(db, viewer.userId),
  );

  api.get(
    '/bookings/:bookingId',
    { summary: 'One of my bookings', access: signedIn, params: bookingParams, response: myBookingSchema },
    ({ viewer, params }) => requireMyBooking(services, viewer.userId, params.bookingId),
  );

  api.put(
    '/bookings/:bookingId/participants/:participantId',
    {
      summary: 'Change the details of my seat, or of one that I booked for someone without an account',
      access: signedIn,
      params: bookingParams.extend({ participantId: idSchema }),
      body: participantDetailsSchema,
    },
    ({ viewer: { userId }, params, body }) =>
      transact(db, async (tx) => {
        const open = await openBooking(tx, params.bookingId, { userId });
        for (const seat of requireSeats(open, [params.participantId])) {
          if (!isTheirs(seat, userId) || (seat.userId ?? userId) !== userId) throw new AppError('not_allowed');
          if (!isLive(seat) || seat.attendance !== 'expected')
            throw new AppError('conflict', 'This seat can no longer be changed.');
          await changeDetails(tx, services, seat, body);
        }
        await recordChange(tx, services, open.booking);
      }),
  );

  api.put(
    '/bookings/:bookingId/claims/:userId',
    {
      summary: "As the lead, answer a diver's claim to a seat that I booked",
      access: signedIn,
      params: bookingParams.extend({ userId: idSchema }),
      body: z.object({ isApproved: z.boolean() }),
    },
    ({ viewer: { userId }, params, body }) =>
      transact(db, async (tx) => {
        const open = await openBooking(tx, params.bookingId, { userId });
        if (open.booking.leadUserId !== userId) throw new AppError('not_allowed');
        await answerClaim(tx, services, open, { userId: params.userId, ...body });
      }),
  );
}
