import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentStatus } from '@scuba-social/core/money';

export interface PaymentRequest {
  paymentId: string;
  amountMinor: number;
  currency: string;
  description: string;
  /** Whose sale this is. With none, the platform keeps the money. */
  payoutAccountId: string | null;
  /** The platform's part of a sale. */
  feeMinor: number;
  /** Where a hosted checkout sends the payer back to. */
  returnUrl: string;
  createdAt: Date;
  testCardLast4?: string | undefined;
}

export interface RefundRequest {
  refundId: string;
  paymentRef: string;
  amountMinor: number;
  currency: string;
  /** Whether the payment named a payout account, from which the refund is then taken. */
  fromPayoutAccount: boolean;
}

export interface PayoutRequest {
  payoutId: string;
  payoutAccountId: string;
  amountMinor: number;
  currency: string;
}

/** Where a payment, a refund or a payout stands. */
export interface Outcome {
  status: PaymentStatus;
  /** In words for the user. */
  failure?: string;
}

/** A payment as the provider remembers it, with what a person needs to find the payer. */
export interface TakenPayment {
  paymentId: string;
  providerRef: string;
  amountMinor: number;
  currency: string;
  description: string | null;
  payerEmail: string | null;
  createdAt: Date;
}

export type PayoutAccountStatus = 'pending' | 'active';

/** What a webhook is about. It never says what happened: we ask, so repeats and disorder do no harm. */
export interface ProviderNotice {
  about: 'payment' | 'refund' | 'payout_account';
  providerRef: string;
}

/**
 * Every call that creates something is idempotent on our id, and none is made inside a transaction. A call throws an
 * `AppError` when the provider has refused for good; after any other error, it may or may not have taken effect.
 */
export interface PaymentProvider {
  name: string;
  /** True if no money moves. The app then shows its own test-card form, and `TEST_PAYMENTS_NOTICE`. */
  isTest: boolean;
  /** Throws if the provider cannot charge this amount, for example because it is too small. */
  requireChargeable(amountMinor: number, currency: string): void;
  createPayment(request: PaymentRequest): Promise<{ providerRef: string; checkoutUrl: string | null }>;
  getStatus(providerRef: string): Promise<Outcome>;
  /** Stops a payment for which no card has been given. One that is under way carries on: ask for its status after. */
  cancelPayment(providerRef: string): Promise<void>;
  /** The payments that were created from `since` on and have succeeded. */
  listTaken(since: Date): Promise<TakenPayment[]>;
  createRefund(request: RefundRequest): Promise<{ providerRef: string }>;
  getRefundStatus(providerRef: string): Promise<Outcome>;
  createPayoutAccount(operator: { operatorId: string; country: string }): Promise<{ payoutAccountId: string }>;
  getPayoutAccountStatus(payoutAccountId: string): Promise<PayoutAccountStatus>;
  /** A short-lived link to the provider's page where the owner gives their details. Null if it needs none. */
  createOnboardingLink(payoutAccountId: string, returnUrl: string): Promise<string | null>;
  createPayout(request: PayoutRequest): Promise<{ providerRef: string }>;
  getPayoutStatus(payoutAccountId: string, providerRef: string): Promise<Outcome>;
  /** Throws unless the provider signed `body`. Null for an event that does not concern us. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): ProviderNotice | null;
}
