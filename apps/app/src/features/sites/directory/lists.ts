import { type OwnSite, type Site, SiteIndex } from '@scuba-social/core/sites';
import type { Species } from '@scuba-social/core/species';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { deviceQueryOptions, findSavedValue, saveValue, useAccountIfSignedIn } from '../../../account/index.ts';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useMySites } from './my-sites.ts';

interface Edition<Item> {
  /** Null for the starter list. */
  revision: string | null;
  items: readonly Item[];
}

interface List<Item> {
  name: 'sites' | 'species';
  loadStarter(): Promise<readonly Item[]>;
  download(): Promise<Edition<Item>>;
}

const SITES: List<Site> = {
  name: 'sites',
  loadStarter: async () => (await import('@scuba-social/core/starter-sites')).STARTER_SITES,
  download: () => dataOf(api.GET('/api/directory/sites')) as Promise<Edition<Site>>,
};

const SPECIES: List<Species> = {
  name: 'species',
  loadStarter: async () => (await import('@scuba-social/core/starter-species')).STARTER_SPECIES,
  download: () => dataOf(api.GET('/api/directory/species')),
};

const KEPT = { staleTime: Number.POSITIVE_INFINITY, gcTime: Number.POSITIVE_INFINITY, structuralSharing: false };

export type ListQuery<Data> = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'> & { data: Data | undefined };

export function useDirectoryInfo() {
  return $api.useQuery('get', '/api/directory', {}, { meta: { offline: true, live: ['sites'] } });
}

/** Answers at once with what the device has, or else the starter list, and then follows the server's newer edition. */
function useList<Item>({ name, loadStarter, download }: List<Item>): ListQuery<readonly Item[]> {
  const store = useAccountIfSignedIn()?.store;
  const key = `directory:${name}`;
  const revision = useDirectoryInfo().data?.revisions[name];

  const onDevice = useQuery({
    ...deviceQueryOptions([]),
    ...KEPT,
    queryKey: ['device', key],
    queryFn: async (): Promise<Edition<Item>> =>
      (store && (await findSavedValue<Edition<Item>>(store, key))) ?? { revision: null, items: await loadStarter() },
  });

  useQuery({
    queryKey: [key, revision],
    enabled: onDevice.data !== undefined && revision !== undefined && revision !== onDevice.data.revision,
    async queryFn({ client }) {
      const edition = await download();
      await store?.transaction((tx) => saveValue(tx, key, edition));
      client.setQueryData(['device', key], edition);
      return edition.revision;
    },
  });

  const { data, error, fetchStatus, refetch } = onDevice;
  return { data: data?.items, error, fetchStatus, refetch };
}

export function useSpeciesList(): ListQuery<readonly Species[]> {
  return useList(SPECIES);
}

/** A site of the directory, or one of the diver's own, which has a status. */
export type KnownSite = Site & Partial<Pick<OwnSite, 'status'>>;

const NONE: OwnSite[] = [];
/** Every screen shares one index of the same lists. */
const indexes = new WeakMap<readonly Site[], { own: readonly Site[]; index: SiteIndex<KnownSite> }>();

function indexOf(listed: readonly Site[], own: readonly Site[]): SiteIndex<KnownSite> {
  const known = indexes.get(listed);
  if (known?.own === own) return known.index;
  const index = new SiteIndex<KnownSite>([...own, ...listed]);
  indexes.set(listed, { own, index });
  return index;
}

/** The directory and the diver's own sites, searchable with no signal. */
export function useSiteIndex(): ListQuery<SiteIndex<KnownSite>> {
  const list = useList(SITES);
  const own = useMySites()?.own;
  return { ...list, data: list.data && indexOf(list.data, own?.length ? own : NONE) };
}
