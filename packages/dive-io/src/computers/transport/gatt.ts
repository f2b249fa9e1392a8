/** UUIDs are written in full and in lower case. */
export interface Characteristic {
  service: string;
  uuid: string;
  canWrite: boolean;
  canWriteWithoutResponse: boolean;
  /** By notification or indication. */
  canNotify: boolean;
}

/** A connected Bluetooth LE device, as a platform provides it. Calls are made one at a time. */
export interface GattConnection {
  characteristics: readonly Characteristic[];
  /** The largest write known to fit in one packet. */
  maxWriteBytes: number;
  /** Sends the bytes as one write, never split. */
  write(characteristic: Characteristic, bytes: Uint8Array, options: { withResponse: boolean }): Promise<void>;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  subscribe(characteristic: Characteristic, listener: (packet: Uint8Array) => void): Promise<void>;
  onDisconnect(listener: () => void): void;
  /** Never rejects, and does nothing the second time. */
  disconnect(): Promise<void>;
}

/** What every Bluetooth LE link can carry in one packet. */
export const MIN_PACKET_BYTES = 20;

/** Where a family's bytes travel. Without a list of UUIDs, the characteristic is chosen by its properties. */
export interface GattProfile {
  service: string;
  write?: readonly string[];
  notify?: readonly string[];
  /** Otherwise writes go without response where the characteristic allows it. */
  writeWithResponse?: boolean;
  /** For radio modules that send only as many packets as they have been granted. */
  credits?: { write: string; notify: string };
}

export interface Channel {
  profile: GattProfile;
  write: Characteristic;
  notify: Characteristic;
}

/** The first of the profiles that the device offers in full. */
export function findChannel(offered: readonly Characteristic[], profiles: readonly GattProfile[]): Channel | null {
  for (const profile of profiles) {
    const inService = offered.filter(({ service }) => service === profile.service);
    const write = inService.find(
      (each) => profile.write?.includes(each.uuid) ?? (each.canWrite || each.canWriteWithoutResponse),
    );
    const notify = inService.find((each) => profile.notify?.includes(each.uuid) ?? each.canNotify);
    if (write && notify) return { profile, write, notify };
  }
  return null;
}
