import type { Feature } from '../../feature.ts';
import type { CommentParent } from './parent.ts';
import { addCommentRoutes } from './routes.ts';
import { migrations } from './tables.ts';

export type { CommentParent } from './parent.ts';
export { commentCountOf } from './queries.ts';
export { deleteCommentsOn, setCommentHidden } from './service.ts';

export function commentsOn(parents: CommentParent[]): Feature {
  return { migrations, routes: (api, services) => addCommentRoutes(api, services, parents) };
}
