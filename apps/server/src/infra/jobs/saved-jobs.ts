import { sql } from 'kysely';
import type { Copier, Tx } from '../database/index.ts';

const COLUMNS = 'name, data, start_after, retry_limit, retry_delay, retry_backoff, expire_in';

/** Writes the jobs that are not done. Schedules are left out, since they start themselves. */
export function saveJobs(copy: Copier, path: string): Promise<void> {
  return copy.toFile(`select ${COLUMNS} from pgboss.job where state < 'completed' and singleton_key is null`, path);
}

/** Replaces the queue's jobs with those that were saved. */
export async function loadJobs(tx: Tx, copy: Copier, path: string): Promise<void> {
  await sql`delete from pgboss.job`.execute(tx);
  await copy.fromFile(`pgboss.job (${COLUMNS})`, path);
  // pg-boss drops a job that has not run by then, and counts from now unless it is told.
  await sql`update pgboss.job set keep_until = keep_until + (start_after - now()) where start_after > now()`.execute(
    tx,
  );
}
