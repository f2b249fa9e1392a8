import {
  type ComputerIdentity,
  type DownloadOptions,
  type DownloadResult,
  downloadDives,
  type GattConnection,
  type Inbox,
  type Pairing,
  requireModel,
} from '@scuba-social/dive-io/computers';
import type { Account } from '../../../account/account.ts';
import type { FoundDevice } from '../../../platform/bluetooth/types.ts';
import { computersModule } from '../inbox/inbox.ts';
import { findDuplicateIds, previewOf } from '../inbox/review.ts';

export interface InboxDownload extends Pick<DownloadOptions, 'everything' | 'onProgress' | 'signal'> {
  device: FoundDevice;
  connect(): Promise<GattConnection>;
  askPin: Pairing['askPin'];
}

export interface InboxDownloadResult extends DownloadResult {
  /** How many of the fetched dives the log has already. */
  skipped: number;
}

export async function downloadToInbox(account: Account, download: InboxDownload): Promise<InboxDownloadResult> {
  const { device, connect, askPin, ...options } = download;
  const inbox = account.service(computersModule);

  async function openInbox(identity: ComputerIdentity): Promise<Inbox> {
    const id = `${requireModel(identity.model).family.id}:${identity.serial}`;
    const connectedAt = account.now().toISOString();
    // Those skipped by the last download have been seen.
    await inbox.remove(await findDuplicateIds(account));
    return {
      fingerprint: await inbox.remember({
        id,
        ...identity,
        deviceId: device.id,
        advertisedName: device.name,
        connectedAt,
      }),
      has: (key) => inbox.has(id, key),
      put: (key, raw) => inbox.put(id, key, raw, previewOf(raw, identity)),
      moveFingerprint: (fingerprint) => inbox.moveFingerprint(id, fingerprint),
    };
  }

  // Connecting comes first, because a browser opens its chooser only straight after a press.
  const [connection, accessCode] = await Promise.all([connect(), inbox.findAccessCode(device.name)]);
  const pairing: Pairing = { accessCode, askPin, keepAccessCode: (code) => inbox.keepAccessCode(device.name, code) };
  try {
    const result = await downloadDives(connection, { ...options, advertisedName: device.name, openInbox, pairing });
    return { ...result, skipped: await skipDuplicates(account) };
  } catch (error) {
    await skipDuplicates(account);
    throw error;
  }
}

/** They stay in the list for the diver to see, but are no longer unsynced work. */
async function skipDuplicates(account: Account): Promise<number> {
  const ids = await findDuplicateIds(account);
  await account.service(computersModule).markSkipped(ids);
  return ids.length;
}
