import { toHex } from '../binary/index.ts';
import { type DownloadOptions, type DownloadResult, downloadDives, type Inbox } from '../download.ts';
import { connectVirtualDevice, type VirtualDevice } from '../simulator/virtual-device.ts';
import type { GattConnection, Timer } from '../transport/index.ts';
import { FAKE_PIN } from './fake-pelagic.ts';

/** Fakes answer at once, so a wait that outlasts the current turn of the event loop would have lasted for ever. */
const instantTimer: Timer = (_delayMs, callback) => {
  const handle = setImmediate(callback);
  return () => clearImmediate(handle);
};

/** What the link does with a packet in either direction, counted from 0. */
export type Fault = (
  index: number,
  packet: Uint8Array,
  direction: 'write' | 'notify',
) => Uint8Array | 'lose' | 'drop link';

/** An app with an inbox in memory, which downloads over a link that can be made to fail. */
export class DownloadRig implements Inbox {
  fingerprint: string | null = null;
  accessCode: string | null = null;
  /** In order of arrival. */
  readonly dives = new Map<string, Uint8Array>();
  puts = 0;
  /** Of the latest download. */
  packets = 0;
  isConnected = false;

  async has(key: string): Promise<boolean> {
    return this.dives.has(key);
  }

  async put(key: string, raw: Uint8Array): Promise<void> {
    this.puts++;
    this.dives.set(key, raw);
  }

  async moveFingerprint(fingerprint: string): Promise<void> {
    this.fingerprint = fingerprint;
  }

  /** The raw dives in a form that compares whatever their order. */
  get contents(): string[] {
    return contentsOf([...this.dives.values()]);
  }

  download(
    device: VirtualDevice,
    options: Partial<DownloadOptions> & { fault?: Fault; pin?: string } = {},
  ): Promise<DownloadResult> {
    return downloadDives(this.connect(device, options.fault), {
      advertisedName: device.advertisedName,
      openInbox: async () => this,
      pairing: {
        accessCode: this.accessCode,
        askPin: async () => options.pin ?? FAKE_PIN,
        keepAccessCode: async (accessCode) => {
          this.accessCode = accessCode;
        },
      },
      timer: instantTimer,
      ...options,
    });
  }

  private connect(device: VirtualDevice, fault: Fault = (_index, packet) => packet): GattConnection {
    const connection = connectVirtualDevice(device);
    let onDrop = (): void => {};
    this.packets = 0;
    this.isConnected = true;
    const pass = (packet: Uint8Array, direction: 'write' | 'notify'): Uint8Array | null => {
      if (!this.isConnected) return null;
      const outcome = fault(this.packets++, packet, direction);
      if (outcome === 'drop link') {
        this.isConnected = false;
        onDrop();
      }
      return typeof outcome === 'string' ? null : outcome;
    };
    return {
      ...connection,
      write: async (characteristic, bytes, options) => {
        const packet = pass(bytes, 'write');
        if (!this.isConnected) throw new Error('Not connected');
        if (packet) await connection.write(characteristic, packet, options);
      },
      subscribe: (characteristic, listener) =>
        connection.subscribe(characteristic, (bytes) => {
          const packet = pass(bytes, 'notify');
          if (packet) listener(packet);
        }),
      onDisconnect: (listener) => {
        onDrop = listener;
      },
      disconnect: async () => {
        this.isConnected = false;
      },
    };
  }
}

export const contentsOf = (raws: Uint8Array[]): string[] => raws.map((raw) => toHex(raw)).sort();
