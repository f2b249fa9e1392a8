import { type Expression, type SqlBool, sql } from 'kysely';
import { visibleTo } from '../../access/index.ts';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { isLoggedDive } from './read-dives.ts';

function onDive(photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> {
  return sql<SqlBool>`exists (
    select from dive_photos join dives on dives.id = dive_photos.dive_id
    where dive_photos.id = ${photo.id} and dives.user_id = ${photo.ownerId} and ${condition})`;
}

export const divePhotos: PhotoParent = {
  holds: (photo) => onDive(photo, sql`true`),
  shows(photo, viewer) {
    const audience = visibleTo(viewer, { ownerId: sql.ref('dives.userId'), visibility: sql.ref('dives.visibility') });
    return onDive(photo, sql`${isLoggedDive} and ${audience}`);
  },
};
