import { searchWords, wordKey } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { Offering, OfferingSearch } from '@scuba-social/core/offerings';
import { shopPlace } from '@scuba-social/core/operators';
import { sitePlace } from '@scuba-social/core/sites';
import { type Expression, expressionBuilder, type RawBuilder, type SqlBool, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Viewer } from '../../access/index.ts';
import { type Database, type Db, fetchPage, type Page, type PageQuery } from '../../infra/index.ts';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { seatsLeftOnSlot } from '../bookings/index.ts';
import { employs, isOpen } from '../operators/index.ts';

type Days = Pick<OfferingSearch, 'from' | 'to'>;
const eb = expressionBuilder<Database, 'offerings' | 'operators'>();

/** An archived offering keeps its page, since bookings and reviews link to it. */
export const readableBy = (viewer: Viewer | null): Expression<SqlBool> =>
  eb.or([
    eb.and([eb('offerings.status', '<>', 'draft'), eb('statusBeforeHiding', 'is', null), isOpen]),
    employs(viewer),
  ]);

function nextStart(now: Date, { from, to }: Days): RawBuilder<Date | null> {
  const midnight = (day: string, daysLater: number): Expression<Date> =>
    sql`(${day}::date + ${sql.lit(daysLater)})::timestamp at time zone operators.time_zone`;
  const first = eb
    .selectFrom('slots')
    .select('startAt')
    .whereRef('offeringId', '=', 'offerings.id')
    .where('cancelledAt', 'is', null)
    .where('startAt', '>', now)
    .$call((query) => (from ? query.where('startAt', '>=', midnight(from, 0)) : query))
    .$call((query) => (to ? query.where('startAt', '<', midnight(to, 1)) : query))
    .$if(Boolean(from ?? to), (query) => query.where(seatsLeftOnSlot(now), '>', 0))
    .orderBy('startAt')
    .limit(1);
  return sql`${first}`;
}

/** `which` may refer to `offerings` and `operators`. */
export async function fetchOfferings(
  db: Db,
  now: Date,
  which: Expression<SqlBool>,
  page: PageQuery & Days,
): Promise<Page<Offering>> {
  const reviews = eb
    .selectFrom('reviews')
    .whereRef('targetId', '=', 'offerings.id')
    .where('reviews.hidden', '=', false);
  const query = db
    .selectFrom('offerings')
    .innerJoin('operators', 'operators.id', 'offerings.operatorId')
    .selectAll('offerings')
    .select([
      'operators.name as operatorName',
      'operators.ownerId as photoOwnerId',
      'location',
      'country',
      'currency',
      'timeZone',
      nextStart(now, page).as('nextStartAt'),
      sql<number | null>`${reviews.select(sql`avg(rating)::float`.as('average'))}`.as('ratingAvg'),
      sql<number>`${reviews.select(sql`count(*)`.as('count'))}`.as('reviewCount'),
      jsonObjectFrom(
        eb
          .selectFrom('sites')
          .select(['sites.id', 'sites.name', 'region', 'sites.country'])
          .whereRef('sites.id', '=', 'offerings.siteId'),
      ).as('site'),
    ])
    .where(which);
  const { items, nextCursor } = await fetchPage(query, 'offerings.id', page);
  return {
    nextCursor,
    items: items.map(({ site, location, country, nextStartAt, ...offering }) => ({
      ...offering,
      place: shopPlace({ location, country }),
      site: site && { id: site.id, name: site.name, place: sitePlace(site) },
      nextStartAt: nextStartAt?.toISOString() ?? null,
    })),
  };
}

export async function requireOffering(db: Db, viewer: Viewer | null, id: string, now: Date): Promise<Offering> {
  const { items } = await fetchOfferings(db, now, eb.and([eb('offerings.id', '=', id), readableBy(viewer)]), {
    limit: 1,
  });
  if (!items[0]) throw new AppError('not_found');
  return items[0];
}

export function listShopOfferings(db: Db, operatorId: string, now: Date, page: PageQuery): Promise<Page<Offering>> {
  return fetchOfferings(db, now, eb('offerings.operatorId', '=', operatorId), page);
}

/** What divers can book: published by a shop that can be paid, and with a date to come. */
export function matchesSearch(search: OfferingSearch, now: Date): Expression<SqlBool> {
  const { q = '', kind, siteId, operatorId } = search;
  const prefixes = searchWords(wordKey(q)).map((word) => `% ${word}%`);
  return eb.and([
    eb.and({ 'offerings.status': 'published', payoutStatus: 'active', kind, siteId, operatorId }),
    isOpen,
    sql<boolean>`offerings.search_text || operators.search_text like all(${prefixes}::text[])`,
    eb(nextStart(now, search), 'is not', null),
  ]);
}

const hasPhoto = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from offerings join operators on operators.id = offerings.operator_id
    where operators.owner_id = ${photo.ownerId} and ${photo.id} = any(offerings.photo_ids) and ${condition})`;

export const offeringPhotos: PhotoParent = {
  holds: (photo) => hasPhoto(photo, sql.lit(true)),
  shows: (photo, viewer) => hasPhoto(photo, readableBy(viewer)),
};
