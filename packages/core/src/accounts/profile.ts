import * as z from 'zod';
import {
  idSchema,
  latSchema,
  lngSchema,
  nameSchema,
  textSchema,
  tokenSchema,
  visibilitySchema,
} from '../common/index.ts';
import { unitsSchema } from '../units/index.ts';

/** From the least experienced to the most. */
export const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced', 'pro'] as const;
export const experienceLevelSchema = z.enum(EXPERIENCE_LEVELS);
export type ExperienceLevel = z.infer<typeof experienceLevelSchema>;

export const EXPERIENCE_LABELS: Record<ExperienceLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  pro: 'Pro',
};

export const DIVING_STYLES = [
  'reef',
  'wreck',
  'drift',
  'night',
  'deep',
  'macro',
  'photography',
  'big_animals',
  'cold_water',
  'cave',
  'technical',
  'conservation',
] as const;
export const divingStyleSchema = z.enum(DIVING_STYLES);
export type DivingStyle = z.infer<typeof divingStyleSchema>;

export const STYLE_LABELS: Record<DivingStyle, string> = {
  reef: 'Reef',
  wreck: 'Wreck',
  drift: 'Drift',
  night: 'Night',
  deep: 'Deep',
  macro: 'Macro',
  photography: 'Photography',
  big_animals: 'Big animals',
  cold_water: 'Cold water',
  cave: 'Cave',
  technical: 'Technical',
  conservation: 'Conservation',
};

export const roleSchema = z.enum(['diver', 'operator_owner', 'operator_staff', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

const DISPLAY_NAME_LENGTH = 60;
export const MAX_DIVES_BEFORE_LOG = 99_999;

export const displayNameSchema = textSchema(DISPLAY_NAME_LENGTH).trim().min(1, 'Enter your name.');

const DIVE_COUNT_MESSAGE = `Enter a whole number from 0 to ${MAX_DIVES_BEFORE_LOG.toLocaleString('en')}.`;
export const divesBeforeLogSchema = z
  .int(DIVE_COUNT_MESSAGE)
  .min(0, DIVE_COUNT_MESSAGE)
  .max(MAX_DIVES_BEFORE_LOG, DIVE_COUNT_MESSAGE);

/** What users say about themselves. `lat` and `lng` are the home town's, and are shown to nobody else. */
export const profileSchema = z.object({
  displayName: displayNameSchema,
  region: nameSchema.trim(),
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  experienceLevel: experienceLevelSchema,
  style: z
    .array(divingStyleSchema)
    .max(DIVING_STYLES.length)
    .refine((styles) => new Set(styles).size === styles.length, 'Choose each style once.'),
});
export type Profile = z.infer<typeof profileSchema>;

const preferencesSchema = z.object({
  units: unitsSchema,
  defaultVisibility: visibilitySchema,
  divesBeforeLog: divesBeforeLogSchema,
  suggestAsBuddy: z.boolean(),
});

/** The signed-in user, as only they see it. */
export const meSchema = z.object({
  id: idSchema,
  ...profileSchema.shape,
  ...preferencesSchema.shape,
  /** Blank until onboarding asks for it. */
  displayName: z.string(),
  role: roleSchema,
  /** The shop that the user owns, or else the first that they work at. */
  operatorId: idSchema.nullable(),
  avatarPhotoId: tokenSchema.nullable(),
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  phone: z.string().nullable(),
  onboarded: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Me = z.infer<typeof meSchema>;

/** The live hint that tells a user's other devices of a change. */
export const PROFILE_TOPIC = 'profile';

export const mePatchSchema = z
  .strictObject({
    ...profileSchema.shape,
    ...preferencesSchema.shape,
    avatarPhotoId: tokenSchema.nullable(),
    onboarded: z.literal(true),
  })
  .partial()
  .refine(({ lat, lng }) => typeof lat === typeof lng, { path: ['lng'], error: 'Give lat and lng together.' });
export type MePatch = z.infer<typeof mePatchSchema>;
