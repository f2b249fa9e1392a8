import { idSchema } from '@scuba-social/core/common';
import {
  dayRangeSchema,
  departureSchema,
  offeringInputSchema,
  offeringSchema,
  offeringStatusSchema,
  scheduleSchema,
  slotInputSchema,
} from '@scuba-social/core/offerings';
import { z } from 'zod';
import type { Api } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services, transact } from '../../infra/index.ts';
import { operatorMember, operatorOwner, operatorParams } from '../operators/index.ts';
import { createOffering, deleteDraft, setOfferingStatus, updateOffering } from './editing.ts';
import { listShopOfferings, requireOffering } from './queries.ts';
import { addSlots, changeSlot, removeSlots } from './scheduling.ts';
import { listDepartures } from './slot-queries.ts';

const OFFERINGS = '/operators/:operatorId/offerings';
const SLOTS = '/operators/:operatorId/slots';
const slotRoute = { access: operatorOwner, params: operatorParams.extend({ slotId: idSchema }) };
const offeringRoute = { access: operatorOwner, params: operatorParams.extend({ offeringId: idSchema }) };

export function addShopRoutes(api: Api, services: Services): void {
  const { db, clock, live } = services;

  api.get(
    OFFERINGS,
    {
      summary: 'The shop’s offerings, drafts and archived ones included',
      access: operatorMember,
      params: operatorParams,
      query: pageQuerySchema,
      response: pageSchema(offeringSchema),
    },
    ({ params, query }) => listShopOfferings(db, params.operatorId, clock.now(), query),
  );

  api.post(
    OFFERINGS,
    {
      summary: 'Draft an offering',
      access: operatorOwner,
      params: operatorParams,
      body: offeringInputSchema,
      response: offeringSchema,
      status: 201,
    },
    ({ viewer, body }) =>
      transact(db, async (tx) =>
        requireOffering(tx, viewer, await createOffering(tx, services, viewer, body), clock.now()),
      ),
  );

  api.put(
    `${OFFERINGS}/:offeringId`,
    { summary: 'Change an offering', ...offeringRoute, body: offeringInputSchema, response: offeringSchema },
    ({ viewer, params, body }) =>
      transact(db, async (tx) => {
        await updateOffering(tx, live, viewer, params.offeringId, body);
        return requireOffering(tx, viewer, params.offeringId, clock.now());
      }),
  );

  api.put(
    `${OFFERINGS}/:offeringId/status`,
    {
      summary: 'Publish or archive an offering',
      ...offeringRoute,
      body: z.object({ status: offeringStatusSchema.exclude(['draft']) }),
    },
    ({ params, body }) =>
      transact(db, (tx) => setOfferingStatus(tx, live, params.operatorId, params.offeringId, body.status)),
  );

  api.delete(`${OFFERINGS}/:offeringId`, { summary: 'Delete a draft', ...offeringRoute }, ({ params }) =>
    transact(db, (tx) => deleteDraft(tx, live, params.operatorId, params.offeringId)),
  );

  api.post(
    `${OFFERINGS}/:offeringId/slots`,
    {
      summary: 'Add a date, or a weekly series of them',
      ...offeringRoute,
      body: scheduleSchema,
      response: z.object({ ids: z.array(idSchema) }),
      status: 201,
    },
    async ({ params, body }) => ({ ids: await transact(db, (tx) => addSlots(tx, services, params, body)) }),
  );

  api.get(
    SLOTS,
    {
      summary: 'The shop’s departures on some days',
      access: operatorMember,
      params: operatorParams,
      query: dayRangeSchema,
      response: z.array(departureSchema),
    },
    ({ params, query }) => listDepartures(db, params.operatorId, query, clock.now()),
  );

  api.put(
    `${SLOTS}/:slotId`,
    { summary: 'Change a date’s times or capacity', ...slotRoute, body: slotInputSchema },
    ({ params, body }) => transact(db, (tx) => changeSlot(tx, services, params, body)),
  );

  api.delete(
    `${SLOTS}/:slotId`,
    {
      summary: 'Remove a date that nobody has booked, or all such dates of its series from there on',
      ...slotRoute,
      query: z.object({ scope: z.enum(['one', 'following']).default('one') }),
      response: z.object({ removed: z.int(), kept: z.int().describe('Dates of the series that have bookings') }),
    },
    ({ params, query }) => transact(db, (tx) => removeSlots(tx, services, params, query.scope)),
  );
}
