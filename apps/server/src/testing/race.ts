import { setTimeout } from 'node:timers/promises';
import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import type pg from 'pg';
import { createDb, type Services } from '../infra/index.ts';

const ROW_LOCK = / for (no key )?update$/;
const ADVISORY_LOCK = /pg_advisory_xact_lock/;

/**
 * Runs the contenders so that their transactions overlap: none may commit until each of the others has reached its
 * own commit, has ended, or is waiting for a lock. As a control, `locks: false` leaves out every explicit lock.
 * A contender may be refused with an `AppError`. Any other error is thrown.
 */
export async function race(
  services: Services,
  { locks }: { locks: boolean },
  contenders: ((services: Services) => Promise<unknown>)[],
): Promise<void> {
  let stopped = 0;
  let openGate = (): void => {};
  const gate = new Promise<void>((resolve) => {
    openGate = resolve;
  });

  async function connect() {
    const client = await services.pool.connect();
    async function query({ text, values }: pg.QueryConfig) {
      if (text === 'commit') {
        stopped++;
        await gate;
      }
      return client.query(locks ? text : text.replace(ROW_LOCK, '').replace(ADVISORY_LOCK, 'pg_typeof'), values);
    }
    return { query, release: () => client.release() };
  }
  const gated = { ...services, db: createDb({ connect } as unknown as pg.Pool) };
  const results = Promise.allSettled(contenders.map((run) => run(gated).finally(() => stopped++)));

  const blocked = sql<{ count: number }>`
    select count(*) from pg_stat_activity where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0`;
  while (stopped + ((await blocked.execute(services.db)).rows[0]?.count ?? 0) < contenders.length) await setTimeout(5);
  openGate();
  for (const result of await results) {
    if (result.status === 'rejected' && !(result.reason instanceof AppError)) throw result.reason;
  }
}
