import {
  type Dive,
  type DiveChange,
  type DiveEdit,
  diffDives,
  type Mutation,
  type MutationResult,
} from '@scuba-social/core/logbook';
import { dequal } from 'dequal';
import type { Transaction } from '../../../account/device-store.ts';
import type { PhotoStore } from '../../../account/photo-store.ts';
import { dropAttachments, profileIdsOf, resendAttachments } from './attachments.ts';
import { createMutation, diveOutbox, editMutation, replaceMutations, replay, squash } from './dive-outbox.ts';
import { readDives, type StoredDive, writeDives, writeRevisions } from './dive-table.ts';
import { wantProfiles } from './profile-table.ts';
import { LOGBOOK_TOPIC } from './schema.ts';

type Rejection = Extract<MutationResult, { status: 'rejected' }>;

/** Replaces what is pending on these dives by the dives themselves, whole. */
export async function offerDives(tx: Transaction, photos: PhotoStore, ids: readonly string[]): Promise<void> {
  const dives = [...(await readDives(tx, ids)).values()].map(({ dive }) => dive);
  const pending = [...(await diveOutbox.bySubject(tx, ids)).values()].flat();
  await replaceMutations(tx, pending, dives.map(createMutation));
  await resendAttachments(tx, photos, dives);
}

async function applyRejection(
  tx: Transaction,
  photos: PhotoStore,
  diveId: string,
  rejection: Rejection,
): Promise<void> {
  const pending = (await diveOutbox.bySubject(tx, [diveId])).get(diveId) ?? [];
  if (pending[0]?.id !== rejection.id) return;
  // The dive was deleted for good elsewhere while this device was changing it. The change wins.
  if (rejection.code === 'missing') return offerDives(tx, photos, [diveId]);
  const squashed = squash(diveId, pending);
  if (squashed.length < pending.length) return replaceMutations(tx, pending, squashed);
  await diveOutbox.reject(tx, rejection.id, rejection.reason);
}

export async function applyResults(
  tx: Transaction,
  photos: PhotoStore,
  sent: readonly Mutation[],
  results: readonly MutationResult[],
): Promise<void> {
  if (results.length === 0) return;
  await diveOutbox.remove(
    tx,
    results.filter((result) => result.status !== 'rejected'),
  );
  const diveIds = new Map(sent.map((mutation) => [mutation.id, mutation.diveId]));
  for (const result of results) {
    const diveId = diveIds.get(result.id);
    if (diveId && result.status === 'rejected') await applyRejection(tx, photos, diveId, result);
  }
  tx.changed(LOGBOOK_TOPIC);
}

/** With no old values and no removals, an edit displaces whatever it overwrites and takes no row away. */
function asConflict({ to, rows }: DiveEdit): DiveEdit {
  const kept = Object.entries(rows).map(([kind, change]) => [kind, { ...change, remove: [] }]);
  return { from: {}, to, rows: Object.fromEntries(kept) };
}

/**
 * What a restore lost of a dive becomes an edit, in place of the pending ones, which it includes. If the dive has been
 * edited since the restore, nobody can tell which version is wanted, so the edit is made as a conflict.
 */
async function offerLostEdits(
  tx: Transaction,
  photos: PhotoStore,
  onServer: { dive: Dive; editedSince: boolean },
  onDevice: StoredDive,
  pending: Mutation[],
): Promise<Mutation[]> {
  if (dequal(replay(onServer.dive, pending), onDevice.dive)) return pending;
  const edit = diffDives(onServer.dive, onDevice.dive);
  const offered = edit ? [editMutation(onDevice.dive.id, onServer.editedSince ? asConflict(edit) : edit)] : [];
  await replaceMutations(tx, pending, offered);
  await resendAttachments(tx, photos, [onDevice.dive]);
  return offered;
}

export async function applyChanges(
  tx: Transaction,
  photos: PhotoStore,
  changes: readonly DiveChange[],
  recovering: boolean,
): Promise<void> {
  if (changes.length === 0) return;
  const ids = changes.map((change) => change.id);
  const stored = await readDives(tx, ids);
  const pendingById = await diveOutbox.bySubject(tx, ids);
  const changed: StoredDive[] = [];
  const confirmed: StoredDive[] = [];
  const removed: Dive[] = [];

  for (const { id, dive: onServer, revision, restoredRevision, binnedAt } of changes) {
    const onDevice = stored.get(id);
    let pending = pendingById.get(id) ?? [];
    if (recovering && onDevice && onDevice.revision > restoredRevision) {
      const editedSince = revision > restoredRevision;
      if (onServer) pending = await offerLostEdits(tx, photos, { dive: onServer, editedSince }, onDevice, pending);
      else {
        await offerDives(tx, photos, [id]);
        continue;
      }
    }
    // A tombstone waits until the server has answered what is pending.
    if (!onServer && pending.length > 0) continue;
    const dive = replay(onServer, pending);
    if (dive) (dequal(dive, onDevice?.dive) ? confirmed : changed).push({ dive, revision, binnedAt });
    else if (onDevice) removed.push(onDevice.dive);
  }

  await writeDives(tx, { put: changed, removeIds: removed.map((dive) => dive.id) });
  await writeRevisions(tx, confirmed);
  await wantProfiles(tx, profileIdsOf(changed.map(({ dive }) => dive)));
  await dropAttachments(tx, photos, removed);
}
