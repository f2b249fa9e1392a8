import { assemble } from './assemble.ts';
import { createLog, readSettings } from './infra/index.ts';

/** What `/api/openapi.json` serves, made without a database or a port. */
export async function openApiDocument(): Promise<object> {
  const unused = {
    databaseUrl: 'postgres://unused.invalid',
    publicUrl: 'http://localhost',
    secret: crypto.randomUUID(),
  };
  const { app } = await assemble({ ...readSettings({}), ...unused }, createLog('silent'));
  const document = app.swagger();
  await app.close();
  return document;
}
