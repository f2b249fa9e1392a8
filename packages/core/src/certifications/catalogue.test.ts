import { expect, test } from 'vitest';
import { formatCardCode, newCardCode, readCardCode, tierOf } from './index.ts';

test.each([
  ['PADI', 'Scuba Diver', 0],
  ['NAUI', 'Scuba Diver', 1],
  ['CMAS', '2 star', 3],
  ['BSAC', 'Dive Leader', 4],
  ['padi', 'open water diver', 1],
  ['SSI', 'Dive Master', 4],
  ['PADI', 'Nitrox', null],
  ['PADI', '2 star', null],
  ['GUE', 'Instructor', null],
  ['constructor', 'name', null],
])('%s %s is tier %s', (agency, level, tier) => {
  expect(tierOf({ agency, level })).toBe(tier);
});

test('reads a code as it is shown, in any case, and nothing else', () => {
  const code = newCardCode();

  expect(code).toHaveLength(21);
  expect(readCardCode(` ${formatCardCode(code).toLowerCase()}\n`)).toBe(code);
  expect(readCardCode(code.slice(1))).toBeUndefined();
  expect(readCardCode(`https://example.com/${code}`)).toBeUndefined();
});
