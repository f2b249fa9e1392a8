import {
  attendanceSchema,
  bookingFiltersSchema,
  bookingSchema,
  participantIdsSchema,
} from '@scuba-social/core/bookings';
import { idSchema } from '@scuba-social/core/common';
import { z } from 'zod';
import type { Api } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services, transact } from '../../infra/index.ts';
import { operatorMember, operatorParams } from '../operators/index.ts';
import { confirmCertifications, setAttendance } from './attendance.ts';
import { listOperatorBookings } from './lists.ts';
import { openBooking, requireSeats } from './open-booking.ts';
import { idsOf } from './read-seats.ts';
import { readOperatorBookings, requireOperatorBooking } from './views.ts';

export const operatorBookingParams = operatorParams.extend({ bookingId: idSchema });

export function operatorRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/operators/:operatorId/bookings',
    {
      summary: "Search and filter an operator's bookings",
      access: operatorMember,
      params: operatorParams,
      query: pageQuerySchema.extend(bookingFiltersSchema.shape),
      response: pageSchema(bookingSchema),
    },
    async ({ params: { operatorId }, query }) => {
      const page = await listOperatorBookings(db, clock.now(), operatorId, query);
      return { ...page, items: await readOperatorBookings(services, operatorId, idsOf(page.items)) };
    },
  );

  api.get(
    '/operators/:operatorId/bookings/:bookingId',
    {
      summary: 'A booking, for its operator',
      access: operatorMember,
      params: operatorBookingParams,
      response: bookingSchema,
    },
    ({ params }) => requireOperatorBooking(services, params.operatorId, params.bookingId),
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/attendance',
    {
      summary: 'Check people in, mark them as no-shows, or undo either',
      access: operatorMember,
      params: operatorBookingParams,
      body: z.object({ participantIds: participantIdsSchema, attendance: attendanceSchema }),
    },
    ({ viewer, params: { operatorId, bookingId }, body: { participantIds, attendance } }) =>
      transact(db, async (tx) => {
        const open = await openBooking(tx, bookingId, { operatorId });
        const seats = requireSeats(open, participantIds);
        await setAttendance(tx, services, open, { seats, attendance, byUserId: viewer.userId });
      }),
  );

  api.post(
    '/operators/:operatorId/bookings/:bookingId/cert-confirmations',
    {
      summary: 'Confirm by hand that people are certified for this offering',
      access: operatorMember,
      params: operatorBookingParams,
      body: z.object({ participantIds: participantIdsSchema }),
    },
    ({ viewer, params: { operatorId, bookingId }, body }) =>
      transact(db, async (tx) => {
        const open = await openBooking(tx, bookingId, { operatorId });
        const seats = requireSeats(open, body.participantIds);
        await confirmCertifications(tx, services, open, { seats, byUserId: viewer.userId });
      }),
  );
}
