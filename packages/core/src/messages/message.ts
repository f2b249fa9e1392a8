import * as z from 'zod';
import { idSchema, textSchema, tokenSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';

export const MAX_MESSAGE_PHOTOS = 4;

export const messageInputSchema = z
  .object({
    /** Made by the device and sent again on a retry, which then adds nothing. */
    requestId: idSchema,
    text: textSchema().trim(),
    photoIds: z.array(tokenSchema).max(MAX_MESSAGE_PHOTOS, `Send at most ${MAX_MESSAGE_PHOTOS} photos.`).default([]),
  })
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, { path: ['text'], error: 'Write a message.' });
export type MessageInput = z.infer<typeof messageInputSchema>;

/** A record that travels with a message as it was when sent, such as a job application. Only the server makes one. */
export const attachmentSchema = z.object({
  title: z.string(),
  sections: z.array(
    z.object({ heading: z.string(), rows: z.array(z.object({ label: z.string(), value: z.string() })) }),
  ),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const messageSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  senderId: idSchema,
  /** Null for someone at a shop whom the viewer may not see. The message is then the shop's alone. */
  sender: personSchema.nullable(),
  /** From the viewer, or from a colleague at the shop that the viewer reads for. */
  outgoing: z.boolean(),
  text: z.string(),
  photoIds: z.array(z.string()),
  attachment: attachmentSchema.nullable(),
  /** By a moderator. Only its sender still sees it. */
  hidden: z.boolean(),
  sentAt: z.iso.datetime(),
});
export type Message = z.infer<typeof messageSchema>;

/** One line for an inbox or a notification. */
export function messagePreview({
  text,
  photoIds,
  attachment,
}: Pick<Message, 'text' | 'photoIds' | 'attachment'>): string {
  return text || (attachment?.title ?? (photoIds.length > 1 ? `${photoIds.length} photos` : 'Photo'));
}
