import * as z from 'zod';
import { idSchema, textSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';

/** Everything that can be flagged, with the word for it. */
export const CONTENT_NOUNS = {
  post: 'post',
  comment: 'comment',
  report: 'report',
  review: 'review',
  message: 'message',
  profile: 'profile',
  dive: 'dive',
  site: 'site',
  offering: 'offering',
  shop: 'shop',
  job: 'job post',
} as const;
export type ContentType = keyof typeof CONTENT_NOUNS;
export const contentTypeSchema = z.enum(Object.keys(CONTENT_NOUNS) as ContentType[]);

export const FLAG_REASONS = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  dangerous: 'Dangerous or false information',
  wildlife: 'Harm to marine life',
  explicit: 'Sexual or violent content',
  rights: 'Someone’s privacy or copyright',
  other: 'Something else',
} as const;
export type FlagReason = keyof typeof FLAG_REASONS;

export const MAX_NOTE_LENGTH = 1000;

export const flagFormSchema = z.object({
  reason: z.enum(Object.keys(FLAG_REASONS) as FlagReason[], 'Choose a reason.'),
  note: textSchema(MAX_NOTE_LENGTH).trim().default(''),
});

export const contentRefSchema = z.object({ type: contentTypeSchema, id: idSchema });
export type ContentRef = z.infer<typeof contentRefSchema>;

export const flagInputSchema = contentRefSchema.extend(flagFormSchema.shape);
export type FlagInput = z.infer<typeof flagInputSchema>;

export const caseStatusSchema = z.enum(['open', 'hidden', 'closed']);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

/** One flagged thing, as it was when last flagged, with its flags. Who flagged it is not shown. */
export const caseSchema = z.object({
  id: idSchema,
  type: contentTypeSchema,
  status: caseStatusSchema,
  /** Null for what belongs to nobody, such as a site in the directory. */
  author: personSchema.nullable(),
  authorSuspended: z.boolean(),
  text: z.string(),
  photoIds: z.array(z.string()),
  canHide: z.boolean(),
  flagCount: z.int(),
  /** The newest few. */
  flags: z.array(flagFormSchema),
  flaggedAt: z.iso.datetime(),
});
export type ModerationCase = z.infer<typeof caseSchema>;
