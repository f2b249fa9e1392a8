import * as z from 'zod';
import { idSchema, nameSchema, textSchema, tokenSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { tierSchema } from './tiers.ts';

export const CERTIFICATIONS_TOPIC = 'certifications';
export const MAX_CARDS = 100;

export const certificationPath = (id: string): string => `/certifications/${id}`;

export const verifyStatusSchema = z.enum(['unverified', 'pending', 'verified', 'rejected']);
export type VerifyStatus = z.infer<typeof verifyStatusSchema>;

export const VERIFY_STATUS_LABELS: Record<VerifyStatus, string> = {
  unverified: 'Unverified',
  pending: 'Verification pending',
  verified: 'Verified',
  rejected: 'Rejected',
};

export const cardInputSchema = z.object({
  agency: textSchema(40).trim().min(1, 'Name the agency.'),
  level: textSchema(80).trim().min(1, 'Name the level.'),
  holderName: nameSchema.trim().min(1, 'Enter the name as it is printed.'),
  number: textSchema(40).trim().min(1, 'Enter the card’s number.'),
  issuedOn: z.iso.date('Enter the issue date.').refine((day) => day >= '1940', 'Check the year.'),
  photoId: tokenSchema.nullable(),
});
export type CardInput = z.infer<typeof cardInputSchema>;

/** What is printed on a card, and what we know of it. */
const cardFaceSchema = cardInputSchema.omit({ photoId: true }).extend({
  id: idSchema,
  tier: tierSchema.nullable(),
  verifyStatus: verifyStatusSchema,
});
export type CardFace = z.infer<typeof cardFaceSchema>;

/** As its holder sees it. */
export const certificationSchema = cardFaceSchema.extend({
  photoId: tokenSchema.nullable(),
  qrToken: z.string(),
  rejectionReason: z.string().nullable(),
});
export type Certification = z.infer<typeof certificationSchema>;

/** As a shop's staff or a moderator sees it. */
export const shownCardSchema = cardFaceSchema.extend({
  holder: personSchema,
  photoId: tokenSchema.nullable().describe('Null if there is none, or if the viewer may not see it'),
});
export type ShownCard = z.infer<typeof shownCardSchema>;

/** A request has an id of its own, so that a decision cannot land on a card that changed while it was being read. */
export const verificationRequestSchema = z.object({ id: idSchema, card: shownCardSchema });
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

export const cardScanSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  staffName: z.string().nullable().describe('Null once their account is deleted'),
  scannedAt: z.iso.datetime(),
});
export type CardScan = z.infer<typeof cardScanSchema>;

export const cardTitle = ({ agency, level }: { agency: string; level: string }): string => `${agency} ${level}`;
