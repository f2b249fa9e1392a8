import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import type { PersonalData } from '../../access/index.ts';
import { deleteUser } from '../../features/accounts/index.ts';
import { type Db, type Services, transact } from '../../infra/index.ts';

export async function findObstacles(db: Db, declared: PersonalData[], userId: string, now: Date): Promise<string[]> {
  const obstacles: string[] = [];
  for (const { findObstacle } of declared) {
    const obstacle = await findObstacle?.(db, userId, now);
    if (obstacle) obstacles.push(obstacle);
  }
  return obstacles;
}

/** All or nothing. The photos' files go in a job that the same transaction enqueues. */
export function deleteAccount(services: Services, declared: PersonalData[], userId: string): Promise<void> {
  return transact(services.db, async (tx) => {
    // Erasing edits other people's records, so two buddies who leave at once would wait for each other.
    await sql`select pg_advisory_xact_lock(hashtext('scuba-social account deletion'))`.execute(tx);
    // From here, nothing new can refer to the user.
    await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const obstacles = await findObstacles(tx, declared, userId, services.clock.now());
    if (obstacles.length > 0) throw new AppError('conflict', obstacles.join(' '));
    for (const { erase } of declared) await erase?.(tx, services, userId);
    await services.events.emit(tx, 'notification.withdrawn', { about: userId });
    await deleteUser(tx, services.live, userId);
  });
}
