import type { FastifyInstance, FastifyServerFactory } from 'fastify';
import { sql } from 'kysely';
import type { Feature } from './feature.ts';
import { createAuthenticator } from './features/accounts/index.ts';
import { buildApp } from './http/app.ts';
import {
  type Config,
  createServices,
  HOUR_S,
  type Log,
  migrate,
  type NoticeChannel,
  onSchedule,
  rateLimitMigrations,
  type ServiceOverrides,
  type Services,
  StartupError,
} from './infra/index.ts';
import { createMediaFeature } from './media/index.ts';
import { features as registered } from './registry.ts';

export interface AssemblyOptions extends ServiceOverrides {
  /** Added to those of the registry. */
  features?: Feature[];
}

export interface Assembly {
  app: FastifyInstance;
  services: Services;
  notices: NoticeChannel;
  /** Migrates the database and loads what ships with the product. */
  prepareDatabase(): Promise<void>;
}

const housekeeping: Feature = {
  migrations: rateLimitMigrations,
  workers: ({ limiter }) => [onSchedule('rate-limits.sweep', HOUR_S, () => limiter.sweep())],
};

/** Wires the features to the services, and connects to nothing. */
export async function assemble(
  config: Config,
  log: Log,
  options: AssemblyOptions = {},
  serverFactory?: FastifyServerFactory,
): Promise<Assembly> {
  const { services, notices } = createServices(config, log, options);
  const declared = [...registered, ...(options.features ?? [])];
  const media = createMediaFeature(declared.flatMap((feature) => feature.photoParents ?? []));
  const features = [housekeeping, media, ...declared];
  for (const feature of features) {
    for (const worker of feature.workers?.(services) ?? []) services.jobs.register(worker);
    if (feature.listeners) services.events.subscribe(feature.listeners(services));
  }
  const app = await buildApp({
    services,
    notices,
    features,
    authenticate: createAuthenticator(services),
    serverFactory,
  });
  const migrations = Object.assign({}, ...features.map((feature) => feature.migrations));
  async function prepareDatabase(): Promise<void> {
    await sql`select 1`.execute(services.db).catch((cause: NodeJS.ErrnoException) => {
      throw new StartupError(`Cannot connect to the database: ${cause.message || cause.code}`, { cause });
    });
    await migrate(services.db, migrations);
    for (const feature of features) await feature.prepare?.(services);
  }
  return { app, services, notices, prepareDatabase };
}
