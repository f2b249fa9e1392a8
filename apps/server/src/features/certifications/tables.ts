import type { CardInput, VerifyStatus } from '@scuba-social/core/certifications';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    certifications: CardInput & {
      id: string;
      userId: string;
      /** Null for a specialty, and for a level that is not in the catalogue. */
      tier: number | null;
      qrToken: string;
      verifyStatus: Generated<VerifyStatus>;
      /** Set while it is pending, and new for each request. */
      requestId: string | null;
      rejectionReason: string | null;
    };
    certificationScans: {
      id: string;
      certId: string;
      operatorId: string;
      scannedById: string | null;
      scannedAt: Date;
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
      holder_name text not null,
      number text not null,
      issued_on date not null,
      photo_id text,
      tier integer,
      qr_token text not null unique,
      verify_status text not null default 'unverified',
      request_id uuid unique,
      rejection_reason text
    );
    create index on certifications (user_id)`,
  '0460-certification-scans': `
    create table certification_scans (
      id uuid primary key,
      cert_id uuid not null references certifications on delete cascade,
      operator_id uuid not null references operators on delete cascade,
      scanned_by_id uuid references users on delete set null,
      scanned_at timestamptz not null
    );
    create index on certification_scans (cert_id, id);
    create index on certification_scans (scanned_by_id)`,
};
