import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@scuba-social/server';
import { createClient } from '@scuba-social/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { seedDemo } from './seed.ts';
import { demoSettings } from './settings.ts';

test('every seed step is accepted by the API, and each offered account signs in', { timeout: 300_000 }, async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'scuba-demo-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true, force: true }));
  const env = { ...demoSettings({ PORT: '0' }), DATA_DIR };

  await seedDemo(env);

  const server = await startServer(env);
  onTestFinished(server.close);
  const visitor = createClient(server.url);
  const { demoAccounts } = await visitor.get('/api/settings');
  expect(demoAccounts).not.toEqual([]);
  for (const { email, password, displayName } of demoAccounts) {
    const { me } = await visitor.post('/api/auth/sign-in', { email, password });
    expect(me).toMatchObject({ displayName, onboarded: true, avatarPhotoId: expect.any(String) });
  }
});
