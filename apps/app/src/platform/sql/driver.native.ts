import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver, SqlRow } from './types.ts';

export async function openDriver(name: string): Promise<SqlDriver> {
  const fileName = `${name}.db`;
  // Left on, closing also finalizes the statements that FTS5 holds, and FTS5 then frees them a second time.
  const db = await openDatabaseAsync(fileName, {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await db.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  return {
    exec: (sql) => db.execAsync(sql),
    all: (sql, params) => db.getAllAsync<SqlRow>(sql, params),
    close: () => db.closeAsync(),
    async destroy() {
      await db.closeAsync();
      await deleteDatabaseAsync(fileName);
    },
  };
}
