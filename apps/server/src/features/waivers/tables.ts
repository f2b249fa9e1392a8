import type { ClearanceInput, WaiverFormInput } from '@scuba-social/core/waivers';
import type { Generated, Selectable } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

interface FormsTable extends WaiverFormInput {
  id: string;
  operatorId: string;
  version: number;
  /** At most one of a shop's versions is. With none, the shop asks for no waiver. */
  isCurrent: boolean;
  publishedAt: Date;
}

interface SignaturesTable {
  id: string;
  participantId: string;
  formId: string;
  /** The name on the seat when it was signed. A seat that changes its name is another person's, and is unsigned. */
  participantName: string;
  /** Who had the seat when it was signed. Whoever takes the seat later does not see the answers. */
  userId: string | null;
  birthDate: string;
  answers: boolean[];
  emergencyName: string;
  emergencyPhone: string;
  signedName: string;
  guardianRelation: string | null;
  signedAt: Date;
  clearance: (ClearanceInput & { recordedBy: string; recordedAt: string }) | null;
  isSetAside: Generated<boolean>;
}

export type FormRow = Selectable<FormsTable>;
export type SignatureRow = Selectable<SignaturesTable>;

declare module '../../infra/database/tables.ts' {
  interface Database {
    waiverForms: FormsTable;
    waiverSignatures: SignaturesTable;
    waiverLinks: { tokenHash: string; participantId: string; participantName: string; expiresAt: Date };
  }
}

export const migrations: Migrations = {
  '0650-waivers': `
    create table waiver_forms (
      id uuid primary key,
      operator_id uuid not null references operators,
      version integer not null,
      is_current boolean not null,
      title text not null,
      text text not null,
      questions text[] not null,
      published_at timestamptz not null,
      unique (operator_id, version)
    );
    create unique index on waiver_forms (operator_id) where is_current;
    create table waiver_signatures (
      id uuid primary key,
      participant_id uuid not null references participants,
      form_id uuid not null references waiver_forms,
      participant_name text not null,
      user_id uuid references users on delete set null,
      birth_date date not null,
      answers boolean[] not null,
      emergency_name text not null,
      emergency_phone text not null,
      signed_name text not null,
      guardian_relation text,
      signed_at timestamptz not null,
      clearance jsonb,
      is_set_aside boolean not null default false
    );
    create index on waiver_signatures (participant_id);
    create index on waiver_signatures (user_id);
    create unique index on waiver_signatures (participant_id, participant_name) where not is_set_aside;
    create table waiver_links (
      token_hash text primary key,
      participant_id uuid not null references participants,
      participant_name text not null,
      expires_at timestamptz not null
    );
    create index on waiver_links (participant_id)`,
};
