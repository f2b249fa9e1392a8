import { idSchema } from '@scuba-social/core/common';
import { daySchema } from '@scuba-social/core/offerings';
import {
  handOutSchema,
  includedGearSchema,
  inventorySchema,
  packingListSchema,
  stockInputSchema,
} from '@scuba-social/core/rentals';
import { z } from 'zod';
import type { Api } from '../../access/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { operatorMember, operatorOwner, operatorParams } from '../operators/index.ts';
import { readInventory, removeStock, setIncludedGear, setStock } from './inventory.ts';
import { handOut, takeBack } from './loans.ts';
import { readPackingList } from './packing.ts';

const forPerson = { access: operatorMember, params: operatorParams.extend({ participantId: idSchema }) };

export function routes(api: Api, services: Services): void {
  const { db, live } = services;

  api.get(
    '/operators/:operatorId/stock',
    {
      summary: 'The inventory, what is free on each day of a week, and what is out',
      access: operatorMember,
      params: operatorParams,
      query: z.object({ from: daySchema.optional() }),
      response: inventorySchema,
    },
    ({ params, query }) => readInventory(services, params.operatorId, query.from),
  );

  api.put(
    '/operators/:operatorId/stock',
    {
      summary: 'Set how many there are of a type and size',
      access: operatorMember,
      params: operatorParams,
      body: stockInputSchema,
    },
    ({ params, body }) => transact(db, (tx) => setStock(tx, live, params.operatorId, body)),
  );

  api.delete(
    '/operators/:operatorId/stock/:id',
    {
      summary: 'Remove an item from the inventory',
      access: operatorOwner,
      params: operatorParams.extend({ id: idSchema }),
    },
    ({ params }) => transact(db, (tx) => removeStock(tx, live, params.operatorId, params.id)),
  );

  api.put(
    '/operators/:operatorId/offerings/:offeringId/gear',
    {
      summary: 'Set the gear that each seat of an offering draws from stock',
      access: operatorOwner,
      params: operatorParams.extend({ offeringId: idSchema }),
      body: z.object({ types: includedGearSchema }),
    },
    ({ params, body }) => transact(db, (tx) => setIncludedGear(tx, live, params, body.types)),
  );

  api.get(
    '/operators/:operatorId/slots/:slotId/packing-list',
    {
      summary: 'The gear for a departure, in all and by person',
      access: operatorMember,
      params: operatorParams.extend({ slotId: idSchema }),
      response: packingListSchema,
    },
    ({ params }) => readPackingList(services, params),
  );

  api.post(
    '/operators/:operatorId/participants/:participantId/loans',
    { summary: 'Hand gear to a person', ...forPerson, body: handOutSchema },
    ({ viewer, params, body }) => transact(db, (tx) => handOut(tx, services, viewer, { ...params, ...body })),
  );

  api.post(
    '/operators/:operatorId/participants/:participantId/returns',
    { summary: 'Take gear back from a person', ...forPerson, body: z.object({ loanIds: z.array(idSchema).max(100) }) },
    ({ viewer, params, body }) => transact(db, (tx) => takeBack(tx, services, viewer, { ...params, ...body })),
  );
}
