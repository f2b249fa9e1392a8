import * as z from 'zod';
import { idSchema, textSchema } from '../common/index.ts';
import { amountMinorSchema } from '../money/index.ts';
import { daySchema } from '../offerings/index.ts';
import { countrySchema } from '../operators/index.ts';

/** The live hint that tells an owner that the wallet or a campaign has changed. Its id is the shop's. */
export const MARKETING_TOPIC = 'marketing';

export const CAMPAIGN_KINDS = ['payg', 'featured', 'email'] as const;
export const campaignKindSchema = z.enum(CAMPAIGN_KINDS);
export type CampaignKind = z.infer<typeof campaignKindSchema>;

/** Each kind's name, what one charge buys, and the flag that switches it off. */
export const CAMPAIGN_TERMS: Record<CampaignKind, { label: string; unit: string; flag: string }> = {
  payg: { label: 'Pay as you go', unit: 'click', flag: 'campaigns_payg' },
  featured: { label: 'Featured listing', unit: 'day', flag: 'campaigns_featured' },
  email: { label: 'E-mail', unit: 'message', flag: 'campaigns_email' },
};

export const campaignStatusSchema = z.enum(['draft', 'active', 'paused', 'ended']);
export type CampaignStatus = z.infer<typeof campaignStatusSchema>;

export const stopReasonSchema = z.enum(['owner', 'wallet', 'budget', 'date', 'sent']);
export type StopReason = z.infer<typeof stopReasonSchema>;

export const MAX_TARGET_COUNTRIES = 30;
/** A booking follows a campaign if its lead clicked on it at most this many days earlier. */
export const ATTRIBUTION_DAYS = 7;

const campaignFieldsSchema = z.object({
  kind: campaignKindSchema,
  name: textSchema(80).trim().min(1, 'Name this campaign.'),
  budgetMinor: amountMinorSchema.min(1, 'Enter a budget.'),
  /** The first and the last day, by the shop's clock. With no last day, it runs until its budget is spent. */
  startAt: daySchema,
  endAt: daySchema.nullable(),
  /** What is promoted. An e-mail without one links to the shop's page. */
  offeringId: idSchema.nullable(),
  /** Pay as you go: where the divers live who are shown it. Empty for everyone. */
  countries: z.array(countrySchema).max(MAX_TARGET_COUNTRIES, `Choose at most ${MAX_TARGET_COUNTRIES} countries.`),
  subject: textSchema(120)
    .trim()
    .refine((subject) => !/\p{Cc}/u.test(subject), 'Keep the subject on one line.'),
  body: textSchema().trim(),
});

export const campaignInputSchema = campaignFieldsSchema
  .refine(({ startAt, endAt }) => endAt === null || endAt >= startAt, {
    path: ['endAt'],
    error: 'The last day cannot be before the first.',
  })
  .refine(({ kind, offeringId }) => kind === 'email' || offeringId !== null, {
    path: ['offeringId'],
    error: 'Choose an offering.',
  })
  .refine(({ kind, countries }) => kind === 'payg' || countries.length === 0, {
    path: ['countries'],
    error: 'Only a pay-as-you-go campaign has target countries.',
  })
  .refine(({ kind, subject }) => kind !== 'email' || subject !== '', { path: ['subject'], error: 'Enter a subject.' })
  .refine(({ kind, body }) => kind !== 'email' || body !== '', { path: ['body'], error: 'Write your message.' });
export type CampaignInput = z.infer<typeof campaignInputSchema>;

export const campaignSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  ...campaignFieldsSchema.shape,
  name: z.string(),
  status: campaignStatusSchema,
  /** Why it is paused or has ended. */
  stopReason: stopReasonSchema.nullable(),
  spentMinor: z.int(),
  /** The price when it was last started. 0 in a draft. */
  unitPriceMinor: z.int(),
  /** Featured: the latest day that was paid for. */
  paidDay: z.string().nullable(),
});
export type Campaign = z.infer<typeof campaignSchema>;

export const campaignDaySchema = z.object({
  day: z.string(),
  /** Divers who were shown it, or messages sent. */
  views: z.int(),
  clicks: z.int(),
  bookings: z.int(),
  spentMinor: z.int(),
});
export type CampaignDay = z.infer<typeof campaignDaySchema>;

export const campaignDetailSchema = campaignSchema.extend({
  /** Oldest first. Days on which nothing happened are left out. */
  days: z.array(campaignDaySchema),
  /** E-mail: the customers who have yet to be written to. */
  recipientsLeft: z.int(),
});
export type CampaignDetail = z.infer<typeof campaignDetailSchema>;

/** What the owner was shown. If starting would cost more than that, it is refused. */
export const acceptedQuoteSchema = z.object({ unitPriceMinor: z.int(), recipients: z.int().default(0) });
export type AcceptedQuote = z.infer<typeof acceptedQuoteSchema>;
