import { idSchema } from '@scuba-social/core/common';
import {
  operatorInputSchema,
  operatorSchema,
  payoutStatusSchema,
  postedConditionsSchema,
  publicOperatorSchema,
} from '@scuba-social/core/operators';
import { z } from 'zod';
import { type Api, anyoneOrSignedIn, notSuspended } from '../../access/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { operatorMember, operatorOwner, operatorParams } from './members.ts';
import { setUpPayouts } from './payout-account.ts';
import { createOperator, updateOperator } from './profile.ts';
import { describeOperator, requirePublicOperator } from './queries.ts';
import { dropSite, postConditions, showcaseSite } from './showcase.ts';

const siteParams = operatorParams.extend({ siteId: idSchema });

export function addOperatorRoutes(api: Api, services: Services): void {
  const { db, clock, live } = services;

  api.post(
    '/operators',
    { summary: 'Open a shop', access: notSuspended, body: operatorInputSchema, response: operatorSchema, status: 201 },
    ({ viewer, body }) =>
      transact(db, async (tx) => {
        const operatorId = await createOperator(tx, services, viewer.userId, body);
        return describeOperator(tx, { operatorId, role: 'owner' }, clock.now());
      }),
  );

  api.get(
    '/shops/:id',
    {
      summary: 'A shop’s public page',
      access: anyoneOrSignedIn,
      params: z.object({ id: idSchema }),
      response: publicOperatorSchema,
    },
    ({ viewer, params }) => requirePublicOperator(db, viewer, params.id),
  );

  api.get(
    '/operators/:operatorId',
    { summary: 'Your shop', access: operatorMember, params: operatorParams, response: operatorSchema },
    ({ viewer }) => describeOperator(db, viewer, clock.now()),
  );

  api.put(
    '/operators/:operatorId',
    {
      summary: 'Change the business profile',
      access: operatorOwner,
      params: operatorParams,
      body: operatorInputSchema,
      response: operatorSchema,
    },
    ({ viewer, body }) =>
      transact(db, async (tx) => {
        await updateOperator(tx, services, viewer, body);
        return describeOperator(tx, viewer, clock.now());
      }),
  );

  api.post(
    '/operators/:operatorId/payout-account',
    {
      summary: 'Open the payout account, or check on it',
      access: operatorOwner,
      params: operatorParams,
      response: z.object({ payoutStatus: payoutStatusSchema, onboardingUrl: z.string().nullable() }),
    },
    ({ params }) => setUpPayouts(services, params.operatorId),
  );

  api.put(
    '/operators/:operatorId/sites/:siteId',
    { summary: 'Showcase a site', access: operatorOwner, params: siteParams },
    ({ params }) => transact(db, (tx) => showcaseSite(tx, live, params.operatorId, params.siteId)),
  );

  api.delete(
    '/operators/:operatorId/sites/:siteId',
    { summary: 'Stop showcasing a site', access: operatorOwner, params: siteParams },
    ({ params }) => transact(db, (tx) => dropSite(tx, live, params.operatorId, params.siteId)),
  );

  api.post(
    '/operators/:operatorId/sites/:siteId/conditions',
    {
      summary: 'Post today’s conditions at a showcased site',
      access: operatorMember,
      params: siteParams,
      body: postedConditionsSchema,
    },
    ({ viewer, params, body }) => transact(db, (tx) => postConditions(tx, services, viewer, params.siteId, body)),
  );
}
