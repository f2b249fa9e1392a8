import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  type Attachment,
  conversationPath,
  MESSAGES_TOPIC,
  type Message,
  type MessageInput,
  messagePreview,
} from '@scuba-social/core/messages';
import { sql } from 'kysely';
import { type Db, type Services, type Tx, transact } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import { type Reader, readableBy, sideOf, staffsIt } from './audience.ts';
import { findMessage, requireConversation } from './queries.ts';
import type { Side } from './tables.ts';

type Ports = Pick<Services, 'db' | 'clock' | 'events' | 'live'>;

export interface NewMessage extends Omit<MessageInput, 'photoIds'> {
  conversationId: string;
  senderId: string;
  photoIds?: string[];
  attachment?: Attachment;
}

/** Who reads each side now. */
function readersOf(db: Db, conversationId: string): Promise<Record<Side, string[]>> {
  return db
    .selectFrom('conversations')
    .select([
      sql<string[]>`array[user_id]`.as('user'),
      sql<string[]>`case when friend_id is not null then array[friend_id]
        else array(select operator_members.user_id from operator_members where ${staffsIt}) end`.as('other'),
    ])
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();
}

/**
 * Adds a message, tells the other side, and returns its id. The same `requestId` again returns the same id and does
 * nothing else. The sender must be a reader of the conversation.
 */
export async function addMessage(tx: Tx, { clock, events, live }: Ports, message: NewMessage): Promise<string> {
  const { conversationId, senderId, requestId, text, attachment = null } = message;
  const sender = { userId: senderId };
  // The id is made under this lock, so that ids follow the order of commits and a read mark skips nothing.
  const conversation = await tx
    .selectFrom('conversations')
    .select([
      sideOf(sender).as('side'),
      sql<string | null>`(select name from operators where id = operator_id)`.as('shopName'),
      sql<string>`(select display_name from users where id = ${senderId})`.as('senderName'),
    ])
    .where('id', '=', conversationId)
    .where(readableBy(sender))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!conversation) throw new AppError('not_found');
  const earlier = await tx
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.and({ senderId, conversationId, requestId }))
    .executeTakeFirst();
  if (earlier) return earlier.id;

  const { side, shopName, senderName } = conversation;
  const id = newId();
  const content = { text, photoIds: [...new Set(message.photoIds)], attachment };
  await requirePhotos(tx, senderId, content.photoIds);
  await tx
    .insertInto('messages')
    .values({ id, conversationId, senderId, side, requestId, ...content, sentAt: clock.now() })
    .execute();
  await tx.updateTable('conversations').set({ lastMessageId: id }).where('id', '=', conversationId).execute();

  const readers = await readersOf(tx, conversationId);
  live.hint(tx, [...readers.user, ...readers.other], { topic: MESSAGES_TOPIC, id: conversationId });
  await events.emit(tx, 'notification.requested', {
    kind: 'message',
    to: side === 'user' ? readers.other : readers.user,
    ...(shopName !== null && side === 'other'
      ? { title: shopName }
      : { title: shopName === null ? senderName : `${senderName} to ${shopName}`, actorId: senderId }),
    body: messagePreview(content),
    path: conversationPath(conversationId),
    about: [conversationId, id, senderId],
    renew: true,
  });
  return id;
}

export function sendMessage(
  ports: Ports,
  sender: Reader,
  conversationId: string,
  input: MessageInput,
): Promise<Message> {
  return transact(ports.db, async (tx) => {
    const { canSend } = await requireConversation(tx, sender, conversationId);
    if (!canSend) throw new AppError('not_allowed', 'This conversation is closed.');
    const id = await addMessage(tx, ports, { ...input, conversationId, senderId: sender.userId });
    const message = await findMessage(tx, sender, id);
    if (!message) throw new AppError('not_found');
    return message;
  });
}

/** What one colleague has read, the whole shop has read. The mark never moves back. */
export function markRead(
  { db, events, live }: Ports,
  reader: Reader,
  conversationId: string,
  messageId: string,
): Promise<void> {
  return transact(db, async (tx) => {
    const read = await tx
      .selectFrom('conversations')
      .innerJoin('messages', 'messages.conversationId', 'conversations.id')
      .select(sideOf(reader).as('side'))
      .where('conversations.id', '=', conversationId)
      .where('messages.id', '=', messageId)
      .where(readableBy(reader))
      .executeTakeFirst();
    if (!read) throw new AppError('not_found');
    const mark = `${read.side}ReadId` as const;
    const moved = await tx
      .updateTable('conversations')
      .set(mark, messageId)
      .where('id', '=', conversationId)
      .where(mark, '<', messageId)
      .returning('id')
      .executeTakeFirst();
    if (!moved) return;
    const userIds = (await readersOf(tx, conversationId))[read.side];
    live.hint(tx, userIds, { topic: MESSAGES_TOPIC, id: conversationId });
    await events.emit(tx, 'notification.seen', { about: conversationId, userIds });
  });
}

export async function setMessageHidden(tx: Tx, { events, live }: Ports, id: string, hidden: boolean): Promise<void> {
  const message = await tx
    .updateTable('messages')
    .set({ hidden })
    .where('id', '=', id)
    .returning('conversationId')
    .executeTakeFirst();
  if (!message) return;
  const readers = await readersOf(tx, message.conversationId);
  live.hint(tx, [...readers.user, ...readers.other], { topic: MESSAGES_TOPIC, id: message.conversationId });
  if (hidden) await events.emit(tx, 'notification.withdrawn', { about: id });
}
