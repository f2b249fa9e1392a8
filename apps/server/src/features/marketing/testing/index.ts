import { newId } from '@scuba-social/core/common';
import { type CampaignDetail, type CampaignInput, unitPriceOf } from '@scuba-social/core/marketing';
import { dayIn } from '@scuba-social/core/offerings';
import { LOCAL_CONFIRMATION_DELAY_S } from '../../../infra/index.ts';
import type { TestServer, TestUser } from '../../../testing/index.ts';
import { holdSeats, startPayment } from '../../../workflows/booking/testing/index.ts';
import { publishTrip } from '../../offerings/testing/index.ts';

export type Advertiser = Awaited<ReturnType<typeof openAdvertiser>>;

/** A shop that prices in dollars, with a free trip a month from now and `walletMinor` in its wallet. */
export async function openAdvertiser(
  server: TestServer,
  walletMinor = 1000,
  trip: Parameters<typeof publishTrip>[1] = {},
) {
  const published = await publishTrip(server, { priceMinor: 0, capacity: 500, startsInHours: 720, ...trip });
  const { shop, offering, slot } = published;
  const { owner } = shop;
  const pathOf = ({ id }: { id: string }): string => `${shop.path}/campaigns/${id}`;
  const today = (): string => dayIn(server.clock.now(), shop.timeZone);
  const balance = async (): Promise<number> => (await owner.get(`${shop.path}/wallet`)).balanceMinor;

  async function topUp(amountMinor: number): Promise<void> {
    await owner.post(`${shop.path}/wallet/top-ups`, { id: newId(), amountMinor });
    server.clock.advance({ seconds: LOCAL_CONFIRMATION_DELAY_S });
    await balance();
  }

  const input = (values: Partial<CampaignInput> = {}): CampaignInput => ({
    kind: 'payg',
    name: 'Spring push',
    budgetMinor: 100_000,
    startAt: today(),
    endAt: null,
    offeringId: offering.id,
    countries: [],
    subject: 'Mantas are back',
    body: 'Come and see them.',
    ...values,
  });
  const draft = (values?: Partial<CampaignInput>): Promise<CampaignDetail> =>
    owner.post(`${shop.path}/campaigns`, input(values));
  const read = (campaign: { id: string }): Promise<CampaignDetail> => owner.get(pathOf(campaign));

  async function start(campaign: { id: string }): Promise<CampaignDetail> {
    const { kind, recipientsLeft: recipients } = await read(campaign);
    const { marketingPrices } = await owner.get('/api/settings');
    return owner.post(`${pathOf(campaign)}/start`, {
      unitPriceMinor: unitPriceOf(marketingPrices.USD, kind),
      recipients,
    });
  }

  async function book(diver: TestUser, date: { id: string } = slot): Promise<void> {
    const booking = await holdSeats(diver, date);
    if (booking.status === 'pending_payment') await startPayment(diver, booking, 'full');
  }

  if (walletMinor > 0) await topUp(walletMinor);
  return {
    ...{ ...published, owner, pathOf, today, balance, topUp, input, draft, read, start, book },
    run: async (values?: Partial<CampaignInput>) => start(await draft(values)),
    /** A diver who has booked the trip and asked for the shop's news. */
    async subscriber(...account: Parameters<TestServer['signUp']>): Promise<TestUser> {
      const diver = await server.signUp(...account);
      await book(diver);
      await diver.put(`/api/me/shop-news/${shop.id}`, { optedIn: true });
      return diver;
    },
  };
}

export const click = (diver: TestUser, { id }: { id: string }): Promise<void> =>
  diver.post(`/api/placements/${id}/click`);
