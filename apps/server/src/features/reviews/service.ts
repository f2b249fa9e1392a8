import { newId } from '@scuba-social/core/common';
import type { ReviewInput } from '@scuba-social/core/reviews';
import type { Viewer } from '../../access/index.ts';
import type { Clock, Db } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import type { TargetRef } from './target.ts';

/** A user has one review of a target, so a second replaces the first. One that was hidden stays hidden. */
export async function saveReview(
  db: Db,
  clock: Clock,
  viewer: Viewer,
  target: TargetRef,
  input: ReviewInput,
): Promise<void> {
  await requirePhotos(db, viewer.userId, input.photoIds);
  const values = { ...input, photoIds: [...new Set(input.photoIds)], updatedAt: clock.now() };
  await db
    .insertInto('reviews')
    .values({ id: newId(), ...target, userId: viewer.userId, ...values, createdAt: values.updatedAt })
    .onConflict((conflict) => conflict.columns(['userId', 'targetId', 'targetType']).doUpdateSet(values))
    .execute();
}

export async function deleteReview(db: Db, viewer: Viewer, { targetType, targetId }: TargetRef): Promise<void> {
  await db
    .deleteFrom('reviews')
    .where('userId', '=', viewer.userId)
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .execute();
}

/** For moderation. A hidden review counts towards no rating. */
export async function setReviewHidden(db: Db, id: string, hidden: boolean): Promise<void> {
  await db.updateTable('reviews').set({ hidden }).where('id', '=', id).execute();
}
