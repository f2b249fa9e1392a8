import * as z from 'zod';
import { idSchema, textSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { type CaseStatus, MAX_NOTE_LENGTH } from './flags.ts';

/** Hints that a queue or someone's standing has changed. */
export const MODERATION_TOPIC = 'moderation';

/** Where users read what moderators decided about them. */
export const STANDING_PATH = '/settings/standing';

export const decisionInputSchema = z.object({ reason: textSchema(MAX_NOTE_LENGTH).trim().min(1, 'Give a reason.') });
export type DecisionInput = z.infer<typeof decisionInputSchema>;

export const moderatorActionSchema = z.enum([
  'hide',
  'restore',
  'dismiss',
  'suspend',
  'reinstate',
  'approve',
  'decline',
]);
export type ModeratorAction = z.infer<typeof moderatorActionSchema>;

/** As the person concerned sees it: without the moderator's name. */
export const decisionSchema = z.object({
  id: idSchema,
  action: moderatorActionSchema,
  /** What kind of thing it was about: `post`, `account`, `site`. */
  subject: z.string(),
  /** The start of the flagged text. */
  excerpt: z.string().nullable(),
  reason: z.string(),
  decidedAt: z.iso.datetime(),
});
export type Decision = z.infer<typeof decisionSchema>;

/** Either person is null once their account is deleted. */
export const auditEntrySchema = decisionSchema.extend({
  moderator: personSchema.nullable(),
  author: personSchema.nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const CASE_ACTIONS = {
  hide: { from: ['open', 'closed'], to: 'hidden' },
  restore: { from: ['hidden'], to: 'closed' },
  dismiss: { from: ['open'], to: 'closed' },
} as const satisfies Partial<Record<ModeratorAction, { from: CaseStatus[]; to: CaseStatus }>>;
export type CaseAction = keyof typeof CASE_ACTIONS;

export const ACTION_OUTCOMES: Record<ModeratorAction, string> = {
  hide: 'hidden',
  restore: 'restored',
  dismiss: 'kept',
  suspend: 'suspended',
  reinstate: 'reinstated',
  approve: 'approved',
  decline: 'declined',
};

export function decisionHeadline({ action, subject }: Pick<Decision, 'action' | 'subject'>): string {
  return `Your ${subject} was ${ACTION_OUTCOMES[action]}`;
}
