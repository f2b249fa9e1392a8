import { idSchema } from '@scuba-social/core/common';
import { ownSiteSchema } from '@scuba-social/core/sites';
import { z } from 'zod';
import { type Api, anyoneOrSignedIn, signedIn } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';
import { requireSiteDetail, siteDetailSchema } from './detail.ts';
import { addFavourite, favouriteSiteIds, removeFavourite } from './favourites.ts';
import { ownSites } from './queries.ts';

const params = z.object({ id: idSchema });

export function addSiteRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/sites/:id',
    {
      summary: 'A site, with what divers have found there',
      access: anyoneOrSignedIn,
      params,
      response: siteDetailSchema,
    },
    ({ viewer, params }) => requireSiteDetail(services, viewer, params.id),
  );

  api.get(
    '/me/sites',
    {
      summary: 'Your favourites, and the sites that you added which are not listed',
      access: signedIn,
      response: z.object({ favouriteIds: z.array(idSchema), own: z.array(ownSiteSchema) }),
    },
    async ({ viewer }) => ({
      favouriteIds: await favouriteSiteIds(db, viewer.userId),
      own: await ownSites(db, viewer.userId),
    }),
  );

  api.put('/sites/:id/favourite', { summary: 'Favourite a site', access: signedIn, params }, ({ viewer, params }) =>
    addFavourite(db, viewer, params.id),
  );

  api.delete(
    '/sites/:id/favourite',
    { summary: 'Remove a favourite', access: signedIn, params },
    ({ viewer, params }) => removeFavourite(db, viewer, params.id),
  );
}
