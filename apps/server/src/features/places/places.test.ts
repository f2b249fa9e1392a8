import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const ana = await server.signUp();

const search = async (query: string) => (await ana.get(`/api/places?q=${encodeURIComponent(query)}`)).places;

test.each([
  [
    'dahab',
    {
      name: 'Dahab',
      area: 'South Sinai',
      country: 'Egypt',
      lat: expect.closeTo(28.5, 1),
      lng: expect.closeTo(34.5, 1),
    },
  ],
  ['Kralendijk', { name: 'Kralendijk', area: 'Bonaire' }],
  ['sao paulo', { name: 'São Paulo', country: 'Brazil' }],
  ['TROMSO', { name: 'Tromsø' }],
  ['sharm el sheikh', { name: 'Sharm el-Sheikh' }],
  ['lon', { name: 'London', country: 'United Kingdom' }],
  ['Portland, Maine', { name: 'Portland', area: 'Maine' }],
  ['key largo fl', { name: 'Key Largo' }],
])('%s finds its town first', async (query, town) => {
  expect((await search(query))[0]).toMatchObject(town);
});

test('gives a short list for a common word, and nothing for no word', async () => {
  expect(await search('san')).toHaveLength(8);
  expect(await search('%_')).toEqual([]);
});
