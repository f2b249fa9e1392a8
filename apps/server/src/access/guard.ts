import { ACCOUNT_HEADER, ACCOUNT_PARAM } from '@scuba-social/core/accounts';
import { AppError } from '@scuba-social/core/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../infra/index.ts';
import { requireOwnOrigin } from './origin.ts';
import type { Authenticator, Viewer } from './viewer.ts';

/** Browser tabs share one cookie, so a tab left open may be speaking for an account that is no longer signed in. */
function requireNamedAccount(request: FastifyRequest, viewer: Viewer | null): Viewer | null {
  const named = request.headers[ACCOUNT_HEADER] ?? (request.query as Record<string, unknown>)[ACCOUNT_PARAM];
  if (viewer && named !== undefined && named !== viewer.userId) throw new AppError('unauthenticated');
  return viewer;
}

/** Refuses to add a route that declares no access, and applies each route's rule before its body is read. */
export function guardRoutes(
  app: FastifyInstance,
  { db, config, limiter }: Pick<Services, 'db' | 'config' | 'limiter'>,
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
      findViewer: async () => requireNamedAccount(request, await authenticate(request.headers)),
      params: request.params,
      db,
      limiter,
    });
  });
}
