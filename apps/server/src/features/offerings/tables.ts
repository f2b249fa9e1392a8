import type { CancellationPolicy } from '@scuba-social/core/bookings';
import type { Extra, OfferingInput, OfferingStatus } from '@scuba-social/core/offerings';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    offerings: Omit<OfferingInput, 'cancellationPolicy' | 'extras'> & {
      id: string;
      operatorId: string;
      status: Generated<OfferingStatus>;
      /** Set while a moderator has it hidden: the status that it goes back to. */
      statusBeforeHiding: OfferingStatus | null;
      cancellationPolicy: JSONColumnType<CancellationPolicy>;
      extras: JSONColumnType<Extra[]>;
      /** The title, the site and its place, as `wordKey` folds them. */
      searchText: string;
      createdAt: Date;
    };
    slots: {
      id: string;
      offeringId: string;
      operatorId: string;
      seriesId: string | null;
      boatId: string | null;
      startAt: Date;
      endAt: Date;
      capacity: number;
      cancelledAt: Date | null;
    };
  }
}

export const migrations: Migrations = {
  '0410-offerings': `
    create table offerings (
      id uuid primary key,
      operator_id uuid not null references operators,
      kind text not null,
      status text not null default 'draft',
      status_before_hiding text,
      title text not null,
      description text not null,
      price_minor bigint not null check (price_minor >= 0),
      deposit_pct integer not null check (deposit_pct between 0 and 100),
      min_cert_level integer,
      cancellation_policy jsonb not null,
      extras jsonb not null,
      site_id uuid references sites on delete set null,
      photo_ids text[] not null,
      search_text text not null,
      created_at timestamptz not null
    );
    create index on offerings (operator_id);
    create index on offerings (site_id);
    create table slots (
      id uuid primary key,
      offering_id uuid not null references offerings on delete cascade,
      operator_id uuid not null references operators,
      series_id uuid,
      boat_id uuid references boats,
      start_at timestamptz not null,
      end_at timestamptz not null check (end_at > start_at),
      capacity integer not null check (capacity > 0),
      cancelled_at timestamptz
    );
    create index on slots (offering_id, start_at);
    create index on slots (boat_id, end_at, start_at) where boat_id is not null;
    create index on slots (operator_id, end_at, start_at);
    create index on slots (operator_id, start_at)`,
};
