import { newId } from '@scuba-social/core/common';
import { photoSizeSchema } from '@scuba-social/core/media';
import { DAY_S, type Services, secondsFromNow, transact } from '../infra/index.ts';
import { encodePhoto } from './encode.ts';
import { discardFilesJob, fileKey } from './files.ts';
import { RECHECK_S, UNATTACHED_UPLOAD_S } from './retention.ts';

export interface PhotoKey {
  ownerId: string;
  id: string;
}

/** Resolves once the photo is durable. A photo never changes: sending its id again only renews its time to be attached. */
export async function storePhoto(
  { db, clock, jobs, providers }: Pick<Services, 'db' | 'clock' | 'jobs' | 'providers'>,
  { ownerId, id }: PhotoKey,
  upload: Buffer,
): Promise<{ width: number; height: number }> {
  const keepUntil = secondsFromNow(clock, UNATTACHED_UPLOAD_S);
  const stored = await db
    .updateTable('media')
    .set({ keepUntil })
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .returning(['width', 'height'])
    .executeTakeFirst();
  if (stored) return stored;

  const { width, height, files } = await encodePhoto(upload);
  const photo = { ownerId, fileId: newId() };
  // Cleans up if the row below is never written: after a crash, or when a retry of this upload gets there first.
  await transact(db, (tx) => jobs.enqueue(tx, discardFilesJob, [photo], { runAt: secondsFromNow(clock, DAY_S) }));
  await Promise.all(photoSizeSchema.options.map((size) => providers.storage.put(fileKey(photo, size), files[size])));
  return db
    .insertInto('media')
    .values({
      ...photo,
      id,
      width,
      height,
      uploadedAt: clock.now(),
      checkAt: secondsFromNow(clock, RECHECK_S),
      keepUntil,
    })
    .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet({ keepUntil }))
    .returning(['width', 'height'])
    .executeTakeFirstOrThrow();
}
