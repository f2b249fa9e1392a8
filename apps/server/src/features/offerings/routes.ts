import { idSchema } from '@scuba-social/core/common';
import { offeringSchema, offeringSearchSchema, slotSchema } from '@scuba-social/core/offerings';
import { z } from 'zod';
import { type Api, anyone, anyoneOrSignedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { fetchOfferings, matchesSearch, requireOffering } from './queries.ts';
import { requireSlot, upcomingSlots } from './slot-queries.ts';

const params = z.object({ id: idSchema });

export function addBrowsingRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/offerings',
    {
      summary: 'Find trips, courses and rentals',
      access: anyone,
      query: offeringSearchSchema.extend(pageQuerySchema.shape),
      response: pageSchema(offeringSchema),
    },
    ({ query }) => fetchOfferings(db, clock.now(), matchesSearch(query, clock.now()), query),
  );

  api.get(
    '/offerings/:id',
    { summary: 'An offering and its terms', access: anyoneOrSignedIn, params, response: offeringSchema },
    ({ viewer, params }) => requireOffering(db, viewer, params.id, clock.now()),
  );

  api.get(
    '/offerings/:id/slots',
    { summary: 'Upcoming dates, with seats left', access: anyoneOrSignedIn, params, response: z.array(slotSchema) },
    ({ viewer, params }) => upcomingSlots(db, viewer, params.id, clock.now()),
  );

  api.get(
    '/slots/:id',
    { summary: 'One date, with seats left', access: anyoneOrSignedIn, params, response: slotSchema },
    ({ viewer, params }) => requireSlot(db, viewer, params.id, clock.now()),
  );
}
