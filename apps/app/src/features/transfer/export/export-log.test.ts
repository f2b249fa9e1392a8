import { newId, VISIBILITIES } from '@scuba-social/core/common';
import { makeDive, makeProfile } from '@scuba-social/core/logbook';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openDevice } from '../testing/device.ts';

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const few = (arbitrary) => fc.array(arbitrary, { maxLength: 3 });
const figure = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const text = fc.string({ unit: 'grapheme', maxLength: 8 });
const id = fc.uuid({ version: 7 });
const wallClock = fc
  .integer({ min: 0, max: 1.7e9 })
  .map((seconds) => new Date(seconds * 1000).toISOString().slice(0, 19));

const content = fc.record({
  startAt: wallClock,
  timeKnown: fc.boolean(),
  utcOffsetMin: maybe(fc.integer({ min: -720, max: 840 })),
  durationS: fc.integer({ min: 60, max: 9000 }),
  maxDepthM: figure(20, 90),
  avgDepthM: maybe(figure(0, 20)),
  siteId: maybe(id),
  siteName: text,
  position: maybe(fc.record({ lat: figure(-90, 90), lng: figure(-180, 180) })),
  waterTempC: maybe(figure(-2, 35)),
  visibilityM: maybe(figure(0, 50)),
  tanks: few(
    fc.record({
      name: maybe(text),
      volumeL: maybe(figure(1, 24)),
      startBar: maybe(figure(150, 300)),
      endBar: maybe(figure(0, 150)),
      o2Pct: maybe(figure(8, 50)),
      hePct: maybe(figure(0, 50)),
    }),
  ),
  weightsKg: maybe(figure(0, 20)),
  notes: text,
  trip: maybe(text),
  tags: few(text),
  favourite: fc.boolean(),
  visibility: fc.constantFrom(...VISIBILITIES),
  source: fc.constantFrom('manual', 'computer'),
  draft: fc.boolean(),
  sightings: few(
    fc.record({
      id,
      speciesKey: maybe(fc.integer({ min: 1 })),
      scientificName: maybe(text),
      commonName: maybe(text),
      count: fc.integer({ min: 1, max: 99 }),
    }),
  ),
  buddies: few(fc.record({ id, name: text, userId: maybe(id) })),
  displaced: few(fc.record({ id, values: fc.record({ notes: text }) })),
  origins: few(
    fc.record({
      id,
      importId: id,
      entryKey: id,
      startAt: wallClock,
      timeKnown: fc.boolean(),
      computerSerial: maybe(id),
      computerModel: maybe(text),
      number: maybe(fc.nat(999)),
      problems: few(text),
    }),
  ),
  samples: few(
    fc.record({
      tSec: fc.nat(9000),
      depthM: figure(0, 90),
      tempC: maybe(figure(0, 30)),
      pressuresBar: fc.tuple(figure(0, 300)),
    }),
  ),
  photos: few(fc.uint8Array({ minLength: 1 })),
});

async function logDive(device, { samples = [], photos = [], ...values }) {
  const profile = makeProfile(samples, values.durationS);
  const held = await Promise.all(
    photos.map(async (bytes, order) => ({ id: await device.account.photos.hold(bytes), order })),
  );
  const dive = makeDive({ id: newId(), ...values, photos: held, profile: profile?.summary ?? null });
  await device.logbook.write({ add: [dive], profiles: profile ? [profile.packed] : [] });
}

/** Everything but visibility and the ids that each account makes for itself. */
async function contentOf(device) {
  return Promise.all(
    (await device.dives()).map(async (dive) => {
      const { id, visibility, profile, photos, origins, ...fields } = dive;
      return {
        ...fields,
        profile: profile && { ...profile, id: null },
        origins: origins.map((origin) => ({ ...origin, importId: null })),
        samples: await device.samplesOf(dive),
        photos: await Promise.all(
          photos.map(async (photo) => [photo.order, ...(await device.account.photos.findBytes(photo.id))]),
        ),
      };
    }),
  );
}

test('the archive imports again with every field but visibility, and only once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(content, { minLength: 1, maxLength: 4 }), async (dives) => {
      const [home, elsewhere] = [await openDevice(), await openDevice()];
      for (const dive of dives) await logDive(home, dive);
      const { file } = await home.export('archive', 598);

      const plan = await elsewhere.plan(file);
      await elsewhere.save(plan);

      const [sent, arrived] = [await contentOf(home), await contentOf(elsewhere)];
      // A dive logged by hand gains the origin by which the import can be undone.
      expect(arrived.map((dive, at) => (sent[at].origins.length > 0 ? dive : { ...dive, origins: [] }))).toEqual(sent);
      expect((await elsewhere.dives()).map((dive) => dive.visibility)).toEqual(dives.map(() => 'private'));
      expect(plan.divesBeforeLog).toBe(598);
      for (const device of [home, elsewhere]) expect((await device.plan(file)).incoming).toEqual([]);
    }),
    { seed: 3, numRuns: 20 },
  );
}, 60_000);

test.each(['archive', 'uddf', 'csv'])('%s carries a dive with 3 samples and one with none', async (format) => {
  const [home, elsewhere] = [await openDevice(), await openDevice()];
  const samples = [0, 18, 0].map((depthM, step) => ({ tSec: step * 600, depthM, tempC: 24 }));
  await logDive(home, { startAt: '2024-03-15T09:00:00', maxDepthM: 18, durationS: 1200, samples });
  await logDive(home, { startAt: '2024-03-16T09:00:00', maxDepthM: 12, durationS: 1800 });
  const { file } = await home.export(format, 598);

  const plan = await elsewhere.plan(file);
  await elsewhere.save(plan);

  expect(await Promise.all((await elsewhere.dives()).map(elsewhere.samplesOf))).toEqual([samples, []]);
  expect(plan.divesBeforeLog).toBe(598);
  expect((await home.plan(file)).duplicateCount).toBe(2);
});

test('says what it had to leave out with no signal', async () => {
  const device = await openDevice();
  const profile = { id: newId(), sampleCount: 3, avgDepthM: 9, sparkline: '' };
  const photos = [{ id: 'a'.repeat(21), order: 0 }];
  await device.logbook.write({
    add: [makeDive({ id: newId(), startAt: '2024-03-15T09:00:00', maxDepthM: 18, durationS: 1200, profile, photos })],
  });
  expect((await device.export('archive')).outcome).toMatchObject({ diveCount: 1, missing: { profiles: 1, photos: 1 } });
});
