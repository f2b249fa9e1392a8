import { nameSchema } from '@scuba-social/core/common';
import { CREDITS, type Credit } from '@scuba-social/core/sites';
import { speciesSchema } from '@scuba-social/core/species';
import * as z from 'zod';
import { requireShape } from '../formats/reading/json.ts';
import type { DirectoryReading } from './reading.ts';
import { readCountry } from './values.ts';

/** By the prefix of a site's id. */
const SOURCE_CREDITS = new Map<string, Credit>([
  ['osm', CREDITS.osm],
  ['wd', CREDITS.wikidata],
  ['rls', CREDITS.rls],
]);

const siteRecordSchema = z.looseObject({ id: nameSchema.regex(/^[a-z]+-./) });
export const isSiteRecord = (record: unknown): boolean => siteRecordSchema.safeParse(record).success;

export function readSiteRecords(reading: DirectoryReading, records: unknown[]): void {
  for (const [index, record] of records.entries()) {
    const { data } = siteRecordSchema.safeParse(record);
    if (!data) {
      reading.problems.push(`Record ${index + 1} was left out: it has no id such as osm-node-123.`);
      continue;
    }
    const { id, altNames, depthM, ...values } = data;
    const country = typeof values.country === 'string' ? readCountry(values.country) : values.country;
    const source = id.slice(0, id.indexOf('-'));
    const credit = SOURCE_CREDITS.get(source);
    if (credit) reading.credit(credit, CREDITS.geonames);
    reading.addSite(id, source, id, { ...values, country, otherNames: altNames, typicalDepthM: depthM });
  }
}

const speciesRecordSchema = speciesSchema.extend({
  usageKey: speciesSchema.shape.usageKey.default(null),
  commonName: speciesSchema.shape.commonName.default(null),
  otherNames: speciesSchema.shape.otherNames.default([]),
  aphiaId: z.unknown().optional(),
  rlsId: z.unknown().optional(),
});
export const isSpeciesRecord = (record: unknown): boolean => speciesRecordSchema.safeParse(record).success;

export function readSpeciesRecords(reading: DirectoryReading, records: unknown[]): void {
  for (const [index, record] of records.entries()) {
    const { data, error } = speciesRecordSchema.safeParse(record);
    if (!data) {
      reading.problems.push(
        `Record ${index + 1} was left out: ${String(error.issues[0]?.path[0] ?? 'it')} could not be read.`,
      );
      continue;
    }
    const { aphiaId, rlsId, ...species } = data;
    if (species.usageKey) reading.credit(CREDITS.gbif);
    if (aphiaId) reading.credit(CREDITS.worms);
    if (rlsId) reading.credit(CREDITS.rls);
    reading.species.push(species);
  }
}

const count = z.int32().min(0);
const surveysSchema = z.object({
  radiusKm: z.number().min(0),
  species: z.array(nameSchema),
  sites: z.array(z.object({ siteId: z.string(), surveys: count, species: z.array(count), seen: z.array(count) })),
});

/** Each site's `species` are places in the file's own table of names, with `seen` counting beside them. */
export function readSurveys(reading: DirectoryReading, json: unknown): void {
  const { radiusKm, species: names, sites } = requireShape(surveysSchema, json);
  reading.credit(CREDITS.rls);
  for (const { siteId, surveys, species: places, seen } of sites) {
    const species = places.flatMap((place, index) => {
      const [name, seenCount] = [names[place], seen[index]];
      return name === undefined || seenCount === undefined ? [] : [{ name, seenCount }];
    });
    if (species.length === places.length)
      reading.surveys.push({ siteKey: siteId, radiusKm, surveyCount: surveys, species });
    else reading.problems.push(`${siteId} was left out: its species do not fit the table of names.`);
  }
}
