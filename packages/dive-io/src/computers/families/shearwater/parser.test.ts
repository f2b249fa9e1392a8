import { expect, test } from 'vitest';
import { bigEndianBytes as be, join } from '../../binary/index.ts';
import { parseRawDive } from '../../catalogue.ts';
import { makeRecord } from '../../simulator/shearwater-dive.ts';
import { depthsOf, mixesOf } from '../../testing/dive-views.ts';
import { block } from '../../testing/fake-computer.ts';

/** A later record of a type replaces the blank one. */
function read(records: Uint8Array[], model = 'Shearwater Perdix 2') {
  const blanks = [0x10, 0x11, 0x12, 0x13, 0x14, 0x20, 0x21, 0x22, 0x23, 0x24].map((type) => makeRecord(type));
  return parseRawDive(join([...blanks, ...records]), { model });
}
const settings = (mode: number, version: number, enabled = 0) =>
  makeRecord(0x14, { 1: [mode], 16: [version, ...be(enabled, 2)] });

test('feet and Fahrenheit become metric, and only a Teric knows its offset from UTC', () => {
  const records = [
    makeRecord(0x10, { 8: [1] }),
    settings(6, 9),
    makeRecord(0x15, { 23: be(2000, 2), 26: be(-300, 4), 30: [1] }),
    makeRecord(0x01, { 1: be(1000, 2), 12: [0x10], 14: [50] }),
  ];
  expect(read(records, 'Shearwater Teric')).toMatchObject({
    utcOffsetMin: -240,
    samples: [{ tSec: 2, depthM: 30.48, tempC: 10 }],
  });
  expect(read(records).utcOffsetMin).toBeNull();
});

test('temperatures below zero are stored 102 too low, and are never above zero', () => {
  const dive = read([-104, -50, 0].map((stored) => makeRecord(0x01, { 14: be(stored, 1) })));
  expect(dive.samples.map(({ tempC }) => tempC)).toEqual([-2, 0, 0]);
});

test('a rebreather dive lists its diluent first, and keeps the pressures of the loop', () => {
  const dive = read([
    makeRecord(0x10, { 20: [50, 32, 0, 0, 0, 18] }),
    makeRecord(0x11, { 4: [45] }),
    settings(0, 14, 0b1),
    makeRecord(0x01, { 8: [18, 45] }),
    makeRecord(0xe1, { 1: be(0xfffe, 2), 5: [...be(1450, 2), ...be(725, 2)] }),
  ]);
  expect(mixesOf(dive)).toEqual(['Diluent 18/45', '50/0', 'Oxygen']);
  expect(dive.samples[0]?.pressuresBar).toEqual([199.95, null, 99.97]);
});

test('a log too old to state its mode is on the loop when a sample is', () => {
  expect(mixesOf(read([settings(6, 7), makeRecord(0x01, { 8: [21, 0] })]))).toEqual(['Diluent 21/0']);
});

test('an Avelo sample is open circuit, and has one tank', () => {
  const dive = read([settings(12, 14), makeRecord(0x03, { 8: [32], 20: be(500, 2), 28: be(1450, 2) })]);
  expect(dive.tanks).toMatchObject([{ name: null, o2Pct: 32, startBar: 199.95 }]);
});

test('a freedive has its depth from the pressure, and no gas', () => {
  const dive = read([
    makeRecord(0x10, { 20: [21] }),
    makeRecord(0x11, { 16: be(1000, 2) }),
    makeRecord(0x13, { 3: be(1000, 2) }),
    settings(7, 14, 0b1),
    makeRecord(0x02, { 1: be(1981, 2), 9: be(2961, 2) }),
  ]);
  expect([depthsOf(dive), dive.tanks]).toEqual([
    [
      [10, 10.003],
      [20, 19.997],
    ],
    [],
  ]);
});

test('a position counts only with a fix', () => {
  const at = (fix: number) =>
    read([settings(6, 17), makeRecord(0x19, { 16: [fix], 21: [...be(-827_500, 4), ...be(11_559_300, 4)] })]).position;
  expect([at(3), at(0)]).toEqual([{ lat: -8.275, lng: 115.593 }, null]);
});

test('the older layout has whole units and minutes', () => {
  const raw = join([
    block(128, { 0: [0xff, 0xff], 20: [21] }),
    block(32, { 0: be(125, 2), 11: [0x10] }),
    block(32),
    block(128, { 4: [0, 13, 0, 40] }),
    block(128, { 0: [0xff, 0xfd, 0xab] }),
  ]);
  const dive = parseRawDive(raw, { model: 'Shearwater Petrel 2' });
  expect(dive).toMatchObject({
    maxDepthM: 13,
    durationS: 2400,
    computerSerial: 'AB000000',
    samples: [{ tSec: 10, depthM: 12.5 }],
  });
});
