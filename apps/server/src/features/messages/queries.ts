import { AppError } from '@scuba-social/core/errors';
import type { Conversation, Message, UnreadConversations } from '@scuba-social/core/messages';
import type { Person } from '@scuba-social/core/people';
import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { seesPerson } from '../../access/index.ts';
import { type Db, fetchPage, type Page, type PageQuery } from '../../infra/index.ts';
import { personOf } from '../people/index.ts';
import { isOwn, isShownTo, isStaffed, type Reader, readableBy, sideOf, takesMessages } from './audience.ts';

function messageJson(reader: Reader): RawBuilder<Message> {
  const senderId = sql.ref('messages.senderId');
  return sql`json_build_object(
    'id', messages.id, 'requestId', messages.request_id, 'senderId', ${senderId},
    'sender', case when ${seesPerson(reader, senderId)} then ${personOf(senderId)} end,
    'outgoing', messages.side = ${sideOf(reader)}, 'text', messages.text, 'photoIds', messages.photo_ids,
    'attachment', messages.attachment, 'hidden', messages.hidden,
    'sentAt', to_char(messages.sent_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;
}

const readIdOf = (reader: Reader): RawBuilder<string> =>
  sql`(case ${sideOf(reader)} when 'user' then conversations.user_read_id else conversations.other_read_id end)`;

const unreadMessages = (reader: Reader): RawBuilder<unknown> =>
  sql`from messages where messages.conversation_id = conversations.id and messages.id > ${readIdOf(reader)}
    and messages.side <> ${sideOf(reader)} and not messages.hidden`;

async function fetchConversations(
  db: Db,
  reader: Reader,
  which: Expression<SqlBool>,
  page: PageQuery,
): Promise<Page<Conversation>> {
  const otherPersonId = sql`case ${sideOf(reader)} when 'user' then conversations.friend_id else conversations.user_id end`;
  const query = db
    .selectFrom('conversations')
    .select([
      // The page's cursor.
      sql<string>`last_message_id`.as('id'),
      'conversations.id as conversationId',
      'subject',
      sql<Person | null>`${personOf(otherPersonId)}`.as('person'),
      sql<Conversation['shop']>`(select json_build_object('id', id, 'name', name) from operators
        where id = conversations.operator_id)`.as('shop'),
      sql<Message | null>`(select ${messageJson(reader)} from messages
        where messages.conversation_id = conversations.id and ${isShownTo(reader)}
        order by messages.id desc limit 1)`.as('lastMessage'),
      sql<number>`(select count(*) ${unreadMessages(reader)})`.as('unreadCount'),
      takesMessages.as('canSend'),
    ])
    .where(which);
  const { items, nextCursor } = await fetchPage(query, 'conversations.lastMessageId', page);
  return {
    nextCursor,
    items: items.map(({ conversationId, ...row }) => ({
      ...row,
      id: conversationId,
      lastAt: row.lastMessage?.sentAt ?? null,
    })),
  };
}

/** The reader's own conversations, or with `operatorId` those that they read for that shop. The latest comes first. */
export function listConversations(
  db: Db,
  reader: Reader & { operatorId?: string },
  page: PageQuery,
): Promise<Page<Conversation>> {
  const inbox = reader.operatorId
    ? sql`conversations.operator_id = ${reader.operatorId} and ${isStaffed(reader)}`
    : isOwn(reader);
  return fetchConversations(db, reader, sql`last_message_id is not null and ${inbox}`, page);
}

export async function requireConversation(db: Db, reader: Reader, id: string): Promise<Conversation> {
  const which = sql<SqlBool>`conversations.id = ${id} and ${readableBy(reader)}`;
  const [conversation] = (await fetchConversations(db, reader, which, { limit: 1 })).items;
  if (!conversation) throw new AppError('not_found');
  return conversation;
}

async function fetchMessages(
  db: Db,
  reader: Reader,
  which: Expression<SqlBool>,
  page: PageQuery,
): Promise<Page<Message>> {
  const query = db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['messages.id', messageJson(reader).as('message')])
    .where((eb) => eb.and([which, readableBy(reader), isShownTo(reader)]));
  const { items, nextCursor } = await fetchPage(query, 'messages.id', page);
  return { items: items.map(({ message }) => message), nextCursor };
}

export async function listMessages(
  db: Db,
  reader: Reader,
  conversationId: string,
  page: PageQuery,
): Promise<Page<Message>> {
  await requireConversation(db, reader, conversationId);
  return fetchMessages(db, reader, sql`messages.conversation_id = ${conversationId}`, page);
}

export async function findMessage(db: Db, reader: Reader, id: string): Promise<Message | undefined> {
  return (await fetchMessages(db, reader, sql`messages.id = ${id}`, { limit: 1 })).items[0];
}

export async function countUnread(db: Db, reader: Reader): Promise<UnreadConversations> {
  const hasUnread = sql`last_message_id > ${readIdOf(reader)} and exists (select ${unreadMessages(reader)})`;
  const { rows } = await sql<{ operatorId: string | null; count: number }>`
    select null::uuid as operator_id, count(*) from conversations where ${isOwn(reader)} and ${hasUnread}
    union all
    select operator_id, count(*) from conversations
    where operator_id in (select operator_id from operator_members where user_id = ${reader.userId})
      and ${isStaffed(reader)} and ${hasUnread}
    group by operator_id`.execute(db);
  return {
    own: rows.find((row) => row.operatorId === null)?.count ?? 0,
    shops: Object.fromEntries(rows.flatMap(({ operatorId, count }) => (operatorId ? [[operatorId, count]] : []))),
  };
}
