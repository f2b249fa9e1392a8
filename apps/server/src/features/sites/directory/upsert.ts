import type { Insertable } from 'kysely';
import { sql } from 'kysely';
import type { Database, Tx } from '../../../infra/index.ts';

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

/** Inserts rows that all have the same columns, or overwrites those columns where `key` exists. */
export async function upsert<Table extends keyof Database>(
  tx: Tx,
  table: Table,
  key: keyof Database[Table] & string,
  rows: Insertable<Database[Table]>[],
): Promise<void> {
  const names = Object.keys(rows[0] ?? {});
  const columns = sql.join(names.map((name) => sql.ref(name)));
  const excluded = sql.join(names.map((name) => sql.ref(`excluded.${name}`)));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const values = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => sql`(${sql.join(names.map((name) => row[name as keyof typeof row]))})`);
    await sql`insert into ${sql.table(table)} (${columns}) values ${sql.join(values)}
      on conflict (${sql.ref(key)}) do update set (${columns}) = row(${excluded})`.execute(tx);
  }
}
