import {
  cardInputSchema,
  cardScanSchema,
  certificationSchema,
  shownCardSchema,
  verificationRequestSchema,
} from '@scuba-social/core/certifications';
import { idSchema } from '@scuba-social/core/common';
import { decisionInputSchema } from '@scuba-social/core/moderation';
import { z } from 'zod';
import { type Api, moderator, notSuspended, signedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services, transact } from '../../infra/index.ts';
import { operatorMember, operatorParams } from '../operators/index.ts';
import { listScans, requireGivenCard, scanCard } from './scans.ts';
import { decideRequest, listRequests, requestVerification } from './verification.ts';
import { deleteCard, listCards, saveCard } from './wallet.ts';

const params = z.object({ id: idSchema });

export function addHolderRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/certifications',
    { summary: 'Your cards', access: signedIn, response: z.array(certificationSchema) },
    ({ viewer }) => listCards(db, viewer.userId),
  );

  api.put(
    '/certifications/:id',
    { summary: 'Add or edit a card', access: signedIn, params, body: cardInputSchema, response: certificationSchema },
    ({ viewer: { userId }, params: { id }, body }) =>
      transact(db, (tx) => saveCard(tx, services, { id, userId }, body)),
  );

  api.delete(
    '/certifications/:id',
    { summary: 'Delete a card, which ends its code', access: signedIn, params },
    ({ viewer: { userId }, params: { id } }) => transact(db, (tx) => deleteCard(tx, services, { id, userId })),
  );

  api.post(
    '/certifications/:id/verification',
    { summary: 'Ask a moderator to verify a card', access: notSuspended, params },
    ({ viewer: { userId }, params: { id } }) => transact(db, (tx) => requestVerification(tx, services, { id, userId })),
  );

  api.get(
    '/certifications/:id/scans',
    {
      summary: 'Who scanned your card',
      access: signedIn,
      params,
      query: pageQuerySchema,
      response: pageSchema(cardScanSchema),
    },
    ({ viewer: { userId }, params: { id }, query }) => listScans(db, { id, userId }, query),
  );
}

export function addShopRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  // The code travels in a body, which keeps it out of request logs.
  api.post(
    '/operators/:operatorId/certification-scans',
    {
      summary: 'Find the card with a scanned or typed code. Its holder is told.',
      access: operatorMember,
      params: operatorParams,
      body: z.object({ code: z.string() }),
      response: shownCardSchema,
    },
    ({ viewer, body }) => transact(db, (tx) => scanCard(tx, services, viewer, body.code)),
  );

  api.get(
    '/operators/:operatorId/certifications/:id',
    {
      summary: 'A card that a booked diver has given the shop',
      access: operatorMember,
      params: operatorParams.extend(params.shape),
      response: shownCardSchema,
    },
    ({ params: { operatorId, id } }) => requireGivenCard(db, operatorId, id, clock.now()),
  );
}

export function addModeratorRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/verification-requests',
    {
      summary: 'Cards that await verification',
      access: moderator,
      query: pageQuerySchema,
      response: pageSchema(verificationRequestSchema),
    },
    ({ query }) => listRequests(db, query),
  );

  api.post(
    '/verification-requests/:id/approve',
    { summary: 'Verify a card', access: moderator, params },
    ({ viewer, params: { id } }) =>
      transact(db, (tx) => decideRequest(tx, services, viewer, id, { verifyStatus: 'verified' })),
  );

  api.post(
    '/verification-requests/:id/reject',
    {
      summary: 'Reject a card, with a reason that its holder sees',
      access: moderator,
      params,
      body: decisionInputSchema,
    },
    ({ viewer, params: { id }, body }) =>
      transact(db, (tx) => decideRequest(tx, services, viewer, id, { verifyStatus: 'rejected', ...body })),
  );
}
