import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm } from '../common/index.ts';
import { STARTER_SITES } from '../starter-sites/index.ts';
import { boundsOf, centreOf, makeSite, regionsOf, SiteIndex, searchRegions } from './index.ts';

const starter = new SiteIndex(STARTER_SITES);
const names = (results) => results.matches.map((match) => match.site.name);
const indexOf = (sites) =>
  new SiteIndex(Object.entries(sites).map(([name, values]) => makeSite({ id: name, name, lat: 0, lng: 0, ...values })));

test('finds a site by the start of its words, its other names, region or country, without accents', () => {
  expect(names(starter.search({ text: 'thistle' }))).toEqual(['SS Thistlegorm']);
  expect(names(starter.search({ text: 'roca sucia' }))).toEqual(['Dirty Rock']);
  expect(names(starter.search({ text: 'shaab rumi' }))).toEqual(["Sha'ab Rumi South"]);
  expect(names(starter.search({ text: 'iceland' }))).toEqual(['Silfra', 'Strýtan']);
  expect(names(starter.search({ text: 'blue hole malta' }))).toEqual(['Blue Hole (Gozo)']);
  expect(names(starter.search({ text: 'galapagos' }))).toContain('Gordon Rocks');
});

test('puts sites with the name before sites in the place', () => {
  expect(names(starter.search({ text: 'palau' }))[0]).toBe('Blue Holes (Palau)');
});

test('a radius search off Fiji finds sites on both sides of 180°, nearest first', () => {
  const results = starter.search({ near: { lat: -16.75, lng: -179.8 }, radiusKm: 50 });
  expect(names(results)).toEqual(['Purple Wall (Qamea)', 'Rainbow Reef', 'Great White Wall']);
});

test('a radius search finds what measuring every site finds', () => {
  const near = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lng: fc.integer({ min: -180, max: 180 }) });
  fc.assert(
    fc.property(near, fc.integer({ min: 1, max: 20_000 }), (near, radiusKm) => {
      const expected = STARTER_SITES.filter((site) => distanceKm(near, site) <= radiusKm).map((site) => site.name);
      expect(names(starter.search({ near, radiusKm })).sort()).toEqual(expected.sort());
    }),
  );
});

test('counts the sites that an unknown depth leaves out, and can include them', () => {
  const index = indexOf({
    shallow: { minDepthM: 0, maxDepthM: 12 },
    sloping: { minDepthM: 18, maxDepthM: 40 },
    deep: { minDepthM: 30, maxDepthM: 40 },
    'floor known': { maxDepthM: 40 },
    typical: { typicalDepthM: 10 },
    blank: {},
  });

  expect(names(index.search({ maxDepthM: 18 }))).toEqual(['shallow', 'sloping', 'typical']);
  expect(index.search({ maxDepthM: 18 }).unknownCount).toBe(2);
  expect(names(index.search({ maxDepthM: 18, includeUnknown: true }))).toHaveLength(5);
  expect(names(index.search({ minDepthM: 30 }))).toEqual(['deep', 'floor known', 'sloping']);
});

test('a site that fails one filter is not counted as unknown for another', () => {
  const index = indexOf({ hard: { difficulty: 'hard' }, easy: { difficulty: 'easy' }, blank: {} });
  expect(index.search({ difficulties: ['easy'], maxDepthM: 18 })).toEqual({ matches: [], unknownCount: 2 });
});

test('a species filter takes typical species and sightings', () => {
  const index = indexOf({ typical: { species: ['Mobula alfredi'] }, sighted: {}, bare: {} });
  const filters = { species: ['Mobula birostris', 'Mobula alfredi'], sightedAt: new Set(['sighted']) };
  expect(names(index.search(filters))).toEqual(['sighted', 'typical']);
});

test('a region that straddles 180° has its middle there', () => {
  const [taveuni] = searchRegions(regionsOf(STARTER_SITES), 'taveuni');
  expect(taveuni).toMatchObject({ name: 'Taveuni, Fiji', siteCount: 3, lng: expect.closeTo(-179.9, 1) });
  expect(centreOf(boundsOf([10, -20, 40].map((lng) => ({ lat: 0, lng }))))).toEqual({ lat: 0, lng: 10 });
});
