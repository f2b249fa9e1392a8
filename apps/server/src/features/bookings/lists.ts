import type { BookingFilters } from '@scuba-social/core/bookings';
import { searchWords } from '@scuba-social/core/common';
import { type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { anyOf, type Database, type Db, fetchPage, type Page, type PageQuery, toPage } from '../../infra/index.ts';
import { idsOf } from './read-seats.ts';

type BookingIds = SelectQueryBuilder<Database, 'bookings' | 'slots', { id: string }>;
type IdPage = Promise<Page<{ id: string }>>;

function withSlots(db: Db): BookingIds {
  return db.selectFrom('bookings').innerJoin('slots', 'slots.id', 'bookings.slotId').select('bookings.id');
}

/** A booking is upcoming until its slot has ended, so that it is at hand on the day. */
async function pageInOrder(query: BookingIds, when: BookingFilters['when'], now: Date, page: PageQuery): IdPage {
  if (when === 'all') return fetchPage(query, 'bookings.id', page);
  const [direction, beyond] = when === 'upcoming' ? (['asc', sql`>`] as const) : (['desc', sql`<`] as const);
  const cursorStart = sql`(select start_at from slots where id = (select slot_id from bookings where id = ${page.cursor}))`;
  const rows = await query
    .where('slots.endAt', when === 'upcoming' ? '>' : '<=', now)
    .$if(when === 'past', (past) => past.where('slots.startAt', '<=', now))
    .$if(page.cursor !== undefined, (rest) =>
      rest.where(sql<SqlBool>`slots.start_at ${beyond}= ${cursorStart}
        and (slots.start_at, bookings.id) ${beyond} (${cursorStart}, ${page.cursor})`),
    )
    .orderBy('slots.startAt', direction)
    .orderBy('bookings.id', direction)
    .limit(page.limit + 1)
    .execute();
  return toPage(rows, page.limit);
}

export function listMyBookings(
  db: Db,
  now: Date,
  userId: string,
  query: Pick<BookingFilters, 'when'> & PageQuery,
): IdPage {
  const mine = db
    .selectFrom('participants')
    .select('bookingId')
    .where((eb) => eb('userId', '=', userId).or('payerId', '=', userId));
  return pageInOrder(withSlots(db).where('bookings.id', 'in', mine), query.when, now, query);
}

const FEW_MATCHES = 500;

/**
 * PostgreSQL cannot tell how common a prefix is, and would walk the whole history in order for one that is rare. So
 * the index is asked first. If it has more than a few matches, that walk soon fills a page.
 */
async function matchesSearch(db: Db, operatorId: string, search: string): Promise<RawBuilder<SqlBool>> {
  // A word is letters and digits only, so it needs no escaping inside a text query.
  const prefixes = searchWords(search).map((word) => `'${word}':*`);
  if (prefixes.length === 0) return sql`true`;
  const matches = sql<SqlBool>`array_to_tsvector(search_words) @@ ${prefixes.join(' & ')}::tsquery`;
  const { rows } = await sql<{ id: string }>`
    with found as materialized (select id from bookings where operator_id = ${operatorId} and ${matches})
    select id from found limit ${FEW_MATCHES + 1}
  `.execute(db);
  return rows.length > FEW_MATCHES ? matches : sql`bookings.id = ${anyOf(idsOf(rows))}`;
}

export async function listOperatorBookings(
  db: Db,
  now: Date,
  operatorId: string,
  filters: BookingFilters & PageQuery,
): IdPage {
  const { search, status, offeringId, slotId, day, userId } = filters;
  let query = withSlots(db).where('bookings.operatorId', '=', operatorId).where('slots.operatorId', '=', operatorId);
  if (status) query = query.where('bookings.status', '=', status);
  if (offeringId) query = query.where('bookings.offeringId', '=', offeringId);
  if (slotId) query = query.where('bookings.slotId', '=', slotId);
  if (userId) {
    const seats = db.selectFrom('participants').select('bookingId').where('userId', '=', userId);
    query = query.where('bookings.id', 'in', seats.where('state', '<>', 'cancelled'));
  }
  if (day) {
    const zone = sql`(select time_zone from operators where id = ${operatorId})`;
    query = query.where(sql<SqlBool>`slots.start_at >= ${day}::timestamp at time zone ${zone}
      and slots.start_at < (${day}::date + 1)::timestamp at time zone ${zone}`);
  }
  if (search) query = query.where(await matchesSearch(db, operatorId, search));
  return pageInOrder(query, filters.when, now, filters);
}
