import { expect, test } from 'vitest';
import { join } from '../../binary/index.ts';
import { parseRawDive } from '../../catalogue.ts';
import { depthsOf, PLAN } from '../../testing/dive-views.ts';
import { block, le } from '../../testing/fake-computer.ts';
import { encodeObjectDive, maresDate, maresRecord, withLength } from '../../testing/fake-mares.ts';

const SIRIUS = { model: 'Mares Sirius' };
const descent = (depthDm: number, underWaterS: number, surfaceS: number) =>
  [depthDm, underWaterS, surfaceS].flatMap((value) => le(value));

test.each([
  ['Mares Smart', block(0x2e, { 12: le(70), 26: le(152), 32: maresDate(PLAN), 42: [2, 0, 3, 0] })],
  ['Mares Smart Air', block(0x30, { 14: le(70), 28: le(152), 34: maresDate(PLAN), 44: [2, 0, 3, 0] })],
])('a freedive of the %s gives two points for each descent', (model, trailer) => {
  const dive = parseRawDive(withLength([...descent(100, 30, 5), ...descent(152, 40, 60)], trailer), { model });
  expect(dive).toMatchObject({ startAt: PLAN.startAt, durationS: 70, maxDepthM: 15.2, tanks: [] });
  expect(depthsOf(dive)).toEqual([
    [5, 0],
    [35, 10],
    [95, 0],
    [135, 15.2],
  ]);
});

test('a Smart Apnea has evenly spaced depths after each descent', () => {
  const samples = join([block(14, { 0: descent(30, 2, 10) }), [10, 0, 30, 0, 20, 0, 5, 0]]);
  const trailer = block(0x50, { 28: le(1 << 9), 36: le(2, 4), 58: le(30), 64: maresDate(PLAN), 74: [1, 0, 3, 0] });
  const dive = parseRawDive(withLength(samples, trailer), { model: 'Mares Smart Apnea' });
  expect(depthsOf(dive)).toEqual([
    [10, 0],
    [10.5, 1],
    [11, 3],
    [11.5, 2],
    [12, 0.5],
  ]);
});

test('a pressure counts only for a gas with a transmitter', () => {
  const { header, profile } = encodeObjectDive(PLAN);
  const pressures = () =>
    parseRawDive(join([header, profile, maresRecord('AIRS', block(6, { 0: le(9000) }))]), SIRIUS).samples.at(-1)
      ?.pressuresBar;
  expect(pressures()).toBeUndefined();
  header.set([...le(20_000), ...le(9000)], 0x58);
  expect(pressures()).toEqual([90]);
});

test('a record with a wrong checksum costs the profile and says so', () => {
  const { header, profile } = encodeObjectDive(PLAN);
  profile[70] = 1;
  expect(parseRawDive(join([header, profile]), SIRIUS)).toMatchObject({
    maxDepthM: 12,
    samples: [],
    problems: [expect.stringContaining('wrong checksum')],
  });
});
