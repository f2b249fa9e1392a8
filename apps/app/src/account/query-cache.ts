import { AppError } from '@scuba-social/core/errors';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { Account, DeviceModule } from './account.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is fetched again when a live hint names one of these topics. */
      live?: readonly string[];
      /** The last answer is kept in the device store, and shown with no signal. */
      offline?: boolean;
      /** The query reads the device store, and is read again when one of these topics changes there. */
      device?: readonly string[];
    };
  }
}

const RETRIES = 2;
const FRESH_MS = 15_000;
const KEEP_OFFLINE_MS = 90 * 86_400_000;

const isWorthRetrying = (error: unknown): boolean =>
  error instanceof AppError && (error.code === 'unavailable' || error.code === 'internal');

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: FRESH_MS, retry: (failures, error) => failures < RETRIES && isWorthRetrying(error) },
      // A post or a payment made offline fails at once, instead of going out unannounced when the signal returns.
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateTopics(queries: QueryClient, source: 'live' | 'device', topics: readonly string[]): void {
  const predicate = (query: Query): boolean => query.meta?.[source]?.some((topic) => topics.includes(topic)) ?? false;
  // A first fetch that is under way may have read before the change, and invalidating alone would let it stand.
  void queries.cancelQueries({ predicate }).then(() => queries.invalidateQueries({ predicate }));
}

export const savedQueriesModule: DeviceModule<void> = {
  name: 'saved-queries',
  migrations: [
    'create table saved_query (hash text primary key, key text not null, data text not null, saved_at integer not null)',
  ],
  open: () => undefined,
};

/** Fills the cache with the saved answers, and from then on saves each answer to a query marked `offline`. */
export async function keepQueriesOffline({ store, now }: Account, queries: QueryClient): Promise<void> {
  const oldest = now().getTime() - KEEP_OFFLINE_MS;
  const saved = await store.all<{ key: string; data: string }>(
    'select key, data from saved_query where saved_at > ?',
    oldest,
  );
  const cache = queries.getQueryCache();
  for (const { key, data } of saved) {
    const options = queries.defaultQueryOptions({
      queryKey: JSON.parse(key) as unknown[],
      gcTime: Number.POSITIVE_INFINITY,
    });
    cache.build(queries, options).setData(JSON.parse(data), { updatedAt: 0, manual: true });
  }

  cache.subscribe((event) => {
    if (event.type !== 'updated' || !event.query.meta?.offline) return;
    const { action, query } = event;
    const isGone =
      action.type === 'error' &&
      action.error instanceof AppError &&
      ['not_allowed', 'not_found'].includes(action.error.code);
    if (action.type !== 'success' && !isGone) return;
    if (isGone) query.setState({ data: undefined });
    else query.gcTime = Number.POSITIVE_INFINITY;
    const values = [
      query.queryHash,
      JSON.stringify(query.queryKey),
      JSON.stringify(query.state.data ?? null),
      now().getTime(),
    ];
    store
      .transaction(async (tx) => {
        await tx.run('delete from saved_query where hash = ? or saved_at <= ?', query.queryHash, oldest);
        if (!isGone) await tx.run('insert into saved_query values (?, ?, ?, ?)', ...values);
      })
      // The answer is on the screen and on the server. A full or closed store costs only the offline copy.
      .catch(() => undefined);
  });
}
