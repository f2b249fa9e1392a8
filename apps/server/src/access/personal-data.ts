import type { Expression, SqlBool } from 'kysely';
import type { Database, Db, Services, Tx } from '../infra/index.ts';

/** The column that holds the user's id, or a condition that picks the user's rows. */
type OwnRows<Table extends keyof Database> =
  (keyof Database[Table] & string) | ((userId: string) => Expression<SqlBool>);

export interface ExportedFile {
  name: string;
  content: string | Uint8Array;
}

export function jsonFile(name: string, value: unknown): ExportedFile {
  return { name: `${name}.json`, content: JSON.stringify(value, null, 2) };
}

/**
 * What a feature keeps about a user. A test fails unless each table that refers to users is `exported` or `withheld`.
 * Deleting an account deletes the `users` row, so a reference to it says `on delete cascade` or `on delete set null`.
 */
export interface PersonalData {
  /** Each becomes a JSON file in the download, with all its columns. */
  exported?: { [Table in keyof Database]?: OwnRows<Table> };
  /** Tables that stay out of the download: secrets, bookkeeping, other people's data, and what `files` covers. */
  withheld?: (keyof Database)[];
  /** For what a table's rows would show badly, or with columns that are not the user's to see. */
  files?(services: Services, userId: string): AsyncIterable<ExportedFile>;
  /** What the user must do before the account can be deleted, as a sentence. */
  findObstacle?(db: Db, userId: string, now: Date): Promise<string | undefined>;
  /** Removes what the foreign keys do not. It runs before the `users` row is deleted, in the same transaction. */
  erase?(tx: Tx, services: Services, userId: string): Promise<void>;
}
