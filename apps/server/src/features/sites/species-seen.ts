import type { Site } from '@scuba-social/core/sites';
import { speciesSchema } from '@scuba-social/core/species';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Viewer } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';
import { publicDives } from './public-dives.ts';

const SPECIES_SHOWN = 30;

const namedSchema = speciesSchema.pick({ canonicalName: true, commonName: true });
const countedSchema = namedSchema.extend({ seenCount: z.int() });

export const speciesAtSchema = z.object({
  typicalSpecies: z.array(namedSchema),
  /** The GBIF keys of those typical species that have one. */
  speciesKeys: z.array(z.int()),
  /** On how many of the public dives each was seen, most often first. */
  seenSpecies: z.array(countedSchema),
  /** On how many scientific surveys near the site each was recorded. */
  surveys: z.object({ radiusKm: z.number(), surveyCount: z.int(), species: z.array(countedSchema) }).nullable(),
});

export async function speciesAt(db: Db, viewer: Viewer | null, site: Site): Promise<z.infer<typeof speciesAtSchema>> {
  // Only listed species: a sighting's own words are unmoderated text.
  const seenSpecies = await publicDives(db, viewer)
    .innerJoin('diveSightings', 'diveSightings.diveId', 'dives.id')
    .innerJoin('species', 'species.canonicalName', 'diveSightings.scientificName')
    .select((eb) => [
      'species.canonicalName',
      'species.commonName',
      eb.fn.count<number>('dives.id').distinct().as('seenCount'),
    ])
    .where('dives.siteId', '=', site.id)
    .groupBy('species.canonicalName')
    .orderBy('seenCount', 'desc')
    .orderBy('species.canonicalName')
    .limit(SPECIES_SHOWN)
    .execute();
  const surveys = await db.selectFrom('siteSurveys').selectAll().where('siteId', '=', site.id).executeTakeFirst();
  const surveyed = surveys?.species.slice(0, SPECIES_SHOWN) ?? [];

  const rows = await db
    .selectFrom('species')
    .select(['canonicalName', 'commonName', 'usageKey'])
    .where('canonicalName', '=', sql<string>`any(${[...site.species, ...surveyed]})`)
    .execute();
  const listed = new Map(rows.map((row) => [row.canonicalName, row]));
  const named = (canonicalName: string): z.infer<typeof namedSchema> => ({
    canonicalName,
    commonName: listed.get(canonicalName)?.commonName ?? null,
  });

  const counted = surveyed.map((name, index) => ({ ...named(name), seenCount: surveys?.seenCounts[index] ?? 0 }));
  return {
    typicalSpecies: site.species.map(named),
    speciesKeys: site.species.flatMap((name) => listed.get(name)?.usageKey ?? []),
    seenSpecies,
    surveys: surveys ? { radiusKm: surveys.radiusKm, surveyCount: surveys.surveyCount, species: counted } : null,
  };
}

/** The listed sites where a public dive or a survey found any of the species. */
export async function sitesWithSightings(db: Db, viewer: Viewer | null, canonicalNames: string[]): Promise<string[]> {
  const rows = await publicDives(db, viewer)
    .innerJoin('diveSightings', 'diveSightings.diveId', 'dives.id')
    .innerJoin('sites', 'sites.id', 'dives.siteId')
    .select('sites.id')
    .where('sites.status', '=', 'listed')
    .where('diveSightings.scientificName', '=', sql<string>`any(${canonicalNames})`)
    .union(db.selectFrom('siteSurveys').select('siteId as id').where('species', '&&', sql.val(canonicalNames)))
    .execute();
  return rows.map((row) => row.id);
}
