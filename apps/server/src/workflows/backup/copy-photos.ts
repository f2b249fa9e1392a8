import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { photoSizeSchema } from '@scuba-social/core/media';
import type { Storage } from '../../infra/index.ts';
import { fileKey } from '../../media/index.ts';

const PHOTOS_AT_ONCE = 8;

export const PHOTO_LIST_QUERY = 'select owner_id, file_id from media';

/** Copies the files of each photo in a list that `PHOTO_LIST_QUERY` wrote, and tells which were not there. */
export async function copyPhotos(
  listPath: string,
  from: Storage,
  to: Storage,
): Promise<{ photoCount: number; missingFileIds: string[] }> {
  const outcome = { photoCount: 0, missingFileIds: [] as string[] };
  async function copyPhoto(line: string): Promise<void> {
    const [ownerId = '', fileId = ''] = line.split('\t');
    for (const size of photoSizeSchema.options) {
      const key = fileKey({ ownerId, fileId }, size);
      const bytes = await from.find(key);
      if (!bytes) return void outcome.missingFileIds.push(fileId);
      await to.put(key, bytes);
    }
    outcome.photoCount++;
  }
  const list = createGunzip();
  await Promise.all([
    Readable.from(createInterface(list)[Symbol.asyncIterator]()).forEach(copyPhoto, { concurrency: PHOTOS_AT_ONCE }),
    pipeline(createReadStream(listPath), list),
  ]);
  return outcome;
}
