import { newId } from '@scuba-social/core/common';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { setReviewHidden } from './service.ts';

const server = await startTestServer();
afterAll(server.close);
const [ana, ben] = [await server.signUp({ displayName: 'Ana' }), await server.signUp()];

const pathOf = (key) => `/api/reviews/site/${starterSiteId(key)}`;
const review = (diver, key, values) =>
  diver.put(`${pathOf(key)}/mine`, { rating: 5, text: '', photoIds: [], ...values });

test("a diver's second review replaces their first, and the rating follows", async () => {
  await Promise.all([review(ana, 'lundy', { rating: 1 }), review(ana, 'lundy', { rating: 2 })]);
  await review(ana, 'lundy', { rating: 4, text: 'Seals!' });
  await review(ben, 'lundy', { rating: 5 });

  expect((await ben.get(pathOf('lundy'))).items).toMatchObject([
    { rating: 5 },
    { author: { displayName: 'Ana' }, text: 'Seals!' },
  ]);
  expect(await ana.get(`${pathOf('lundy')}/summary`)).toMatchObject({
    ratingAvg: 4.5,
    starCounts: [0, 0, 0, 1, 1],
    mine: { rating: 4 },
  });

  await ana.delete(`${pathOf('lundy')}/mine`);
  expect(await server.signedOut.get(`/api/sites/${starterSiteId('lundy')}`)).toMatchObject({
    ratingAvg: 5,
    reviewCount: 1,
  });
  await expect(server.signedOut.get(pathOf('lundy'))).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a hidden review and its photo are gone for others, even after an edit', async () => {
  const photoIds = [await ana.uploadPhoto()];
  const photoStatus = async () => (await ben.request('GET', `/media/${ana.id}/${photoIds[0]}.jpg`)).status;
  expect(await photoStatus()).toBe(404);
  await review(ana, 'silfra', { photoIds });
  expect(await photoStatus()).toBe(200);

  await setReviewHidden(server.db, (await ben.get(pathOf('silfra'))).items[0].id, true);
  await review(ana, 'silfra', { photoIds, text: 'Again' });

  expect(await photoStatus()).toBe(404);
  expect((await ben.get(pathOf('silfra'))).items).toEqual([]);
  expect(await ana.get(`${pathOf('silfra')}/summary`)).toMatchObject({ reviewCount: 0, mine: { hidden: true } });
});

test("refuses a rating out of range, another's photo, and an unknown target", async () => {
  await expect(review(ana, 'zenobia', { rating: 6 })).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(review(ana, 'zenobia', { photoIds: [await ben.uploadPhoto()] })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await expect(ana.get(`/api/reviews/site/${newId()}`)).rejects.toMatchObject({ code: 'not_found' });
});

test('a block hides a review and its photos from the site page, both ways', async () => {
  const cleo = await server.signUp();
  await review(cleo, 'garajau', { photoIds: [await cleo.uploadPhoto()] });
  await review(ben, 'garajau', {});
  await cleo.put(`/api/blocks/${ben.id}`);

  expect((await ben.get(pathOf('garajau'))).items).toMatchObject([{ userId: ben.id }]);
  expect((await cleo.get(pathOf('garajau'))).items).toMatchObject([{ userId: cleo.id }]);
  expect((await ben.get(`/api/sites/${starterSiteId('garajau')}`)).photos).toEqual([]);
});
