import { findAdvertisedModel } from './catalogue.ts';
import { ensure, isFailure } from './computer-error.ts';
import type { Family, FoundDive, Pairing, Session } from './family.ts';
import { type GattConnection, type Timer, Transport } from './transport/index.ts';

export interface ComputerIdentity {
  model: string;
  serial: string;
}

/** Where the dives of one computer land. */
export interface Inbox {
  /** Of the newest dive that has landed along with all older ones. */
  fingerprint: string | null;
  has(key: string): Promise<boolean>;
  /** Resolves once the dive is safely stored. */
  put(key: string, raw: Uint8Array): Promise<void>;
  moveFingerprint(fingerprint: string): Promise<void>;
}

export interface DownloadProgress {
  done: number;
  total: number | null;
}

export interface DownloadOptions {
  advertisedName: string;
  openInbox(identity: ComputerIdentity): Promise<Inbox>;
  pairing: Pairing;
  /** Fetches every dive, whatever the inbox holds. */
  everything?: boolean;
  onProgress?(progress: DownloadProgress): void;
  signal?: AbortSignal;
  timer?: Timer;
  clientName?: string;
}

export interface DownloadResult extends ComputerIdentity {
  fetched: number;
  /** Why, for each dive that could not be fetched. */
  failures: string[];
}

/**
 * Brings a computer's new dives into its inbox, then disconnects. The fingerprint never passes a dive that is still
 * to be fetched, and dives in the inbox are not fetched twice, so a download that broke off is resumed by another.
 */
export async function downloadDives(connection: GattConnection, options: DownloadOptions): Promise<DownloadResult> {
  const { advertisedName, pairing, signal, timer, clientName = 'scuba-social' } = options;
  let transport: Transport | undefined;
  try {
    const advertised = findAdvertisedModel(advertisedName);
    ensure(advertised, 'unsupported', `it calls itself "${advertisedName}"`);
    const { family } = advertised;
    transport = new Transport(connection, { ...family, signal, timer });
    await transport.open();
    const session = await family.connect(transport, { advertisedName, pairing, clientName });
    const identity = { model: session.model ?? advertised.model, serial: session.serial };
    const outcome = await fillInbox(session, family, await options.openInbox(identity), options);
    await leave(session);
    return { ...identity, ...outcome };
  } finally {
    transport?.close();
    await connection.disconnect();
  }
}

async function fillInbox(
  session: Session,
  { order }: Family,
  inbox: Inbox,
  { everything = false, onProgress }: DownloadOptions,
): Promise<Omit<DownloadResult, keyof ComputerIdentity>> {
  const outcome = { fetched: 0, failures: [] as string[] };

  /** Whether nothing is left to do for this dive. */
  async function land(dive: FoundDive): Promise<boolean> {
    const key = dive.key ?? dive.fingerprint;
    if (!everything && (await inbox.has(key))) return true;
    try {
      await inbox.put(key, await dive.fetch());
      outcome.fetched++;
      return true;
    } catch (error) {
      if (!isFailure(error, 'damaged', 'gone')) throw error;
      outcome.failures.push(error.message);
      return error.failure === 'gone';
    }
  }

  let done = 0;
  let hasGap = false;
  let newestAboveNoGap: string | null = null;
  await session.walk(everything ? null : inbox.fingerprint, async (dive, total) => {
    onProgress?.({ done, total });
    const landed = await land(dive);
    onProgress?.({ done: ++done, total });
    hasGap ||= !landed;
    if (order === 'newest-first') newestAboveNoGap = landed ? (newestAboveNoGap ?? dive.fingerprint) : null;
    else if (!hasGap) await inbox.moveFingerprint(dive.fingerprint);
  });
  if (newestAboveNoGap) await inbox.moveFingerprint(newestAboveNoGap);
  return outcome;
}

/** Every dive has landed by now, and computers often drop the link as they leave, so that is no failure. */
async function leave(session: Session): Promise<void> {
  try {
    await session.leave?.();
  } catch (error) {
    if (!isFailure(error, 'disconnected', 'timeout', 'protocol')) throw error;
  }
}
