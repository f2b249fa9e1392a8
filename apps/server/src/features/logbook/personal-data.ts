import { unpackSamples } from '@scuba-social/core/logbook';
import { jsonFile, type PersonalData } from '../../access/index.ts';
import { fetchPage } from '../../infra/index.ts';
import { OpenLog } from './open-log.ts';
import { withDiveRows } from './read-dives.ts';

const PROFILES_AT_ONCE = 20;

export const personalData: PersonalData = {
  withheld: ['dives', 'diveBuddies', 'diveOrigins', 'diveProfiles', 'diveTombstones', 'syncCounters', 'syncMutations'],

  async *files({ db }, userId) {
    const rows = await db.selectFrom('dives').selectAll().where('userId', '=', userId).orderBy('startAt').execute();
    yield jsonFile(
      'dives',
      (await withDiveRows(db, rows)).map(({ dive }) => dive),
    );

    const profiles = db.selectFrom('diveProfiles').select(['id', 'bytes']).where('userId', '=', userId);
    let cursor: string | undefined;
    do {
      const page = await fetchPage(profiles, 'id', { cursor, limit: PROFILES_AT_ONCE });
      for (const { id, bytes } of page.items) yield jsonFile(`dive-profiles/${id}`, unpackSamples(bytes));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  },

  /** In other people's logs the user becomes a plain name, which is the other diver's own record. */
  async erase(tx, services, userId) {
    const logs = await tx
      .selectFrom('diveBuddies')
      .innerJoin('dives', 'dives.id', 'diveBuddies.diveId')
      .select((eb) => ['dives.userId as ownerId', eb.fn.agg<string[]>('array_agg', ['dives.id']).as('diveIds')])
      .where('diveBuddies.userId', '=', userId)
      .groupBy('dives.userId')
      .execute();
    for (const { ownerId, diveIds } of logs) {
      const log = await OpenLog.lock(tx, services, ownerId);
      await log.load(diveIds);
      for (const dive of log.loadedDives()) {
        const buddies = dive.buddies.map((buddy) => (buddy.userId === userId ? { ...buddy, userId: null } : buddy));
        log.put({ ...dive, buddies });
      }
      await log.save();
    }
  },
};
