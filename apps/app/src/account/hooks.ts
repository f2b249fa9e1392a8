import type { Hint } from '@scuba-social/core/live';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { Account } from './account.ts';
import { ScopeContext } from './provider.tsx';
import type { SyncLoop } from './sync-loop.ts';

/** For screens that visitors can open too. */
export function useAccountIfSignedIn(): Account | undefined {
  return useContext(ScopeContext)?.account;
}

export function useAccount(): Account {
  const account = useAccountIfSignedIn();
  if (!account) throw new Error('useAccount is for screens behind the sign-in.');
  return account;
}

/** Options for a query that reads the device store: it runs with no signal, and again when one of `topics` changes. */
export function deviceQueryOptions(topics: readonly string[]) {
  return {
    meta: { device: topics },
    networkMode: 'always',
    staleTime: Number.POSITIVE_INFINITY,
    retry: false,
  } as const;
}

export function useDeviceQuery<Data>(
  topics: readonly string[],
  key: readonly unknown[],
  read: (account: Account) => Promise<Data>,
): UseQueryResult<Data> {
  const account = useAccount();
  return useQuery({ ...deviceQueryOptions(topics), queryKey: ['device', ...key], queryFn: () => read(account) });
}

/** For reacting to a hint in some other way than refetching, for which a query has `meta: { live: [topic] }`. */
export function useLiveHint(topic: string, listener: (hint: Hint) => void): void {
  const listeners = useContext(ScopeContext)?.hintListeners;
  const onHint = useEffectEvent(listener);
  useEffect(() => {
    const onTopic = (hint: Hint): void => {
      if (hint.topic === topic) onHint(hint);
    };
    listeners?.add(onTopic);
    return () => void listeners?.delete(onTopic);
  }, [listeners, topic]);
}

/** Why the loop's last run failed, or null. */
export function useSyncFailure(loop: SyncLoop): Error | null {
  return useStore(loop.status, (status) => status.failure);
}
