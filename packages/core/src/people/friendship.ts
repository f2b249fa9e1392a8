import * as z from 'zod';
import { idSchema } from '../common/index.ts';

/** Counted over a rolling 24 hours, withdrawn ones included. */
export const MAX_FRIEND_REQUESTS_A_DAY = 50;

/** The live hint that a user's friends, requests or blocks have changed, and with them what the user may see. */
export const PEOPLE_TOPIC = 'people';

export const friendshipSchema = z.object({
  id: idSchema,
  fromId: idSchema,
  toId: idSchema,
  status: z.enum(['pending', 'accepted', 'declined', 'blocked', 'withdrawn']),
  createdAt: z.iso.datetime(),
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** How someone stands to the viewer. */
export const relationSchema = z.enum(['self', 'friend', 'request_sent', 'request_received', 'none']);
export type Relation = z.infer<typeof relationSchema>;
