import { idSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { reviewInputSchema, reviewTargetTypeSchema } from '@scuba-social/core/reviews';
import { z } from 'zod';
import { type Api, notSuspended, signedIn, type Viewer } from '../../access/index.ts';
import { pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { findOwnReview, listReviews, ratingBreakdownSchema, ratingOf, reviewSchema } from './queries.ts';
import { deleteReview, saveReview } from './service.ts';
import type { ReviewTarget, TargetRef } from './target.ts';

const PATH = '/reviews/:targetType/:targetId';
const params = z.object({ targetType: reviewTargetTypeSchema, targetId: idSchema });

const summarySchema = ratingBreakdownSchema.extend({
  mine: reviewSchema.nullable(),
  refusal: z.string().nullable().describe('Why you may not write a review, or null if you may'),
});

export function addReviewRoutes(api: Api, { db, clock }: Services, targets: ReviewTarget[]): void {
  function findRefusal(viewer: Viewer, { targetType, targetId }: TargetRef): Promise<string | null> {
    const target = targets.find(({ type }) => type === targetType);
    if (!target) throw new AppError('not_found');
    return target.findRefusal(db, viewer, targetId);
  }

  api.get(
    PATH,
    {
      summary: 'Reviews, newest first',
      access: signedIn,
      params,
      query: pageQuerySchema,
      response: pageSchema(reviewSchema),
    },
    async ({ viewer, params, query }) => {
      // Called for its check that the viewer can see the target.
      await findRefusal(viewer, params);
      return listReviews(db, viewer, params, query);
    },
  );

  api.get(
    `${PATH}/summary`,
    { summary: 'The rating, and your own review', access: signedIn, params, response: summarySchema },
    async ({ viewer, params }) => ({
      refusal: await findRefusal(viewer, params),
      ...(await ratingOf(db, params)),
      mine: await findOwnReview(db, viewer, params),
    }),
  );

  api.put(
    `${PATH}/mine`,
    { summary: 'Write or replace your review', access: notSuspended, params, body: reviewInputSchema },
    async ({ viewer, params, body }) => {
      const refusal = await findRefusal(viewer, params);
      if (refusal !== null) throw new AppError('not_allowed', refusal);
      await saveReview(db, clock, viewer, params, body);
    },
  );

  api.delete(`${PATH}/mine`, { summary: 'Delete your review', access: signedIn, params }, ({ viewer, params }) =>
    deleteReview(db, viewer, params),
  );
}
