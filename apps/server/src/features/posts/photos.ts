import { type Expression, type SqlBool, sql } from 'kysely';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { readableBy } from './audience.ts';

const hasPhoto = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from posts
    where posts.photo_ids <> '{}' and posts.photo_ids @> array[${photo.id}] and posts.author_id = ${photo.ownerId} and ${condition})`;

export const postPhotos: PhotoParent = {
  holds: (photo) => hasPhoto(photo, sql`true`),
  shows: (photo, viewer, now) => hasPhoto(photo, readableBy(viewer, now)),
};
