import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Feature } from './feature.ts';
import { createAuthenticator } from './features/accounts/index.ts';
import { moderationOf } from './features/moderation/index.ts';
import { buildApp, type Hosting } from './http/app.ts';
import {
  type Config,
  createServices,
  HOUR_S,
  type Log,
  type Migrations,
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
import { accountWorkflowsOf } from './workflows/account/index.ts';

export interface AssemblyOptions extends ServiceOverrides {
  /** Added to those of the registry. */
  features?: Feature[];
}

export interface Assembly {
  app: FastifyInstance;
  services: Services;
  notices: NoticeChannel;
  migrations: Migrations;
  /** Migrates the database and loads what ships with the product. */
  prepareDatabase(): Promise<void>;
}

const housekeeping: Feature = {
  migrations: rateLimitMigrations,
  workers: ({ limiter }) => [onSchedule('rate-limits.sweep', HOUR_S, () => limiter.sweep())],
};

/** The registry, and the features that are built from what the others declare. */
export function allFeatures(extra: Feature[] = []): Feature[] {
  const declared = [...registered, ...extra];
  const moderated = [...declared, moderationOf(declared)];
  const media = createMediaFeature(moderated.flatMap((feature) => feature.photoParents ?? []));
  const stored = [housekeeping, media, ...moderated];
  return [...stored, accountWorkflowsOf(stored)];
}

/** Wires the features to the services, and connects to nothing. */
export async function assemble(
  config: Config,
  log: Log,
  options: AssemblyOptions = {},
  hosting: Hosting = {},
): Promise<Assembly> {
  const { services, notices } = createServices(config, log, options);
  const features = allFeatures(options.features);
  for (const feature of features) {
    for (const worker of feature.workers?.(services) ?? []) services.jobs.register(worker);
    if (feature.listeners) services.events.subscribe(feature.listeners(services));
  }
  const app = await buildApp({
    services,
    notices,
    features,
    authenticate: createAuthenticator(services),
    ...hosting,
  });
  const migrations = Object.assign({}, ...features.map((feature) => feature.migrations));
  async function prepareDatabase(): Promise<void> {
    await sql`select 1`.execute(services.db).catch((cause: NodeJS.ErrnoException) => {
      throw new StartupError(`Cannot connect to the database: ${cause.message || cause.code}`, { cause });
    });
    await migrate(services.db, migrations);
    for (const feature of features) await feature.prepare?.(services);
  }
  return { app, services, notices, migrations, prepareDatabase };
}
