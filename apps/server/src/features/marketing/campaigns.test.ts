import { newId } from '@scuba-social/core/common';
import { TEST_CARDS } from '@scuba-social/core/money';
import { afterAll, expect, test } from 'vitest';
import { createTestClock, startTestServer } from '../../testing/index.ts';
import { openShop, operatorInput } from '../operators/testing/index.ts';
import { readPriceList } from './settings.ts';
import { click, openAdvertiser } from './testing/index.ts';

const server = await startTestServer({ clock: createTestClock('2031-03-03T15:00Z') });
afterAll(server.close);

const shown = async (query: string) =>
  (await server.signedOut.get(`/api/placements?${query}`)).map(({ campaignId }) => campaignId);
async function nextDay() {
  server.clock.advance({ days: 1 });
  await Promise.all([server.runSchedule('marketing.advance'), server.runSchedule('marketing.advance')]);
}

test('credits a top-up once, on confirmation, and a declined one never', async () => {
  const { owner, shop, balance } = await openAdvertiser(server, 0);
  const path = `${shop.path}/wallet/top-ups`;
  const request = { id: newId(), amountMinor: 1000 };

  await Promise.all([owner.post(path, request), owner.post(path, request)]);
  await owner.post(path, { id: newId(), amountMinor: 500, testCardLast4: TEST_CARDS.declined.slice(-4) });
  expect(await balance()).toBe(0);
  server.clock.advance({ seconds: 2 });
  await server.runJobs();
  await owner.post(path, request);

  expect(await owner.get(`${shop.path}/wallet`)).toMatchObject({
    balanceMinor: 1000,
    latestTopUp: { status: 'failed' },
  });
  expect(await (await shop.hire()).get(shop.path)).toMatchObject({ walletBalanceMinor: null });
});

test('a top-up fixes the shop’s currency', async () => {
  const { owner, path } = await openShop(server);
  await owner.post(`${path}/wallet/top-ups`, { id: newId(), amountMinor: 1000 });

  await expect(owner.put(path, operatorInput({ currency: 'JPY' }))).rejects.toMatchObject({
    fields: { currency: 'Your marketing wallet is in this currency.' },
  });
});

test('a featured listing is charged once a day, and keeps the day that emptied the wallet', async () => {
  const shop = await openAdvertiser(server, 500);
  const search = `surface=search&operatorId=${shop.shop.id}`;
  const campaign = await shop.run({ kind: 'featured' });
  await shop.owner.post(`${shop.pathOf(campaign)}/pause`);
  expect(await shown(search)).toEqual([]);
  await shop.start(campaign);
  await click(await server.signUp(), campaign);
  expect(await shop.balance()).toBe(300);

  await nextDay();
  expect(await shop.read(campaign)).toMatchObject({ status: 'paused', stopReason: 'wallet', spentMinor: 400 });
  expect(await shown(search)).toEqual([campaign.id]);

  await nextDay();
  expect(await shown(search)).toEqual([]);
  const statement = (month: string) => shop.owner.get(`${shop.shop.path}/wallet/statement?month=${month}`);
  expect(await statement('2031-03')).toMatchObject({
    openingMinor: 0,
    closingMinor: 100,
    lines: [
      { changeMinor: -200, campaignName: 'Spring push' },
      { changeMinor: -200 },
      { changeMinor: 500, campaignId: null },
    ],
  });
  expect(await statement('2031-04')).toEqual({ openingMinor: 100, closingMinor: 100, lines: [] });
});

test('a featured listing appears on showcased sites, between its dates by the shop’s clock', async () => {
  const shop = await openAdvertiser(server);
  const [site, other] = await server.db.selectFrom('sites').select('id').limit(2).execute();
  await shop.owner.put(`${shop.shop.path}/sites/${site.id}`);
  server.clock.set('2031-03-07T03:00Z');
  const campaign = await shop.run({ kind: 'featured', startAt: '2031-03-07', endAt: '2031-03-07' });
  expect(await shown(`surface=site&siteId=${site.id}`)).toEqual([]);

  await nextDay();
  expect(await shown(`surface=site&siteId=${site.id}`)).toEqual([campaign.id]);
  expect(await shown(`surface=site&siteId=${other.id}`)).toEqual([]);
  expect(await shown('surface=explore')).toEqual([]);

  await nextDay();
  expect(await shop.read(campaign)).toMatchObject({ status: 'ended', stopReason: 'date', spentMinor: 200 });
});

test('a day on which the offering cannot be booked is neither shown nor charged', async () => {
  const shop = await openAdvertiser(server);
  await shop.run({ kind: 'featured' });
  await shop.owner.put(`${shop.path}/status`, { status: 'archived' });

  expect(await shown(`surface=search&operatorId=${shop.shop.id}`)).toEqual([]);
  await nextDay();
  expect(await shop.balance()).toBe(800);
  await expect(shop.run()).rejects.toThrow('Divers cannot book this offering');
});

test('keeps a shop to its own offerings and campaigns, and an ended campaign ended', async () => {
  const [shop, rival] = [await openAdvertiser(server), await openAdvertiser(server)];
  const campaign = await shop.run();
  const path = shop.pathOf(campaign);

  await expect(rival.draft({ offeringId: shop.offering.id })).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(rival.owner.post(`${rival.pathOf(campaign)}/end`)).rejects.toMatchObject({ code: 'not_found' });
  await expect(shop.draft({ budgetMinor: 24 })).rejects.toMatchObject({
    fields: { budgetMinor: 'One click costs $0.25.' },
  });
  await expect(shop.owner.put(path, shop.input({ kind: 'featured' }))).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(shop.owner.delete(path)).rejects.toMatchObject({ code: 'conflict' });
  await shop.owner.post(`${path}/end`);
  await expect(shop.start(campaign)).rejects.toThrow('This campaign has ended.');
});

test('a flag that is off stops a kind from being drafted, shown or charged', async () => {
  const shop = await openAdvertiser(server);
  const campaign = await shop.run();
  const off = await startTestServer({ clock: server.clock, env: { ...server.env, FLAGS_OFF: 'campaigns_payg' } });
  try {
    const drafted = await off.signedOut.request(
      'POST',
      `${shop.shop.path}/campaigns`,
      shop.input(),
      shop.owner.headers,
    );
    await click(await off.signUp(), campaign);

    expect(drafted.status).toBe(403);
    expect(await off.signedOut.get('/api/placements?surface=explore')).toEqual([]);
    expect(await shop.balance()).toBe(1000);
  } finally {
    await off.close();
  }
});

test('reads prices in each currency’s own decimals, and refuses what is no price', () => {
  const read = (MARKETING_PRICES: string) => readPriceList({ env: { MARKETING_PRICES } });

  expect(read('JPY=50/4/300, EUR=0.3/0.01/2')).toMatchObject({
    USD: { clickMinor: 25, emailMinor: 2, featuredDayMinor: 200 },
    JPY: { clickMinor: 50, emailMinor: 4, featuredDayMinor: 300 },
    EUR: { clickMinor: 30, emailMinor: 1, featuredDayMinor: 200 },
  });
  for (const bad of ['USD=0/0.02/2', 'JPY=0.5/4/300', 'USD=0.25']) expect(() => read(bad)).toThrow('MARKETING_PRICES');
});
