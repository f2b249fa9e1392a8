import { assemble } from './assemble.ts';
import { reachEmbeddedDatabase } from './infra/embedded-database/index.ts';
import { createLog, type Environment, loadSecret, readSettings, type Services } from './infra/index.ts';

/** For commands: works on a server's database, whether or not that server is running. It sends no hints and runs no jobs. */
export async function withServices<Result>(
  env: Environment,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(env);
  const { dataDir, host, port } = settings;
  const log = createLog('error');
  const database = settings.databaseUrl
    ? { url: settings.databaseUrl, stop: async (): Promise<void> => {} }
    : await reachEmbeddedDatabase({ dataDir, log });
  try {
    const secret = settings.secret ?? (await loadSecret(dataDir));
    const publicUrl = settings.publicUrl ?? `http://${host}:${port}`;
    const { services, prepareDatabase } = await assemble(
      { ...settings, databaseUrl: database.url, secret, publicUrl },
      log,
    );
    try {
      await prepareDatabase();
      return await work(services);
    } finally {
      await services.pool.end();
    }
  } finally {
    await database.stop();
  }
}
