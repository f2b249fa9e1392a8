import { RENTAL_GEAR, RENTAL_SIZES } from '@scuba-social/core/bookings';
import { newId } from '@scuba-social/core/common';
import { dayIn, shiftDay } from '@scuba-social/core/offerings';
import type { StockInput } from '@scuba-social/core/rentals';
import type { WaiverForm } from '@scuba-social/core/waivers';
import { type Api, connect, dataOf } from '../api.ts';
import type { World } from '../world.ts';

const DAY_MS = 86_400_000;

const WAIVER = {
  title: 'Diving waiver (sample text)',
  text: [
    'This text is made up for the demo, and is not fit for a real shop.',
    'I know that diving has risks, among them decompression illness and drowning. I will dive within my training, check my gear, and follow the crew’s briefing.',
    'I will not dive if I feel unwell or have been drinking, and I will return what I rent as I received it.',
  ].join('\n\n'),
  questions: [
    'Have you ever had a problem with your heart or lungs?',
    'Have you had trouble with your ears or sinuses in the past year?',
    'Do you take prescription medicine?',
  ],
};

interface Shop {
  operatorId: string;
  timeZone: string;
  api: Api;
}

async function stockUp({ random, services }: World, { operatorId, api }: Shop): Promise<void> {
  const sized = RENTAL_GEAR.flatMap((type) => RENTAL_SIZES.slice(1, 6).map((size) => ({ type, size })));
  const oneSize = (['regulator', 'mask', 'computer'] as const).map((type) => ({ type, size: '' as const }));
  for (const gear of [...sized, ...oneSize]) {
    const quantity = gear.size ? random.integer(5, 7) : 12;
    const body: StockInput = { ...gear, quantity, inService: random.chance(0.2) ? 1 : 0 };
    await api.PUT('/api/operators/{operatorId}/stock', { params: { path: { operatorId } }, body });
  }
  const rentals = services.db.selectFrom('offerings').select('id').where('operatorId', '=', operatorId);
  for (const { id: offeringId } of await rentals.where('kind', '=', 'rental').execute()) {
    await api.PUT('/api/operators/{operatorId}/offerings/{offeringId}/gear', {
      params: { path: { operatorId, offeringId } },
      body: { types: oneSize.map(({ type }) => type) },
    });
  }
}

function seatsBetween({ services }: World, { operatorId }: Shop, from: Date, days: number) {
  return services.db
    .selectFrom('participants')
    .innerJoin('slots', 'slots.id', 'slotId')
    .select(['participants.id', 'name', 'startAt'])
    .where('slots.operatorId', '=', operatorId)
    .where('state', '=', 'confirmed')
    .where('endAt', '>', from)
    .where('endAt', '<', new Date(from.getTime() + days * DAY_MS))
    .orderBy('startAt')
    .orderBy('participants.id')
    .execute();
}

/** Most of the coming week has signed, and a few of them are waiting for a doctor's clearance. */
async function collectWaivers(world: World, shop: Shop, form: WaiverForm): Promise<void> {
  const { random, clock } = world;
  const visitor = connect(world.url);
  for (const { id: participantId, name } of await seatsBetween(world, shop, clock.now(), 7)) {
    if (random.chance(0.25)) continue;
    const params = { path: { operatorId: shop.operatorId, participantId } };
    const { url } = await dataOf(
      shop.api.POST('/api/operators/{operatorId}/participants/{participantId}/waiver-link', { params }),
    );
    await visitor.POST('/api/waiver-links/sign', {
      body: {
        token: new URL(url).searchParams.get('token') ?? '',
        formId: form.id,
        birthDate: `${random.integer(1965, 2002)}-06-15`,
        answers: form.questions.map(() => random.chance(0.05)),
        emergencyContact: { name: 'Sandy Shore', phone: '+1 202 555 0142' },
        signedName: name,
        guardianRelation: '',
        agrees: true,
      },
    });
  }
}

/** Goes back in time for a torch that was never returned, a day that was closed and two payouts. */
async function addHistory(world: World, shop: Shop, today: Date): Promise<void> {
  const { operatorId, timeZone, api } = shop;
  const params = { path: { operatorId } };
  const borrower = (await seatsBetween(world, shop, new Date(today.getTime() - 7 * DAY_MS), 7)).at(-1);
  if (borrower) {
    world.clock.set(borrower.startAt);
    await api.POST('/api/operators/{operatorId}/participants/{participantId}/loans', {
      params: { path: { operatorId, participantId: borrower.id } },
      body: { gear: [{ type: 'torch', size: '' }] },
    });
  }
  const { availableMinor } = await dataOf(api.GET('/api/operators/{operatorId}/payouts/balance', { params }));
  for (const daysAgo of [15, 1]) {
    world.clock.set(new Date(today.getTime() - daysAgo * DAY_MS));
    const amountMinor = Math.floor(availableMinor / 50_000) * 10_000;
    if (amountMinor > 0)
      await api.POST('/api/operators/{operatorId}/payouts', { params, body: { id: newId(), amountMinor } });
  }
  await api.POST('/api/operators/{operatorId}/revenue/days/{day}/closes', {
    params: { path: { operatorId, day: shiftDay(dayIn(today, timeZone), -2) } },
    body: { countedCashMinor: 0, note: 'Everyone paid online.' },
  });
  world.clock.set(today);
}

export async function seedOffice(world: World): Promise<void> {
  const today = world.clock.now();
  const shops = world.services.db.selectFrom('operators').select(['id', 'ownerId', 'timeZone']).orderBy('name');
  for (const { id: operatorId, ownerId, timeZone } of await shops.execute()) {
    const api = Object.values(world.people).find(({ id }) => id === ownerId)?.api;
    if (!api) continue;
    const shop = { operatorId, timeZone, api };
    const params = { path: { operatorId } };
    const form = await dataOf(api.POST('/api/operators/{operatorId}/waiver-forms', { params, body: WAIVER }));
    await stockUp(world, shop);
    await collectWaivers(world, shop, form);
    await addHistory(world, shop, today);
  }
}
