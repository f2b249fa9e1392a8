import { SQLITE_ROW } from '@journeyapps/wa-sqlite';
import type { SqlDriver, SqlRow } from './types.ts';

export type WasmConnection = Pick<SqlDriver, 'exec' | 'all' | 'close'>;

export function wasmConnection(sqlite: SQLiteAPI, db: number): WasmConnection {
  return {
    async exec(sql) {
      await sqlite.exec(db, sql);
    },
    async all(sql, params) {
      const rows: SqlRow[] = [];
      for await (const statement of sqlite.statements(db, sql)) {
        sqlite.bind_collection(statement, params);
        const columns = sqlite.column_names(statement);
        while ((await sqlite.step(statement)) === SQLITE_ROW) {
          const values = sqlite.row(statement);
          rows.push(Object.fromEntries(columns.map((column, index) => [column, values[index]])) as SqlRow);
        }
      }
      return rows;
    },
    async close() {
      await sqlite.close(db);
    },
  };
}
