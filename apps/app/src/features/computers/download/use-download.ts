import {
  connectSimulatedComputer,
  type DownloadProgress,
  findAdvertisedModel,
  type GattConnection,
  isFailure,
} from '@scuba-social/dive-io/computers';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../../account/index.ts';
import { bluetooth, type FoundDevice } from '../../../platform/bluetooth/index.ts';
import { downloadToInbox, type InboxDownloadResult } from './download-to-inbox.ts';
import { SIMULATED_DEVICE } from './simulated.ts';

export interface DownloadRequest {
  device: FoundDevice;
  everything?: boolean;
}

export interface PinQuestion {
  attempt: number;
  answer(pin: string): void;
}

export type DownloadState =
  | { phase: 'idle' }
  | { phase: 'running'; request: DownloadRequest; progress?: DownloadProgress; pin?: PinQuestion }
  | { phase: 'done'; result: InboxDownloadResult }
  | { phase: 'failed'; request: DownloadRequest; error: unknown };

export interface Download {
  state: DownloadState;
  start(request: DownloadRequest): void;
  cancel(): void;
  /** Forgets how the last one ended. */
  reset(): void;
}

async function connectTo(device: FoundDevice, signal: AbortSignal): Promise<GattConnection> {
  if (device.id === SIMULATED_DEVICE.id) return connectSimulatedComputer();
  return bluetooth.connect(device, { signal, needsBond: findAdvertisedModel(device.name)?.family.needsBond ?? false });
}

/** One download at a time. Closing the screen cancels it, and the dives that have landed stay in the inbox. */
export function useDownload(): Download {
  const account = useAccount();
  const [state, setState] = useState<DownloadState>({ phase: 'idle' });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(request: DownloadRequest): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (details: { progress?: DownloadProgress; pin?: PinQuestion }): void =>
      setState({ phase: 'running', request, ...details });
    const askPin = (attempt: number): Promise<string> =>
      new Promise<string>((answer) => show({ pin: { attempt, answer } })).finally(() => show({}));

    show({});
    try {
      const result = await downloadToInbox(account, {
        ...request,
        signal,
        askPin,
        connect: () => connectTo(request.device, signal),
        onProgress: (progress) => show({ progress }),
      });
      setState({ phase: 'done', result });
    } catch (error) {
      setState(isFailure(error, 'cancelled') ? { phase: 'idle' } : { phase: 'failed', request, error });
    } finally {
      running.current = null;
    }
  }

  return {
    state,
    start,
    cancel: () => running.current?.abort(),
    reset: () => setState((current) => (current.phase === 'running' ? current : { phase: 'idle' })),
  };
}
