import { idSchema } from '@scuba-social/core/common';
import { ratingSchema } from '@scuba-social/core/reviews';
import { conditionsSchema, ownSiteSchema } from '@scuba-social/core/sites';
import { z } from 'zod';
import type { Viewer } from '../../access/index.ts';
import type { Db, Services } from '../../infra/index.ts';
import { newestReviewPhotos, ratingOf } from '../reviews/index.ts';
import { conditionsAt } from './conditions.ts';
import { diveFiguresAt, diveFiguresSchema, newestDivePhotos } from './public-dives.ts';
import { requireSite } from './queries.ts';
import { speciesAt, speciesAtSchema } from './species-seen.ts';

const PHOTOS_PER_SOURCE = 12;

export const siteDetailSchema = z.object({
  ...ownSiteSchema.shape,
  ...ratingSchema.shape,
  ...diveFiguresSchema.shape,
  ...speciesAtSchema.shape,
  conditions: conditionsSchema,
  photos: z.array(z.object({ ownerId: idSchema, id: z.string() })),
  /** What became of the viewer's latest suggestion about this site. */
  mySuggestion: z
    .object({ status: z.enum(['pending', 'approved', 'rejected']), reason: z.string().nullable() })
    .nullable(),
});
type SiteDetail = z.infer<typeof siteDetailSchema>;

async function findLatestSuggestion(db: Db, viewer: Viewer, siteId: string): Promise<SiteDetail['mySuggestion']> {
  const suggestion = await db
    .selectFrom('siteSuggestions')
    .select(['status', 'reason'])
    .where('siteId', '=', siteId)
    .where('authorId', '=', viewer.userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return suggestion ?? null;
}

export async function requireSiteDetail(
  { db, clock }: Services,
  viewer: Viewer | null,
  id: string,
): Promise<SiteDetail> {
  const site = await requireSite(db, viewer, id);
  const target = { targetType: 'site', targetId: id } as const;
  const [rating, figures, species, conditions, reviewPhotos, divePhotos, mySuggestion] = await Promise.all([
    ratingOf(db, target),
    diveFiguresAt(db, viewer, id),
    speciesAt(db, viewer, site),
    conditionsAt(db, clock, viewer, id),
    newestReviewPhotos(db, viewer, target, PHOTOS_PER_SOURCE),
    newestDivePhotos(db, viewer, id, PHOTOS_PER_SOURCE),
    viewer && findLatestSuggestion(db, viewer, id),
  ]);
  const photos = new Map([...reviewPhotos, ...divePhotos].map((photo) => [`${photo.ownerId}/${photo.id}`, photo]));
  return { ...site, ...rating, ...figures, ...species, conditions, photos: [...photos.values()], mySuggestion };
}
