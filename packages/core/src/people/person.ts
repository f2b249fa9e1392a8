import * as z from 'zod';
import { divingStyleSchema, experienceLevelSchema } from '../accounts/index.ts';
import { idSchema, wordKey } from '../common/index.ts';
import { relationSchema } from './friendship.ts';

/** Someone as they are named wherever they appear: an author, a friend, a sender. */
export const personSchema = z.object({ id: idSchema, displayName: z.string(), avatarPhotoId: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;

/** Someone in a list of people. */
export const personSummarySchema = personSchema.extend({
  region: z.string(),
  experienceLevel: experienceLevelSchema,
  relation: relationSchema,
});
export type PersonSummary = z.infer<typeof personSummarySchema>;

/** Each figure covers only what the viewer may see. */
export const personProfileSchema = personSummarySchema.extend({
  style: z.array(divingStyleSchema),
  createdAt: z.iso.datetime(),
  friendCount: z.int(),
  mutualFriendCount: z.int(),
  statistics: z.object({ diveCount: z.int(), bottomTimeMin: z.int(), deepestM: z.number().nullable() }),
});
export type PersonProfile = z.infer<typeof personProfileSchema>;

/** A name as the words by which it is found, whatever the case and accents. */
export const nameWordsOf = (name: string): string[] => wordKey(name).split(' ').filter(Boolean);
