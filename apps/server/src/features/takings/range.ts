import { instantIn, shiftDay } from '@scuba-social/core/offerings';
import type { ReportRange } from '@scuba-social/core/takings';
import { type Expression, type SqlBool, sql } from 'kysely';

/** An instant falls on one of the range's days, by the shop's clock. */
export function isWithin(column: string, { from, to }: ReportRange, timeZone: string): Expression<SqlBool> {
  const midnight = (day: string): Date => instantIn(`${day}T00:00:00`, timeZone);
  return sql`(${sql.ref(column)} >= ${midnight(from)} and ${sql.ref(column)} < ${midnight(shiftDay(to, 1))})`;
}
