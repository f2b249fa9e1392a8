import { idSchema } from '@scuba-social/core/common';
import {
  assignmentSchema,
  boardingSchema,
  boatInputSchema,
  boatSchema,
  emergencyContactSchema,
  plannedDepartureSchema,
} from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { dayRangeSchema, instantIn, shiftDay } from '@scuba-social/core/offerings';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import { type Db, type Services, transact } from '../../infra/index.ts';
import {
  type Asker,
  bookingParams,
  operatorBookingParams,
  readSeats,
  requireAccess,
  type Seat,
} from '../bookings/index.ts';
import { operatorMember, operatorOwner, operatorParams, requireOperator } from '../operators/index.ts';
import { readBoarding, saveEmergencyContact, setLogConsent } from './boarding.ts';
import { addBoat, assignBoatAndCrew, changeBoat, listBoats, removeBoat } from './boats.ts';
import { readPlanned, runsBetween } from './calendar.ts';

export const departureParams = operatorParams.extend({ slotId: idSchema });
const boatParams = operatorParams.extend({ boatId: idSchema });
const seatParams = bookingParams.extend({ participantId: idSchema });

export function planningRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.get(
    '/operators/:operatorId/calendar',
    {
      summary: "The departures under way on these days, by the shop's clock",
      access: operatorMember,
      params: operatorParams,
      query: dayRangeSchema,
      response: z.array(plannedDepartureSchema),
    },
    async ({ params: { operatorId }, query: { from, to } }) => {
      const { timeZone } = await requireOperator(db, operatorId);
      const midnight = (day: string): Date => instantIn(`${day}T00:00:00`, timeZone);
      return readPlanned(db, clock.now(), operatorId, runsBetween(midnight(from), midnight(shiftDay(to, 1))));
    },
  );

  api.get(
    '/operators/:operatorId/boats',
    { summary: "A shop's boats", access: operatorMember, params: operatorParams, response: z.array(boatSchema) },
    ({ params }) => listBoats(db, params.operatorId),
  );

  api.post(
    '/operators/:operatorId/boats',
    {
      summary: 'Add a boat',
      access: operatorOwner,
      params: operatorParams,
      body: boatInputSchema,
      response: boatSchema,
      status: 201,
    },
    ({ params, body }) => transact(db, (tx) => addBoat(tx, services, params.operatorId, body)),
  );

  api.put(
    '/operators/:operatorId/boats/:boatId',
    { summary: 'Rename a boat, or change its seats', access: operatorOwner, params: boatParams, body: boatInputSchema },
    ({ params, body }) => transact(db, (tx) => changeBoat(tx, services, params, body)),
  );

  api.delete(
    '/operators/:operatorId/boats/:boatId',
    { summary: 'Remove a boat that has no departures', access: operatorOwner, params: boatParams },
    ({ params }) => transact(db, (tx) => removeBoat(tx, services, params)),
  );

  api.put(
    '/operators/:operatorId/departures/:slotId/assignment',
    {
      summary: "Set a departure's boat and crew",
      access: operatorMember,
      params: departureParams,
      body: assignmentSchema,
    },
    ({ params, body }) => transact(db, (tx) => assignBoatAndCrew(tx, services, params, body)),
  );
}

async function requireSeat(db: Db, params: z.infer<typeof seatParams>, asker: Asker): Promise<Seat> {
  const seat = (await readSeats(db, [params.bookingId])).find(({ id }) => id === params.participantId);
  if (!seat) throw new AppError('not_found');
  requireAccess(seat, [seat], asker);
  return seat;
}

export function boardingRoutes(api: Api, { db, live }: Services): void {
  api.get(
    '/bookings/:bookingId/boarding',
    {
      summary: 'What I have told the boat about my seats',
      access: signedIn,
      params: bookingParams,
      response: z.array(boardingSchema),
    },
    ({ viewer, params }) => readBoarding(db, viewer.userId, params.bookingId),
  );

  api.put(
    '/bookings/:bookingId/participants/:participantId/emergency-contact',
    { summary: 'Say whom to call in an emergency', access: signedIn, params: seatParams, body: emergencyContactSchema },
    ({ viewer: { userId }, params, body }) =>
      transact(db, async (tx) => saveEmergencyContact(tx, live, await requireSeat(tx, params, { userId }), body)),
  );

  api.put(
    '/operators/:operatorId/bookings/:bookingId/participants/:participantId/emergency-contact',
    {
      summary: "Note a participant's emergency contact",
      access: operatorMember,
      params: operatorBookingParams.extend(seatParams.shape),
      body: emergencyContactSchema,
    },
    ({ params: { operatorId, ...seat }, body }) =>
      transact(db, async (tx) => saveEmergencyContact(tx, live, await requireSeat(tx, seat, { operatorId }), body)),
  );

  api.put(
    '/bookings/:bookingId/participants/:participantId/log-consent',
    {
      summary: 'Let the shop see my dive count and last dive for this booking, or stop',
      access: signedIn,
      params: seatParams,
      body: z.object({ isGiven: z.boolean() }),
    },
    ({ viewer: { userId }, params, body }) =>
      transact(db, async (tx) =>
        setLogConsent(tx, live, await requireSeat(tx, params, { userId }), userId, body.isGiven),
      ),
  );
}
