import { sql } from 'kysely';
import { type Services, secondsFromNow, transact } from '../infra/index.ts';
import { discardFilesJob } from './files.ts';
import type { PhotoParent } from './photo-parent.ts';
import { mediaRow } from './queries.ts';
import { LAST_HELD_S, RECHECK_S } from './retention.ts';

const BATCH_SIZE = 500;

/** Deletes the photos that nothing has held for a while. */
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
        .where((eb) => eb.and([inBatch, eb('keepUntil', '<=', clock.now()), eb.not(held)]))
        .returning(['ownerId', 'fileId'])
        .execute();
      if (loose.length > 0) await jobs.enqueue(tx, discardFilesJob, loose);
      await tx
        .updateTable('media')
        .set({
          keepUntil: sql`case when ${held} then ${secondsFromNow(clock, LAST_HELD_S)} else keep_until end`,
          checkAt: secondsFromNow(clock, RECHECK_S),
        })
        .where(inBatch)
        .execute();
      return due.length === BATCH_SIZE;
    });
  }
}
