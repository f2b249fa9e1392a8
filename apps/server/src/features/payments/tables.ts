import type { PaymentKind, PaymentMethod, PaymentStatus } from '@scuba-social/core/money';
import type { Generated, Selectable } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

interface PaymentsTable {
  id: string;
  /** What is paid for. Whoever starts the payment names it, and hears of it again through the payment events. */
  purpose: string;
  referenceId: string;
  operatorId: string;
  /** Null for a guest, and once the account is deleted. */
  payerId: string | null;
  /** The member of staff who took a cash or terminal payment. */
  takenById: string | null;
  itemId: string | null;
  kind: PaymentKind;
  method: PaymentMethod;
  description: string;
  currency: string;
  timeZone: string;
  amountMinor: number;
  feeMinor: number;
  /** All refunds that were asked for, whether or not they have arrived. */
  refundedMinor: Generated<number>;
  status: PaymentStatus;
  failure: string | null;
  provider: string | null;
  providerRef: string | null;
  payoutAccountId: string | null;
  returnUrl: string | null;
  checkoutUrl: string | null;
  testCardLast4: string | null;
  createdAt: Date;
  /** When we close the checkout if nobody has paid. */
  expiresAt: Date;
}

/** `excess` is money that we could not use: too late, or more than was due. */
export type RefundReason = 'cancelled' | 'excess' | 'goodwill';

interface RefundsTable {
  id: string;
  paymentId: string;
  reason: RefundReason;
  amountMinor: number;
  feeMinor: number;
  status: PaymentStatus;
  /** Each try after a failure is a new refund to the provider. */
  attempt: Generated<number>;
  providerRef: string | null;
  createdAt: Date;
}

export type PaymentRow = Selectable<PaymentsTable>;
export type RefundRow = Selectable<RefundsTable>;

declare module '../../infra/database/tables.ts' {
  interface Database {
    payments: PaymentsTable;
    refunds: RefundsTable;
  }
}

export const migrations: Migrations = {
  '0510-payments': `
    create table payments (
      id uuid primary key,
      purpose text not null,
      reference_id uuid not null,
      operator_id uuid not null,
      payer_id uuid references users on delete set null,
      taken_by_id uuid references users on delete set null,
      item_id uuid,
      kind text not null,
      method text not null,
      description text not null,
      currency text not null,
      time_zone text not null,
      amount_minor bigint not null check (amount_minor > 0),
      fee_minor bigint not null check (fee_minor between 0 and amount_minor),
      refunded_minor bigint not null default 0 check (refunded_minor between 0 and amount_minor),
      status text not null,
      failure text,
      provider text,
      provider_ref text unique,
      payout_account_id text,
      return_url text,
      checkout_url text,
      test_card_last4 text,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on payments (reference_id);
    create index on payments (payer_id);
    create index on payments (taken_by_id) where taken_by_id is not null;
    create index on payments (operator_id, created_at);
    create index on payments (id) where status = 'processing';

    create table refunds (
      id uuid primary key,
      payment_id uuid not null references payments,
      reason text not null,
      amount_minor bigint not null check (amount_minor > 0),
      fee_minor bigint not null,
      status text not null,
      attempt integer not null default 1,
      provider_ref text unique,
      created_at timestamptz not null
    );
    create index on refunds (payment_id);
    create index on refunds (id) where status <> 'succeeded'`,
};
