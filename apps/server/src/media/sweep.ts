import { sql } from 'kysely';
import { DAY_S, type Services, secondsFromNow, transact } from '../infra/index.ts';
import { discardFilesJob } from './files.ts';
import type { PhotoParent } from './photo-parent.ts';
import { mediaRow } from './queries.ts';

export const RECHECK_S = 30 * DAY_S;
const BATCH_SIZE = 500;

/**
 * Deletes photos that nothing holds. One that was held must be found loose twice, a month apart, so that another
 * device can still undo its removal.
 */
export async function sweepPhotos(
  { db, clock, jobs }: Pick<Services, 'db' | 'clock' | 'jobs'>,
  parents: PhotoParent[],
): Promise<void> {
  const held = sql<boolean>`(${sql.join([sql`false`, ...parents.map((parent) => parent.holds(mediaRow))], sql` or `)})`;
  for (let more = true; more; ) {
    more = await transact(db, async (tx) => {
      const due = await tx
        .selectFrom('media')
        .select('fileId')
        .where('checkAt', '<=', clock.now())
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked()
        .execute();
      const inBatch = sql<boolean>`media.file_id = any(${due.map((row) => row.fileId)})`;
      const loose = await tx
        .deleteFrom('media')
        .where((eb) => eb.and([inBatch, eb('wasHeld', '=', false), eb.not(held)]))
        .returning(['ownerId', 'fileId'])
        .execute();
      if (loose.length > 0) await jobs.enqueue(tx, discardFilesJob, loose);
      await tx
        .updateTable('media')
        .set({ wasHeld: held, checkAt: secondsFromNow(clock, RECHECK_S) })
        .where(inBatch)
        .execute();
      return due.length === BATCH_SIZE;
    });
  }
}
