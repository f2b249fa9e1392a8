import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useAccount, useSyncFailure } from '../../account/index.ts';
import { Badge, Banner, errorMessage, Icon } from '../../ui/index.ts';
import { useLogbook } from './queries.ts';
import type { LogEntry, SyncState } from './store/dive-queries.ts';

const LOOKS = {
  local: { label: 'Local', tone: 'warning', icon: Smartphone },
  synced: { label: 'Synced', tone: 'success', icon: CloudCheck },
  error: { label: 'Sync error', tone: 'danger', icon: CloudAlert },
} as const;

/** Why the last attempt to reach the server failed. Being offline is no failure. */
function useLogFailure(): Error | null {
  const divesFailure = useSyncFailure(useLogbook().sync);
  const photosFailure = useSyncFailure(useAccount().photoUploads);
  return divesFailure ?? photosFailure;
}

export function useSyncState(entry: Pick<LogEntry, 'syncState'>): SyncState {
  return useLogFailure() && entry.syncState === 'local' ? 'error' : entry.syncState;
}

/** `quiet` shows a synced dive as an icon alone, so that in a list the others stand out. */
export function SyncBadge({ state, quiet }: { state: SyncState; quiet?: boolean }): ReactNode {
  if (quiet && state === 'synced') return <Icon icon={CloudCheck} size={14} color="muted" label={LOOKS.synced.label} />;
  return <Badge {...LOOKS[state]} />;
}

/** Explains a failed sync and offers a retry. `refusal` is the server's reason for turning one dive down. */
export function SyncNotice({ refusal }: { refusal?: string | null }): ReactNode {
  const logbook = useLogbook();
  const failure = useLogFailure();
  if (!refusal && !failure) return null;
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      title="Saved on this device, not synced"
      message={refusal ?? errorMessage(failure)}
      action={{ label: 'Retry', onPress: () => void logbook.retry() }}
    />
  );
}
