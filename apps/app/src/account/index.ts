export type { Account, DeviceModule } from './account.ts';
export type { DeviceStore, Sql, Transaction } from './device-store.ts';
export {
  deviceQueryOptions,
  useAccount,
  useAccountIfSignedIn,
  useDeviceQuery,
  useLiveHint,
  useSyncFailure,
} from './hooks.ts';
export { Outbox } from './outbox.ts';
export { Photo } from './photo.tsx';
export { PHOTOS_TOPIC } from './photo-store.ts';
export { AccountProvider } from './provider.tsx';
export { createQueryClient, invalidateTopics } from './query-cache.ts';
export { findSavedValue, saveValue } from './saved-values.ts';
export type { SyncLoop } from './sync-loop.ts';
