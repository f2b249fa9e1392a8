import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** A buddy of a dive who was its owner's friend when named. A removed tag is kept, so that it cannot be put back. */
    diveTags: { diveId: string; userId: string; removed: Generated<boolean>; copyId: string | null };
  }
}

export const migrations: Migrations = {
  '0155-dive-tags': `
    create table dive_tags (
      dive_id uuid not null references dives on delete cascade,
      user_id uuid not null references users on delete cascade,
      removed boolean not null default false,
      copy_id uuid,
      primary key (dive_id, user_id)
    );
    create index on dive_tags (user_id, dive_id)`,
};
