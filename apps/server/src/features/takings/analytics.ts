import { paymentMethodSchema } from '@scuba-social/core/money';
import {
  type MethodTakings,
  type PaymentAnalytics,
  type ReportRange,
  type Tally,
  totalTakings,
} from '@scuba-social/core/takings';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Db } from '../../infra/index.ts';
import { type Books, revenueBy } from '../../ledger/index.ts';
import { BOOKING_PURPOSE } from '../bookings/index.ts';
import { isWithin } from './range.ts';

/** Every method, also one that took nothing. */
export async function takingsByMethod(db: Db, books: Books, range: ReportRange): Promise<MethodTakings[]> {
  const rows = await revenueBy(db, books, 'method', range);
  return paymentMethodSchema.options.map((method) => ({
    method,
    ...totalTakings(rows.filter(({ key }) => key === method)),
  }));
}

async function takingsByOffering(db: Db, books: Books, range: ReportRange): Promise<PaymentAnalytics['byOffering']> {
  const rows = await revenueBy(db, books, 'itemId', range);
  const offerings = await db
    .selectFrom('offerings')
    .select(['id', 'title'])
    .where('operatorId', '=', books.operatorId)
    .execute();
  const titles = new Map<string | null, string>(offerings.map(({ id, title }) => [id, title]));
  return rows
    .map(({ key, ...takings }) => ({ offeringId: key, title: titles.get(key) ?? 'Other', ...takings }))
    .sort((a, b) => b.revenueMinor - a.revenueMinor);
}

function tallyOf(
  amount: string,
  count = 'count(*)',
): [AliasedRawBuilder<number, 'count'>, AliasedRawBuilder<number, 'amountMinor'>] {
  return [
    sql<number>`coalesce(${sql.raw(count)}, 0)`.as('count'),
    sql<number>`coalesce(sum(${sql.ref(amount)}), 0)::bigint`.as('amountMinor'),
  ];
}

/** A payment that failed or is still open moved no money, so it is the one figure that the ledger does not have. */
async function talliesByOutcome(db: Db, books: Books, range: ReportRange): Promise<PaymentAnalytics['byOutcome']> {
  const { operatorId, currency, timeZone } = books;
  const rows = await db
    .selectFrom('ledgerDays')
    .select([sql<string>`kind`.as('outcome'), ...tallyOf('amountMinor', 'sum(entry_count)')])
    .where((eb) => eb.and({ operatorId, currency }).and(eb.between('day', range.from, range.to)))
    .groupBy('kind')
    .unionAll(
      db
        .selectFrom('payments')
        .select([sql<string>`status`.as('outcome'), ...tallyOf('amountMinor')])
        .where((eb) => eb.and({ operatorId, currency, purpose: BOOKING_PURPOSE }))
        .where(sql<boolean>`status <> 'succeeded'`)
        .where(isWithin('createdAt', range, timeZone))
        .groupBy('status'),
    )
    .execute();
  const of = (outcome: string): Tally => rows.find((row) => row.outcome === outcome) ?? { count: 0, amountMinor: 0 };
  return { succeeded: of('sale'), refunded: of('refund'), failed: of('failed'), processing: of('processing') };
}

function balancesOwed(db: Db, { operatorId }: Books): Promise<Tally> {
  return db
    .selectFrom('bookings')
    .select(tallyOf('balanceMinor'))
    .where('operatorId', '=', operatorId)
    .where(sql<boolean>`balance_minor > 0 and status <> 'pending_payment'`)
    .executeTakeFirstOrThrow();
}

export async function readPaymentAnalytics(db: Db, books: Books, range: ReportRange): Promise<PaymentAnalytics> {
  const [byMethod, byOffering, byOutcome, owed] = await Promise.all([
    takingsByMethod(db, books, range),
    takingsByOffering(db, books, range),
    talliesByOutcome(db, books, range),
    balancesOwed(db, books),
  ]);
  return { total: totalTakings(byMethod), byMethod, byOffering, byOutcome, owed };
}
