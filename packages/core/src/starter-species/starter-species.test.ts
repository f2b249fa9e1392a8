import { expect, test } from 'vitest';
import { speciesSchema } from '../species/index.ts';
import { STARTER_SPECIES } from './index.ts';

test('holds at least 500 valid species, each name and key once', () => {
  const names = STARTER_SPECIES.map((species) => speciesSchema.parse(species).canonicalName);
  const keys = STARTER_SPECIES.flatMap((species) => species.usageKey ?? []);

  expect(names.length).toBeGreaterThanOrEqual(500);
  expect(new Set(names).size).toBe(names.length);
  expect(new Set(keys).size).toBe(keys.length);
});
