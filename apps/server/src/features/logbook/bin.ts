import { BIN_DAYS } from '@scuba-social/core/logbook';
import { DAY_S, type Services, secondsFromNow, transact } from '../../infra/index.ts';
import { OpenLog } from './open-log.ts';

/** Deletes for good the dives that have been in the bin for 30 days by the server's clock. */
export async function emptyBins(services: Services): Promise<void> {
  const cutoff = secondsFromNow(services.clock, -BIN_DAYS * DAY_S);
  const owners = await services.db
    .selectFrom('dives')
    .select('userId')
    .distinct()
    .where('binnedAt', '<=', cutoff)
    .execute();
  for (const { userId } of owners) {
    await transact(services.db, async (tx) => {
      const log = await OpenLog.lock(tx, services, userId);
      // Read under the lock: the diver may have restored a dive since.
      const expired = await tx
        .selectFrom('dives')
        .select('id')
        .where('userId', '=', userId)
        .where('binnedAt', '<=', cutoff)
        .execute();
      await log.load(expired.map(({ id }) => id));
      for (const { id } of expired) log.remove(id);
      await log.save();
    });
  }
}
