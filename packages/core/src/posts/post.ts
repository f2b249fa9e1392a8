import * as z from 'zod';
import { idSchema, textSchema, tokenSchema, visibilitySchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { diveSummarySchema } from '../shared-dives/index.ts';

export const MAX_POST_PHOTOS = 10;
export const STORY_HOURS = 24;
/** A story is read at a glance, on one screen. */
export const MAX_STORY_LENGTH = 280;

export const postKindSchema = z.enum(['water', 'social', 'story']);
export type PostKind = z.infer<typeof postKindSchema>;

export const postInputSchema = z
  .object({
    kind: postKindSchema,
    text: textSchema().trim(),
    photoIds: z.array(tokenSchema).max(MAX_POST_PHOTOS, `Add at most ${MAX_POST_PHOTOS} photos.`).default([]),
    siteId: idSchema.nullable().default(null),
    diveId: idSchema.nullable().default(null),
    visibility: visibilitySchema,
    requestId: idSchema.optional().describe('Sending a new post again under the same id adds nothing'),
  })
  .refine(({ text, photoIds, diveId }) => text !== '' || photoIds.length > 0 || diveId !== null, {
    path: ['text'],
    error: 'Write something, or add a photo or a dive.',
  })
  .refine(({ kind, text }) => kind !== 'story' || text.length <= MAX_STORY_LENGTH, {
    path: ['text'],
    error: `Use at most ${MAX_STORY_LENGTH} characters in a story.`,
  });
export type PostInput = z.output<typeof postInputSchema>;

/** A post as one viewer sees it. Its counts leave out whoever that viewer may not see. */
export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: personSchema,
  kind: postKindSchema,
  text: z.string(),
  photoIds: z.array(z.string()),
  photoUrls: z.array(z.string()),
  siteId: z.string().nullable(),
  siteName: z.string().nullable(),
  diveId: z.string().nullable(),
  dive: diveSummarySchema.nullable().describe('Null, as is diveId, where you may not see the dive'),
  visibility: visibilitySchema,
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  saved: z.boolean(),
  hidden: z.boolean().describe('By a moderator. Only its author still sees it.'),
  edited: z.boolean(),
  createdAt: z.string(),
  expiresAt: z.string().nullable(),
});
export type Post = z.infer<typeof postSchema>;
