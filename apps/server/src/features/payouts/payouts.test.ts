import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { race } from '../../testing/race.ts';
import { cancelShare, paidBooking } from '../../workflows/booking/testing/index.ts';
import { openPayout } from './request.ts';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());
const provider = server.services.providers.payments;

/** A shop that has taken 200.00 by card. */
async function shopWithTakings() {
  const trip = await paidBooking(server);
  const { owner, path } = trip.shop;
  return {
    ...trip,
    payOut: (amountMinor, id = newId()) => owner.post(`${path}/payouts`, { id, amountMinor }),
    balance: () => owner.get(`${path}/payouts/balance`),
    history: async () => (await owner.get(`${path}/payouts`)).items,
  };
}

test('pays out up to the balance, and once for a request that is sent twice', async () => {
  const { payOut, balance, history } = await shopWithTakings();
  const { id } = await payOut(15_000);
  await payOut(15_000, id);

  await expect(payOut(5_001)).rejects.toThrow('Only $50.00 is available.');
  expect(await balance()).toMatchObject({ availableMinor: 5_000, paidOutMinor: 15_000 });
  expect(await history()).toMatchObject([{ id, amountMinor: 15_000, status: 'succeeded' }]);
});

test.each([
  { locks: true, availableMinor: 5_000, title: 'with its lock, one of two concurrent payouts is refused' },
  { locks: false, availableMinor: -10_000, title: 'as a control, without it both overdraw the balance' },
])('$title', async ({ locks, availableMinor }) => {
  const { shop, balance } = await shopWithTakings();
  const payOut = (services) => openPayout(services, shop.id, { id: newId(), amountMinor: 15_000 });

  await race(server.services, { locks }, [payOut, payOut]);

  expect(await balance()).toMatchObject({ availableMinor });
});

test('keeps back a refund that is still on its way', async () => {
  const { diver, booking, payOut, balance } = await shopWithTakings();
  await cancelShare(diver, booking);

  expect(await balance()).toMatchObject({ availableMinor: 0, heldMinor: 20_000 });
  await expect(payOut(1)).rejects.toMatchObject({ code: 'conflict' });
});

test('a payout that the provider refuses goes back into the balance', async () => {
  const { payOut, balance } = await shopWithTakings();
  vi.spyOn(provider, 'createPayout').mockRejectedValue(new AppError('conflict', 'The funds have not cleared.'));

  expect(await payOut(20_000)).toMatchObject({ status: 'failed', failure: 'The funds have not cleared.' });
  expect(await balance()).toMatchObject({ availableMinor: 20_000, paidOutMinor: 0 });
});

test('a payout with no answer is sent again under the same id, and one that the bank returns is put back once', async () => {
  const { payOut, balance, history } = await shopWithTakings();
  const create = vi.spyOn(provider, 'createPayout').mockRejectedValueOnce(new Error('timeout'));
  const { id, status } = await payOut(20_000);
  expect([status, (await balance()).availableMinor]).toEqual(['processing', 0]);

  await server.runSchedule('payouts.reconcile');
  expect(create.mock.calls.filter(([request]) => request.payoutId === id)).toHaveLength(2);
  expect(await history()).toMatchObject([{ status: 'succeeded' }]);

  vi.spyOn(provider, 'getPayoutStatus').mockResolvedValue({ status: 'failed', failure: 'The account is closed.' });
  await server.runSchedule('payouts.find-returned');
  await server.runSchedule('payouts.find-returned');
  expect(await history()).toMatchObject([{ status: 'failed' }]);
  expect(await balance()).toMatchObject({ availableMinor: 20_000 });
});
