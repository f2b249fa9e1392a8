import { expect, test } from 'vitest';
import { COUNTRY_NAMES, depthsInOrder, siteSchema } from '../sites/index.ts';
import { STARTER_SPECIES } from '../starter-species/index.ts';
import { STARTER_SITES } from './index.ts';

test('holds at least 250 valid, described sites, each with an id of its own', () => {
  for (const site of STARTER_SITES) {
    expect(siteSchema.parse(site)).toEqual(site);
    expect(depthsInOrder(site) && site.description && site.safetyNotes && COUNTRY_NAMES[site.country]).toBeTruthy();
  }
  expect(STARTER_SITES.length).toBeGreaterThanOrEqual(250);
  expect(new Set(STARTER_SITES.map((site) => site.id)).size).toBe(STARTER_SITES.length);
});

test('names only species of the starter list', () => {
  const known = new Set(STARTER_SPECIES.map((species) => species.canonicalName));
  expect(STARTER_SITES.flatMap((site) => site.species).filter((name) => !known.has(name))).toEqual([]);
});

test('keeps the ids that dives refer to', () => {
  expect(STARTER_SITES.find((site) => site.name === 'SS Thistlegorm').id).toMatchInlineSnapshot(
    `"52c87ff8-4bf4-5448-8b8e-39553095bedb"`,
  );
});
