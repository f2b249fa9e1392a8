import type { CommentParentRef } from '@scuba-social/core/comments';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    comments: CommentParentRef & {
      id: string;
      /** Kept here so that the comments go when the account that owns their parent does. */
      parentOwnerId: string;
      authorId: string;
      text: string;
      hidden: Generated<boolean>;
      createdAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '0200-comments': `
    create table comments (
      id uuid primary key,
      parent_type text not null,
      parent_id uuid not null,
      parent_owner_id uuid not null references users on delete cascade,
      author_id uuid not null references users on delete cascade,
      text text not null,
      hidden boolean not null default false,
      created_at timestamptz not null
    );
    create index on comments (parent_id, id);
    create index on comments (parent_owner_id);
    create index on comments (author_id)`,
};
