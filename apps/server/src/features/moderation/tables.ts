import type { CaseStatus, ContentType, FlagReason, ModeratorAction } from '@scuba-social/core/moderation';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** One for each flagged thing, with a copy of it, so that editing or deleting it hides nothing from a moderator. */
    moderationCases: {
      id: string;
      type: ContentType;
      targetId: string;
      authorId: string | null;
      text: string;
      photoIds: readonly string[];
      status: CaseStatus;
      flaggedAt: Date;
    };
    contentFlags: { caseId: string; userId: string; reason: FlagReason; note: string; createdAt: Date };
    moderationLog: {
      id: string;
      moderatorId: string | null;
      authorId: string | null;
      caseId: string | null;
      action: ModeratorAction;
      subject: string;
      reason: string;
      decidedAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '0330-moderation': `
    create table moderation_cases (
      id uuid primary key,
      type text not null,
      target_id uuid not null,
      author_id uuid references users on delete cascade,
      text text not null,
      photo_ids text[] not null,
      status text not null,
      flagged_at timestamptz not null,
      unique (type, target_id)
    );
    create index on moderation_cases (status, id);
    create index on moderation_cases (author_id);
    create table content_flags (
      case_id uuid not null references moderation_cases on delete cascade,
      user_id uuid not null references users on delete cascade,
      reason text not null,
      note text not null,
      created_at timestamptz not null,
      primary key (case_id, user_id)
    );
    create index on content_flags (user_id);
    create table moderation_log (
      id uuid primary key,
      moderator_id uuid references users on delete set null,
      author_id uuid references users on delete set null,
      case_id uuid references moderation_cases on delete set null,
      action text not null,
      subject text not null,
      reason text not null,
      decided_at timestamptz not null
    );
    create index on moderation_log (moderator_id);
    create index on moderation_log (author_id, id);
    create index on moderation_log (case_id)`,
};
