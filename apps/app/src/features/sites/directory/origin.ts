import type { Position } from '@scuba-social/core/common';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findPosition, requirePosition } from '../../../platform/location/index.ts';
import { useSession } from '../../../session/index.ts';
import { errorMessage, toast } from '../../../ui/index.ts';

/** A place to measure distances from. */
export interface Origin extends Position {
  /** As it reads after "Near". */
  name: string;
}

const DEVICE_POSITION = ['device-position'];
const POSITION_FRESH_MS = 300_000;

export interface Origins {
  /** Known only where the user has allowed it. */
  device: Origin | null;
  home: Origin | null;
  /** Asks for the device's position, and says why if it cannot be had. */
  locate(onFound?: () => void): void;
  isLocating: boolean;
}

/** Where a search can start. Use `device ?? home`. */
export function useOrigins(): Origins {
  const queries = useQueryClient();
  const me = useSession((session) => session.me);
  const { data: position } = useQuery({
    queryKey: DEVICE_POSITION,
    queryFn: findPosition,
    networkMode: 'always',
    staleTime: POSITION_FRESH_MS,
  });
  const locating = useMutation({
    mutationFn: () => requirePosition(),
    onSuccess: (found) => queries.setQueryData(DEVICE_POSITION, found),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });

  const { region = '', lat = null, lng = null } = me ?? {};
  return {
    device: useMemo(() => (position ? { ...position, name: 'me' } : null), [position]),
    home: useMemo(() => (lat === null || lng === null ? null : { name: region, lat, lng }), [region, lat, lng]),
    locate: (onFound) => locating.mutate(undefined, { onSuccess: () => onFound?.() }),
    isLocating: locating.isPending,
  };
}
