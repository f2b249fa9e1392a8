import { sql } from 'kysely';
import { StartupError } from '../startup-error.ts';
import { type Db, type Tx, transact } from './database.ts';

/** SQL by name, such as `0100-logbook`. Those not yet applied run in the order of their names. */
export type Migrations = Readonly<Record<string, string>>;

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select name from migrations`.execute(db);
  return rows.map((row) => row.name);
}

/** Applies all that is missing, or nothing. Servers that start together take turns. */
export function migrate(db: Db, migrations: Migrations): Promise<void> {
  return transact(db, (tx) => applyMigrations(tx, migrations));
}

export async function applyMigrations(tx: Tx, migrations: Migrations): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('scuba-social migrations'))`.execute(tx);
  await sql`create table if not exists migrations (
    name text primary key,
    applied_at timestamptz not null default now()
  )`.execute(tx);
  const applied = await appliedMigrations(tx);

  const unknown = applied.filter((name) => !Object.hasOwn(migrations, name));
  if (unknown.length > 0) {
    throw new StartupError(
      `The database was used by a newer version (migrations ${unknown.join(', ')}). Update this server, or restore a backup.`,
    );
  }

  const missing = Object.entries(migrations).filter(([name]) => !applied.includes(name));
  for (const [name, statements] of missing.toSorted(([a], [b]) => (a < b ? -1 : 1))) {
    await sql
      .raw(statements)
      .execute(tx)
      .catch((cause: Error) => {
        throw new Error(`Migration ${name} failed: ${cause.message}`, { cause });
      });
    await sql`insert into migrations (name) values (${name})`.execute(tx);
  }
}
