import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { anyone } from './access/index.ts';
import { openApiDocument, StartupError, startServer } from './index.ts';
import { createClient, startTestServer } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

test('is healthy once started', async () => {
  expect(await server.signedOut.get('/api/health')).toEqual({ status: 'ok' });
});

test('serves the OpenAPI document that is made without a database', async () => {
  expect(await server.signedOut.get('/api/openapi.json')).toEqual(await openApiDocument());
});

test('names a port that is taken', async () => {
  const { port } = new URL(server.url);
  await expect(startServer({ ...server.env, PORT: port })).rejects.toEqual(
    new StartupError(`Port ${port} is already in use. Stop what is using it, or set PORT to another.`),
  );
});

test('says why it cannot use the database', async () => {
  const env = { ...server.env, DATABASE_URL: server.env.DATABASE_URL.replace('/test_', '/missing_') };
  await expect(startServer(env)).rejects.toThrow(/^Cannot connect to the database: .*does not exist/);
});

test('runs its own database, and keeps its data and secret over a restart', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'scuba-restart-'));
  onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
  const env = { PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'error' };
  const report = { platform: 'web', appVersion: '1', entries: [{ kind: 'event', name: 'opened' }] };

  const first = await startServer(env);
  await createClient(first.url).post('/api/telemetry', report).finally(first.close);
  const second = await startServer(env);
  onTestFinished(second.close);

  expect(await second.services.db.selectFrom('telemetry').select('entry').execute()).toEqual([
    { entry: report.entries[0] },
  ]);
  expect(second.services.config.secret).toBe(first.services.config.secret);
});

test('finishes a request under way before it closes', async () => {
  let closing: Promise<void> | undefined;
  const routes = (api, { db }) =>
    api.post('/last', { access: anyone }, async () => {
      closing = stopping.close();
      await db.selectFrom('users').select('id').execute();
      await db.selectFrom('users').select('id').execute();
    });
  const stopping = await startTestServer({ env: server.env, features: [{ routes }] });

  expect((await stopping.signedOut.request('POST', '/api/last')).status).toBe(204);
  await closing;
});
