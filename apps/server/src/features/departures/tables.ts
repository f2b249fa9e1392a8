import type { BoatDive, EmergencyContact, RollCall } from '@scuba-social/core/departures';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    boats: { id: string; operatorId: string; name: string; seats: number };
    /** What has happened to a slot beyond its sale. A slot to which nothing has happened has no row. */
    departures: {
      slotId: string;
      crew: Generated<string[]>;
      cancelReason: Generated<string>;
      closedAt: Date | null;
      closedById: string | null;
    };
    rollCalls: {
      id: string;
      slotId: string;
      afterDive: number;
      present: JSONColumnType<RollCall['present']>;
      missing: JSONColumnType<RollCall['missing']>;
      byId: string | null;
      at: Date;
    };
    /** The actions that devices have sent, so that each is applied once. */
    dockActions: { id: string; slotId: string };
    boatDives: BoatDive & { id: string; slotId: string };
    /** A diver is offered each dive once, whatever they then do with the draft. */
    offeredDives: { boatDiveId: string; userId: string; diveId: string };
    emergencyContacts: EmergencyContact & { participantId: string };
    logConsents: { participantId: string; userId: string };
    /** Seats of a cancelled departure whose payer has yet to choose between another date and the refund. */
    moveOffers: { participantId: string; bookingId: string; expiresAt: Date };
  }
}

export const migrations: Migrations = {
  '0405-boats': `
    create table boats (
      id uuid primary key,
      operator_id uuid not null references operators,
      name text not null,
      seats integer not null check (seats > 0)
    );
    create index on boats (operator_id)`,
  '0600-departures': `
    create table departures (
      slot_id uuid primary key references slots on delete cascade,
      crew text[] not null default '{}',
      cancel_reason text not null default '',
      closed_at timestamptz,
      closed_by_id uuid references users on delete set null
    );
    create table roll_calls (
      id uuid primary key,
      slot_id uuid not null references slots on delete cascade,
      after_dive integer not null,
      present jsonb not null,
      missing jsonb not null,
      by_id uuid references users on delete set null,
      at timestamptz not null
    );
    create index on roll_calls (slot_id);
    create table dock_actions (
      id uuid primary key,
      slot_id uuid not null references slots on delete cascade
    );
    create index on dock_actions (slot_id);
    create table boat_dives (
      id uuid primary key,
      slot_id uuid not null references slots on delete cascade,
      site_id uuid references sites on delete set null,
      site_name text not null,
      start_at timestamp(0) not null,
      duration_min integer not null,
      guide text not null,
      water_temp_c double precision,
      visibility_m double precision,
      current text,
      sat_out_ids uuid[] not null
    );
    create index on boat_dives (slot_id);
    create table offered_dives (
      boat_dive_id uuid not null references boat_dives on delete cascade,
      user_id uuid not null references users on delete cascade,
      dive_id uuid not null,
      primary key (boat_dive_id, user_id)
    );
    create index on offered_dives (user_id);
    create table emergency_contacts (
      participant_id uuid primary key references participants,
      name text not null,
      phone text not null
    );
    create table log_consents (
      participant_id uuid not null references participants,
      user_id uuid not null references users on delete cascade,
      primary key (user_id, participant_id)
    );
    create table move_offers (
      participant_id uuid primary key references participants,
      booking_id uuid not null references bookings,
      expires_at timestamptz not null
    );
    create index on move_offers (booking_id)`,
};
