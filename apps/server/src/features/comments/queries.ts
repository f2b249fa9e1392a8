import type { Comment, CommentParentRef } from '@scuba-social/core/comments';
import { type AliasableExpression, type Expression, type SqlBool, sql } from 'kysely';
import { type FlaggedContent, type Onlooker, seesPerson, type Viewer } from '../../access/index.ts';
import { type Db, fetchPage, type Page, type PageQuery } from '../../infra/index.ts';
import { personOf } from '../people/index.ts';
import { type CommentParent, parentKind } from './parent.ts';

const byVisibleAuthor = (viewer: Onlooker): Expression<SqlBool> => seesPerson(viewer, sql.ref('comments.authorId'));

/** The number of comments that the viewer would find there, as a column of the parent's own query. */
export function commentCountOf(viewer: Onlooker, parentId: Expression<unknown>): AliasableExpression<number> {
  return sql`(select count(*) from comments
    where comments.parent_id = ${parentId} and not comments.hidden and ${byVisibleAuthor(viewer)})`;
}

export async function listComments(
  db: Db,
  viewer: Viewer,
  { parentType, parentId }: CommentParentRef,
  page: PageQuery,
): Promise<Page<Comment>> {
  const query = db
    .selectFrom('comments')
    .selectAll('comments')
    .select(personOf(sql.ref('comments.authorId')).as('author'))
    .where('parentType', '=', parentType)
    .where('parentId', '=', parentId)
    .where((eb) => eb.or([eb('comments.hidden', '=', false), eb('authorId', '=', viewer.userId)]))
    .where(byVisibleAuthor(viewer));
  const { items, nextCursor } = await fetchPage(query, 'comments.id', page);
  return {
    nextCursor,
    items: items.map(({ parentOwnerId, createdAt, ...comment }) => ({
      ...comment,
      mayDelete: [comment.authorId, parentOwnerId].includes(viewer.userId),
      createdAt: createdAt.toISOString(),
    })),
  };
}

export async function findFlaggedComment(
  db: Db,
  parents: CommentParent[],
  viewer: Viewer,
  id: string,
  now: Date,
): Promise<FlaggedContent | undefined> {
  const comment = await db
    .selectFrom('comments')
    .selectAll()
    .where((eb) => eb.and({ id, hidden: false }))
    .where(byVisibleAuthor(viewer))
    .executeTakeFirst();
  if (!comment || !(await parentKind(parents, comment).find(db, viewer, comment.parentId, now))) return undefined;
  return { authorId: comment.authorId, text: comment.text, photoIds: [] };
}
