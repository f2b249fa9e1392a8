import type { PaymentMethod } from '@scuba-social/core/money';
import { sql } from 'kysely';
import type { Clock, Tx } from '../infra/index.ts';
import { accountsOf, type EntryKind } from './accounts.ts';

/** One operator's books in one currency. */
export interface Books {
  operatorId: string;
  currency: string;
  timeZone: string;
}

export interface Entry {
  kind: EntryKind;
  /** What caused it. A second entry of the same kind and source is ignored. */
  sourceId: string;
  amountMinor: number;
  itemId?: string | null;
  method?: PaymentMethod;
}

/**
 * Locks all of an operator's accounts until the transaction ends. Take it before reading a balance that decides a
 * debit, and after any slot, booking or payment. It is one lock, so entries in any order cannot deadlock.
 */
export async function lockAccounts(tx: Tx, operatorId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`ledger:${operatorId}`}, 0))`.execute(tx);
}

export async function postEntry(tx: Tx, clock: Clock, books: Books, entry: Entry): Promise<void> {
  if (entry.amountMinor === 0) return;
  await lockAccounts(tx, books.operatorId);
  const [from, to] = accountsOf(entry.kind, entry.method);
  const now = clock.now();
  await sql`
    with entry as (
      insert into ledger_entries
        (operator_id, currency, kind, source_id, from_account, to_account, amount_minor, item_id, method, day, posted_at)
      values (
        ${books.operatorId}, ${books.currency}, ${entry.kind}, ${entry.sourceId}, ${from}, ${to}, ${entry.amountMinor},
        ${entry.itemId ?? null}, ${entry.method ?? null}, (${now}::timestamptz at time zone ${books.timeZone})::date, ${now}
      )
      on conflict (kind, source_id) do nothing
      returning *
    ), days as (
      insert into ledger_days (operator_id, day, currency, kind, item_id, method, amount_minor, entry_count)
      select operator_id, day, currency, kind, item_id, method, amount_minor, sign(amount_minor) from entry
      on conflict (operator_id, day, currency, kind, coalesce(item_id::text, ''), coalesce(method, '')) do update set
        amount_minor = ledger_days.amount_minor + excluded.amount_minor,
        entry_count = ledger_days.entry_count + excluded.entry_count
    )
    insert into ledger_accounts (operator_id, currency, account, balance_minor)
    select operator_id, currency, side.account, side.change
    from entry, lateral (values (from_account, -amount_minor), (to_account, amount_minor)) side (account, change)
    on conflict (operator_id, currency, account) do update set
      balance_minor = ledger_accounts.balance_minor + excluded.balance_minor
  `.execute(tx);
}
