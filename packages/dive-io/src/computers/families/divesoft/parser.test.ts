import { expect, test } from 'vitest';
import { parseRawDive } from '../../catalogue.ts';
import { depthsOf, mixesOf, PLAN } from '../../testing/dive-views.ts';
import { le } from '../../testing/fake-computer.ts';
import { encodeDivesoftDive, divesoftRecord as record } from '../../testing/fake-divesoft.ts';

const read = (records: Uint8Array[]) =>
  parseRawDive(encodeDivesoftDive(PLAN, 2, records), { model: 'Divesoft Liberty' });
const depth = (tSec: number, cm: number) => record(0, 1, tSec, le(cm));
const tank = (o2Pct: number, transmitter: number, gasNumber: number) =>
  record(6, 7, 0, [o2Pct, 0, ...le(30), 0, 0, transmitter, gasNumber]);

test('the later record of a second stands, and one that is slightly late is left out', () => {
  expect(depthsOf(read([depth(10, 100), depth(10, 120), depth(5, 900), depth(11, 130)]))).toEqual([
    [10, 1.2],
    [11, 1.3],
  ]);
});

test('a greater step back is damage', () => {
  expect(read([depth(10, 100), depth(4, 100)]).problems).toEqual([expect.stringContaining('runs backwards')]);
});

test('gas numbers that start again are those of the loop, and pressures go by transmitter', () => {
  const dive = read([
    ...[tank(50, 9, 2), tank(100, 1, 0), tank(21, 0, 1)],
    record(6, 9, 0, [21, 0, 1, 10, 70, 1, 15, 55, 0]),
    depth(1, 100),
    record(7, 7, 2, [100, 75, 0xff]),
  ]);
  expect(mixesOf(dive)).toEqual(['50/0', 'Oxygen 100/0', 'Diluent 21/0', 'Diluent 10/70']);
  expect([dive.tanks[1]?.volumeL, dive.samples[0]?.pressuresBar]).toEqual([3, [null, 150, 200, null]]);
});

test('a tank of 12 litres may be stored in tenths or in millilitres', () => {
  const dive = read([120, 12_000].map((stored, number) => record(6, 7, 0, [21, 0, ...le(stored), 0, 0, 0, number])));
  expect(dive.tanks.map(({ volumeL }) => volumeL)).toEqual([12, 12]);
});
