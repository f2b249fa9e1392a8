import * as z from 'zod';
import { idSchema } from '../common/index.ts';

export const POSTS_PER_PAGE = 20;

/** The live hint that there may be a new post. It names neither the post nor its author. */
export const NEW_POSTS_TOPIC = 'new-posts';
/** The live hint that a moderator has hidden or restored a post. It does not name the post. */
export const POSTS_TOPIC = 'posts';

export const feedFilterSchema = z.object({
  feed: z
    .enum(['home', 'friends', 'explore', 'saved'])
    .default('home')
    .describe('All that you may see; your friends and you; public posts; or those that you saved'),
  siteId: idSchema.optional(),
  authorId: idSchema.optional(),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

export const feedQuerySchema = feedFilterSchema.extend({
  cursor: idSchema.optional(),
  upTo: idSchema.optional().describe('Leaves out posts newer than this one, so that reading again moves nothing'),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;
