import { makeSite } from '@scuba-social/core/sites';
import { STARTER_SITES, starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../testing/index.ts';
import { importDirectory } from './import.ts';

const server = await startTestServer({ env: { MAP_STYLE_URL: 'https://tiles.example/style.json' } });
afterAll(server.close);
const { get } = server.signedOut;

function record(key, given) {
  const { id: _, ...values } = makeSite({ id: '', ...given });
  return { source: key.split('-')[0], key, values };
}
const load = (...files) =>
  importDirectory(
    server.db,
    files.map((file) => ({ sites: [], species: [], surveys: [], credits: [], ...file })),
  );
const find = async (q) => (await get(`/api/sites?q=${q}`)).items;
const species = (canonicalName, values) => ({
  usageKey: null,
  scientificName: canonicalName,
  canonicalName,
  rank: 'SPECIES',
  commonName: null,
  otherNames: [],
  ...values,
});

test('a new server lists the starter sites under the ids that devices ship with', async () => {
  const answer = await server.signedOut.request('GET', '/api/directory/sites');

  expect(answer.headers.get('content-encoding')).toBe('gzip');
  expect(answer.body.items).toEqual(expect.arrayContaining([...STARTER_SITES]));
  expect((await get('/api/directory')).mapStyleUrl).toBe('https://tiles.example/style.json');
});

test('a radius search off Fiji pages through sites on both sides of 180°', async () => {
  const path = '/api/sites?lat=-16.75&lng=-179.8&radiusKm=50&limit=2';
  const first = await get(path);
  const second = await get(`${path}&cursor=${first.nextCursor}`);

  expect([...first.items, ...second.items].map((site) => Math.sign(site.lng))).toEqual([-1, 1, 1]);
  expect(second).toMatchObject({ total: 3, nextCursor: null });
  await expect(get('/api/sites?radiusKm=50')).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a record of a known site fills its gaps and overwrites nothing', async () => {
  const values = { name: 'Yongala wreck', lat: -19.304, lng: 147.623, maxDepthM: 33, locality: 'Ayr' };
  await load({ sites: [record('osm-node-1', values)] });

  expect(await find('yongala')).toMatchObject([
    {
      ...values,
      id: starterSiteId('yongala'),
      name: 'SS Yongala',
      otherNames: [values.name],
      maxDepthM: 30,
      approxPosition: false,
    },
  ]);
});

test('namesakes stay apart when they are far off, or when one source lists both', async () => {
  const garden = (key, lat) => record(key, { name: 'Eelgrass Garden', lat, lng: 20 });
  await load({
    sites: [garden('osm-node-2', 10), garden('osm-node-3', 10.01), garden('wd-Q1', 10.011), garden('wd-Q2', 11)],
  });

  expect(await find('eelgrass')).toHaveLength(3);
});

test('importing again changes nothing, follows the source, and keeps a correction', async () => {
  const file = (values) => ({
    sites: [record('osm-node-4', { name: 'Tern Stack', lat: 5, lng: 5, minDepthM: 3, maxDepthM: 20, ...values })],
  });
  await load(file({}));
  const [{ id }] = await find('tern stack');
  const moderator = await server.signUp({ isModerator: true });
  const correction = await moderator.post(`/api/sites/${id}/corrections`, { changes: { maxDepthM: 25 }, note: '' });
  await moderator.post(`/api/site-suggestions/${correction.id}/approve`);
  const { revisions } = await get('/api/directory');

  expect((await load(file({}))).sites).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  expect((await get('/api/directory')).revisions).toEqual(revisions);

  await load(file({ minDepthM: 6, maxDepthM: 22 }));
  expect(await find('tern stack')).toMatchObject([{ id, minDepthM: 6, maxDepthM: 25 }]);
});

test('species merge by name or key, and surveys find their site whatever the order of the files', async () => {
  const credit = { text: 'Counts by a dive club.', url: null };
  const surveys = [
    { siteKey: 'osm-node-5', radiusKm: 10, surveyCount: 8, species: [{ name: 'Manta alfredi', seenCount: 3 }] },
  ];
  const summary = await load(
    { surveys: [...surveys, { ...surveys[0], siteKey: 'osm-node-404' }], credits: [credit] },
    { sites: [record('osm-node-5', { name: 'Petrel Bank', lat: -40, lng: 60 })] },
    { species: [species('Manta alfredi', { usageKey: 9241141 }), species('Exemplum novum')] },
  );

  expect(summary).toMatchObject({ species: { added: 1, updated: 1 }, surveys: { added: 1, unmatched: 1 } });
  const [site] = (await get('/api/sites?species=Mobula alfredi&lat=-40&lng=60&radiusKm=10')).items;
  expect((await get(`/api/sites/${site.id}`)).surveys).toEqual({
    radiusKm: 10,
    surveyCount: 8,
    species: [{ canonicalName: 'Mobula alfredi', commonName: 'Reef manta ray', seenCount: 3 }],
  });
  expect((await get('/api/directory/species')).items).toContainEqual(species('Exemplum novum'));
  expect((await get('/api/directory')).credits).toContainEqual(credit);
});

test('two imports at once add a site once', async () => {
  const file = { sites: [record('osm-node-6', { name: 'Skua Shelf', lat: -50, lng: 60 })] };
  await Promise.all([load(file), load(file)]);

  expect(await find('skua')).toHaveLength(1);
});
