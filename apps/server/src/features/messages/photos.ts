import { type Expression, type SqlBool, sql } from 'kysely';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { readableBy } from './audience.ts';

const inMessage = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from messages join conversations on conversations.id = messages.conversation_id
    where messages.photo_ids <> '{}' and messages.photo_ids @> array[${photo.id}]
      and messages.sender_id = ${photo.ownerId} and ${condition})`;

export const messagePhotos: PhotoParent = {
  holds: (photo) => inMessage(photo, sql.lit(true)),
  shows: (photo, viewer) =>
    viewer ? inMessage(photo, sql`not messages.hidden and ${readableBy(viewer)}`) : sql.lit(false),
};
