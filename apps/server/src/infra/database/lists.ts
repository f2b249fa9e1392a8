import { type InsertQueryBuilder, type InsertResult, type RawBuilder, sql } from 'kysely';
import type { Db } from './database.ts';
import type { Database } from './tables.ts';

// A list sent as one parameter keeps one prepared statement for any length, and has no limit of 65,535 values.

/** For `where('id', '=', anyOf(ids))`. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`any(${ids}::uuid[])`;
}

const snakeCase = (name: string): string => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** Inserts at least one row. All have the same keys; JSON and array columns take plain objects and arrays. */
export function insertMany<Table extends keyof Database>(
  db: Db,
  table: Table,
  rows: readonly { [Column in keyof Database[Table]]?: unknown }[],
): InsertQueryBuilder<Database, Table, InsertResult> {
  const keys = Object.keys(rows[0] ?? {}) as (keyof Database[Table] & string)[];
  const columns = keys.map((key) => [key, snakeCase(key)] as const);
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(columns.map(([key, column]) => [column, row[key]]))),
  );
  const selected = sql.join(keys.map((key) => sql.ref(key)));
  return db
    .insertInto(table)
    .columns(keys)
    .expression(sql`select ${selected} from json_populate_recordset(null::${sql.table(table)}, ${json})`);
}
