import { type Dashboard, periodsOf, type ReportRange } from '@scuba-social/core/takings';
import { sql } from 'kysely';
import type { Db } from '../../infra/index.ts';
import { type Books, revenueBy } from '../../ledger/index.ts';
import { isWithin } from './range.ts';

type Figures = Dashboard['total'];
const NOTHING: Figures = { revenueMinor: 0, bookings: 0, seats: 0, capacity: 0 };

function add(sum: Figures, part: Partial<Figures>): Figures {
  const { revenueMinor, bookings, seats, capacity } = { ...NOTHING, ...part };
  return {
    revenueMinor: sum.revenueMinor + revenueMinor,
    bookings: sum.bookings + bookings,
    seats: sum.seats + seats,
    capacity: sum.capacity + capacity,
  };
}

function departuresByDay(db: Db, books: Books, range: ReportRange): Promise<(Partial<Figures> & { key: string })[]> {
  const total = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
  return db
    .selectFrom('slots')
    .leftJoin('slotTallies', 'slotId', 'slots.id')
    .select(sql<string>`(start_at at time zone ${books.timeZone})::date`.as('key'))
    .select([total('bookings').as('bookings'), total('seats').as('seats'), total('capacity').as('capacity')])
    .where('operatorId', '=', books.operatorId)
    .where(isWithin('startAt', range, books.timeZone))
    .where('cancelledAt', 'is', null)
    .groupBy('key')
    .execute();
}

export async function readDashboard(db: Db, books: Books, range: ReportRange): Promise<Dashboard> {
  const days = (await Promise.all([revenueBy(db, books, 'day', range), departuresByDay(db, books, range)])).flat();
  return {
    total: days.reduce(add, NOTHING),
    points: periodsOf(range).map((period) => ({
      period,
      ...days.filter(({ key }) => key.startsWith(period)).reduce(add, NOTHING),
    })),
  };
}
