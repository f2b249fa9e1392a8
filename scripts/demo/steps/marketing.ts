import { setTimeout } from 'node:timers/promises';
import { newId } from '@scuba-social/core/common';
import { type CampaignInput, DEFAULT_PRICES, unitPriceOf } from '@scuba-social/core/marketing';
import { dayIn } from '@scuba-social/core/offerings';
import { dataOf } from '../api.ts';
import { CAST, type CastName } from '../cast.ts';
import type { World } from '../world.ts';
import { pay } from './bookings.ts';

const DAYS_RUNNING = 12;
const AUDIENCE: CastName[] = ['marina', 'bruno', 'tess', 'remy', 'morgan', 'kelly', 'nami', 'tarek'];
const SUBSCRIBERS: CastName[] = ['marina', 'bruno', 'tess', 'remy', 'morgan', 'nami'];

type Plan = Partial<CampaignInput> & Pick<CampaignInput, 'kind' | 'name' | 'budgetMinor'> & { promotes: string };

/** An owner who has just topped up their wallet. */
async function advertiser({ people, clock, services: { db } }: World, name: CastName, amountMinor: number) {
  const { api, id: ownerId } = people[name];
  const shop = await db.selectFrom('operators').selectAll().where('ownerId', '=', ownerId).executeTakeFirstOrThrow();
  const params = { path: { operatorId: shop.id } };
  await api.POST('/api/operators/{operatorId}/wallet/top-ups', { params, body: { id: newId(), amountMinor } });
  clock.advance({ minutes: 1 });
  await api.GET('/api/operators/{operatorId}/wallet', { params });
  const { items: offerings } = await dataOf(api.GET('/api/operators/{operatorId}/offerings', { params }));

  function draft({ promotes, ...plan }: Plan) {
    const offeringId = offerings.find(({ title }) => title === promotes)?.id ?? null;
    const startAt = dayIn(clock.now(), shop.timeZone);
    const body = { offeringId, startAt, endAt: null, countries: [], subject: '', body: '', ...plan };
    return dataOf(api.POST('/api/operators/{operatorId}/campaigns', { params, body }));
  }

  async function run(plan: Plan) {
    const { id: campaignId, recipientsLeft: recipients } = await draft(plan);
    const prices = DEFAULT_PRICES[shop.currency];
    const body = { unitPriceMinor: prices ? unitPriceOf(prices, plan.kind) : 0, recipients };
    return dataOf(
      api.POST('/api/operators/{operatorId}/campaigns/{campaignId}/start', {
        params: { path: { ...params.path, campaignId } },
        body,
      }),
    );
  }
  return { operatorId: shop.id, draft, run };
}

/** Clicks, and books the last date on offer, which nobody else has. */
async function clickAndBook(world: World, name: CastName, campaignId: string, offeringId: string): Promise<void> {
  const diver = world.people[name];
  await diver.api.POST('/api/placements/{campaignId}/click', { params: { path: { campaignId } } });
  const slots = await dataOf(diver.api.GET('/api/offerings/{id}/slots', { params: { path: { id: offeringId } } }));
  const participants = [
    { name: CAST[name].profile.displayName, isMe: true, certId: null, rentalSizes: {}, extraIds: [] },
  ];
  const booking = await dataOf(
    diver.api.POST('/api/bookings', { body: { slotId: slots.at(-1)?.id ?? '', participants } }),
  );
  await pay(world, diver, booking.id, 'deposit');
}

/** Two shops that have advertised for some days, a newsletter that went out, and one that waits as a draft. */
export async function seedMarketing(world: World): Promise<void> {
  const { people, random, clock, services } = world;
  clock.advance({ days: -DAYS_RUNNING, hours: -1 });
  const madeira = await advertiser(world, 'olivia', 10_000);
  const bali = await advertiser(world, 'wayan', 200_000_000);
  const promoted = await madeira.run({
    kind: 'payg',
    name: 'New divers this season',
    budgetMinor: 4000,
    countries: ['PT', 'GB'],
    promotes: 'Open Water in four days',
  });
  const campaigns = [
    promoted,
    await madeira.run({
      kind: 'featured',
      name: 'Garajau groupers',
      budgetMinor: 6000,
      promotes: 'Two-tank boat to Garajau',
    }),
    await bali.run({ kind: 'payg', name: 'Manta season', budgetMinor: 100_000_000, promotes: 'Mantas of Nusa Penida' }),
  ];

  for (let day = 0; day < DAYS_RUNNING; day++) {
    for (const { id: campaignId } of campaigns) {
      for (const name of random.sample(AUDIENCE, random.integer(2, 6))) {
        const action = random.chance(0.45) ? 'click' : 'view';
        await people[name].api.POST(`/api/placements/{campaignId}/${action}`, { params: { path: { campaignId } } });
      }
    }
    if (day % 6 === 3) await clickAndBook(world, day < 6 ? 'bruno' : 'tess', promoted.id, promoted.offeringId ?? '');
    clock.advance({ days: 1 });
    await services.jobs.schedules.find(({ name }) => name === 'marketing.advance')?.run(undefined);
  }

  for (const name of SUBSCRIBERS) {
    await people[name].api.PUT('/api/me/shop-news/{operatorId}', {
      params: { path: { operatorId: madeira.operatorId } },
      body: { optedIn: true },
    });
  }
  await madeira.run({
    kind: 'email',
    name: 'Night dives are back',
    budgetMinor: 500,
    promotes: 'Night dive on the house reef',
    subject: 'The octopuses are out after dark',
    body: 'Our night dives on the house reef have started again.\n\nTorches and hot tea are on us. Groups stay small, so book early.',
  });
  await madeira.draft({
    kind: 'email',
    name: 'Bring a friend',
    budgetMinor: 500,
    promotes: 'Open Water in four days',
    subject: 'Know someone who has always wanted to dive?',
    body: 'Our next Open Water courses have room. In four days, your friend can be your buddy.',
  });
  const unsent = services.db.selectFrom('campaignMails').select('token').where('state', 'in', ['waiting', 'charged']);
  while (await unsent.executeTakeFirst()) await setTimeout(50);
}
