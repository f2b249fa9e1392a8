import type { Friendship } from '@scuba-social/core/people';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** One row in each direction. */
    friendships: { userId: string; friendId: string; createdAt: Date };
    /** A request that is no longer pending is kept for as long as it counts towards the daily limit. */
    friendRequests: Omit<Friendship, 'createdAt'> & { createdAt: Date };
    blocks: { blockerId: string; blockedId: string; createdAt: Date };
  }
}

export const migrations: Migrations = {
  '0150-people': `
    create table friendships (
      user_id uuid not null references users on delete cascade,
      friend_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (user_id, friend_id),
      check (user_id <> friend_id)
    );
    create index on friendships (friend_id);
    create table friend_requests (
      id uuid primary key,
      from_id uuid not null references users on delete cascade,
      to_id uuid not null references users on delete cascade,
      status text not null,
      created_at timestamptz not null
    );
    create unique index on friend_requests (from_id, to_id) where status = 'pending';
    create index on friend_requests (from_id, created_at);
    create index on friend_requests (to_id);
    create table blocks (
      blocker_id uuid not null references users on delete cascade,
      blocked_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id, blocker_id)`,
};
