import { type DownloadOptions, downloadDives, type GattConnection } from '@scuba-social/dive-io/computers';
import { DownloadRig, FAKE_PIN, type VirtualDevice } from '@scuba-social/dive-io/computers/testing';

const SHORTEST_TIMEOUT_MS = 3000;

/** The raw dives that come over the connection. The drivers' pauses are skipped, and their time-outs never fire. */
export async function downloadOver(
  connection: GattConnection,
  device: VirtualDevice,
  options: Partial<DownloadOptions> = {},
): Promise<string[]> {
  const inbox = new DownloadRig();
  await downloadDives(connection, {
    advertisedName: device.advertisedName,
    openInbox: async () => inbox,
    pairing: { accessCode: null, askPin: async () => FAKE_PIN, keepAccessCode: async () => {} },
    timer(delayMs, callback) {
      if (delayMs < SHORTEST_TIMEOUT_MS) queueMicrotask(callback);
      return () => {};
    },
    ...options,
  });
  return inbox.contents;
}
