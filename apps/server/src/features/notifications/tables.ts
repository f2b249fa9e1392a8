import type { Visibility } from '@scuba-social/core/common';
import type { NotificationKind } from '@scuba-social/core/notifications';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    notifications: {
      id: string;
      userId: string;
      kind: NotificationKind;
      key: string;
      actorId: string | null;
      visibility: Visibility;
      title: string;
      body: string;
      path: string;
      about: string[];
      read: Generated<boolean>;
      createdAt: Date;
    };
    notificationMutes: { userId: string; kind: NotificationKind };
    /** A token belongs to one sign-in and ends with it. */
    pushTokens: { token: string; sessionId: string };
  }
}

export const migrations: Migrations = {
  '0155-notifications': `
    create table notifications (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null,
      key text not null,
      actor_id uuid references users on delete cascade,
      visibility text not null,
      title text not null,
      body text not null,
      path text not null,
      about text[] not null,
      read boolean not null default false,
      created_at timestamptz not null,
      unique (user_id, kind, key)
    );
    create index on notifications (user_id, id);
    create index on notifications (actor_id);
    create index on notifications using gin (about);
    create table notification_mutes (
      user_id uuid not null references users on delete cascade,
      kind text not null,
      primary key (user_id, kind)
    );
    create table push_tokens (
      token text primary key,
      session_id uuid not null references sessions on delete cascade
    );
    create index on push_tokens (session_id)`,
};
