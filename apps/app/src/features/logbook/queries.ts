import type { Dive, Sample } from '@scuba-social/core/logbook';
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { deviceQueryOptions, PHOTOS_TOPIC, useAccount, useDeviceQuery } from '../../account/index.ts';
import { useMe } from '../../session/index.ts';
import {
  type LogEntry,
  type LogFilter,
  type LogSummary,
  listTags,
  listTrips,
  readSummary,
  type Tag,
  type Trip,
} from './store/dive-queries.ts';
import { hasSynced } from './store/dive-sync.ts';
import { type Logbook, logbookModule } from './store/logbook.ts';
import { PROFILES_TOPIC } from './store/profile-table.ts';
import { LOGBOOK_TOPIC } from './store/schema.ts';

const PAGE_SIZE = 40;
const RECENT_DIVES = 200;
/** An entry's sync state also depends on its photos. */
const ENTRY_TOPICS = [LOGBOOK_TOPIC, PHOTOS_TOPIC];

export function useLogbook(): Logbook {
  return useAccount().service(logbookModule);
}

export function useLogPages(filter: LogFilter): UseInfiniteQueryResult<InfiniteData<LogEntry[]>> {
  const logbook = useLogbook();
  return useInfiniteQuery({
    ...deviceQueryOptions(ENTRY_TOPICS),
    queryKey: ['device', 'log', filter],
    queryFn: ({ pageParam }) => logbook.list(filter, { before: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.position,
    placeholderData: keepPreviousData,
  });
}

export function useLogEntry(id: string): UseQueryResult<LogEntry | null> {
  const logbook = useLogbook();
  return useDeviceQuery(ENTRY_TOPICS, ['dive', id], () => logbook.find(id));
}

/** Every dive, oldest first, with drafts and the bin. */
export function useAllDives(): UseQueryResult<Dive[]> {
  const logbook = useLogbook();
  return useDeviceQuery([LOGBOOK_TOPIC], ['all-dives'], () => logbook.readAll());
}

/** Null until the profile has been downloaded. */
export function useSamples(profileId: string): UseQueryResult<Sample[] | null> {
  const logbook = useLogbook();
  const read = async (): Promise<Sample[] | null> => (await logbook.readSamples([profileId])).get(profileId) ?? null;
  return useDeviceQuery([PROFILES_TOPIC], ['samples', profileId], read);
}

export function useLogSummary(): UseQueryResult<LogSummary & { hasSynced: boolean }> {
  return useDeviceQuery([LOGBOOK_TOPIC], ['log-summary'], async ({ store }) => ({
    ...(await readSummary(store)),
    hasSynced: await hasSynced(store),
  }));
}

export function useTrips(): UseQueryResult<Trip[]> {
  return useDeviceQuery([LOGBOOK_TOPIC], ['trips'], ({ store }) => listTrips(store));
}

export function useTags(): UseQueryResult<Tag[]> {
  return useDeviceQuery([LOGBOOK_TOPIC], ['tags'], ({ store }) => listTags(store));
}

export function useDiveNumber(entry: Pick<LogEntry, 'rank'>): number | null {
  const { divesBeforeLog } = useMe();
  return entry.rank === null ? null : entry.rank + divesBeforeLog;
}

/** The latest dives, from which the editor suggests sites, buddies, trips and tags. */
export function useRecentDives(): UseQueryResult<Dive[]> {
  const logbook = useLogbook();
  const read = async (): Promise<Dive[]> => (await logbook.list({}, { limit: RECENT_DIVES })).map(({ dive }) => dive);
  return useDeviceQuery([LOGBOOK_TOPIC], ['recent-dives'], read);
}
