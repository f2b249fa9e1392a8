export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. It does not keep callers apart: the device store does. */
export interface SqlDriver {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  all(sql: string, params: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
  /** Closes the database and deletes it from the device. */
  destroy(): Promise<void>;
  /** Where the platform lets several windows open one database: tells the others what changed, and hears from them. */
  windows?: { tell(topics: string[]): void; listen(listener: (topics: string[]) => void): void };
}
