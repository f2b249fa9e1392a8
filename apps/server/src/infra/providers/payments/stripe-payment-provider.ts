import { idSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import Stripe from 'stripe';
import { MINUTE_S } from '../../clock.ts';
import type { Outcome, PaymentProvider, PaymentRequest, ProviderNotice, TakenPayment } from './payment-provider.ts';
import { fromStripeAmount, requireChargeable, toStripeAmount } from './stripe-amounts.ts';

export interface StripeSettings {
  secretKey: string;
  /** Stripe signs the platform's events and its connected accounts' events for two endpoints, each with its secret. */
  webhookSecrets: string[];
  apiUrl: string;
}

/**
 * Stripe keeps a checkout open for at least 30 minutes from when it gets the request, which is longer than a hold.
 * So we close it ourselves, and this is only the backstop. It counts from our row, so a retry sends the same request.
 */
const CHECKOUT_LIFETIME_S = 60 * MINUTE_S;
const MAX_METADATA_LENGTH = 500;
const TIMEOUT_MS = 10_000;

function checkoutParams(request: PaymentRequest): Stripe.Checkout.SessionCreateParams {
  const { paymentId, currency, payoutAccountId, feeMinor, returnUrl } = request;
  const price = {
    currency: currency.toLowerCase(),
    unit_amount: toStripeAmount(request.amountMinor, currency),
    product_data: { name: request.description },
  };
  return {
    mode: 'payment',
    client_reference_id: paymentId,
    metadata: { description: request.description.slice(0, MAX_METADATA_LENGTH) },
    line_items: [{ quantity: 1, price_data: price }],
    // Cards answer at once. A bank debit takes days, and no seat is held that long.
    allowed_payment_method_types: ['card'],
    expires_at: Math.floor(request.createdAt.getTime() / 1000) + CHECKOUT_LIFETIME_S,
    success_url: returnUrl,
    cancel_url: returnUrl,
    payment_intent_data: {
      metadata: { paymentId },
      ...(payoutAccountId && { on_behalf_of: payoutAccountId, transfer_data: { destination: payoutAccountId } }),
      ...(feeMinor > 0 && { application_fee_amount: toStripeAmount(feeMinor, currency) }),
    },
  };
}

/** A declined card leaves the checkout open for another, so only expiry makes a payment fail. */
function checkoutOutcome(session: Stripe.Checkout.Session): Outcome {
  if (session.payment_status === 'paid') return { status: 'succeeded' };
  if (session.status !== 'expired') return { status: 'processing' };
  const intent = typeof session.payment_intent === 'object' ? session.payment_intent : null;
  return { status: 'failed', failure: intent?.last_payment_error?.message ?? 'The payment was not completed in time.' };
}

/** The account may also sell other things. Those checkouts do not carry one of our ids. */
function takenPaymentOf(session: Stripe.Checkout.Session): TakenPayment | null {
  const paymentId = idSchema.safeParse(session.client_reference_id).data;
  if (!paymentId || session.payment_status !== 'paid') return null;
  const currency = session.currency?.toUpperCase() ?? '';
  return {
    paymentId,
    providerRef: session.id,
    amountMinor: fromStripeAmount(session.amount_total ?? 0, currency),
    currency,
    description: session.metadata?.description ?? null,
    payerEmail: session.customer_details?.email ?? null,
    createdAt: new Date(session.created * 1000),
  };
}

/** Refunds and payouts share their statuses, but for the word for success. */
function transferOutcome(status: string | null): Outcome {
  if (status === 'succeeded' || status === 'paid') return { status: 'succeeded' };
  if (status === 'failed' || status === 'canceled') return { status: 'failed', failure: 'The bank did not accept it.' };
  return { status: 'processing' };
}

function noticeOf({ type, data }: Stripe.Event): ProviderNotice | null {
  if (!('id' in data.object) || !data.object.id) return null;
  const providerRef = data.object.id;
  if (type.startsWith('checkout.session.')) return { about: 'payment', providerRef };
  if (type.startsWith('refund.')) return { about: 'refund', providerRef };
  return type === 'account.updated' ? { about: 'payout_account', providerRef } : null;
}

/** A request that Stripe calls invalid has had no effect, and would be refused again. */
function asRefusal(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeInvalidRequestError)) throw error;
  throw new AppError('invalid_input', `The payment service refused this: ${error.message}`, { cause: error });
}

/** Destination charges through hosted Checkout, so no card number reaches this server. */
export function createStripePaymentProvider({ secretKey, webhookSecrets, apiUrl }: StripeSettings): PaymentProvider {
  const { hostname, port, protocol } = new URL(apiUrl);
  const stripe = new Stripe(secretKey, {
    host: hostname,
    ...(protocol === 'http:' && { protocol: 'http' }),
    ...(port && { port }),
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });

  return {
    name: 'stripe',
    isTest: false,
    requireChargeable,
    async createPayment(request) {
      const session = await stripe.checkout.sessions
        .create(checkoutParams(request), { idempotencyKey: request.paymentId })
        .catch(asRefusal);
      return { providerRef: session.id, checkoutUrl: session.url };
    },
    async getStatus(providerRef) {
      return checkoutOutcome(await stripe.checkout.sessions.retrieve(providerRef, { expand: ['payment_intent'] }));
    },
    async cancelPayment(providerRef) {
      await stripe.checkout.sessions.expire(providerRef).catch(async (error: unknown) => {
        // Stripe refuses to expire a checkout that has already been paid or has expired.
        if ((await stripe.checkout.sessions.retrieve(providerRef)).status === 'open') throw error;
      });
    },
    async listTaken(since) {
      const created = { gte: Math.floor(since.getTime() / 1000) };
      const taken: TakenPayment[] = [];
      for await (const session of stripe.checkout.sessions.list({ created, status: 'complete', limit: 100 })) {
        const payment = takenPaymentOf(session);
        if (payment) taken.push(payment);
      }
      return taken;
    },
    async createRefund({ refundId, paymentRef, amountMinor, currency, fromPayoutAccount }) {
      const { payment_intent: intent } = await stripe.checkout.sessions.retrieve(paymentRef);
      if (typeof intent !== 'string') throw new AppError('conflict', 'This payment was never made.');
      // Stripe forgets an idempotency key after a day, and an outage may last longer.
      for await (const made of stripe.refunds.list({ payment_intent: intent })) {
        if (made.metadata?.refundId === refundId) return { providerRef: made.id };
      }
      const params = {
        payment_intent: intent,
        amount: toStripeAmount(amountMinor, currency),
        metadata: { refundId },
        ...(fromPayoutAccount && { reverse_transfer: true, refund_application_fee: true }),
      };
      const refund = await stripe.refunds.create(params, { idempotencyKey: refundId }).catch(asRefusal);
      return { providerRef: refund.id };
    },
    getRefundStatus: async (providerRef) => transferOutcome((await stripe.refunds.retrieve(providerRef)).status),
    async createPayoutAccount({ operatorId, country }) {
      const params: Stripe.AccountCreateParams = {
        country,
        controller: {
          stripe_dashboard: { type: 'express' },
          fees: { payer: 'application' },
          losses: { payments: 'application' },
        },
        capabilities: { card_payments: { requested: true }, transfers: { requested: true } },
        // The ledger decides what is paid out, and when.
        settings: { payouts: { schedule: { interval: 'manual' } } },
        metadata: { operatorId },
      };
      const account = await stripe.accounts
        .create(params, { idempotencyKey: `${operatorId}:${country}` })
        .catch(asRefusal);
      return { payoutAccountId: account.id };
    },
    async getPayoutAccountStatus(payoutAccountId) {
      const account = await stripe.accounts.retrieve(payoutAccountId);
      return account.charges_enabled && account.payouts_enabled ? 'active' : 'pending';
    },
    async createOnboardingLink(account, returnUrl) {
      const urls = { return_url: returnUrl, refresh_url: returnUrl };
      return (await stripe.accountLinks.create({ account, type: 'account_onboarding', ...urls }).catch(asRefusal)).url;
    },
    async createPayout({ payoutId, payoutAccountId, amountMinor, currency }) {
      const params = { amount: toStripeAmount(amountMinor, currency), currency: currency.toLowerCase() };
      const payout = await stripe.payouts
        .create(params, { idempotencyKey: payoutId, stripeAccount: payoutAccountId })
        .catch(asRefusal);
      return { providerRef: payout.id };
    },
    async getPayoutStatus(stripeAccount, providerRef) {
      return transferOutcome((await stripe.payouts.retrieve(providerRef, {}, { stripeAccount })).status);
    },
    readWebhook(body, headers) {
      for (const secret of webhookSecrets) {
        try {
          return noticeOf(stripe.webhooks.constructEvent(body, headers['stripe-signature'] ?? '', secret));
        } catch (error) {
          if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
        }
      }
      throw new AppError('not_allowed');
    },
  };
}
