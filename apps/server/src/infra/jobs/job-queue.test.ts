import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../testing/index.ts';
import { DAY_S, defineJob, onJob, onSchedule, secondsFromNow, transact } from '../index.ts';

const greetJob = defineJob('test.greet', z.object({ first_name: z.string() }));
const greet = vi.fn();
const daily = vi.fn();
const feature = {
  workers: () => [onJob(greetJob, greet), onSchedule('test.daily', DAY_S, daily)],
  listeners: ({ jobs }) => ({
    async 'test.arrived'(tx, event) {
      if (event.first_name === '') throw new Error('nameless');
      await jobs.enqueue(tx, greetJob, event);
    },
  }),
};
const server = await startTestServer({ features: [feature], env: { LOG_LEVEL: 'silent' } });
afterAll(server.close);
beforeEach(() => vi.resetAllMocks());
const { db, jobs, events, clock } = server.services;
const ana = { first_name: 'Ana' };

test("a listener's job commits with the event, and runs once", async () => {
  await transact(db, (tx) => events.emit(tx, 'test.arrived', ana));
  await server.runJobs();
  await server.runJobs();
  expect(greet).toHaveBeenCalledExactlyOnceWith(ana);
});

test('a listener that fails rolls back the transaction, with its jobs', async () => {
  const failing = transact(db, async (tx) => {
    await jobs.enqueue(tx, greetJob, ana);
    await events.emit(tx, 'test.arrived', { first_name: '' });
  });
  await expect(failing).rejects.toThrow('nameless');
  await server.runJobs();
  expect(greet).not.toHaveBeenCalled();
});

test('a job waits for its time', async () => {
  await transact(db, (tx) => jobs.enqueue(tx, greetJob, ana, { runAt: secondsFromNow(clock, DAY_S) }));
  server.clock.advance({ hours: 23 });
  await server.runJobs();
  expect(greet).not.toHaveBeenCalled();
  server.clock.advance({ hours: 1 });
  await server.runJobs();
  expect(greet).toHaveBeenCalledOnce();
});

test('a job that fails is tried again', async () => {
  greet.mockRejectedValueOnce(new Error('provider down'));
  await transact(db, (tx) => jobs.enqueue(tx, greetJob, ana));
  await expect(server.runJobs()).rejects.toThrow('provider down');
  await server.runJobs();
  expect(greet).toHaveBeenCalledTimes(2);
});

test('two servers work in the background, and share out jobs and schedules', async () => {
  const start = () => startTestServer({ features: [feature], env: server.env, jobs: 'background' });
  const today = () => new Date().getUTCDate();
  const startedOn = today();
  const workers = await Promise.all([start(), start()]);
  const stop = () => Promise.all(workers.map((worker) => worker.close()));
  onTestFinished(stop);
  const names = Array.from({ length: 20 }, (_, index) => String(index));

  await transact(db, async (tx) => {
    for (const name of names) await workers[0].services.jobs.enqueue(tx, greetJob, { first_name: name });
  });
  await expect.poll(() => greet.mock.calls.length >= names.length && daily.mock.calls.length > 0).toBe(true);
  await stop();
  await server.runJobs();

  expect(greet.mock.calls.map(([job]) => job.first_name).sort()).toEqual(names.toSorted());
  // At midnight a new period begins.
  expect(daily.mock.calls.length).toBeLessThanOrEqual(today() === startedOn ? 1 : 2);
});
