import { newId } from '@scuba-social/core/common';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test, vi } from 'vitest';
import { transact } from '../../infra/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop, operatorInput } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const siteId = starterSiteId('liberty');

test('a diver who opens a shop becomes its owner, and can own only one', async () => {
  const ana = await server.signUp();
  expect(await ana.get('/api/me')).toMatchObject({ role: 'diver', operatorId: null });

  const answers = await Promise.all([1, 2].map(() => ana.request('POST', '/api/operators', operatorInput())));

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  const shop = answers.find(({ status }) => status === 201).body;
  expect(shop).toMatchObject({ ownerId: ana.id, staffIds: [], siteIds: [], payoutStatus: 'none' });
  expect(await ana.get('/api/me')).toMatchObject({ role: 'operator_owner', operatorId: shop.id });
});

test.each([
  ['country', 'constructor'],
  ['currency', 'ZZZ'],
  ['timeZone', '+02:00'],
  ['timeZone', 'Atlantis/Deep'],
  ['website', 'javascript://alert(1)'],
  ['name', '  '],
])('refuses the %s %j', async (field, value) => {
  const ana = await server.signUp();
  await expect(ana.post('/api/operators', operatorInput({ [field]: value }))).rejects.toMatchObject({
    fields: { [field]: expect.any(String) },
  });
});

test('the public page has the profile and its photos, and nothing of payouts or staff', async () => {
  const shop = await openShop(server);
  const [photoId, unusedId] = [await shop.owner.uploadPhoto(), await shop.owner.uploadPhoto()];
  await shop.owner.put(shop.path, operatorInput({ photoIds: [photoId], website: 'lantern.example.com' }));
  await shop.owner.put(`${shop.path}/sites/${siteId}`);

  const page = await server.signedOut.get(`/api/shops/${shop.id}`);

  expect(page).toMatchObject({ website: 'https://lantern.example.com', sites: [{ id: siteId }] });
  expect(Object.keys(page).filter((key) => /payout|staff/.test(key))).toEqual([]);
  const photo = async (id) => (await server.signedOut.request('GET', `/media/${shop.owner.id}/${id}.jpg`)).status;
  expect([await photo(photoId), await photo(unusedId)]).toEqual([200, 404]);
});

test('country, currency and time zone are fixed once records depend on them', async () => {
  const abroad = operatorInput({ country: 'JP', currency: 'JPY', timeZone: 'Asia/Tokyo' });
  const ana = await server.signUp();
  const { id } = await ana.post('/api/operators', operatorInput());
  expect(await ana.put(`/api/operators/${id}`, abroad)).toMatchObject({ currency: 'JPY', locked: {} });

  const { shop } = await publishTrip(server);
  const { body } = await shop.owner.request('PUT', shop.path, abroad);
  expect(Object.keys(body.error.fields)).toEqual(['country', 'currency', 'timeZone']);
});

test('payouts stay pending until the provider says otherwise', async () => {
  const provider = server.services.providers.payments;
  vi.spyOn(provider, 'getPayoutAccountStatus').mockResolvedValueOnce('pending');
  vi.spyOn(provider, 'createOnboardingLink').mockResolvedValueOnce('https://provider.example/start');
  const ana = await server.signUp();
  const path = `/api/operators/${(await ana.post('/api/operators', operatorInput())).id}`;

  expect(await ana.post(`${path}/payout-account`)).toEqual({
    payoutStatus: 'pending',
    onboardingUrl: 'https://provider.example/start',
  });

  const { payoutAccountId } = await ana.get(path);
  await transact(server.db, (tx) =>
    server.services.events.emit(tx, 'payout_account.changed', { payoutAccountId, status: 'active' }),
  );
  expect(await ana.get(path)).toMatchObject({ payoutStatus: 'active' });
});

test('staff post the conditions at a showcased site, and at no other', async () => {
  const shop = await openShop(server);
  const sam = await shop.hire();
  const post = () =>
    sam.post(`${shop.path}/sites/${siteId}/conditions`, { waterTempC: 0, visibilityM: null, current: 'light' });
  await expect(post()).rejects.toMatchObject({ code: 'not_found' });
  await expect(shop.owner.put(`${shop.path}/sites/${newId()}`)).rejects.toMatchObject({ code: 'not_found' });

  await shop.owner.put(`${shop.path}/sites/${siteId}`);
  await post();

  expect((await sam.get(`/api/sites/${siteId}`)).conditions).toMatchObject({
    waterTempC: 0,
    current: 'light',
    origins: { current: { source: 'operator' } },
  });
});
