import { DEFAULT_CANCELLATION_POLICY } from '@scuba-social/core/bookings';
import { newId } from '@scuba-social/core/common';
import { dayIn, shiftDay } from '@scuba-social/core/offerings';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { dataOf } from '../api.ts';
import { emailOf } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture, type Subject } from '../pictures/index.ts';
import type { Random } from '../random.ts';
import { type DemoOffering, type DemoShop, SHOPS } from '../shops.ts';
import type { Person, World } from '../world.ts';

/** Dates run from this far back, so that later steps can give the shops a past. */
const DAYS_OPEN = 42;
const DAYS_AHEAD = 84;

function uploadPictures(person: Person, random: Random, subjects: Subject[]): Promise<string[]> {
  return Promise.all(subjects.map(async (subject) => uploadPhoto(person, await drawPicture(random, { subject }))));
}

async function addOffering(world: World, shop: DemoShop, operatorId: string, demo: DemoOffering): Promise<void> {
  const { site, extras = {}, pictures, weekly, ...terms } = demo;
  const owner = world.people[shop.owner];
  const { id: offeringId } = await dataOf(
    owner.api.POST('/api/operators/{operatorId}/offerings', {
      params: { path: { operatorId } },
      body: {
        depositPct: 25,
        minCertLevel: null,
        cancellationPolicy: DEFAULT_CANCELLATION_POLICY,
        ...terms,
        siteId: site ? starterSiteId(site) : null,
        extras: Object.entries(extras).map(([name, priceMinor]) => ({ id: newId(), name, priceMinor })),
        photoIds: await uploadPictures(owner, world.random, pictures),
      },
    }),
  );
  if (!weekly) return;

  const { weekdays, from, to, days = 1, capacity } = weekly;
  const first = shiftDay(dayIn(world.clock.now(), shop.profile.timeZone), 1);
  const params = { path: { operatorId, offeringId } };
  await owner.api.POST('/api/operators/{operatorId}/offerings/{offeringId}/slots', {
    params,
    body: {
      start: `${first}T${from}:00`,
      end: `${shiftDay(first, days - 1)}T${to}:00`,
      capacity,
      repeat: { weekdays, until: shiftDay(first, DAYS_OPEN + DAYS_AHEAD) },
    },
  });
  await owner.api.PUT('/api/operators/{operatorId}/offerings/{offeringId}/status', {
    params,
    body: { status: 'published' },
  });
}

async function openShop(world: World, shop: DemoShop): Promise<void> {
  const { people, random, clock } = world;
  const owner = people[shop.owner];
  clock.advance({ days: -DAYS_OPEN });
  const body = { ...shop.profile, photoIds: await uploadPictures(owner, random, ['diver']) };
  const { id: operatorId } = await dataOf(owner.api.POST('/api/operators', { body }));
  const params = { path: { operatorId } };
  await owner.api.POST('/api/operators/{operatorId}/payout-account', { params });

  for (const name of shop.staff) {
    const invitation = owner.api.POST('/api/operators/{operatorId}/invitations', {
      params,
      body: { email: emailOf(name) },
    });
    await people[name].api.POST('/api/invitations/accept', { body: { id: (await dataOf(invitation)).id } });
  }
  for (const offering of shop.offerings) await addOffering(world, shop, operatorId, offering);

  clock.advance({ days: DAYS_OPEN });
  for (const key of shop.sites) {
    const site = { path: { operatorId, siteId: starterSiteId(key) } };
    await owner.api.PUT('/api/operators/{operatorId}/sites/{siteId}', { params: site });
    await owner.api.POST('/api/operators/{operatorId}/sites/{siteId}/conditions', {
      params: site,
      body: { waterTempC: shop.waterTempC, visibilityM: random.pick([15, 20, 25]), current: 'light' },
    });
  }
}

export async function seedShops(world: World): Promise<void> {
  for (const shop of SHOPS) await openShop(world, shop);
}
