import type { ReviewTargetType } from '@scuba-social/core/reviews';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    reviews: {
      id: string;
      targetType: ReviewTargetType;
      targetId: string;
      userId: string;
      rating: number;
      text: string;
      photoIds: string[];
      hidden: Generated<boolean>;
      createdAt: Date;
      updatedAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '0060-reviews': `
    create table reviews (
      id uuid primary key,
      target_type text not null,
      target_id uuid not null,
      user_id uuid not null references users on delete cascade,
      rating integer not null check (rating between 1 and 5),
      text text not null,
      photo_ids text[] not null,
      hidden boolean not null default false,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      unique (user_id, target_id, target_type)
    );
    create index on reviews (target_id, id)`,
};
