import { expect, test } from 'vitest';
import { join } from '../../binary/index.ts';
import { parseRawDive } from '../../catalogue.ts';
import { depthsOf, PLAN } from '../../testing/dive-views.ts';
import { encodeCressiDive } from '../../testing/fake-cressi.ts';
import { MODE } from './layouts.ts';

const NEPTO = { model: 'Cressi Nepto' };
const word = (kind: number, value: number) => value * 4 + kind;
const read = (options: Parameters<typeof encodeCressiDive>[1]) =>
  parseRawDive(encodeCressiDive(PLAN, options).raw, NEPTO);

test('a long time at the surface gives two samples, of which the later has the temperature', () => {
  const words = [word(0, 2048 + 15), word(3, 215), word(2, 60), word(2, 3)];
  expect(read({ layout: 1, mode: MODE.gauge, words }).samples).toEqual([
    { tSec: 5, depthM: 1.5, tempC: null },
    { tSec: 10, depthM: 0, tempC: null },
    { tSec: 65, depthM: 0, tempC: 21.5 },
    { tSec: 68, depthM: 0, tempC: null },
  ]);
});

test.each([
  [0, MODE.freedive, [2, 5.2]],
  [5, MODE.freedive, [0.5, 210]],
  [4, MODE.advancedFreedive, [0.5, 210]],
])('a freedive in layout %i and mode %i has its own interval and depth range', (layout, mode, expected) => {
  expect(depthsOf(read({ layout, mode, rate: 1, words: [word(1, 2100)] }))).toEqual([expected]);
});

test('a scuba dive in layout 4 is accepted only when its count and rate fit', () => {
  expect(() => read({ layout: 4, rate: 9 })).toThrow('unknown form');
  expect(() => parseRawDive(join([encodeCressiDive(PLAN, { layout: 4 }).raw, [0, 0]]), NEPTO)).toThrow('unknown form');
});
