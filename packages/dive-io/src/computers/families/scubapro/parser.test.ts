import { expect, test } from 'vitest';
import { parseRawDive } from '../../catalogue.ts';
import { depthsOf, PLAN } from '../../testing/dive-views.ts';
import { le } from '../../testing/fake-computer.ts';
import { encodeScubaproDive } from '../../testing/fake-scubapro.ts';

const SURFACE = [0xf1, 0x01, 0xf4];
const read = (stream: number[], settings = 0) =>
  parseRawDive(encodeScubaproDive(PLAN, stream, settings), { model: 'Scubapro G3' });
const gasBlock = (number: number, o2Pct: number, startBar: number) => [
  0xfb,
  10,
  32 + number,
  ...le(o2Pct),
  0,
  0,
  ...le(startBar * 128),
  ...le(startBar * 64),
];

test('changes and repeats count from the first absolute depth', () => {
  expect(depthsOf(read([...SURFACE, 50, 0xc1, 0x7f]))).toEqual([
    [0, 0],
    [4, 1],
    [8, 1],
    [12, 0.98],
  ]);
});

test('a freedive has a sample a second, and salt water is denser', () => {
  expect(depthsOf(read([...SURFACE, 41], 2 ** 7 + 2 ** 20))).toEqual([
    [0, 0],
    [1, 0.8],
  ]);
});

test('pressures count only for a tank that a block describes', () => {
  const dive = read([
    0xf4,
    0x13,
    0x20,
    ...SURFACE,
    0xaf,
    0,
    0xf4,
    0x01,
    0x90,
    0,
    ...gasBlock(0, 21, 0),
    ...gasBlock(1, 36, 200),
  ]);
  expect(dive.tanks).toMatchObject([
    { o2Pct: 36, startBar: 200, endBar: 100 },
    { o2Pct: 21, startBar: null },
  ]);
  expect(dive.samples.map(({ pressuresBar }) => pressuresBar?.[0])).toEqual([200, 199.75, undefined]);
});

test('an unknown code costs the profile and says so', () => {
  expect(read([...SURFACE, 0xfc])).toMatchObject({ samples: [], problems: [expect.stringContaining('unknown code')] });
});

test('a few bytes cannot stand for samples without end', () => {
  expect(read([...SURFACE, ...new Array(20_000).fill(0xcf)]).problems).toEqual([
    expect.stringContaining('over 172800 samples'),
  ]);
});
