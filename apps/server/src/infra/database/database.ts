import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import type pg from 'pg';
import { withNamedStatements } from './named-statements.ts';
import type { Database } from './tables.ts';

/** The pool or a transaction: what a function takes when it needs no atomicity of its own. */
export type Db = Kysely<Database>;

export type Tx = Transaction<Database> & {
  /** Runs `action` once the transaction has committed, and never if it rolls back. It must not throw. */
  afterCommit(action: () => void): void;
};

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Database>({
    dialect: new PostgresDialect({ pool: withNamedStatements(pool) }),
    // Keys inside JSON values are data, and keep their spelling.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `work` in one READ COMMITTED transaction. Inside it, query through `tx` alone: the pool may have nothing left. */
export async function transact<Result>(db: Db, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const actions: (() => void)[] = [];
  const afterCommit = (action: () => void): void => void actions.push(action);
  const result = await db.transaction().execute((tx) => work(Object.assign(tx, { afterCommit })));
  for (const action of actions) action();
  return result;
}
