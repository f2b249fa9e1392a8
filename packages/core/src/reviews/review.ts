import * as z from 'zod';
import { textSchema, tokenSchema } from '../common/index.ts';

export const reviewTargetTypeSchema = z.enum(['site', 'offering']);
export type ReviewTargetType = z.infer<typeof reviewTargetTypeSchema>;

export const MAX_RATING = 5;
export const MAX_REVIEW_PHOTOS = 10;
const RATING_MESSAGE = 'Choose from one to five stars.';

export const reviewInputSchema = z.object({
  rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(MAX_RATING, RATING_MESSAGE),
  text: textSchema().trim(),
  photoIds: z.array(tokenSchema).max(MAX_REVIEW_PHOTOS, `Add at most ${MAX_REVIEW_PHOTOS} photos.`),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const ratingSchema = z.object({
  /** Null with no reviews. */
  ratingAvg: z.number().nullable(),
  reviewCount: z.int(),
});
export type Rating = z.infer<typeof ratingSchema>;
