import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { race } from '../../testing/race.ts';
import { recordClick } from './placements.ts';
import { type Advertiser, click, openAdvertiser } from './testing/index.ts';

const server = await startTestServer();
const dearer = await startTestServer({
  clock: server.clock,
  env: { ...server.env, MARKETING_PRICES: 'USD=0.30/0.02/2' },
});
afterAll(async () => {
  await dearer.close();
  await server.close();
});

const divers = await Promise.all(Array.from({ length: 200 }, () => server.signUp()));
const [ana, ben] = divers;
const shownTo = async (diver, query: string) =>
  (await diver.get(`/api/placements?${query}`)).map(({ campaignId }) => campaignId);
const searchOf = ({ shop }: Advertiser) => `surface=search&operatorId=${shop.id}`;

test('acceptance 12: forty clicks spend a wallet of 10.00, and the campaign pauses', async () => {
  const shop = await openAdvertiser(server, 1000);
  const campaign = await shop.run({ budgetMinor: 1000 });
  for (const diver of divers.slice(0, 39)) await click(diver, campaign);
  expect(await shop.read(campaign)).toMatchObject({ status: 'active', spentMinor: 975 });

  await click(divers[39], campaign);
  await click(divers[40], campaign);

  expect(await shop.read(campaign)).toMatchObject({
    status: 'paused',
    stopReason: 'wallet',
    spentMinor: 1000,
    days: [{ views: 40, clicks: 40, spentMinor: 1000 }],
  });
  expect(await shop.owner.get(shop.shop.path)).toMatchObject({ walletBalanceMinor: 0 });
  expect(await shownTo(ana, searchOf(shop))).toEqual([]);
  expect((await shop.owner.get('/api/notifications')).items).toMatchObject([{ title: '“Spring push” is paused' }]);
});

test('at 0.30 a click, a wallet of 10.00 pauses at 0.10, and resumes after a top-up', async () => {
  const shop = await openAdvertiser(dearer, 1000);
  const campaign = await shop.run();

  await Promise.all(divers.slice(0, 36).map((diver) => click(diver, campaign)));

  expect(await shop.read(campaign)).toMatchObject({ status: 'paused', spentMinor: 990 });
  expect(await shop.balance()).toBe(10);
  await expect(shop.start(campaign)).rejects.toThrow('Your wallet cannot pay');
  await shop.topUp(20);
  await expect(shop.owner.post(`${shop.pathOf(campaign)}/start`, { unitPriceMinor: 25 })).rejects.toThrow(
    'price has changed',
  );
  expect(await shop.start(campaign)).toMatchObject({ status: 'active' });
});

test('200 clicks at once, over three campaigns and two servers, overdraw neither the wallet nor a budget', async () => {
  const shop = await openAdvertiser(server, 2010);
  const campaigns = await Promise.all([110, 900, 100_000].map((budgetMinor) => shop.run({ budgetMinor })));

  const answers = await Promise.all(
    divers.map(({ headers }, index) =>
      [server, dearer][index % 2].signedOut.request(
        'POST',
        `/api/placements/${campaigns[index % 3].id}/click`,
        undefined,
        headers,
      ),
    ),
  );

  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]));
  const after = await Promise.all(campaigns.map(shop.read));
  expect(await shop.balance()).toBe(10);
  expect(after.reduce((sum, { spentMinor }) => sum + spentMinor, 0)).toBe(2000);
  for (const { spentMinor, budgetMinor, status, days } of after) {
    expect(spentMinor).toBeLessThanOrEqual(budgetMinor);
    expect(days).toMatchObject([{ spentMinor, clicks: spentMinor / 25 }]);
    expect(status).not.toBe('active');
  }
});

test.each([
  { locks: true, balanceMinor: 0 },
  { locks: false, balanceMinor: -50 },
])('three clicks race for the last 0.25, with locks: $locks', async ({ locks, balanceMinor }) => {
  const shop = await openAdvertiser(server, 25);
  const campaigns = [await shop.run(), await shop.run(), await shop.run()];

  await race(
    server.services,
    { locks },
    campaigns.map(
      ({ id }) =>
        (services) =>
          recordClick(services, { userId: ana.id }, id),
    ),
  );

  expect(await shop.balance()).toBe(balanceMinor);
});

test('charges a diver’s first click of the day, and none by the shop’s own people', async () => {
  const shop = await openAdvertiser(server);
  const campaign = await shop.run();

  await Promise.all([ana, ana, ana, shop.owner, await shop.shop.hire()].map((diver) => click(diver, campaign)));
  expect(await shop.balance()).toBe(975);
  await expect(click(server.signedOut, campaign)).rejects.toMatchObject({ code: 'unauthenticated' });

  server.clock.advance({ days: 1 });
  await click(ana, campaign);
  expect(await shop.balance()).toBe(950);
});

test('ends at its budget while the wallet has money', async () => {
  const shop = await openAdvertiser(server);
  const campaign = await shop.run({ budgetMinor: 60 });

  for (const diver of divers.slice(0, 3)) await click(diver, campaign);

  expect(await shop.read(campaign)).toMatchObject({ status: 'ended', stopReason: 'budget', spentMinor: 50 });
});

test('is shown to, and charged for, only divers who live in its countries, and only where it matches', async () => {
  const shop = await openAdvertiser(server);
  const campaign = await shop.run({ countries: ['PT', 'GN'] });
  const local = await server.signUp({ region: 'Lisbon, Portugal' });
  const far = await server.signUp({ region: 'Kimbe, Papua New Guinea' });

  expect(await shownTo(local, searchOf(shop))).toEqual([campaign.id]);
  expect(await shownTo(local, `${searchOf(shop)}&kind=course`)).toEqual([]);
  for (const other of [far, ana, server.signedOut]) expect(await shownTo(other, searchOf(shop))).toEqual([]);
  await click(far, campaign);
  expect(await shop.balance()).toBe(1000);
});

test('counts views, and the bookings that follow a click within a week', async () => {
  const shop = await openAdvertiser(server);
  const campaign = await shop.run();
  for (const diver of [divers[2], divers[2]]) await diver.post(`/api/placements/${campaign.id}/view`);
  for (const diver of [ana, ben]) await click(diver, campaign);

  await shop.book(ana);
  await shop.book(divers[2]);
  server.clock.advance({ days: 9 });
  await shop.book(ben);

  expect((await shop.read(campaign)).days).toMatchObject([{ views: 3, clicks: 2, bookings: 1, spentMinor: 50 }]);
});
