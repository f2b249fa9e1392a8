import { PROFILE_TOPIC } from '@scuba-social/core/accounts';
import { type Hint, SIGNED_OUT_CLOSE_CODE } from '@scuba-social/core/live';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiFor, openSocket, uploadPhoto } from '../api/index.ts';
import { isOnline, onOnlineChange } from '../platform/network/index.ts';
import { openDriver } from '../platform/sql/index.ts';
import { refreshSessionInBackground, useSession } from '../session/index.ts';
import { Account, type DeviceModule } from './account.ts';
import { keepSocketOpen } from './live-channel.ts';
import { createQueryClient, invalidateTopics, keepQueriesOffline, savedQueriesModule } from './query-cache.ts';

/** An open account, connected to the network, the socket and a query cache of its own. */
export interface AccountScope {
  account: Account;
  queries: QueryClient;
  hintListeners: Set<(hint: Hint) => void>;
  close(): Promise<void>;
}

type Parts = Omit<AccountScope, 'close'>;

function listenForHints({ account, queries, hintListeners }: Parts): () => void {
  return keepSocketOpen(() => openSocket(account.id), {
    onHint(hint) {
      if (hint.topic === PROFILE_TOPIC) refreshSessionInBackground();
      void account.sync([`live:${hint.topic}`]);
      invalidateTopics(queries, 'live', [hint.topic]);
      for (const listener of hintListeners) listener(hint);
    },
    onOpen() {
      refreshSessionInBackground();
      void account.sync();
      const topics = queries
        .getQueryCache()
        .getAll()
        .flatMap((query) => query.meta?.live ?? []);
      invalidateTopics(queries, 'live', topics);
    },
    onClose(code) {
      // The refusal of the next request is what marks the session as expired.
      if (code === SIGNED_OUT_CLOSE_CODE) void account.sync();
    },
  });
}

/** Syncs and listens while the device is online and the server accepts its sign-in. Returns the way to stop. */
function followConnection(parts: Parts): () => void {
  let stopListening: (() => void) | null = null;
  const setConnected = (connected: boolean): void => {
    if (connected === (stopListening !== null)) return;
    parts.account.setSyncEnabled(connected);
    stopListening?.();
    stopListening = connected ? listenForHints(parts) : null;
  };
  const update = (): void => {
    const { me, expired } = useSession.getState();
    setConnected(isOnline() && !expired && me?.id === parts.account.id);
  };
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void parts.account.sync();
  });
  const stops = [onOnlineChange(update), useSession.subscribe(update), () => foreground.remove()];
  update();
  return () => {
    for (const stop of stops) stop();
    setConnected(false);
  };
}

export async function openScope(id: string, modules: readonly DeviceModule[]): Promise<AccountScope> {
  const account = await Account.open({
    id,
    driver: await openDriver(`account-${id}`),
    api: apiFor(id),
    uploadPhoto: (photoId, bytes) => uploadPhoto(id, photoId, bytes),
    now: () => new Date(),
    units: () => useSession.getState().me?.units ?? 'metric',
    modules: [savedQueriesModule, ...modules],
  });
  const queries = createQueryClient();
  await keepQueriesOffline(account, queries);
  account.store.onChange((topics) => invalidateTopics(queries, 'device', topics));

  const parts: Parts = { account, queries, hintListeners: new Set() };
  const disconnect = followConnection(parts);
  return {
    ...parts,
    close() {
      disconnect();
      queries.clear();
      return account.close({ wipe: false });
    },
  };
}
