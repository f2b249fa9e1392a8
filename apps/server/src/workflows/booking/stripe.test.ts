import { afterAll, expect, test } from 'vitest';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { openShop } from '../../features/operators/testing/index.ts';
import { startFakeStripe } from '../../infra/providers/payments/testing/fake-stripe.ts';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, holdSeats, readBooking, startPayment } from './testing/index.ts';

const stripe = await startFakeStripe();
const server = await startTestServer({ env: { ...stripe.env, PLATFORM_FEE_PCT: '2' } });
afterAll(() => server.close().finally(stripe.close));

const deliver = async ({ body, headers }) =>
  (await server.signedOut.request('POST', '/api/payments/webhook', body, headers)).status;
const lastSent = (path) => stripe.requests.findLast((request) => request.path === path);

const shop = await openShop(server);
const [account] = stripe.all('account');
stripe.finishOnboarding(account.id);
await deliver(stripe.event('account.updated', account.id, { secret: stripe.env.STRIPE_CONNECT_WEBHOOK_SECRET }));
const { slot } = await publishTrip(server, { shop });
const ana = await server.signUp();

async function openCheckout() {
  const booking = await holdSeats(ana, slot);
  const payment = await startPayment(ana, booking, 'deposit');
  return { booking, payment, sessionId: payment.checkoutUrl.split('/').at(-1) };
}

test('takes a deposit through events that repeat and come out of order, and refunds it from the shop', async () => {
  const { booking, payment, sessionId } = await openCheckout();
  expect(lastSent('/v1/checkout/sessions')).toMatchObject({
    headers: { 'idempotency-key': payment.id },
    params: {
      'payment_intent_data[transfer_data][destination]': account.id,
      'payment_intent_data[application_fee_amount]': '100',
    },
  });
  const stale = stripe.event('checkout.session.expired', sessionId);
  stripe.enterCard(sessionId, 'accepted');
  const completed = stripe.event('checkout.session.completed', sessionId);

  for (const event of [completed, stale, completed]) expect(await deliver(event)).toBe(204);

  expect(await readBooking(ana, booking)).toMatchObject({ status: 'deposit_paid', paidMinor: 5000 });
  await cancelShare(ana, booking);
  await server.runJobs();
  expect(lastSent('/v1/refunds').params).toMatchObject({ amount: '5000', reverse_transfer: 'true' });
  expect((await readBooking(ana, booking)).refunds).toMatchObject([{ status: 'succeeded' }]);
});

test('refuses an event that is wrongly signed, changed or old', async () => {
  const { booking, sessionId } = await openCheckout();
  stripe.enterCard(sessionId, 'accepted');
  const event = (options) => stripe.event('checkout.session.completed', sessionId, options);
  const changed = { ...event(), body: Buffer.from(`${event().body} `) };

  for (const forged of [event({ secret: 'whsec_other' }), event({ ageS: 600 }), changed])
    expect(await deliver(forged)).toBe(403);

  expect(await readBooking(ana, booking)).toMatchObject({ status: 'pending_payment' });
});

test("closes the checkout with the 15-minute hold, although Stripe's shortest is 30", async () => {
  const { sessionId } = await openCheckout();
  server.clock.advance({ minutes: 15 });

  await server.runSchedule('payments.reconcile');

  expect(stripe.all('checkout.session').find(({ id }) => id === sessionId).status).toBe('expired');
});
