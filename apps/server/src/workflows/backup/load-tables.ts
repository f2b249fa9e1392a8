import { sql } from 'kysely';
import { type Copier, StartupError, type Tx } from '../../infra/index.ts';
import { backupPaths, columnList, type Manifest } from './manifest.ts';

/** Fills new tables from a backup. It needs only to own them, which is all that a hosted PostgreSQL grants. */
export async function loadTables(tx: Tx, copy: Copier, folder: string, tables: Manifest['tables']): Promise<void> {
  // Tables refer to each other in circles. Putting the keys back checks every row.
  const { rows: foreignKeys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(tx);
  const run = (statement: string): Promise<unknown> => sql.raw(statement).execute(tx);

  for (const { owner, name } of foreignKeys) await run(`alter table ${owner} drop constraint ${name}`);
  for (const { name, columns } of tables) {
    const path = backupPaths.table(folder, name);
    await run(`alter table "${name}" disable trigger user; truncate "${name}"`);
    await copy.fromFile(`"${name}" (${columnList(columns)})`, path).catch((cause: Error) => {
      throw new StartupError(`Cannot load ${path}: ${cause.message}. The database is as it was.`, { cause });
    });
    await run(`alter table "${name}" enable trigger user; analyze "${name}"`);
  }
  for (const { owner, name, definition } of foreignKeys) {
    await run(`alter table ${owner} add constraint ${name} ${definition}`);
  }

  const { rows: counted } = await sql<{ tableName: string; columnName: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and is_identity = 'YES'`.execute(tx);
  for (const { tableName, columnName } of counted) {
    await run(`select setval(pg_get_serial_sequence('${tableName}', '${columnName}'), max("${columnName}"))
      from "${tableName}"`);
  }
}
