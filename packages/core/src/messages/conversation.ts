import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { messageSchema } from './message.ts';

/** Its hints name a conversation. */
export const MESSAGES_TOPIC = 'messages';

export const conversationPath = (id: string): string => `/messages/${id}`;

/** Whom to write to: a friend, a shop, or the shop behind an offering or a booking. */
export const recipientSchema = z.object({
  type: z.enum(['friend', 'shop', 'offering', 'booking']),
  id: idSchema,
  /** For a shop that writes first about a booking: which of its divers. */
  diverId: idSchema.optional(),
});
export type Recipient = z.infer<typeof recipientSchema>;

/** What a thread with a shop is about. One about a `job` is read by the shop's owner alone. */
export const subjectSchema = z.object({
  type: z.enum(['offering', 'booking', 'job']),
  id: idSchema,
  title: z.string(),
});
export type Subject = z.infer<typeof subjectSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  /** The friend, or the diver where the viewer reads for the shop. Null where the viewer is talking to a shop. */
  person: personSchema.nullable(),
  shop: z.object({ id: idSchema, name: z.string() }).nullable(),
  subject: subjectSchema.nullable(),
  lastMessage: messageSchema.nullable(),
  lastAt: z.iso.datetime().nullable(),
  unreadCount: z.int(),
  /** False once a friendship has ended or a shop has closed. The history can still be read. */
  canSend: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** Conversations with something unread: the viewer's own, and those of each shop where they work. */
export const unreadConversationsSchema = z.object({ own: z.int(), shops: z.record(z.string(), z.int()) });
export type UnreadConversations = z.infer<typeof unreadConversationsSchema>;
