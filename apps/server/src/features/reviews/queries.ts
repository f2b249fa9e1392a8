import { idSchema } from '@scuba-social/core/common';
import { personSchema } from '@scuba-social/core/people';
import { MAX_RATING, type Rating, ratingSchema, reviewInputSchema } from '@scuba-social/core/reviews';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import { type FlaggedContent, isSuspended, type Viewer, visibleTo } from '../../access/index.ts';
import { type Database, type Db, fetchPage, type Page, type PageQuery } from '../../infra/index.ts';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { personOf } from '../people/index.ts';
import type { TargetRef } from './target.ts';

export const reviewSchema = z.object({
  id: idSchema,
  userId: idSchema,
  author: personSchema,
  ...reviewInputSchema.shape,
  /** By a moderator. Only its author still sees it. */
  hidden: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Review = z.infer<typeof reviewSchema>;

export const ratingBreakdownSchema = ratingSchema.extend({
  /** How many reviews gave one star, two stars, and so on. */
  starCounts: z.array(z.int()),
});

const readableBy = (viewer: Viewer | null): Expression<SqlBool> =>
  sql`not reviews.hidden and ${visibleTo(viewer, { ownerId: sql.ref('reviews.userId'), visibility: sql.lit('public') })}`;

function reviewsOf(db: Db, { targetType, targetId }: TargetRef): SelectQueryBuilder<Database, 'reviews', object> {
  return db.selectFrom('reviews').where('targetType', '=', targetType).where('targetId', '=', targetId);
}

async function fetchReviews(
  db: Db,
  target: TargetRef,
  which: Expression<SqlBool>,
  page: PageQuery,
): Promise<Page<Review>> {
  const query = reviewsOf(db, target)
    .selectAll('reviews')
    .select(personOf(sql.ref('reviews.userId')).as('author'))
    .where(which);
  const { items, nextCursor } = await fetchPage(query, 'reviews.id', page);
  return { items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })), nextCursor };
}

export function listReviews(db: Db, viewer: Viewer, target: TargetRef, page: PageQuery): Promise<Page<Review>> {
  return fetchReviews(db, target, readableBy(viewer), page);
}

export async function findOwnReview(db: Db, viewer: Viewer, target: TargetRef): Promise<Review | null> {
  const { items } = await fetchReviews(db, target, sql`reviews.user_id = ${viewer.userId}`, { limit: 1 });
  return items[0] ?? null;
}

export function findFlaggedReview(db: Db, viewer: Viewer, id: string): Promise<FlaggedContent | undefined> {
  return db
    .selectFrom('reviews')
    .select(['userId as authorId', 'text', 'photoIds'])
    .where('id', '=', id)
    .where(readableBy(viewer))
    .executeTakeFirst();
}

/** A rating names nobody, so it is the same for every viewer, signed in or not. */
export async function ratingOf(db: Db, target: TargetRef): Promise<Rating & { starCounts: number[] }> {
  const rows = await reviewsOf(db, target)
    .select((eb) => ['rating', eb.fn.countAll<number>().as('count')])
    .where('hidden', '=', false)
    .where(({ not }) => not(isSuspended(sql.ref('reviews.userId'))))
    .groupBy('rating')
    .execute();
  const reviewCount = rows.reduce((sum, { count }) => sum + count, 0);
  const stars = rows.reduce((sum, { rating, count }) => sum + rating * count, 0);
  const starCounts = Array.from(
    { length: MAX_RATING },
    (_, at) => rows.find((row) => row.rating === at + 1)?.count ?? 0,
  );
  return { ratingAvg: reviewCount === 0 ? null : stars / reviewCount, reviewCount, starCounts };
}

export function newestReviewPhotos(
  db: Db,
  viewer: Viewer | null,
  target: TargetRef,
  limit: number,
): Promise<{ ownerId: string; id: string }[]> {
  return reviewsOf(db, target)
    .select(['userId as ownerId', sql<string>`unnest(photo_ids)`.as('id')])
    .where(readableBy(viewer))
    .orderBy('reviews.id', 'desc')
    .limit(limit)
    .execute();
}

const hasPhoto = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from reviews
    where reviews.user_id = ${photo.ownerId} and ${photo.id} = any(reviews.photo_ids) and ${condition})`;

export const reviewPhotos: PhotoParent = {
  holds: (photo) => hasPhoto(photo, sql.lit(true)),
  shows: (photo, viewer) => hasPhoto(photo, readableBy(viewer)),
};
