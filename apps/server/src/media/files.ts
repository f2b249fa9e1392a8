import { idSchema } from '@scuba-social/core/common';
import { type PhotoSize, photoSizeSchema } from '@scuba-social/core/media';
import { z } from 'zod';
import { anyOf, type Db, defineJob, type Storage } from '../infra/index.ts';

const photoFilesSchema = z.object({ ownerId: idSchema, fileId: idSchema });
export type PhotoFiles = z.infer<typeof photoFilesSchema>;

export const discardFilesJob = defineJob('media.discard-files', z.array(photoFilesSchema), 'bulk');

export function fileKey({ ownerId, fileId }: PhotoFiles, size: PhotoSize): string {
  return `${ownerId}/${fileId}.${size}.jpg`;
}

/** The only code that deletes a photo's files, and it spares those that a row still names. */
export async function discardFiles(db: Db, storage: Storage, photos: PhotoFiles[]): Promise<void> {
  for (const photo of photos) {
    if (await db.selectFrom('media').select('id').where('fileId', '=', photo.fileId).executeTakeFirst()) continue;
    await Promise.all(photoSizeSchema.options.map((size) => storage.delete(fileKey(photo, size))));
  }
}

/** For photos whose files are gone: they are then answered as missing, and not as a fault. */
export async function forgetPhotos(db: Db, fileIds: string[]): Promise<void> {
  await db.deleteFrom('media').where('fileId', '=', anyOf(fileIds)).execute();
}
