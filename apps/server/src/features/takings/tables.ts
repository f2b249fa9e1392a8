import type { DayCloseInput } from '@scuba-social/core/takings';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** Confirmed bookings and seats, kept by triggers, so that a chart costs one row for each departure. */
    slotTallies: { slotId: string; bookings: number; seats: number };
    dayCloses: DayCloseInput & {
      id: string;
      operatorId: string;
      day: string;
      expectedCashMinor: number;
      /** Of the day's sales and refunds. The ledger only grows, so a higher count means that the day has changed. */
      entryCount: number;
      closerName: string;
      closedAt: Date;
    };
  }
}

/** Keeps one column of `slot_tallies` at the number of rows of `table` whose `column` has one of `values`. */
function tally(table: string, counter: string, column: string, values: string): string {
  const counts = (row: string): string => `${row}.${column} in (${values})`;
  return `
    create function tally_${counter}() returns trigger language plpgsql as $$
    begin
      if tg_op = 'UPDATE' and ${counts('old')} then
        update slot_tallies set ${counter} = ${counter} - 1 where slot_id = old.slot_id;
      end if;
      if ${counts('new')} then
        insert into slot_tallies (slot_id, ${counter}) values (new.slot_id, 1)
        on conflict (slot_id) do update set ${counter} = slot_tallies.${counter} + 1;
      end if;
      return null;
    end $$;
    create trigger tally_added after insert on ${table}
      for each row when (${counts('new')}) execute function tally_${counter}();
    create trigger tally_changed after update of slot_id, ${column} on ${table}
      for each row when (old.slot_id <> new.slot_id or (${counts('old')}) <> (${counts('new')}))
      execute function tally_${counter}();`;
}

export const migrations: Migrations = {
  '0680-takings': `
    create table slot_tallies (
      slot_id uuid primary key,
      bookings integer not null default 0,
      seats integer not null default 0
    );
    ${tally('bookings', 'bookings', 'status', `'deposit_paid', 'paid', 'checked_in'`)}
    ${tally('participants', 'seats', 'state', `'confirmed'`)}
    create index on bookings (operator_id) where balance_minor > 0 and status <> 'pending_payment';
    create index on payments (operator_id, created_at) where status <> 'succeeded';

    create table day_closes (
      id uuid primary key,
      operator_id uuid not null references operators,
      day date not null,
      counted_cash_minor bigint not null,
      expected_cash_minor bigint not null,
      entry_count integer not null,
      note text not null,
      closer_name text not null,
      closed_at timestamptz not null
    );
    create index on day_closes (operator_id, day)`,
};
