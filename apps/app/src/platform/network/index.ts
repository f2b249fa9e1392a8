import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchConnection } from './connection';

// Queries, sync and screens all read this one flag, so they never disagree.
onlineManager.setEventListener(watchConnection);

/** Whether the device has a network. The server may still be out of reach. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

/** Calls `listener` on each change, until the returned function is called. */
export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
