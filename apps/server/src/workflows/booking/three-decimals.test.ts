import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { offeringInput } from '../../features/offerings/testing/index.ts';
import { openShop } from '../../features/operators/testing/index.ts';
import { balanceOf } from '../../ledger/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, paidBooking, payShare } from './testing/index.ts';

const server = await startTestServer({ env: { PLATFORM_FEE_PCT: '2.5' } });
afterAll(() => server.close());
const shop = await openShop(server, { country: 'OM', currency: 'OMR', timeZone: 'Asia/Muscat' });

test('every amount of a booking in rials is one that a card can carry', async () => {
  const cancellationPolicy = { freeUntilHours: 240, lateRefundPct: 33 };
  const trip = { shop, priceMinor: 37_500, cancellationPolicy };
  const { diver, booking } = await paidBooking(server, { ...trip, party: 3, kind: 'deposit' });

  await payShare(server, diver, booking, 'balance');
  const { payments, refunds } = await cancelShare(diver, booking);
  await server.runJobs();

  expect(payments.map(({ amountMinor }) => amountMinor)).toEqual([28_130, 84_370]);
  expect(refunds.map(({ amountMinor }) => amountMinor)).toEqual([37_140]);
  expect(await balanceOf(server.db, { operatorId: shop.id, currency: 'OMR' }, 'card')).toBe(73_480);
});

test('refuses a price with a third decimal, beside its field', async () => {
  const input = offeringInput({ priceMinor: 37_505, extras: [{ id: newId(), name: 'Nitrox', priceMinor: 2125 }] });

  const { body } = await shop.owner.request('POST', `${shop.path}/offerings`, input);

  expect(body.error.message).toBe('In OMR, the third decimal must be 0.');
  expect(Object.keys(body.error.fields)).toEqual(['priceMinor', 'extras.0.priceMinor']);
});
