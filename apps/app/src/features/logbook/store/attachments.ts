import type { Dive } from '@scuba-social/core/logbook';
import type { Transaction } from '../../../account/device-store.ts';
import type { PhotoStore } from '../../../account/photo-store.ts';
import { dropUnusedProfiles, markProfiles } from './profile-table.ts';

export function profileIdsOf(dives: readonly Dive[]): string[] {
  return dives.flatMap((dive) => dive.profile?.id ?? []);
}

export function queuePhotosOf(
  tx: Transaction,
  photos: PhotoStore,
  dives: readonly Pick<Dive, 'id' | 'photos'>[],
): Promise<void> {
  return photos.queue(
    tx,
    dives.flatMap((dive) => dive.photos.map(({ id }) => ({ id, subjectId: dive.id }))),
  );
}

/** For dives that the server has lost: their profiles, and the photos that this device still has, go up again. */
export async function resendAttachments(tx: Transaction, photos: PhotoStore, dives: readonly Dive[]): Promise<void> {
  await markProfiles(tx, profileIdsOf(dives), 'unsent');
  await queuePhotosOf(tx, photos, dives);
}

/** Call after the dives have been rewritten or removed. A merge leaves two dives sharing photos, so each is looked for. */
export async function dropAttachments(tx: Transaction, photos: PhotoStore, dropped: readonly Dive[]): Promise<void> {
  if (dropped.length === 0) return;
  await dropUnusedProfiles(tx, profileIdsOf(dropped));
  await forgetUnusedPhotos(
    tx,
    photos,
    dropped.flatMap((dive) => dive.photos.map(({ id }) => id)),
  );
}

export async function forgetUnusedPhotos(tx: Transaction, photos: PhotoStore, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const unused = await tx.all<{ id: string }>(
    `select id from photo where id in (select value from json_each(?))
     and id not in (select used.value ->> 'id' from dive, json_each(dive.doc, '$.photos') as used)`,
    JSON.stringify(ids),
  );
  await photos.forget(
    tx,
    unused.map(({ id }) => id),
  );
}
