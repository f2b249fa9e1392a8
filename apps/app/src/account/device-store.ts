import { AppError } from '@scuba-social/core/errors';
import type { SqlDriver, SqlValue } from '../platform/sql/types.ts';

export interface Sql {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Sql {
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  /** Has the queries on these topics read again once the transaction commits, in every window. */
  changed(...topics: string[]): void;
}

/** A part of the store. Migrations are only ever appended: a device runs those past the number that it has run. */
export interface StoreSchema {
  name: string;
  migrations: readonly string[];
}

function explain(error: unknown): unknown {
  const isFull = error instanceof Error && /disk is full|disk I\/O error|quota/i.test(error.message);
  if (!isFull) return error;
  return new AppError('storage_full', 'This device is out of space. Free some and try again.', { cause: error });
}

async function findPendingMigrations(
  sql: Sql,
  schemas: readonly StoreSchema[],
): Promise<(StoreSchema & { version: number })[]> {
  const versions = await sql.all<{ name: string; version: number }>('select name, version from schema_version');
  return schemas.flatMap(({ name, migrations }) => {
    const version = versions.find((row) => row.name === name)?.version ?? 0;
    if (version > migrations.length) throw new Error('This logbook was saved by a newer version. Update the app.');
    return version < migrations.length ? { name, migrations, version } : [];
  });
}

/** One account's SQLite database. Work runs one piece at a time, so no read sees half of a transaction. */
export class DeviceStore implements Sql {
  readonly #driver: SqlDriver;
  readonly #listeners = new Set<(topics: string[]) => void>();
  #lastTurn: Promise<unknown> = Promise.resolve();
  #closed = false;

  constructor(driver: SqlDriver) {
    this.#driver = driver;
    driver.windows?.listen((topics) => this.#notify(topics));
  }

  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.#inTurn(() => this.#driver.all(sql, params) as Promise<Row[]>);
  }

  /** `work` must use the transaction that it is given: a call on the store itself would wait for it for ever. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.#inTurn(async () => {
      const topics = new Set<string>();
      await this.#driver.exec('begin immediate');
      try {
        const result = await work({
          all: <Row>(sql: string, ...params: SqlValue[]) => this.#driver.all(sql, params) as Promise<Row[]>,
          run: async (sql, ...params) => void (await this.#driver.all(sql, params)),
          changed: (...changed) => {
            for (const topic of changed) topics.add(topic);
          },
        });
        await this.#driver.exec('commit');
        if (topics.size > 0) this.#announce([...topics]);
        return result;
      } catch (error) {
        // After some failures, a full disk among them, SQLite has rolled back by itself and refuses to again.
        await this.#driver.exec('rollback').catch(() => undefined);
        throw explain(error);
      }
    });
  }

  async migrate(schemas: readonly StoreSchema[]): Promise<void> {
    await this.all('create table if not exists schema_version (name text primary key, version integer not null)');
    // Nearly every start has nothing to do, and need not wait for a write to reach the disk.
    if ((await findPendingMigrations(this, schemas)).length === 0) return;
    await this.transaction(async (tx) => {
      // Another window may have run them since.
      for (const { name, migrations, version } of await findPendingMigrations(tx, schemas)) {
        for (const migration of migrations.slice(version)) await this.#driver.exec(migration);
        await tx.run('insert or replace into schema_version values (?, ?)', name, migrations.length);
      }
    });
  }

  onChange(listener: (topics: string[]) => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  close({ wipe }: { wipe: boolean }): Promise<void> {
    return this.#inTurn(() => {
      this.#closed = true;
      return wipe ? this.#driver.destroy() : this.#driver.close();
    });
  }

  #announce(topics: string[]): void {
    this.#driver.windows?.tell(topics);
    this.#notify(topics);
  }

  #notify(topics: string[]): void {
    for (const listener of this.#listeners) listener(topics);
  }

  #inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const start = (): Promise<Result> => (this.#closed ? Promise.reject(new AppError('unauthenticated')) : work());
    const turn = this.#lastTurn.then(start, start);
    this.#lastTurn = turn;
    return turn;
  }
}
