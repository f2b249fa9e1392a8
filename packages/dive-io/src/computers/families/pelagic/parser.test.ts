import { expect, test } from 'vitest';
import { parseRawDive } from '../../catalogue.ts';
import { depthsOf, mixesOf, PLAN } from '../../testing/dive-views.ts';
import { block, le } from '../../testing/fake-computer.ts';
import { requirePelagicModel } from '../../testing/fake-pelagic.ts';
import { encodePelagicDive } from '../../testing/pelagic-dive.ts';

const read = (model: string, options: Parameters<typeof encodePelagicDive>[2]) =>
  parseRawDive(encodePelagicDive(PLAN, requirePelagicModel(model), options), { model });
const TEN_FEET = le(160);

test('the second i200C is told from the first by its entry', () => {
  const raw = encodePelagicDive(PLAN, requirePelagicModel('Aqualung i200C (second version)'));
  expect(parseRawDive(raw, { model: 'Aqualung i200C' })).toMatchObject({
    startAt: PLAN.startAt,
    durationS: 60,
    problems: [],
  });
});

test('a stay at the surface takes 16 bytes, and gives a sample for each whole interval', () => {
  const sample = block(8, { 3: [70], 4: TEN_FEET });
  const rows = [sample, block(16, { 0: [0xbb, 0, 0x40], 8: [1] }), block(8), sample];
  expect(depthsOf(read('Oceanic Veo 4.0', { rows }))).toEqual([
    [15, 3.048],
    [30, 0],
    [45, 0],
    [60, 3.048],
  ]);
});

test('an i470TC passes over a repeated time, and refuses an earlier one', () => {
  const at = (...seconds: number[]) =>
    read('Aqualung i470TC', { rows: seconds.map((bcd) => block(16, { 2: [bcd], 4: TEN_FEET })) });
  expect(at(0x15, 0x15, 0x45).samples.map(({ tSec }) => tSec)).toEqual([15, 45]);
  expect(() => at(0x30, 0x15)).toThrow('its time runs backwards');
});

test('pressures follow a change of tank, and a dive without a transmitter has none', () => {
  const sample = (psi: number) => block(16, { 2: TEN_FEET, 4: le(psi) });
  const rows = [sample(3000), block(16, { 0: [0xaa, 2] }), sample(1500), block(16, { 0: [0xaa, 0] }), sample(100)];
  const endBars = (header: Record<number, number[]>) =>
    read('Sherwood Sage', { rows, header }).tanks.map(({ endBar }) => endBar);
  expect(endBars({ 57: [0b1000] })).toEqual([206.84, 103.42]);
  expect(endBars({ 57: [0b100], 74: le(10_000) })).toEqual([null]);
});

test('an i330R freedive has a depth a second, in which no byte is special', () => {
  const dive = read('Aqualung i330R', { header: { 2: [2] }, rows: [le(0xaa, 4), le(0, 4), le(0xbb, 4)] });
  expect([depthsOf(dive), dive.tanks]).toEqual([
    [
      [1, 5.182],
      [2, 0],
      [3, 5.7],
    ],
    [],
  ]);
});

test('a DSX has the gases of its mode, and none as a gauge', () => {
  expect(mixesOf(read('Apeks DSX', { header: { 45: [2], 681: [18], 729: [45] } })).slice(0, 2)).toEqual([
    '18/45',
    '21/0',
  ]);
  expect(read('Apeks DSX', { header: { 45: [3] }, rows: [] }).tanks).toEqual([]);
});
