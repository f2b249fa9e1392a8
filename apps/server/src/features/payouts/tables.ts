import type { PaymentStatus } from '@scuba-social/core/money';
import type { Migrations } from '../../infra/index.ts';
import type { Books } from '../../ledger/index.ts';

export interface PayoutRow extends Books {
  id: string;
  amountMinor: number;
  status: PaymentStatus;
  failure: string | null;
  provider: string;
  providerRef: string | null;
  payoutAccountId: string;
  createdAt: Date;
}

declare module '../../infra/database/tables.ts' {
  interface Database {
    payouts: PayoutRow;
  }
}

export const migrations: Migrations = {
  '0670-payouts': `
    create table payouts (
      id uuid primary key,
      operator_id uuid not null references operators,
      currency text not null,
      time_zone text not null,
      amount_minor bigint not null check (amount_minor > 0),
      status text not null,
      failure text,
      provider text not null,
      provider_ref text unique,
      payout_account_id text not null,
      created_at timestamptz not null
    );
    create index on payouts (operator_id, id);
    create index on payouts (status, created_at)`,
};
