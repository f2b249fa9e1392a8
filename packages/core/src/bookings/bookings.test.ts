import { expect, test } from 'vitest';
import { DEFAULT_CANCELLATION_POLICY, newGroupCode, paymentOptions, refundPct, standingOf } from './index.ts';

const seat = (values = {}) => ({
  state: 'confirmed',
  attendance: 'expected',
  priceMinor: 200,
  paidMinor: 0,
  refundedMinor: 0,
  ...values,
});
const paid = seat({ paidMinor: 200 });

test.each([
  ['pending_payment', 200, [seat({ state: 'held' })]],
  ['deposit_paid', 150, [seat({ paidMinor: 50 })]],
  ['paid', 0, [paid, seat({ state: 'held' }), seat({ state: 'cancelled', paidMinor: 50 })]],
  ['paid', 0, [paid, { ...paid, attendance: 'checked_in' }]],
  ['checked_in', 200, [seat({ attendance: 'checked_in' }), { ...paid, attendance: 'no_show' }]],
  ['cancelled', 0, [seat({ state: 'cancelled', paidMinor: 50 })]],
  ['refunded', 0, [seat({ state: 'cancelled', refundedMinor: 50 })]],
])('derives %s with %i due', (status, balanceMinor, seats) => {
  expect(standingOf(seats)).toMatchObject({ status, balanceMinor });
});

test('offers no deposit that is the whole price', () => {
  expect(paymentOptions([seat({ state: 'held' })], { depositPct: 100, currency: 'USD' })).toEqual([
    { kind: 'full', amountMinor: 200 },
  ]);
});

test('refunds in full at exactly 48 hours, and not a moment later', () => {
  const pctAt = (now) => refundPct(DEFAULT_CANCELLATION_POLICY, new Date('2027-05-03T08:00Z'), new Date(now));

  expect([pctAt('2027-05-01T08:00:00.000Z'), pctAt('2027-05-01T08:00:00.001Z')]).toEqual([100, 0]);
});

test('makes group codes of 8 characters with no look-alikes', () => {
  for (let made = 0; made < 200; made++) expect(newGroupCode()).toMatch(/^[^a-z0O1IL2Z5S8BUV]{8}$/);
});
