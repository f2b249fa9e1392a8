import { CREDITS } from '@scuba-social/core/sites';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readDirectoryFile } from './index.ts';

const bytesOf = (content) => new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));
const read = (content) => readDirectoryFile({ name: 'file', bytes: bytesOf(content) });
const valuesOf = (content) => read(content).sites.map((site) => site.values);

const WRECK_TAGS = {
  name: 'Ναυάγιο',
  'name:en': 'Old Barge',
  sport: 'scuba_diving',
  historic: 'wreck',
  'scuba_diving:maxdepth': '>50',
  'scuba_diving:depth': '30 m',
  'scuba_diving:difficulty': '2;3',
  'scuba_diving:entry:boat': 'yes',
  'scuba_diving:entry:shore': 'no',
};

test('reads an Overpass answer, and says what it left out', () => {
  const { sites, credits, problems } = read({
    elements: [
      { type: 'way', id: 7, center: { lat: 37.5, lon: 23.1 }, tags: WRECK_TAGS },
      { type: 'node', id: 8, lat: 1, lon: 2, tags: { name: 'Bubbles', amenity: 'dive_centre' } },
      { type: 'node', id: 9, lat: 1, lon: 2, tags: { sport: 'scuba_diving' } },
      { type: 'node', id: 10, lat: 1, lon: 2 },
    ],
  });

  expect(sites).toMatchObject([{ source: 'osm', key: 'osm-way-7' }]);
  expect(sites[0].values).toMatchObject({
    name: 'Old Barge',
    otherNames: ['Ναυάγιο'],
    lat: 37.5,
    lng: 23.1,
    minDepthM: null,
    maxDepthM: 50,
    typicalDepthM: 30,
    difficulty: 'hard',
    entry: 'boat',
    kinds: ['wreck'],
  });
  expect(credits).toEqual([CREDITS.osm]);
  expect(problems).toEqual([
    'node 8 was left out: it is a business or a pool.',
    'node 9 was left out: it has no usable name.',
  ]);
});

test('refuses an Overpass answer that timed out', () => {
  expect(() => read({ elements: [], remark: 'runtime error: Query timed out' })).toThrow('Overpass did not finish');
});

test('reads GeoJSON longitude first, an area by its middle, and OpenStreetMap features by their tags', () => {
  const ring = [
    [179, -17],
    [-179.5, -17],
    [-179.5, -16],
    [179, -17],
  ];
  const { sites } = read({
    type: 'FeatureCollection',
    features: [
      { geometry: { type: 'Point', coordinates: [115.5, -8.2, 0] }, properties: { Name: 'Slope', maxDepthFt: 100 } },
      { geometry: { type: 'Polygon', coordinates: [ring] }, properties: { name: 'Lagoon' } },
      { id: 'way/7', geometry: { type: 'Point', coordinates: [23.1, 37.5] }, properties: WRECK_TAGS },
    ],
  });

  expect(sites).toMatchObject([
    { values: { name: 'Slope', lat: -8.2, lng: 115.5, maxDepthM: 30.48 } },
    { values: { name: 'Lagoon', lat: -16.5, lng: 179.75 } },
    { key: 'osm-way-7', values: { name: 'Old Barge' } },
  ]);
});

test.each([
  [
    'a row of units and a total',
    'name,lat,lng,country,max depth\n,,,,(ft)\nCala Petita,-8.5,115.25,ID,100\nTotal,-8.5,115.25,,100',
  ],
  ['commas', 'name,lat,lng,country,max depth\nCala Petita,-8.5,115.25,ID,30.48\n'],
  [
    'a title, semicolons and decimal commas',
    'Club sites\n\nSite;Latitude;Longitude;Country;Max. depth (m)\r\nCala Petita;-8,5;115,25;Indonesia;30,48',
  ],
  ['degrees and feet', "Dive site\tGPS\tCountry\tMax depth (ft)\nCala Petita\t8°30'S 115°15'E\tid\t100\n"],
])('reads a table with %s', (_, text) => {
  expect(valuesOf(text)).toMatchObject([
    { name: 'Cala Petita', lat: -8.5, lng: 115.25, country: 'ID', maxDepthM: 30.48 },
  ]);
});

test('leaves an unreadable detail unknown, leaves out a row with no position, and names both', () => {
  const { sites, problems } = read('name,lat,lng,max depth,colour\nA,1,2,deep,red\nB,95,2,10,\nC,,,,');

  expect(sites).toMatchObject([{ values: { name: 'A', maxDepthM: null } }]);
  expect(problems).toEqual([
    'These columns were not used: colour.',
    'Row 2: maxDepthM could not be read and is left unknown.',
    'Row 3 was left out: it has no usable position.',
    'Row 4 was left out: it has no usable position.',
  ]);
});

test("reads GBIF's zipped species list, taking a synonym as its accepted species", () => {
  const list = [
    'taxonKey\tscientificName\tacceptedTaxonKey\tacceptedScientificName\ttaxonRank\tspecies\tspeciesKey',
    '11\tManta exempli (Ames, 1900)\t12\tMobula exempli (Ames, 1900)\tSPECIES\tMobula exempli\t12',
    '13\tMobula Rafinesque, 1810\t13\tMobula Rafinesque, 1810\tGENUS\t\t',
  ].join('\n');

  const { species, problems } = readDirectoryFile({ name: 'list.zip', bytes: zipSync({ 'list.csv': bytesOf(list) }) });

  expect(species).toMatchObject([
    { usageKey: 12, canonicalName: 'Mobula exempli', scientificName: 'Mobula exempli (Ames, 1900)' },
  ]);
  expect(problems).toHaveLength(1);
});

test('reads species recorded at sites through the table of names', () => {
  const sites = [
    { siteId: 'osm-node-1', surveys: 4, species: [1, 0], seen: [3, 1] },
    { siteId: 'osm-node-2', surveys: 4, species: [2], seen: [1] },
  ];
  const { surveys, problems } = read({ radiusKm: 10, species: ['A a', 'B b'], sites });

  const species = [
    { name: 'B b', seenCount: 3 },
    { name: 'A a', seenCount: 1 },
  ];
  expect(surveys).toEqual([{ siteKey: 'osm-node-1', radiusKm: 10, surveyCount: 4, species }]);
  expect(problems).toEqual(['osm-node-2 was left out: its species do not fit the table of names.']);
});

test.each([
  ['a list of towns', [{ name: 'Town', kind: 'town', lat: 1, lng: 2 }], 'neither sites'],
  ['JSON cut short', '{"elements": [{"type"', 'cut short'],
  ['a table with no position', 'name,depth\nA,3', 'No header was found'],
  ['an empty file', '', 'No header was found'],
  ['too many rows', `name,lat,lng\n${'A,1,2\n'.repeat(200_001)}`, 'at most 200,000 records'],
])('refuses %s', (_, content, message) => {
  expect(() => read(content)).toThrow(message);
});
