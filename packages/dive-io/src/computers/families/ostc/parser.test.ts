import { expect, test } from 'vitest';
import { join } from '../../binary/index.ts';
import { parseRawDive } from '../../catalogue.ts';
import { depthsOf, mixesOf, PLAN } from '../../testing/dive-views.ts';
import { encodeOstcDive } from '../../testing/fake-ostc.ts';

const PLUS = { model: 'Heinrichs Weikamp OSTC Plus' };
const read = (options: Parameters<typeof encodeOstcDive>[1]) =>
  parseRawDive(
    encodeOstcDive(PLAN, { channels: [], ...options }),
    options?.isOstc4 ? { model: 'Heinrichs Weikamp OSTC 4' } : PLUS,
  );
const sample = (events: number[], values: number[] = []) => [
  100,
  0,
  (events.length ? 0x80 : 0) + events.length + values.length,
  ...events,
  ...values,
];

test('the older format dates a dive by its end', () => {
  expect(read({ header: { 12: [24, 3, 1, 0, 30], 8: [0x23], 75: [0xbf, 0x0a] }, samples: [] }).startAt).toBe(
    '2024-02-29T23:45:00',
  );
});

test('lists gases that were changed to, entered by hand or bailed out to', () => {
  const samples = [sample([0x20, 7]), sample([0x10, 10, 70]), sample([0x80, 0x01, 36, 0])];
  expect(mixesOf(read({ isOstc4: true, header: { 82: [1] }, samples }))).toEqual([
    'Diluent 32/0',
    'Diluent 50/0',
    'Diluent 10/70',
    '36/0',
  ]);
});

test('a pressure belongs to the current gas, in tenths of a bar on some firmware', () => {
  const options = { channels: [[6, 2, 1]], samples: [sample([], [200, 0]), sample([0x20, 2], [150, 0])] };
  expect(read(options).tanks.map(({ startBar }) => startBar)).toEqual([200, 150]);
  expect(read({ ...options, header: { 48: [10, 45] } }).tanks.map(({ startBar }) => startBar)).toEqual([20, 15]);
});

test('only some firmware may declare the oxygen cells and leave them out', () => {
  const options = {
    channels: [
      [3, 9, 1],
      [0, 2, 1],
    ],
    samples: [sample([], [44, 0])],
  };
  expect(read({ ...options, header: { 48: [3, 5] } }).samples).toEqual([{ tSec: 10, depthM: 1, tempC: 4.4 }]);
  expect(read(options).problems).toEqual([expect.stringContaining('sample 1 is too short')]);
});

test("the maker's placeholder is no position", () => {
  const at = (lng: number, lat: number) =>
    read({ samples: [sample([0x80, 0x04, ...new Uint8Array(Float32Array.of(lng, lat).buffer)])] }).position;
  expect([at(34.5, 28.5), at(8.99, 47.77)]).toEqual([{ lat: 28.5, lng: 34.5 }, null]);
});

test('a profile that lost a whole sample in transfer is left out, and the header kept', () => {
  const raw = encodeOstcDive(PLAN);
  const dive = parseRawDive(join([raw.subarray(0, -7), raw.subarray(-2)]), PLUS);
  expect([dive.maxDepthM, depthsOf(dive), dive.problems]).toEqual([
    12,
    [],
    [expect.stringContaining('291 bytes arrived of 296')],
  ]);
});

test('an overwritten profile is a dive without samples', () => {
  const raw = join([encodeOstcDive(PLAN).subarray(0, 256), [8, 0, 0, 0xfd, 0xfd]]);
  expect(parseRawDive(raw, PLUS)).toMatchObject({ samples: [], problems: [] });
});
