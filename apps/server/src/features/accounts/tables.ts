import type { DivingStyle, ExperienceLevel } from '@scuba-social/core/accounts';
import type { Visibility } from '@scuba-social/core/common';
import type { Units } from '@scuba-social/core/units';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

export interface UsersTable {
  id: string;
  displayName: string;
  /** Lower case. A user has an address or a phone number. */
  email: string | null;
  emailConfirmed: Generated<boolean>;
  /** In E.164 form, and always confirmed. */
  phone: string | null;
  region: Generated<string>;
  lat: number | null;
  lng: number | null;
  experienceLevel: Generated<ExperienceLevel>;
  style: Generated<DivingStyle[]>;
  units: Generated<Units>;
  defaultVisibility: Generated<Visibility>;
  divesBeforeLog: Generated<number>;
  avatarPhotoId: string | null;
  isModerator: Generated<boolean>;
  suspendedAt: Date | null;
  /** Whether others are offered this user as a buddy. */
  suggestAsBuddy: Generated<boolean>;
  /** The words of the name, folded for search. */
  nameWords: Generated<string[]>;
  onboarded: Generated<boolean>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
}

declare module '../../infra/database/tables.ts' {
  interface Database {
    users: UsersTable;
    sessions: { id: string; userId: string; tokenHash: string; expiresAt: Date };
    phoneCodes: { phone: string; codeHash: string; attempts: number; expiresAt: Date };
    /** These two are written by better-auth. `value` is the user's id. */
    passwords: { userId: string };
    passwordResets: { value: string; expiresAt: Date };
  }
}

export const migrations: Migrations = {
  '0010-accounts': `
    create table users (
      id uuid primary key,
      display_name text not null,
      email text unique check (email = lower(email)),
      email_confirmed boolean not null default false,
      phone text unique,
      region text not null default '',
      lat double precision,
      lng double precision,
      experience_level text not null default 'beginner',
      style text[] not null default '{}',
      units text not null default 'metric',
      default_visibility text not null default 'private',
      dives_before_log integer not null default 0,
      avatar_photo_id text,
      is_moderator boolean not null default false,
      suspended_at timestamptz,
      suggest_as_buddy boolean not null default true,
      name_words text[] not null default '{}',
      onboarded boolean not null default false,
      created_at timestamptz not null default now(),
      updated_at timestamptz not null default now(),
      check ((lat is null) = (lng is null))
    );
    create index on users (id) where suspended_at is not null;
    create index on users using gin (array_to_tsvector(name_words));
    create index on users (lat);
    create index on users (id) where is_moderator;
    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create table phone_codes (
      phone text primary key,
      code_hash text not null,
      attempts integer not null,
      expires_at timestamptz not null
    );
    create table passwords (
      id uuid primary key,
      user_id uuid not null unique references users on delete cascade,
      account_id text not null,
      provider_id text not null,
      password text not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create table password_resets (
      id uuid primary key,
      identifier text not null unique,
      value text not null,
      expires_at timestamptz not null,
      created_at timestamptz not null,
      updated_at timestamptz not null
    )`,
};
