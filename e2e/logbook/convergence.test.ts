import { newId, wallClockAt } from '@scuba-social/core/common';
import { findBlockingProblem, makeProfile } from '@scuba-social/core/logbook';
import { aDive, someSamples } from '@scuba-social/core/logbook/testing';
import { startTestServer } from '@scuba-social/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { type Device, openDevice } from './device.ts';

const server = await startTestServer();
afterAll(() => server.close());

const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, 2 * DAY_MS, -400 * DAY_MS];
const RUNS = Number(process.env.SYNC_RUNS ?? 20);

const change = fc.oneof(
  fc.record({ notes: fc.string() }),
  fc.record({ maxDepthM: fc.option(fc.integer({ min: 1, max: 40 })) }),
  fc.record({ avgDepthM: fc.integer({ min: 1, max: 30 }) }),
  fc.record({ startAt: fc.constantFrom('2024-01-01T09:00:00', '2024-01-01T00:00:00', '2025-06-01T10:00:00') }),
  fc.record({ visibility: fc.constantFrom('private', 'friends', 'public') }),
  fc.record({ draft: fc.boolean() }),
  fc.record({ tags: fc.subarray(['boat', 'night']) }),
);
const target = { device: fc.nat(2), dive: fc.nat(3) };
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ ...target, act: fc.constant('add') }) },
  { weight: 6, arbitrary: fc.record({ ...target, act: fc.constant('change'), change }) },
  {
    weight: 5,
    arbitrary: fc.record({ ...target, act: fc.constantFrom('buddy', 'buddy', 'bin', 'restore', 'purge', 'restart') }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      ...target,
      act: fc.constant('sync'),
      faults: fc.array(fc.constantFrom('none', 'lost request', 'lost reply'), { maxLength: 3 }),
    }),
  },
);

/** What must still be there at the end, unless the dive was deleted for good. */
interface Promised {
  buddiesByDive: Map<string, string[]>;
  purgedIds: Set<string>;
}

async function perform(device: Device, { act, ...given }, promised: Promised) {
  const { logbook } = device;
  const log = await logbook.readAll();
  const id = log[given.dive % log.length]?.id;
  if (act === 'restart') return device.restart();
  if (act === 'sync') {
    const faults = [...given.faults];
    device.network.nextFault = () => faults.shift() ?? 'none';
    return device.sync();
  }
  if (act === 'add' || !id) {
    const { summary, packed } = makeProfile(someSamples({ count: 5 }), null);
    const dive = aDive({ startAt: wallClockAt(device.account.now(), 0), profile: summary });
    promised.buddiesByDive.set(dive.id, []);
    return logbook.write({ add: [dive], profiles: [packed] });
  }
  if (act === 'purge') {
    promised.purgedIds.add(id);
    await logbook.bin([id]);
  }
  if (act === 'buddy') {
    const buddy = { id: newId(), name: 'Ben', userId: null };
    await logbook.change([id], (dive) => ({ ...dive, buddies: [...dive.buddies, buddy] }));
    promised.buddiesByDive.get(id)?.push(buddy.id);
  } else if (act === 'change') await logbook.change([id], (dive) => ({ ...dive, ...given.change }));
  else await logbook[act]([id]);
}

/** As a diver would with a dive that the server refuses: retry, and if that fails, mend it. */
async function settle(device: Device) {
  device.network.nextFault = () => 'none';
  await device.logbook.retry();
  await device.sync();
  for (const shelf of ['log', 'drafts', 'bin']) {
    const refused = (await device.logbook.list({ shelf }, { limit: 100 })).filter(
      ({ syncState }) => syncState === 'error',
    );
    await device.logbook.change(
      refused.map(({ dive }) => dive.id),
      (dive) => ({ ...dive, maxDepthM: 41, avgDepthM: null }),
    );
  }
  await device.sync();
}

test('three devices with wrong clocks, lost replies and restarts converge on valid dives', {
  timeout: 600_000,
}, async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 50 }), async (steps) => {
    const ana = await server.signUp();
    const devices = await Promise.all(CLOCK_ERRORS_MS.map((error) => openDevice(server, ana, error)));
    const promised: Promised = { buddiesByDive: new Map(), purgedIds: new Set() };
    for (const { device, ...given } of steps) {
      // A device refuses a change that breaks a rule, as the editor would.
      await perform(devices[device], given, promised).catch((error) =>
        expect(error).toMatchObject({ code: 'invalid_input' }),
      );
    }

    // Time passes, so that what the fast clock dated is no longer in the future.
    server.clock.advance({ days: 3 });
    const fresh = await openDevice(server, ana);
    for (const device of [...devices, ...devices, fresh]) await settle(device);

    const log = await fresh.logbook.readAll();
    const profileIds = log.map((dive) => dive.profile.id);
    for (const device of devices) {
      expect(await device.account.unsyncedCount()).toBe(0);
      expect(await device.logbook.readAll()).toEqual(log);
      expect((await device.logbook.readSamples(profileIds)).size).toBe(log.length);
      const entries = await device.logbook.list({}, { limit: 100 });
      const numbered = entries.toSorted((a, b) => a.rank - b.rank).map(({ rank, dive }) => [rank, dive.id]);
      expect(numbered).toEqual(
        log.filter((dive) => !dive.draft && !dive.binned).map(({ id }, index) => [index + 1, id]),
      );
    }
    for (const dive of log)
      expect(findBlockingProblem(dive, { now: server.clock.now(), units: 'metric' })).toBeUndefined();
    for (const [id, buddyIds] of promised.buddiesByDive) {
      if (!promised.purgedIds.has(id))
        expect(log.find((dive) => dive.id === id)?.buddies.map((buddy) => buddy.id)).toEqual(buddyIds);
    }
    await Promise.all([...devices, fresh].map((device) => device.close()));
  });
  await fc.assert(property, { seed: 20_260_401, numRuns: RUNS, endOnFailure: true });
});
