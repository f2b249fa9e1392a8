import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { SIGN_IN_LIMITS } from './features/accounts/limits.ts';
import { BATCHES_PER_ADDRESS } from './features/telemetry/routes.ts';
import { DAY_S, defineJob, onJob, onSchedule, peerKey, transact } from './infra/index.ts';
import { createClient, createOutbox, openSocket, startTestServer } from './testing/index.ts';
import { TEST_S3 } from './testing/storage.ts';

const countJob = defineJob('test.count', z.number());
const [count, daily] = [vi.fn(async () => {}), vi.fn(async () => {})];
const shared = {
  features: [{ workers: () => [onJob(countJob, count), onSchedule('test.daily', DAY_S, daily)] }],
  providers: createOutbox().providers,
};
const env = { SECRET: randomUUID(), TRUST_PROXY: '127.0.0.1', METRICS_PORT: '0', ...TEST_S3 };
const one = await startTestServer({ ...shared, env });
// With a bucket, the two have no folder in common.
const twinEnv = { ...one.env, ...(TEST_S3 && { DATA_DIR: `${one.env.DATA_DIR}/other` }) };
const two = await startTestServer({ ...shared, env: twinEnv, clock: one.clock });
afterAll(() => two.close().finally(one.close));

const onTwo = (user) => createClient(two.url, user.headers);

test('a sign-in made on one server works on the other, until it is ended on either', async () => {
  const account = { email: 'ana@example.com', password: 'a long enough password', transport: 'bearer' };
  await one.signedOut.post('/api/auth/sign-up', account);
  const { token, me } = await two.signedOut.post('/api/auth/sign-in', account);
  const headers = { authorization: `Bearer ${token}` };
  expect(await createClient(one.url, headers).get('/api/me')).toMatchObject({ id: me.id });
  const { closed } = await openSocket(one.url, headers);

  await createClient(two.url, headers).post('/api/auth/sign-out');

  expect(await closed).toBe(4401);
  await expect(createClient(one.url, headers).get('/api/me')).rejects.toMatchObject({ status: 401 });
});

test('both count towards one limit', async () => {
  const guess = { email: 'ben@example.com', password: 'a wrong guess', transport: 'bearer' };
  const limit = SIGN_IN_LIMITS.attemptsByEmail;
  for (let used = 1; used < limit.max; used++) await two.services.limiter.consume(limit, guess.email);

  expect((await one.signedOut.request('POST', '/api/auth/sign-in', guess)).status).not.toBe(429);
  expect((await two.signedOut.request('POST', '/api/auth/sign-in', guess)).status).toBe(429);
});

test('a limit by address counts the /64 that the proxy saw, whatever the client claims', async () => {
  for (let used = 0; used < BATCHES_PER_ADDRESS.max; used++) {
    await one.services.limiter.consume(BATCHES_PER_ADDRESS, peerKey('2001:db8:1:2::1'));
  }
  const batch = { platform: 'web', appVersion: '1', entries: [{ kind: 'event', name: 'opened' }] };
  const statusFrom = async (addresses) =>
    (await two.signedOut.request('POST', '/api/telemetry', batch, { 'x-forwarded-for': addresses })).status;

  expect(await statusFrom('203.0.113.7, 2001:db8:1:2::ffff')).toBe(429);
  expect(await statusFrom('2001:db8:1:3::1')).toBe(204);
});

test('a photo sent to one is served by the other', async () => {
  const ana = await one.signUp();
  const path = `/media/${ana.id}/${await ana.uploadPhoto()}.jpg?size=small`;
  expect(await onTwo(ana).get(path)).toEqual(await ana.get(path));
});

test('each job and each schedule runs on one of them', async () => {
  const numbers = Array.from({ length: 20 }, (_, index) => index);
  for (const number of numbers) await transact(one.db, (tx) => one.services.jobs.enqueue(tx, countJob, number));
  await Promise.all([one, two].map(({ services }) => services.jobs.enqueueSchedules()));

  await Promise.all([one.runJobs(), two.runJobs()]);

  expect(count.mock.calls.flat().sort((a, b) => a - b)).toEqual(numbers);
  expect(daily).toHaveBeenCalledOnce();
});

test('a hint reaches a socket on the other, and still does after the listeners were cut', async () => {
  const [ana, ben, cai] = [await one.signUp(), await one.signUp(), await one.signUp()];
  const before = await ana.openSocket();
  await onTwo(ben).post(`/api/people/${ana.id}/friend-request`);
  await expect.poll(() => before.hints).not.toEqual([]);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'scuba-social live' and datname = current_database()`.execute(one.db);
  expect(await before.closed).toBe(1012);

  const after = await ana.openSocket();
  await onTwo(cai).post(`/api/people/${ana.id}/friend-request`);
  await expect.poll(() => after.hints).not.toEqual([]);
});

test('gives metrics by route pattern, on their own port only', async () => {
  const ana = await one.signUp();
  await ana.get(`/api/people/${ana.id}`);

  const metrics = await (await fetch(`${one.metricsUrl}/metrics`)).text();

  expect(metrics).toContain('_count{method="GET",route="/api/people/:id",status="200"} 1');
  expect(metrics).toMatch(/^scuba_jobs\{state="failed"\} 0$/m);
  expect(metrics).not.toContain(ana.id);
  expect((await one.signedOut.request('GET', '/metrics')).status).toBe(404);
});

test('one that is stopping says that it is not ready, and serves on while the load balancer turns away', async () => {
  const leaving = await startTestServer({ env: { ...one.env, SHUTDOWN_DELAY_S: '5', LOG_LEVEL: 'silent' } });
  const closing = leaving.close();
  onTestFinished(() => closing);

  const paths = ['/api/health', '/api/health/live', '/api/settings'];
  const answers = await Promise.all(paths.map((path) => leaving.signedOut.request('GET', path)));

  expect(answers.map(({ status }) => status)).toEqual([503, 200, 200]);
});
