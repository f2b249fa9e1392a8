import { newId } from '@scuba-social/core/common';
import type { Viewer } from '../../access/index.ts';
import { type Db, type Services, transact } from '../../infra/index.ts';
import { holdReadablePost, postNotFound } from './queries.ts';

/** The tables in which a reader marks a post. */
export type Mark = 'postLikes' | 'savedPosts';

export function addMark({ db, clock }: Services, viewer: Viewer, mark: Mark, postId: string): Promise<void> {
  return transact(db, async (tx) => {
    if (!(await holdReadablePost(tx, viewer, postId, clock.now()))) throw postNotFound();
    await tx
      .insertInto(mark)
      .values({ postId, userId: viewer.userId, ...(mark === 'savedPosts' && { id: newId() }) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeMark(db: Db, { userId }: Viewer, mark: Mark, postId: string): Promise<void> {
  await db.deleteFrom(mark).where('postId', '=', postId).where('userId', '=', userId).execute();
}
