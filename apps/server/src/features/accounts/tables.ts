import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    users: { id: string; displayName: string; isModerator: Generated<boolean> };
    sessions: { id: string; userId: string; tokenHash: string };
  }
}

export const migrations: Migrations = {
  '0010-accounts': `
    create table users (
      id uuid primary key,
      display_name text not null,
      is_moderator boolean not null default false
    );
    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique
    )`,
};
