import type { CommentParentRef } from '@scuba-social/core/comments';
import type { Visibility } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { Viewer } from '../../access/index.ts';
import type { Db, Recipients } from '../../infra/index.ts';

export interface ParentFacts {
  ownerId: string;
  visibility: Visibility;
  /** The app's path to it. */
  path: string;
}

/** A kind of thing that takes comments. Whoever may see it may read and write them. */
export interface CommentParent {
  type: CommentParentRef['parentType'];
  /** Undefined if the viewer may not see it. Select it `forKeyShare`, so that no comment is added while it is deleted. */
  find(db: Db, viewer: Viewer, id: string, now: Date): Promise<ParentFacts | undefined>;
  /** Who is hinted when its comments change. */
  audience(db: Db, id: string): Promise<Recipients>;
}

export function parentKind(parents: CommentParent[], { parentType }: CommentParentRef): CommentParent {
  const kind = parents.find(({ type }) => type === parentType);
  if (!kind) throw new AppError('not_found');
  return kind;
}

export async function requireParent(
  db: Db,
  parents: CommentParent[],
  viewer: Viewer,
  ref: CommentParentRef,
  now: Date,
): Promise<ParentFacts> {
  const parent = await parentKind(parents, ref).find(db, viewer, ref.parentId, now);
  if (!parent) throw new AppError('not_found', `This ${ref.parentType} is no longer there.`);
  return parent;
}
