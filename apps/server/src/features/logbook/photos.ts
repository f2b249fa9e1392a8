import { type Expression, type SqlBool, sql } from 'kysely';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { isDiveVisibleTo } from './read-dives.ts';

function onDive(photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> {
  return sql<SqlBool>`exists (
    select from dive_photos join dives on dives.id = dive_photos.dive_id
    where dive_photos.id = ${photo.id} and dives.user_id = ${photo.ownerId} and ${condition})`;
}

export const divePhotos: PhotoParent = {
  holds: (photo) => onDive(photo, sql`true`),
  shows: (photo, viewer) => onDive(photo, isDiveVisibleTo(viewer)),
};
