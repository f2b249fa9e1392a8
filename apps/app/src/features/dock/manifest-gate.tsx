import type { Manifest } from '@scuba-social/core/departures';
import type { ReactNode } from 'react';
import { EmptyState, QueryView, Screen, SkeletonRows } from '../../ui/index.ts';
import { ShopGate } from '../business/index.ts';
import { useManifestFetch, useManifests } from './queries.ts';
import type { StoredManifest } from './store/manifests.ts';

export interface OpenManifest extends StoredManifest {
  /** The shop's other manifests on this device. */
  others: Manifest[];
}

interface ManifestGateProps {
  operatorId: string;
  slotId: string;
  title: string;
  /** Returns a whole `Screen`. */
  children: (open: OpenManifest) => ReactNode;
}

/** Shows the device's copy at once, signal or none, and fetches the server's behind it. */
export function ManifestGate({ operatorId, slotId, title, children }: ManifestGateProps): ReactNode {
  const fetching = useManifestFetch(operatorId, slotId);
  const all = useManifests(operatorId).data ?? [];
  const stored = all.find(({ manifest }) => manifest.departure.id === slotId);
  if (stored) return children({ ...stored, others: all.filter((one) => one !== stored).map((one) => one.manifest) });
  const gone = <EmptyState title="Departure not found" message="It may have been removed from the calendar." />;
  return (
    <ShopGate operatorId={operatorId} title={title}>
      {() => (
        <Screen title={title}>
          <QueryView query={fetching}>{(exists) => (exists ? <SkeletonRows /> : gone)}</QueryView>
        </Screen>
      )}
    </ShopGate>
  );
}
