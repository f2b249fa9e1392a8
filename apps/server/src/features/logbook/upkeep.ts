import { sql } from 'kysely';
import { type Clock, DAY_S, type Db, secondsFromNow } from '../../infra/index.ts';

/** Far longer than a device that lost a reply stays away before it sends the same mutations again. */
const MUTATION_MEMORY_S = 400 * DAY_S;

export async function sweepMutations(db: Db, clock: Clock): Promise<void> {
  await db.deleteFrom('syncMutations').where('settledAt', '<', secondsFromNow(clock, -MUTATION_MEMORY_S)).execute();
}

/** After a restore: makes every device read its whole log again, and offer what the server lacks. */
export async function startNewEpochs(db: Db, userId?: string): Promise<void> {
  const whose = userId ? sql<boolean>`user_id = ${userId}` : sql<boolean>`true`;
  await db.updateTable('syncCounters').set({ epoch: sql`gen_random_uuid()` }).where(whose).execute();
  await db.updateTable('dives').set({ restoredRevision: sql`revision` }).where(whose).execute();
}
