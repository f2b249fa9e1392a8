import compress from '@fastify/compress';
import { idSchema, latSchema, lngSchema, nameSchema } from '@scuba-social/core/common';
import { creditSchema, difficultySchema, SiteIndex, siteSchema } from '@scuba-social/core/sites';
import { type Species, speciesSchema } from '@scuba-social/core/species';
import { STARTER_SPECIES } from '@scuba-social/core/starter-species';
import { z } from 'zod';
import { type Api, anyone, anyoneOrSignedIn, createApi } from '../../../access/index.ts';
import { type Db, pageQuerySchema, type Services } from '../../../infra/index.ts';
import { listedSites } from '../queries.ts';
import { sitesWithSightings } from '../species-seen.ts';
import { allSpecies } from './import-species.ts';
import { cachedByRevision, type Revised, readRevision } from './revisions.ts';

const MAX_FILTER_SPECIES = 50;

/** A query parameter that may be given several times. */
const repeated = <Item extends z.ZodType>(item: Item, max: number) =>
  z.preprocess((value) => [value].flat(), z.array(item).max(max));
const speciesParameter = repeated(nameSchema, MAX_FILTER_SPECIES);
const measure = z.coerce.number().min(0).optional();

const searchQuerySchema = z
  .object({
    q: nameSchema.optional().describe('The start of words in a name, region, town or country'),
    lat: z.coerce.number().pipe(latSchema).optional(),
    lng: z.coerce.number().pipe(lngSchema).optional(),
    radiusKm: measure,
    minDepthM: measure,
    maxDepthM: measure,
    difficulty: repeated(difficultySchema, difficultySchema.options.length).optional(),
    species: speciesParameter.optional().describe('Canonical names, of which a site needs one'),
    includeUnknown: z.stringbool().optional(),
    ...pageQuerySchema.shape,
  })
  .refine(({ lat, lng, radiusKm }) => (lat === undefined ? (lng ?? radiusKm) === undefined : lng !== undefined), {
    path: ['lat'],
    error: 'A search around a point needs both lat and lng.',
  });

const searchResultsSchema = z.object({
  items: z.array(siteSchema.extend({ distanceKm: z.number().nullable() })),
  nextCursor: z.string().nullable(),
  total: z.int(),
  unknownCount: z.int().describe('Sites that could match but for an unknown depth or difficulty'),
});

const directorySchema = z.object({
  revisions: z.object({ sites: z.string(), species: z.string() }),
  credits: z.array(creditSchema),
  mapStyleUrl: z.string().nullable(),
});

/** A list's order breaks ties in a search, where the species that divers commonly log should win. */
function commonFirst(list: Species[]): Species[] {
  const places = new Map(STARTER_SPECIES.map(({ canonicalName }, place) => [canonicalName, place]));
  const placeOf = ({ canonicalName }: Species): number => places.get(canonicalName) ?? places.size;
  return list.toSorted((a, b) => placeOf(a) - placeOf(b));
}

function addListRoutes(api: Api, db: Db, readIndex: () => Promise<Revised<SiteIndex>>): void {
  const readSpecies = cachedByRevision(db, 'species', async () => commonFirst(await allSpecies(db)));

  api.get(
    '/directory/sites',
    {
      summary: 'Every listed site, to keep offline or to reuse under the ODbL',
      access: anyone,
      response: z.object({ revision: z.string(), items: z.array(siteSchema).readonly() }),
    },
    async () => {
      const { revision, value: index } = await readIndex();
      return { revision, items: index.sites };
    },
  );

  api.get(
    '/directory/species',
    {
      summary: 'Every species, to keep offline',
      access: anyone,
      response: z.object({ revision: z.string(), items: z.array(speciesSchema) }),
    },
    async () => {
      const { revision, value: items } = await readSpecies();
      return { revision, items };
    },
  );
}

export function addDirectoryRoutes(api: Api, { db, config }: Services): void {
  const mapStyleUrl = config.mapStyleUrl ?? null;
  const readIndex = cachedByRevision(db, 'sites', async () => new SiteIndex(await listedSites(db)));

  api.get(
    '/directory',
    { summary: "The lists' revisions, their sources and the map style", access: anyone, response: directorySchema },
    async () => ({
      revisions: { sites: await readRevision(db, 'sites'), species: await readRevision(db, 'species') },
      credits: await db.selectFrom('directoryCredits').selectAll().orderBy('text').execute(),
      mapStyleUrl,
    }),
  );

  // In a scope of their own, so that only these large answers are compressed.
  api.fastify.register(async (scope) => {
    await scope.register(compress, { encodings: ['gzip'], globalDecompression: false });
    addListRoutes(createApi(scope), db, readIndex);
  });

  api.get(
    '/directory/sightings',
    {
      summary: 'The sites where public dives or surveys found any of these species',
      access: anyoneOrSignedIn,
      query: z.object({ species: speciesParameter }),
      response: z.object({ siteIds: z.array(idSchema) }),
    },
    async ({ viewer, query }) => ({ siteIds: await sitesWithSightings(db, viewer, query.species) }),
  );

  api.get(
    '/sites',
    {
      summary: 'Search the directory',
      access: anyoneOrSignedIn,
      query: searchQuerySchema,
      response: searchResultsSchema,
    },
    async ({ viewer, query: { q, lat, lng, difficulty, cursor, limit, ...filters } }) => {
      const { value: index } = await readIndex();
      const { matches, unknownCount } = index.search({
        ...filters,
        text: q,
        near: lat === undefined || lng === undefined ? undefined : { lat, lng },
        difficulties: difficulty,
        sightedAt: filters.species && new Set(await sitesWithSightings(db, viewer, filters.species)),
      });
      const start = cursor === undefined ? 0 : matches.findIndex(({ site }) => site.id === cursor) + 1;
      const items = matches.slice(start, start + limit).map(({ site, distanceKm }) => ({ ...site, distanceKm }));
      const nextCursor = start + limit < matches.length ? (items.at(-1)?.id ?? null) : null;
      return { items, nextCursor, total: matches.length, unknownCount };
    },
  );
}
