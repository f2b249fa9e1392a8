import * as z from 'zod';
import { idSchema, textSchema } from '../common/index.ts';

export const departureMessageSchema = z.object({
  /** Made by the device and sent again on a retry, which then adds nothing. */
  requestId: idSchema,
  text: textSchema().trim().min(1, 'Write a message.'),
});
export type DepartureMessage = z.infer<typeof departureMessageSchema>;

export const departureAudienceSchema = z.object({
  title: z.string(),
  startAt: z.iso.datetime(),
  recipients: z.array(z.object({ userId: idSchema, name: z.string(), bookingId: idSchema })),
  /** The names of those for whom nobody gets it, such as walk-ins. */
  unreachable: z.array(z.string()),
});
export type DepartureAudience = z.infer<typeof departureAudienceSchema>;
