import { AppError } from '@scuba-social/core/errors';
import type { Person } from '@scuba-social/core/people';
import { type RawBuilder, sql } from 'kysely';
import { type Onlooker, seesPerson, type UserRef } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';

/** For `select(personOf(sql.ref('posts.authorId')).as('author'))`. The query decides who may see them. */
export function personOf(userId: UserRef): RawBuilder<Person> {
  return sql<Person>`(
    select json_build_object('id', named.id, 'displayName', named.display_name, 'avatarPhotoId', named.avatar_photo_id)
    from users named where named.id = ${userId})`;
}

/** Someone whom the viewer may not see is answered as someone who does not exist. */
export async function requirePerson(db: Db, viewer: Onlooker, id: string): Promise<Person> {
  const person = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarPhotoId'])
    .where('id', '=', id)
    .where(seesPerson(viewer, sql.ref('users.id')))
    .executeTakeFirst();
  if (!person) throw new AppError('not_found');
  return person;
}
