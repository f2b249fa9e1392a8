import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startEmbeddedDatabase } from '../infra/embedded-database/index.ts';
import { createLog } from '../infra/index.ts';
import { startServer } from '../start-server.ts';
import { createTestDatabase, TEMPLATE } from './database.ts';

/** Starts one PostgreSQL for the whole run, with a migrated database that each test server copies. */
export default async function setup(): Promise<() => Promise<void>> {
  const dataDir = await mkdtemp(join(tmpdir(), 'scuba-test-'));
  // Under root, PostgreSQL runs as another user, who must be able to reach its folder.
  await chmod(dataDir, 0o711);
  const cluster = await startEmbeddedDatabase({ dataDir, log: createLog('error'), throwaway: true });
  const teardown = async (): Promise<void> => {
    await cluster.stop();
    await rm(dataDir, { recursive: true, force: true });
  };
  try {
    process.env.TEST_DATABASE_URL = cluster.url;
    const { url } = await createTestDatabase({ name: TEMPLATE, template: 'template0' });
    const env = { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: url, LOG_LEVEL: 'error' };
    await (await startServer(env, { jobs: 'manual' })).close();
  } catch (error) {
    await teardown();
    throw error;
  }
  return teardown;
}
