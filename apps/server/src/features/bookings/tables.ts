import type {
  Attendance,
  BookingStatus,
  BookingTerms,
  CancelCause,
  PricedExtra,
  RentalSizes,
  SeatState,
} from '@scuba-social/core/bookings';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

interface BookingsTable {
  id: string;
  operatorId: string;
  offeringId: string;
  slotId: string;
  /** Null for a guest, and once the account is deleted. */
  leadUserId: string | null;
  leadName: string;
  groupCode: string;
  terms: JSONColumnType<BookingTerms>;
  /** These three are derived from the seats by `recordChange`, for the booking manager to filter by. */
  status: BookingStatus;
  balanceMinor: number;
  searchWords: string[];
  createdAt: Date;
}

interface ParticipantsTable {
  id: string;
  bookingId: string;
  operatorId: string;
  slotId: string;
  name: string;
  userId: string | null;
  payerId: string | null;
  certId: string | null;
  certConfirmedById: string | null;
  certConfirmedAt: Date | null;
  rentalSizes: JSONColumnType<RentalSizes>;
  extras: JSONColumnType<PricedExtra[]>;
  priceMinor: number;
  state: Generated<SeatState>;
  heldUntil: Date | null;
  /** What `heldUntil` goes back to when a payment fails, so that a decline never extends a hold. */
  firstHeldUntil: Date | null;
  cancelCause: CancelCause | null;
  cancelReason: Generated<string>;
  attendance: Generated<Attendance>;
  attendanceById: string | null;
  attendanceAt: Date | null;
  remindedAt: Date | null;
}

export type BookingRow = Selectable<BookingsTable>;
export type ParticipantRow = Selectable<ParticipantsTable>;

declare module '../../infra/database/tables.ts' {
  interface Database {
    bookings: BookingsTable;
    participants: ParticipantsTable;
    /** Each payment's part for each seat, which is how a refund finds its way back to whoever paid. */
    seatPayments: {
      paymentId: string;
      participantId: string;
      amountMinor: number;
      isReceived: Generated<boolean>;
      refundedMinor: Generated<number>;
    };
    seatClaims: {
      bookingId: string;
      userId: string;
      participantId: string;
      certId: string | null;
      rentalSizes: JSONColumnType<RentalSizes>;
    };
  }
}

// A new booking is written before its slot is locked, so its references to the slot are checked only at the commit.
export const migrations: Migrations = {
  '0520-bookings': `
    create table bookings (
      id uuid primary key,
      operator_id uuid not null,
      offering_id uuid not null,
      slot_id uuid not null references slots deferrable initially deferred,
      lead_user_id uuid references users on delete set null,
      lead_name text not null,
      group_code text not null unique,
      terms jsonb not null,
      status text not null,
      balance_minor bigint not null,
      search_words text[] not null,
      created_at timestamptz not null
    );
    create index on bookings (slot_id, id);
    create index on bookings (operator_id, id);
    create index on bookings (operator_id, status, id);
    create index on bookings (offering_id, id);
    create index on bookings (lead_user_id);
    create index on bookings using gin (array_to_tsvector(search_words)) with (fastupdate = off);

    create table participants (
      id uuid primary key,
      booking_id uuid not null references bookings,
      operator_id uuid not null,
      slot_id uuid not null references slots deferrable initially deferred,
      name text not null,
      user_id uuid references users on delete set null,
      payer_id uuid references users on delete set null,
      cert_id uuid references certifications on delete set null,
      cert_confirmed_by_id uuid references users on delete set null,
      cert_confirmed_at timestamptz,
      rental_sizes jsonb not null,
      extras jsonb not null,
      price_minor bigint not null check (price_minor >= 0),
      state text not null default 'held',
      held_until timestamptz,
      first_held_until timestamptz,
      cancel_cause text,
      cancel_reason text not null default '',
      attendance text not null default 'expected',
      attendance_by_id uuid references users on delete set null,
      attendance_at timestamptz,
      reminded_at timestamptz
    );
    create index on participants (booking_id);
    create index on participants (slot_id);
    create index on participants (user_id);
    create index on participants (payer_id);
    create index on participants (cert_id) where cert_id is not null;
    create unique index on participants (booking_id, user_id) where state <> 'cancelled';

    create table seat_payments (
      participant_id uuid not null references participants,
      payment_id uuid not null references payments,
      amount_minor bigint not null,
      is_received boolean not null default false,
      refunded_minor bigint not null default 0 check (refunded_minor between 0 and amount_minor),
      primary key (participant_id, payment_id)
    );
    create index on seat_payments (payment_id);

    create table seat_claims (
      booking_id uuid not null references bookings,
      user_id uuid not null references users on delete cascade,
      participant_id uuid not null references participants,
      cert_id uuid references certifications on delete set null,
      rental_sizes jsonb not null,
      primary key (booking_id, user_id)
    )`,
};
