import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@scuba-social/server';
import { createClient } from '@scuba-social/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { LOCAL_PROVIDERS } from '../support/local-providers.ts';
import { DEMO_PASSWORD, emailOf } from './cast.ts';
import { seedDemo } from './seed.ts';

test('every seed step is accepted by the API, and the printed account signs in', { timeout: 300_000 }, async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'scuba-demo-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true, force: true }));
  const env = { ...LOCAL_PROVIDERS, DEMO: '1', PORT: '0', LOG_LEVEL: 'error', DATA_DIR };

  await seedDemo(env);

  const server = await startServer(env);
  onTestFinished(server.close);
  const { me } = await createClient(server.url).post('/api/auth/sign-in', {
    email: emailOf('marina'),
    password: DEMO_PASSWORD,
  });
  expect(me).toMatchObject({ displayName: 'Marina Manta', onboarded: true, avatarPhotoId: expect.any(String) });
});
