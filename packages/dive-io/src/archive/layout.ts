import { LIMITS } from '@scuba-social/core/common';
import { diveSchema, MAX_TANKS } from '@scuba-social/core/logbook';
import * as z from 'zod';

// An archive is a zip file:
//   scuba-social-archive.json   the manifest
//   dives/1.json, 2.json, …     lists of entries, each a dive and its samples
//   photos/{id}.jpg             the photos that the dives name
export const MANIFEST_PATH = 'scuba-social-archive.json';
export const ARCHIVE_VERSION = 1;
export const DIVES_PATH = /^dives\/\d+\.json$/;

export const divesPath = (number: number): string => `dives/${number}.json`;
export const photoPath = (id: string): string => `photos/${id}.jpg`;

export const manifestSchema = z.object({ version: z.int(), divesBeforeLog: z.int().min(0) });
export type Manifest = z.infer<typeof manifestSchema>;

const reading = z.number().nullable();
const sampleSchema = z.object({
  tSec: z.number(),
  depthM: z.number(),
  tempC: reading,
  pressuresBar: z.array(reading).max(MAX_TANKS).optional(),
});

export const entrySchema = z.object({ dive: diveSchema, samples: z.array(sampleSchema) });
export type ArchiveEntry = z.infer<typeof entrySchema>;

export const entryListSchema = z.array(z.unknown()).max(LIMITS.importDives);
