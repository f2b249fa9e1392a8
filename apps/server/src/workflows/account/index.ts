import { accountDeletionSchema, DATA_EXPORT } from '@scuba-social/core/accounts';
import { z } from 'zod';
import { signedIn, viewerOf } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { requireOwnSecret } from '../../features/accounts/index.ts';
import { HOUR_S, type RateLimit } from '../../infra/index.ts';
import { deleteAccount, findObstacles } from './delete.ts';
import { exportAccount } from './export.ts';

const EXPORTS: RateLimit = {
  name: 'data-exports',
  max: 10,
  windowS: HOUR_S,
  message: 'You can download your data 10 times an hour.',
};

/** Downloads and deletes whatever personal data the features declare. */
export function accountWorkflowsOf(features: Feature[]): Feature {
  const declared = features.flatMap((feature) => feature.personalData ?? []);
  return {
    routes(api, services) {
      const { db, clock, limiter } = services;

      api.fastify.get(
        DATA_EXPORT.path,
        {
          config: { access: signedIn },
          exposeHeadRoute: false,
          schema: { summary: 'Download all your data as a zip' },
        },
        async (request, reply) => {
          const { userId } = viewerOf(request, signedIn);
          await limiter.consume(EXPORTS, userId);
          const zip = exportAccount(services, declared, userId);
          // Once the answer has begun, a failure only cuts the connection.
          zip.on('error', (err) => request.log.error({ err, req: request }, 'A request failed'));
          return reply
            .type(DATA_EXPORT.mimeType)
            .header('content-disposition', `attachment; filename="${DATA_EXPORT.name}"`)
            .send(zip);
        },
      );

      api.get(
        '/me/deletion',
        {
          summary: 'What you must do before your account can be deleted',
          access: signedIn,
          response: z.object({ obstacles: z.array(z.string()) }),
        },
        async ({ viewer }) => ({ obstacles: await findObstacles(db, declared, viewer.userId, clock.now()) }),
      );

      api.post(
        '/me/deletion',
        { summary: 'Delete your account for good', access: signedIn, body: accountDeletionSchema },
        async ({ viewer, body }) => {
          await requireOwnSecret(services, viewer.userId, body.secret);
          await deleteAccount(services, declared, viewer.userId);
        },
      );
    },
  };
}
