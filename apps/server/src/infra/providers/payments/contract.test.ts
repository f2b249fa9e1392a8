import { newId } from '@scuba-social/core/common';
import { TEST_CARDS } from '@scuba-social/core/money';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestClock } from '../../../testing/clock.ts';
import { choosePaymentProvider, LOCAL_CONFIRMATION_DELAY_S } from './index.ts';
import { startFakeStripe } from './testing/fake-stripe.ts';

const fake = await startFakeStripe();
afterAll(fake.close);
const clock = createTestClock();
const choose = (env) => choosePaymentProvider({ env, reachable: false }, clock);
const stripe = choose(fake.env);

const paymentRequest = (values = {}) => ({
  paymentId: newId(),
  amountMinor: 5000,
  currency: 'USD',
  description: 'Deposit for a reef trip',
  payoutAccountId: null,
  feeMinor: 0,
  returnUrl: 'https://dive.example/bookings',
  createdAt: clock.now(),
  ...values,
});

/** What the payer, the owner and the bank do, which is all that differs between providers. */
const SUBJECTS = [
  {
    provider: choose({}),
    enterCard: () => clock.advance({ seconds: LOCAL_CONFIRMATION_DELAY_S }),
    finishOnboarding() {},
    arrive() {},
  },
  { provider: stripe, enterCard: fake.enterCard, finishOnboarding: fake.finishOnboarding, arrive: fake.arrive },
];

describe.each(SUBJECTS)('the $provider.name provider', ({ provider, enterCard, finishOnboarding, arrive }) => {
  async function payWith(card) {
    const { providerRef } = await provider.createPayment(paymentRequest({ testCardLast4: TEST_CARDS[card].slice(-4) }));
    expect(await provider.getStatus(providerRef)).toEqual({ status: 'processing' });
    enterCard(providerRef, card);
    return providerRef;
  }

  test('keeps a payment processing until it is confirmed, after which cancelling does nothing', async () => {
    const providerRef = await payWith('accepted');
    await provider.cancelPayment(providerRef);

    expect(await provider.getStatus(providerRef)).toEqual({ status: 'succeeded' });
  });

  test('ends a declined payment as failed, with its reason', async () => {
    const providerRef = await payWith('declined');
    await provider.cancelPayment(providerRef);
    await provider.cancelPayment(providerRef);

    expect(await provider.getStatus(providerRef)).toEqual({ status: 'failed', failure: 'Your card was declined.' });
  });

  test('makes one payment of a request that is repeated later', async () => {
    const request = paymentRequest();
    const first = await provider.createPayment(request);
    clock.advance({ seconds: 30 });

    expect(await provider.createPayment(request)).toEqual(first);
    expect(await provider.createPayment(paymentRequest())).not.toEqual(first);
  });

  test('refunds a part once for each id', async () => {
    const paymentRef = await payWith('accepted');
    const request = { refundId: newId(), paymentRef, amountMinor: 2000, currency: 'USD', fromPayoutAccount: false };
    const first = await provider.createRefund(request);
    fake.forgetIdempotencyKeys();

    expect(await provider.createRefund(request)).toEqual(first);
    expect(await provider.createRefund({ ...request, refundId: newId() })).not.toEqual(first);
    expect(await provider.getRefundStatus(first.providerRef)).toEqual({ status: 'succeeded' });
  });

  test('opens one payout account for an operator, and pays out once for each id', async () => {
    const operator = { operatorId: newId(), country: 'US' };
    const { payoutAccountId } = await provider.createPayoutAccount(operator);
    expect(await provider.createPayoutAccount(operator)).toEqual({ payoutAccountId });
    const link = await provider.createOnboardingLink(payoutAccountId, 'https://dive.example/business');
    expect(await provider.getPayoutAccountStatus(payoutAccountId)).toBe(link ? 'pending' : 'active');
    finishOnboarding(payoutAccountId);
    expect(await provider.getPayoutAccountStatus(payoutAccountId)).toBe('active');

    const request = { payoutId: newId(), payoutAccountId, amountMinor: 1000, currency: 'USD' };
    const { providerRef } = await provider.createPayout(request);
    expect(await provider.createPayout(request)).toEqual({ providerRef });
    arrive(providerRef);
    expect(await provider.getPayoutStatus(payoutAccountId, providerRef)).toEqual({ status: 'succeeded' });
  });

  test('refuses a webhook that is not signed', () => {
    expect(() => provider.readWebhook(Buffer.from('{"type":"checkout.session.completed"}'), {})).toThrow('Not allowed');
  });
});

describe("Stripe's own rules", () => {
  test.each([
    ['USD', 5000, '5000'],
    ['JPY', 2500, '2500'],
    ['ISK', 2500, '250000'],
    ['OMR', 12_340, '12340'],
  ])('sends %s %i as %s', async (currency, amountMinor, sent) => {
    await stripe.createPayment(paymentRequest({ currency, amountMinor }));

    expect(fake.requests.at(-1).params['line_items[0][price_data][unit_amount]']).toBe(sent);
  });

  test('refuses an amount that Stripe cannot charge before asking it', () => {
    expect(() => stripe.requireChargeable(49, 'USD')).toThrow('The smallest card payment is $0.50.');
    expect(() => stripe.requireChargeable(12_345, 'OMR')).toThrow('only two decimals');
    expect(() => stripe.requireChargeable(50, 'JPY')).not.toThrow();
  });

  test('leaves a declined checkout open for another card', async () => {
    const { providerRef } = await stripe.createPayment(paymentRequest());
    fake.enterCard(providerRef, 'declined');

    expect(await stripe.getStatus(providerRef)).toEqual({ status: 'processing' });
  });

  test('tells a refusal from an outage', async () => {
    const { payoutAccountId } = await stripe.createPayoutAccount({ operatorId: newId(), country: 'US' });
    await expect(stripe.createPayment(paymentRequest({ payoutAccountId }))).rejects.toMatchObject({ name: 'AppError' });

    const gone = await startFakeStripe();
    gone.close();
    await expect(choose(gone.env).createPayment(paymentRequest())).rejects.toMatchObject({
      type: 'StripeConnectionError',
    });
  });
});
