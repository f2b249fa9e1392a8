import * as z from 'zod';
import {
  idSchema,
  nameSchema,
  positionSchema,
  textSchema,
  tokenSchema,
  visibilitySchema,
  wallClockSchema,
} from '../common/index.ts';
import { currentSchema } from '../sites/conditions.ts';

export const MAX_TANKS = 20;
export const MAX_TAGS = 50;
export const MAX_ROWS = 200;
export const MAX_MEASURE = 1e12;
export const MAX_SIGHTING_COUNT = 1_000_000;
export const MAX_ORIGIN_PROBLEMS = 10;

// These schemas say what can be stored, which includes a draft with impossible values. See rules.ts for what is valid.
const measure = z.number().min(-MAX_MEASURE).max(MAX_MEASURE).nullable();

export const tankSchema = z.object({
  name: nameSchema.nullable(),
  /** Water capacity. */
  volumeL: measure,
  startBar: measure,
  endBar: measure,
  o2Pct: measure,
  hePct: measure,
});
export type Tank = z.infer<typeof tankSchema>;

/** What lists and statistics need of a dive's samples, which are stored apart under `id` and never change. */
export const profileSummarySchema = z.object({
  id: idSchema,
  sampleCount: z.int().min(1),
  avgDepthM: measure,
  sparkline: z.string().regex(/^[\w-]{0,64}$/),
});
export type ProfileSummary = z.infer<typeof profileSummarySchema>;

export const diveFieldsSchema = z.object({
  startAt: wallClockSchema,
  /** False where the source gave only a date; `startAt` then ends in T00:00:00. */
  timeKnown: z.boolean(),
  utcOffsetMin: z.int().min(-720).max(840).nullable(),
  durationS: z.int32().nullable(),
  maxDepthM: measure,
  avgDepthM: measure,
  siteId: idSchema.nullable(),
  siteName: nameSchema,
  position: positionSchema.nullable(),
  waterTempC: measure,
  visibilityM: measure,
  tanks: z.array(tankSchema).max(MAX_TANKS),
  weightsKg: measure,
  notes: textSchema(),
  trip: nameSchema.nullable(),
  tags: z.array(nameSchema).max(MAX_TAGS),
  favourite: z.boolean(),
  visibility: visibilitySchema,
  source: z.enum(['manual', 'computer']),
  profile: profileSummarySchema.nullable(),
  /** A draft has no number, is seen by its owner alone, is outside statistics, and may break the rules. */
  draft: z.boolean(),
  binned: z.boolean(),
});
export type DiveFields = z.infer<typeof diveFieldsSchema>;

/** `id` names the file, `/media/{userId}/{id}.jpg`. */
export const photoSchema = z.object({ id: tokenSchema, order: z.int32() });
export type Photo = z.infer<typeof photoSchema>;

/** Free text has no `speciesKey` and no `scientificName`. */
export const sightingSchema = z.object({
  id: idSchema,
  speciesKey: z.int32().positive().nullable(),
  scientificName: nameSchema.nullable(),
  commonName: nameSchema.nullable(),
  count: z.int().min(1).max(MAX_SIGHTING_COUNT),
});
export type Sighting = z.infer<typeof sightingSchema>;

export const buddySchema = z.object({ id: idSchema, name: nameSchema, userId: idSchema.nullable() });
export type Buddy = z.infer<typeof buddySchema>;

/** Where a dive was read from, as first read. Edits leave it alone, and a merged dive has several. */
export const originSchema = z.object({
  id: idSchema,
  /** Shared by the dives of one import or download, so that it can be undone. */
  importId: idSchema,
  /** Identifies the entry in its file, so that reading the file again finds the same dive. */
  entryKey: nameSchema,
  startAt: wallClockSchema,
  timeKnown: z.boolean(),
  computerSerial: nameSchema.nullable(),
  computerModel: nameSchema.nullable(),
  number: z.int32().nullable(),
  /** What could not be read in the entry, shown while the dive is a draft. */
  problems: z.array(nameSchema).max(MAX_ORIGIN_PROBLEMS),
});
export type Origin = z.infer<typeof originSchema>;

/** Values that lost a conflict between devices, kept until the diver takes them back or lets them go. */
export const displacedSchema = z.object({ id: z.string().regex(/^[\w:-]{1,80}$/), values: diveFieldsSchema.partial() });
export type Displaced = z.infer<typeof displacedSchema>;

/** The parts of a dive that merge row by row. */
export const diveRowsSchema = z.object({
  photos: z.array(photoSchema).max(MAX_ROWS),
  sightings: z.array(sightingSchema).max(MAX_ROWS),
  buddies: z.array(buddySchema).max(MAX_ROWS),
  origins: z.array(originSchema).max(MAX_ROWS),
  displaced: z.array(displacedSchema).max(MAX_ROWS),
});
export type DiveRows = z.infer<typeof diveRowsSchema>;

/** A shop's word that the diver dived this site with them on this day. It is in no field group, so no edit can set it. */
export const stampSchema = z.object({
  operatorId: idSchema,
  operatorName: nameSchema,
  guide: nameSchema,
  current: currentSchema.nullable(),
});
export type Stamp = z.infer<typeof stampSchema>;

export const diveSchema = z.object({
  id: idSchema,
  ...diveFieldsSchema.shape,
  ...diveRowsSchema.shape,
  stamp: stampSchema.nullable().default(null),
});
export type Dive = z.infer<typeof diveSchema>;

/** A private dive of which only the given values are known. */
export function makeDive(values: Pick<Dive, 'id' | 'startAt'> & Partial<Dive>): Dive {
  return {
    timeKnown: true,
    utcOffsetMin: null,
    durationS: null,
    maxDepthM: null,
    avgDepthM: null,
    siteId: null,
    siteName: '',
    position: null,
    waterTempC: null,
    visibilityM: null,
    tanks: [],
    weightsKg: null,
    notes: '',
    trip: null,
    tags: [],
    favourite: false,
    visibility: 'private',
    source: 'manual',
    profile: null,
    draft: false,
    binned: false,
    photos: [],
    sightings: [],
    buddies: [],
    origins: [],
    displaced: [],
    stamp: null,
    ...values,
  };
}

/** Log order: by wall clock, then in the order the dives were entered. */
export function compareByStart(a: Pick<Dive, 'id' | 'startAt'>, b: Pick<Dive, 'id' | 'startAt'>): number {
  if (a.startAt !== b.startAt) return a.startAt < b.startAt ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}
