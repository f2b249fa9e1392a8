import { COMMENTS_TOPIC, type CommentParentRef } from '@scuba-social/core/comments';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { Viewer } from '../../access/index.ts';
import { type Services, type Tx, transact } from '../../infra/index.ts';
import { requirePerson } from '../people/index.ts';
import { type CommentParent, type ParentFacts, parentKind, requireParent } from './parent.ts';

type NewComment = CommentParentRef & { id: string; authorId: string; text: string };

async function hintReaders(tx: Tx, { live }: Services, parents: CommentParent[], ref: CommentParentRef): Promise<void> {
  const audience = await parentKind(parents, ref).audience(tx, ref.parentId);
  live.hint(tx, audience, { topic: COMMENTS_TOPIC, id: ref.parentId });
}

/** The parent's owner hears of every comment, and those who have commented hear of the owner's replies. */
async function announce(tx: Tx, { events }: Services, comment: NewComment, parent: ParentFacts): Promise<void> {
  const { id, parentType, parentId, authorId, text } = comment;
  const { displayName } = await requirePerson(tx, { userId: authorId }, authorId);
  const news = { kind: 'comment', actorId: authorId, body: text, path: parent.path, about: [id, parentId] } as const;
  if (authorId !== parent.ownerId) {
    const title = `${displayName} commented on your ${parentType}`;
    return events.emit(tx, 'notification.requested', { ...news, to: [parent.ownerId], title });
  }
  const others = await tx
    .selectFrom('comments')
    .select('authorId')
    .distinct()
    .where('parentId', '=', parentId)
    .execute();
  return events.emit(tx, 'notification.requested', {
    ...news,
    to: others.map((other) => other.authorId),
    visibility: parent.visibility,
    title: `${displayName} replied on their ${parentType}`,
  });
}

export function addComment(
  services: Services,
  parents: CommentParent[],
  viewer: Viewer,
  input: CommentParentRef & { text: string },
): Promise<{ id: string }> {
  return transact(services.db, async (tx) => {
    const parent = await requireParent(tx, parents, viewer, input, services.clock.now());
    const comment = { ...input, id: newId(), authorId: viewer.userId };
    await tx
      .insertInto('comments')
      .values({ ...comment, parentOwnerId: parent.ownerId, createdAt: services.clock.now() })
      .execute();
    await announce(tx, services, comment, parent);
    await hintReaders(tx, services, parents, input);
    return { id: comment.id };
  });
}

/** By its author, or by the owner of what it is under. */
export function deleteComment(services: Services, parents: CommentParent[], viewer: Viewer, id: string): Promise<void> {
  return transact(services.db, async (tx) => {
    const deleted = await tx
      .deleteFrom('comments')
      .where('id', '=', id)
      .where((eb) => eb.or([eb('authorId', '=', viewer.userId), eb('parentOwnerId', '=', viewer.userId)]))
      .returning(['parentType', 'parentId'])
      .executeTakeFirst();
    if (!deleted) throw new AppError('not_found');
    await services.events.emit(tx, 'notification.withdrawn', { about: id });
    await hintReaders(tx, services, parents, deleted);
  });
}

/** For the parent's owner to call after deleting it. Withdrawing notifications about the parent takes theirs too. */
export async function deleteCommentsOn(tx: Tx, parentId: string): Promise<void> {
  await tx.deleteFrom('comments').where('parentId', '=', parentId).execute();
}

/** For moderation. */
export async function setCommentHidden(
  tx: Tx,
  services: Services,
  parents: CommentParent[],
  { id, hidden }: { id: string; hidden: boolean },
): Promise<void> {
  const changed = await tx
    .updateTable('comments')
    .set({ hidden })
    .where('id', '=', id)
    .returning(['parentType', 'parentId'])
    .executeTakeFirst();
  if (!changed) return;
  if (hidden) await services.events.emit(tx, 'notification.withdrawn', { about: id });
  await hintReaders(tx, services, parents, changed);
}
