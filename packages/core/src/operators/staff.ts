import * as z from 'zod';
import { emailSchema } from '../accounts/index.ts';
import { idSchema, tokenSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { memberRoleSchema } from './operator.ts';

export const INVITATION_LIFE_DAYS = 7;

export const inviteInputSchema = z.object({ email: emailSchema });

export const memberSchema = personSchema.extend({
  role: memberRoleSchema,
  joinedAt: z.iso.datetime(),
});
export type Member = z.infer<typeof memberSchema>;

/** As the owner sees it. `invitee` is the address, or the name of the user who was invited. */
export const sentInvitationSchema = z.object({ id: idSchema, invitee: z.string(), expiresAt: z.iso.datetime() });
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

/** As the invited person sees it. */
export const invitationSchema = z.object({ id: idSchema, operatorId: idSchema, operatorName: z.string() });
export type Invitation = z.infer<typeof invitationSchema>;

/** Whoever holds the link may answer an invitation by its token, and the person it names by its id. */
export const invitationKeySchema = z.union([z.object({ token: tokenSchema }), z.object({ id: idSchema })], {
  error: 'This link is incomplete. Open it from the invitation again.',
});
export type InvitationKey = z.infer<typeof invitationKeySchema>;
