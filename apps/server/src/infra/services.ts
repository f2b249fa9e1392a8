import type pg from 'pg';
import { type Clock, systemClock } from './clock.ts';
import type { Config } from './config/index.ts';
import { createDb, createPool, type Db } from './database/index.ts';
import { EventBus } from './events.ts';
import { JobQueue } from './jobs/index.ts';
import { createLive, type Live, NoticeChannel } from './live/index.ts';
import type { Log } from './log.ts';
import { createProviders, type Providers } from './providers/index.ts';
import { createRateLimiter, type RateLimiter } from './rate-limiter.ts';

/** What a feature is given. It hands each of its functions only the parts that the function needs. */
export interface Services {
  config: Config;
  log: Log;
  clock: Clock;
  db: Db;
  /** The connections behind `db`, for a library that brings its own query builder. */
  pool: pg.Pool;
  events: EventBus;
  jobs: JobQueue;
  live: Live;
  limiter: RateLimiter;
  providers: Providers;
}

export interface ServiceOverrides {
  clock?: Clock;
  providers?: Partial<Providers>;
}

/** Connects to nothing yet. */
export function createServices(
  config: Config,
  log: Log,
  overrides: ServiceOverrides = {},
): { services: Services; notices: NoticeChannel } {
  const clock = overrides.clock ?? systemClock;
  const pool = createPool(config.databaseUrl, config.databasePoolSize, log);
  const db = createDb(pool);
  const notices = new NoticeChannel(config.databaseUrl, log);
  const services = {
    config,
    log,
    clock,
    db,
    pool,
    events: new EventBus(),
    jobs: new JobQueue(pool, clock, log),
    live: createLive(notices),
    limiter: createRateLimiter(db, clock, config.secret),
    providers: { ...createProviders(config, clock), ...overrides.providers },
  };
  return { services, notices };
}
