/// <reference types="@journeyapps/wa-sqlite" />

/** Real SQLite in memory, provided by environment.js. */
declare const sqlite: SQLiteAPI;

const SQLITE_ROW = 100;

type Row = Record<string, SQLiteCompatibleType>;

const databases = new Map<string, Promise<number>>();

async function query(database: number, sql: string, params: SQLiteCompatibleType[] = []): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const statement of sqlite.statements(database, sql)) {
    if (params.length > 0) sqlite.bind_collection(statement, params);
    const columns = sqlite.column_names(statement);
    while ((await sqlite.step(statement)) === SQLITE_ROW) {
      const values = sqlite.row(statement);
      rows.push(Object.fromEntries(columns.map((column, index) => [column, values[index] ?? null])));
    }
  }
  return rows;
}

/** The part of expo-sqlite that the app's driver calls. A database outlives closing, as a file would. */
export async function openDatabaseAsync(name: string): Promise<object> {
  const opening = databases.get(name) ?? sqlite.open_v2(':memory:');
  databases.set(name, opening);
  const database = await opening;
  const run = (sql: string, params?: SQLiteCompatibleType[]): Promise<Row[]> => query(database, sql, params);
  return { execAsync: run, runAsync: run, getAllAsync: run, closeAsync: async () => undefined };
}

export async function deleteDatabaseAsync(name: string): Promise<void> {
  databases.delete(name);
}
