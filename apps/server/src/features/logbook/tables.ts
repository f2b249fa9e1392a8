import type { Visibility, WallClock } from '@scuba-social/core/common';
import type {
  Buddy,
  Displaced,
  DiveFields,
  Origin,
  Photo,
  ProfileSummary,
  Sighting,
  Stamp,
} from '@scuba-social/core/logbook';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

export interface DivesTable extends Omit<DiveFields, 'position' | 'binned'> {
  id: string;
  userId: string;
  /** The user's sync counter at the dive's last change. */
  seq: number;
  revision: number;
  startAt: WallClock;
  lat: number | null;
  lng: number | null;
  visibility: Visibility;
  profile: ProfileSummary | null;
  displaced: Displaced[];
  stamp: Stamp | null;
  binnedAt: Date | null;
}

type DiveRow<Row> = Row & { diveId: string };

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** `hidden` is a moderator's, and is never synced. `restoredRevision` is the revision when the epoch began, or 0. */
    dives: DivesTable & { hidden: Generated<boolean>; restoredRevision: Generated<number> };
    divePhotos: DiveRow<Photo>;
    diveSightings: DiveRow<Sighting>;
    diveBuddies: DiveRow<Buddy>;
    diveOrigins: DiveRow<Origin> & { ownerId: string };
    /** `duplicateOf` is set where the id was another device's copy of a dive that the log already had. */
    diveTombstones: { userId: string; id: string; seq: number; revision: number; duplicateOf: string | null };
    diveProfiles: { userId: string; id: string; bytes: Buffer; createdAt: Date };
    syncCounters: { userId: string; counter: Generated<number>; epoch: Generated<string> };
    syncMutations: { userId: string; id: string; settledAt: Generated<Date> };
  }
}

export const migrations: Migrations = {
  '0100-logbook': `
    create table sync_counters (
      user_id uuid primary key references users on delete cascade,
      counter bigint not null default 0,
      epoch uuid not null default gen_random_uuid()
    );
    create table sync_mutations (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      settled_at timestamptz not null default now(),
      primary key (user_id, id)
    );
    create table dives (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      seq bigint not null,
      revision integer not null,
      restored_revision integer not null default 0,
      start_at timestamp(0) not null,
      time_known boolean not null,
      utc_offset_min integer,
      duration_s integer,
      max_depth_m double precision,
      avg_depth_m double precision,
      site_id uuid,
      site_name text not null,
      lat double precision,
      lng double precision,
      water_temp_c double precision,
      visibility_m double precision,
      tanks jsonb not null,
      weights_kg double precision,
      notes text not null,
      trip text,
      tags text[] not null,
      favourite boolean not null,
      visibility text not null,
      source text not null,
      profile jsonb,
      displaced jsonb not null,
      stamp jsonb,
      draft boolean not null,
      hidden boolean not null default false,
      binned_at timestamptz
    );
    create index on dives (user_id, seq);
    create index on dives (user_id, start_at, id);
    create index on dives (user_id, ((profile ->> 'id')::uuid)) where profile is not null;
    create index on dives (binned_at) where binned_at is not null;
    create table dive_photos (
      dive_id uuid not null references dives on delete cascade,
      id text not null,
      "order" integer not null,
      primary key (dive_id, id)
    );
    create index on dive_photos (id);
    create table dive_sightings (
      dive_id uuid not null references dives on delete cascade,
      id uuid not null,
      species_key integer,
      scientific_name text,
      common_name text,
      count integer not null,
      primary key (dive_id, id)
    );
    create table dive_buddies (
      dive_id uuid not null references dives on delete cascade,
      id uuid not null,
      name text not null,
      user_id uuid,
      primary key (dive_id, id)
    );
    create index on dive_buddies (user_id) where user_id is not null;
    create table dive_origins (
      dive_id uuid not null references dives on delete cascade,
      id uuid not null,
      owner_id uuid not null,
      import_id uuid not null,
      entry_key text not null,
      start_at timestamp(0) not null,
      time_known boolean not null,
      computer_serial text,
      computer_model text,
      number integer,
      problems text[] not null,
      primary key (dive_id, id)
    );
    create index on dive_origins (owner_id, start_at);
    create table dive_tombstones (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      seq bigint not null,
      revision integer not null,
      duplicate_of uuid,
      primary key (user_id, id)
    );
    create index on dive_tombstones (user_id, seq);
    create table dive_profiles (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      bytes bytea not null,
      created_at timestamptz not null,
      primary key (user_id, id)
    )`,
};
