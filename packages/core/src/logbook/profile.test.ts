import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFastAscents, makeProfile, sparklineDepths } from './profile.ts';
import { canUnpackSamples, packSamples, unpackSamples } from './sample-packing.ts';
import { someSamples } from './testing/index.ts';

const at = (...points: [number, number][]) => points.map(([tSec, depthM]) => ({ tSec, depthM, tempC: null }));

test('samples come back from packing as they went in', () => {
  const reading = (max: number, steps: number) => fc.integer({ min: -max, max }).map((value) => value / steps);
  const sample = fc.record(
    {
      tSec: reading(86_400_000, 1000),
      depthM: reading(2 ** 31 - 1, 1000),
      tempC: fc.option(reading(5000, 100)),
      pressuresBar: fc.tuple(fc.option(reading(40_000, 100)), reading(40_000, 100)),
    },
    { requiredKeys: ['tSec', 'depthM', 'tempC'], noNullPrototype: true },
  );
  fc.assert(
    fc.property(fc.array(sample), (samples) => void expect(unpackSamples(packSamples(samples))).toEqual(samples)),
    { seed: 1 },
  );
});

test('opens the stored format of version 1', () => {
  expect(unpackSamples(Uint8Array.from([1, 2, 0, 1, 161, 156, 1, 1, 209, 15, 137, 39, 0]))).toEqual([
    { tSec: 0, depthM: 0, tempC: 25 },
    { tSec: 10, depthM: 1, tempC: null },
  ]);
});

test('refuses a profile that is cut short anywhere', () => {
  const bytes = packSamples(someSamples({ count: 5 }));
  for (let length = 0; length < bytes.length; length++) {
    expect(() => unpackSamples(bytes.slice(0, length))).toThrow(/dive profile/);
  }
});

test("keeps a sensor's error code and the surface minutes out of the summary", () => {
  const summary = makeProfile(at([0, 10], [30, 655.35], [60, 10], [600, 0]), 60)?.summary;
  expect(summary).toMatchObject({ sampleCount: 4, avgDepthM: 10 });
  expect(sparklineDepths(summary?.sparkline ?? '').at(0)).toBe(1);
});

test('marks an ascent over 18 m a minute, but not one at the limit or a moment of swell', () => {
  expect(findFastAscents(at([0, 20], [10, 20], [20, 16], [30, 12], [40, 12]))).toEqual([
    { firstIndex: 1, lastIndex: 3 },
  ]);
  expect(findFastAscents(at([0, 20], [10, 17], [20, 14]))).toEqual([]);
  expect(findFastAscents(at([0, 5], [10, 5], [11, 4], [12, 5]))).toEqual([]);
});

test('tells bytes that unpack from those that are cut short, of another format, or hold an endless number', () => {
  const whole = packSamples([{ tSec: 1e300, depthM: -1e300, tempC: 20, pressuresBar: [200] }]);
  const damaged = [[], whole.slice(0, -1), [2, 0, 0], [1, 1, 0, 1, ...Array(200).fill(255), 1, 1]];

  expect(canUnpackSamples(whole)).toBe(true);
  expect(damaged.filter((bytes) => canUnpackSamples(Uint8Array.from(bytes)))).toEqual([]);
});
