import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { dayIn, instantIn, shiftDay } from '@scuba-social/core/offerings';
import {
  compareGear,
  type GearType,
  type Inventory,
  isSameGear,
  type Span,
  STOCK_DAYS_SHOWN,
  type StockInput,
} from '@scuba-social/core/rentals';
import { sql } from 'kysely';
import type { Live, Services, Tx } from '../../infra/index.ts';
import { requireOperator } from '../operators/index.ts';
import { countFree, readStock, readUses } from './demand.ts';
import { hintStock, readLoans } from './loans.ts';
import { lockStock } from './reserve.ts';

export async function readInventory({ db, clock }: Services, operatorId: string, from?: string): Promise<Inventory> {
  const now = clock.now();
  const { timeZone } = await requireOperator(db, operatorId);
  const firstDay = from ?? dayIn(now, timeZone);
  const days = Array.from({ length: STOCK_DAYS_SHOWN }, (_, index) => shiftDay(firstDay, index));
  const midnightMs = (day: string): number => instantIn(`${day}T00:00:00`, timeZone).getTime();
  const spanFrom = (day: string, length: number): Span => ({
    fromMs: Math.max(midnightMs(day), now.getTime()),
    toMs: midnightMs(shiftDay(day, length)),
  });

  const stock = await readStock(db, operatorId);
  const uses = await readUses(db, operatorId, spanFrom(firstDay, STOCK_DAYS_SHOWN), now);
  const loans = await readLoans(db, sql`gear_loans.operator_id = ${operatorId} and returned_at is null`, now);
  const offerings = await db
    .selectFrom('offerings')
    .leftJoin('offeringGear', 'offeringId', 'id')
    .select(['id', 'title', sql<boolean>`kind = 'rental'`.as('isRental')])
    .select(sql<GearType[]>`coalesce(types, '{}')`.as('types'))
    .where('operatorId', '=', operatorId)
    .where('status', '<>', 'archived')
    .orderBy('isRental', 'desc')
    .orderBy('title')
    .execute();
  const spans = days.map((day) => spanFrom(day, 1));
  const items = [...stock].sort(compareGear).map((item) => ({
    ...item,
    outCount: loans.filter((loan) => isSameGear(loan, item)).length,
    free: spans.map((span) => countFree(stock, uses, item, span)),
  }));
  return { days, items, loans, offerings };
}

/** A count below what is reserved is accepted, since gear does break. The shortage shows on the days that it affects. */
export async function setStock(tx: Tx, live: Live, operatorId: string, input: StockInput): Promise<void> {
  await lockStock(tx, operatorId);
  await tx
    .insertInto('stockItems')
    .values({ id: newId(), operatorId, ...input })
    .onConflict((conflict) => conflict.columns(['operatorId', 'type', 'size']).doUpdateSet(input))
    .execute();
  await hintStock(tx, live, operatorId);
}

export async function removeStock(tx: Tx, live: Live, operatorId: string, id: string): Promise<void> {
  await lockStock(tx, operatorId);
  await tx.deleteFrom('stockItems').where('operatorId', '=', operatorId).where('id', '=', id).execute();
  await hintStock(tx, live, operatorId);
}

export async function setIncludedGear(
  tx: Tx,
  live: Live,
  { operatorId, offeringId }: { operatorId: string; offeringId: string },
  types: GearType[],
): Promise<void> {
  const own = tx.selectFrom('offerings').select('id').where('id', '=', offeringId).where('operatorId', '=', operatorId);
  if (!(await own.executeTakeFirst())) throw new AppError('not_found');
  await tx
    .insertInto('offeringGear')
    .values({ offeringId, types })
    .onConflict((conflict) => conflict.column('offeringId').doUpdateSet({ types }))
    .execute();
  await hintStock(tx, live, operatorId);
}
