import type { PaymentMethod } from '@scuba-social/core/money';
import type { Generated } from 'kysely';
import type { Migrations } from '../infra/index.ts';
import type { Account, EntryKind } from './accounts.ts';

interface Figure {
  operatorId: string;
  currency: string;
  kind: EntryKind;
  /** The operator's calendar day. */
  day: string;
  /** What was sold or promoted: an offering, a campaign. */
  itemId: string | null;
  method: PaymentMethod | null;
  /** Negative in an entry that takes an earlier one back. */
  amountMinor: number;
}

declare module '../infra/database/tables.ts' {
  interface Database {
    ledgerEntries: Figure & {
      id: Generated<number>;
      sourceId: string;
      fromAccount: Account;
      toAccount: Account;
      postedAt: Date;
    };
    /** Sums of the entries, kept by the statement that posts them. */
    ledgerDays: Figure & { entryCount: number };
    ledgerAccounts: { operatorId: string; currency: string; account: Account; balanceMinor: number };
  }
}

export const ledgerMigrations: Migrations = {
  '0500-ledger': `
    create table ledger_entries (
      id bigint generated always as identity primary key,
      operator_id uuid not null,
      currency text not null,
      kind text not null,
      source_id text not null,
      from_account text not null,
      to_account text not null check (to_account <> from_account),
      amount_minor bigint not null check (amount_minor <> 0),
      item_id uuid,
      method text,
      day date not null,
      posted_at timestamptz not null,
      unique (kind, source_id)
    );
    create index on ledger_entries (operator_id, day);
    create function refuse_ledger_change() returns trigger language plpgsql as $$
      begin raise exception 'The ledger is append-only.'; end
    $$;
    create trigger append_only before update or delete or truncate on ledger_entries
      for each statement execute function refuse_ledger_change();

    create table ledger_days (
      operator_id uuid not null,
      day date not null,
      currency text not null,
      kind text not null,
      item_id uuid,
      method text,
      amount_minor bigint not null,
      entry_count integer not null
    );
    create unique index on ledger_days (operator_id, day, currency, kind, coalesce(item_id::text, ''), coalesce(method, ''));
    create table ledger_accounts (
      operator_id uuid not null,
      currency text not null,
      account text not null,
      balance_minor bigint not null,
      primary key (operator_id, currency, account)
    )`,
};
