import { idSchema } from '@scuba-social/core/common';
import { diveSampleSchema, diveSummarySchema, diveTagSchema, sharedDiveSchema } from '@scuba-social/core/shared-dives';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { copyDive } from './copy.ts';
import { listDives, readDive, readSamples } from './queries.ts';
import { listTags, removeTag } from './tags.ts';

const params = z.object({ id: idSchema });

export function routes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/dives/:id',
    { summary: 'Read a dive', access: signedIn, params, response: sharedDiveSchema },
    ({ viewer, params }) => readDive(db, viewer, params.id),
  );

  api.get(
    '/dives/:id/samples',
    {
      summary: "Read a dive's samples",
      access: signedIn,
      params,
      response: z.object({ samples: z.array(diveSampleSchema) }),
    },
    async ({ viewer, params }) => ({ samples: await readSamples(db, viewer, params.id) }),
  );

  api.get(
    '/people/:id/dives',
    {
      summary: "Someone's dives, latest first",
      access: signedIn,
      params,
      query: pageQuerySchema,
      response: pageSchema(diveSummarySchema),
    },
    ({ viewer, params, query }) => listDives(db, viewer, params.id, query),
  );

  api.get(
    '/dive-tags',
    {
      summary: 'The dives on which you are tagged as a buddy',
      access: signedIn,
      query: pageQuerySchema,
      response: pageSchema(diveTagSchema),
    },
    ({ viewer, query }) => listTags(db, viewer, query),
  );

  api.delete(
    '/dives/:id/tag',
    { summary: 'Remove your tag from a dive', access: signedIn, params },
    ({ viewer, params }) => removeTag(db, viewer, params.id),
  );

  api.post(
    '/dives/:id/copy',
    { summary: 'Copy a dive on which you are tagged into your log', access: signedIn, params, response: params },
    ({ viewer, params }) => copyDive(services, viewer, params.id),
  );
}
