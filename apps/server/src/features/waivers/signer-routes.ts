import { idSchema, tokenSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  seatWaiverSchema,
  signatureInputSchema,
  signedWaiverSchema,
  signingLinkSchema,
  signingRequestSchema,
} from '@scuba-social/core/waivers';
import { z } from 'zod';
import { type Api, anyone, signedIn } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';
import { createSigningLink, requireLinkedSeat } from './links.ts';
import { listSeatWaivers, readSignedWaivers, readSigningRequest, requireParticipant } from './queries.ts';
import { sign } from './signing.ts';

const forSeat = { access: signedIn, params: z.object({ participantId: idSchema }) };

export function signerRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/bookings/:bookingId/waivers',
    {
      summary: 'Who has signed, of you and those you pay for',
      access: signedIn,
      params: z.object({ bookingId: idSchema }),
      response: z.array(seatWaiverSchema),
    },
    ({ viewer, params }) => listSeatWaivers(db, params.bookingId, viewer.userId),
  );

  api.get(
    '/participants/:participantId/waiver',
    {
      summary: 'The waiver for your own seat',
      ...forSeat,
      response: z.object({ request: signingRequestSchema, signed: signedWaiverSchema.nullable() }),
    },
    async ({ viewer: { userId }, params: { participantId } }) => {
      const seat = await requireParticipant(db, { id: participantId, userId });
      const own = await readSignedWaivers(db, { participantId, userId });
      return { request: await readSigningRequest(services, seat), signed: own.find(({ stands }) => stands) ?? null };
    },
  );

  api.post(
    '/participants/:participantId/waiver',
    { summary: 'Sign the waiver for your own seat', ...forSeat, body: signatureInputSchema },
    async ({ viewer: { userId }, params, body }) =>
      sign(services, await requireParticipant(db, { id: params.participantId, userId }), body),
  );

  api.post(
    '/participants/:participantId/waiver-link',
    { summary: 'Make a signing link for your guest', ...forSeat, response: signingLinkSchema, status: 201 },
    async ({ viewer, params }) => {
      const seat = await requireParticipant(db, { id: params.participantId, payerId: viewer.userId });
      if (seat.userId !== null) throw new AppError('conflict', `${seat.name} signs in their own account.`);
      return createSigningLink(services, seat);
    },
  );

  // The token travels in a body, which keeps it out of request logs.
  api.post(
    '/waiver-links/read',
    {
      summary: 'What a signing link asks for',
      access: anyone,
      body: z.object({ token: tokenSchema }),
      response: signingRequestSchema,
    },
    async ({ body }) => readSigningRequest(services, await requireLinkedSeat(services, body.token)),
  );

  api.post(
    '/waiver-links/sign',
    { summary: 'Sign by a link', access: anyone, body: signatureInputSchema.extend({ token: tokenSchema }) },
    async ({ body }) => sign(services, await requireLinkedSeat(services, body.token), body),
  );
}
