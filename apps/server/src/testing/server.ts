import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newToken } from '@scuba-social/core/common';
import { createTestAccount, type TestAccountOptions } from '../features/accounts/testing/index.ts';
import type { Environment } from '../infra/index.ts';
import { type ServerOverrides, startServer } from '../start-server.ts';
import { createClient } from './client.ts';
import { createTestClock, type TestClock } from './clock.ts';
import { createTestDatabase } from './database.ts';
import { runDueJobs, runSchedule } from './jobs.ts';
import { blankPhoto } from './photo.ts';
import { openSocket } from './socket.ts';

export interface TestServerOptions extends ServerOverrides {
  /** Give another test server's `env` to run a second server on the same database and files. */
  env?: Environment;
  clock?: TestClock;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;

/** The real server on a free port, with a database of its own, a clock that stands still, and jobs run on request. */
export async function startTestServer({ env: given, clock = createTestClock(), ...overrides }: TestServerOptions = {}) {
  const database = given?.DATABASE_URL ? undefined : await createTestDatabase();
  const dataDir = given?.DATA_DIR ? undefined : await mkdtemp(join(tmpdir(), 'scuba-server-'));
  const env = { PORT: '0', LOG_LEVEL: 'error', DATABASE_URL: database?.url, DATA_DIR: dataDir, ...given };
  async function cleanUp() {
    await database?.drop();
    if (dataDir) await rm(dataDir, { recursive: true, force: true });
  }
  const { url, metricsUrl, services, close } = await startServer(env, { jobs: 'manual', clock, ...overrides }).catch(
    async (error) => {
      await cleanUp();
      throw error;
    },
  );

  return {
    url,
    metricsUrl,
    env,
    clock,
    services,
    db: services.db,
    signedOut: createClient(url),
    async signUp(options: TestAccountOptions = {}) {
      const account = await createTestAccount(services, options);
      const client = createClient(url, { authorization: `Bearer ${account.token}` });
      return {
        ...account,
        ...client,
        openSocket: () => openSocket(url, client.headers),
        /** Gives the new photo's id. */
        async uploadPhoto(id = newToken()): Promise<string> {
          await client.put(`/api/media/${id}`, await blankPhoto().jpeg().toBuffer());
          return id;
        },
      };
    },
    runJobs: () => runDueJobs(services),
    runSchedule: (name: string) => runSchedule(services, name),
    close: () => close().finally(cleanUp),
  };
}
