import * as z from 'zod';
import { tierSchema } from '../certifications/index.ts';
import { idSchema, textSchema } from '../common/index.ts';
import { attachmentSchema } from '../messages/index.ts';
import { personSchema } from '../people/index.ts';
import { jobSchema } from './job.ts';

export const APPLICATIONS_PATH = '/jobs?view=applications';

/** Both sides see the same word. */
export const APPLICATION_STATUSES = {
  applied: 'Applied',
  shortlisted: 'Shortlisted',
  interview: 'Interview',
  hired: 'Hired',
  declined: 'Not selected',
  withdrawn: 'Withdrawn',
} as const;
export type ApplicationStatus = keyof typeof APPLICATION_STATUSES;
const applicationStatusSchema = z.enum(Object.keys(APPLICATION_STATUSES) as ApplicationStatus[]);

/** Only the applicant withdraws, and that is final. */
export const employerStatusSchema = applicationStatusSchema.exclude(['withdrawn']);
export type EmployerStatus = z.infer<typeof employerStatusSchema>;

export const canWithdraw = (status: ApplicationStatus): boolean => status !== 'withdrawn' && status !== 'declined';

/** Someone who lacks the rating may still apply, since published equivalences disagree. */
export const hasRating = (minCertLevel: number | null, tier: number | null): boolean =>
  minCertLevel === null || (tier !== null && tier >= minCertLevel);

export const applicationPreviewSchema = z.object({
  attachment: attachmentSchema,
  tier: tierSchema.nullable().describe('Of the highest card'),
  digest: z.string().describe('Sent back on applying, so that nothing goes out that was not previewed'),
});
export type ApplicationPreview = z.infer<typeof applicationPreviewSchema>;

export const coverNoteSchema = z.object({ text: textSchema().trim().min(1, 'Write a few words to the employer.') });
export const applicationInputSchema = coverNoteSchema.extend({ digest: z.string() });
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

const standingSchema = z.object({
  id: idSchema,
  status: applicationStatusSchema,
  conversationId: idSchema,
  appliedAt: z.iso.datetime(),
});

/** As the applicant sees it. */
export const applicationSchema = standingSchema.extend({
  job: jobSchema.pick({ id: true, title: true, operatorName: true }),
});
export type Application = z.infer<typeof applicationSchema>;

/** As the employer sees it. */
export const applicantSchema = standingSchema.extend({
  person: personSchema,
  tier: tierSchema.nullable().describe('Of the highest card that was sent'),
  text: z.string(),
  attachment: attachmentSchema.nullable().describe('Null, and the text blank, if a moderator has hidden the message'),
  team: z.enum(['outside', 'invited', 'member']),
});
export type Applicant = z.infer<typeof applicantSchema>;
