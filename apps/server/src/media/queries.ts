import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import type { Viewer } from '../access/index.ts';
import type { Db } from '../infra/index.ts';
import type { PhotoFiles } from './files.ts';
import type { PhotoParent, PhotoRef } from './photo-parent.ts';
import type { PhotoKey } from './upload.ts';

export const mediaRow: PhotoRef = { ownerId: sql.ref('media.ownerId'), id: sql.ref('media.id') };

export function findVisiblePhoto(
  db: Db,
  parents: PhotoParent[],
  viewer: Viewer | null,
  { ownerId, id }: PhotoKey,
  now: Date,
): Promise<PhotoFiles | undefined> {
  return db
    .selectFrom('media')
    .select(['ownerId', 'fileId'])
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .$if(viewer?.userId !== ownerId, (query) =>
      query.where((eb) => eb.or(parents.map((parent) => parent.shows(mediaRow, viewer, now)))),
    )
    .executeTakeFirst();
}

/** Checks photo ids from a client: each must be one that this user has uploaded. */
export async function requirePhotos(db: Db, ownerId: string, ids: readonly string[]): Promise<void> {
  const found = await db
    .selectFrom('media')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  if (found.length < new Set(ids).size) throw new AppError('invalid_input', 'A photo has not finished uploading.');
}
