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
import type { NoticeChannel, Services } from '../infra/index.ts';
import { contentPolicy } from './content-policy.ts';
import { sendError } from './errors.ts';
import { addHealthRoutes } from './health.ts';
import { acceptSockets, addLiveRoute } from './live-socket.ts';
import type { Metrics } from './metrics.ts';
import { addSettingsRoute } from './settings.ts';
import { serveWebApp } from './web-app.ts';

/** What only a server that listens has. */
export interface Hosting {
  serverFactory?: FastifyServerFactory;
  metrics?: Metrics | undefined;
  /** Aborted when the server begins to stop. */
  stopping?: AbortSignal;
}

export interface AppParts extends Hosting {
  services: Services;
  notices: NoticeChannel;
  features: Feature[];
  authenticate: Authenticator;
}

/** Everything that answers HTTP. Building it reaches no database. */
export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { services, notices, features, authenticate, serverFactory, metrics, stopping } = parts;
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
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async (req, { statusCode, elapsedTime }) => {
      req.log.debug({ req, statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    });
  }
  metrics?.observe(app, services);
  await acceptSockets(app);
  guardRoutes(app, services, authenticate);

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Scuba Diving Social', version: '1' } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/api/openapi.json', { config: { access: anyone }, schema: { hide: true } }, async () => app.swagger());
  addHealthRoutes(createApi(app), db, stopping);
  addSettingsRoute(
    createApi(app),
    config,
    features.flatMap((feature) => feature.flags ?? []),
  );
  addLiveRoute(app, notices, authenticate);
  for (const feature of features) await app.register(async (scope) => feature.routes?.(createApi(scope), services));
  const { webDir } = config;
  if (webDir) await app.register((scope) => serveWebApp(scope, webDir, contentPolicy(config)));
  await app.ready();
  return app;
}
