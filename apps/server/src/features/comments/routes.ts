import { commentInputSchema, commentParentSchema, commentSchema } from '@scuba-social/core/comments';
import { idSchema } from '@scuba-social/core/common';
import { z } from 'zod';
import { type Api, notSuspended, signedIn } from '../../access/index.ts';
import { HOUR_S, pageQuerySchema, pageSchema, type RateLimit, type Services } from '../../infra/index.ts';
import { type CommentParent, requireParent } from './parent.ts';
import { listComments } from './queries.ts';
import { addComment, deleteComment } from './service.ts';

const PATH = '/comments/:parentType/:parentId';
const COMMENTS_PER_USER: RateLimit = {
  name: 'comments',
  max: 120,
  windowS: HOUR_S,
  message: 'You have commented a lot in the last hour. Try again later.',
};

export function addCommentRoutes(api: Api, services: Services, parents: CommentParent[]): void {
  const { db, limiter } = services;
  api.get(
    PATH,
    {
      summary: 'Comments, newest first',
      access: signedIn,
      params: commentParentSchema,
      query: pageQuerySchema,
      response: pageSchema(commentSchema),
    },
    async ({ viewer, params, query }) => {
      await requireParent(db, parents, viewer, params, services.clock.now());
      return listComments(db, viewer, params, query);
    },
  );

  api.post(
    PATH,
    {
      summary: 'Add a comment',
      access: notSuspended,
      params: commentParentSchema,
      body: commentInputSchema,
      response: z.object({ id: idSchema }),
    },
    async ({ viewer, params, body }) => {
      await limiter.consume(COMMENTS_PER_USER, viewer.userId);
      return addComment(services, parents, viewer, { ...params, ...body });
    },
  );

  api.delete(
    '/comments/:id',
    { summary: 'Delete a comment', access: signedIn, params: z.object({ id: idSchema }) },
    ({ viewer, params }) => deleteComment(services, parents, viewer, params.id),
  );
}
