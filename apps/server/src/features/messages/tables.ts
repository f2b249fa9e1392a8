import type { Attachment, Subject } from '@scuba-social/core/messages';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

/** A conversation has two sides: `userId`, and the other, which is `friendId` or everyone who works at `operatorId`. */
export type Side = 'user' | 'other';

declare module '../../infra/database/tables.ts' {
  interface Database {
    conversations: {
      id: string;
      /** The two sides and the subject, so that opening it twice finds the same one. */
      key: string;
      userId: string;
      friendId: string | null;
      operatorId: string | null;
      subject: Subject | null;
      ownerOnly: Generated<boolean>;
      /** Null until something is said. It orders the inbox. */
      lastMessageId: string | null;
      /** The newest message that each side has read. */
      userReadId: Generated<string>;
      otherReadId: Generated<string>;
    };
    messages: {
      id: string;
      conversationId: string;
      senderId: string;
      side: Side;
      requestId: string;
      text: string;
      photoIds: string[];
      attachment: Attachment | null;
      hidden: Generated<boolean>;
      sentAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '0450-messages': `
    create table conversations (
      id uuid primary key,
      key text not null unique,
      user_id uuid not null references users on delete cascade,
      friend_id uuid references users on delete cascade,
      operator_id uuid references operators on delete cascade,
      subject jsonb,
      owner_only boolean not null default false,
      last_message_id uuid,
      user_read_id uuid not null default '00000000-0000-0000-0000-000000000000',
      other_read_id uuid not null default '00000000-0000-0000-0000-000000000000',
      check ((friend_id is null) <> (operator_id is null))
    );
    create index on conversations (user_id, last_message_id);
    create index on conversations (friend_id, last_message_id);
    create index on conversations (operator_id, last_message_id);
    create table messages (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      sender_id uuid not null references users on delete cascade,
      side text not null,
      request_id uuid not null,
      text text not null,
      photo_ids text[] not null,
      attachment jsonb,
      hidden boolean not null default false,
      sent_at timestamptz not null,
      unique (sender_id, conversation_id, request_id)
    );
    create index on messages (conversation_id, id);
    create index on messages using gin (photo_ids) where photo_ids <> '{}'`,
};
