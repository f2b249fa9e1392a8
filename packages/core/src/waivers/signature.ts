import * as z from 'zod';
import { idSchema, nameSchema, textSchema } from '../common/index.ts';
import { MAX_MEDICAL_QUESTIONS, waiverFormSchema } from './form.ts';
import { emergencyContactSchema, waiverStateSchema } from './state.ts';

export const ADULT_AGE = 18;
export const SIGNING_LINK_LIFE_DAYS = 7;

const dateSchema = (message: string) => z.iso.date(message).regex(/^(19|2)/, message);

/** Both are `YYYY-MM-DD`. Someone born on 29 February comes of age on 1 March. */
export function isMinorOn(birthDate: string, day: string): boolean {
  return `${Number(birthDate.slice(0, 4)) + ADULT_AGE}${birthDate.slice(4)}` > day;
}

export const signatureInputSchema = z.object({
  /** The version that the signer read. */
  formId: idSchema,
  birthDate: dateSchema('Enter the date of birth.'),
  /** One for each question, in order. True is yes. */
  answers: z.array(z.boolean('Answer yes or no.')).max(MAX_MEDICAL_QUESTIONS),
  emergencyContact: emergencyContactSchema,
  /** Typed by the participant, or by a minor's guardian. */
  signedName: nameSchema.trim().min(1, 'Type your full name to sign.'),
  /** What the signer is to a minor, such as "Mother". */
  guardianRelation: textSchema(60).trim().default(''),
  agrees: z.boolean().refine((agrees) => agrees, 'Tick this to sign.'),
});
export type SignatureInput = z.infer<typeof signatureInputSchema>;

/** The rules that depend on whom it is for and on the day, as a message for each faulty field. */
export function findSignatureFaults(
  input: Pick<SignatureInput, 'birthDate' | 'signedName' | 'guardianRelation'>,
  { participantName, today }: { participantName: string; today: string },
): Record<string, string> {
  if (input.birthDate >= today) return { birthDate: 'The date of birth must be in the past.' };
  if (!isMinorOn(input.birthDate, today)) return {};
  return {
    ...(input.guardianRelation === '' && { guardianRelation: `Say what you are to ${participantName}.` }),
    ...(input.signedName.toLowerCase() === participantName.toLowerCase() && {
      signedName: `A parent or guardian signs for someone under ${ADULT_AGE}. If you share a name, add Sr. or a middle name.`,
    }),
  };
}

export const clearanceInputSchema = z.object({
  doctor: nameSchema.trim().min(1, 'Enter the doctor’s name.'),
  issuedOn: dateSchema('Enter the date on the doctor’s note.'),
});
export type ClearanceInput = z.infer<typeof clearanceInputSchema>;

/** For the participant and the shop alone. */
export const signedWaiverSchema = z.object({
  form: waiverFormSchema,
  birthDate: z.string(),
  answers: z.array(z.boolean()),
  emergencyContact: emergencyContactSchema,
  signedName: z.string(),
  guardianRelation: z.string().nullable(),
  signedAt: z.iso.datetime(),
  clearance: clearanceInputSchema.extend({ recordedBy: z.string(), recordedAt: z.iso.datetime() }).nullable(),
});
export type SignedWaiver = z.infer<typeof signedWaiverSchema>;

/** What the signing page shows. It holds no answers, since a link may be passed on. */
export const signingRequestSchema = z.object({
  participantName: z.string(),
  shopName: z.string(),
  title: z.string(),
  startAt: z.iso.datetime(),
  timeZone: z.string(),
  /** At the shop. */
  today: z.string(),
  /** Null when there is nothing to sign. */
  form: waiverFormSchema.nullable(),
  isSigned: z.boolean(),
});
export type SigningRequest = z.infer<typeof signingRequestSchema>;

export const signingLinkSchema = z.object({ url: z.string(), expiresAt: z.iso.datetime() });
export type SigningLink = z.infer<typeof signingLinkSchema>;

export const participantWaiverSchema = z.object({
  bookingId: idSchema,
  request: signingRequestSchema,
  state: waiverStateSchema,
  signed: signedWaiverSchema.nullable(),
  /** Set aside by staff, or signed before the seat changed its name. */
  earlier: z.array(signedWaiverSchema),
});
export type ParticipantWaiver = z.infer<typeof participantWaiverSchema>;

/** A seat that the diver has, or pays for. */
export const seatWaiverSchema = z.object({
  participantId: idSchema,
  name: z.string(),
  isMe: z.boolean(),
  isSigned: z.boolean(),
  /** A guest with no account, to whom the payer can pass a link. */
  canSendLink: z.boolean(),
});
export type SeatWaiver = z.infer<typeof seatWaiverSchema>;
