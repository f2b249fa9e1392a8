import swagger from '@fastify/swagger';
import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerFactory,
  LogController,
} from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { type Authenticator, anyone, createApi, guardRoutes } from '../access/index.ts';
import type { Feature } from '../feature.ts';
import type { Services } from '../infra/index.ts';
import { sendError } from './errors.ts';
import { addHealthRoute } from './health.ts';
import { serveWebApp } from './web-app.ts';

export interface AppParts {
  services: Services;
  features: Feature[];
  authenticate: Authenticator;
  serverFactory?: FastifyServerFactory;
}

/** Everything that answers HTTP. Building it reaches no database. */
export async function buildApp({
  services,
  features,
  authenticate,
  serverFactory,
}: AppParts): Promise<FastifyInstance> {
  const { config, log, db } = services;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendError,
    return503OnClosing: false,
    // A start on a busy machine is slow, not broken.
    pluginTimeout: 0,
    serverFactory,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new AppError('not_found'), request, reply));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async (req, { statusCode, elapsedTime }) => {
      req.log.debug({ req, statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    });
  }
  guardRoutes(app, services, authenticate);

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Scuba Diving Social', version: '1' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/api/openapi.json', { config: { access: anyone }, schema: { hide: true } }, async () => app.swagger());
  addHealthRoute(createApi(app), db);
  for (const feature of features) await app.register(async (scope) => feature.routes?.(createApi(scope), services));
  if (config.webDir) await serveWebApp(app, config.webDir);
  await app.ready();
  return app;
}
