import { newId } from '@scuba-social/core/common';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { transact } from '../../infra/index.ts';
import { createTestClock, startTestServer } from '../../testing/index.ts';
import { recordConditions, withdrawConditions } from './index.ts';
import { logDive } from './testing/index.ts';

const server = await startTestServer({ clock: createTestClock('2027-03-10T12:00:00Z') });
afterAll(server.close);

const sighting = (scientificName) => ({ id: newId(), speciesKey: null, scientificName, commonName: null, count: 1 });

test('a visitor reads a starter site, with no invented reviews or conditions', async () => {
  const site = await server.signedOut.get(`/api/sites/${starterSiteId('manta-sandy')}`);

  expect(site).toMatchObject({
    name: 'Manta Sandy',
    modelLabelled: true,
    speciesKeys: [9241141],
    ratingAvg: null,
    reviewCount: 0,
    conditions: { waterTempC: null, updatedAt: null },
  });
  expect(site.typicalSpecies[0]).toEqual({ canonicalName: 'Mobula alfredi', commonName: 'Reef manta ray' });
});

test('only public, logged dives change a site page or a species search, even for their owner', async () => {
  const ana = await server.signUp();
  const siteId = starterSiteId('silfra');
  const look = () => Promise.all([ana.get(`/api/sites/${siteId}`), ana.get('/api/sites?species=Mola mola')]);
  const before = await look();
  const photos = [{ id: await ana.uploadPhoto(), order: 0 }];
  const log = (day, values) =>
    logDive(ana, {
      startAt: `2027-03-0${day}T09:00:00`,
      siteId,
      waterTempC: 2,
      visibilityM: 90,
      photos,
      sightings: [sighting('Mola mola')],
      ...values,
    });

  await log(1, { visibility: 'private' });
  await log(2, { visibility: 'friends' });
  await log(3, { visibility: 'community' });
  await log(4, { visibility: 'public', draft: true });
  await log(5, { visibility: 'public', binned: true });
  expect(await look()).toEqual(before);

  await log(6, { visibility: 'public' });
  const [site, search] = await look();
  expect(site).toMatchObject({ publicDiveCount: 1, photos: [{ ownerId: ana.id, id: photos[0].id }] });
  expect(search.items.map((item) => item.name)).toEqual(['Silfra']);
  expect(await server.signedOut.get(`/api/sites/${siteId}`)).toMatchObject({ publicDiveCount: 1, photos: [] });
});

test('public dives give temperature by month, recent conditions, and how often each species was seen', async () => {
  const ana = await server.signUp();
  const siteId = starterSiteId('zenobia');
  const log = (startAt, values) => logDive(ana, { startAt, siteId, visibility: 'public', ...values });
  const turtle = () => sighting('Chelonia mydas');
  await log('2026-08-01T09:00:00', { waterTempC: 26, visibilityM: 30, sightings: [turtle(), turtle()] });
  await log('2025-08-31T23:30:00', {
    waterTempC: 28,
    utcOffsetMin: -600,
    sightings: [turtle(), sighting('Free text')],
  });
  await log('2027-03-09T10:00:00', { waterTempC: 17, utcOffsetMin: 120 });
  await log('2027-03-09T14:00:00', {});

  const site = await server.signedOut.get(`/api/sites/${siteId}`);

  expect(site.publicDiveCount).toBe(4);
  expect(site.monthlyTemperatures).toEqual([
    { month: 3, waterTempC: 17, diveCount: 1 },
    { month: 8, waterTempC: 27, diveCount: 2 },
  ]);
  expect(site.seenSpecies).toEqual([{ canonicalName: 'Chelonia mydas', commonName: 'Green turtle', seenCount: 2 }]);
  expect(site.conditions).toMatchObject({ waterTempC: 17, visibilityM: null, updatedAt: '2027-03-09T08:00:00.000Z' });
});

test('recorded conditions show until they are withdrawn', async () => {
  const ana = await server.signUp();
  const { db, live, clock } = server.services;
  const siteId = starterSiteId('lundy');
  const conditions = async () => (await ana.get(`/api/sites/${siteId}`)).conditions;
  const id = newId();
  const readings = { waterTempC: 9, visibilityM: null, current: 'strong' } as const;

  await transact(db, (tx) =>
    recordConditions(tx, live, {
      id,
      siteId,
      authorId: ana.id,
      source: 'report',
      observedAt: clock.now(),
      ...readings,
    }),
  );
  expect(await conditions()).toMatchObject({ ...readings, origins: { current: { source: 'report' } } });

  await transact(db, (tx) => withdrawConditions(tx, live, id));
  expect(await conditions()).toMatchObject({ current: null, updatedAt: null });
});

test('favourites belong to one diver, and adding one twice changes nothing', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const path = `/api/sites/${starterSiteId('lundy')}/favourite`;
  await Promise.all([ana.put(path), ana.put(path)]);
  await ben.delete(path);

  expect((await ana.get('/api/me/sites')).favouriteIds).toEqual([starterSiteId('lundy')]);
  expect((await ben.get('/api/me/sites')).favouriteIds).toEqual([]);
  await ana.delete(path);
  expect((await ana.get('/api/me/sites')).favouriteIds).toEqual([]);
});
