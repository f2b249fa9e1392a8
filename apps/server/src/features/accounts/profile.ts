import { type Me, type MePatch, PROFILE_TOPIC } from '@scuba-social/core/accounts';
import { AppError } from '@scuba-social/core/errors';
import { nameWordsOf } from '@scuba-social/core/people';
import { expressionBuilder, sql } from 'kysely';
import { type Flaggable, seesPerson } from '../../access/index.ts';
import { type Database, type Db, type Services, transact } from '../../infra/index.ts';
import { type PhotoParent, type PhotoRef, requirePhotos } from '../../media/index.ts';

export async function requireMe(db: Db, userId: string): Promise<Me> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw new AppError('unauthenticated');
  const { isModerator, createdAt, updatedAt: _, nameWords: _words, suspendedAt: _suspendedAt, ...profile } = user;
  const membership = await db
    .selectFrom('operatorMembers')
    .select(['operatorId', 'role'])
    .where('userId', '=', userId)
    .orderBy('role')
    .orderBy('joinedAt')
    .limit(1)
    .executeTakeFirst();
  const shopRole = membership && (`operator_${membership.role}` as const);
  return {
    ...profile,
    role: isModerator ? 'moderator' : (shopRole ?? 'diver'),
    operatorId: membership?.operatorId ?? null,
    createdAt: createdAt.toISOString(),
  };
}

export function updateProfile(
  { db, clock, live }: Pick<Services, 'db' | 'clock' | 'live'>,
  userId: string,
  patch: MePatch,
): Promise<Me> {
  return transact(db, async (tx) => {
    if (patch.avatarPhotoId) await requirePhotos(tx, userId, [patch.avatarPhotoId]);
    // A home typed without a position must not keep the position of the one before.
    const position = patch.region === undefined ? {} : { lat: null, lng: null };
    const nameWords = patch.displayName === undefined ? undefined : nameWordsOf(patch.displayName);
    await tx
      .updateTable('users')
      .set({ ...position, ...patch, nameWords, updatedAt: clock.now() })
      .where('id', '=', userId)
      .execute();
    const me = await requireMe(tx, userId);
    if (me.onboarded && me.displayName === '') {
      throw new AppError('invalid_input', undefined, { fields: { displayName: 'Enter your name.' } });
    }
    live.hint(tx, [userId], { topic: PROFILE_TOPIC, id: userId });
    return me;
  });
}

function isAvatar(photo: PhotoRef): ReturnType<PhotoParent['holds']> {
  const { exists, selectFrom } = expressionBuilder<Database>();
  return exists(
    selectFrom('users')
      .select('users.id')
      .where('users.id', '=', photo.ownerId)
      .where('users.avatarPhotoId', '=', photo.id),
  );
}

export const avatars: PhotoParent = {
  holds: isAvatar,
  shows: (photo, viewer) => sql`${isAvatar(photo)} and ${seesPerson(viewer, photo.ownerId)}`,
};

export const flaggableProfiles: Flaggable = {
  type: 'profile',
  find: (db, viewer, id) =>
    db
      .selectFrom('users')
      .select([
        'id as authorId',
        sql<string>`concat_ws(E'\n', display_name, nullif(region, ''))`.as('text'),
        sql<string[]>`array_remove(array[avatar_photo_id], null)`.as('photoIds'),
      ])
      .where('id', '=', id)
      .where(seesPerson(viewer, sql.ref('users.id')))
      .executeTakeFirst(),
};
