import countryNames from 'countries-list/minimal/countries.en.min.json' with { type: 'json' };
import * as z from 'zod';
import { idSchema, nameSchema, positionSchema, textSchema } from '../common/index.ts';

export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export const difficultySchema = z.enum(DIFFICULTIES);
export type Difficulty = z.infer<typeof difficultySchema>;

// biome-ignore format: reads better as a paragraph
export const SITE_KINDS = [
  'reef', 'wall', 'wreck', 'pinnacle', 'drift', 'muck', 'cave', 'sinkhole',
  'pier', 'lake', 'quarry', 'spring', 'river', 'inland',
] as const;
export const siteKindSchema = z.enum(SITE_KINDS);
export type SiteKind = z.infer<typeof siteKindSchema>;

export const SITE_ENTRIES = ['shore', 'boat'] as const;
export const siteEntrySchema = z.enum(SITE_ENTRIES);
export type SiteEntry = z.infer<typeof siteEntrySchema>;

export const MAX_SITE_DEPTH_M = 500;
export const MAX_SITE_SPECIES = 50;
const depthSchema = z
  .number('Enter a number.')
  .min(0, 'A depth cannot be negative.')
  .max(MAX_SITE_DEPTH_M, 'That is too deep.');

/** What a diver can say about a site. Null and the empty text mean unknown. */
export const siteFieldsSchema = z.object({
  name: nameSchema.trim().min(1, 'Name the site.'),
  ...positionSchema.shape,
  /** ISO 3166-1 alpha-2. */
  country: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  region: nameSchema.nullable(),
  minDepthM: depthSchema.nullable(),
  maxDepthM: depthSchema.nullable(),
  difficulty: difficultySchema.nullable(),
  kinds: z.array(siteKindSchema).max(SITE_KINDS.length),
  entry: siteEntrySchema.nullable(),
  description: textSchema(),
  safetyNotes: textSchema(),
  /** Canonical names of the species typical of the site. */
  species: z.array(nameSchema).max(MAX_SITE_SPECIES),
});
export type SiteFields = z.infer<typeof siteFieldsSchema>;

/** An entry of the directory, as devices keep it. */
export const siteSchema = z.object({
  id: idSchema,
  ...siteFieldsSchema.shape,
  otherNames: z.array(nameSchema),
  approxPosition: z.boolean(),
  /** The nearest town. */
  locality: nameSchema.nullable(),
  /** A depth that its source calls neither the least nor the greatest. */
  typicalDepthM: depthSchema.nullable(),
  /** Its details were written by a language model. */
  modelLabelled: z.boolean(),
});
export type Site = z.infer<typeof siteSchema>;

/** A site of which only the given values are known. */
export function makeSite(values: Pick<Site, 'id' | 'name' | 'lat' | 'lng'> & Partial<Site>): Site {
  return {
    otherNames: [],
    approxPosition: false,
    country: null,
    region: null,
    locality: null,
    minDepthM: null,
    maxDepthM: null,
    typicalDepthM: null,
    difficulty: null,
    kinds: [],
    entry: null,
    description: '',
    safetyNotes: '',
    species: [],
    modelLabelled: false,
    ...values,
  };
}

export const DEPTH_ORDER_MESSAGE = 'The deepest point cannot be above the shallowest.';

export function depthsInOrder({ minDepthM, maxDepthM }: Pick<Site, 'minDepthM' | 'maxDepthM'>): boolean {
  return minDepthM === null || maxDepthM === null || minDepthM <= maxDepthM;
}

/** English names by ISO 3166-1 alpha-2 code. Phones have no `Intl.DisplayNames`. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = countryNames;

/** "Komodo, Indonesia", or as much of it as is known. */
export function sitePlace({ region, country }: Pick<Site, 'region' | 'country'>): string {
  const countryName = country === null ? undefined : COUNTRY_NAMES[country];
  return [region, countryName && !region?.endsWith(countryName) && countryName].filter(Boolean).join(', ');
}
