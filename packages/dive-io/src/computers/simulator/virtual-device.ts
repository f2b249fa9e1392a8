import type { Characteristic, GattConnection, GattProfile } from '../transport/index.ts';

/** A dive computer in software, as seen from the radio. */
export interface VirtualDevice {
  advertisedName: string;
  profile: GattProfile;
  /** Values to read, by characteristic. */
  readable?: Record<string, Uint8Array>;
  /** Begins a session, and returns what takes its writes. */
  start(notify: (packet: ArrayLike<number>) => void): (packet: Uint8Array, uuid: string) => void;
}

const MAX_WRITE_BYTES = 244;

function listCharacteristics({ profile, readable = {} }: VirtualDevice): Characteristic[] {
  const writable = [profile.write?.[0], profile.credits?.write];
  const notifying = [profile.notify?.[0], profile.credits?.notify];
  const uuids = new Set([...writable, ...notifying, ...Object.keys(readable)].filter((uuid) => uuid !== undefined));
  return [...uuids].map((uuid) => ({
    service: profile.service,
    uuid,
    canWrite: writable.includes(uuid),
    canWriteWithoutResponse: writable.includes(uuid),
    canNotify: notifying.includes(uuid),
  }));
}

/** `latencyMs` is how long each write takes. */
export function connectVirtualDevice(device: VirtualDevice, latencyMs = 0): GattConnection {
  let listener: ((packet: Uint8Array) => void) | undefined;
  const takeWrite = device.start((packet) => listener?.(Uint8Array.from(packet)));
  return {
    characteristics: listCharacteristics(device),
    maxWriteBytes: MAX_WRITE_BYTES,
    async write({ uuid }, bytes) {
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      takeWrite(bytes, uuid);
    },
    read: async ({ uuid }) => device.readable?.[uuid] ?? new Uint8Array(),
    async subscribe({ uuid }, onPacket) {
      if (device.profile.notify?.includes(uuid)) listener = onPacket;
    },
    onDisconnect() {},
    async disconnect() {
      listener = undefined;
    },
  };
}
