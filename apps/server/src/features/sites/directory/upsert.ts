import { sql } from 'kysely';
import { type Database, insertMany, type Tx } from '../../../infra/index.ts';

/** Inserts rows that all have the same columns, or overwrites those columns where `key` exists. */
export async function upsert<Table extends keyof Database>(
  tx: Tx,
  table: Table,
  key: keyof Database[Table] & string,
  rows: { [Column in keyof Database[Table]]?: unknown }[],
): Promise<void> {
  if (!rows[0]) return;
  const excluded = Object.keys(rows[0]).map((column) => [column, sql.ref(`excluded.${column}`)]);
  await insertMany(tx, table, rows)
    .onConflict((conflict) => conflict.column(key).doUpdateSet(Object.fromEntries(excluded)))
    .execute();
}
