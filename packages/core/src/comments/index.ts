import * as z from 'zod';
import { idSchema, textSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';

/** Its hints carry the parent's id. */
export const COMMENTS_TOPIC = 'comments';

export const commentParentSchema = z.object({ parentType: z.enum(['post', 'report']), parentId: idSchema });
export type CommentParentRef = z.infer<typeof commentParentSchema>;

export const commentInputSchema = z.object({ text: textSchema().trim().min(1, 'Write something first.') });
export type CommentInput = z.infer<typeof commentInputSchema>;

export const commentSchema = z.object({
  id: idSchema,
  ...commentParentSchema.shape,
  authorId: idSchema,
  author: personSchema,
  text: z.string(),
  hidden: z.boolean().describe('By a moderator. Only its author still sees it.'),
  mayDelete: z.boolean().describe('You wrote it, or what it is under'),
  createdAt: z.iso.datetime(),
});
export type Comment = z.infer<typeof commentSchema>;
