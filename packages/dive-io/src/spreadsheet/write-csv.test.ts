import { makeImportedDive } from '@scuba-social/core/logbook';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readSpreadsheet, writeCsv } from './index.ts';

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const figure = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const text = fc.string({ minLength: 1, maxLength: 12, unit: fc.constantFrom(...'ab1 ,;"\'=+-@\t\r\né水/') });
const few = (arbitrary) => fc.array(arbitrary, { maxLength: 3 });

const dive = fc
  .record({
    startAt: fc.integer({ min: 0, max: 2e9 }).map((seconds) => new Date(seconds * 1000).toISOString().slice(0, 19)),
    timeKnown: fc.boolean(),
    utcOffsetMin: maybe(fc.integer({ min: -720, max: 840 })),
    durationS: maybe(fc.nat(90_000)),
    maxDepthM: maybe(figure(0, 7000)),
    avgDepthM: maybe(figure(0, 100)),
    waterTempC: maybe(figure(-2, 40)),
    visibilityM: maybe(figure(0, 50)),
    weightsKg: maybe(figure(0, 30)),
    siteName: maybe(text),
    position: maybe(fc.record({ lat: figure(-90, 90), lng: figure(-180, 180) })),
    tanks: few(
      fc.record({
        name: maybe(text),
        volumeL: maybe(figure(0, 24)),
        startBar: maybe(figure(0, 300)),
        endBar: maybe(figure(0, 300)),
        o2Pct: figure(1, 100),
        hePct: maybe(figure(0, 2)),
      }),
    ),
    buddies: few(text),
    tags: few(text),
    sightings: few(
      fc.record({
        speciesKey: maybe(fc.integer({ min: 1 })),
        scientificName: maybe(text),
        commonName: maybe(text),
        count: fc.integer({ min: 1, max: 99 }),
      }),
    ),
    notes: fc.oneof(text, fc.constant('')),
    trip: maybe(text),
    favourite: fc.boolean(),
    number: maybe(fc.nat(20_000)),
    computerSerial: maybe(text),
    computerModel: maybe(text),
    samples: few(
      fc.record(
        {
          tSec: fc.nat(9000),
          depthM: figure(0, 99),
          tempC: maybe(figure(0, 30)),
          pressuresBar: fc.tuple(maybe(figure(0, 300)), figure(0, 300)),
        },
        { requiredKeys: ['tSec', 'depthM', 'tempC'] },
      ),
    ),
  })
  .map((values) =>
    makeImportedDive({
      ...values,
      startAt: values.timeKnown ? values.startAt : `${values.startAt.slice(0, 10)}T00:00:00`,
    }),
  );

test('an export imports again with every field', () => {
  fc.assert(
    fc.property(fc.array(dive, { minLength: 1, maxLength: 3 }), (dives) => {
      const reading = readSpreadsheet(writeCsv(dives));
      expect(reading).toMatchObject({ warnings: [], questions: [], notKept: [] });
      expect(reading.dives).toEqual(dives);
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('text that starts like a formula stays text, and a negative number a number', () => {
  const csv = writeCsv([
    makeImportedDive({
      startAt: '2024-03-15T09:00:00',
      siteName: '=1+1',
      notes: ' @SUM(A1)\nmore',
      trip: '-2+3',
      tags: ['+x'],
      waterTempC: -1.5,
    }),
  ]);
  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    Site: "'=1+1",
    Notes: "' @SUM(A1)\nmore",
    Trip: "'-2+3",
    Tags: "'+x",
    'Water temperature [C]': '-1.5',
  });
});

test('a long profile runs over cells that Excel can hold', () => {
  const samples = Array.from({ length: 5000 }, (_, tSec) => ({ tSec, depthM: 12.34, tempC: 21.5 }));
  const csv = writeCsv([makeImportedDive({ startAt: '2024-03-15T09:00:00', samples })]);
  expect(
    Math.max(
      ...Papa.parse(csv)
        .data.flat()
        .map((cell) => cell.length),
    ),
  ).toBeLessThan(32_767);
  expect(readSpreadsheet(csv).dives[0].samples).toEqual(samples);
});
