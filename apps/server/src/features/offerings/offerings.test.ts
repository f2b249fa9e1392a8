import { newId } from '@scuba-social/core/common';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestClock, startTestServer } from '../../testing/index.ts';
import { holdSeats, paidBooking } from '../../workflows/booking/testing/index.ts';
import { openShop, operatorInput } from '../operators/testing/index.ts';
import { offeringInput, publishTrip } from './testing/index.ts';

const server = await startTestServer({ clock: createTestClock('2030-05-01T22:00:00Z') });
afterAll(server.close);

const found = async (search) =>
  (await server.signedOut.get(`/api/offerings?${new URLSearchParams(search)}`)).items.map(({ title }) => title);

test('publishing needs active payouts, and until then only the team sees the offering and its photo', async () => {
  const ana = await server.signUp();
  const shopPath = `/api/operators/${(await ana.post('/api/operators', operatorInput())).id}`;
  const photoId = await ana.uploadPhoto();
  const extras = [{ id: newId(), name: 'Nitrox', priceMinor: 1200 }];
  const { id } = await ana.post(`${shopPath}/offerings`, offeringInput({ photoIds: [photoId], extras }));
  const publish = () => ana.put(`${shopPath}/offerings/${id}/status`, { status: 'published' });
  const statuses = () =>
    Promise.all(
      [`/api/offerings/${id}`, `/media/${ana.id}/${photoId}.jpg`].map(
        async (path) => (await server.signedOut.request('GET', path)).status,
      ),
    );

  await expect(publish()).rejects.toThrow('Set up payouts before you publish.');
  expect(await statuses()).toEqual([404, 404]);
  expect(await ana.get(`/api/offerings/${id}`)).toMatchObject({ status: 'draft', extras });

  await ana.post(`${shopPath}/payout-account`);
  await publish();
  expect(await statuses()).toEqual([200, 200]);
});

test('an archived offering keeps its page, leaves the search, and cannot be booked or deleted', async () => {
  const { shop, path, offering, slot } = await publishTrip(server);
  await shop.owner.put(`${path}/status`, { status: 'archived' });

  expect(await found({ operatorId: shop.id })).toEqual([]);
  expect(await server.signedOut.get(`/api/offerings/${offering.id}`)).toMatchObject({ status: 'archived' });
  await expect(holdSeats(await server.signUp(), slot)).rejects.toMatchObject({ status: expect.toBeOneOf([404, 409]) });
  await expect(shop.owner.delete(path)).rejects.toMatchObject({ code: 'conflict' });
});

test('an owner cannot reach another shop’s offering, dates or photos through their own shop', async () => {
  const [{ offering, slot, shop: victim }, { owner, path }] = [await publishTrip(server), await openShop(server)];
  const times = { start: '2030-06-01T08:00:00', end: '2030-06-01T12:00:00', capacity: 1 };
  for (const [method, rest, body] of [
    ['PUT', `offerings/${offering.id}`, offeringInput()],
    ['PUT', `offerings/${offering.id}/status`, { status: 'archived' }],
    ['DELETE', `offerings/${offering.id}`],
    ['POST', `offerings/${offering.id}/slots`, times],
    ['PUT', `slots/${slot.id}`, times],
    ['DELETE', `slots/${slot.id}`],
  ]) {
    expect((await owner.request(method, `${path}/${rest}`, body)).status, `${method} ${rest}`).toBe(404);
  }
  const photoIds = [await victim.owner.uploadPhoto()];
  await expect(owner.post(`${path}/offerings`, offeringInput({ photoIds }))).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

describe('search', async () => {
  const shop = await openShop(server, {
    name: 'Pêche & Co',
    location: 'Tulamben',
    country: 'ID',
    timeZone: 'Asia/Makassar',
  });
  const siteId = starterSiteId('liberty');
  // It is 06:00 on 2 May at the shop, and still 1 May in UTC.
  await publishTrip(server, { shop, title: 'Dawn wreck', siteId, startsInHours: 24 });
  await publishTrip(server, { shop, title: 'First bubbles', kind: 'course', startsInHours: 72 });
  const full = await publishTrip(server, { shop, title: 'Night muck', capacity: 1, startsInHours: 72 });
  await holdSeats(await server.signUp(), full.slot);
  const all = ['Night muck', 'First bubbles', 'Dawn wreck'];

  test.each([
    [{ q: 'tulam' }, all],
    [{ q: 'PECHE, indonesia' }, all],
    [{ q: 'liberty' }, ['Dawn wreck']],
    [{ q: 'bubbles indonesia' }, ['First bubbles']],
    [{ q: 'egypt' }, []],
    [{ kind: 'course' }, ['First bubbles']],
    [{ siteId }, ['Dawn wreck']],
    [{ from: '2030-05-03', to: '2030-05-03' }, ['Dawn wreck']],
    [{ to: '2030-05-02' }, []],
    [{ from: '2030-05-05' }, ['First bubbles']],
  ])('%j finds %j', async (search, titles) => {
    expect(await found({ operatorId: shop.id, ...search })).toEqual(titles);
  });
});

test('only someone who attended can review, and the rating shows signed out', async () => {
  const { shop, offering, diver, booking, managerPath } = await paidBooking(server, { startsInHours: 1 });
  const review = (user) => user.put(`/api/reviews/offering/${offering.id}/mine`, { rating: 4, text: '', photoIds: [] });
  await expect(review(diver)).rejects.toThrow('after you have attended');
  await expect(review(shop.owner)).rejects.toThrow('own people');

  await shop.owner.post(`${managerPath}/attendance`, {
    participantIds: [booking.participants[0].id],
    attendance: 'checked_in',
  });
  await review(diver);

  expect(await server.signedOut.get(`/api/offerings/${offering.id}`)).toMatchObject({ ratingAvg: 4, reviewCount: 1 });
});
