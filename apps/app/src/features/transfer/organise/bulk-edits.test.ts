import { makeDive } from '@scuba-social/core/logbook';
import { expect, test } from 'vitest';
import { changeTags, setSite, shiftBy } from './bulk-edits.ts';

const dive = (values) => makeDive({ id: 'a', startAt: '2024-03-31T23:30:00', ...values });

test('a shift moves the wall clock across midnight, and a date-only dive by whole days', () => {
  const dateOnly = dive({ startAt: '2024-03-31T00:00:00', timeKnown: false });
  expect(shiftBy(7 * 3600)(dive()).startAt).toBe('2024-04-01T06:30:00');
  expect(shiftBy(-7 * 3600)(dateOnly).startAt).toBe('2024-03-31T00:00:00');
  expect(shiftBy(-25 * 3600)(dateOnly).startAt).toBe('2024-03-30T00:00:00');
});

test("a new site keeps a recorded position, but not the old site's", () => {
  const [recorded, ofOldSite, ofNewSite] = [1, 2, 3].map((lat) => ({ lat, lng: 0 }));
  const edit = setSite({ siteId: 'new', siteName: 'Wall', position: ofNewSite }, () => ofOldSite);
  expect(edit(dive({ siteId: 'old', position: recorded }))).toMatchObject({ siteName: 'Wall', position: recorded });
  expect(edit(dive({ siteId: 'old', position: ofOldSite }))).toMatchObject({ siteId: 'new', position: ofNewSite });
});

test('tags are added once and removed', () => {
  expect(changeTags(['wreck', 'deep'], ['boat'])(dive({ tags: ['Wreck', 'boat'] })).tags).toEqual(['Wreck', 'deep']);
});
