import type { Feature } from '../../feature.ts';
import type { CommentParent } from './parent.ts';
import { findFlaggedComment } from './queries.ts';
import { addCommentRoutes } from './routes.ts';
import { setCommentHidden } from './service.ts';
import { migrations } from './tables.ts';

export type { CommentParent } from './parent.ts';
export { commentCountOf } from './queries.ts';
export { deleteCommentsOn } from './service.ts';

export function commentsOn(parents: CommentParent[]): Feature {
  return {
    migrations,
    routes: (api, services) => addCommentRoutes(api, services, parents),
    flaggables: [
      {
        type: 'comment',
        find: (db, viewer, id, now) => findFlaggedComment(db, parents, viewer, id, now),
        setHidden: (tx, services, id, hidden) => setCommentHidden(tx, services, parents, { id, hidden }),
      },
    ],
    personalData: { exported: { comments: 'authorId' } },
  };
}
