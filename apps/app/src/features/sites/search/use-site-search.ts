import {
  MAX_SITE_SPECIES,
  regionsOf,
  type SiteRegion,
  type SiteResults,
  searchRegions,
} from '@scuba-social/core/sites';
import { searchSpecies, speciesLabel } from '@scuba-social/core/species';
import { useMemo } from 'react';
import { $api } from '../../../api/index.ts';
import { useSession } from '../../../session/index.ts';
import { type KnownSite, type ListQuery, useSiteIndex, useSpeciesList } from '../directory/lists.ts';
import { useMySites } from '../directory/my-sites.ts';
import { type Origin, type Origins, useOrigins } from '../directory/origin.ts';
import { difficultiesParam, numberParam, type SearchParams } from './search-params.ts';

export interface SiteSearch {
  results: ListQuery<SiteResults<KnownSite>>;
  origin: Origin | null;
  regions: SiteRegion[];
  favourites: ReadonlySet<string>;
  speciesName: string | undefined;
  /** The server could not add the sites where the species was seen but is not listed as typical. */
  lacksSightings: boolean;
}

function chooseOrigin(
  near: string | undefined,
  { device, home }: Pick<Origins, 'device' | 'home'>,
  regions: SiteRegion[],
): Origin | null {
  if (near === 'anywhere') return null;
  if (near === 'home') return home;
  return regions.find(({ name }) => name === near) ?? device ?? home;
}

function useWantedSpecies(param: string | undefined): { label: string; names: string[] } | undefined {
  const list = useSpeciesList().data;
  return useMemo(() => {
    if (!param) return undefined;
    const one = list?.find(({ canonicalName }) => canonicalName === param);
    if (one) return { label: speciesLabel(one), names: [param] };
    const names = searchSpecies(list ?? [], param, MAX_SITE_SPECIES).map(({ canonicalName }) => canonicalName);
    return { label: `Any “${param}”`, names: names.length > 0 ? names : [param] };
  }, [list, param]);
}

export function useSiteSearch(params: SearchParams): SiteSearch {
  const { q, radiusKm, minDepthM, maxDepthM, difficulty, unknown, only } = params;
  const index = useSiteIndex();
  const favouriteIds = useMySites()?.favouriteIds;
  const favourites = useMemo(() => new Set(favouriteIds), [favouriteIds]);
  const regions = useMemo(() => regionsOf(index.data?.sites ?? []), [index.data]);
  const { device, home } = useOrigins();
  // A home that was typed has no position, but may name a region of the directory.
  const homeName = useSession((session) => session.me?.region ?? '');
  const origin = chooseOrigin(
    params.near,
    { device, home: home ?? searchRegions(regions, homeName, 1)[0] ?? null },
    regions,
  );

  const species = useWantedSpecies(params.species);
  const sightings = $api.useQuery(
    'get',
    '/api/directory/sightings',
    { params: { query: { species: species?.names ?? [] } } },
    { enabled: species !== undefined },
  );
  const sightedIds = sightings.data?.siteIds;

  const data = useMemo(
    () =>
      index.data?.search({
        text: q,
        near: origin ?? undefined,
        radiusKm: numberParam(radiusKm),
        minDepthM: numberParam(minDepthM),
        maxDepthM: numberParam(maxDepthM),
        difficulties: difficultiesParam(difficulty),
        species: species?.names,
        sightedAt: new Set(sightedIds),
        includeUnknown: unknown === 'yes',
        among: only === 'mine' ? (site) => favourites.has(site.id) || site.status !== undefined : undefined,
      }),
    [index.data, q, origin, radiusKm, minDepthM, maxDepthM, difficulty, species, sightedIds, unknown, only, favourites],
  );

  const lacksSightings = species !== undefined && !sightedIds && (sightings.isPaused || sightings.isError);
  return { results: { ...index, data }, origin, regions, favourites, speciesName: species?.label, lacksSightings };
}
