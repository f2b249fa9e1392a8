import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    certifications: {
      id: string;
      userId: string;
      agency: string;
      level: string;
      /** Null for a specialty, and for a level that is not in the catalogue. */
      tier: number | null;
      verifyStatus: Generated<'unverified' | 'pending' | 'verified' | 'rejected'>;
    };
  }
}

export const migrations: Migrations = {
  '0350-certifications': `
    create table certifications (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      agency text not null,
      level text not null,
      tier integer,
      verify_status text not null default 'unverified'
    );
    create index on certifications (user_id)`,
};
