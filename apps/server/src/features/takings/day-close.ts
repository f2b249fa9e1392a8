import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { dayIn } from '@scuba-social/core/offerings';
import { type DayCloseInput, type DayTakings, totalTakings } from '@scuba-social/core/takings';
import { sql } from 'kysely';
import type { Clock, Db, Tx } from '../../infra/index.ts';
import { type Books, lockAccounts } from '../../ledger/index.ts';
import { takingsByMethod } from './analytics.ts';

async function countEntries(db: Db, { operatorId }: Books, day: string): Promise<number> {
  const { count } = await db
    .selectFrom('ledgerEntries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ operatorId, day }))
    .where('kind', 'in', ['sale', 'refund'])
    .executeTakeFirstOrThrow();
  return count;
}

export async function readDayTakings(db: Db, books: Books, day: string): Promise<DayTakings> {
  const byMethod = await takingsByMethod(db, books, { from: day, to: day });
  const closes = await db
    .selectFrom('dayCloses')
    .selectAll()
    .where((eb) => eb.and({ operatorId: books.operatorId, day }))
    .orderBy('id', 'desc')
    .execute();
  return {
    byMethod,
    total: totalTakings(byMethod),
    closes: closes.map((close) => ({ ...close, closedBy: close.closerName, closedAt: close.closedAt.toISOString() })),
    hasChangedSinceClose: closes[0] !== undefined && closes[0].entryCount !== (await countEntries(db, books, day)),
  };
}

/** Records the count beside the ledger's figure. It stops no later sale, and closing again keeps the earlier record. */
export async function closeDay(
  tx: Tx,
  clock: Clock,
  books: Books,
  { day, userId, ...input }: DayCloseInput & { day: string; userId: string },
): Promise<void> {
  if (day > dayIn(clock.now(), books.timeZone)) throw new AppError('conflict', 'This day has not begun.');
  await lockAccounts(tx, books.operatorId);
  const cash = (await takingsByMethod(tx, books, { from: day, to: day })).filter(({ method }) => method === 'cash');
  await tx
    .insertInto('dayCloses')
    .values({
      ...input,
      id: newId(),
      operatorId: books.operatorId,
      day,
      expectedCashMinor: totalTakings(cash).revenueMinor,
      entryCount: await countEntries(tx, books, day),
      closerName: sql`(select display_name from users where id = ${userId})`,
      closedAt: clock.now(),
    })
    .execute();
}
