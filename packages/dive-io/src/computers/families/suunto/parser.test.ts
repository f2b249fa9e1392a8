import { expect, test } from 'vitest';
import { parseRawDive } from '../../catalogue.ts';
import { mixesOf, PLAN } from '../../testing/dive-views.ts';
import { le } from '../../testing/fake-computer.ts';
import { encodeSuuntoDive, field, item } from '../../testing/fake-suunto.ts';

const read = (more: Uint8Array[]) => parseRawDive(encodeSuuntoDive(PLAN, more), { model: 'Suunto D5' });

test('a time without a depth moves the clock and makes no sample', () => {
  const dive = read([
    item(2, le(1500)),
    item(1, [...le(1000), ...le(0xffff), 0, 0]),
    item(1, [...le(250), ...le(80), ...le(-3000)]),
  ]);
  expect([dive.durationS, dive.samples.slice(6)]).toEqual([62, [{ tSec: 62.75, depthM: 0.8, tempC: null }]]);
});

test('a pressure goes to the gas that is named before it, and unknown items are passed over', () => {
  const dive = read([
    field(13, 'Samples.Sample.Cylinders+Cylinder.GasNumber', 'uint8'),
    field(14, 'Samples.Sample.Cylinders.Cylinder.Pressure', 'uint16,nillable=65535'),
    ...[item(13, [2]), item(14, le(18_050)), item(14, le(0xffff)), item(99, new Uint8Array(300))],
    ...[item(301, [4]), item(302, [100])],
  ]);
  expect(mixesOf(dive)).toEqual(['32/0', 'Oxygen 100/0']);
  expect(dive.tanks.map(({ endBar }) => endBar)).toEqual([null, 180.5]);
});
