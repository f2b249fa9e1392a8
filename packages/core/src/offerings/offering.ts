import * as z from 'zod';
import { cancellationPolicySchema } from '../bookings/cancellation-policy.ts';
import { tierSchema } from '../certifications/tiers.ts';
import { idSchema, textSchema, tokenSchema } from '../common/index.ts';
import { amountMinorSchema } from '../money/index.ts';
import { showcasedSiteSchema } from '../operators/index.ts';
import { ratingSchema } from '../reviews/index.ts';

/** The live hint that an offering or its dates have changed. Its id is the offering's. */
export const OFFERING_TOPIC = 'offerings';

export const OFFERING_KINDS = ['trip', 'course', 'rental'] as const;
export const offeringKindSchema = z.enum(OFFERING_KINDS);
export type OfferingKind = z.infer<typeof offeringKindSchema>;
export const OFFERING_KIND_LABELS: Record<OfferingKind, string> = { trip: 'Trip', course: 'Course', rental: 'Rental' };

export const offeringStatusSchema = z.enum(['draft', 'published', 'archived']);
export type OfferingStatus = z.infer<typeof offeringStatusSchema>;
export const OFFERING_STATUS_LABELS: Record<OfferingStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  archived: 'Archived',
};

export const MAX_OFFERING_PHOTOS = 10;
export const MAX_EXTRAS = 20;
const PERCENT_MESSAGE = 'Enter a whole percentage from 0 to 100.';

/** Priced for each person who takes it. */
export const extraSchema = z.object({
  id: idSchema,
  name: textSchema(80).trim().min(1, 'Name this extra.'),
  priceMinor: amountMinorSchema,
});
export type Extra = z.infer<typeof extraSchema>;

export const offeringInputSchema = z.object({
  kind: offeringKindSchema,
  title: textSchema(120).trim().min(1, 'Enter a title.'),
  description: textSchema().trim(),
  /** For one person, in the shop's currency. */
  priceMinor: amountMinorSchema,
  depositPct: z.int(PERCENT_MESSAGE).min(0, PERCENT_MESSAGE).max(100, PERCENT_MESSAGE),
  minCertLevel: tierSchema.nullable(),
  cancellationPolicy: cancellationPolicySchema,
  extras: z
    .array(extraSchema)
    .max(MAX_EXTRAS, `Add at most ${MAX_EXTRAS} extras.`)
    .refine((extras) => new Set(extras.map(({ id }) => id)).size === extras.length, 'Each extra needs its own id.'),
  siteId: idSchema.nullable(),
  /** The owner's uploads. The first is the cover. */
  photoIds: z.array(tokenSchema).max(MAX_OFFERING_PHOTOS, `Add at most ${MAX_OFFERING_PHOTOS} photos.`),
});
export type OfferingInput = z.infer<typeof offeringInputSchema>;

export const offeringSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  ...offeringInputSchema.shape,
  ...ratingSchema.shape,
  status: offeringStatusSchema,
  operatorName: z.string(),
  /** The shop's town and country. */
  place: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  photoOwnerId: idSchema.nullable(),
  site: showcasedSiteSchema.nullable(),
  /** The first date to come; in a search for certain days, the first of those. */
  nextStartAt: z.iso.datetime().nullable(),
});
export type Offering = z.infer<typeof offeringSchema>;
