import { idSchema } from '@scuba-social/core/common';
import {
  clearanceInputSchema,
  participantWaiverSchema,
  shopWaiverSchema,
  signingLinkSchema,
  waiverFormInputSchema,
  waiverFormSchema,
} from '@scuba-social/core/waivers';
import type { Api } from '../../access/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import type { ParticipantRow } from '../bookings/index.ts';
import { operatorMember, operatorOwner, operatorParams } from '../operators/index.ts';
import { publishForm, readShopWaiver, retireForm } from './forms.ts';
import { createSigningLink } from './links.ts';
import { readParticipantWaiver, requireParticipant } from './queries.ts';
import { recordClearance, setAside } from './signing.ts';

const forSeat = { access: operatorMember, params: operatorParams.extend({ participantId: idSchema }) };

export function shopRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const seatOf = (params: { operatorId: string; participantId: string }): Promise<ParticipantRow> =>
    requireParticipant(db, { id: params.participantId, operatorId: params.operatorId });

  api.get(
    '/operators/:operatorId/waiver-forms',
    {
      summary: 'Each version of the waiver',
      access: operatorMember,
      params: operatorParams,
      response: shopWaiverSchema,
    },
    ({ params }) => readShopWaiver(db, params.operatorId),
  );

  api.post(
    '/operators/:operatorId/waiver-forms',
    {
      summary: 'Publish a new version of the waiver',
      access: operatorOwner,
      params: operatorParams,
      body: waiverFormInputSchema,
      response: waiverFormSchema,
      status: 201,
    },
    ({ params, body }) => transact(db, (tx) => publishForm(tx, clock, params.operatorId, body)),
  );

  api.delete(
    '/operators/:operatorId/waiver-forms/current',
    { summary: 'Stop asking for a waiver', access: operatorOwner, params: operatorParams },
    ({ params }) => transact(db, (tx) => retireForm(tx, params.operatorId)),
  );

  api.get(
    '/operators/:operatorId/participants/:participantId/waiver',
    { summary: 'A person’s waiver and medical answers', ...forSeat, response: participantWaiverSchema },
    async ({ params }) => readParticipantWaiver(services, await seatOf(params)),
  );

  api.delete(
    '/operators/:operatorId/participants/:participantId/waiver',
    { summary: 'Set a signed waiver aside, so that the person signs again', ...forSeat },
    async ({ params }) => setAside(services, await seatOf(params)),
  );

  api.post(
    '/operators/:operatorId/participants/:participantId/waiver-link',
    { summary: 'Make a link for signing with no account', ...forSeat, response: signingLinkSchema, status: 201 },
    async ({ params }) => createSigningLink(services, await seatOf(params)),
  );

  api.post(
    '/operators/:operatorId/participants/:participantId/clearance',
    { summary: 'Record a doctor’s clearance', ...forSeat, body: clearanceInputSchema },
    async ({ viewer, params, body }) => recordClearance(services, await seatOf(params), viewer.userId, body),
  );
}
