import type { ApplicationStatus, JobFilters, JobInput, JobProfile } from '@scuba-social/core/jobs';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    jobPosts: JobInput & {
      id: string;
      operatorId: string;
      currency: string;
      open: Generated<boolean>;
      hidden: Generated<boolean>;
      postedAt: Date;
      /** From `termsOf`. */
      terms: string;
    };
    jobProfiles: { userId: string; profile: JobProfile };
    jobApplications: {
      id: string;
      jobId: string;
      userId: string;
      /** It holds the cover note and the profile as they were sent. */
      messageId: string;
      tier: number | null;
      status: Generated<ApplicationStatus>;
      appliedAt: Date;
    };
    /** `query` is from `queryOf`. */
    savedJobSearches: { id: string; userId: string; filters: JobFilters; query: string };
  }
}

export const migrations: Migrations = {
  '0750-job-board': `
    create table job_posts (
      id uuid primary key,
      operator_id uuid not null references operators on delete cascade,
      title text not null,
      category text not null,
      type text not null,
      location text not null,
      country text not null,
      description text not null,
      starts_on date,
      ends_on date,
      pay_min_minor bigint,
      pay_max_minor bigint,
      pay_period text not null,
      pay_note text not null,
      currency text not null,
      housing text not null,
      languages text[] not null,
      min_cert_level integer,
      open boolean not null default true,
      hidden boolean not null default false,
      posted_at timestamptz not null,
      terms tsvector not null
    );
    create index on job_posts (operator_id, id);
    create index on job_posts (id) where open;
    create index on job_posts using gin (terms) with (fastupdate = off) where open;

    create table job_profiles (
      user_id uuid primary key references users on delete cascade,
      profile jsonb not null
    );

    create table job_applications (
      id uuid primary key,
      job_id uuid not null references job_posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      message_id uuid not null unique references messages on delete cascade,
      tier integer,
      status text not null default 'applied',
      applied_at timestamptz not null,
      unique (user_id, job_id)
    );
    create index on job_applications (job_id, id);

    create table saved_job_searches (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      filters jsonb not null,
      query tsquery not null
    );
    create index on saved_job_searches (user_id)`,
};
