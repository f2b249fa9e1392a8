import { MIN_PLACE_QUERY, placeSchema } from '@scuba-social/core/accounts';
import { nameSchema } from '@scuba-social/core/common';
import { z } from 'zod';
import { signedIn } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { createPlaceSearch } from './place-search.ts';

export const places: Feature = {
  routes(api) {
    const search = createPlaceSearch();
    api.get(
      '/places',
      {
        summary: 'Find a town by name. Data from GeoNames, CC BY 4.0.',
        access: signedIn,
        query: z.object({ q: nameSchema.trim().min(MIN_PLACE_QUERY) }),
        response: z.object({ places: z.array(placeSchema) }),
      },
      async ({ query }) => ({ places: await search(query.q) }),
    );
  },
};
