import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';

const features = [{ flags: ['kelp', 'coral'] }];
const server = await startTestServer({ features, env: { FLAGS_OFF: 'coral' } });
afterAll(server.close);

test('a flag is on unless it is switched off', async () => {
  expect(await server.signedOut.get('/api/settings')).toMatchObject({
    flags: { kelp: true, coral: false },
    demo: false,
    demoAccounts: [],
  });
});

test('does not start with a misspelt flag', async () => {
  await expect(startTestServer({ features, env: { ...server.env, FLAGS_OFF: 'kelp, corral' } })).rejects.toThrow(
    'FLAGS_OFF: there is no flag named corral',
  );
});
