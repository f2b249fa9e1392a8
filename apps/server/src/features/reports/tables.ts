import type { ReportInput } from '@scuba-social/core/reports';
import type { Generated, Selectable } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

interface ReportsTable extends ReportInput {
  id: string;
  authorId: string;
  lat: number;
  lng: number;
  revision: Generated<number>;
  hidden: Generated<boolean>;
  resolvedAt: Date | null;
  createdAt: Date;
}
export type ReportRow = Selectable<ReportsTable>;

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** Also has `x`, `y` and `z`: see `near.ts`. */
    reports: ReportsTable;
    reportVerifications: { reportId: string; userId: string };
    /** For the daily limit, which deleting a report must not lift. */
    dangerFilings: { authorId: string; filedAt: Date };
  }
}

export const migrations: Migrations = {
  '0210-reports': `
    create table reports (
      id uuid primary key,
      author_id uuid not null references users on delete cascade,
      type text not null,
      severity text not null,
      site_id uuid references sites on delete set null,
      lat double precision not null,
      lng double precision not null,
      x double precision generated always as (cosd(lat) * cosd(lng)) stored,
      y double precision generated always as (cosd(lat) * sind(lng)) stored,
      z double precision generated always as (sind(lat)) stored,
      text text not null,
      photo_ids text[] not null,
      water_temp_c double precision,
      visibility_m double precision,
      current text,
      revision integer not null default 1,
      hidden boolean not null default false,
      resolved_at timestamptz,
      created_at timestamptz not null
    );
    create index on reports (author_id, created_at);
    create index on reports (site_id, id);
    create index on reports (type, id);
    create index on reports (z, x, y);
    create table report_verifications (
      report_id uuid not null references reports on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (report_id, user_id)
    );
    create index on report_verifications (user_id);
    create table danger_filings (
      author_id uuid not null references users on delete cascade,
      filed_at timestamptz not null
    );
    create index on danger_filings (author_id);
    create index on dives (site_id, start_at) where site_id is not null`,
};
