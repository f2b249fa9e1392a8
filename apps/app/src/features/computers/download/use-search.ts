import { findAdvertisedModel, type KnownModel } from '@scuba-social/dive-io/computers';
import { useEffect, useRef, useState } from 'react';
import { bluetooth, type FoundDevice } from '../../../platform/bluetooth/index.ts';

export interface NearbyComputer extends KnownModel {
  device: FoundDevice;
}

export type SearchState =
  { phase: 'idle' } | { phase: 'searching' | 'over'; found: NearbyComputer[] } | { phase: 'failed'; error: unknown };

export interface Search {
  state: SearchState;
  start(): void;
  stop(): void;
}

/** Where the system has a chooser of its own, the device that the diver picks there goes straight to `onPicked`. */
export function useSearch(onPicked: (device: FoundDevice) => void): Search {
  const [state, setState] = useState<SearchState>({ phase: 'idle' });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function stop(): void {
    running.current?.abort();
    setState({ phase: 'idle' });
  }

  async function start(): Promise<void> {
    stop();
    running.current = new AbortController();
    const { signal } = running.current;
    const found = new Map<string, NearbyComputer>();
    const show = (phase: 'searching' | 'over'): void => {
      if (!signal.aborted && !bluetooth.hasChooser) setState({ phase, found: [...found.values()] });
    };
    const list = (device: FoundDevice): void => {
      const known = findAdvertisedModel(device.name);
      if (!known || found.has(device.id)) return;
      found.set(device.id, { ...known, device });
      show('searching');
    };

    show('searching');
    try {
      await bluetooth.search(bluetooth.hasChooser ? onPicked : list, signal);
      show('over');
    } catch (error) {
      if (!signal.aborted) setState({ phase: 'failed', error });
    }
  }

  return { state, start, stop };
}
