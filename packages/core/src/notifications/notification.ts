import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { KIND_NAMES } from './kinds.ts';

export const NOTIFICATIONS_TOPIC = 'notifications';

export const notificationKindSchema = z.enum(KIND_NAMES);

export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  refId: z.string().nullable().describe('The record that it is about'),
  actor: personSchema.nullable(),
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The screen that a tap opens'),
  read: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type InboxEntry = z.infer<typeof notificationSchema>;

export const pushTokenSchema = z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'This is not a push token.');

/** What a push carries besides its words. */
export const pushDataSchema = z.object({ id: idSchema, path: z.string().startsWith('/') });
export type PushData = z.infer<typeof pushDataSchema>;
