import type { Visibility } from '@scuba-social/core/common';
import type { PostKind } from '@scuba-social/core/posts';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    posts: {
      id: string;
      authorId: string;
      requestId: string | null;
      kind: PostKind;
      text: string;
      photoIds: string[];
      siteId: string | null;
      diveId: string | null;
      visibility: Visibility;
      hidden: Generated<boolean>;
      edited: Generated<boolean>;
      createdAt: Date;
      /** Set for a story, and for nothing else. */
      expiresAt: Date | null;
    };
    postLikes: { postId: string; userId: string };
    /** `id` orders the saves. */
    savedPosts: { id: string; postId: string; userId: string };
  }
}

export const migrations: Migrations = {
  '0300-posts': `
    create table posts (
      id uuid primary key,
      author_id uuid not null references users on delete cascade,
      request_id uuid,
      kind text not null,
      text text not null,
      photo_ids text[] not null,
      site_id uuid references sites on delete set null,
      dive_id uuid references dives on delete set null,
      visibility text not null,
      hidden boolean not null default false,
      edited boolean not null default false,
      created_at timestamptz not null,
      expires_at timestamptz,
      check ((kind = 'story') = (expires_at is not null))
    );
    create index on posts (author_id, id);
    create index on posts (id) where visibility <> 'private' and not hidden and expires_at is null;
    create index on posts (site_id, id) where site_id is not null;
    create index on posts (dive_id) where dive_id is not null;
    create index on posts (expires_at) where expires_at is not null;
    create index on posts using gin (photo_ids) where photo_ids <> '{}';
    create unique index on posts (author_id, request_id) where request_id is not null;
    create table post_likes (
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (post_id, user_id)
    );
    create index on post_likes (user_id);
    create table saved_posts (
      id uuid not null,
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (post_id, user_id)
    );
    create index on saved_posts (user_id, id)`,
};
