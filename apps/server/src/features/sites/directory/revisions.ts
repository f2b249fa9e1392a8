import { newId } from '@scuba-social/core/common';
import { sql } from 'kysely';
import type { Database, Db, Tx } from '../../../infra/index.ts';

type List = Database['directoryRevisions']['list'];

/** Whoever changes a listed site takes this first, since an import reads the whole directory and writes it back. */
export async function lockDirectory(tx: Tx): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('scuba-social directory'))`.execute(tx);
}

export async function readRevision(db: Db, list: List): Promise<string> {
  const row = await db.selectFrom('directoryRevisions').select('revision').where('list', '=', list).executeTakeFirst();
  return row?.revision ?? '';
}

/** Revisions are random and not counted, so that a restored backup never repeats one with other content. */
export async function setRevision(tx: Tx, list: List, revision: string = newId()): Promise<void> {
  await tx
    .insertInto('directoryRevisions')
    .values({ list, revision })
    .onConflict((conflict) => conflict.column('list').doUpdateSet({ revision }))
    .execute();
}

export interface Revised<Value> {
  revision: string;
  value: Value;
}

/** Keeps what `load` made of a list until the list changes, on whichever server. */
export function cachedByRevision<Value>(db: Db, list: List, load: () => Promise<Value>): () => Promise<Revised<Value>> {
  let cached: { revision: string; value: Promise<Value> } | undefined;
  return async () => {
    // Read before the list: a change in between then costs one more load, and is never missed.
    const revision = await readRevision(db, list);
    if (cached?.revision !== revision) cached = { revision, value: load() };
    try {
      return { revision, value: await cached.value };
    } catch (error) {
      cached = undefined;
      throw error;
    }
  };
}
