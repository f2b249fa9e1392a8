import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

test('is healthy once started', async () => {
  expect(await server.signedOut.get('/api/health')).toEqual({ status: 'ok' });
});
