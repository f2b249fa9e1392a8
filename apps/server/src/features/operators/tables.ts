import type { MemberRole, OperatorInput, PayoutStatus } from '@scuba-social/core/operators';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    operators: OperatorInput & {
      id: string;
      /** A shop outlives its owner's account, for the sake of its money records. */
      ownerId: string | null;
      payoutAccountId: string | null;
      payoutStatus: Generated<PayoutStatus>;
      /** The name and the place, as `wordKey` folds them. */
      searchText: string;
      hidden: Generated<boolean>;
      createdAt: Date;
    };
    operatorMembers: { operatorId: string; userId: string; role: MemberRole; joinedAt: Date };
    operatorSites: { operatorId: string; siteId: string };
    /** To an address or to a user. */
    operatorInvitations: {
      id: string;
      operatorId: string;
      email: string | null;
      userId: string | null;
      tokenHash: string;
      expiresAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '0400-operators': `
    create table operators (
      id uuid primary key,
      owner_id uuid unique references users on delete set null,
      name text not null,
      description text not null,
      location text not null,
      country text not null,
      currency text not null,
      time_zone text not null,
      email text not null,
      phone text not null,
      website text not null,
      photo_ids text[] not null,
      payout_account_id text unique,
      payout_status text not null default 'none',
      search_text text not null,
      hidden boolean not null default false,
      created_at timestamptz not null
    );
    create table operator_members (
      operator_id uuid not null references operators on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('owner', 'staff')),
      joined_at timestamptz not null,
      primary key (user_id, operator_id)
    );
    create index on operator_members (operator_id);
    create table operator_sites (
      operator_id uuid not null references operators on delete cascade,
      site_id uuid not null references sites on delete cascade,
      primary key (operator_id, site_id)
    );
    create index on operator_sites (site_id);
    create table operator_invitations (
      id uuid primary key,
      operator_id uuid not null references operators on delete cascade,
      email text,
      user_id uuid references users on delete cascade,
      token_hash text not null unique,
      expires_at timestamptz not null,
      check ((email is null) <> (user_id is null)),
      unique (email, operator_id),
      unique (user_id, operator_id)
    );
    create index on operator_invitations (operator_id)`,
};
