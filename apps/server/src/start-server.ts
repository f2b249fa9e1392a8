import { setTimeout } from 'node:timers/promises';
import { type AssemblyOptions, assemble } from './assemble.ts';
import type { Metrics } from './http/metrics.ts';
import { bindPort } from './http/port.ts';
import { startEmbeddedDatabase } from './infra/embedded-database/index.ts';
import {
  createLog,
  type Environment,
  type Log,
  loadSecret,
  readSettings,
  type Services,
  type Settings,
} from './infra/index.ts';

export interface ServerOverrides extends AssemblyOptions {
  log?: Log;
  /** With `manual`, jobs are enqueued, but run only when the caller runs them. */
  jobs?: 'background' | 'manual';
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  /** Where it serves `/metrics`, if it does. */
  metricsUrl: string | undefined;
  services: Services;
  /** Finishes the requests and jobs under way, then stops everything that was started. */
  close(): Promise<void>;
}

type Stop = () => Promise<unknown>;

/** Runs every stop, last first, even if one fails. */
async function unwind(stops: Stop[]): Promise<void> {
  const stop = stops.pop();
  if (stop) await stop().finally(() => unwind(stops));
}

async function serveMetrics(
  { metricsHost, metricsPort }: Settings,
  stops: Stop[],
): Promise<(Metrics & { url: string }) | undefined> {
  if (metricsPort === undefined) return undefined;
  const port = await bindPort(metricsHost, metricsPort, 'METRICS_');
  stops.push(port.close);
  const metrics = (await import('./http/metrics.ts')).createMetrics();
  port.serve(metrics.listener);
  return { ...metrics, url: port.url };
}

async function start(
  env: Environment,
  overrides: ServerOverrides,
  stops: Stop[],
): Promise<Omit<RunningServer, 'close'>> {
  const settings = readSettings(env);
  const { dataDir } = settings;
  const log = overrides.log ?? createLog(settings.logLevel);

  // First, because a taken port is the likeliest failure and the cheapest to find.
  const port = await bindPort(settings.host, settings.port);
  stops.push(port.close);

  const metrics = await serveMetrics(settings, stops);

  let { databaseUrl } = settings;
  if (databaseUrl === undefined) {
    const database = await startEmbeddedDatabase({ dataDir, log });
    stops.push(() => database.stop());
    databaseUrl = database.url;
  }

  const secret = settings.secret ?? (await loadSecret(dataDir));
  const config = { ...settings, databaseUrl, secret, publicUrl: settings.publicUrl ?? port.url };
  const stopping = new AbortController();
  const hosting = { serverFactory: () => port.server, metrics, stopping: stopping.signal };
  const { app, services, notices, prepareDatabase } = await assemble(config, log, overrides, hosting);
  const { pool, jobs } = services;
  stops.push(() => pool.end());

  await prepareDatabase();
  await notices.open();
  stops.push(() => notices.close());
  await jobs.open();
  stops.push(() => jobs.close());
  if (overrides.jobs !== 'manual') jobs.startWorking();

  port.serve((request, response) => app.routing(request, response));
  stops.push(() => Promise.all([port.close(), app.close()]));
  stops.push(async () => {
    // Still serving, but no longer ready, so that a load balancer turns away first.
    stopping.abort();
    if (settings.shutdownDelayS > 0) await setTimeout(settings.shutdownDelayS * 1000);
  });
  return { url: port.url, metricsUrl: metrics?.url, services };
}

/** Resolves when the server is ready. If it cannot start, it leaves nothing running. */
export async function startServer(env: Environment, overrides: ServerOverrides = {}): Promise<RunningServer> {
  const stops: Stop[] = [];
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    closing ??= unwind(stops);
    return closing;
  };
  try {
    return { ...(await start(env, overrides, stops)), close };
  } catch (error) {
    await close();
    throw error;
  }
}
