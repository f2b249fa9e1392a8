import { type Assembly, assemble } from './assemble.ts';
import { reachEmbeddedDatabase } from './infra/embedded-database/index.ts';
import { createLog, type Environment, loadSecret, readSettings, type Services } from './infra/index.ts';

/** Reaches a server's database, whether or not that server is running, and leaves it as it finds it. */
export async function withAssembly<Result>(
  env: Environment,
  work: (assembly: Assembly) => Promise<Result>,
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
    const assembly = await assemble({ ...settings, databaseUrl: database.url, secret, publicUrl }, log);
    try {
      return await work(assembly);
    } finally {
      await assembly.services.pool.end();
    }
  } finally {
    await database.stop();
  }
}

/** For commands: works on a server's database, migrated. It sends no hints and runs no jobs. */
export function withServices<Result>(env: Environment, work: (services: Services) => Promise<Result>): Promise<Result> {
  return withAssembly(env, async ({ services, prepareDatabase }) => {
    await prepareDatabase();
    return work(services);
  });
}
