import * as z from 'zod';
import { emailSchema } from '../accounts/index.ts';
import { idSchema, nameSchema, textSchema, tokenSchema } from '../common/index.ts';
import { readingsSchema } from '../sites/conditions.ts';
import { countrySchema, shopCurrencySchema, timeZoneSchema } from './locale.ts';

/** The live hint that tells a shop's people, past and present, that the shop or its team has changed. */
export const OPERATOR_TOPIC = 'operators';

export const MAX_OPERATOR_PHOTOS = 10;
export const MAX_SHOWCASED_SITES = 50;

export const memberRoleSchema = z.enum(['owner', 'staff']);
export type MemberRole = z.infer<typeof memberRoleSchema>;
export const MEMBER_ROLE_LABELS: Record<MemberRole, string> = { owner: 'Owner', staff: 'Staff' };

export const payoutStatusSchema = z.enum(['none', 'pending', 'active']);
export type PayoutStatus = z.infer<typeof payoutStatusSchema>;

const websiteSchema = nameSchema
  .trim()
  .overwrite((typed) => (typed === '' || typed.includes('://') ? typed : `https://${typed}`))
  .refine((url) => url === '' || z.httpUrl().safeParse(url).success, 'Enter a web address, such as example.com.');

export const operatorInputSchema = z.object({
  name: textSchema(80).trim().min(1, 'Enter the name of your business.'),
  description: textSchema().trim(),
  /** The town or island, as divers would search for it. */
  location: nameSchema.trim().min(1, 'Enter your town or island.'),
  country: countrySchema,
  currency: shopCurrencySchema,
  timeZone: timeZoneSchema,
  email: nameSchema
    .trim()
    .refine((typed) => typed === '' || emailSchema.safeParse(typed).success, 'Enter an e-mail address.'),
  phone: z
    .string()
    .trim()
    .regex(/^(\+?[\d\s()./-]{5,30})?$/, 'Enter a phone number, with its country code.'),
  website: websiteSchema,
  /** The owner's uploads. The first is the cover. */
  photoIds: z.array(tokenSchema).max(MAX_OPERATOR_PHOTOS, `Add at most ${MAX_OPERATOR_PHOTOS} photos.`),
});
export type OperatorInput = z.infer<typeof operatorInputSchema>;

export const showcasedSiteSchema = z.object({ id: idSchema, name: z.string(), place: z.string() });
export type ShowcasedSite = z.infer<typeof showcasedSiteSchema>;

/** What everyone may know of a shop. */
export const publicOperatorSchema = z.object({
  id: idSchema,
  /** Null once the owner has deleted their account, which closes the shop. */
  ownerId: idSchema.nullable(),
  ...operatorInputSchema.shape,
  sites: z.array(showcasedSiteSchema),
});
export type PublicOperator = z.infer<typeof publicOperatorSchema>;

/** A shop as its own people see it. */
export const operatorSchema = publicOperatorSchema.extend({
  role: memberRoleSchema,
  siteIds: z.array(idSchema),
  staffIds: z.array(idSchema),
  payoutStatus: payoutStatusSchema,
  /** Null for staff. */
  payoutAccountId: z.string().nullable(),
  /** The marketing wallet. Null for staff. */
  walletBalanceMinor: z.int().nullable(),
  /** Why a setting can no longer change, in words for the owner. */
  locked: z.partialRecord(z.enum(['country', 'currency', 'timeZone']), z.string()),
});
export type Operator = z.infer<typeof operatorSchema>;

export const membershipSchema = z.object({ operatorId: idSchema, name: z.string(), role: memberRoleSchema });
export type Membership = z.infer<typeof membershipSchema>;

export const postedConditionsSchema = readingsSchema.refine(
  (readings) => Object.values(readings).some((reading) => reading !== null),
  { path: ['waterTempC'], error: 'Give at least one reading.' },
);
