import type { FastifyInstance } from 'fastify';
import type { Services } from '../infra/index.ts';
import { requireOwnOrigin } from './origin.ts';
import type { Authenticator } from './viewer.ts';

/** Refuses to add a route that declares no access, and applies each route's rule before its body is read. */
export function guardRoutes(
  app: FastifyInstance,
  { db, config }: Pick<Services, 'db' | 'config'>,
  authenticate: Authenticator,
): void {
  app.decorateRequest('admitted', null);

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} does not declare who may call it.`);
    route.schema = Object.assign({}, route.schema, { 'x-access': access.name });
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    // Only the answer to an unknown path has none.
    if (!access) return;
    requireOwnOrigin(request, config.publicUrl);
    request.admitted = await access.admit({
      findViewer: () => authenticate(request.headers),
      params: request.params,
      db,
    });
  });
}
