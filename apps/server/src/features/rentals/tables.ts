import type { Gear, GearType, StockInput } from '@scuba-social/core/rentals';
import type { Migrations } from '../../infra/index.ts';

export type StockRow = StockInput & { id: string; operatorId: string };

export type LoanRow = Gear & {
  id: string;
  operatorId: string;
  participantId: string;
  /** The departure that it went out for. The person may have moved since. */
  slotId: string;
  outAt: Date;
  outById: string | null;
  dueAt: Date;
  returnedAt: Date | null;
  returnedById: string | null;
};

declare module '../../infra/database/tables.ts' {
  interface Database {
    stockItems: StockRow;
    /** What each seat of an offering comes with. */
    offeringGear: { offeringId: string; types: GearType[] };
    gearLoans: LoanRow;
  }
}

// Reservations have no table. They are read from the seats, so a lapse, a move or a cancellation cannot leave one behind.
export const migrations: Migrations = {
  '0660-rentals': `
    create table stock_items (
      id uuid primary key,
      operator_id uuid not null references operators,
      type text not null,
      size text not null,
      quantity integer not null,
      in_service integer not null check (in_service between 0 and quantity),
      unique (operator_id, type, size)
    );
    create table offering_gear (
      offering_id uuid primary key references offerings on delete cascade,
      types text[] not null
    );
    create table gear_loans (
      id uuid primary key,
      operator_id uuid not null references operators,
      participant_id uuid not null references participants,
      slot_id uuid not null references slots,
      type text not null,
      size text not null,
      out_at timestamptz not null,
      out_by_id uuid references users on delete set null,
      due_at timestamptz not null,
      returned_at timestamptz,
      returned_by_id uuid references users on delete set null
    );
    create index on gear_loans (participant_id);
    create index on gear_loans (slot_id);
    create index on gear_loans (operator_id) where returned_at is null;
    create index on slots (operator_id, end_at)`,
};
