import * as z from 'zod';
import { idSchema, LIMITS, nameSchema, textSchema } from '../common/index.ts';

export const RENTAL_GEAR = ['bcd', 'wetsuit', 'fins'] as const;
export type RentalGear = (typeof RENTAL_GEAR)[number];
export const RENTAL_GEAR_LABELS: Record<RentalGear, string> = { bcd: 'BCD', wetsuit: 'Wetsuit', fins: 'Fins' };
export const RENTAL_SIZES = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL'] as const;

/** Gear that is left out is not needed. */
export const rentalSizesSchema = z.partialRecord(z.enum(RENTAL_GEAR), z.enum(RENTAL_SIZES));
export type RentalSizes = z.infer<typeof rentalSizesSchema>;

export function describeRentalSizes(sizes: RentalSizes): string {
  return RENTAL_GEAR.flatMap((gear) => (sizes[gear] ? `${RENTAL_GEAR_LABELS[gear]} ${sizes[gear]}` : [])).join(', ');
}

/** What can be changed about a participant after booking. */
export const participantDetailsSchema = z.object({
  name: nameSchema.trim().min(1, 'Enter a name.'),
  /** Only ever the participant's own card. */
  certId: idSchema.nullable().default(null),
  rentalSizes: rentalSizesSchema.default({}),
});
export type ParticipantDetails = z.infer<typeof participantDetailsSchema>;

export const joinerSchema = participantDetailsSchema.extend({
  extraIds: z.array(textSchema(100)).max(50).default([]),
});
export type Joiner = z.infer<typeof joinerSchema>;

export const participantInputSchema = joinerSchema.extend({ isMe: z.boolean().default(false) });
export type ParticipantInput = z.infer<typeof participantInputSchema>;

export const partySchema = z
  .array(participantInputSchema)
  .min(1, 'Add at least one person.')
  .max(LIMITS.bookingPeople, `A booking holds at most ${LIMITS.bookingPeople} people.`)
  .refine((party) => party.filter((person) => person.isMe).length <= 1, 'You can take only one seat yourself.');

export const linkedCardSchema = z.object({ agency: z.string(), level: z.string(), verifyStatus: z.string() });

/** What a diver's own seat starts from. The highest card comes first. */
export const seatDefaultsSchema = z.object({
  cards: z.array(linkedCardSchema.extend({ id: idSchema, tier: z.int().nullable() })),
  rentalSizes: rentalSizesSchema,
});
export type SeatDefaults = z.infer<typeof seatDefaultsSchema>;

export const attendanceSchema = z.enum(['expected', 'checked_in', 'no_show']);
export type Attendance = z.infer<typeof attendanceSchema>;

export const certStatusSchema = z.enum(['not_needed', 'met', 'confirmed', 'needs_confirmation']);
export type CertStatus = z.infer<typeof certStatusSchema>;

/** `cardTier` is that of the participant's own card, and null if there is none, it has no tier, or it was rejected. */
export function certStatus(minTier: number | null, cardTier: number | null, isConfirmedByStaff: boolean): CertStatus {
  if (minTier === null) return 'not_needed';
  if (cardTier !== null && cardTier >= minTier) return 'met';
  return isConfirmedByStaff ? 'confirmed' : 'needs_confirmation';
}
