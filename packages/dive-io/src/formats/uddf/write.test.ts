import { wallClockFromSeconds } from '@scuba-social/core/common';
import { makeImportedDive } from '@scuba-social/core/logbook';
import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { readDives } from '../testing/read.ts';
import { writeUddf } from './write.ts';

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const decimal = (min, max) =>
  fc.oneof(
    fc.constant(Math.max(min, 0)),
    fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6),
  );
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...`<>&"' \n\r\t`, ']]>', '&amp;', 'Tag: ', 'Favourite dive'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  ),
});
const name = text.map((value) => value.trim()).filter(Boolean);
const tank = fc.record({
  name: maybe(name),
  volumeL: maybe(decimal(0, 100)),
  startBar: maybe(decimal(1, 400)),
  endBar: maybe(decimal(0, 400)),
  o2Pct: maybe(decimal(0, 100)),
  hePct: maybe(decimal(0, 100)),
});
const sample = (tankCount) =>
  fc
    .tuple(
      fc.record({ tSec: fc.nat(86_400), depthM: decimal(0, 350), tempC: maybe(decimal(-2, 40)) }),
      fc.array(maybe(decimal(0, 400)), { maxLength: tankCount }),
    )
    .map(([values, readings]) => {
      const pressuresBar = readings.slice(0, readings.findLastIndex((bar) => bar !== null) + 1);
      return pressuresBar.length > 0 ? { ...values, pressuresBar } : values;
    });
const dive = fc.array(tank, { maxLength: 4 }).chain((tanks) =>
  fc.record({
    startAt: fc.integer({ min: -1e9, max: 2e9 }).map(wallClockFromSeconds),
    timeKnown: fc.boolean(),
    utcOffsetMin: maybe(fc.integer({ min: -720, max: 840 })),
    durationS: maybe(fc.integer({ min: 1, max: 100_000 })),
    maxDepthM: maybe(decimal(1, 1000)),
    avgDepthM: maybe(decimal(0, 350)),
    waterTempC: maybe(decimal(-2, 40)),
    visibilityM: maybe(decimal(0, 100)),
    siteName: maybe(name),
    position: maybe(fc.record({ lat: decimal(-90, 90), lng: decimal(-180, 180) })),
    tanks: fc.constant(tanks),
    weightsKg: maybe(decimal(0, 30)),
    buddies: fc.array(name, { maxLength: 3 }),
    sightings: fc.array(
      fc.record({
        speciesKey: maybe(fc.integer({ min: 1 })),
        scientificName: maybe(name),
        commonName: name,
        count: fc.integer({ min: 1, max: 1e6 }),
      }),
      { maxLength: 3 },
    ),
    notes: text,
    tags: fc.array(name, { maxLength: 3 }),
    trip: maybe(name),
    favourite: fc.boolean(),
    number: maybe(fc.integer({ min: 1 })),
    computerSerial: maybe(name),
    computerModel: maybe(name),
    samples: fc.array(sample(tanks.length)),
    problems: fc.constant([]),
  }),
);

const toXml = (dives) => [...writeUddf(dives)].join('');

test('export then import keeps every field', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(dive, { maxLength: 4 }), async (dives) => {
      const xml = toXml(dives);

      expect(XMLValidator.validate(xml)).toBe(true);
      expect(await readDives(xml)).toEqual(dives);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('writes SI units, defines what dives share once, and drops characters that XML forbids', () => {
  const tanks = [{ name: null, volumeL: 11.1, startBar: 200, endBar: null, o2Pct: 32, hePct: 0 }];
  const logged = makeImportedDive({ startAt: '2024-04-01T07:30:00', siteName: 'Wall\u0007', waterTempC: 0, tanks });

  const xml = toXml([logged, logged]);

  expect(xml).toContain('<tankvolume>0.0111</tankvolume><tankpressurebegin>20000000</tankpressurebegin>');
  expect(xml).toContain('<o2>0.32</o2>');
  expect(xml).toContain('<lowesttemperature>273.15</lowesttemperature>');
  expect(xml.match(/<site .*<\/site>/g)).toEqual(['<site id="site-1"><name>Wall</name></site>']);
});
