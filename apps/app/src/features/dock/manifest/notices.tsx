import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useSyncFailure } from '../../../account/index.ts';
import { useOnline } from '../../../platform/network/index.ts';
import { Banner, counted } from '../../../ui/index.ts';
import { useManifestStore } from '../queries.ts';
import type { StoredManifest } from '../store/manifests.ts';

export function ManifestNotices({ manifest: { departure, rollCalls }, unsent, refusals }: StoredManifest): ReactNode {
  const store = useManifestStore();
  const failure = useSyncFailure(store.sync);
  const isOnline = useOnline();
  const missing = rollCalls.at(-1)?.missing ?? [];
  const waiting = unsent.filter(({ type }) => type !== 'card_scan').length;
  return (
    <>
      {missing.length > 0 && (
        <Banner
          tone="danger"
          title="Missing at the last roll call"
          message={missing.map(({ name }) => name).join(', ')}
        />
      )}
      {departure.cancelled && (
        <Banner tone="warning" title="Cancelled" message={departure.cancelReason || 'This date is no longer sold.'} />
      )}
      {refusals.map(({ id, reason }) => (
        <Banner
          key={id}
          tone="danger"
          title="A change was not accepted"
          message={reason}
          action={{ label: 'Dismiss', onPress: () => store.dismissRefusal(id) }}
        />
      ))}
      {waiting > 0 && (!isOnline || failure) && (
        <Banner
          tone="neutral"
          icon={CloudUpload}
          message={`${counted(waiting, 'change')} saved on this device, to be sent when there is a signal.`}
        />
      )}
    </>
  );
}
