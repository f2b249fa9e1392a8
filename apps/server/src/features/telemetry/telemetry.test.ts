import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { BATCHES_PER_ADDRESS } from './routes.ts';
import { MAX_ENTRIES } from './service.ts';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => sql`truncate telemetry, rate_limits`.execute(server.db));

const crash = { kind: 'crash', message: 'x is undefined', stack: 'at DiveList' };
const opened = { kind: 'event', name: 'log.opened', properties: { dive_count: 29 } };
const batch = (...entries) => ({ platform: 'ios', appVersion: '0.1.0', entries });
const send = (...entries) => server.signedOut.post('/api/telemetry', batch(...entries));
const stored = async () =>
  (await server.db.selectFrom('telemetry').select('entry').orderBy('id').execute()).map((row) => row.entry);

test('records crashes and events from a signed-out app, and keeps them for 30 days', async () => {
  await send(crash, opened);
  expect(await stored()).toEqual([crash, opened]);

  server.clock.advance({ days: 29 });
  await send(opened);
  server.clock.advance({ days: 2 });
  await server.runSchedule('telemetry.sweep');
  expect(await stored()).toEqual([opened]);
});

test('refuses an oversized batch or entry', async () => {
  await expect(send(...Array(21).fill(opened))).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(send({ ...crash, stack: 'a'.repeat(8001) })).rejects.toMatchObject({ code: 'invalid_input' });
  expect(await stored()).toEqual([]);
});

test('drops the oldest entries when the table is full', async () => {
  await send(crash, opened);
  await sql`select setval('telemetry_id_seq', max(id) + ${MAX_ENTRIES - 2}) from telemetry`.execute(server.db);
  await send(opened);
  expect(await stored()).toEqual([opened, opened]);
});

test('limits each address, and believes a forwarded one only from a stated proxy', async () => {
  const proxied = await startTestServer({ env: { ...server.env, TRUST_PROXY: '127.0.0.1' }, clock: server.clock });
  const forwardedTo = async ({ signedOut }) =>
    (await signedOut.request('POST', '/api/telemetry', batch(opened), { 'x-forwarded-for': '203.0.113.7' })).status;
  await send(opened);
  await server.db.updateTable('rateLimits').set({ uses: BATCHES_PER_ADDRESS.max }).execute();

  const statuses = [await forwardedTo(server), await forwardedTo(proxied)];
  await proxied.close();
  expect(statuses).toEqual([429, 204]);
});
