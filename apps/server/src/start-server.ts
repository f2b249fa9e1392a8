import { type AssemblyOptions, assemble } from './assemble.ts';
import { bindPort } from './http/port.ts';
import { startEmbeddedDatabase } from './infra/embedded-database/index.ts';
import { createLog, type Environment, type Log, loadSecret, readSettings, type Services } from './infra/index.ts';

export interface ServerOverrides extends AssemblyOptions {
  log?: Log;
  /** With `manual`, jobs are enqueued, but run only when the caller runs them. */
  jobs?: 'background' | 'manual';
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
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

  let { databaseUrl } = settings;
  if (databaseUrl === undefined) {
    const database = await startEmbeddedDatabase({ dataDir, log });
    stops.push(() => database.stop());
    databaseUrl = database.url;
  }

  const secret = settings.secret ?? (await loadSecret(dataDir));
  const config = { ...settings, databaseUrl, secret, publicUrl: settings.publicUrl ?? port.url };
  const { app, services, notices, prepareDatabase } = await assemble(config, log, overrides, () => port.server);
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
  return { url: port.url, services };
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
