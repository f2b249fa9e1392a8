import type { OwnSite } from '@scuba-social/core/sites';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { api, dataOf } from '../../../api/index.ts';
import { errorMessage, toast } from '../../../ui/index.ts';

interface MySites {
  favouriteIds: string[];
  own: OwnSite[];
}

const FAVOURITE = '/api/sites/{id}/favourite';
const MY_SITES = ['my-sites'];

/** Undefined for a visitor. */
export function useMySites(): MySites | undefined {
  return useQuery({
    queryKey: MY_SITES,
    queryFn: () => dataOf(api.GET('/api/me/sites')),
    enabled: useAccountIfSignedIn() !== undefined,
    meta: { offline: true, live: ['sites'] },
  }).data;
}

/** After a change to a site, or to anything that its page shows. */
export async function refreshSites(queries: QueryClient): Promise<void> {
  await queries.invalidateQueries({ predicate: (query) => query.meta?.live?.includes('sites') ?? false });
}

export function useFavourite(id: string): { isFavourite: boolean; toggle(): void } {
  const queries = useQueryClient();
  const saved = useMySites()?.favouriteIds.includes(id) ?? false;
  const change = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `favourite-${id}` },
    async mutationFn(wanted: boolean) {
      const params = { path: { id } };
      await (wanted ? api.PUT(FAVOURITE, { params }) : api.DELETE(FAVOURITE, { params }));
      await queries.invalidateQueries({ queryKey: MY_SITES });
    },
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  const isFavourite = change.isPending ? change.variables : saved;
  return { isFavourite, toggle: () => change.mutate(!isFavourite) };
}
