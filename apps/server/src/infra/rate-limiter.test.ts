import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const { limiter } = server.services;
const limit = { name: 'codes', max: 3, windowS: 60 };

async function admitted(attempts, key, which = limit) {
  const results = await Promise.allSettled(Array.from({ length: attempts }, () => limiter.consume(which, key)));
  for (const { reason } of results) if (reason) expect(reason.code).toBe('rate_limited');
  return results.filter((result) => result.status === 'fulfilled').length;
}

test('admits exactly the limit of simultaneous attempts, for each key and limit', async () => {
  expect(await admitted(20, 'ana')).toBe(3);
  expect(await admitted(20, 'ben')).toBe(3);
  expect(await admitted(20, 'ana', { ...limit, name: 'other' })).toBe(3);
});

test('opens again when the window ends, which refused attempts do not put off, or on a reset', async () => {
  await admitted(3, 'cai');
  server.clock.advance({ seconds: 59 });
  expect(await admitted(1, 'cai')).toBe(0);
  server.clock.advance({ seconds: 1 });
  expect(await admitted(4, 'cai')).toBe(3);
  await limiter.reset(limit, 'cai');
  expect(await admitted(1, 'cai')).toBe(1);
});

test('stores no key in clear, and sweeps windows that have ended', async () => {
  server.clock.advance({ seconds: 60 });
  await admitted(1, '+15550100');
  await server.runSchedule('rate-limits.sweep');

  const rows = await server.db.selectFrom('rateLimits').selectAll().execute();
  expect(rows).toEqual([expect.objectContaining({ key: expect.not.stringContaining('15550100'), uses: 1 })]);
});
