import type { Place } from '@scuba-social/core/accounts';
import { loadTowns, searchTowns } from './gazetteer.ts';

const KEEP_MS = 10 * 60_000;

/** People search for a town about once in their account's life, so the list is in memory only while it is in use. */
export function createPlaceSearch(): (query: string) => Promise<Place[]> {
  let towns: ReturnType<typeof loadTowns> | undefined;
  let release: NodeJS.Timeout | undefined;
  return async (query) => {
    towns ??= loadTowns();
    clearTimeout(release);
    release = setTimeout(() => {
      towns = undefined;
    }, KEEP_MS).unref();
    return searchTowns(await towns, query);
  };
}
