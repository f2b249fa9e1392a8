import { newId } from '@scuba-social/core/common';
import {
  applyDockAction,
  type Boat,
  DEPARTURES_TOPIC,
  type DockAction,
  type PlannedDeparture,
} from '@scuba-social/core/departures';
import { type DayRange, OFFERING_TOPIC } from '@scuba-social/core/offerings';
import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount, useDeviceQuery } from '../../account/index.ts';
import { api, dataOf } from '../../api/index.ts';
import { useMe } from '../../session/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';
import { type Manifests, type StoredManifest, WANTED_MS } from './store/manifests.ts';
import { manifestsModule } from './store/module.ts';
import { MANIFESTS_TOPIC } from './store/tables.ts';

const DOCK = 'dock';

export const useManifestStore = (): Manifests => useAccount().service(manifestsModule);

export function useCalendar(operatorId: string, range: DayRange): UseQueryResult<PlannedDeparture[]> {
  const params = { path: { operatorId }, query: range };
  return useQuery({
    queryKey: [DOCK, 'calendar', params],
    queryFn: ({ signal }) => dataOf(api.GET('/api/operators/{operatorId}/calendar', { params, signal })),
    meta: { live: [DEPARTURES_TOPIC, OFFERING_TOPIC, 'bookings'] },
  });
}

export function useBoats(operatorId: string): UseQueryResult<Boat[]> {
  return useQuery({
    queryKey: [DOCK, 'boats', operatorId],
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/boats', { params: { path: { operatorId } } })),
    meta: { live: [DEPARTURES_TOPIC] },
  });
}

/** The shop's manifests on this device, each with what has yet to be sent already applied. */
export function useManifests(operatorId: string): UseQueryResult<StoredManifest[]> {
  const { displayName } = useMe();
  return useDeviceQuery([MANIFESTS_TOPIC], ['manifests', operatorId], async (account) =>
    (await account.service(manifestsModule).read(operatorId)).map((stored) => ({
      ...stored,
      manifest: stored.unsent.reduce((shown, action) => applyDockAction(shown, action, displayName), stored.manifest),
    })),
  );
}

/** Brings the device's manifests up to date, with this one among them. Its data says whether that one exists. */
export function useManifestFetch(operatorId: string, slotId?: string): UseQueryResult<boolean> {
  const store = useManifestStore();
  return useQuery({
    queryKey: [DOCK, 'fetch', operatorId, slotId],
    async queryFn() {
      if (slotId) await store.want(operatorId, slotId);
      await store.sync.request();
      const { failure } = store.sync.status.getState();
      if (failure) throw failure;
      return (await store.read(operatorId)).some(({ manifest }) => manifest.departure.id === slotId);
    },
    refetchInterval: WANTED_MS / 2,
    gcTime: 0,
  });
}

/** Shows one's own change without counting on the live hint, which can be lost. */
export function useRefreshDock(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: [DOCK] });
}

type Deed<Action = DockAction> = Action extends unknown ? Omit<Action, 'id' | 'slotId' | 'at'> : never;

/** Records what staff do, signal or none. It says whether the device could store it. */
export function useRecord({ id: slotId, operatorId }: PlannedDeparture): (...deeds: Deed[]) => Promise<boolean> {
  const store = useManifestStore();
  return async (...deeds) => {
    const at = new Date().toISOString();
    try {
      await store.record(
        operatorId,
        deeds.map((deed) => ({ ...deed, id: newId(), slotId, at })),
      );
      return true;
    } catch (error) {
      toast(errorMessage(error), { tone: 'danger' });
      return false;
    }
  };
}

export function pathOf({ operatorId, id }: PlannedDeparture): { operatorId: string; slotId: string } {
  return { operatorId, slotId: id };
}
